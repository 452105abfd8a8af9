import { getDirectedKey } from "@/src/domain/play-calls/call-key";
import type { CallContext, CallParts, ParsedCall } from "@/src/domain/play-calls/call.types";
import type {
  ImportRow,
  ItemOptions,
  ScriptItem,
} from "@/src/domain/play-calls/import/import.types";
import { isEmptyCall, resolveCall } from "@/src/domain/play-calls/parse-call";
import { groupByKey } from "@/src/utils/array.util";

export const TOP_ITEM_COUNT = 40;

function getScoutedParts(parts: CallParts): CallParts {
  const { side, frontId, coverageId, pressureId, cardId, ...offense } = parts;
  const undrawnWords = parts.undrawnWords.filter(
    ({ section }) => (section === "defense") === (side === "defense"),
  );
  if (side !== "defense") return { ...offense, side, cardId, undrawnWords };
  const noOffense = { modifierIds: [], concepts: [], routes: [] };
  return { ...noOffense, side, frontId, coverageId, pressureId, cardId, undrawnWords };
}

/** The call without the other side's words. */
function getScoutedCall(
  { words, parts, sourceIssues }: ParsedCall,
  context: CallContext,
): ParsedCall {
  const scoutedWords = words.filter(
    ({ team }) => (team === "defense") === (parts.side === "defense"),
  );
  return resolveCall({ words: scoutedWords, parts: getScoutedParts(parts), sourceIssues }, context);
}

/** The items that have the most frequent key. The earliest key wins a tie. */
function findLargestGroup<Item>(items: Item[], getKey: (item: Item) => unknown): Item[] {
  const groups = [...groupByKey(items, getKey).values()];
  return groups.reduce((largest, group) => (group.length > largest.length ? group : largest));
}

function createItem(call: ParsedCall, rows: ImportRow[], typicalRow: ImportRow): ScriptItem {
  const { hash, situation, notes, isEmpty } = typicalRow;
  return { id: rows[0]!.rowNumber, call, rows, hash: hash ?? "M", situation, notes, isEmpty };
}

/**
 * The item has the rows' most frequent direction, and the hash and situation of one real row. It
 * shows the other side only if all of those rows agree on it.
 */
function createGroupItem(group: { row: ImportRow; scoutedCall: ParsedCall }[]): ScriptItem {
  const directedGroup = findLargestGroup(group, ({ scoutedCall }) => scoutedCall.layout.direction);
  const { row, scoutedCall } = findLargestGroup(
    directedGroup,
    (member) => member.row.situation,
  )[0]!;
  const hasOneLook =
    groupByKey(directedGroup, (member) => getDirectedKey(member.row.call)).size === 1;
  const isLookUsable = hasOneLook && row.call.needsDrawing === scoutedCall.needsDrawing;
  const rows = group.map((member) => member.row);
  const item = createItem(isLookUsable ? row.call : scoutedCall, rows, row);
  return { ...item, isEmpty: isEmptyCall(scoutedCall) };
}

/** Every row in file order, or the distinct calls of the scouted side, the most frequent first. */
export function listScriptItems(
  rows: readonly ImportRow[],
  { grouping, mergesMirrorImages }: ItemOptions,
  context: CallContext,
): ScriptItem[] {
  if (grouping === "everyRow") return rows.map((row) => createItem(row.call, [row], row));
  const members = [...groupByKey(rows, (row) => row.call)].flatMap(([call, callRows]) => {
    const scoutedCall = getScoutedCall(call, context);
    return callRows.map((row) => ({ row, scoutedCall }));
  });
  members.sort((first, second) => first.row.rowNumber - second.row.rowNumber);
  const groups = groupByKey(members, ({ scoutedCall }) =>
    mergesMirrorImages ? scoutedCall.callKey : getDirectedKey(scoutedCall),
  );
  return Array.from(groups.values(), createGroupItem).sort(
    (first, second) =>
      Number(first.isEmpty) - Number(second.isEmpty) || second.rows.length - first.rows.length,
  );
}

/** The ids of the first `count` items that have a call. */
export function selectTopItems(items: readonly ScriptItem[], count = TOP_ITEM_COUNT): number[] {
  return items
    .filter((item) => !item.isEmpty)
    .slice(0, count)
    .map((item) => item.id);
}
