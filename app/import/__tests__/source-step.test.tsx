import { screen } from "@testing-library/react-native";

import { buildBreakdownCsv } from "@/test-support/breakdown-builder";
import {
  chooseFile,
  continueToStep,
  createScript,
  listScriptPlays,
  renderImport,
} from "@/test-support/import-driver";
import { enterText, pressControl, renderApp } from "@/test-support/render-app";

const PASTE_LABEL = "Or paste calls or cells";

it.each(["Import", "Import a script"])("opens from “%s” on the Scripts tab", async (label) => {
  await renderApp({ path: "/scripts" });
  await pressControl(label);
  expect(await screen.findByText("Step 1 of 6")).toBeOnTheScreen();
});

it("offers the first step after a link to a later one", async () => {
  await renderApp({ path: "/import/words" });
  await pressControl("Start the import");
  expect(await screen.findByText("Step 1 of 6")).toBeOnTheScreen();
});

it("stays on the first step when the picker is cancelled", async () => {
  await renderImport();
  await pressControl("Choose a file");
  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
});

it("refuses a file over 5 MB", async () => {
  await chooseFile(await renderImport(), new Uint8Array(6_000_000));
  expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
});

it("refuses a file of more than 5,000 rows", async () => {
  await chooseFile(await renderImport(), buildBreakdownCsv({ rowCount: 5001 }));
  expect(await screen.findByText(/more than 5,000 rows/)).toBeOnTheScreen();
});

it("says when the device cannot read the file", async () => {
  const { filePicker } = await renderImport();
  const readBytes = () => Promise.reject(new Error("EACCES"));
  filePicker.nextFile = { name: "a.csv", sizeBytes: 1, readBytes };
  await pressControl("Choose a file");
  expect(await screen.findByText(/^Could not open that file/)).toBeOnTheScreen();
});

it("makes a script of pasted calls, in their order", async () => {
  const services = await renderImport();
  await enterText(PASTE_LABEL, "Trips Rt Flood\nDoubles Lt Mesh\nTrips Rt Flood");
  await pressControl("Continue");
  await continueToStep("Name the script");
  await enterText("Script name", "Tuesday");
  await createScript();
  expect(listScriptPlays(services).map((play) => play.name)).toEqual([
    "Trips Rt Flood",
    "Doubles Lt Mesh",
    "Trips Rt Flood",
  ]);
});

it("keeps the corrected columns after Back to the first step", async () => {
  await chooseFile(await renderImport());
  await pressControl("HASH: Hash");
  await pressControl("Not used", "radio");
  await pressControl("Back");
  await pressControl("Continue");
  expect(await screen.findByRole("button", { name: "HASH: Not used" })).toBeOnTheScreen();
});

it("asks before pasted text is discarded", async () => {
  await renderImport();
  await enterText(PASTE_LABEL, "Trips Rt Flood");
  await pressControl("Back");
  await pressControl("Discard");
  expect(await screen.findByRole("heading", { name: "Cards" })).toBeOnTheScreen();
});

it("opens the paywall on a read-only plan", async () => {
  await chooseFile(await renderImport({ plan: { tier: "world", expiresInDays: -10 } }));
  expect(await screen.findByRole("button", { name: "Restore purchase" })).toBeOnTheScreen();
});
