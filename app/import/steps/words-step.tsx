import { useMemo, useState, type ReactElement } from "react";
import { View } from "react-native";

import type { StepProps } from "@/app/import/step.types";
import { StepList } from "@/app/import/StepList";
import { StepScreen } from "@/app/import/StepScreen";
import { VocabularyRow } from "@/app/import/VocabularyRow";
import { listUnknownIds, listWordItems, type WordListItem } from "@/app/import/word-sections";
import { AppText } from "@/component/AppText";
import { Banner } from "@/component/Banner";
import { AliasSheet } from "@/component/calls/AliasSheet";
import { EmptyState } from "@/component/EmptyState";
import type { VocabularyEntry } from "@/src/domain/play-calls/import/import.types";
import { listVocabulary } from "@/src/domain/play-calls/import/vocabulary";
import { createAlias } from "@/src/domain/play-calls/term-aliases";
import { useDocumentStore } from "@/src/hooks/use-documents";
import { useEditGuard } from "@/src/hooks/use-edit-guard";
import { useSaveChange } from "@/src/hooks/use-save-change";
import { formatCount } from "@/src/utils/format.util";

export function WordsStep({ results, context }: StepProps): ReactElement {
  const store = useDocumentStore();
  const saveChange = useSaveChange();
  const guardEdit = useEditGuard();
  const rows = results.getRows();
  const entries = useMemo(() => listVocabulary(rows), [rows]);
  const [initialUnknownIds] = useState(() => listUnknownIds(entries));
  const [editedEntry, setEditedEntry] = useState<VocabularyEntry>();
  const items = useMemo(
    () => listWordItems(entries, initialUnknownIds),
    [entries, initialUnknownIds],
  );
  const unknownCount = listUnknownIds(entries).length;

  function renderRow(item: WordListItem): ReactElement {
    if (item.type === "heading") {
      return (
        <View className="px-1 pt-2">
          <AppText role="heading" variant="heading">
            {item.title}
          </AppText>
          <AppText variant="bodySmall" tone="secondary">
            {item.message}
          </AppText>
        </View>
      );
    }
    const { entry } = item;
    return (
      <VocabularyRow
        entry={entry}
        context={context}
        onEdit={() => guardEdit(() => setEditedEntry(entry))}
        onAnswer={(target) =>
          void saveChange(() => store.saveDocument(createAlias(entry.word, target)))
        }
      />
    );
  }

  return (
    <StepScreen
      summary={unknownCount > 0 ? `${formatCount(unknownCount, "word")} to answer` : "All known"}
      button={{ label: unknownCount > 0 ? "Skip the rest" : "Continue" }}
    >
      {entries.length === 0 ? (
        <EmptyState
          icon="chatbox-ellipses-outline"
          title="No words to review"
          message="If these rows should have calls, go back and check the columns and the filters."
        />
      ) : (
        <StepList
          items={items}
          renderRow={renderRow}
          getItemType={(item) => item.type}
          header={
            initialUnknownIds.length === 0 ? (
              <Banner tone="success" message="Chalkdeck knows every word in these rows." />
            ) : undefined
          }
        />
      )}
      <AliasSheet
        word={editedEntry?.word}
        meaning={editedEntry?.meaning}
        context={context}
        onClose={() => setEditedEntry(undefined)}
      />
    </StepScreen>
  );
}
