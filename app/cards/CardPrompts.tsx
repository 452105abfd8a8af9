import type { ReactElement } from "react";

import { AddToCollectionSheet } from "@/app/cards/AddToCollectionSheet";
import { DeleteCardsDialog } from "@/app/cards/DeleteCardsDialog";
import type { CardActions } from "@/app/cards/use-card-actions";
import { ActionSheet } from "@/component/modal/ActionSheet";
import { NameSheet } from "@/component/modal/NameSheet";
import { MAX_NAME_LENGTH } from "@/src/generated/limits.gen";
import { useDocumentStore } from "@/src/hooks/use-documents";

type CardPromptsProps = { actions: CardActions; onAdded: () => void };

/** The sheets and dialogs of the card actions. */
export function CardPrompts({ actions, onAdded }: CardPromptsProps): ReactElement {
  const { prompt, closePrompt } = actions;
  const store = useDocumentStore();
  const menuCard = prompt?.type === "menu" ? prompt.card : undefined;
  const renamedCard = prompt?.type === "rename" ? prompt.card : undefined;

  async function renameCard(name: string): Promise<void> {
    if (!renamedCard) return;
    await store.updateDocument("card", renamedCard.id, (card) => ({ ...card, name }));
  }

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
        onSubmit={renameCard}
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
