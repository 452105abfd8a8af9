import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { CustomItemGrid } from "@/app/custom-items/CustomItemGrid";
import {
  LineupStepsSheet,
  type LineupIds,
  type LineupSteps,
} from "@/app/custom-items/LineupStepsSheet";
import { DraftBanner } from "@/app/editor/DraftBanner";
import { Button } from "@/component/Button";
import { Header } from "@/component/Header";
import { TERM_KIND_LABELS } from "@/component/lineup/term-kind-labels";
import { Screen } from "@/component/Screen";
import { SegmentedControl } from "@/component/SegmentedControl";
import { StatusBanners } from "@/component/StatusBanners";
import { StickyFooter } from "@/component/StickyFooter";
import { getCustomUsage } from "@/src/domain/customs/custom-limits";
import { CUSTOM_KINDS, type CustomKind } from "@/src/domain/customs/custom.types";
import { useCatalog } from "@/src/hooks/use-catalog";
import { useEditGuard } from "@/src/hooks/use-edit-guard";
import { useEntitlement } from "@/src/hooks/use-entitlement";
import { useWindowLayout } from "@/src/hooks/use-window-layout";
import type { RootScreenProps } from "@/src/types/navigation.types";

const KIND_OPTIONS = CUSTOM_KINDS.map((kind) => ({ value: kind, label: TERM_KIND_LABELS[kind] }));

const CREATION_STEPS: Record<CustomKind, LineupSteps> = {
  formation: [{ key: "formationId", title: "Start from which formation?" }],
  front: [
    { key: "formationId", title: "Draw it against which formation?" },
    { key: "frontId", title: "Start from which front?" },
  ],
  coverage: [
    { key: "formationId", title: "Draw it against which formation?" },
    { key: "frontId", title: "Behind which front?" },
    { key: "coverageId", title: "Start from which coverage?" },
  ],
};

export function CustomItemsScreen({ navigation }: RootScreenProps<"CustomItems">): ReactElement {
  const guardEdit = useEditGuard();
  const { canEdit, customLimit } = useEntitlement();
  const { isShort } = useWindowLayout();
  const [kind, setKind] = useState<CustomKind>("formation");
  const [isCreating, setIsCreating] = useState(false);
  const { isAtLimit } = getCustomUsage(useCatalog(), kind, customLimit);

  function handleStartingLineup(lineup: LineupIds | undefined): void {
    setIsCreating(false);
    if (lineup) navigation.navigate("CustomItemEditor", { kind, ...lineup });
  }

  const newButton = (
    <Button
      icon="add"
      label={`New ${kind}`}
      // Without a plan the button stays enabled, and opens the paywall.
      isDisabled={canEdit && isAtLimit}
      onPress={() => guardEdit(() => setIsCreating(true))}
    />
  );

  return (
    <Screen
      header={
        <Header title="Custom Items" subtitle="Your own lineups" onBack={navigation.goBack} />
      }
      footer={!isShort && <StickyFooter isStacked>{newButton}</StickyFooter>}
    >
      <View className="w-full max-w-3xl flex-1 self-center">
        <StatusBanners />
        <DraftBanner isLimitedToCustoms />
        <View className={`flex-row items-center gap-2 px-4 ${isShort ? "py-2" : "py-3"}`}>
          <View className="flex-1">
            <SegmentedControl label="Kind" options={KIND_OPTIONS} value={kind} onChange={setKind} />
          </View>
          {isShort && newButton}
        </View>
        <CustomItemGrid kind={kind} />
      </View>
      {isCreating && (
        <LineupStepsSheet
          steps={CREATION_STEPS[kind]}
          baseRequest={{ side: "offense" }}
          onHidden={handleStartingLineup}
        />
      )}
    </Screen>
  );
}
