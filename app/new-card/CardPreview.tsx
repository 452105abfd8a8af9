import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/component/AppText";
import { CardDiagram } from "@/component/card/CardDiagram";
import { Panel } from "@/component/Panel";
import { getCardInfo } from "@/src/domain/card/card-info";
import { useCatalog } from "@/src/hooks/use-catalog";
import type { CardContent } from "@/src/types/card.types";

/** A card that is not saved yet, drawn in full with its name and card info. */
export function CardPreview({ card }: { card: CardContent }): ReactElement {
  const cardInfo = getCardInfo(card, useCatalog());
  return (
    <Panel>
      <View className="border-b border-border px-3 py-2">
        <AppText variant="cardTitle" numberOfLines={2}>
          {card.name}
        </AppText>
        {cardInfo !== "" && cardInfo !== card.name && (
          <AppText variant="caption" tone="secondary" numberOfLines={2}>
            {cardInfo}
          </AppText>
        )}
      </View>
      <CardDiagram
        drawing={card}
        aspectRatio={4 / 3}
        accessibilityLabel={`Preview of ${card.name}`}
      />
    </Panel>
  );
}
