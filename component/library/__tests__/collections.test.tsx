import { act, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { createFakeServices } from "@/test-support/fakes/fake-services";
import { buildScript } from "@/test-support/fakes/sample-documents";
import {
  buildNamedCards,
  buildPlaybook,
  buildRows,
  buildScriptOfCards,
} from "@/test-support/library-fixtures";
import { listLabels, pressButtons } from "@/test-support/library-screen-actions";
import {
  enterText,
  launchApp,
  launchDuringFirstSync,
  pressControl,
  renderApp,
} from "@/test-support/render-app";

const cards = buildNamedCards("Power", "Flood");

describe.each([
  {
    kind: "script",
    title: "Script",
    collection: buildScriptOfCards("power", "flood"),
    size: "2 plays",
  },
  {
    kind: "playbook",
    title: "Playbook",
    collection: buildPlaybook({ Runs: ["power", "flood"] }),
    size: "2 cards",
  },
] as const)("the $title tab", ({ kind, title, collection, size }) => {
  const path = `/${kind}s`;
  const documents = [...cards, collection];
  const menuName = `Actions for ${collection.name}`;

  it("explains itself when empty", async () => {
    await renderApp({ path });
    expect(await screen.findByText(`No ${kind}s yet — tap New ${title}.`)).toBeOnTheScreen();
  });

  it("lists each one with its size", async () => {
    await renderApp({ path, documents });
    expect(await screen.findByText(`${size} · Just now`)).toBeOnTheScreen();
  });

  it("searches by name", async () => {
    await renderApp({
      path,
      documents: [...documents, { ...collection, id: "other", name: "Red Zone" }],
    });
    await enterText(`Search ${kind}s`, "red");
    expect(listLabels(/^Actions for/)).toEqual(["Actions for Red Zone"]);
  });

  it("offers to show all when none match", async () => {
    await renderApp({ path, documents });
    await enterText(`Search ${kind}s`, "statue");
    await pressControl(`Show all ${kind}s`);
    expect(listLabels(/^Actions for/)).toEqual([menuName]);
  });

  it("shows placeholders until the first sync has ended", async () => {
    await launchDuringFirstSync(path, documents);
    expect(await screen.findByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  it.each([
    ["the list", path, `Could not load your ${kind}s`],
    ["an open one", `${path}/${collection.id}`, `Could not load this ${kind}`],
  ])("retries after %s could not be read", async (_, screenPath, expectedTitle) => {
    const services = await createFakeServices({ documents });
    services.databases.failStatements(/group_concat\(cardSummary\)/);
    await launchApp(services, screenPath);
    await screen.findByText(expectedTitle);
    services.databases.failStatements(null);
    await pressControl("Retry");
    expect(await screen.findByText(collection.name)).toBeOnTheScreen();
  });

  it("says on an open one that the device is offline", async () => {
    const services = await renderApp({ path: `${path}/${collection.id}`, documents });
    act(() => services.network.setOnline(false));
    expect(await screen.findByText(/^Offline\./)).toBeOnTheScreen();
  });

  it("offers Practice on a phone in landscape", async () => {
    Dimensions.set({ window: { width: 640, height: 360, scale: 1, fontScale: 1 } });
    await renderApp({ path: `${path}/${collection.id}`, documents });
    expect(await screen.findByRole("button", { name: "Practice" })).toBeEnabled();
  });

  it("creates one and opens it", async () => {
    await renderApp({ path });
    await pressControl(`New ${title}`);
    await enterText("Name", "Red Zone");
    await pressControl("Create");
    expect(await screen.findByRole("heading", { name: "Red Zone" })).toBeOnTheScreen();
  });

  it("renames one", async () => {
    const services = await renderApp({ path, documents });
    await pressButtons(menuName, "Rename");
    await enterText("Name", "Red Zone");
    await pressControl("Save");
    expect(services.listDeviceDocuments(kind)).toMatchObject([{ name: "Red Zone" }]);
  });

  it("deletes one from its own screen and returns to the Library", async () => {
    const services = await renderApp({ path, documents });
    await pressButtons(collection.name, `${title} actions`, "Delete");
    expect(await screen.findByText(`No ${kind}s yet — tap New ${title}.`)).toBeOnTheScreen();
    expect(services.listDeviceDocuments(kind)).toMatchObject([{ deleted: true }]);
  });

  it("prints one from its own screen", async () => {
    const services = await renderApp({ path: `${path}/${collection.id}`, documents });
    await pressButtons("Print", "Print");
    expect(services.printer.printedJobs[0]?.html).toContain("Flood");
  });

  it("opens the version history of one", async () => {
    await renderApp({ path, documents });
    await pressButtons(menuName, "Version history");
    expect(await screen.findByRole("heading", { name: "Version history" })).toBeOnTheScreen();
  });

  it("undoes a deletion", async () => {
    const services = await renderApp({ path, documents });
    await pressButtons(menuName, "Delete", "Undo");
    expect(services.listDeviceDocuments(kind)).toMatchObject([{ deleted: false }]);
  });

  it("opens Recently deleted on its own kind", async () => {
    await renderApp({ path });
    await pressControl("Recently deleted");
    expect(await screen.findByText(`No deleted ${kind}s`)).toBeOnTheScreen();
  });

  it("shows the not-found screen for an unknown id", async () => {
    await renderApp({ path: `${path}/unknown` });
    expect(await screen.findByText(`We could not find that ${kind}`)).toBeOnTheScreen();
  });

  it("waits for the first sync before it calls an id unknown", async () => {
    await launchDuringFirstSync(`${path}/${collection.id}`, documents);
    expect(await screen.findByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
    expect(screen.queryByText(/could not find/)).toBeNull();
  });

  it("shows the paywall for a new one without a plan", async () => {
    await renderApp({ path, plan: { tier: "world", expiresInDays: -30 } });
    await pressButtons(`New ${title}`);
    expect(await screen.findByText("Every plan has every feature")).toBeOnTheScreen();
  });
});

it("duplicates a script for next week with its rows", async () => {
  const rows = buildRows(["power"], { hash: "L", situation: "3rd & 1" });
  const services = await renderApp({
    path: "/scripts",
    documents: [...cards, buildScript({ name: "Week 3", rows })],
  });
  await pressButtons("Actions for Week 3", "Duplicate for next week", "Save");
  expect(services.listDeviceDocuments("script")).toMatchObject([
    { name: "Week 4", rows },
    { name: "Week 3", rows },
  ]);
});

it("duplicates a playbook with its sections", async () => {
  const playbook = buildPlaybook({ Runs: ["power"] });
  const services = await renderApp({ path: "/playbooks", documents: [...cards, playbook] });
  await pressButtons("Actions for Varsity", "Duplicate", "Save");
  expect(services.listDeviceDocuments("playbook")[0]).toMatchObject({
    name: "Varsity copy",
    sections: playbook.sections,
  });
});
