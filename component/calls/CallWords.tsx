import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/component/AppText";
import { formatMeaning } from "@/component/calls/meaning-labels";
import { TONE_STYLES, type Tone } from "@/component/tone-styles";
import type { CallContext, CallWord } from "@/src/domain/play-calls/call.types";
import { describeMeaning } from "@/src/domain/play-calls/meanings";
import { normalizeText } from "@/src/utils/search.util";

function describeWord(word: CallWord, context: CallContext): { caption: string; tone: Tone } {
  if (!word.entry) return { caption: "Not understood", tone: "warning" };
  if (word.isConflicting) return { caption: "Not drawn", tone: "warning" };
  const { meaning } = word.entry;
  const { kindLabel, name } = describeMeaning(meaning, context);
  const isSpelledOut = normalizeText(name) === normalizeText(word.text);
  return { caption: isSpelledOut ? kindLabel : formatMeaning(meaning, context), tone: "neutral" };
}

type CallWordsProps = { words: CallWord[]; context: CallContext };

/** Each word of a call, above what it was taken as. */
export function CallWords({ words, context }: CallWordsProps): ReactElement {
  const shownWords = words.filter((word) => word.entry?.meaning.kind !== "versus");
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {shownWords.map((word, index) => {
        const { caption, tone } = describeWord(word, context);
        const { background, foreground } = TONE_STYLES[tone];
        return (
          <View
            key={index}
            accessible
            aria-label={`${word.text}, ${caption}`}
            className={`max-w-full rounded-lg px-2 py-1 ${background}`}
          >
            <AppText variant="labelSmall" numberOfLines={1}>
              {word.text}
            </AppText>
            <AppText variant="caption" tone={foreground} numberOfLines={1}>
              {caption}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
