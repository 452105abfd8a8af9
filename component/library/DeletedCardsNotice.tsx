import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { Banner } from "@/component/Banner";
import { Dialog } from "@/component/modal/Dialog";
import { getCollectionCardIds, type Collection } from "@/src/domain/library/collections";
import { useDeletedDocuments, useDocumentStore } from "@/src/hooks/use-documents";
import { useSaveChange } from "@/src/hooks/use-save-change";
import { formatCount, formatNameList } from "@/src/utils/format.util";

type DeletedCardsNoticeProps = {
  collection: Collection;
  /** Drops the hidden entries of `cardIds` from the stored document. */
  onRemove: (cardIds: string[]) => Promise<unknown>;
};

/** Reports the deleted cards that `collection` hides, until they are restored or left out. */
export function DeletedCardsNotice(props: DeletedCardsNoticeProps): ReactElement {
  const { collection, onRemove } = props;
  const store = useDocumentStore();
  const saveChange = useSaveChange();
  const [isReviewing, setIsReviewing] = useState(false);
  const cardIds = new Set(getCollectionCardIds(collection));
  const deletedCards = useDeletedDocuments("card").data?.filter(({ id }) => cardIds.has(id)) ?? [];
  const deletedIds = deletedCards.map(({ id }) => id);
  const isSingle = deletedCards.length === 1;
  const pronoun = isSingle ? "it" : "them";
  const summary = `${formatCount(deletedCards.length, "deleted card")} ${isSingle ? "was" : "were"} removed from this ${collection.kind}.`;

  function resolveNotice(save: (cardIds: string[]) => Promise<unknown>): void {
    setIsReviewing(false);
    void saveChange(() => save(deletedIds));
  }

  return (
    <>
      {deletedCards.length > 0 && (
        <View className="w-full max-w-3xl self-center px-4 pt-3">
          <Banner
            tone="warning"
            message={summary}
            action={{ label: "Review", onPress: () => setIsReviewing(true) }}
          />
        </View>
      )}
      <Dialog
        isVisible={isReviewing}
        tone="warning"
        icon="trash-outline"
        title={isSingle ? "Bring this card back?" : "Bring these cards back?"}
        message={`You deleted ${formatNameList(deletedCards.map(({ name }) => name ?? ""))}. Restoring puts ${pronoun} back in your cards and in every script and playbook.`}
        onClose={() => setIsReviewing(false)}
        actions={[
          { label: "Restore", onPress: () => resolveNotice(store.restoreDocuments) },
          {
            label: `Leave ${pronoun} out`,
            variant: "secondary",
            onPress: () => resolveNotice(onRemove),
          },
          { label: "Not now", variant: "text", onPress: () => setIsReviewing(false) },
        ]}
      />
    </>
  );
}
