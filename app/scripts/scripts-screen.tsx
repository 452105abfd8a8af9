import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { HeaderButton } from "@/component/HeaderButton";
import { CollectionsTab } from "@/component/library/CollectionsTab";
import { useEditGuard } from "@/src/hooks/use-edit-guard";

const IMPORT_ICON = "download-outline";

export function ScriptsScreen(): ReactElement {
  const navigation = useNavigation();
  const guardEdit = useEditGuard();
  const openImport = (): void => guardEdit(() => navigation.navigate("Import"));
  return (
    <CollectionsTab
      kind="script"
      headerActions={
        <HeaderButton isLabelVisible icon={IMPORT_ICON} label="Import" onPress={openImport} />
      }
      emptyAction={{
        label: "Import a script",
        icon: IMPORT_ICON,
        variant: "secondary",
        onPress: openImport,
      }}
    />
  );
}
