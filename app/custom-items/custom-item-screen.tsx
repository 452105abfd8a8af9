import { useState, type ReactElement } from "react";

import { findCustomItem, type CustomItem } from "@/app/custom-items/custom-item.util";
import { CustomItemDetail } from "@/app/custom-items/CustomItemDetail";
import { Header } from "@/component/Header";
import { NotFoundView } from "@/component/NotFoundView";
import { Screen } from "@/component/Screen";
import { Skeleton } from "@/component/Skeleton";
import { useCatalog } from "@/src/hooks/use-catalog";
import { useIsFirstSyncLoading } from "@/src/hooks/use-first-sync";
import type { RootScreenProps } from "@/src/types/navigation.types";

export function CustomItemScreen({
  navigation,
  route,
}: RootScreenProps<"CustomItem">): ReactElement {
  const catalog = useCatalog();
  const isFirstSyncLoading = useIsFirstSyncLoading();
  // Keeps a deleted item on screen while the route animates away.
  const [deletedItem, setDeletedItem] = useState<CustomItem>();
  const item = findCustomItem(catalog, route.params.itemId) ?? deletedItem;
  if (!item && isFirstSyncLoading) {
    return (
      <Screen header={<Header title="Custom Item" onBack={navigation.goBack} />}>
        <Skeleton shape="tiles" />
      </Screen>
    );
  }
  if (!item) return <NotFoundView subject="custom item" />;
  return <CustomItemDetail item={item} onDeleteStart={() => setDeletedItem(item)} />;
}
