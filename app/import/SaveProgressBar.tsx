import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore, type StoreApi } from "zustand";

import { AppText } from "@/component/AppText";
import { ProgressBar } from "@/component/ProgressBar";
import type { SaveProgress } from "@/src/services/storage/document-writer";
import { formatCount } from "@/src/utils/format.util";

/** The part of the bar that drawing fills, which is about its part of the time. */
const DRAWING_SHARE = 0.8;

type SaveProgressBarProps = { progressStore: StoreApi<SaveProgress>; cardCount: number };

export function SaveProgressBar({ progressStore, cardCount }: SaveProgressBarProps): ReactElement {
  const { phase, completedCount } = useStore(progressStore);
  const isDrawing = phase === "preparing";
  // The script is saved after the cards, as one more document.
  const phaseRatio = completedCount / (cardCount + 1);
  const ratio = isDrawing
    ? DRAWING_SHARE * phaseRatio
    : DRAWING_SHARE + (1 - DRAWING_SHARE) * phaseRatio;
  return (
    <View className="gap-1.5 pb-2">
      <AppText variant="bodySmall" tone="secondary">
        {isDrawing && cardCount > 0
          ? `Drawing ${completedCount.toLocaleString("en-US")} of ${formatCount(cardCount, "card")}`
          : "Saving the script…"}
      </AppText>
      <ProgressBar label="Creating the script" value={ratio} maximum={1} />
    </View>
  );
}
