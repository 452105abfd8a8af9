import { screen } from "@testing-library/react-native";

import { TEST_CODE, TEST_EMAIL } from "@/test-support/fakes/fake-server";
import { buildScript } from "@/test-support/fakes/sample-documents";
import {
  buildNamedCards,
  buildPlaybook,
  buildRows,
  buildScriptOfCards,
} from "@/test-support/library-fixtures";
import { listLabels, pressButtons } from "@/test-support/library-screen-actions";
import { enterText, pressControl, renderApp } from "@/test-support/render-app";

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
    const services = await renderApp({
      path: `${path}/${collection.id}`,
      documents,
      isSignedIn: false,
    });
    services.network.interceptor = (request, forward) =>
      request.path.startsWith("/sync/pull") ? new Promise(() => undefined) : forward();
    await enterText("Email", TEST_EMAIL);
    await pressControl("Email me a code");
    await enterText("Six-digit code", TEST_CODE);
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
