import { act, fireEvent, screen } from "@testing-library/react-native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { SWIPE_GESTURE_ID, TAP_GESTURE_ID } from "@/app/practice/PagingArea";
import { buildCard, buildCards, buildScript } from "@/test-support/fakes/sample-documents";
import { buildScriptOfCards } from "@/test-support/library-fixtures";
import {
  buildPracticeDocuments,
  drawPreset,
  drawPresetAgainst,
} from "@/test-support/practice-documents";
import {
  flushUpdates,
  launchApp,
  launchDuringFirstSync,
  pressControl,
  renderApp,
} from "@/test-support/render-app";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const SCRIPT_PATH = "/practice?scriptId=script-1";
const { documents } = buildPracticeDocuments();

async function fireDiagramLayout() {
  const layout = { x: 0, y: 0, width: 600, height: 300 };
  fireEvent(await screen.findByRole("img", { name: /^Diagram of/ }), "layout", {
    nativeEvent: { layout },
  });
  await flushUpdates();
}

async function renderPractice(options = {}) {
  const services = await renderApp({ path: SCRIPT_PATH, documents, ...options });
  await fireDiagramLayout();
  return services;
}

function findCall(name: string) {
  return screen.findByRole("heading", { name });
}

async function finishGesture(gestureId: string, event: object) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, ...event }));
  await act(async () => fireGestureHandler(getByGestureTestId(gestureId), events));
}

/** The distance of a player's marker from the top of the diagram, once playback is shown. */
function getMarkerTop(slotId: string) {
  const { jestAnimatedStyle } = screen.getByTestId(`playback-player-${slotId}`).props;
  return jestAnimatedStyle.value.transform[1].translateY;
}

describe("opening", () => {
  it.each(["/scripts/script-1", "/playbooks/playbook-1"])("starts from %s", async (path) => {
    await renderApp({ path, documents });
    await pressControl("Practice");
    expect(await findCall("I Rt Power")).toBeOnTheScreen();
  });

  it("shows a row's number, hash, down and distance, and notes", async () => {
    await renderPractice();
    expect(screen.getByLabelText("Play 1 of 4")).toBeOnTheScreen();
    for (const text of ["Left hash", "1st & 10", "Guard stays tight"]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it("shows the section of a playbook's card", async () => {
    await renderPractice({ path: "/practice?playbookId=playbook-1" });
    await pressControl("Next");
    expect(screen.getByText("Passes")).toBeOnTheScreen();
  });

  it("reopens at the same row after a restart", async () => {
    const services = await renderPractice();
    await pressControl("Next");
    await launchApp(services, SCRIPT_PATH);
    expect(await findCall("Doubles Mesh")).toBeOnTheScreen();
  });

  it("works offline for a lapsed coach", async () => {
    const services = await renderPractice({ plan: { tier: "world", expiresInDays: -30 } });
    await act(async () => services.network.setOnline(false));
    await launchApp(services, SCRIPT_PATH);
    await pressControl("Flip", "switch");
    expect(await findCall("I Lt Power")).toBeOnTheScreen();
  });

  it("waits for the first sync before it shows a play", async () => {
    const { finishSync } = await launchDuringFirstSync(SCRIPT_PATH, documents);
    expect(await screen.findByLabelText("Loading")).toBeOnTheScreen();
    await finishSync();
    expect(await findCall("I Rt Power")).toBeOnTheScreen();
  });

  it("offers Retry when a card cannot be read", async () => {
    // The library under Practice has not loaded card 50, which is far down its list.
    const script = buildScriptOfCards("card-1", "card-2", "card-50");
    const { databases } = await renderPractice({ documents: [...buildCards(100), script] });
    databases.failStatements(/json_each/);
    await pressControl("Next");
    await pressControl("Next");
    await screen.findByText("Could not open this card");
    databases.failStatements(null);
    await pressControl("Retry");
    expect(await screen.findByRole("img", { name: "Diagram of Card 50" })).toBeOnTheScreen();
  });

  it("marks a card that needs drawing", async () => {
    await renderPractice({
      documents: [buildCard({ needsDrawing: true }), buildScriptOfCards("card-1")],
    });
    expect(screen.getByText("Needs drawing")).toBeOnTheScreen();
  });

  it("leads from an empty script to the script", async () => {
    await renderApp({ path: SCRIPT_PATH, documents: [buildScript()] });
    await pressControl("Open script");
    expect(await screen.findByRole("button", { name: "Add cards" })).toBeOnTheScreen();
  });

  it.each(["/practice?scriptId=unknown", "/practice"])("finds nothing at %s", async (path) => {
    await renderApp({ path });
    expect(await screen.findByText("We could not find that script")).toBeOnTheScreen();
  });

  it("keeps the screen awake until the coach leaves", async () => {
    jest.clearAllMocks();
    await renderPractice();
    expect(activateKeepAwakeAsync).toHaveBeenCalledWith("practice");
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
    await pressControl("Back");
    expect(deactivateKeepAwake).toHaveBeenCalledWith("practice");
  });
});

describe("turning cards", () => {
  it.each([
    ["a swipe to the left", SWIPE_GESTURE_ID, { translationX: -120 }, "Strong Fire"],
    ["a swipe to the right", SWIPE_GESTURE_ID, { translationX: 120 }, "I Rt Power"],
    ["a short drag", SWIPE_GESTURE_ID, { translationX: -20 }, "Doubles Mesh"],
    ["a tap on the right", TAP_GESTURE_ID, { x: 500 }, "Strong Fire"],
    ["a tap on the left", TAP_GESTURE_ID, { x: 50 }, "I Rt Power"],
  ])("goes from the second play by %s", async (_description, gestureId, event, expectedCall) => {
    await renderPractice();
    await pressControl("Next");
    await finishGesture(gestureId, event);
    expect(await findCall(expectedCall)).toBeOnTheScreen();
  });

  it("goes on with the right arrow key", async () => {
    const { keyboardShortcuts } = await renderPractice();
    await act(async () => keyboardShortcuts.pressKey("ArrowRight"));
    expect(await findCall("Doubles Mesh")).toBeOnTheScreen();
  });

  it("stays at the first play when asked for the previous one", async () => {
    const { keyboardShortcuts } = await renderPractice();
    await act(async () => keyboardShortcuts.pressKey("ArrowLeft"));
    expect(screen.getByLabelText("Play 1 of 4")).toBeOnTheScreen();
  });

  it("jumps to any row", async () => {
    await renderPractice();
    await pressControl("Plays");
    await pressControl("Play 4: Kickoff Deep", "radio");
    expect(await findCall("Kickoff Deep")).toBeOnTheScreen();
  });
});

describe("views", () => {
  it("flips for this rep only", async () => {
    await renderPractice();
    await pressControl("Flip", "switch");
    await pressControl("Next");
    await pressControl("Previous");
    expect(await findCall("I Rt Power")).toBeOnTheScreen();
  });

  it("keeps the 7-on-7 view from play to play, without the center", async () => {
    await renderPractice();
    await pressControl("7-on-7", "switch");
    await pressControl("Next");
    await pressControl("Play");
    expect(screen.getByTestId("playback-player-Q")).toBeOnTheScreen();
    expect(screen.queryByTestId("playback-player-C")).toBeNull();
  });

  it("puts the offense at the top for the scout defense", async () => {
    await renderPractice();
    await pressControl("Scout D", "switch");
    await pressControl("Play");
    expect(getMarkerTop("R")).toBeLessThan(getMarkerTop("C"));
  });

  it("opens the notes in full", async () => {
    await renderPractice();
    await pressControl("Notes: Guard stays tight");
    expect(await screen.findByRole("heading", { name: "Notes for play 1" })).toBeOnTheScreen();
  });

  it("changes no card and no script", async () => {
    const services = await renderPractice();
    const listDocuments = () =>
      ["card", "script"].map((kind) => services.listDeviceDocuments(kind));
    const initialDocuments = listDocuments();
    for (const name of ["Flip", "Scout D", "7-on-7"]) await pressControl(name, "switch");
    for (const name of ["Play", "Next", "Back"]) await pressControl(name);
    expect(listDocuments()).toEqual(initialDocuments);
  });
});

describe("playback", () => {
  it("ends at the next play", async () => {
    await renderPractice();
    await pressControl("Play");
    await pressControl("Next");
    expect(screen.queryByRole("switch", { name: "Half speed" })).toBeNull();
  });

  it("runs a 7-on-7 pass card whose undrawn coverage drops a lineman", async () => {
    const card = buildCard(drawPresetAgainst(/doubles.*mesh/, "4-3 Over", "Drop 8"));
    await renderPractice({ documents: [card, buildScriptOfCards(card.id)] });
    await pressControl("7-on-7", "switch");
    await pressControl("Play");
    expect(screen.getAllByTestId(/^playback-player-/)).toHaveLength(14);
  });

  it("says so when 7-on-7 hides the only players who move", async () => {
    const power = drawPreset(/i-pro.*power$/);
    const card = buildCard({
      ...power,
      lines: power.lines.filter((line) => line.playerSlotId === "LG"),
    });
    await renderPractice({ documents: [card, buildScriptOfCards(card.id)] });
    await pressControl("Play");
    await pressControl("7-on-7", "switch");
    expect(screen.getByText("Nobody on this card has a line to run yet.")).toBeOnTheScreen();
  });

  it("says so when a card has nothing to play", async () => {
    await renderPractice({ documents: [buildCard(), buildScriptOfCards("card-1")] });
    await pressControl("Play");
    expect(screen.getByText("Nobody on this card has a line to run yet.")).toBeOnTheScreen();
  });
});
