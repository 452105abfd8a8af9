import { useMemo, type ReactElement } from "react";
import { View } from "react-native";

import type { CustomItem } from "@/app/custom-items/custom-item.util";
import { AppText } from "@/component/AppText";
import { CardDiagram } from "@/component/card/CardDiagram";
import { Panel } from "@/component/Panel";
import { createCard } from "@/src/domain/card/create-card";
import { describeItem } from "@/src/domain/catalog/item-descriptions";
import { getItemPreview } from "@/src/domain/catalog/item-preview";
import { useCatalog } from "@/src/hooks/use-catalog";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

/** Keeps the preview from filling a wide window. A short one shows it in a column of its own. */
const WIDE_ASPECT_RATIO = 2.5;

export function ItemPreview({ item: { kind, id, name } }: { item: CustomItem }): ReactElement {
  const catalog = useCatalog();
  const { isLandscape, isShort } = useWindowLayout();
  const card = useMemo(
    () => createCard(getItemPreview(catalog, kind, id), catalog),
    [catalog, kind, id],
  );
  return (
    <View className="gap-2">
      <AppText role="heading" variant="labelSmall" tone="secondary">
        {kind === "formation" ? describeItem(catalog, kind, id) : "Default alignment"}
      </AppText>
      <Panel>
        <CardDiagram
          drawing={card}
          aspectRatio={isLandscape && !isShort ? WIDE_ASPECT_RATIO : undefined}
          accessibilityLabel={`Preview of ${name}`}
        />
      </Panel>
    </View>
  );
}
