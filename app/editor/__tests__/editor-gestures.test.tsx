import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { selectionAsync } from "expo-haptics";
import { getLinkingURL } from "expo-linking";
import { Profiler } from "react";

import { App } from "@/app/App";
import { createFloodCard, createLineupCard } from "@/test-support/editor-cards";
import {
  dragOnField,
  listPlayerLabels,
  measureField,
  pressFinger,
  renderEditor,
  saveCard,
  sendTouches,
  tapField,
  waitForEditor,
} from "@/test-support/editor-driver";
import { createFakeServices } from "@/test-support/fakes/fake-services";
import { flushUpdates, pressControl } from "@/test-support/render-app";

jest.mock("expo-haptics", () => ({ selectionAsync: jest.fn(async () => undefined) }));

const H_POSITION = { x: 14, y: -2.5 };
const H_LABEL = "H, offense, 14 right, 2.5 deep";

function expectNothingToUndo() {
  expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
}

describe("dragging a player", () => {
  it("makes no React commit between its start and its end", async () => {
    const services = await createFakeServices({ documents: [createFloodCard()] });
    const handleCommit = jest.fn();
    jest.mocked(getLinkingURL).mockReturnValue("chalkdeck://cards/card-1");
    render(
      <Profiler id="app" onRender={handleCommit}>
        <App services={services} />
      </Profiler>,
    );
    await flushUpdates();
    await waitForEditor();
    const finger = await pressFinger(H_POSITION);
    await finger.moveTo({ x: 12, y: -3 });
    await flushUpdates();
    handleCommit.mockClear();

    await finger.moveTo({ x: -10, y: -6 });
    await flushUpdates();
    expect(handleCommit).not.toHaveBeenCalled();

    await finger.lift();
    expect(handleCommit).toHaveBeenCalled();
  });

  it("keeps the offset at which he was grabbed", async () => {
    await renderEditor(createLineupCard());
    await dragOnField({ x: 15, y: -3.5 }, { x: 13, y: -5.5 });
    expect(listPlayerLabels()).toContain("H, offense, 12 right, 4.5 deep");
  });

  it("is one undo step", async () => {
    await renderEditor(createLineupCard());
    await dragOnField(H_POSITION, { x: 12, y: -5 }, { x: 8, y: -7 });
    await pressControl("Undo");
    expect(listPlayerLabels()).toContain(H_LABEL);
    expectNothingToUndo();
  });

  it("gives a haptic only when the snapped position changes", async () => {
    await renderEditor(createLineupCard());
    const finger = await pressFinger(H_POSITION);
    await finger.moveTo({ x: 12, y: -2.5 });
    jest.mocked(selectionAsync).mockClear();
    await finger.moveTo({ x: 11.8, y: -2.5 });
    await finger.moveTo({ x: 11.4, y: -2.5 });
    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  it("is cancelled by a second finger", async () => {
    await renderEditor(createLineupCard());
    const finger = await pressFinger(H_POSITION);
    await finger.moveTo({ x: 10, y: -5 });
    const secondFinger = { id: 1, x: 100, y: 100 };
    await sendTouches("down", [secondFinger], [finger.getPointer(), secondFinger]);
    await sendTouches("up", [finger.getPointer(), secondFinger]);
    expect(listPlayerLabels()).toContain(H_LABEL);
    expectNothingToUndo();
  });

  it("is cancelled when the system takes the touch", async () => {
    await renderEditor(createLineupCard());
    const finger = await pressFinger(H_POSITION);
    await finger.moveTo({ x: 10, y: -5 });
    await sendTouches("cancel", [finger.getPointer()]);
    expectNothingToUndo();
  });
});

it("treats a movement under 6 points as a tap", async () => {
  await renderEditor(createLineupCard());
  await dragOnField(H_POSITION, { x: 14.5, y: -2.5 });
  expect(screen.getByRole("button", { name: "Edit H" })).toBeOnTheScreen();
  expectNothingToUndo();
});

describe("the camera", () => {
  async function pinchToDoubleSize() {
    await sendTouches("down", [
      { id: 0, x: 330, y: 200 },
      { id: 1, x: 370, y: 200 },
    ]);
    const spreadFingers = [
      { id: 0, x: 310, y: 200 },
      { id: 1, x: 390, y: 200 },
    ];
    await sendTouches("move", spreadFingers);
    await sendTouches("up", spreadFingers);
  }

  it("zooms with a pinch, and returns with the fit button", async () => {
    await renderEditor(createLineupCard());
    const { scale } = measureField();
    await pinchToDoubleSize();
    expect(measureField().scale).toBeCloseTo(2 * scale);
    await pressControl("Show the whole card");
    expect(measureField().scale).toBeCloseTo(scale);
  });

  it("drags by yards, not by points, when zoomed in", async () => {
    await renderEditor(createLineupCard());
    await pinchToDoubleSize();
    await dragOnField({ x: 9, y: -2.5 }, { x: 7, y: -2.5 });
    expect(listPlayerLabels()).toContain("Y, offense, 7 right, 2.5 deep");
  });

  it("pans with one finger on open field", async () => {
    await renderEditor(createLineupCard());
    const { scale, toCanvasPoint } = measureField();
    await dragOnField({ x: 0, y: 8 }, { x: 0, y: 14 });
    const shift = toCanvasPoint(H_POSITION).y - measureField().toCanvasPoint(H_POSITION).y;
    expect(shift / scale).toBeCloseTo(6);
  });
});

describe("lines and zones", () => {
  it("drags one point of the selected player's route", async () => {
    const services = await renderEditor(createFloodCard());
    await tapField({ x: -18, y: -1 });
    await dragOnField({ x: -18, y: 12 }, { x: -20, y: 15 });
    const route = (await saveCard(services)).lines.find((line) => line.playerSlotId === "X");
    expect(route?.points[1]).toMatchObject({ x: -20, y: 15 });
  });

  it("adds a point where the selected line is tapped", async () => {
    const services = await renderEditor(createFloodCard());
    await tapField({ x: -14, y: 12 });
    await tapField({ x: -14, y: 12 });
    const route = (await saveCard(services)).lines.find((line) => line.playerSlotId === "X");
    expect(route?.points[2]).toEqual({ x: -14, y: 12 });
  });

  it("resizes the selected zone by a corner", async () => {
    const zone = { id: "zone", shape: "ellipse", cx: 0, cy: 12, w: 10, h: 6, label: "" } as const;
    const services = await renderEditor(createLineupCard({}, { zones: [zone] }));
    await tapField({ x: 0, y: 12 });
    await dragOnField({ x: 5, y: 15 }, { x: 9, y: 17 });
    expect((await saveCard(services)).zones).toMatchObject([{ cx: 2, cy: 13, w: 14, h: 8 }]);
  });

  it("draws the chosen kind of line", async () => {
    const services = await renderEditor(createLineupCard());
    await pressControl("Draw", "radio");
    await pressControl("Draw motion", "radio");
    await dragOnField(H_POSITION, { x: 6, y: -2.5 });
    expect((await saveCard(services)).lines).toMatchObject([{ kind: "motion", playerSlotId: "H" }]);
  });

  it("draws no line for a tap", async () => {
    await renderEditor(createLineupCard());
    await pressControl("Draw", "radio");
    await tapField(H_POSITION);
    expectNothingToUndo();
  });
});

it("moves a player with a screen reader's action", async () => {
  await renderEditor(createLineupCard());
  fireEvent(screen.getByLabelText(H_LABEL), "accessibilityAction", {
    nativeEvent: { actionName: "left" },
  });
  expect(listPlayerLabels()).toContain("H, offense, 13.5 right, 2.5 deep");
});

it("leaves the keys to a sheet that is open", async () => {
  const services = await renderEditor(createLineupCard());
  await tapField(H_POSITION);
  await pressControl("Edit H");
  act(() => services.keyboardShortcuts.pressKey("Backspace"));
  await pressControl("Close");
  expect(listPlayerLabels()).toContain(H_LABEL);
});
