import { fireEvent, screen } from "@testing-library/react-native";

import { buildTypedCard } from "@/test-support/call-fixtures";
import type { FakeServicesOptions } from "@/test-support/fakes/fake-services";
import { buildCard, buildScript } from "@/test-support/fakes/sample-documents";
import { listScriptPlays } from "@/test-support/import-driver";
import { buildRows } from "@/test-support/library-fixtures";
import { enterText, flushUpdates, pressControl, renderApp } from "@/test-support/render-app";

const EXPIRED_PLAN = { tier: "world", expiresInDays: -10 } as const;

describe("in the library's search field", () => {
  const FIELD = "Search, or type a call";

  async function typeCall(text: string, options?: FakeServicesOptions) {
    const services = await renderApp(options);
    await enterText(FIELD, text);
    return services;
  }

  it("draws the call", async () => {
    await typeCall("trips rt flood");
    expect(screen.getByRole("img", { name: "Preview of Trips Rt Flood" })).toBeOnTheScreen();
  });

  it("draws nothing for a search that is no call", async () => {
    await typeCall("friday night");
    expect(screen.queryByRole("img", { name: /^Preview of/ })).toBeNull();
  });

  it("keeps an active filter in view when it hides every result", async () => {
    await renderApp({ documents: [buildTypedCard("Trips Rt Flood")] });
    await pressControl("Defense", "radio");
    await enterText(FIELD, "Trips Rt");
    expect(screen.getByRole("radio", { name: "Defense" })).toBeChecked();
  });

  it("says what an abbreviation was taken as", async () => {
    await typeCall("Dbls Rt IZ");
    expect(screen.getByLabelText("IZ, Play: Inside Zone")).toBeOnTheScreen();
  });

  it("says what it assumed", async () => {
    await typeCall("Trips Flood");
    expect(screen.getByText(/direction given\. It is drawn to the right/)).toBeOnTheScreen();
  });

  it("says which word it did not understand", async () => {
    await typeCall("Trips Rt Zebra");
    expect(screen.getByLabelText("Zebra, Not understood")).toBeOnTheScreen();
  });

  it("replaces a word with a near spelling", async () => {
    await typeCall("Trips Rt Flod");
    await pressControl("Flood?");
    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue("Trips Rt Flood");
  });

  it("learns an unknown word", async () => {
    await typeCall("Trips Rt Zebra");
    await pressControl("Pick meaning");
    await pressControl("Play", "radio");
    await enterText("Search by name", "flood");
    await pressControl("Flood", "radio");
    expect(await screen.findByLabelText("Zebra, Play: Flood")).toBeOnTheScreen();
  });

  it("creates the card in one tap", async () => {
    const services = await typeCall("Trips Rt Flood vs 4-3 Over Cover 3");
    await pressControl("Create");
    expect(services.listDeviceDocuments("card")).toMatchObject([
      { formationId: "trips", conceptId: "flood", frontId: "4-3-over", coverageId: "cover-3-sky" },
    ]);
  });

  it("says when the card cannot be saved", async () => {
    const { databases } = await typeCall("Trips Rt Flood");
    databases.failStatements(/INSERT/);
    await pressControl("Create");
    expect(await screen.findByText(/has free space/)).toBeOnTheScreen();
  });

  it("opens the card that he already has", async () => {
    const documents = [buildTypedCard("Doubles Rt Inside Zone", { name: "Bread and Butter" })];
    await typeCall("Dbls R IZ", { documents });
    await pressControl("Open");
    expect(await screen.findByRole("button", { name: "Flip" })).toBeOnTheScreen();
  });

  it("opens the paywall on a read-only plan", async () => {
    await typeCall("Trips Rt Flood", { plan: EXPIRED_PLAN });
    await pressControl("Create");
    expect(await screen.findByRole("button", { name: "Restore purchase" })).toBeOnTheScreen();
  });
});

describe("in a script's add-row field", () => {
  const FIELD = "Type a call to add a play";

  function renderScript(options?: FakeServicesOptions) {
    const script = buildScript({ rows: [] });
    return renderApp({ path: `/scripts/${script.id}`, documents: [script], ...options });
  }

  async function addCall(text: string) {
    await enterText(FIELD, text);
    await pressControl("Add");
  }

  it("adds one row per call", async () => {
    const services = await renderScript();
    await addCall("Trips Rt Flood");
    await addCall("Dbls Lt Mesh");
    expect(listScriptPlays(services).map((play) => play.name)).toEqual([
      "Trips Rt Flood",
      "Doubles Lt Mesh",
    ]);
  });

  it("adds the call on Return, and is empty for the next", async () => {
    await renderScript();
    await enterText(FIELD, "Trips Rt Flood");
    fireEvent(screen.getByLabelText(FIELD), "submitEditing");
    await flushUpdates();
    expect(screen.getByRole("button", { name: "Play 1: Trips Rt Flood" })).toBeOnTheScreen();
    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue("");
  });

  it("uses one card for a repeated call", async () => {
    const services = await renderScript();
    await addCall("Doubles Rt Inside Zone");
    await addCall("dbls r iz");
    expect(services.listDeviceDocuments("card")).toHaveLength(1);
  });

  it("clears the call", async () => {
    await renderScript();
    await enterText(FIELD, "Trips");
    await pressControl("Clear call");
    expect(screen.getByRole("button", { name: "Add cards" })).toBeOnTheScreen();
  });

  it("keeps the call and names the cause when the save fails", async () => {
    const { databases } = await renderScript();
    databases.failStatements(/INSERT/);
    await addCall("Trips Rt Flood");
    expect(await screen.findByText(/has free space/)).toBeOnTheScreen();
    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue("Trips Rt Flood");
  });

  it("keeps the call and names the limit when the script is full", async () => {
    const script = buildScript({ rows: buildRows(Array(5000).fill("card-1")) });
    await renderScript({ documents: [script, buildCard()] });
    await addCall("Trips Rt Flood");
    expect(await screen.findByText("A script holds up to 5,000 plays.")).toBeOnTheScreen();
    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue("Trips Rt Flood");
  });

  it("does not show a failed save's message with the next call", async () => {
    const { databases } = await renderScript();
    databases.failStatements(/INSERT/);
    await addCall("Trips Rt Flood");
    await screen.findByText(/has free space/);
    await enterText(FIELD, "Dbls Lt Mesh");
    expect(screen.queryByText(/has free space/)).toBeNull();
  });

  it("opens the paywall on a read-only plan", async () => {
    await renderScript({ plan: EXPIRED_PLAN });
    await addCall("Trips Rt Flood");
    expect(await screen.findByRole("button", { name: "Restore purchase" })).toBeOnTheScreen();
  });
});
