import { useMemo, type ReactElement } from "react";
import { View } from "react-native";

import type { CustomItem } from "@/app/custom-items/custom-item.util";
import { AppText } from "@/component/AppText";
import { CardDiagram } from "@/component/card/CardDiagram";
import { Panel } from "@/component/Panel";
import { createCard } from "@/src/domain/card/create-card";
import { getItemPreview } from "@/src/domain/catalog/item-preview";
import { useCatalog } from "@/src/hooks/use-catalog";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

type ItemPreviewProps = { item: CustomItem; title: string };

export function ItemPreview({ item: { kind, id, name }, title }: ItemPreviewProps): ReactElement {
  const catalog = useCatalog();
  const { isLandscape, isShort } = useWindowLayout();
  const landscapeAspectRatio = isShort ? 4 : 2.5;
  const card = useMemo(
    () => createCard(getItemPreview(catalog, kind, id), catalog),
    [catalog, kind, id],
  );
  return (
    <View className="gap-2">
      <AppText role="heading" variant="labelSmall" tone="secondary">
        {title}
      </AppText>
      <Panel>
        <CardDiagram
          drawing={card}
          aspectRatio={isLandscape ? landscapeAspectRatio : undefined}
          accessibilityLabel={`Preview of ${name}`}
        />
      </Panel>
    </View>
  );
}
