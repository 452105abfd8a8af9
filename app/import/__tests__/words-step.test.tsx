import { screen } from "@testing-library/react-native";

import { createAlias } from "@/src/domain/play-calls/term-aliases";
import { buildCard } from "@/test-support/fakes/sample-documents";
import { createScript, listScriptPlays, openStep } from "@/test-support/import-driver";
import { enterText, pressControl } from "@/test-support/render-app";

const STEP = "Review the words";
const MAMMOTH_FILE = "OFF FORM,OFF PLAY\nMAMMOTH RT,MESH\nMAMMOTH LT,MESH";

function listWords() {
  const rows = screen.getAllByRole("button", { name: /^(MAMMOTH|ZEBRA|TRIPS)$/ });
  return rows.map((row) => row.props.accessibilityLabel);
}

describe("the order of the words", () => {
  const file = "OFF FORM,HASH\nTRIPS,L\nTRIPS,L\nTRIPS,L\nZEBRA,L\nMAMMOTH,L\nMAMMOTH,R";

  it("has the unknown ones first, the most frequent first", async () => {
    await openStep(STEP, file);
    expect(listWords()).toEqual(["MAMMOTH", "ZEBRA", "TRIPS"]);
  });

  it("stays when a word is answered", async () => {
    await openStep(STEP, file);
    await pressControl("MAMMOTH");
    await pressControl("Ignore this word");
    expect(listWords()).toEqual(["MAMMOTH", "ZEBRA", "TRIPS"]);
  });
});

it("saves an answer as an alias of that kind of column", async () => {
  const services = await openStep(STEP, MAMMOTH_FILE);
  await pressControl("Pick meaning");
  await enterText("Search by name", "trips");
  await pressControl("Trips", "radio");
  expect(services.listDeviceDocuments("termAlias")).toMatchObject([
    { token: "mammoth", columnKind: "formation", targetKind: "formation", targetId: "trips" },
  ]);
});

it("needs no answer for a word of an earlier import", async () => {
  const alias = createAlias(
    { token: "mammoth", columnKind: "formation" },
    { targetKind: "formation", targetId: "trips" },
  );
  await openStep(STEP, MAMMOTH_FILE, { documents: [alias] });
  expect(screen.getByText("Chalkdeck knows every word in these rows.")).toBeOnTheScreen();
});

it("answers with a near spelling", async () => {
  const services = await openStep(STEP, "OFF FORM,OFF PLAY\nTRIPS RT,FLOOOD");
  await pressControl("Flood?");
  await createScript();
  expect(services.listDeviceDocuments("card")).toMatchObject([{ conceptId: "flood" }]);
});

it("ignores a word", async () => {
  const services = await openStep(STEP, "OFF FORM,OFF PLAY\nTRIPS RT,FLOOD ZEBRA");
  await pressControl("Ignore");
  await createScript();
  expect(services.listDeviceDocuments("card")).toMatchObject([{ needsDrawing: false }]);
});

it("points a word at one of his cards", async () => {
  const documents = [buildCard({ name: "Hook and Ladder" })];
  const services = await openStep(STEP, "OFF PLAY,HASH\nZEBRA,L", { documents });
  await pressControl("Pick meaning");
  await pressControl("My card", "radio");
  await pressControl("Hook and Ladder", "radio");
  await createScript();
  expect(listScriptPlays(services).map((play) => play.name)).toEqual(["Hook and Ladder"]);
});

it("shows a failed answer inside the sheet", async () => {
  const { databases } = await openStep(STEP, MAMMOTH_FILE);
  await pressControl("Pick meaning");
  databases.failStatements(/INSERT/);
  await pressControl("Ignore this word");
  expect(await screen.findByText(/has free space/)).toBeOnTheScreen();
});

it("confirms a recognized word", async () => {
  await openStep(STEP, MAMMOTH_FILE);
  await pressControl("Confirm MESH");
  expect(await screen.findByLabelText("MESH is confirmed")).toBeOnTheScreen();
});

it("corrects a recognized word", async () => {
  const services = await openStep(STEP, "OFF FORM,OFF PLAY\nTRIPS RT,MESH");
  await pressControl("MESH");
  await enterText("Search by name", "flood");
  await pressControl("Flood", "radio");
  await createScript();
  expect(services.listDeviceDocuments("card")).toMatchObject([{ conceptId: "flood" }]);
});

it("marks the card of a skipped word as needing drawing", async () => {
  const services = await openStep(STEP, "OFF FORM,OFF PLAY\nTRIPS RT,ZEBRA");
  await pressControl("Skip the rest");
  await createScript();
  expect(services.listDeviceDocuments("card")).toMatchObject([
    { formationId: "trips", needsDrawing: true },
  ]);
});
