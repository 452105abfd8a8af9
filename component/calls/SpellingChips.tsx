import { useMemo, type ReactElement } from "react";

import { Chip } from "@/component/Chip";
import type { CallContext, CallWord, Suggestion } from "@/src/domain/play-calls/call.types";
import { suggestSpellings } from "@/src/domain/play-calls/suggestions";

type SpellingChipsProps = {
  word: CallWord;
  context: CallContext;
  isOffered?: (suggestion: Suggestion) => boolean;
  onSelect: (suggestion: Suggestion) => void;
};

/** The near spellings of an unknown word. The parent lays the chips out. */
export function SpellingChips(props: SpellingChipsProps): ReactElement {
  const { word, context, isOffered = () => true, onSelect } = props;
  const suggestions = useMemo(() => suggestSpellings(word, context), [word, context]);
  return (
    <>
      {suggestions.filter(isOffered).map((suggestion) => (
        <Chip
          key={suggestion.text}
          role="button"
          isSelected
          label={`${suggestion.text}?`}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </>
  );
}
