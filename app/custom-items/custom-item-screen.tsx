import { useState, type ReactElement } from "react";

import { findCustomItem, type CustomItem } from "@/app/custom-items/custom-item.util";
import { CustomItemDetail } from "@/app/custom-items/CustomItemDetail";
import { NotFoundView } from "@/component/NotFoundView";
import { useCatalog } from "@/src/hooks/use-catalog";
import type { RootScreenProps } from "@/src/types/navigation.types";

export function CustomItemScreen({ route }: RootScreenProps<"CustomItem">): ReactElement {
  const catalog = useCatalog();
  // Keeps a deleted item on screen while the route animates away.
  const [deletedItem, setDeletedItem] = useState<CustomItem>();
  const item = findCustomItem(catalog, route.params.itemId) ?? deletedItem;
  if (!item) return <NotFoundView subject="custom item" />;
  return <CustomItemDetail item={item} onDeleteStart={() => setDeletedItem(item)} />;
}
