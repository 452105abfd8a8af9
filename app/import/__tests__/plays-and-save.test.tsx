import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { buildBreakdownCsv } from "@/test-support/breakdown-builder";
import { buildTypedCard } from "@/test-support/call-fixtures";
import {
  chooseFile,
  continueToStep,
  createScript,
  listScriptPlays,
  openStep,
  renderImport,
  renderStalledImport,
} from "@/test-support/import-driver";
import { enterText, pressControl } from "@/test-support/render-app";

const FILE = `DN,DIST,HASH,OFF FORM,OFF PLAY
1,10,L,TRIPS RT,FLOOD
2,7,R,TRIPS LT,FLOOD
1,10,L,TRIPS RT,FLOOD
3,4,M,DBLS RT,MESH
4,4,M,,`;

describe("picking the plays", () => {
  const STEP = "Pick the plays";

  it("shows each distinct call with its count", async () => {
    await openStep(STEP, FILE);
    expect(screen.getByRole("checkbox", { name: "Trips Rt Flood, 2 times" })).toBeChecked();
  });

  it("lists a row without a call, not selected", async () => {
    await openStep(STEP, FILE);
    expect(screen.getByRole("checkbox", { name: "No call, Row 6" })).not.toBeChecked();
  });

  it("merges mirror images", async () => {
    await openStep(STEP, FILE);
    await pressControl("Merge mirror images", "switch");
    expect(screen.getByRole("checkbox", { name: "Trips Rt Flood, 3 times" })).toBeOnTheScreen();
  });

  it("takes every row, with its hash, down and distance", async () => {
    const services = await openStep(STEP, FILE);
    await pressControl("Every row", "radio");
    await createScript();
    expect(listScriptPlays(services)).toEqual([
      { name: "Trips Rt Flood", hash: "L", situation: "1st & 10" },
      { name: "Trips Lt Flood", hash: "R", situation: "2nd & 7" },
      { name: "Trips Rt Flood", hash: "L", situation: "1st & 10" },
      { name: "Doubles Rt Mesh", hash: "M", situation: "3rd & 4" },
    ]);
  });

  it("takes only the selected plays", async () => {
    const services = await openStep(STEP, FILE);
    await pressControl("Select none");
    await pressControl("Doubles Rt Mesh, Row 5", "checkbox");
    await createScript();
    expect(listScriptPlays(services).map((play) => play.name)).toEqual(["Doubles Rt Mesh"]);
  });

  it("ticks every call again with Select all", async () => {
    await openStep(STEP, FILE);
    await pressControl("Select none");
    await pressControl("Select all");
    expect(screen.getByText("Step 5 of 6 · 3 of 4 plays")).toBeOnTheScreen();
  });

  it("does not continue without a play", async () => {
    await openStep(STEP, FILE);
    await pressControl("Select none");
    expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
  });

  it("ticks the top 40", async () => {
    await openStep(STEP, buildBreakdownCsv({ rowCount: 100 }));
    await pressControl("Top 40");
    expect(screen.getByText(/^Step 5 of 6 · 40 of/)).toBeOnTheScreen();
  });

  it("renders only the visible rows of a long file", async () => {
    await openStep(STEP, buildBreakdownCsv({ rowCount: 500 }));
    expect(screen.getAllByRole("checkbox").length).toBeLessThan(30);
  });
});

describe("saving", () => {
  const STEP = "Name the script";

  it("opens the script under the file's name", async () => {
    await openStep(STEP, FILE);
    await createScript();
    expect(screen.getByRole("heading", { name: "Week 4" })).toBeOnTheScreen();
  });

  it("shortens a long file name without splitting an emoji", async () => {
    const services = await renderImport();
    services.filePicker.setFile(`${"x".repeat(59)}🏈.csv`, FILE);
    await pressControl("Choose a file");
    await continueToStep(STEP);
    expect(screen.getByLabelText("Script name")).toHaveDisplayValue("x".repeat(59));
  });

  it("creates the script on a phone in landscape", async () => {
    Dimensions.set({ window: { width: 640, height: 360, scale: 2, fontScale: 1 } });
    const services = await openStep(STEP, FILE);
    await createScript();
    expect(listScriptPlays(services)).toHaveLength(3);
  });

  it("asks for a name", async () => {
    await openStep(STEP, FILE);
    await enterText("Script name", " ");
    await pressControl("Create script");
    expect(screen.getByText("Enter a name.")).toBeOnTheScreen();
  });

  it("counts the rows that are left out", async () => {
    await openStep("Choose what to scout");
    await pressControl("D (4)", "checkbox");
    await continueToStep(STEP);
    expect(screen.getByText("2 rows left out")).toBeOnTheScreen();
  });

  async function startStalledSave() {
    await chooseFile(await renderStalledImport(/INTO documents/), FILE);
    await continueToStep(STEP);
    await pressControl("Create script");
  }

  it("shows its progress", async () => {
    await startStalledSave();
    const progressBar = screen.getByRole("progressbar", { name: "Creating the script" });
    expect(progressBar).toHaveAccessibilityValue({ now: 80 });
  });

  it("stays on the step when Back is pressed during the save", async () => {
    await startStalledSave();
    await pressControl("Back");
    expect(screen.getByRole("heading", { name: STEP })).toBeOnTheScreen();
  });

  it("reuses the card that he has for a call", async () => {
    const documents = [buildTypedCard("Trips Rt Flood", { id: "own" })];
    const services = await openStep(STEP, FILE, { documents });
    await createScript();
    expect(services.listDeviceDocuments("script")[0]?.rows[0]?.cardId).toBe("own");
  });

  it("creates the script on a second try after a failed save", async () => {
    const services = await openStep(STEP, FILE);
    services.databases.failStatements(/INSERT/);
    await pressControl("Create script");
    await screen.findByText(/^Nothing was imported/);
    services.databases.failStatements(null);
    await createScript();
    expect(listScriptPlays(services)).toHaveLength(3);
  });

  it("saves nothing when a document is refused", async () => {
    const services = await openStep(STEP, FILE);
    await enterText("Script name", "Week\u00004");
    await pressControl("Create script");
    await screen.findByText(/^Nothing was imported/);
    expect(services.listDeviceDocuments("card")).toEqual([]);
  });
});

describe("undo", () => {
  async function importAndUndo() {
    const documents = [buildTypedCard("Trips Rt Flood", { id: "own" })];
    const services = await openStep("Name the script", FILE, { documents });
    await createScript();
    await pressControl("Undo import");
    return () =>
      [...services.listDeviceDocuments("script"), ...services.listDeviceDocuments("card")]
        .filter((document) => !document.deleted)
        .map((document) => document.name)
        .sort();
  }

  it("deletes the script and its new cards, and keeps a reused card", async () => {
    const listNames = await importAndUndo();
    expect(listNames()).toEqual(["Trips Rt Flood"]);
  });

  it("is no longer offered once dismissed", async () => {
    await openStep("Name the script", FILE);
    await createScript();
    await pressControl("Dismiss");
    expect(screen.queryByRole("button", { name: "Undo import" })).not.toBeOnTheScreen();
  });

  it("is reversed by Redo", async () => {
    const listNames = await importAndUndo();
    await pressControl("Redo");
    expect(listNames()).toEqual(["Doubles Rt Mesh", "Trips Lt Flood", "Trips Rt Flood", "Week 4"]);
  });
});
