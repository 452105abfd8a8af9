import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, Dimensions } from "react-native";

import { listPlayerLabels, saveCard, waitForEditor } from "@/test-support/editor-driver";
import { completeDocument } from "@/test-support/fakes/sample-documents";
import { flushUpdates, pressControl, renderApp } from "@/test-support/render-app";
import { buildCustom } from "@/test-support/sample-customs";

const FORMATION_STEP = "/new-card?start=offense&step=formation";
const TRIPS_PLAY_STEP = "/new-card?start=offense&step=play&formationId=trips";

function getHeading(name: string) {
  return screen.getByRole("heading", { name });
}

describe("Offense", () => {
  it("acceptance 2: Create shows the formation's 11 players in the editor", async () => {
    await renderApp();
    await pressControl("New Card");
    await pressControl("Offense");
    await pressControl("10 Personnel");
    await pressControl("Trips", "radio");
    await pressControl("Create");

    await waitForEditor();
    expect(listPlayerLabels()).toEqual([
      "LT, offense, 4 left, 1 deep",
      "LG, offense, 2 left, 1 deep",
      "C, offense, middle, 1 deep",
      "RG, offense, 2 right, 1 deep",
      "RT, offense, 4 right, 1 deep",
      "Q, offense, middle, 5 deep",
      "R, offense, 2 left, 5 deep",
      "X, offense, 18 left, 1 deep",
      "Z, offense, 19 right, 1 deep",
      "H, offense, 14 right, 2.5 deep",
      "Y, offense, 9 right, 2.5 deep",
    ]);
  });

  it("makes a card with 22 players and all its routes in 8 taps from the Library", async () => {
    const services = await renderApp();
    const taps = [
      ["New Card", "button"],
      ["Offense", "button"],
      ["10 Personnel", "button"],
      ["Doubles", "radio"],
      ["Add a play or a defense", "button"],
      ["Verticals", "radio"],
      ["4-3 Over", "radio"],
      ["Create", "button"],
    ] as const;
    for (const [name, role] of taps) await pressControl(name, role);

    const card = await saveCard(services);
    const routes = card.lines.filter((line) => line.kind === "route");
    expect(card.players).toHaveLength(22);
    expect(routes.map((route) => route.playerSlotId).sort()).toEqual([
      "H",
      "Q",
      "R",
      "X",
      "Y",
      "Z",
    ]);
  });

  it("lists only the chosen personnel's formations", async () => {
    await renderApp({ path: "/new-card?start=offense&step=personnel" });
    await pressControl("10 Personnel");
    expect(screen.getByText("Step 3 of 3 · Offense · 10 Personnel")).toBeOnTheScreen();
    expect(screen.queryByRole("radio", { name: "Empty" })).toBeNull();
  });

  it("lists the formations of every personnel after All", async () => {
    await renderApp({ path: "/new-card?start=offense&step=personnel" });
    await pressControl("All");
    expect(screen.getAllByRole("radio", { name: /^(Empty|Doubles|Singleback)$/ })).toHaveLength(3);
  });

  it("filters formations by family", async () => {
    await renderApp({ path: `${FORMATION_STEP}&personnelId=personnel-10` });
    await pressControl("3×1", "radio");
    expect(screen.getByRole("radio", { name: "Trips" })).toBeOnTheScreen();
    expect(screen.queryByRole("radio", { name: "Doubles" })).toBeNull();
  });

  it("offers the coach's custom formations", async () => {
    const services = await renderApp({
      path: FORMATION_STEP,
      documents: [buildCustom("formation", "Rhino")],
    });
    await pressControl("Custom", "radio");
    await pressControl("Rhino", "radio");
    await pressControl("Create");
    expect(await saveCard(services)).toMatchObject({ name: "Rhino Rt", formationId: "rhino" });
  });

  it("disables Create until a formation is picked", async () => {
    await renderApp({ path: FORMATION_STEP });
    expect(screen.getByRole("button", { name: "Create" })).toBeDisabled();
  });

  it("mirrors the formation for strength left", async () => {
    const services = await renderApp({ path: FORMATION_STEP });
    await pressControl("Trips", "radio");
    await pressControl("Left", "radio");
    await pressControl("Create");
    const card = await saveCard(services);
    expect(card.name).toBe("Trips Lt");
    expect(card.players.find((player) => player.slotId === "Z")?.x).toBe(-19);
  });

  it("offers a run to either side", async () => {
    await renderApp({ path: TRIPS_PLAY_STEP });
    fireEvent.press(screen.getByLabelText("Run"));
    await pressControl("Inside Zone Lt", "radio");
    expect(screen.getByText("Optional · Trips Rt Inside Zone Lt")).toBeOnTheScreen();
  });

  it("adds a front and a coverage after a skipped play", async () => {
    const services = await renderApp({ path: TRIPS_PLAY_STEP });
    await pressControl("Skip");
    await pressControl("4-3 Over", "radio");
    await pressControl("Cover 2", "radio");
    await pressControl("Create");
    expect((await saveCard(services)).name).toBe("Trips Rt vs 4-3 Over Cover 2");
  });

  it("offers no coverage after No front", async () => {
    await renderApp({ path: "/new-card?start=offense&step=front&formationId=trips" });
    await pressControl("No front", "radio");
    expect(getHeading("Add a front")).toBeOnTheScreen();
  });
});

describe("the other starts", () => {
  it("creates a front alone", async () => {
    const services = await renderApp({ path: "/new-card" });
    await pressControl("Defense");
    await pressControl("Nickel");
    await pressControl("Nickel Over", "radio");
    await pressControl("Create");
    const card = await saveCard(services);
    expect(card).toMatchObject({ name: "Nickel Over", side: "defense" });
    expect(card.players).toHaveLength(11);
  });

  it("aligns a front to a formation, with a pressure", async () => {
    const services = await renderApp({ path: "/new-card?start=defense&step=front" });
    await pressControl("4-3 Over", "radio");
    await pressControl("Add a formation or a coverage");
    await pressControl("Doubles", "radio");
    await pressControl("Call a pressure instead");
    await pressControl("Mike Plug", "radio");
    await pressControl("Create");
    expect(await saveCard(services)).toMatchObject({
      name: "4-3 Over Mike Plug vs Doubles Rt",
      coverageId: "cover-1",
    });
  });

  it("creates a coverage with its zones", async () => {
    const services = await renderApp({ path: "/new-card" });
    await pressControl("Coverage");
    await pressControl("Doubles", "radio");
    await pressControl("4-3 Over", "radio");
    await pressControl("Cover 2", "radio");
    await pressControl("Create");
    const card = await saveCard(services);
    expect(card.name).toBe("4-3 Over Cover 2 vs Doubles Rt");
    expect(card.zones).toHaveLength(7);
  });

  it("creates a special-teams card", async () => {
    const services = await renderApp({ path: "/new-card" });
    await pressControl("Special Teams");
    await pressControl("Kickoff Deep", "radio");
    await pressControl("Create");
    expect(await saveCard(services)).toMatchObject({ name: "Kickoff Deep", side: "special" });
  });

  it("links to the preset cards", async () => {
    await renderApp({ path: "/new-card" });
    await pressControl("Browse preset cards");
    expect(getHeading("Preset Cards")).toBeOnTheScreen();
  });
});

describe("Back", () => {
  it("returns one step, where the choice is still checked", async () => {
    await renderApp({ path: TRIPS_PLAY_STEP });
    await pressControl("Verticals", "radio");
    await pressControl("Back");
    expect(screen.getByRole("radio", { name: "Verticals" })).toBeChecked();
  });

  it("returns one step with Android's Back button", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await renderApp({ path: TRIPS_PLAY_STEP });
    await pressControl("Verticals", "radio");
    const handleBackPress = addListener.mock.lastCall![1] as () => boolean;
    act(() => void handleBackPress());
    expect(getHeading("Add a play")).toBeOnTheScreen();
  });

  it("returns one step after a link into a later step", async () => {
    await renderApp({ path: TRIPS_PLAY_STEP });
    await pressControl("Back");
    expect(screen.getByRole("radio", { name: "Trips" })).toBeChecked();
  });

  it("clears the play when the formation changes", async () => {
    await renderApp({ path: `${TRIPS_PLAY_STEP}&conceptId=verticals` });
    await pressControl("Back");
    await pressControl("Doubles", "radio");
    await pressControl("Add a play or a defense");
    expect(screen.getByRole("radio", { name: "No play" })).toBeChecked();
  });

  it("opens one step for a double tap", async () => {
    await renderApp({ path: "/new-card" });
    const offenseTile = screen.getByRole("button", { name: "Offense" });
    act(() => {
      fireEvent.press(offenseTile);
      fireEvent.press(offenseTile);
    });
    await flushUpdates();
    await pressControl("Back");
    expect(getHeading("New Card")).toBeOnTheScreen();
  });

  it("returns from the editor to the Library, not to the wizard", async () => {
    const services = await renderApp({ path: TRIPS_PLAY_STEP });
    await pressControl("Verticals", "radio");
    await pressControl("Create");
    await saveCard(services);
    await pressControl("Back");
    expect(await screen.findByRole("button", { name: "New Card" })).toBeOnTheScreen();
  });
});

it("gives a new card the account's default field options", async () => {
  const defaultFieldOptions = {
    hashMarks: true,
    yardLines: false,
    numbers: false,
    cardInfo: true,
    hashLevel: "pro",
  } as const;
  const services = await renderApp({
    path: TRIPS_PLAY_STEP,
    documents: [completeDocument({ id: "settings", kind: "settings", defaultFieldOptions })],
  });
  await pressControl("Create");
  expect((await saveCard(services)).fieldOptions).toEqual(defaultFieldOptions);
});

it("opens the paywall on Create when the plan has ended", async () => {
  await renderApp({ path: TRIPS_PLAY_STEP, plan: { tier: "state", expiresInDays: -10 } });
  await pressControl("Create");
  expect(await screen.findByText("National")).toBeOnTheScreen();
});

it("previews the card beside the grid on a wide window", async () => {
  Dimensions.set({ window: { width: 1280, height: 800, scale: 1, fontScale: 1 } });
  await renderApp({ path: FORMATION_STEP });
  await pressControl("Trips", "radio");
  expect(screen.getByLabelText("Preview of Trips Rt")).toBeOnTheScreen();
});
