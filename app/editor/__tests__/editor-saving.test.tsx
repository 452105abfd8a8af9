import { act, screen } from "@testing-library/react-native";

import * as cardInfo from "@/src/domain/card/card-info";
import { createLineupCard } from "@/test-support/editor-cards";
import {
  dragOnField,
  expectEditorClosed,
  listDraftNames,
  renderEditor,
  saveCard,
  waitForEditor,
} from "@/test-support/editor-driver";
import {
  createFakeServices,
  startSession,
  type FakeServices,
} from "@/test-support/fakes/fake-services";
import {
  advanceClock,
  enterText,
  flushUpdates,
  launchApp,
  launchDuringFirstSync,
  pressControl,
  renderApp,
} from "@/test-support/render-app";

function listStoredNames(services: FakeServices) {
  return services.listDeviceDocuments("card").map((card) => card.name);
}

/** Opens the stored card "Trips Rt" and flips it, which renames it "Trips Lt". */
async function renderEditedCard() {
  const services = await renderEditor(createLineupCard());
  await pressControl("Flip");
  return services;
}

describe("leaving", () => {
  it("asks nothing when the card is saved", async () => {
    await saveCard(await renderEditedCard());
    await pressControl("Back");
    expectEditorClosed();
  });

  it("stays on Keep editing", async () => {
    await renderEditedCard();
    await pressControl("Back");
    await pressControl("Keep editing");
    expect(screen.getByText("Trips Lt")).toBeOnTheScreen();
  });

  it("saves and closes on Save", async () => {
    const services = await renderEditedCard();
    await pressControl("Back");
    await pressControl("Save changes");
    expectEditorClosed();
    expect(listStoredNames(services)).toEqual(["Trips Lt"]);
  });

  it("drops the edits and their draft on Don't save", async () => {
    const services = await renderEditedCard();
    await advanceClock(services, 10_000);
    await pressControl("Back");
    await pressControl("Don't save");
    expectEditorClosed();
    expect(listStoredNames(services)).toEqual(["Trips Rt"]);
    expect(listDraftNames(services)).toEqual([]);
  });

  it("says so and stays open when the save fails", async () => {
    const services = await renderEditedCard();
    services.databases.failStatements(/INSERT/);
    await pressControl("Back");
    await pressControl("Save changes");
    expect(screen.getByText(/^This card is not saved\./)).toBeOnTheScreen();
    expect(screen.getByText("Trips Lt")).toBeOnTheScreen();
  });
});

describe("drafts", () => {
  it("writes one after 10 seconds", async () => {
    const services = await renderEditedCard();
    await advanceClock(services, 9_999);
    expect(listDraftNames(services)).toEqual([]);
    await advanceClock(services, 1);
    expect(listDraftNames(services)).toEqual(["Trips Lt"]);
  });

  it("writes one when the app goes to the background", async () => {
    const services = await renderEditedCard();
    act(() => services.foreground.setForeground(false));
    await flushUpdates();
    expect(listDraftNames(services)).toEqual(["Trips Lt"]);
  });

  it("writes one when the editor crashes while rendering", async () => {
    const services = await renderEditor(createLineupCard());
    const getCardInfo = jest.spyOn(cardInfo, "getCardInfo").mockImplementation(() => {
      throw new Error("Render failed");
    });
    const consoleError = jest.spyOn(console, "error").mockImplementation();
    await pressControl("Flip");
    getCardInfo.mockRestore();
    consoleError.mockRestore();
    expectEditorClosed();
    expect(listDraftNames(services)).toEqual(["Trips Lt"]);
  });

  it("removes it on Save", async () => {
    const services = await renderEditedCard();
    await advanceClock(services, 10_000);
    await saveCard(services);
    expect(listDraftNames(services)).toEqual([]);
  });

  it("offers it back in the library after a restart", async () => {
    const services = await renderEditedCard();
    await launchApp(services);
    await pressControl("Resume");
    await waitForEditor();
    expect(screen.getByText("Trips Lt")).toBeOnTheScreen();
    expect(screen.getByText("Your unsaved changes are back.")).toBeOnTheScreen();
  });

  it("returns to the saved card on Discard", async () => {
    const services = await renderEditedCard();
    await launchApp(services, "/cards/card-1");
    await pressControl("Discard");
    expect(screen.getByText("Trips Rt")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Saved" })).toBeOnTheScreen();
  });

  it("leaves nothing to save on Discard when the saved card needs drawing", async () => {
    const services = await renderEditor(createLineupCard({}, { needsDrawing: true }));
    await dragOnField({ x: 14, y: -2.5 }, { x: 12, y: -2.5 });
    await launchApp(services, "/cards/card-1");
    await pressControl("Discard");
    expect(screen.getByRole("button", { name: "Saved" })).toBeOnTheScreen();
  });

  it("offers back a card that was never saved", async () => {
    const services = await createFakeServices();
    const session = await startSession(services);
    await session
      .getAccount()
      .drafts.saveDraft({ cardId: "new-card", content: createLineupCard() });
    await session.close();
    await launchApp(services);
    await pressControl("Resume");
    expect(await saveCard(services)).toMatchObject({ id: "new-card", name: "Trips Rt" });
  });
});

describe("a change from another device", () => {
  async function changeOnOtherDevice(services: FakeServices, changes: object) {
    const updatedAt = new Date(services.clock.now() + 1_000).toISOString();
    act(() => services.server.storeDocuments([createLineupCard({}, { ...changes, updatedAt })]));
    await advanceClock(services, 30_000);
  }

  it("shows in a card without edits, and cannot be undone", async () => {
    await changeOnOtherDevice(await renderEditor(createLineupCard()), { name: "From the office" });
    expect(screen.getByText("From the office")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
  });

  it("never replaces unsaved edits", async () => {
    const services = await renderEditedCard();
    await changeOnOtherDevice(services, { name: "From the office" });
    expect(listStoredNames(services)).toEqual(["From the office"]);
    expect(await saveCard(services)).toMatchObject({ name: "Trips Lt" });
  });

  it("leaves a deleted card open, so that Save brings it back", async () => {
    const services = await renderEditedCard();
    await changeOnOtherDevice(services, { deleted: true });
    expect(await saveCard(services)).toMatchObject({ name: "Trips Lt", deleted: false });
  });
});

it("saves a copy, leaves the original and goes on editing the copy", async () => {
  const services = await renderEditedCard();
  await pressControl("More");
  await pressControl("Save as copy");
  await enterText("Name", "Trips Lt Flood");
  await pressControl("Save copy");
  expect(await screen.findByText("Trips Lt Flood")).toBeOnTheScreen();
  expect(listStoredNames(services)).toEqual(["Trips Lt Flood", "Trips Rt"]);
  expect(listDraftNames(services)).toEqual([]);
});

it("saves the card before it opens the version history", async () => {
  const services = await renderEditedCard();
  await pressControl("More");
  await pressControl("Version history");
  expect(listStoredNames(services)).toEqual(["Trips Lt"]);
});

it("shows a not-found screen for an unknown card", async () => {
  await renderApp({ path: "/cards/unknown" });
  expect(await screen.findByText("We could not find that card")).toBeOnTheScreen();
});

it("waits for the first sync before it calls a card unknown", async () => {
  await launchDuringFirstSync("/cards/card-1");
  expect(await screen.findByRole("button", { name: "Back" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  expect(screen.queryByText("We could not find that card")).toBeNull();
});

it("edits and saves a card while offline", async () => {
  const services = await renderEditor(createLineupCard());
  act(() => services.network.setOnline(false));
  await pressControl("Flip");
  expect(await saveCard(services)).toMatchObject({ name: "Trips Lt" });
});

it("offers Retry when the draft cannot be read", async () => {
  const services = await renderApp({ documents: [createLineupCard()] });
  jest.spyOn(services.keyValueStorage, "getItem").mockRejectedValueOnce(new Error("Read failed"));
  await pressControl("Trips Rt");
  expect(screen.getByText("Could not open this card")).toBeOnTheScreen();
  await pressControl("Retry");
  expect(await screen.findByRole("button", { name: "Saved" })).toBeOnTheScreen();
});
