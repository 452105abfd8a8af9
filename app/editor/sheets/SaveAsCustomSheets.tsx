import { useState, type ReactElement } from "react";

import { listCustomItems } from "@/app/custom-items/custom-item.util";
import { useApplyEdit, useEditorState, useSheetProps } from "@/app/editor/EditorContext";
import { NewCustomSheet } from "@/app/editor/sheets/NewCustomSheet";
import { useUpdateCustom } from "@/app/editor/use-update-custom";
import { ActionSheet, type SheetAction } from "@/component/modal/ActionSheet";
import { findSaveProblem } from "@/src/domain/customs/custom-items";
import { getCustomUsage, LIMIT_REACHED_MESSAGE } from "@/src/domain/customs/custom-limits";
import { CUSTOM_KINDS, type CustomKind } from "@/src/domain/customs/custom.types";
import { useCatalog } from "@/src/hooks/use-catalog";
import { useEntitlement } from "@/src/hooks/use-entitlement";
import type { EditorSheet } from "@/src/stores/editor.store";
import { showToast } from "@/src/stores/toast.store";

/** The kinds that hold one alignment for each formation. */
const ALIGNED_KINDS: CustomKind[] = ["front", "coverage"];

const KIND_DESCRIPTIONS: Record<CustomKind, string> = {
  formation: "Where the offense lines up.",
  front: "Where the defense lines up.",
  coverage: "The defense with its zones and lines.",
};

/** Saves part of the open card as a new custom, or as one more alignment of an existing one. */
export function SaveAsCustomSheets(): ReactElement {
  const catalog = useCatalog();
  const { customLimit } = useEntitlement();
  const card = useEditorState((state) => state.card);
  const showSheet = useEditorState((state) => state.showSheet);
  const applyEdit = useApplyEdit();
  const updateCustom = useUpdateCustom();
  const [kind, setKind] = useState<CustomKind>("formation");
  const formationName = catalog.getDisplayName("formation", card.formationId);
  const alignmentName = formationName ? `alignment against ${formationName}` : "default alignment";

  function handleChooseKind(chosenKind: CustomKind, sheet: EditorSheet): void {
    setKind(chosenKind);
    showSheet(sheet);
  }

  /** The card now shows that custom, so its info and later lineup changes use it. */
  function handleSaved(id: string): void {
    applyEdit((current) => ({ ...current, [`${kind}Id`]: id }));
  }

  async function handleUpdate(id: string): Promise<void> {
    if (!(await updateCustom(kind, id))) return;
    handleSaved(id);
    showToast({
      message: `Saved as the ${alignmentName} of “${catalog.getDisplayName(kind, id)}”.`,
    });
  }

  const newActions = CUSTOM_KINDS.map((newKind): SheetAction => {
    const { isAtLimit, label } = getCustomUsage(catalog, newKind, customLimit);
    const problem = isAtLimit ? LIMIT_REACHED_MESSAGE : findSaveProblem(newKind, card);
    const usage = Number.isFinite(customLimit) ? ` ${label} used.` : "";
    return {
      title: `Save ${newKind} as custom`,
      subtitle: problem ?? KIND_DESCRIPTIONS[newKind] + usage,
      icon: "add-circle-outline",
      isDisabled: problem !== undefined,
      onPress: () => handleChooseKind(newKind, "newCustom"),
    };
  });
  const existingActions = ALIGNED_KINDS.filter(
    (alignedKind) =>
      listCustomItems(catalog, alignedKind).length > 0 && !findSaveProblem(alignedKind, card),
  ).map((alignedKind): SheetAction => ({
    title: `Save onto a custom ${alignedKind}`,
    subtitle: `Sets its ${alignmentName}.`,
    icon: "layers-outline",
    onPress: () => handleChooseKind(alignedKind, "existingCustom"),
  }));
  const customActions = listCustomItems(catalog, kind).map(({ id, name }): SheetAction => ({
    title: name,
    icon: "bookmark-outline",
    onPress: () => void handleUpdate(id),
  }));

  return (
    <>
      <ActionSheet
        title="Save as custom"
        actions={[...newActions, ...existingActions]}
        {...useSheetProps("custom")}
      />
      <ActionSheet
        title={`Save onto a custom ${kind}`}
        actions={customActions}
        {...useSheetProps("existingCustom")}
      />
      <NewCustomSheet kind={kind} onSaved={handleSaved} />
    </>
  );
}
