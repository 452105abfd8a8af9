import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TermRow } from "@/app/terminology/TermRow";
import { useTermActions } from "@/app/terminology/use-term-actions";
import { AppText } from "@/component/AppText";
import { NameSheet } from "@/component/modal/NameSheet";
import type { Term } from "@/src/domain/terminology/term-list";
import { MAX_NAME_LENGTH } from "@/src/generated/limits.gen";
import { useEditGuard } from "@/src/hooks/use-edit-guard";

const ROW_CLASSES = "w-full max-w-3xl self-center px-4 pb-2";

/** Rows that rename a term when pressed, and reset it with their trailing button. */
export function TermList({ terms }: { terms: Term[] }): ReactElement {
  const insets = useSafeAreaInsets();
  const guardEdit = useEditGuard();
  const { renameTerm, resetTerm } = useTermActions();
  const [editedTerm, setEditedTerm] = useState<Term>();
  return (
    <>
      <FlashList
        data={terms}
        keyExtractor={(term) => `${term.kind}|${term.id}`}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: insets.bottom + 8 }}
        ListHeaderComponent={
          <AppText variant="bodySmall" tone="secondary" className={ROW_CLASSES}>
            Tap a name to call it what your team calls it.
          </AppText>
        }
        renderItem={({ item: term }) => (
          <View className={ROW_CLASSES}>
            <TermRow
              term={term}
              onRename={() => guardEdit(() => setEditedTerm(term))}
              onReset={() => resetTerm(term)}
            />
          </View>
        )}
      />
      <NameSheet
        isVisible={editedTerm !== undefined}
        title={`Rename ${editedTerm?.kind}`}
        initialName={editedTerm?.displayName ?? ""}
        placeholder={editedTerm?.defaultName}
        maxLength={MAX_NAME_LENGTH}
        onSubmit={(name) => editedTerm && renameTerm(editedTerm, name)}
        onClose={() => setEditedTerm(undefined)}
      >
        <AppText variant="bodySmall" tone="muted">
          The default is “{editedTerm?.defaultName}”. Your name shows in pickers, search, card info
          and print. The titles of saved cards stay as they are.
        </AppText>
      </NameSheet>
    </>
  );
}
