import { readFileSync } from "node:fs";
import path from "node:path";

import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { createCallContext } from "@/src/domain/play-calls/call-context";
import { drawCall } from "@/src/domain/play-calls/draw-call";
import { parseSheet } from "@/src/domain/play-calls/import/preview";
import { readImportFile, readPastedText } from "@/src/domain/play-calls/import/read-source";
import { parseCall } from "@/src/domain/play-calls/parse-call";
import { createAlias, toAliasTarget } from "@/src/domain/play-calls/term-aliases";
import { buildCard } from "@/test-support/fakes/sample-documents";

export const PRESET_CONTEXT = createCallContext(PRESET_CATALOG);

export function drawText(text, context = PRESET_CONTEXT) {
  return drawCall(parseCall(text, context), context);
}

/** The stored card that typing `text` creates. */
export function buildTypedCard(text, fields = {}) {
  return buildCard({ ...drawText(text), ...fields });
}

/** Each alias is `[columnKind, token, meaningKind, meaningId]`. */
export function createAliasContext(aliases, cards = []) {
  const documents = aliases.map(([columnKind, token, kind, id]) =>
    createAlias({ columnKind, token }, toAliasTarget({ kind, id })),
  );
  return createCallContext(
    PRESET_CATALOG,
    documents,
    new Map(cards.map((card) => [card.id, card])),
  );
}

export function readSample(fileName) {
  return readFileSync(path.join(__dirname, "import-samples", fileName));
}

export function readSheets(bytes) {
  return readImportFile({ sizeBytes: bytes.length, readBytes: async () => bytes });
}

export async function parseBytes(bytes, context = PRESET_CONTEXT) {
  const [sheet] = await readSheets(bytes);
  return parseSheet(sheet, context);
}

export function parseLines(lines, context = PRESET_CONTEXT) {
  return parseSheet(readPastedText(lines.join("\n"))[0], context);
}
