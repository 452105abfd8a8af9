import type { IconName } from "@/component/Icon";
import type { TabParamList } from "@/src/types/navigation.types";

type TabDefinition = { name: keyof TabParamList; icon: IconName; activeIcon: IconName };

/** In the order of the tab navigator's screens. */
export const TABS: TabDefinition[] = [
  { name: "Cards", icon: "albums-outline", activeIcon: "albums" },
  { name: "Scripts", icon: "list-outline", activeIcon: "list" },
  { name: "Playbooks", icon: "book-outline", activeIcon: "book" },
  { name: "Settings", icon: "settings-outline", activeIcon: "settings" },
];
