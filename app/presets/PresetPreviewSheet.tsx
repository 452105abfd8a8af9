import { useMemo, useState, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/component/AppText";
import { Button } from "@/component/Button";
import { CardDiagram } from "@/component/card/CardDiagram";
import { Sheet } from "@/component/modal/Sheet";
import { Panel } from "@/component/Panel";
import { StatusPill } from "@/component/StatusPill";
import { getCardInfo } from "@/src/domain/card/card-info";
import { flipCard } from "@/src/domain/card/flip-card";
import { buildPresetCard, type PresetCard } from "@/src/domain/presets/preset-cards";
import { useCatalog } from "@/src/hooks/use-catalog";
import { useEditGuard } from "@/src/hooks/use-edit-guard";
import { useOpenNewCard } from "@/src/hooks/use-open-new-card";
import { useSettings } from "@/src/hooks/use-settings";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

const PORTRAIT_ASPECT_RATIO = 6 / 5;

type PresetPreviewSheetProps = { preset: PresetCard; onHidden: () => void };

/** Opens when it mounts. "Use" opens the editor on a copy, once the sheet has closed. */
export function PresetPreviewSheet({ preset, onHidden }: PresetPreviewSheetProps): ReactElement {
  const catalog = useCatalog();
  const { defaultFieldOptions } = useSettings();
  const openNewCard = useOpenNewCard();
  const guardEdit = useEditGuard();
  const { isLandscape, isWide } = useWindowLayout();
  const [outcome, setOutcome] = useState<"closed" | "used">();
  const [isFlipped, setIsFlipped] = useState(false);
  const [measuredAspectRatio, setMeasuredAspectRatio] = useState<number>();

  const card = useMemo(() => {
    const content = { ...buildPresetCard(preset, catalog), fieldOptions: defaultFieldOptions };
    return isFlipped ? flipCard(content) : content;
  }, [preset, catalog, defaultFieldOptions, isFlipped]);

  function handleHidden(): void {
    onHidden();
    if (outcome === "used") void guardEdit(() => openNewCard(card));
  }

  const cardInfo = getCardInfo(card, catalog);
  const tags = card.tags.filter((tag) => !cardInfo.includes(tag));
  // A side sheet and a dialog have a fixed height, which the diagram fills.
  const hasFixedHeight = isLandscape || isWide;
  return (
    <Sheet
      isVisible={outcome === undefined}
      title={card.name}
      layout={hasFixedHeight ? "list" : "menu"}
      onClose={() => setOutcome("closed")}
      onHidden={handleHidden}
      footer={
        <>
          <Button
            variant="secondary"
            icon="swap-horizontal"
            label="Flip"
            onPress={() => setIsFlipped(!isFlipped)}
          />
          <Button label="Use" onPress={() => setOutcome("used")} className="flex-1" />
        </>
      }
    >
      <View className={`gap-2 px-4 ${hasFixedHeight ? "flex-1 pb-3" : ""}`}>
        <View className="flex-row flex-wrap items-center gap-1.5">
          <AppText variant="bodySmall" tone="secondary" className="grow">
            {cardInfo}
          </AppText>
          {tags.map((tag) => (
            <StatusPill key={tag} label={tag} />
          ))}
        </View>
        <Panel
          className={hasFixedHeight ? "flex-1" : ""}
          onLayout={({ nativeEvent: { layout } }) => {
            if (layout.height > 0) setMeasuredAspectRatio(layout.width / layout.height);
          }}
        >
          <CardDiagram
            drawing={card}
            aspectRatio={hasFixedHeight ? measuredAspectRatio : PORTRAIT_ASPECT_RATIO}
            accessibilityLabel={`Preview of ${card.name}`}
          />
        </Panel>
      </View>
    </Sheet>
  );
}
