import { listConcepts } from "@/src/domain/card/concepts";
import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { OFFENSIVE_CONCEPTS } from "@/src/domain/presets/concepts/offensive-concepts";
import { PRESSURES } from "@/src/domain/presets/pressures";
import { SPECIAL_TEAMS_PLAYS } from "@/src/domain/presets/special-teams/special-teams-plays";
import type { CardRequest } from "@/src/types/card.types";

/** `name` is the sheet's path under the output directory, without an extension. */
type ContactSheet = { name: string; requests: CardRequest[] };

const CARDS_PER_SHEET = 9;
const UNLIKE_FORMATION_IDS = [
  "i-pro",
  "doubles",
  "trey",
  "bunch",
  "empty",
  "flexbone",
  "i-twins",
  "quads",
  "double-wing",
];
/** An even, an odd and a stack front. */
const BLOCKED_FRONT_IDS = ["4-3-over", "3-4-okie", "3-3-stack"];

function splitIntoSheets(name: string, requests: CardRequest[]): ContactSheet[] {
  return Array.from({ length: Math.ceil(requests.length / CARDS_PER_SHEET) }, (_item, index) => ({
    name: `${name}-${index + 1}`,
    requests: requests.slice(index * CARDS_PER_SHEET, (index + 1) * CARDS_PER_SHEET),
  }));
}

/** `count` items spread evenly from the first of `items` to the last. */
function sampleEvenly<T>(items: T[], count: number): T[] {
  if (items.length <= count) return items;
  const step = (items.length - 1) / (count - 1);
  return Array.from({ length: count }, (_item, index) => items[Math.round(index * step)]!);
}

function keepFitting(requests: CardRequest[]): CardRequest[] {
  return requests.filter((request) =>
    listConcepts(request, PRESET_CATALOG).some(({ id }) => id === request.conceptId),
  );
}

function listConceptSheets(): ContactSheet[] {
  return OFFENSIVE_CONCEPTS.map(({ id: conceptId, playType }) => {
    const requests = keepFitting(
      PRESET_CATALOG.formations.map(({ id }) => ({ side: "offense", formationId: id, conceptId })),
    );
    const isBlocked = playType !== "pass" && playType !== "playAction";
    return {
      name: `concepts/${playType}-${conceptId}`,
      requests: isBlocked
        ? sampleEvenly(requests, CARDS_PER_SHEET / BLOCKED_FRONT_IDS.length).flatMap((request) =>
            BLOCKED_FRONT_IDS.map((frontId) => ({ ...request, frontId })),
          )
        : sampleEvenly(requests, CARDS_PER_SHEET),
    };
  });
}

function createDefenseSheet(name: string, call: Partial<CardRequest>): ContactSheet {
  const requests = UNLIKE_FORMATION_IDS.map((formationId): CardRequest => ({
    side: "defense",
    formationId,
    ...call,
  }));
  return { name, requests };
}

function listPressureSheets(): ContactSheet[] {
  return PRESSURES.map(({ id: conceptId }) => {
    const requests = PRESET_CATALOG.fronts.map(({ id: frontId }, index): CardRequest => {
      const formationId = UNLIKE_FORMATION_IDS[index % 3];
      return { side: "defense", formationId, frontId, conceptId };
    });
    return {
      name: `pressures/${conceptId}`,
      requests: sampleEvenly(keepFitting(requests), CARDS_PER_SHEET),
    };
  });
}

export function listContactSheets(): ContactSheet[] {
  const { formations, fronts, coverages } = PRESET_CATALOG;
  return [
    ...splitIntoSheets(
      "formations/formations",
      formations.map(({ id }) => ({ side: "offense", formationId: id })),
    ),
    ...fronts.map(({ id }) => createDefenseSheet(`fronts/${id}`, { frontId: id })),
    ...coverages.map(({ id }) =>
      createDefenseSheet(`coverages/${id}`, { frontId: "4-3-over", coverageId: id }),
    ),
    ...listPressureSheets(),
    ...listConceptSheets(),
    ...splitIntoSheets(
      "special-teams/special-teams",
      SPECIAL_TEAMS_PLAYS.map(({ id }) => ({ side: "special", conceptId: id })),
    ),
  ];
}
