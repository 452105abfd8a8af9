import type { Billing, Passkeys } from "@/src/types/services.types";

/** The app takes no billing vendor. An operator grants plans on the server. */
export const unavailableBilling: Billing = {
  getProducts: async () => [],
  purchase: async () => ({ status: "unavailable" }),
  restore: async () => ({ status: "unavailable" }),
  currentEntitlement: async () => null,
};

/** For a runtime without the passkeys native module, such as Expo Go. */
export const unavailablePasskeys: Passkeys = {
  isAvailable: () => false,
  createCredential: async () => null,
  getCredential: async () => null,
};
