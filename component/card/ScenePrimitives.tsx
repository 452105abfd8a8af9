import { memo, type ReactElement } from "react";
import { Path, Text, type PathProps } from "react-native-svg";

import { FONTS } from "@/src/constants/theme.constants";
import type { PathStyle, ScenePrimitive, TextPrimitive } from "@/src/domain/scene/scene.types";

type ScenePrimitivesProps = { primitives: ScenePrimitive[] };

/** Returns the props of a `Path`, static or animated, that is painted with `style`. */
export function getPathProps(style: PathStyle): PathProps {
  return { fill: "none", strokeLinecap: "round", strokeLinejoin: "round", ...style };
}

function renderText(primitive: TextPrimitive, key: number): ReactElement {
  const { text, x, y, fontSize, fill, font = "display", anchor = "middle", rotation } = primitive;
  return (
    <Text
      key={key}
      x={x}
      y={y}
      fill={fill}
      fontFamily={FONTS[font]}
      fontSize={fontSize}
      textAnchor={anchor}
      transform={rotation ? `rotate(${rotation} ${x} ${y})` : undefined}
    >
      {text}
    </Text>
  );
}

/** Draws primitives inside an `Svg` whose view box is in scene units. */
export const ScenePrimitives = memo(function ScenePrimitives({ primitives }: ScenePrimitivesProps) {
  return primitives.map((primitive, index) =>
    primitive.type === "path" ? (
      <Path key={index} d={primitive.d} {...getPathProps(primitive.style)} />
    ) : (
      renderText(primitive, index)
    ),
  );
});
