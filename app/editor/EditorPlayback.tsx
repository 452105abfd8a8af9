import { useMemo, useState, type ReactElement } from "react";
import { Pressable, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import { TITLE_BAR_HEIGHT } from "@/app/editor/bars/TitleBar";
import { useEditorState, useEditorStore } from "@/app/editor/EditorContext";
import { PlayableScene } from "@/component/playback/PlayableScene";
import { NOTHING_TO_PLAY_MESSAGE } from "@/component/playback/playback-messages";
import { PlaybackControls } from "@/component/playback/PlaybackControls";
import { RailButton } from "@/component/rail/RailButton";
import type { AnimationTimeline } from "@/src/domain/animation/animation.types";
import { buildAnimationTimeline } from "@/src/domain/animation/build-animation-timeline";
import { addHiddenCoverage } from "@/src/domain/animation/hidden-coverage";
import { getFittedCamera, getVisibleRegion } from "@/src/domain/editor/camera";
import { buildCardScene } from "@/src/domain/scene/build-card-scene";
import { useCatalog } from "@/src/hooks/use-catalog";
import { showToast } from "@/src/stores/toast.store";
import type { Size } from "@/src/types/card.types";

/** Playing changes nothing, so it needs no plan. */
export function PlayButton(): ReactElement {
  const store = useEditorStore();
  const catalog = useCatalog();
  const isPlaybackShown = useEditorState((state) => state.playbackTimeline !== null);
  const { showPlayback, closePlayback } = store.getState();

  function handlePlay(): void {
    const timeline = buildAnimationTimeline(addHiddenCoverage(store.getState().card, catalog));
    if (timeline.durationSeconds > 0) showPlayback(timeline);
    else showToast({ message: NOTHING_TO_PLAY_MESSAGE });
  }

  return isPlaybackShown ? (
    <RailButton label="Stop" icon="stop" variant="active" onPress={closePlayback} />
  ) : (
    <RailButton label="Play" icon="play-outline" onPress={handlePlay} />
  );
}

type EditorPlaybackProps = { timeline: AnimationTimeline; size: Size };

/** Plays the whole card in place of the canvas. The controls lie on the title bar. */
export function EditorPlayback({ timeline, size }: EditorPlaybackProps): ReactElement {
  const card = useEditorState((state) => state.card);
  const closePlayback = useEditorState((state) => state.closePlayback);
  const elapsedSeconds = useSharedValue(0);
  const [isHalfSpeed, setIsHalfSpeed] = useState(false);
  const scene = useMemo(
    () => buildCardScene(card, { viewport: getVisibleRegion(getFittedCamera(card, size), size) }),
    [card, size],
  );
  return (
    <>
      <View className="absolute inset-x-0 top-0" style={{ height: TITLE_BAR_HEIGHT }}>
        <PlaybackControls
          timeline={timeline}
          elapsedSeconds={elapsedSeconds}
          isHalfSpeed={isHalfSpeed}
          onChangeHalfSpeed={setIsHalfSpeed}
          onClose={closePlayback}
        />
      </View>
      <Pressable
        role="button"
        aria-label="Back to drawing"
        onPress={() => closePlayback()}
        className="flex-1"
      >
        <PlayableScene
          isPlaybackShown
          scene={scene}
          timeline={timeline}
          elapsedSeconds={elapsedSeconds}
          width={size.width}
        />
      </Pressable>
    </>
  );
}
