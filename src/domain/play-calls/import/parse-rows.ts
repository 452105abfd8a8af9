import type {
  CallContext,
  CalledSide,
  CallWord,
  MeaningKind,
  ParsedCall,
} from "@/src/domain/play-calls/call.types";
import {
  formatSituation,
  formatSituationCell,
  readHash,
  readOdk,
  readSide,
} from "@/src/domain/play-calls/import/cell-values";
import { COLUMN_KINDS_BY_ROLE, COLUMN_ROLES } from "@/src/domain/play-calls/import/column-roles";
import type {
  ColumnRole,
  ImportRow,
  ImportTable,
  RowOptions,
} from "@/src/domain/play-calls/import/import.types";
import {
  addFormationDirection,
  addPlayDirection,
  mirrorHash,
  mirrorParts,
  mirrorSide,
  resolveCellSide,
  toDirection,
} from "@/src/domain/play-calls/import/row-directions";
import { isEmptyCall, readWords, resolveCall } from "@/src/domain/play-calls/parse-call";
import { collectParts, type CallCell } from "@/src/domain/play-calls/parser/collect-parts";
import type { AliasColumnKind, Direction, Hash } from "@/src/types/document.types";
import { memoizeByKey } from "@/src/utils/memoize.util";

/** The cells of `role` that are not blank. */
type ListCells = (role: ColumnRole) => string[];

/** Everything of a row that its call depends on, in the file's own left and right. */
type CallSource = {
  cells: { text: string; columnKind: AliasColumnKind; conceptSide?: Direction }[];
  formationDirections: Direction[];
  playSide?: CalledSide;
  hasExtraCells: boolean;
};

const CALL_ROLES = COLUMN_ROLES.filter((role) => role in COLUMN_KINDS_BY_ROLE);
const CONCEPT_SIDES: Partial<Record<ColumnRole, Direction>> = {
  leftConcept: "left",
  rightConcept: "right",
};

function readSides(cells: string[], hash: Hash | null, warnings: string[]): CalledSide[] {
  return cells.flatMap((cell) => {
    const cellSide = readSide(cell);
    const side = cellSide && resolveCellSide(cellSide, hash);
    if (side === undefined) warnings.push(`The direction “${cell}” isn't left or right.`);
    return side ?? [];
  });
}

function readCallCells(listCells: ListCells): CallSource["cells"] {
  return CALL_ROLES.flatMap((role) =>
    listCells(role).map((text) => ({
      text,
      columnKind: COLUMN_KINDS_BY_ROLE[role]!,
      conceptSide: CONCEPT_SIDES[role],
    })),
  );
}

/** Returns a function that parses each distinct cell and each distinct call only once. */
function createCallParser(
  options: RowOptions,
  context: CallContext,
): (source: CallSource) => ParsedCall {
  const readCell = memoizeByKey(
    ({ text, columnKind, conceptSide }: CallSource["cells"][number]): CallCell => ({
      words: readWords(text, columnKind, context),
      conceptSide,
    }),
  );
  return memoizeByKey((source: CallSource) => {
    const call = collectParts(source.cells.map(readCell));
    for (const direction of source.formationDirections) addFormationDirection(call, direction);
    if (source.playSide) addPlayDirection(call, source.playSide);
    if (source.hasExtraCells) {
      call.sourceIssues.push(
        "The row has more cells than the header, so its columns may be shifted.",
      );
    }
    const parts = options.perspective === "defense" ? mirrorParts(call.parts) : call.parts;
    const side = options.scoutedSide ?? parts.side;
    return resolveCall({ ...call, parts: { ...parts, side } }, context);
  });
}

/** The text of the role's own columns, or else the words of a whole call that have `kind`. */
function getLabel(cells: string[], words: CallWord[], kind: MeaningKind): string | null {
  const callWords = words.filter(
    ({ columnKind, entry }) => columnKind === "call" && entry?.meaning.kind === kind,
  );
  return (cells.length > 0 ? cells : callWords.map(({ text }) => text)).join(" ") || null;
}

function readSituation(listCells: ListCells): string {
  const [situation] = listCells("situation");
  if (situation) return formatSituationCell(situation);
  return formatSituation(listCells("down")[0] ?? "", listCells("distance")[0] ?? "");
}

/** Reads every row of `table`, in order. A row that cannot be drawn is flagged, never left out. */
export function parseRows(
  table: ImportTable,
  options: RowOptions,
  context: CallContext,
): ImportRow[] {
  const isMirrored = options.perspective === "defense";
  const parseSource = createCallParser(options, context);
  const listIndexes = memoizeByKey((role: ColumnRole) =>
    options.mapping.flatMap((columnRole, index) => (columnRole === role ? index : [])),
  );
  return table.rows.map(({ rowNumber, cells, hasExtraCells }): ImportRow => {
    const listCells: ListCells = (role) => listIndexes(role).flatMap((index) => cells[index] || []);
    const warnings: string[] = [];
    const [hashCell = ""] = listCells("hash");
    const cellHash = readHash(hashCell);
    const hash = cellHash === undefined ? null : (cellHash ?? "M");
    if (!hash) warnings.push(`The hash “${hashCell}” isn't L, M or R.`);
    const formationSides = readSides(listCells("formationDirection"), hash, warnings);
    const [playSide] = readSides(listCells("playDirection"), hash, warnings);
    const call = parseSource({
      cells: readCallCells(listCells),
      formationDirections: formationSides.flatMap((side) => toDirection(side) ?? []),
      playSide,
      hasExtraCells,
    });
    const { parts, words } = call;
    const columnPlaySide = isMirrored ? mirrorSide(playSide) : playSide;
    const playCells = [
      ...listCells("play"),
      ...listCells("leftConcept"),
      ...listCells("rightConcept"),
    ];
    const labelPlaySide = parts.concepts.length > 1 ? undefined : parts.concepts[0]?.side;
    return {
      rowNumber,
      odk: readOdk(listCells("odk")[0] ?? ""),
      hash: hash && isMirrored ? mirrorHash(hash) : hash,
      situation: readSituation(listCells),
      notes: listCells("notes").join(" · "),
      formationLabel: getLabel(listCells("formation"), words, "formation"),
      playLabel: getLabel(playCells, words, "concept"),
      formationDirection: parts.direction ?? null,
      playDirection: toDirection(labelPlaySide ?? parts.playSide ?? columnPlaySide),
      isEmpty: isEmptyCall(call),
      warnings,
      call,
    };
  });
}
