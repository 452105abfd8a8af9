import type { ReactElement } from "react";
import Animated, { useAnimatedProps, type DerivedValue } from "react-native-reanimated";
import { Path } from "react-native-svg";

import { getPathProps } from "@/component/card/ScenePrimitives";
import type { PathStyle } from "@/src/domain/scene/scene.types";

const AnimatedPath = Animated.createAnimatedComponent(Path);

type LivePathProps = { data: DerivedValue<string>; style: PathStyle };

/** A path whose data changes on the UI thread, without a React commit. */
export function LivePath({ data, style }: LivePathProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: data.get() }));
  return <AnimatedPath animatedProps={animatedProps} {...getPathProps(style)} />;
}
