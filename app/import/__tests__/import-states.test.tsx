import { act, screen } from "@testing-library/react-native";

import { createFakeServices } from "@/test-support/fakes/fake-services";
import {
  chooseFile,
  createScript,
  listScriptPlays,
  renderImport,
  renderStalledImport,
} from "@/test-support/import-driver";
import { flushUpdates, launchApp, pressControl } from "@/test-support/render-app";

const CARD_SUMMARY_QUERY = /cardSummary IS NOT NULL/;

it("shows a skeleton while the cards load", async () => {
  await renderStalledImport(CARD_SUMMARY_QUERY);
  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

describe("when the cards cannot be read", () => {
  async function renderFailedImport() {
    const services = await createFakeServices();
    services.databases.failStatements(CARD_SUMMARY_QUERY);
    await launchApp(services, "/import");
    return services;
  }

  it("says so", async () => {
    await renderFailedImport();
    expect(await screen.findByText("Could not load your cards and words")).toBeOnTheScreen();
  });

  it("opens the first step after Retry", async () => {
    const { databases } = await renderFailedImport();
    databases.failStatements(null);
    await pressControl("Retry");
    expect(await screen.findByRole("button", { name: "Choose a file" })).toBeOnTheScreen();
  });
});

describe("offline", () => {
  async function importOffline() {
    const services = await renderImport();
    act(() => services.network.setOnline(false));
    await chooseFile(services, "Trips Rt Flood");
    await createScript();
    return services;
  }

  it("says that changes stay on the device", async () => {
    const { network } = await renderImport();
    act(() => network.setOnline(false));
    expect(screen.getByText("Offline. Changes are saved on this device.")).toBeOnTheScreen();
  });

  it("creates the script", async () => {
    expect(listScriptPlays(await importOffline())).toMatchObject([{ name: "Trips Rt Flood" }]);
  });

  it("sends the script to the server after a reconnect", async () => {
    const { network, server } = await importOffline();
    act(() => network.setOnline(true));
    await flushUpdates();
    expect(server.listDocuments("script")).toMatchObject([{ name: "Week 4" }]);
  });
});
