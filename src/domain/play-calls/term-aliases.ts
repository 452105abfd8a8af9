import { listAllConcepts } from "@/src/domain/card/concepts";
import type { Catalog } from "@/src/domain/catalog/catalog";
import type { AliasTarget, Meaning } from "@/src/domain/play-calls/call.types";
import { FORMATION_MODIFIERS } from "@/src/domain/play-calls/drawing/formation-modifiers";
import { COLUMN_TEAMS } from "@/src/domain/play-calls/parser/column-entries";
import { normalizePhrase } from "@/src/domain/play-calls/parser/tokenize";
import { MOTIONS } from "@/src/domain/presets/motions";
import type { AliasColumnKind, AliasTargetKind, TermAlias } from "@/src/types/document.types";
import type { DocumentInput } from "@/src/types/storage.types";

type AliasWord = Pick<TermAlias, "token" | "columnKind">;
type AliasTargetOption = { target: AliasTarget; name: string };

export const COLUMN_KIND_LABELS: Record<AliasColumnKind, string> = {
  call: "Call",
  formation: "Formation",
  play: "Play",
  motion: "Motion",
  front: "Front",
  coverage: "Coverage",
};

export const TARGET_KIND_LABELS: Record<AliasTargetKind, string> = {
  formation: "Formation",
  front: "Front",
  coverage: "Coverage",
  concept: "Play",
  modifier: "Modifier",
  card: "My card",
  ignored: "Ignored",
};

const TARGET_KINDS_BY_COLUMN: Record<AliasColumnKind, AliasTargetKind[]> = {
  call: ["formation", "concept", "modifier", "front", "coverage", "card"],
  formation: ["formation", "modifier", "concept", "card"],
  play: ["concept", "modifier", "formation", "card"],
  motion: ["modifier", "concept"],
  front: ["front", "coverage", "concept", "card"],
  coverage: ["coverage", "front", "concept", "card"],
};

/** A modifier's `targetId` is a formation modifier's id, "motion:ID" or "direction:ID". */
const PREFIXED_MODIFIER_PATTERN = /^(motion|direction):(.+)$/;

const MODIFIER_OPTIONS = [
  ...Object.entries(FORMATION_MODIFIERS).map(([id, { name }]) => ({ id, name })),
  { id: "direction:right", name: "Right" },
  { id: "direction:left", name: "Left" },
];

const MOTION_OPTIONS = Object.entries(MOTIONS).map(([id, { name }]) => ({
  id: `motion:${id}`,
  name: `${name} Motion`,
}));

/** One id per word and column kind, so that two devices that answer it converge on one document. */
export function getAliasId({ token, columnKind }: AliasWord): string {
  return `alias-${columnKind}-${normalizePhrase(token).replace(/ /g, "-")}`;
}

export function createAlias(word: AliasWord, target: AliasTarget): DocumentInput<TermAlias> {
  return {
    id: getAliasId(word),
    kind: "termAlias",
    token: normalizePhrase(word.token),
    columnKind: word.columnKind,
    targetKind: target.targetKind,
    ...(target.targetId !== undefined && { targetId: target.targetId }),
  };
}

export function getAliasMeaning({ targetKind, targetId = "" }: AliasTarget): Meaning {
  const [, kind, id] =
    (targetKind === "modifier" && PREFIXED_MODIFIER_PATTERN.exec(targetId)) || [];
  return id ? { kind: kind as "motion" | "direction", id } : { kind: targetKind, id: targetId };
}

/** Undefined for a meaning that no alias can have, such as a route. */
export function toAliasTarget({ kind, id }: Meaning): AliasTarget | undefined {
  switch (kind) {
    case "motion":
    case "direction":
      return { targetKind: "modifier", targetId: `${kind}:${id}` };
    case "ignored":
      return { targetKind: kind };
    case "formation":
    case "front":
    case "coverage":
    case "concept":
    case "modifier":
    case "card":
      return { targetKind: kind, targetId: id };
    default:
      return undefined;
  }
}

/** The kinds that a word of `columnKind` can be pointed at, the likeliest first, without "ignored". */
export function listTargetKinds(columnKind: AliasColumnKind): AliasTargetKind[] {
  return TARGET_KINDS_BY_COLUMN[columnKind];
}

function listTargetItems(
  targetKind: AliasTargetKind,
  columnKind: AliasColumnKind,
  catalog: Catalog,
): { id: string; name: string }[] {
  const team = COLUMN_TEAMS[columnKind];
  switch (targetKind) {
    case "card":
    case "ignored":
      return [];
    case "concept":
      return listAllConcepts().filter(
        ({ side }) => !team || (side === "defense") === (team === "defense"),
      );
    case "modifier":
      return columnKind === "motion"
        ? [...MOTION_OPTIONS, ...MODIFIER_OPTIONS]
        : [...MODIFIER_OPTIONS, ...MOTION_OPTIONS];
    default:
      return catalog
        .listItems(targetKind)
        .map(({ id }) => ({ id, name: catalog.getDisplayName(targetKind, id) }));
  }
}

/** Empty for "card" and "ignored", which the catalog does not list. */
export function listAliasTargets(
  targetKind: AliasTargetKind,
  columnKind: AliasColumnKind,
  catalog: Catalog,
): AliasTargetOption[] {
  return listTargetItems(targetKind, columnKind, catalog).map(({ id, name }) => ({
    target: { targetKind, targetId: id },
    name,
  }));
}
