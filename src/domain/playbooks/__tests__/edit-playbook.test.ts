import {
  appendSectionCards,
  insertSection,
  moveSection,
  moveSectionCard,
} from "@/src/domain/playbooks/edit-playbook";
import { buildPlaybook, listSections } from "@/test-support/library-fixtures";

const PLAYBOOK = buildPlaybook({ Runs: ["power", "trap"], Passes: ["flood", "mesh"] });

it("appends only the cards that a section lacks", () => {
  const playbook = appendSectionCards(PLAYBOOK, { id: "runs", title: "Runs" }, ["trap", "mesh"]);
  expect(listSections(playbook)).toEqual(["Runs: power trap mesh", "Passes: flood mesh"]);
});

it("creates a missing section for appended cards", () => {
  const playbook = appendSectionCards(buildPlaybook(), { id: "new", title: "Plays" }, ["trap"]);
  expect(listSections(playbook)).toEqual(["Plays: trap"]);
});

it("moves a card within its section", () => {
  const playbook = moveSectionCard(PLAYBOOK, "runs", "trap", {
    sectionId: "runs",
    nextCardId: "power",
  });
  expect(listSections(playbook)).toEqual(["Runs: trap power", "Passes: flood mesh"]);
});

it("moves a card into another section", () => {
  const playbook = moveSectionCard(PLAYBOOK, "runs", "trap", {
    sectionId: "passes",
    nextCardId: "mesh",
  });
  expect(listSections(playbook)).toEqual(["Runs: power", "Passes: flood trap mesh"]);
});

it("keeps one entry when a card is dropped before its own entry in another section", () => {
  const source = buildPlaybook({ Runs: ["trap"], Goal: ["trap", "power"] });
  const playbook = moveSectionCard(source, "runs", "trap", {
    sectionId: "goal",
    nextCardId: "trap",
  });
  expect(listSections(playbook)).toEqual(["Runs:", "Goal: trap power"]);
});

it("keeps a card whose destination section no longer exists", () => {
  expect(moveSectionCard(PLAYBOOK, "runs", "trap", { sectionId: "removed" })).toBe(PLAYBOOK);
});

it("moves a section with its cards", () => {
  expect(listSections(moveSection(PLAYBOOK, "passes", "runs"))).toEqual([
    "Passes: flood mesh",
    "Runs: power trap",
  ]);
});

it("refuses to exceed the section limit", () => {
  const playbook = buildPlaybook(
    Object.fromEntries(Array.from({ length: 200 }, (_, index) => [`S${index}`, []])),
  );
  expect(() => insertSection(playbook, { id: "new", title: "New", cardIds: [] })).toThrow(
    "A playbook holds up to 200 sections.",
  );
});
