import { useCallback, useMemo, useState } from "react";

import type { PracticeView } from "@/src/domain/practice/practice-diagram";

export type PracticeViewState = {
  view: PracticeView;
  isPlaybackShown: boolean;
  setIsPlaybackShown: (isShown: boolean) => void;
  toggleFlip: () => void;
  toggleScoutDefense: () => void;
  toggleSevenOnSeven: () => void;
};

/** The flip and the playback last for one rep: they end when `entryId` changes. */
export function usePracticeView(entryId: string): PracticeViewState {
  const [isScoutDefense, setIsScoutDefense] = useState(false);
  const [isSevenOnSeven, setIsSevenOnSeven] = useState(false);
  const initialRep = { entryId, isFlipped: false, isPlaybackShown: false };
  const [rep, setRep] = useState(initialRep);
  if (rep.entryId !== entryId) setRep(initialRep);

  const { isFlipped, isPlaybackShown } = rep;
  const view = useMemo(
    () => ({ isFlipped, isScoutDefense, isSevenOnSeven }),
    [isFlipped, isScoutDefense, isSevenOnSeven],
  );
  const setIsPlaybackShown = useCallback(
    (isShown: boolean) => setRep((current) => ({ ...current, isPlaybackShown: isShown })),
    [],
  );
  return {
    view,
    isPlaybackShown,
    setIsPlaybackShown,
    toggleFlip: () => setRep({ ...rep, isFlipped: !isFlipped }),
    toggleScoutDefense: () => setIsScoutDefense(!isScoutDefense),
    toggleSevenOnSeven: () => setIsSevenOnSeven(!isSevenOnSeven),
  };
}
