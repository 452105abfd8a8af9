import type { CallContext } from "@/src/domain/play-calls/call.types";
import { findMappingProblem, guessMapping } from "@/src/domain/play-calls/import/column-mapping";
import { ImportError } from "@/src/domain/play-calls/import/import-limits";
import type { ImportRow, Sheet } from "@/src/domain/play-calls/import/import.types";
import { parseRows } from "@/src/domain/play-calls/import/parse-rows";
import { createTable } from "@/src/domain/play-calls/import/table";

type PreviewRow = Pick<
  ImportRow,
  "odk" | "hash" | "formationDirection" | "playDirection" | "formationLabel" | "playLabel"
> &
  Record<"situation" | "formationId" | "conceptId" | "frontId" | "coverageId", string | null> & {
    unknownTokens: string[];
  };

/** Reads `sheet` as the import does when the coach corrects nothing. Throws an `ImportError`. */
export function parseSheet(sheet: Sheet, context: CallContext): ImportRow[] {
  const table = createTable(sheet);
  const mapping = guessMapping(table, context);
  const problem = findMappingProblem(mapping);
  if (problem) throw new ImportError(problem);
  return parseRows(table, { mapping, perspective: "offense" }, context);
}

/** What the row states, without any default that its card assumes. */
export function toPreviewRow(row: ImportRow): PreviewRow {
  const { parts, words } = row.call;
  return {
    odk: row.odk,
    hash: row.hash,
    situation: row.situation || null,
    formationDirection: row.formationDirection,
    playDirection: row.playDirection,
    formationLabel: row.formationLabel,
    formationId: parts.formationId ?? null,
    playLabel: row.playLabel,
    conceptId: parts.concepts[0]?.conceptId ?? parts.pressureId ?? null,
    frontId: parts.frontId ?? null,
    coverageId: parts.coverageId ?? null,
    unknownTokens: words.filter(({ entry }) => !entry).map(({ text }) => text),
  };
}
