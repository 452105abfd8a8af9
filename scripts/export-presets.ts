/** Prints the resolved preset catalog as JSON, with every rule-based alignment filled in. */
import { alignDefense } from "@/src/domain/alignment/align-defense";
import { PRESET_CATALOG, type Coverage, type Front } from "@/src/domain/catalog/catalog";
import { buildPresetCard, listPresetCards } from "@/src/domain/presets/preset-cards";
import type { CardDrawing } from "@/src/types/card.types";
import type { PlayerSlot } from "@/src/types/document.types";

const { personnels, formations, fronts, coverages } = PRESET_CATALOG;
const PRESET_FIELDS = { ownerId: null, isCustom: false, deleted: false };

function getPlayerSlots({ players }: CardDrawing): PlayerSlot[] {
  return players.map(({ shaded: _shaded, team: _team, ...slot }) => slot);
}

function exportFront(front: Front): object {
  const align = (offense: PlayerSlot[]): PlayerSlot[] =>
    getPlayerSlots(alignDefense({ offense, front, hasAssignments: false }));
  return {
    id: front.id,
    ...PRESET_FIELDS,
    personnelId: front.personnelId,
    name: front.name,
    defaultAlignment: align([]),
    alignmentsByFormation: Object.fromEntries(
      formations.map(({ id, players }) => [id, align(players)]),
    ),
  };
}

function exportCoverage(coverage: Coverage): object {
  const defaultDefense = alignDefense({
    offense: [],
    front: fronts[0]!,
    coverage,
    hasAssignments: true,
  });
  const alignments = formations.flatMap(({ id, players: offense }) =>
    fronts.map((front) => [
      `${id}|${front.id}`,
      getPlayerSlots(alignDefense({ offense, front, coverage, hasAssignments: false })),
    ]),
  );
  return {
    id: coverage.id,
    ...PRESET_FIELDS,
    name: coverage.name,
    defaultAlignment: getPlayerSlots(defaultDefense),
    zones: defaultDefense.zones,
    alignments: Object.fromEntries(alignments),
  };
}

const catalog = {
  personnels: personnels.map(({ id, side, name, positions }) => ({
    id,
    side,
    presetKey: id,
    name,
    positions,
  })),
  formations: formations.map(({ id, personnelId, name, players }) => ({
    id,
    ...PRESET_FIELDS,
    personnelId,
    name,
    players,
  })),
  fronts: fronts.map(exportFront),
  coverages: coverages.map(exportCoverage),
  cards: listPresetCards().map((preset) => ({
    id: preset.id,
    ...buildPresetCard(preset, PRESET_CATALOG),
  })),
};

// No process.exit follows, because it would cut off the output that a pipe has not taken yet.
console.log(JSON.stringify(catalog));
