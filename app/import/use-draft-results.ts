import { useMemo } from "react";

import type { ImportDraft } from "@/app/import/import-draft";
import type { CallContext } from "@/src/domain/play-calls/call.types";
import type {
  ImportRow,
  ImportTable,
  ScriptItem,
} from "@/src/domain/play-calls/import/import.types";
import { parseRows } from "@/src/domain/play-calls/import/parse-rows";
import { listScriptItems } from "@/src/domain/play-calls/import/script-items";
import { filterTable } from "@/src/domain/play-calls/import/table";
import { useSettings } from "@/src/hooks/use-settings";
import { createLazyGetter } from "@/src/utils/lazy.util";

/** The getters are lazy, so a change in an early step does not parse the whole file. */
export type DraftResults = {
  filteredTable: ImportTable;
  getRows: () => ImportRow[];
  getItems: () => ScriptItem[];
  getSelectedItems: () => ScriptItem[];
};

/** Runs the import pipeline on `draft`. Each stage reruns only when its inputs change. */
export function useDraftResults(draft: ImportDraft, context: CallContext): DraftResults {
  const { table, filters, mapping, scoutedSide, grouping, mergesMirrorImages, selectedIds } = draft;
  const { importPerspective: perspective = "offense" } = useSettings();
  const filteredTable = useMemo(() => filterTable(table, filters), [table, filters]);
  const getRows = useMemo(
    () =>
      createLazyGetter(() =>
        parseRows(filteredTable, { mapping, perspective, scoutedSide }, context),
      ),
    [filteredTable, mapping, perspective, scoutedSide, context],
  );
  const getItems = useMemo(
    () =>
      createLazyGetter(() => listScriptItems(getRows(), { grouping, mergesMirrorImages }, context)),
    [getRows, grouping, mergesMirrorImages, context],
  );
  const getSelectedItems = useMemo(
    () =>
      createLazyGetter(() =>
        getItems().filter((item) => selectedIds?.has(item.id) ?? !item.isEmpty),
      ),
    [getItems, selectedIds],
  );
  return { filteredTable, getRows, getItems, getSelectedItems };
}
