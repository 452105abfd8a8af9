import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { AppText } from "@/component/AppText";
import { IconButton } from "@/component/IconButton";
import { Scrubber, STEP_SECONDS } from "@/component/playback/Scrubber";
import { usePlayback } from "@/component/playback/use-playback";
import type { AnimationTimeline } from "@/src/domain/animation/animation.types";
import { useKeyCommands } from "@/src/hooks/use-key-commands";

type SpeedProps = { isHalfSpeed: boolean; onChangeHalfSpeed: (value: boolean) => void };

type PlaybackControlsProps = SpeedProps & {
  /** Its `durationSeconds` must be above 0. */
  timeline: AnimationTimeline;
  elapsedSeconds: SharedValue<number>;
  onClose: () => void;
};

function HalfSpeedSwitch({ isHalfSpeed, onChangeHalfSpeed }: SpeedProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label="Half speed"
      aria-checked={isHalfSpeed}
      onPress={() => onChangeHalfSpeed(!isHalfSpeed)}
      className="h-11 justify-center px-1 hover:opacity-80 active:opacity-50"
    >
      <View
        className={`rounded-full border px-2.5 py-1 ${isHalfSpeed ? "border-accent bg-accent" : "border-nightMuted"}`}
      >
        <AppText
          variant="labelSmall"
          tone={isHalfSpeed ? "night" : "paper"}
          maxFontSizeMultiplier={1.3}
        >
          ½ speed
        </AppText>
      </View>
    </Pressable>
  );
}

/** A bar that fills its parent. It starts the play when it mounts, and rewinds when it unmounts. */
export function PlaybackControls(props: PlaybackControlsProps): ReactElement {
  const { timeline, elapsedSeconds, onClose, ...speedProps } = props;
  const { durationSeconds } = timeline;
  const playback = usePlayback(elapsedSeconds, durationSeconds, props.isHalfSpeed ? 0.5 : 1);
  const { isPlaying, pausedSeconds, togglePlaying, stepBy } = playback;

  const commandsByKey: Record<string, () => void> = {
    " ": togglePlaying,
    ",": () => stepBy(-STEP_SECONDS),
    ".": () => stepBy(STEP_SECONDS),
    Escape: onClose,
  };
  useKeyCommands(({ key, hasCommandKey }) => (hasCommandKey ? undefined : commandsByKey[key]));

  const startButton =
    pausedSeconds >= durationSeconds
      ? ({ icon: "refresh", label: "Replay" } as const)
      : ({ icon: "play", label: "Resume" } as const);
  const mainButton = isPlaying ? ({ icon: "pause", label: "Pause" } as const) : startButton;
  return (
    <View role="toolbar" className="flex-1 flex-row items-center gap-1 bg-header px-1">
      <IconButton {...mainButton} color="paper" onPress={togglePlaying} />
      <Scrubber timeline={timeline} elapsedSeconds={elapsedSeconds} playback={playback} />
      <HalfSpeedSwitch {...speedProps} />
      <IconButton icon="close" label="Close playback" color="paper" onPress={onClose} />
    </View>
  );
}
