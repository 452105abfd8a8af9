import type { ReactElement } from "react";

import { describeCards, type CardActions } from "@/app/cards/use-card-actions";
import { COLLECTION_LABELS } from "@/component/library/collection-labels";
import { ListRow } from "@/component/ListRow";
import { ListSection } from "@/component/ListSection";
import { Dialog } from "@/component/modal/Dialog";
import { formatCount } from "@/src/utils/format.util";

const MAX_LISTED_COLLECTIONS = 5;

/** Confirms the deletion of cards that scripts or playbooks use, and names those. */
export function DeleteCardsDialog({ actions }: { actions: CardActions }): ReactElement {
  const { prompt, closePrompt, deleteCards } = actions;
  const { cards = [], collections = [] } = prompt?.type === "delete" ? prompt : {};
  const otherNames = collections.slice(MAX_LISTED_COLLECTIONS).map(({ name }) => name);

  function handleDelete(): void {
    closePrompt();
    void deleteCards(cards);
  }

  return (
    <Dialog
      isVisible={prompt?.type === "delete"}
      tone="danger"
      icon="trash-outline"
      title={`Delete ${describeCards(cards)}?`}
      message={`${cards.length === 1 ? "It" : "They"} will also be removed from:`}
      onClose={closePrompt}
      actions={[
        {
          label: cards.length === 1 ? "Delete card" : "Delete cards",
          variant: "danger",
          onPress: handleDelete,
        },
        { label: "Cancel", variant: "secondary", onPress: closePrompt },
      ]}
    >
      <ListSection footnote="Restoring a card from Recently deleted puts it back everywhere.">
        {collections.slice(0, MAX_LISTED_COLLECTIONS).map(({ id, kind, name }) => (
          <ListRow
            key={id}
            icon={COLLECTION_LABELS[kind].icon}
            title={name}
            subtitle={COLLECTION_LABELS[kind].title}
          />
        ))}
        {otherNames.length > 0 && (
          <ListRow
            icon="ellipsis-horizontal"
            title={formatCount(otherNames.length, "other")}
            subtitle={otherNames.join(", ")}
          />
        )}
      </ListSection>
    </Dialog>
  );
}
