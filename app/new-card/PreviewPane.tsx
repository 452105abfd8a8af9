import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { CardPreview } from "@/app/new-card/CardPreview";
import { AppText } from "@/component/AppText";
import { EmptyState } from "@/component/EmptyState";
import type { CardContent } from "@/src/types/card.types";

/** The card so far, beside the grid on a wide window. */
export function PreviewPane({ card }: { card: CardContent | undefined }): ReactElement {
  return (
    <View className="w-[36%] border-l border-border bg-paper">
      {card ? (
        <ScrollView contentContainerClassName="gap-2 p-4">
          <AppText role="heading" variant="labelSmall" tone="secondary">
            Your card
          </AppText>
          <CardPreview card={card} />
          <AppText variant="caption" tone="muted">
            You can move every player and redraw every line in the editor.
          </AppText>
        </ScrollView>
      ) : (
        <EmptyState
          icon="american-football-outline"
          title="Your card"
          message="It shows here as you pick."
        />
      )}
    </View>
  );
}
