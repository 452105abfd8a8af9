import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { AlignmentGrid } from "@/app/custom-items/AlignmentGrid";
import type { CustomItem } from "@/app/custom-items/custom-item.util";
import { CustomItemFooter } from "@/app/custom-items/CustomItemFooter";
import { DeleteDialog } from "@/app/custom-items/DeleteDialog";
import { FormationSummary } from "@/app/custom-items/FormationSummary";
import { ItemPreview } from "@/app/custom-items/ItemPreview";
import {
  LineupStepsSheet,
  type LineupIds,
  type LineupSteps,
} from "@/app/custom-items/LineupStepsSheet";
import { useCustomItemActions } from "@/app/custom-items/use-custom-item-actions";
import { Header } from "@/component/Header";
import { HeaderButton } from "@/component/HeaderButton";
import { NameSheet } from "@/component/modal/NameSheet";
import { Screen } from "@/component/Screen";
import { getItemPreview } from "@/src/domain/catalog/item-preview";
import { MAX_NAME_LENGTH } from "@/src/generated/limits.gen";
import { useCatalog } from "@/src/hooks/use-catalog";
import { useEditGuard } from "@/src/hooks/use-edit-guard";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

const FORMATION_STEP = { key: "formationId", title: "Align to which formation?" } as const;
const ALIGNMENT_STEPS: Record<"front" | "coverage", LineupSteps> = {
  front: [FORMATION_STEP],
  coverage: [FORMATION_STEP, { key: "frontId", title: "Behind which front?" }],
};

type OpenModal = "rename" | "confirmDelete" | "addAlignment";

type CustomItemDetailProps = { item: CustomItem; onDeleteStart: () => void };

export function CustomItemDetail({ item, onDeleteStart }: CustomItemDetailProps): ReactElement {
  const { kind, id, name } = item;
  const navigation = useNavigation();
  const catalog = useCatalog();
  const guardEdit = useEditGuard();
  const { isShort } = useWindowLayout();
  const scrollingPreview = isShort ? undefined : <ItemPreview item={item} />;
  const { canUndoDelete, renameItem, deleteItem, deleteAlignment } = useCustomItemActions(item);
  const [openModal, setOpenModal] = useState<OpenModal>();
  const showModal = (modal: OpenModal): void => guardEdit(() => setOpenModal(modal));
  const closeModal = (): void => setOpenModal(undefined);

  function openEditor({ formationId, frontId }: LineupIds = {}): void {
    guardEdit(() =>
      navigation.navigate("CustomItemEditor", { kind, itemId: id, formationId, frontId }),
    );
  }

  async function handleDelete(): Promise<void> {
    onDeleteStart();
    const isDeleted = await deleteItem();
    // After a double tap, only the first call leaves the screen.
    if (isDeleted && navigation.isFocused()) navigation.goBack();
  }

  function handleDeleteAnswered(isConfirmed: boolean): void {
    closeModal();
    if (isConfirmed) void handleDelete();
  }

  function handleAlignmentChosen(lineup: LineupIds | undefined): void {
    closeModal();
    if (lineup) openEditor(lineup);
  }

  return (
    <Screen
      header={
        <Header
          title={name}
          subtitle={`Custom ${kind}`}
          onBack={navigation.goBack}
          actions={
            <>
              <HeaderButton icon="pencil" label="Rename" onPress={() => showModal("rename")} />
              <HeaderButton
                icon="trash-outline"
                label="Delete"
                onPress={() =>
                  canUndoDelete ? guardEdit(handleDelete) : showModal("confirmDelete")
                }
              />
            </>
          }
        />
      }
      footer={
        <CustomItemFooter
          kind={kind}
          onEdit={openEditor}
          onAddAlignment={() => showModal("addAlignment")}
        />
      }
    >
      <View className="w-full max-w-3xl flex-1 flex-row self-center">
        {isShort && (
          <View className="w-[44%] max-w-80 pl-4 pt-4">
            <ItemPreview item={item} />
          </View>
        )}
        <View className="flex-1">
          {kind === "formation" ? (
            <FormationSummary item={item} preview={scrollingPreview} />
          ) : (
            <AlignmentGrid
              item={item}
              preview={scrollingPreview}
              onEdit={openEditor}
              onRemove={deleteAlignment}
            />
          )}
        </View>
      </View>
      {kind !== "formation" && openModal === "addAlignment" && (
        <LineupStepsSheet
          steps={ALIGNMENT_STEPS[kind]}
          baseRequest={kind === "front" ? getItemPreview(catalog, kind, id) : { side: "offense" }}
          onHidden={handleAlignmentChosen}
        />
      )}
      <NameSheet
        isVisible={openModal === "rename"}
        title={`Rename ${kind}`}
        initialName={name}
        maxLength={MAX_NAME_LENGTH}
        onSubmit={renameItem}
        onClose={closeModal}
      />
      {openModal === "confirmDelete" && (
        <DeleteDialog item={item} onHidden={handleDeleteAnswered} />
      )}
    </Screen>
  );
}
