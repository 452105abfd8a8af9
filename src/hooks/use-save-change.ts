import { CapacityError } from "@/src/domain/library/capacity-error";
import { useEditGuard } from "@/src/hooks/use-edit-guard";
import { getErrorMessage } from "@/src/services/error-messages";
import { showToast } from "@/src/stores/toast.store";

type SaveChange = (save: () => Promise<unknown>) => Promise<boolean>;

type UndoableChange = {
  message: string;
  save: () => Promise<unknown>;
  undo: () => Promise<unknown>;
};

export function getSaveErrorMessage(error: unknown): string {
  return error instanceof CapacityError ? error.message : getErrorMessage(error);
}

/**
 * Returns a function that runs a write and resolves true once it is saved. Without a plan it opens
 * the paywall, and after a failure it shows a toast; both resolve false.
 */
export function useSaveChange(): SaveChange {
  const guardEdit = useEditGuard();
  return async (save) => {
    try {
      const pendingSave = guardEdit(save);
      await pendingSave;
      return pendingSave !== undefined;
    } catch (error) {
      showToast({ tone: "danger", message: getSaveErrorMessage(error) });
      return false;
    }
  };
}

/** Like `useSaveChange`, and then shows `message` with an Undo button that runs `undo`. */
export function useUndoableChange(): (change: UndoableChange) => Promise<boolean> {
  const saveChange = useSaveChange();
  return async ({ message, save, undo }) => {
    const isSaved = await saveChange(save);
    if (isSaved) {
      showToast({ message, action: { label: "Undo", onPress: () => void saveChange(undo) } });
    }
    return isSaved;
  };
}
