import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/component/AppText";
import { AliasSheet } from "@/component/calls/AliasSheet";
import { SpellingChips } from "@/component/calls/SpellingChips";
import type { TypedCall } from "@/component/calls/use-typed-call";
import { Chip } from "@/component/Chip";
import type { CallWord } from "@/src/domain/play-calls/call.types";
import { replaceWord } from "@/src/domain/play-calls/suggestions";
import { useEditGuard } from "@/src/hooks/use-edit-guard";

/** Each row searches the lexicon on every keystroke. A fixed word makes room for the next. */
const MAX_ROW_COUNT = 3;

type UnknownWordsProps = { typedCall: TypedCall; onChangeText: (text: string) => void };

/** One row per unknown word: its near spellings, and a chip that saves a meaning for it. */
export function UnknownWords({ typedCall, onChangeText }: UnknownWordsProps): ReactElement {
  const { text, call, context } = typedCall;
  const guardEdit = useEditGuard();
  const [editedWord, setEditedWord] = useState<CallWord>();
  const unknownWords = call.words.filter((word) => !word.entry).slice(0, MAX_ROW_COUNT);
  return (
    <>
      {unknownWords.map((word) => (
        <View key={word.start} className="flex-row flex-wrap items-center gap-1.5">
          <AppText variant="labelSmall" tone="warning" numberOfLines={1} className="max-w-32">
            “{word.text}”
          </AppText>
          <SpellingChips
            word={word}
            context={context}
            onSelect={(suggestion) => onChangeText(replaceWord(text, word, suggestion))}
          />
          <Chip
            role="button"
            isSelected={false}
            label="Pick meaning"
            onPress={() => guardEdit(() => setEditedWord(word))}
          />
        </View>
      ))}
      <AliasSheet word={editedWord} context={context} onClose={() => setEditedWord(undefined)} />
    </>
  );
}
