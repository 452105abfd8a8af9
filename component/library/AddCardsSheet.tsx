import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { Banner } from "@/component/Banner";
import { Button } from "@/component/Button";
import { CardPicker } from "@/component/library/CardPicker";
import { usePresetCopies } from "@/component/library/use-preset-copies";
import { Sheet } from "@/component/modal/Sheet";
import { PresetCardBrowser } from "@/component/presets/PresetCardBrowser";
import { SegmentedControl } from "@/component/SegmentedControl";
import { toggleIds } from "@/src/domain/library/selection";
import { useCardSummaries } from "@/src/hooks/use-documents";
import { getSaveErrorMessage } from "@/src/hooks/use-save-change";
import { useWindowLayout } from "@/src/hooks/use-window-layout";
import { formatCount } from "@/src/utils/format.util";

const SOURCE_OPTIONS = [
  { value: "own", label: "My cards" },
  { value: "presets", label: "Presets" },
] as const;

type AddCardsSheetProps = {
  isVisible: boolean;
  title: string;
  /** Receives ids of the coach's own cards, in the order picked. The sheet shows a rejection. */
  onAdd: (cardIds: string[]) => Promise<unknown>;
  onClose: () => void;
};

/** Picks many cards at once, from the coach's own and from the presets. */
export function AddCardsSheet({
  isVisible,
  title,
  onAdd,
  onClose,
}: AddCardsSheetProps): ReactElement {
  const { isShort } = useWindowLayout();
  const copyPresets = usePresetCopies(useCardSummaries().data ?? []);
  const [source, setSource] = useState<"own" | "presets">("own");
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const addition = useMutation({
    mutationFn: async (ids: string[]) => onAdd(await copyPresets(ids)),
    onSuccess: () => onClose(),
  });

  function handleHidden(): void {
    setSelectedIds(new Set());
    addition.reset();
  }

  const sourceControl = (
    <SegmentedControl
      label="Cards to pick from"
      options={SOURCE_OPTIONS}
      value={source}
      onChange={setSource}
    />
  );
  const footer = (
    <>
      {isShort && <View className="flex-1">{sourceControl}</View>}
      <Button
        label={
          selectedIds.size === 0
            ? "Pick cards to add"
            : `Add ${formatCount(selectedIds.size, "card")}`
        }
        isDisabled={selectedIds.size === 0}
        isBusy={addition.isPending}
        onPress={() => addition.mutate([...selectedIds])}
        className="flex-1"
      />
    </>
  );
  return (
    <Sheet
      layout="list"
      isVisible={isVisible}
      title={title}
      footer={footer}
      hasUnsavedChanges={selectedIds.size > 0}
      onClose={onClose}
      onHidden={handleHidden}
    >
      {!isShort && <View className="px-4 pb-2">{sourceControl}</View>}
      {source === "own" ? (
        <CardPicker
          selectedIds={selectedIds}
          onChange={setSelectedIds}
          emptyAction={{ label: "Browse presets", onPress: () => setSource("presets") }}
        />
      ) : (
        <PresetCardBrowser
          selectedIds={selectedIds}
          onPressPreset={({ id }) => setSelectedIds((ids) => toggleIds(ids, [id]))}
        />
      )}
      {addition.isError && (
        <View className="px-4 py-2">
          <Banner tone="danger" message={getSaveErrorMessage(addition.error)} />
        </View>
      )}
    </Sheet>
  );
}
