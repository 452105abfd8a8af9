import { useStore } from "zustand";

import { useAccount } from "@/src/context/SessionContext";
import type { Settings, SettingsService } from "@/src/services/settings/settings.service";

/** The account's synced settings, or their defaults. */
export function useSettings(): Settings & Pick<SettingsService, "updateSettings"> {
  const { state, updateSettings } = useAccount().settings;
  return { ...useStore(state), updateSettings };
}
