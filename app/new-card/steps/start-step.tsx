import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { StepProps } from "@/app/new-card/step.types";
import { START_LABELS } from "@/app/new-card/wizard-labels";
import { LineupDiagram } from "@/component/lineup/LineupDiagram";
import { ListRow } from "@/component/ListRow";
import { ListSection } from "@/component/ListSection";
import { ScrollContent } from "@/component/ScrollContent";
import { ThumbnailTile } from "@/component/ThumbnailTile";
import { CARD_STARTS } from "@/src/domain/new-card/wizard-flow";
import { useWindowLayout } from "@/src/hooks/use-window-layout";
import type { CardRequest } from "@/src/types/card.types";
import type { CardStart } from "@/src/types/new-card.types";

const START_TILES: Record<CardStart, { detail: string; preview: CardRequest }> = {
  offense: {
    detail: "Formation and play",
    preview: { side: "offense", formationId: "trips", conceptId: "flood" },
  },
  defense: {
    detail: "Front and pressure",
    preview: { side: "defense", formationId: "i-tight", frontId: "4-3-over" },
  },
  coverage: {
    detail: "Zones and man calls",
    preview: {
      side: "defense",
      formationId: "doubles",
      frontId: "nickel-over",
      coverageId: "cover-3-sky",
    },
  },
  special: { detail: "Kicks and returns", preview: { side: "special", conceptId: "kickoff-deep" } },
};

export function StartStep({ onChoose }: StepProps): ReactElement {
  const navigation = useNavigation();
  const { isShort, isWide } = useWindowLayout();
  return (
    <ScrollContent>
      <View className="-m-1 flex-row flex-wrap">
        {CARD_STARTS.map((start) => (
          <View key={start} className={`p-1 ${isShort ? "w-1/4" : "w-1/2"}`}>
            <ThumbnailTile
              title={START_LABELS[start]}
              detail={START_TILES[start].detail}
              onPress={() => onChoose({ start })}
            >
              <LineupDiagram request={START_TILES[start].preview} aspectRatio={isWide ? 2 : 1.4} />
            </ThumbnailTile>
          </View>
        ))}
      </View>
      <ListSection title="Or start from a finished card">
        <ListRow
          icon="albums-outline"
          title="Browse preset cards"
          subtitle="More than 1,000 plays, ready to use and change"
          onPress={() => navigation.navigate("Presets")}
        />
      </ListSection>
    </ScrollContent>
  );
}
