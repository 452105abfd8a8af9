import { analyzeFormation } from "@/src/domain/alignment/analyze-formation";
import { PRESET_COVERAGES } from "@/src/domain/presets/coverages";
import type { PresetCoverage } from "@/src/domain/presets/coverages";
import { PRESET_FORMATIONS } from "@/src/domain/presets/formations";
import type { Formation } from "@/src/domain/presets/formations";
import { PRESET_FRONTS } from "@/src/domain/presets/fronts";
import type { PresetFront } from "@/src/domain/presets/fronts/front.types";
import { DEFENSIVE_PERSONNELS, OFFENSIVE_PERSONNELS } from "@/src/domain/presets/personnels";
import type { Personnel } from "@/src/domain/presets/personnels";
import type {
  CustomCoverage,
  CustomFormation,
  CustomFront,
  Direction,
  PlayerSlot,
  TermKind,
  TermOverride,
} from "@/src/types/document.types";
import { getNameSortKey, sortByKey } from "@/src/utils/sort.util";

export type { Formation };
export type Front = PresetFront | CustomFront;
export type Coverage = PresetCoverage | CustomCoverage;

/** The coach's documents, deleted ones included. */
type CatalogDocuments = {
  formations: readonly CustomFormation[];
  fronts: readonly CustomFront[];
  coverages: readonly CustomCoverage[];
  termOverrides: readonly TermOverride[];
};

/**
 * Lists hold the presets, then the coach's customs by name. A deleted custom is not listed, but
 * lookups still find it, because saved cards refer to it. An item's `name` is its default name;
 * show `getDisplayName` instead.
 */
export type Catalog = {
  personnels: Personnel[];
  formations: Formation[];
  fronts: Front[];
  coverages: Coverage[];
  listItems: (kind: TermKind) => NamedItem[];
  getPersonnel: (id: string | undefined) => Personnel | undefined;
  getFormation: (id: string | undefined) => Formation | undefined;
  getFront: (id: string | undefined) => Front | undefined;
  getCoverage: (id: string | undefined) => Coverage | undefined;
  /** The team's term for an item, else its default name. Empty for an unknown `id`. */
  getDisplayName: (kind: TermKind, id: string | undefined) => string;
};

export type NamedItem = { id: string; name: string; isCustom?: boolean };

type ItemIndex<Item> = { items: Item[]; getItem: (id: string | undefined) => Item | undefined };

/** One id per renamed item, so that two devices that rename it converge on one document. */
export function getTermOverrideId(kind: TermKind, targetId: string): string {
  return `term-${kind}-${targetId}`;
}

export function isPresetFront(front: Front): front is PresetFront {
  return !("kind" in front);
}

export function isPresetCoverage(coverage: Coverage): coverage is PresetCoverage {
  return !("kind" in coverage);
}

/** As in I Twins, the call of a formation with a lone tight end side names the receivers' side. */
function getListedDirection(players: PlayerSlot[]): Direction {
  const { left, right } = analyzeFormation(players);
  const isRightClosed = right.tightEnd !== undefined && right.detached.length === 0;
  const isLeftStronger = left.slots.length > 0 && left.receivers.length > right.receivers.length;
  return isRightClosed && isLeftStronger ? "left" : "right";
}

function indexItems<Item extends NamedItem>(
  presets: readonly Item[],
  customs: readonly (Item & { deleted: boolean })[] = [],
): ItemIndex<Item> {
  const itemsById = new Map([...customs, ...presets].map((item) => [item.id, item]));
  const listedCustoms = sortByKey(
    customs.filter((custom) => !custom.deleted),
    (custom) => getNameSortKey(custom.name),
  );
  return {
    items: [...presets, ...listedCustoms],
    getItem: (id) => (id === undefined ? undefined : itemsById.get(id)),
  };
}

export function createCatalog(documents: CatalogDocuments): Catalog {
  const indexes = {
    personnel: indexItems<Personnel>([...OFFENSIVE_PERSONNELS, ...DEFENSIVE_PERSONNELS]),
    formation: indexItems<Formation>(
      PRESET_FORMATIONS,
      documents.formations.map((formation) => ({
        ...formation,
        listedDirection: getListedDirection(formation.players),
      })),
    ),
    front: indexItems<Front>(PRESET_FRONTS, documents.fronts),
    coverage: indexItems<Coverage>(PRESET_COVERAGES, documents.coverages),
  };
  const termsById = new Map(
    documents.termOverrides
      .filter((override) => !override.deleted)
      .map(({ targetKind, targetId, displayName }) => [
        getTermOverrideId(targetKind, targetId),
        displayName,
      ]),
  );
  return {
    personnels: indexes.personnel.items,
    formations: indexes.formation.items,
    fronts: indexes.front.items,
    coverages: indexes.coverage.items,
    listItems: (kind) => indexes[kind].items,
    getPersonnel: indexes.personnel.getItem,
    getFormation: indexes.formation.getItem,
    getFront: indexes.front.getItem,
    getCoverage: indexes.coverage.getItem,
    getDisplayName: (kind, id = "") =>
      termsById.get(getTermOverrideId(kind, id)) ?? indexes[kind].getItem(id)?.name ?? "",
  };
}

export const PRESET_CATALOG: Catalog = createCatalog({
  formations: [],
  fronts: [],
  coverages: [],
  termOverrides: [],
});
