import {
  findEntryIndex,
  listEntryNotes,
  listPracticeEntries,
} from "@/src/domain/practice/practice-entries";
import { buildCard, buildScript } from "@/test-support/fakes/sample-documents";
import {
  buildNamedCards,
  buildPlaybook,
  buildRows,
  buildScriptOfCards,
} from "@/test-support/library-fixtures";

const cardsById = new Map(buildNamedCards("Power", "Mesh").map((card) => [card.id, card]));
const entries = listPracticeEntries(buildScriptOfCards("power", "deleted", "mesh"), cardsById);

it("numbers a script's plays without its deleted cards", () => {
  expect(entries.map(({ number, card }) => `${number} ${card.name}`)).toEqual([
    "1 Power",
    "2 Mesh",
  ]);
});

it("numbers a playbook's cards through its sections", () => {
  const playbook = buildPlaybook({ Runs: ["power"], Empty: [], Goal: ["power"] });
  const labels = listPracticeEntries(playbook, cardsById).map(
    ({ number, sectionTitle }) => `${number} ${sectionTitle}`,
  );
  expect(labels).toEqual(["1 Runs", "2 Goal"]);
});

it("follows a row that has moved", () => {
  expect(findEntryIndex(entries, { entryId: "row-3", index: 0 })).toBe(1);
});

it("falls back to the last play when the stored row was beyond it", () => {
  expect(findEntryIndex(entries, { entryId: "row-9", index: 8 })).toBe(1);
});

it("lists our call, the row's notes and the card's notes", () => {
  const script = buildScript({
    rows: buildRows(["card-1"], { ownCall: "Cobra", notes: "On two" }),
  });
  const [entry] = listPracticeEntries(
    script,
    new Map([["card-1", buildCard({ notes: "Pull tight" })]]),
  );
  expect(listEntryNotes(entry!)).toEqual(["Our call: Cobra", "On two", "Pull tight"]);
});
