import { useNavigation } from "@react-navigation/native";

import type { CollectionKind } from "@/src/domain/library/collections";

type CollectionNavigation = {
  openCollection: (id: string) => void;
  printCollection: (id: string) => void;
  practiceCollection: (id: string) => void;
};

export function useCollectionNavigation(kind: CollectionKind): CollectionNavigation {
  const { navigate } = useNavigation();
  if (kind === "script") {
    return {
      openCollection: (scriptId) => navigate("Script", { scriptId }),
      printCollection: (scriptId) => navigate("Print", { scriptId }),
      practiceCollection: (scriptId) => navigate("Practice", { scriptId }),
    };
  }
  return {
    openCollection: (playbookId) => navigate("Playbook", { playbookId }),
    printCollection: (playbookId) => navigate("Print", { playbookId }),
    practiceCollection: (playbookId) => navigate("Practice", { playbookId }),
  };
}
