import { createCard } from "@/src/domain/card/create-card";
import {
  getConcept,
  listConcepts,
  PLAY_TYPE_NAMES,
  type PlayType,
} from "@/src/domain/card/concepts";
import { PRESET_CATALOG, type Catalog, type Formation } from "@/src/domain/catalog/catalog";
import { PRESET_FRONTS } from "@/src/domain/presets/fronts";
import type { PresetFront } from "@/src/domain/presets/fronts/front.types";
import {
  FEATURED_CALLS,
  FORMATIONS_BY_DEFENSIVE_PERSONNEL,
  FRONTS_BY_PERSONNEL,
  GOAL_LINE_COVERAGE_IDS,
  OMITTED_CONCEPT_IDS,
  PRESET_COVERAGE_IDS,
} from "@/src/domain/presets/preset-matchups";
import { getPressure } from "@/src/domain/presets/pressures";
import type { CardContent, CardRequest } from "@/src/types/card.types";

/** A preset card before it is drawn. `buildPresetCard` draws it. */
export type PresetCard = { id: string; request: CardRequest; playType: PlayType };

const BLOCKED_PLAY_TYPES: PlayType[] = ["run", "screen", "rpo"];

let presetCards: PresetCard[] | undefined;

/** An offensive preset has one front, so its id does not name it. */
function getPresetId({ side, formationId, frontId, coverageId, conceptId }: CardRequest): string {
  if (side === "special") return `preset-${conceptId}`;
  return `preset-${side === "defense" ? frontId : formationId}-${conceptId ?? coverageId}`;
}

function createPreset(request: CardRequest): PresetCard {
  const playType = getConcept(request.conceptId)?.playType ?? "coverage";
  return { id: getPresetId(request), request, playType };
}

function getInTurn(items: string[] | undefined, index: number): string | undefined {
  return items?.[index % items.length];
}

function listFormationPresets(formation: Formation): PresetCard[] {
  const formationId = formation.id;
  const concepts = listConcepts({ side: "offense", formationId }, PRESET_CATALOG).filter(
    ({ id }) => !OMITTED_CONCEPT_IDS[formationId]?.includes(id),
  );
  const featuredCalls = FEATURED_CALLS.filter((call) => call.formationId === formationId);
  const frontIds = FRONTS_BY_PERSONNEL[formation.personnelId];
  return concepts.map(({ id: conceptId, playType, playDirections }, index) => {
    const request: CardRequest = { side: "offense", formationId, conceptId };
    if (BLOCKED_PLAY_TYPES.includes(playType)) {
      const featuredCall = featuredCalls.find((call) => call.conceptId === conceptId);
      request.frontId = featuredCall?.frontId ?? getInTurn(frontIds, index);
    }
    if (playDirections[0]) request.playDirection = playDirections[0];
    return createPreset(request);
  });
}

function listFrontPresets(front: PresetFront): PresetCard[] {
  const formationIds = FORMATIONS_BY_DEFENSIVE_PERSONNEL[front.personnelId];
  const base = { side: "defense", frontId: front.id } as const;
  const coverages = (front.isGoalLine ? GOAL_LINE_COVERAGE_IDS : PRESET_COVERAGE_IDS).map(
    (coverageId, index) =>
      createPreset({ ...base, formationId: getInTurn(formationIds, index), coverageId }),
  );
  const request = { ...base, formationId: getInTurn(formationIds, 0) };
  const pressures = listConcepts(request, PRESET_CATALOG).map(({ id }) =>
    createPreset({ ...request, conceptId: id, coverageId: getPressure(id)?.coverageId }),
  );
  return [...coverages, ...pressures];
}

/** Takes one card from each group in turn, each group from a different start, so that neighbors differ. */
function interleaveGroups(groups: PresetCard[][]): PresetCard[] {
  const rowCount = Math.max(...groups.map((group) => group.length));
  const presets: PresetCard[] = [];
  for (let row = 0; row < rowCount; row += 1) {
    groups.forEach((group, groupIndex) => {
      if (row < group.length) presets.push(group[(row + groupIndex * 7) % group.length]!);
    });
  }
  return presets;
}

function createPresetCards(): PresetCard[] {
  const specialTeams = listConcepts({ side: "special" }, PRESET_CATALOG).map(({ id }) =>
    createPreset({ side: "special", conceptId: id }),
  );
  const presets = [
    ...interleaveGroups(PRESET_CATALOG.formations.map(listFormationPresets)),
    ...interleaveGroups(PRESET_FRONTS.map(listFrontPresets)),
    ...specialTeams,
  ];
  const featuredIds = FEATURED_CALLS.map(getPresetId);
  const featured = presets
    .filter(({ id }) => featuredIds.includes(id))
    .sort((first, second) => featuredIds.indexOf(first.id) - featuredIds.indexOf(second.id));
  return featured.concat(presets.filter((preset) => !featured.includes(preset)));
}

/** Every preset card in browsing order. The list is made at the first call. */
export function listPresetCards(): PresetCard[] {
  presetCards ??= createPresetCards();
  return presetCards;
}

export function getPresetCard(id: string): PresetCard | undefined {
  return listPresetCards().find((preset) => preset.id === id);
}

/** The play type, and the personnel or special-teams unit in the team's terminology. */
function getPresetTags({ request, playType }: PresetCard, catalog: Catalog): string[] {
  const item =
    request.side === "defense"
      ? catalog.getFront(request.frontId)
      : catalog.getFormation(request.formationId);
  const groupName =
    getConcept(request.conceptId)?.unitName ??
    catalog.getDisplayName("personnel", item?.personnelId);
  return [PLAY_TYPE_NAMES[playType], groupName];
}

export function buildPresetCard(preset: PresetCard, catalog: Catalog): CardContent {
  return { ...createCard(preset.request, catalog), tags: getPresetTags(preset, catalog) };
}
