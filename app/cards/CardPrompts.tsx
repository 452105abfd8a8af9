import type { ReactElement } from "react";

import { AddToCollectionSheet } from "@/app/cards/AddToCollectionSheet";
import { describeCards, type CardActions } from "@/app/cards/use-card-actions";
import { COLLECTION_LABELS } from "@/component/library/collection-labels";
import { ListRow } from "@/component/ListRow";
import { ListSection } from "@/component/ListSection";
import { ActionSheet } from "@/component/modal/ActionSheet";
import { Dialog } from "@/component/modal/Dialog";
import { NameSheet } from "@/component/modal/NameSheet";
import { MAX_NAME_LENGTH } from "@/src/generated/limits.gen";
import { useDocumentStore } from "@/src/hooks/use-documents";
import { formatCount } from "@/src/utils/format.util";

const MAX_LISTED_COLLECTIONS = 5;

type CardPromptsProps = { actions: CardActions; onAdded: () => void };

/** The sheets and dialogs of the card actions. */
export function CardPrompts({ actions, onAdded }: CardPromptsProps): ReactElement {
  const { prompt, closePrompt } = actions;
  const store = useDocumentStore();
  const menuCard = prompt?.type === "menu" ? prompt.card : undefined;
  const renamedCard = prompt?.type === "rename" ? prompt.card : undefined;
  return (
    <>
      <ActionSheet
        isVisible={menuCard !== undefined}
        title={menuCard?.name ?? ""}
        actions={menuCard ? actions.getMenuActions(menuCard) : []}
        onClose={closePrompt}
      />
      <NameSheet
        isVisible={renamedCard !== undefined}
        title="Rename card"
        initialName={renamedCard?.name ?? ""}
        maxLength={MAX_NAME_LENGTH}
        onSubmit={async (name) => {
          if (renamedCard)
            await store.updateDocument("card", renamedCard.id, (card) => ({ ...card, name }));
        }}
        onClose={closePrompt}
      />
      {(["script", "playbook"] as const).map((kind) => (
        <AddToCollectionSheet
          key={kind}
          kind={kind}
          request={prompt?.type === "add" && prompt.kind === kind ? prompt : undefined}
          onAdded={onAdded}
          onClose={closePrompt}
        />
      ))}
      <DeleteCardsDialog actions={actions} />
    </>
  );
}

function DeleteCardsDialog({ actions }: { actions: CardActions }): ReactElement {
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
