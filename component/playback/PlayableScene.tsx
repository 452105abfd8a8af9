import { useMemo, type ComponentProps, type ReactElement } from "react";

import { ScenePrimitives } from "@/component/card/ScenePrimitives";
import { SceneSvg } from "@/component/card/SceneSvg";
import { PlaybackLayer } from "@/component/playback/PlaybackLayer";
import { flattenScene } from "@/src/domain/scene/flatten-scene";

type PlayableSceneProps = ComponentProps<typeof PlaybackLayer> & { isPlaybackShown: boolean };

/** Covers its parent with a scene. During playback the players leave it for a layer of their own. */
export function PlayableScene({
  isPlaybackShown,
  ...layerProps
}: PlayableSceneProps): ReactElement {
  const { scene } = layerProps;
  const primitives = useMemo(
    () => flattenScene(isPlaybackShown ? { ...scene, players: [] } : scene),
    [scene, isPlaybackShown],
  );
  return (
    <>
      <SceneSvg viewBox={scene.viewBox}>
        <ScenePrimitives primitives={primitives} />
      </SceneSvg>
      {isPlaybackShown && <PlaybackLayer {...layerProps} />}
    </>
  );
}
