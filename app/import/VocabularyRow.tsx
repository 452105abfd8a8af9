import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/component/AppText";
import { SpellingChips } from "@/component/calls/SpellingChips";
import { WordRow } from "@/component/calls/WordRow";
import { Chip } from "@/component/Chip";
import { Icon } from "@/component/Icon";
import { IconButton } from "@/component/IconButton";
import { Panel } from "@/component/Panel";
import type { AliasTarget, CallContext, Meaning } from "@/src/domain/play-calls/call.types";
import type { VocabularyEntry } from "@/src/domain/play-calls/import/import.types";
import { COLUMN_KIND_LABELS, toAliasTarget } from "@/src/domain/play-calls/term-aliases";
import { formatCount } from "@/src/utils/format.util";

type VocabularyRowProps = {
  entry: VocabularyEntry;
  context: CallContext;
  onAnswer: (target: AliasTarget) => void;
  onEdit: () => void;
};

/** A word to review. An unknown one offers quick answers, and a recognized one a confirmation. */
export function VocabularyRow(props: VocabularyRowProps): ReactElement {
  const { entry, context, onAnswer, onEdit } = props;
  const { word, meaning, columnKind, rowCount, exampleRow } = entry;

  function answerWithMeaning(chosenMeaning: Meaning): void {
    const target = toAliasTarget(chosenMeaning);
    if (target) onAnswer(target);
  }

  function renderConfirmation(): ReactElement | undefined {
    if (!meaning || !toAliasTarget(meaning)) return undefined;
    return entry.isAnswered ? (
      <View accessible role="img" aria-label={`${word.text} is confirmed`} className="p-2">
        <Icon name="checkmark-circle" size={28} color="success" />
      </View>
    ) : (
      <IconButton
        icon="checkmark-circle-outline"
        color="primary"
        label={`Confirm ${word.text}`}
        onPress={() => answerWithMeaning(meaning)}
      />
    );
  }

  return (
    <Panel>
      <WordRow
        text={word.text}
        meaning={meaning}
        detail={`${formatCount(rowCount, "row")} · ${COLUMN_KIND_LABELS[columnKind]}`}
        context={context}
        trailing={renderConfirmation()}
        onPress={onEdit}
      />
      {!meaning && (
        <View className="gap-2 px-2.5 pb-3">
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            Row {exampleRow.rowNumber}: {exampleRow.call.name}
          </AppText>
          <View className="flex-row flex-wrap gap-1.5">
            <SpellingChips
              word={word}
              context={context}
              isOffered={(suggestion) => toAliasTarget(suggestion.meaning) !== undefined}
              onSelect={(suggestion) => answerWithMeaning(suggestion.meaning)}
            />
            <Chip role="button" isSelected={false} label="Pick meaning" onPress={onEdit} />
            <Chip
              role="button"
              isSelected={false}
              label="Ignore"
              onPress={() => onAnswer({ targetKind: "ignored" })}
            />
          </View>
        </View>
      )}
    </Panel>
  );
}
