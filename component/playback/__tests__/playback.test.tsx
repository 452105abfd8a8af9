import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Profiler, useState } from "react";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { PlayableScene } from "@/component/playback/PlayableScene";
import { PlaybackControls } from "@/component/playback/PlaybackControls";
import { SCRUB_GESTURE_ID } from "@/component/playback/Scrubber";
import { buildCardScene } from "@/src/domain/scene/build-card-scene";
import { createTestPlayer } from "@/test-support/drawing-fixtures";

jest.mock("@/src/hooks/use-key-commands", () => ({ useKeyCommands: () => undefined }));

/** X runs 40 yards upfield in 4 seconds, on a scene of 10 points per yard. */
const timeline = {
  durationSeconds: 4,
  snapSeconds: 1,
  players: [
    {
      slotId: "X",
      track: [
        { x: 0, y: 0, seconds: 0 },
        { x: 0, y: 40, seconds: 4 },
      ],
    },
  ],
};
const scene = buildCardScene(
  { players: [createTestPlayer({ x: 0, y: 0 })], lines: [], zones: [] },
  { viewport: { minX: -10, maxX: 10, minY: -10, maxY: 40 } },
);
const START_TRANSLATE_Y = 383;

function TestPlayback({ durationSeconds = timeline.durationSeconds }) {
  const elapsedSeconds = useSharedValue(0);
  const [isHalfSpeed, setIsHalfSpeed] = useState(false);
  const props = { timeline: { ...timeline, durationSeconds }, elapsedSeconds };
  return (
    <>
      <PlayableScene isPlaybackShown scene={scene} width={200} {...props} />
      <PlaybackControls
        isHalfSpeed={isHalfSpeed}
        onChangeHalfSpeed={setIsHalfSpeed}
        onClose={jest.fn()}
        {...props}
      />
    </>
  );
}

function getSlider() {
  return screen.getByLabelText("Time in the play");
}

/** Returns a mock that is called at each React commit. */
function renderPlayback() {
  const handleCommit = jest.fn();
  render(
    <Profiler id="playback" onRender={handleCommit}>
      <TestPlayback />
    </Profiler>,
  );
  fireEvent(getSlider(), "layout", { nativeEvent: { layout: { width: 420 } } });
  return handleCommit;
}

function advanceSeconds(seconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

function getYardsRun() {
  const { transform } = getAnimatedStyle(screen.getByTestId("playback-player-X"));
  return Math.round((START_TRANSLATE_Y - transform[1].translateY) / 10);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("moves a marker without a React commit", async () => {
  const handleCommit = renderPlayback();
  await advanceSeconds(0.1);
  handleCommit.mockClear();
  await advanceSeconds(2.9);
  expect(getYardsRun()).toBe(30);
  expect(handleCommit).not.toHaveBeenCalled();
});

it("holds the marker while paused", async () => {
  renderPlayback();
  await advanceSeconds(1);
  fireEvent.press(screen.getByRole("button", { name: "Pause" }));
  await advanceSeconds(2);
  expect(getYardsRun()).toBe(10);
});

it("resumes from where it paused", async () => {
  renderPlayback();
  await advanceSeconds(1);
  fireEvent.press(screen.getByRole("button", { name: "Pause" }));
  await advanceSeconds(2);
  fireEvent.press(screen.getByRole("button", { name: "Resume" }));
  await advanceSeconds(1);
  expect(getYardsRun()).toBe(20);
});

it("covers half the distance at half speed", async () => {
  renderPlayback();
  fireEvent.press(screen.getByRole("switch", { name: "Half speed" }));
  await advanceSeconds(4);
  expect(getYardsRun()).toBe(20);
});

it("replays from the alignment", async () => {
  renderPlayback();
  await advanceSeconds(5);
  fireEvent.press(screen.getByRole("button", { name: "Replay" }));
  await advanceSeconds(1);
  expect(getYardsRun()).toBe(10);
});

it("keeps the slider at its end when a finished play gets shorter", async () => {
  const { rerender } = render(<TestPlayback />);
  await advanceSeconds(5);
  rerender(<TestPlayback durationSeconds={3} />);
  expect(getSlider()).toHaveAccessibilityValue({ now: 100 });
});

it("stops where the coach scrubs to", async () => {
  renderPlayback();
  await advanceSeconds(0.5);
  await act(async () =>
    fireGestureHandler(getByGestureTestId(SCRUB_GESTURE_ID), [
      { state: State.BEGAN, x: 110 },
      { state: State.ACTIVE, x: 110 },
      { x: 310 },
      { state: State.END, x: 310 },
    ]),
  );
  await advanceSeconds(1);
  expect(getYardsRun()).toBe(30);
});

it("steps for a screen reader, and names the time from the snap", () => {
  renderPlayback();
  fireEvent(getSlider(), "accessibilityAction", { nativeEvent: { actionName: "increment" } });
  fireEvent(getSlider(), "accessibilityAction", { nativeEvent: { actionName: "increment" } });
  expect(getSlider()).toHaveAccessibilityValue({ text: "0.5 seconds before the snap" });
});
