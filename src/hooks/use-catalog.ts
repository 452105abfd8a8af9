import { useStore } from "zustand";

import { useAccount } from "@/src/context/SessionContext";
import type { Catalog } from "@/src/domain/catalog/catalog";

/** The presets with the coach's customs and renames. One object, until one of those changes. */
export function useCatalog(): Catalog {
  return useStore(useAccount().catalog);
}
