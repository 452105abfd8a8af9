import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { DeleteAccountRow } from "@/app/settings/DeleteAccountRow";
import { PlanSection } from "@/app/settings/PlanSection";
import { SignOutRow } from "@/app/settings/SignOutRow";
import { SyncSection } from "@/app/settings/SyncSection";
import { FieldOptionsSection } from "@/component/FieldOptionsSection";
import { Header } from "@/component/Header";
import { ListRow } from "@/component/ListRow";
import { ListSection } from "@/component/ListSection";
import { Screen } from "@/component/Screen";
import { ScrollContent } from "@/component/ScrollContent";
import { useAccount } from "@/src/context/SessionContext";
import { useEditGuard } from "@/src/hooks/use-edit-guard";
import { useExportData } from "@/src/hooks/use-export-data";
import { useSettings } from "@/src/hooks/use-settings";
import { showErrorToast } from "@/src/stores/toast.store";
import type { FieldOptions } from "@/src/types/document.types";

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { user } = useAccount();
  const guardEdit = useEditGuard();
  const { defaultFieldOptions, updateSettings } = useSettings();
  const dataExport = useExportData();

  function handleChangeFieldOptions(fieldOptions: FieldOptions): void {
    guardEdit(() => updateSettings({ defaultFieldOptions: fieldOptions }))?.catch(showErrorToast);
  }

  function handleExport(): void {
    dataExport.mutate(undefined, { onError: showErrorToast });
  }

  return (
    <Screen header={<Header title="Settings" subtitle={user.email} />}>
      <ScrollContent>
        <SyncSection />
        <ListSection title="Your team">
          <ListRow
            icon="text-outline"
            title="Terminology"
            subtitle="Your names for formations, fronts and coverages"
            onPress={() => navigation.navigate("Terminology")}
          />
          <ListRow
            icon="construct-outline"
            title="Custom Items"
            subtitle="Your own formations, fronts and coverages"
            onPress={() => navigation.navigate("CustomItems")}
          />
          <ListRow
            icon="trash-bin-outline"
            title="Recently deleted"
            onPress={() => navigation.navigate("RecentlyDeleted")}
          />
        </ListSection>
        <FieldOptionsSection
          title="Default field options"
          footnote="For new cards. Each card keeps its own."
          value={defaultFieldOptions}
          onChange={handleChangeFieldOptions}
        />
        <PlanSection />
        <ListSection title="Account">
          <ListRow
            icon="finger-print"
            title="Passkeys"
            subtitle="Sign in without an email code"
            onPress={() => navigation.navigate("Passkeys")}
          />
          <ListRow
            icon="download-outline"
            title="Export all my data"
            subtitle={dataExport.isPending ? "Preparing the file…" : "One JSON file"}
            isDisabled={dataExport.isPending}
            trailing={null}
            onPress={handleExport}
          />
          <SignOutRow />
          <DeleteAccountRow />
        </ListSection>
      </ScrollContent>
    </Screen>
  );
}
