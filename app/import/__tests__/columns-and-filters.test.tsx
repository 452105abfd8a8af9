import { screen } from "@testing-library/react-native";

import { buildBreakdownCsv, buildWorkbook } from "@/test-support/breakdown-builder";
import {
  chooseFile,
  continueToStep,
  createScript,
  listScriptPlays,
  openStep,
} from "@/test-support/import-driver";
import { pressControl, renderApp } from "@/test-support/render-app";

const TWO_OPPONENTS = "OPP TEAM,OFF FORM,OFF PLAY\nCentral,TRIPS RT,FLOOD\nWestview,DBLS LT,MESH";

describe("columns", () => {
  it("lists the columns that are not used", async () => {
    await openStep("Check the columns");
    expect(screen.getByRole("button", { name: "YARD LN: Not used" })).toBeOnTheScreen();
  });

  it("redraws the preview when a column is corrected", async () => {
    await openStep("Check the columns", "OFF FORM,HASH,TAG\nTRIPS RT,L,FLOOD");
    await pressControl("TAG: Not used");
    await pressControl("Play", "radio");
    expect(screen.getByText("Trips Rt Flood")).toBeOnTheScreen();
  });

  it("does not continue without a column of calls", async () => {
    await openStep("Check the columns", "OFF FORM,HASH\nTRIPS RT,L");
    await pressControl("OFF FORM: Formation");
    await pressControl("Not used", "radio");
    expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
  });

  it("reads the first row as a play when he says that there is no header", async () => {
    await openStep("Check the columns", TWO_OPPONENTS);
    await pressControl("Header row");
    await pressControl("None", "radio");
    expect(screen.getByText("Step 2 of 6 · 3 rows · Week 4.csv")).toBeOnTheScreen();
  });

  it("names the title rows that it skips", async () => {
    await openStep("Check the columns", `Week 4 scouting\n${TWO_OPPONENTS}`);
    expect(screen.getByText(/are not plays: row 1\./)).toBeOnTheScreen();
  });

  it("reads another sheet of a workbook", async () => {
    const header = ["OFF FORM", "OFF PLAY"];
    const workbook = buildWorkbook({
      Central: [header, ["TRIPS RT", "FLOOD"], ["TRIPS LT", "FLOOD"]],
      Westview: [header, ["DBLS LT", "MESH"]],
    });
    await openStep("Check the columns", workbook);
    await pressControl("Sheet");
    await pressControl("Westview", "radio");
    expect(screen.getByText("Doubles Lt Mesh")).toBeOnTheScreen();
  });
});

describe("whose left", () => {
  async function openWithoutPerspective() {
    const services = await renderApp({ path: "/import" });
    await chooseFile(services, "OFF FORM,OFF STR,HASH\nTRIPS,L,L");
    await continueToStep("Choose what to scout");
    return services;
  }

  it("must be answered in the first import", async () => {
    await openWithoutPerspective();
    expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
  });

  it("is kept in the account's settings", async () => {
    const services = await openWithoutPerspective();
    await pressControl("The defense's left", "radio");
    expect(services.listDeviceDocuments("settings")[0]?.importPerspective).toBe("defense");
  });

  it("mirrors the formation and the hash for the defense's left", async () => {
    const services = await openWithoutPerspective();
    await pressControl("The defense's left", "radio");
    await createScript();
    expect(listScriptPlays(services)).toEqual([{ name: "Trips Rt", hash: "R", situation: "" }]);
  });
});

describe("filters", () => {
  async function keepWestview() {
    await pressControl("Filter by a column");
    await pressControl("OPP TEAM");
    await pressControl(/^Westview$/i, "checkbox");
    await pressControl("Done");
  }

  it("keeps the rows of one ODK value", async () => {
    await openStep("Choose what to scout");
    await pressControl("D (4)", "checkbox");
    expect(screen.getByText("Step 3 of 6 · 4 of 6 rows")).toBeOnTheScreen();
  });

  it("keeps the rows of one opponent", async () => {
    const services = await openStep("Choose what to scout", TWO_OPPONENTS);
    await keepWestview();
    await createScript();
    expect(listScriptPlays(services).map((play) => play.name)).toEqual(["Doubles Lt Mesh"]);
  });

  it("filters by a column that has hundreds of values", async () => {
    await openStep("Choose what to scout", buildBreakdownCsv({ rowCount: 300 }));
    await pressControl("Filter by a column");
    await pressControl("PLAY #");
    await pressControl("2", "checkbox");
    await pressControl("Done");
    expect(screen.getByText("Step 3 of 6 · 1 of 300 rows")).toBeOnTheScreen();
  });

  it("removes a filter", async () => {
    await openStep("Choose what to scout", TWO_OPPONENTS);
    await keepWestview();
    await pressControl("Remove the OPP TEAM filter");
    expect(screen.getByText("Step 3 of 6 · 2 of 2 rows")).toBeOnTheScreen();
  });

  it("keeps a filter after Back", async () => {
    await openStep("Choose what to scout");
    await pressControl("D (4)", "checkbox");
    await pressControl("Back");
    await pressControl("Continue");
    expect(screen.getByRole("checkbox", { name: "D (4)" })).toBeChecked();
  });

  it("makes defensive cards when the defense is scouted", async () => {
    const services = await openStep("Choose what to scout", "OFF FORM,DEF FRONT\nTRIPS RT,OKIE");
    await pressControl("Defense", "radio");
    await createScript();
    expect(services.listDeviceDocuments("card").map((card) => card.side)).toEqual(["defense"]);
  });
});
