import { useCallback, useMemo, useRef, useState, type ReactElement } from "react";

import { ImportUndoBanner } from "@/app/import/ImportUndoBanner";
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
import { CollectionFooter } from "@/component/library/CollectionFooter";
import { CollectionHeader } from "@/component/library/CollectionHeader";
import { CollectionLoader } from "@/component/library/CollectionLoader";
import { CollectionNotices } from "@/component/library/CollectionNotices";
import { ReorderableList, type ReorderableListHandle } from "@/component/library/ReorderableList";
import { Screen } from "@/component/Screen";
import { getVisibleRows } from "@/src/domain/scripts/visible-rows";
import { useCardSummariesById } from "@/src/hooks/use-card-summaries-by-id";
import type { PlayScript } from "@/src/types/document.types";
import type { RootScreenProps } from "@/src/types/navigation.types";
import { formatCount } from "@/src/utils/format.util";

export function ScriptScreen({ route }: RootScreenProps<"Script">): ReactElement {
  return (
    <CollectionLoader kind="script" id={route.params.scriptId}>
      {(script) => <ScriptDetail key={script.id} script={script} />}
    </CollectionLoader>
  );
}

function ScriptDetail({ script }: { script: PlayScript }): ReactElement {
  const actions = useScriptActions(script.id);
  const cardsById = useCardSummariesById();
  const rows = useMemo(() => getVisibleRows(script, cardsById), [script, cardsById]);
  const listRef = useRef<ReorderableListHandle>(null);
  const [isAdding, setIsAdding] = useState(false);
  const [callText, setCallText] = useState("");
  const [rowSheet, setRowSheet] = useState<{ row: ScriptRowSummary; isVisible: boolean }>();
  const openRow = useCallback(
    (row: ScriptRowSummary) => setRowSheet((current) => current ?? { row, isVisible: true }),
    [],
  );

  function addCards(cardIds: string[]): Promise<void> {
    listRef.current?.revealIndex(rows.length);
    return actions.addCards(cardIds);
  }

  return (
    <Screen
      header={<CollectionHeader collection={script} subtitle={formatCount(rows.length, "play")} />}
      footer={
        callText === "" && (
          <CollectionFooter
            collection={script}
            hasCards={rows.length > 0}
            addLabel="Add cards"
            onAdd={() => setIsAdding(true)}
          />
        )
      }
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
            baseRowHeight={SCRIPT_ROW_HEIGHT}
            getKey={(row) => row.id}
            getName={(row, index) => `play ${index + 1}: ${row.card.name}`}
            renderItem={(row, index) => (
              <ScriptRowContent row={row} sequenceNumber={index + 1} onPress={openRow} />
            )}
            onMove={actions.move}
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
        <ScriptRowSheet
          {...rowSheet}
          rows={rows}
          actions={actions}
          onShowRow={(row) => setRowSheet((current) => current && { ...current, row })}
          onClose={() => setRowSheet({ ...rowSheet, isVisible: false })}
          onHidden={() => setRowSheet(undefined)}
        />
      )}
    </Screen>
  );
}
