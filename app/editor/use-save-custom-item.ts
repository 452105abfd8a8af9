import { useEditorStore } from "@/app/editor/EditorContext";
import { useUpdateCustom } from "@/app/editor/use-update-custom";
import { getCustomUsage, LIMIT_REACHED_MESSAGE } from "@/src/domain/customs/custom-limits";
import type { CustomItemRequest } from "@/src/domain/editor/custom-item-card";
import { useCatalog } from "@/src/hooks/use-catalog";
import { useEditGuard } from "@/src/hooks/use-edit-guard";
import { useEntitlement } from "@/src/hooks/use-entitlement";
import { showToast } from "@/src/stores/toast.store";

/** Returns a function that saves the item, or asks for a new item's name and resolves with `false`. */
export function useSaveCustomItem({ kind, itemId }: CustomItemRequest): () => Promise<boolean> {
  const store = useEditorStore();
  const catalog = useCatalog();
  const { customLimit } = useEntitlement();
  const guardEdit = useEditGuard();
  const updateCustom = useUpdateCustom();

  function findRefusalMessage(): string | undefined {
    const { card, lockedTeam } = store.getState();
    if (card.players.every((player) => player.team === lockedTeam)) {
      return `Add a player to this ${kind} first.`;
    }
    const { isAtLimit } = getCustomUsage(catalog, kind, customLimit);
    return itemId === undefined && isAtLimit ? LIMIT_REACHED_MESSAGE : undefined;
  }

  async function saveItem(): Promise<boolean> {
    const message = findRefusalMessage();
    if (message) {
      showToast({ tone: "danger", message });
      return false;
    }
    if (itemId === undefined) {
      store.getState().showSheet("newCustom");
      return false;
    }
    const isSaved = await updateCustom(kind, itemId);
    if (isSaved) store.getState().abandonChanges();
    return isSaved;
  }

  return async () => guardEdit(saveItem) ?? false;
}
