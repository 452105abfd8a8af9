import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import {
  listCustomItems,
  listItemAlignments,
  type CustomItem,
} from "@/app/custom-items/custom-item.util";
import { UsagePanel } from "@/app/custom-items/UsagePanel";
import { EmptyState } from "@/component/EmptyState";
import { OFFENSE_ASPECT_RATIO } from "@/component/lineup/FormationGrid";
import { LineupDiagram } from "@/component/lineup/LineupDiagram";
import { Skeleton } from "@/component/Skeleton";
import { ThumbnailTile } from "@/component/ThumbnailTile";
import { TileGrid } from "@/component/TileGrid";
import { describeItem } from "@/src/domain/catalog/item-descriptions";
import { getItemPreview } from "@/src/domain/catalog/item-preview";
import type { CustomKind } from "@/src/domain/customs/custom.types";
import { useCatalog } from "@/src/hooks/use-catalog";
import { useEntitlement } from "@/src/hooks/use-entitlement";
import { useIsFirstSyncLoading } from "@/src/hooks/use-first-sync";
import { formatCount } from "@/src/utils/format.util";

export function CustomItemGrid({ kind }: { kind: CustomKind }): ReactElement {
  const navigation = useNavigation();
  const catalog = useCatalog();
  const { customLimit } = useEntitlement();
  const isFirstSyncLoading = useIsFirstSyncLoading();
  const items = listCustomItems(catalog, kind);

  function getDetail(item: CustomItem): string {
    if (kind === "formation") return describeItem(catalog, kind, item.id);
    const alignmentCount = listItemAlignments(catalog, item.id).length;
    return alignmentCount > 0 ? formatCount(alignmentCount, "alignment") : "Default alignment only";
  }

  if (items.length === 0 && isFirstSyncLoading) return <Skeleton shape="tiles" />;
  if (items.length === 0) {
    return (
      <ScrollView contentContainerClassName="grow">
        {/* Without a focusable child, a keyboard cannot scroll to the rest of the message. */}
        <View tabIndex={0} className="px-4">
          <UsagePanel kind={kind} />
        </View>
        <EmptyState
          icon="construct-outline"
          title={`No custom ${kind}s yet`}
          message={
            customLimit > 0
              ? `Draw a ${kind} once, then pick it for any card, like a preset.`
              : `The State, National and World plans let you draw a ${kind} once and pick it for any card.`
          }
        />
      </ScrollView>
    );
  }
  return (
    <TileGrid
      items={items}
      resetKey={kind}
      getKey={(item) => item.id}
      header={
        <View className="px-1 pb-2">
          <UsagePanel kind={kind} />
        </View>
      }
      renderTile={(item) => (
        <ThumbnailTile
          title={item.name}
          detail={getDetail(item)}
          onPress={() => navigation.navigate("CustomItem", { itemId: item.id })}
        >
          <LineupDiagram
            request={getItemPreview(catalog, kind, item.id)}
            aspectRatio={kind === "formation" ? OFFENSE_ASPECT_RATIO : undefined}
          />
        </ThumbnailTile>
      )}
    />
  );
}
