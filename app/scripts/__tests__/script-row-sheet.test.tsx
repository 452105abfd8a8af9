import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { buildScript } from "@/test-support/fakes/sample-documents";
import { buildNamedCards, buildRows, buildScriptOfCards } from "@/test-support/library-fixtures";
import { enterText, pressControl, renderApp } from "@/test-support/render-app";

const DOCUMENTS = [...buildNamedCards("Power", "Flood"), buildScriptOfCards("power", "flood")];

async function enterFirstCall() {
  const services = await renderApp({ path: "/scripts/script-1", documents: DOCUMENTS });
  await pressControl("Play 1: Power");
  await enterText("Our call", "Eagle Sky");
  return services;
}

function listStoredCalls(services) {
  return services.listDeviceDocuments("script")[0].rows.map((row) => row.ownCall);
}

it("saves a play on Next, and leaves the following play as it was", async () => {
  const services = await enterFirstCall();
  await pressControl("Next");
  await screen.findByRole("heading", { name: "2. Flood" });
  await pressControl("Save");
  expect(listStoredCalls(services)).toEqual(["Eagle Sky", undefined]);
});

it("shows the following play on Return in Our call", async () => {
  await enterFirstCall();
  fireEvent(screen.getByLabelText("Our call"), "submitEditing");
  expect(await screen.findByRole("heading", { name: "2. Flood" })).toBeOnTheScreen();
});

it("offers a call that the script already uses", async () => {
  const services = await enterFirstCall();
  await pressControl("Next");
  await pressControl("Eagle Sky", "radio");
  await pressControl("Save");
  expect(listStoredCalls(services)).toEqual(["Eagle Sky", "Eagle Sky"]);
});

describe("without a plan", () => {
  async function openFirstPlay() {
    const rows = buildRows(["power", "flood"], { situation: "3rd & 1" });
    await renderApp({
      path: "/scripts/script-1",
      documents: [...buildNamedCards("Power", "Flood"), buildScript({ rows })],
      plan: { tier: "world", expiresInDays: -30 },
    });
    await pressControl("Play 1: Power");
  }

  it("shows the details as text", async () => {
    await openFirstPlay();
    expect(screen.getByText("Down and distance")).toBeOnTheScreen();
    expect(screen.queryByRole("radio")).toBeNull();
  });

  it("shows the following play on Next", async () => {
    await openFirstPlay();
    await pressControl("Next");
    expect(screen.getByRole("heading", { name: "2. Flood" })).toBeOnTheScreen();
  });

  it("opens the card", async () => {
    await openFirstPlay();
    await pressControl("Open card");
    expect(await screen.findByText("Locked")).toBeOnTheScreen();
  });
});

it("repeats a play in a large font", async () => {
  Dimensions.set({ window: { width: 360, height: 640, scale: 1, fontScale: 1.5 } });
  const services = await enterFirstCall();
  await pressControl("Repeat");
  expect(listStoredCalls(services)).toEqual(["Eagle Sky", "Eagle Sky", undefined]);
});
