import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Banner } from "@/component/Banner";
import { useDocumentStore } from "@/src/hooks/use-documents";
import { useSaveChange } from "@/src/hooks/use-save-change";
import { setLastImport, useLastImportStore } from "@/src/stores/last-import.store";
import { showToast } from "@/src/stores/toast.store";

/** Offers to undo the import that created `scriptId`, until it is dismissed or the app closes. */
export function ImportUndoBanner({ scriptId }: { scriptId: string }): ReactElement | null {
  const navigation = useNavigation();
  const store = useDocumentStore();
  const saveChange = useSaveChange();
  const lastImport = useLastImportStore((state) => state.lastImport);
  if (lastImport?.scriptId !== scriptId) return null;

  const { createdIds, message } = lastImport;

  async function undoImport(): Promise<void> {
    if (!(await saveChange(() => store.deleteDocuments(createdIds)))) return;
    navigation.goBack();
    showToast({
      message: "Import undone. Your other cards were not changed.",
      action: {
        label: "Redo",
        onPress: () => void saveChange(() => store.restoreDocuments(createdIds)),
      },
    });
  }

  return (
    <View className="w-full max-w-3xl self-center px-4 pt-3">
      <Banner
        tone="info"
        icon="checkmark-circle-outline"
        message={message}
        action={{ label: "Undo import", onPress: () => void undoImport() }}
        onDismiss={() => setLastImport(null)}
      />
    </View>
  );
}
