import type { ReactElement } from "react";
import { View } from "react-native";

import { DeletedCardsNotice } from "@/component/library/DeletedCardsNotice";
import { StatusBanners } from "@/component/StatusBanners";
import type { Collection } from "@/src/domain/library/collections";

type CollectionNoticesProps = {
  collection: Collection;
  onRemoveCards: (cardIds: string[]) => Promise<unknown>;
};

/** The banners above the rows of a script or playbook. */
export function CollectionNotices(props: CollectionNoticesProps): ReactElement {
  return (
    <>
      <View className="w-full max-w-3xl self-center">
        <StatusBanners />
      </View>
      <DeletedCardsNotice collection={props.collection} onRemove={props.onRemoveCards} />
    </>
  );
}
