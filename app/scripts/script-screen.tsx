import { useCallback, useMemo, useRef, useState, type ReactElement } from "react";

import { ImportUndoBanner } from "@/app/import/ImportUndoBanner";
import { ReadOnlyRowSheet } from "@/app/scripts/ReadOnlyRowSheet";
import {
  SCRIPT_ROW_HEIGHT,
  ScriptRowContent,
  type ScriptRowSummary,
} from "@/app/scripts/ScriptRowContent";
import { ScriptRowSheet } from "@/app/scripts/ScriptRowSheet";
import { useScriptActions } from "@/app/scripts/use-script-actions";
import { ScriptCallField } from "@/component/calls/ScriptCallField";
import { EmptyState } from "@/component/EmptyState";
import { AddCardsSheet } from "@/component/library/AddCardsSheet";
import { CollectionLoader } from "@/component/library/CollectionLoader";
import { CollectionNotices } from "@/component/library/CollectionNotices";
import { CollectionScreen } from "@/component/library/CollectionScreen";
import {
  COMPACT_ROW_HEIGHT,
  ReorderableList,
  type ReorderableListHandle,
} from "@/component/library/ReorderableList";
import { listOwnCalls } from "@/src/domain/scripts/row-details";
import { findNextRow, getVisibleRows } from "@/src/domain/scripts/visible-rows";
import { useCardSummariesById } from "@/src/hooks/use-card-summaries-by-id";
import { useEntitlement } from "@/src/hooks/use-entitlement";
import { useWindowLayout } from "@/src/hooks/use-window-layout";
import type { PlayScript } from "@/src/types/document.types";
import type { RootScreenProps } from "@/src/types/navigation.types";
import { formatCount } from "@/src/utils/format.util";

/** `isReadOnly` is fixed at the opening, so that a change of plan never discards typed text. */
type RowSheetState = { row: ScriptRowSummary; isVisible: boolean; isReadOnly: boolean };

export function ScriptScreen({ route }: RootScreenProps<"Script">): ReactElement {
  return (
    <CollectionLoader kind="script" id={route.params.scriptId}>
      {(script) => <ScriptDetail key={script.id} script={script} />}
    </CollectionLoader>
  );
}

function ScriptDetail({ script }: { script: PlayScript }): ReactElement {
  const actions = useScriptActions(script.id);
  const { isShort } = useWindowLayout();
  const { canEdit } = useEntitlement();
  const cardsById = useCardSummariesById();
  const rows = useMemo(() => getVisibleRows(script, cardsById), [script, cardsById]);
  const listRef = useRef<ReorderableListHandle>(null);
  const [isAdding, setIsAdding] = useState(false);
  const [callText, setCallText] = useState("");
  const [rowSheet, setRowSheet] = useState<RowSheetState>();
  const openRow = useCallback(
    (row: ScriptRowSummary) =>
      setRowSheet((current) => current ?? { row, isVisible: true, isReadOnly: !canEdit }),
    [canEdit],
  );
  const RowSheet = rowSheet?.isReadOnly ? ReadOnlyRowSheet : ScriptRowSheet;

  function addCards(cardIds: string[]): Promise<void> {
    listRef.current?.revealIndex(rows.length);
    return actions.addCards(cardIds);
  }

  return (
    <CollectionScreen
      collection={script}
      subtitle={formatCount(rows.length, "play")}
      hasCards={rows.length > 0}
      addLabel="Add cards"
      onAdd={() => setIsAdding(true)}
      isFooterHidden={callText !== ""}
    >
      <ScriptCallField text={callText} onChangeText={setCallText} onAdd={addCards}>
        <ImportUndoBanner scriptId={script.id} />
        <CollectionNotices collection={script} onRemoveCards={actions.removeCards} />
        {rows.length === 0 ? (
          <EmptyState
            icon="list-outline"
            title="No plays yet — tap Add cards."
            message="Type a call above, or pick your own cards or presets. Then drag them into practice order."
          />
        ) : (
          <ReorderableList
            ref={listRef}
            items={rows}
            baseRowHeight={isShort ? COMPACT_ROW_HEIGHT : SCRIPT_ROW_HEIGHT}
            getKey={(row) => row.id}
            getName={(row, index) => `play ${index + 1}: ${row.card.name}`}
            renderItem={(row, index) => (
              <ScriptRowContent
                row={row}
                sequenceNumber={index + 1}
                isCompact={isShort}
                onPress={openRow}
              />
            )}
            onMove={actions.moveRow}
          />
        )}
      </ScriptCallField>
      <AddCardsSheet
        isVisible={isAdding}
        title="Add cards"
        onAdd={addCards}
        onClose={() => setIsAdding(false)}
      />
      {rowSheet && (
        <RowSheet
          isVisible={rowSheet.isVisible}
          row={rowSheet.row}
          nextRow={findNextRow(rows, rowSheet.row.id)}
          ownCalls={listOwnCalls(rows)}
          actions={actions}
          onShowRow={(row) => setRowSheet((current) => current && { ...current, row })}
          onClose={() => setRowSheet({ ...rowSheet, isVisible: false })}
          onHidden={() => setRowSheet(undefined)}
        />
      )}
    </CollectionScreen>
  );
}
