import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AliasSheet } from "@/component/calls/AliasSheet";
import { WordRow } from "@/component/calls/WordRow";
import { EmptyState } from "@/component/EmptyState";
import { ErrorState } from "@/component/ErrorState";
import { IconButton } from "@/component/IconButton";
import { PanelList } from "@/component/library/PanelList";
import { Skeleton } from "@/component/Skeleton";
import { COLUMN_KIND_LABELS, getAliasMeaning } from "@/src/domain/play-calls/term-aliases";
import { useCallContext } from "@/src/hooks/use-call-context";
import { useDocumentStore } from "@/src/hooks/use-documents";
import { useEditGuard } from "@/src/hooks/use-edit-guard";
import { useUndoableChange } from "@/src/hooks/use-save-change";
import type { TermAlias } from "@/src/types/document.types";

/** A token is stored in lower case. Breakdowns write their words in capitals. */
function getAliasText(alias: TermAlias): string {
  return alias.token.toUpperCase();
}

function describeScope({ columnKind }: TermAlias): string {
  return columnKind === "call" ? "In whole calls" : `${COLUMN_KIND_LABELS[columnKind]} column`;
}

/** Rows that change an alias when pressed, and delete it with their trailing button. */
export function AliasList({ aliases }: { aliases: TermAlias[] }): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const guardEdit = useEditGuard();
  const saveUndoableChange = useUndoableChange();
  const store = useDocumentStore();
  const { context, isLoaded, isError, refetch } = useCallContext();
  const [editedAlias, setEditedAlias] = useState<TermAlias>();

  function deleteAlias(alias: TermAlias): void {
    void saveUndoableChange({
      message: `Deleted “${getAliasText(alias)}”`,
      save: () => store.deleteDocuments([alias.id]),
      undo: () => store.restoreDocuments([alias.id]),
    });
  }

  function renderRow(alias: TermAlias): ReactElement {
    return (
      <WordRow
        text={getAliasText(alias)}
        meaning={getAliasMeaning(alias)}
        detail={describeScope(alias)}
        context={context}
        onPress={() => guardEdit(() => setEditedAlias(alias))}
        trailing={
          <IconButton
            icon="trash-outline"
            label={`Delete ${getAliasText(alias)}`}
            onPress={() => deleteAlias(alias)}
          />
        }
      />
    );
  }

  if (isError) return <ErrorState title="Could not load your words" onRetry={refetch} />;
  if (!isLoaded) return <Skeleton shape="rows" />;
  if (aliases.length === 0) {
    return (
      <EmptyState
        icon="chatbox-ellipses-outline"
        title="No imported words yet"
        message="When you tell Chalkdeck what a word in a call or a breakdown means, your answer is kept here."
        action={{
          label: "Import a script",
          onPress: () => guardEdit(() => navigation.navigate("Import")),
        }}
      />
    );
  }
  return (
    <>
      <PanelList items={aliases} renderRow={renderRow} bottomPadding={insets.bottom + 8} />
      <AliasSheet
        word={editedAlias && { ...editedAlias, text: getAliasText(editedAlias) }}
        meaning={editedAlias && getAliasMeaning(editedAlias)}
        context={context}
        onClose={() => setEditedAlias(undefined)}
      />
    </>
  );
}
