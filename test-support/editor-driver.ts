/** Drives the editor's canvas in screen tests with the touch events that a device sends. */
import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Dimensions } from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { CANVAS_GESTURE_ID } from "@/app/editor/canvas/use-canvas-gesture";
import { CARD_PAPER_ID } from "@/app/editor/CardPaper";
import type { Point } from "@/src/types/card.types";
import type { PlayCard } from "@/src/types/document.types";
import type { Pointer } from "@/src/types/editor.types";
import type { FakeServices, FakeServicesOptions } from "@/test-support/fakes/fake-services";
import { flushUpdates, pressControl, renderApp } from "@/test-support/render-app";

const LANDSCAPE_WINDOW = { width: 844, height: 390, scale: 3, fontScale: 1 };
const PAPER_LAYOUT = { x: 0, y: 0, width: 708, height: 378 };
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };
const MOVES_PER_SEGMENT = 6;
const PLAYER_LABEL = /, (offense|defense), (middle|[\d.]+ (left|right)), ([\d.]+) deep/;

/** Waits for the editor, and gives its card the size that it has on a phone in landscape. */
export async function waitForEditor() {
  fireEvent(await screen.findByTestId(CARD_PAPER_ID), "layout", {
    nativeEvent: { layout: PAPER_LAYOUT },
  });
  await flushUpdates();
}

/** Mounts the app in landscape with `card` stored and open in the editor. */
export async function renderEditor(card: PlayCard, options: FakeServicesOptions = {}) {
  Dimensions.set({ window: LANDSCAPE_WINDOW, screen: LANDSCAPE_WINDOW });
  const documents = [card, ...(options.documents ?? [])];
  const services = await renderApp({ ...options, documents, path: `/cards/${card.id}` });
  await waitForEditor();
  return services;
}

export function expectEditorClosed() {
  expect(screen.queryByTestId(CARD_PAPER_ID)).toBeNull();
}

/** The card name in each stored draft. */
export function listDraftNames(services: FakeServices): string[] {
  return [...services.keyValueStorage.items]
    .filter(([key]) => key.includes("draft:"))
    .map(([, json]) => JSON.parse(json).content.name);
}

/** Presses Save, and returns the most recently stored card. */
export async function saveCard(services: FakeServices) {
  await pressControl("Save");
  await screen.findByRole("button", { name: "Saved" });
  return services.listDeviceDocuments("card")[0]!;
}

/** Labels such as "H, offense, 14 right, 2.5 deep". */
export function listPlayerLabels(): string[] {
  return screen.queryAllByLabelText(PLAYER_LABEL).map((button) => button.props.accessibilityLabel);
}

/** Each player's position on the field, from his label, and on the canvas, from his button. */
function locatePlayers() {
  return screen.getAllByLabelText(PLAYER_LABEL).map((button) => {
    const [, team, lateral, side, depth] = PLAYER_LABEL.exec(button.props.accessibilityLabel)!;
    const { left, top, width, height } = Object.assign({}, ...[button.props.style].flat());
    const x = side ? parseFloat(lateral!) * (side === "left" ? -1 : 1) : 0;
    const y = Number(depth) * (team === "offense" ? -1 : 1);
    return { field: { x, y }, canvas: { x: left + width / 2, y: top + height / 2 } };
  });
}

/** Returns the screen points per yard, and a function from field positions to canvas positions. */
export function measureField() {
  const [first, ...others] = locatePlayers();
  const second = others.find(({ field }) => field.x !== first!.field.x)!;
  const scale = (second.canvas.x - first!.canvas.x) / (second.field.x - first!.field.x);
  const toCanvasPoint = ({ x, y }: Point) => ({
    x: first!.canvas.x + (x - first!.field.x) * scale,
    y: first!.canvas.y - (y - first!.field.y) * scale,
  });
  return { scale, toCanvasPoint };
}

export async function sendTouches(
  type: keyof typeof TOUCH_EVENT_TYPES,
  changedTouches: Pointer[],
  allTouches = changedTouches,
) {
  const { handlerTag } = getByGestureTestId(CANVAS_GESTURE_ID) as { handlerTag: number };
  const event = { handlerTag, eventType: TOUCH_EVENT_TYPES[type], changedTouches, allTouches };
  await act(async () => DeviceEventEmitter.emit("onGestureHandlerEvent", event));
}

/** Puts a finger on the field at `position`, in yards. */
export async function pressFinger(position: Point) {
  const { toCanvasPoint } = measureField();
  let current = position;
  const getPointer = () => ({ id: 0, ...toCanvasPoint(current) });
  await sendTouches("down", [getPointer()]);
  return {
    getPointer,
    async moveTo(end: Point) {
      const start = current;
      for (let step = 1; step <= MOVES_PER_SEGMENT; step += 1) {
        const ratio = step / MOVES_PER_SEGMENT;
        current = {
          x: start.x + (end.x - start.x) * ratio,
          y: start.y + (end.y - start.y) * ratio,
        };
        await sendTouches("move", [getPointer()]);
      }
    },
    async lift() {
      await sendTouches("up", [getPointer()]);
      await flushUpdates();
    },
  };
}

/** Drags one finger through `positions`, in yards. */
export async function dragOnField(start: Point, ...positions: Point[]) {
  const finger = await pressFinger(start);
  for (const position of positions) await finger.moveTo(position);
  await finger.lift();
}

export async function tapField(position: Point) {
  await dragOnField(position);
}
