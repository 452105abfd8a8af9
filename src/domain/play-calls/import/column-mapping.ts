import type { CallContext } from "@/src/domain/play-calls/call.types";
import { COLUMN_KINDS_BY_ROLE, findTitleRole } from "@/src/domain/play-calls/import/column-roles";
import type {
  ColumnMapping,
  ColumnRole,
  ImportTable,
  TableColumn,
} from "@/src/domain/play-calls/import/import.types";
import { readWords } from "@/src/domain/play-calls/parse-call";

const SAMPLE_ROW_COUNT = 30;

const ROLES_BY_MEANING_KIND: Partial<Record<string, ColumnRole>> = {
  formation: "formation",
  concept: "play",
  front: "front",
  coverage: "coverage",
};

function listSampleCells(table: ImportTable, columnIndex: number): string[] {
  return table.rows.flatMap(({ cells }) => cells[columnIndex] || []).slice(0, SAMPLE_ROW_COUNT);
}

function findCellRole(cell: string, context: CallContext): ColumnRole | undefined {
  const roles = new Set(
    readWords(cell, "call", context).flatMap(
      ({ entry }) => ROLES_BY_MEANING_KIND[entry?.meaning.kind ?? ""] ?? [],
    ),
  );
  return roles.size > 1 ? "call" : [...roles][0];
}

/** The role that at least half of a column's first cells have. Some whole calls make it a call column. */
function findContentRole(cells: string[], context: CallContext): ColumnRole | null {
  const roles = cells.flatMap((cell) => findCellRole(cell, context) ?? []);
  if (roles.length === 0 || 2 * roles.length < cells.length) return null;
  const countRole = (role: ColumnRole): number => roles.filter((other) => other === role).length;
  if (4 * countRole("call") >= roles.length) return "call";
  return [...roles].sort((first, second) => countRole(second) - countRole(first))[0]!;
}

/** A column titled "Play" may hold only the play's number. */
function findColumnRole(table: ImportTable, { index, title }: TableColumn): ColumnRole | null {
  const cells = title.toLowerCase() === "play" ? listSampleCells(table, index) : [];
  const isCounter = cells.length > 0 && cells.every((cell) => /^\d+$/.test(cell));
  return isCounter ? null : (findTitleRole(title) ?? null);
}

function isSharedRole(role: ColumnRole): boolean {
  return role in COLUMN_KINDS_BY_ROLE || role === "notes" || role === "formationDirection";
}

/** Maps the columns by their titles, or by their content where no title names a part of the call. */
export function guessMapping(table: ImportTable, context: CallContext): ColumnMapping {
  if (table.headerIndex === null && table.columns.length === 1) return ["call"];
  const titleRoles = table.columns
    .map((column) => findColumnRole(table, column))
    .map((role, index, roles) =>
      role && (isSharedRole(role) || roles.indexOf(role) === index) ? role : null,
    );
  const hasCallColumn = findMappingProblem(titleRoles) === undefined;
  const hasFormation = titleRoles.includes("formation");
  return titleRoles.map((role, index) => {
    const findRole = (): ColumnRole | null =>
      findContentRole(listSampleCells(table, index), context);
    if (!role) return hasCallColumn ? null : findRole();
    // Beside a formation column, "Call" is the play. Without one, "Play" may be the whole call.
    if (role === "call" && hasFormation) return "play";
    return role === "play" && !hasFormation && findRole() === "call" ? "call" : role;
  });
}

/** A role that only one column can have, such as the hash, moves to this column. */
export function setColumnRole(
  mapping: ColumnMapping,
  columnIndex: number,
  role: ColumnRole | null,
): ColumnMapping {
  return mapping.map((oldRole, index) => {
    if (index === columnIndex) return role;
    return role && oldRole === role && !isSharedRole(role) ? null : oldRole;
  });
}

export function listUnusedColumns(table: ImportTable, mapping: ColumnMapping): TableColumn[] {
  return table.columns.filter(({ index }) => !mapping[index]);
}

/** A sentence for the coach if `mapping` cannot give any call. */
export function findMappingProblem(mapping: ColumnMapping): string | undefined {
  const hasCallColumn = mapping.some((role) => role !== null && role in COLUMN_KINDS_BY_ROLE);
  return hasCallColumn
    ? undefined
    : "No column holds a formation, play, front, coverage or whole call.";
}
