import { getCoverageKey } from "@/src/domain/alignment/custom-coverage-placement";
import type { Catalog } from "@/src/domain/catalog/catalog";
import { splitCard } from "@/src/domain/customs/card-sides";
import type {
  CoverageContent,
  CustomContent,
  FrontContent,
  SourceCard,
} from "@/src/domain/customs/custom.types";
import { transferCoverage } from "@/src/domain/customs/transfer-coverage";
import { transferFront } from "@/src/domain/customs/transfer-front";
import { MAX_ALIGNMENTS, MAX_DOCUMENT_BYTES } from "@/src/generated/limits.gen";
import { countUtf8Bytes } from "@/src/utils/json.util";

export type OwnAlignment = { key: string; formationId: string; frontId?: string };

/** Reserves bytes for the fields that the document store and the sync request add. */
const MAX_CONTENT_BYTES = MAX_DOCUMENT_BYTES - 10_000;

function listAlignmentKeys(custom: CustomContent): string[] {
  if (custom.kind === "formation") return [];
  return Object.keys(custom.kind === "front" ? custom.alignmentsByFormation : custom.alignments);
}

function getJsonByteCount(value: unknown): number {
  return countUtf8Bytes(JSON.stringify(value));
}

export function isWithinAlignmentLimits(custom: CustomContent): boolean {
  return (
    listAlignmentKeys(custom).length <= MAX_ALIGNMENTS &&
    getJsonByteCount(custom) <= MAX_CONTENT_BYTES
  );
}

/** The stored alignments of `custom` in the catalog's order, without those of deleted formations. */
export function listOwnAlignments(custom: CustomContent, catalog: Catalog): OwnAlignment[] {
  const alignments = listAlignmentKeys(custom).map((key): OwnAlignment => {
    const [formationId = "", frontId] = key.split("|");
    return { key, formationId, ...(frontId && { frontId }) };
  });
  return catalog.formations.flatMap(({ id }) =>
    alignments.filter((alignment) => alignment.formationId === id),
  );
}

function omitKey<Value>(record: Record<string, Value>, key: string): Record<string, Value> {
  const { [key]: _omitted, ...rest } = record;
  return rest;
}

/** The formation of `key` falls back to the default alignment again. */
export function removeAlignment<Custom extends FrontContent | CoverageContent>(
  custom: Custom,
  key: string,
): Custom {
  if (custom.kind === "front") {
    return { ...custom, alignmentsByFormation: omitKey(custom.alignmentsByFormation, key) };
  }
  return {
    ...custom,
    alignments: omitKey(custom.alignments, key),
    assignments: omitKey(custom.assignments, key),
  };
}

/** Derives `[key, value]` entries for the missing keys until the document would be too large. */
function deriveEntries<Value>(
  custom: CustomContent,
  derivations: { key: string; derive: () => Value }[],
): [string, Value][] {
  const storedKeys = new Set(listAlignmentKeys(custom));
  const missing = derivations.filter(({ key }) => !storedKeys.has(key));
  const entries: [string, Value][] = [];
  let byteCount = getJsonByteCount(custom);
  for (const { key, derive } of missing.slice(0, MAX_ALIGNMENTS - storedKeys.size)) {
    const value = derive();
    // A coverage stores each key twice.
    byteCount += getJsonByteCount([key, key, value]);
    if (byteCount > MAX_CONTENT_BYTES) break;
    entries.push([key, value]);
  }
  return entries;
}

/**
 * Derives from `card` an alignment for each formation of `catalog` that has none yet. A coverage
 * gets them for the card's front.
 */
export function fillAlignments<Custom extends FrontContent | CoverageContent>(
  custom: Custom,
  card: SourceCard,
  catalog: Catalog,
): Custom {
  const source = splitCard(card);
  if (custom.kind === "front") {
    const derivations = catalog.formations.map(({ id, players }) => ({
      key: id,
      derive: () => transferFront(source, players),
    }));
    const derived = Object.fromEntries(deriveEntries(custom, derivations));
    return { ...custom, alignmentsByFormation: { ...custom.alignmentsByFormation, ...derived } };
  }
  const derivations = catalog.formations.map(({ id, players }) => ({
    key: getCoverageKey(id, card.frontId),
    derive: () => transferCoverage(source, players),
  }));
  const alignments = { ...custom.alignments };
  const assignments = { ...custom.assignments };
  for (const [key, { players, lines, zones }] of deriveEntries(custom, derivations)) {
    alignments[key] = players;
    assignments[key] = { lines, zones };
  }
  return { ...custom, alignments, assignments };
}
