import { create, get, isSupported } from "react-native-passkeys";

import type { Passkeys } from "@/src/types/services.types";

/** iOS rejects with a `UserCancelledException`, and Android with the message "UserCancelled". */
function ignoreCancellation(error: Error & { code?: string }): null {
  if (/user.?cancelled/i.test(`${error.code} ${error.message}`)) return null;
  throw error;
}

/** Only an entry point imports this module, because its library throws on import in Expo Go. */
export const nativePasskeys: Passkeys = {
  isAvailable: isSupported,
  async createCredential(options) {
    const credential = await create(options).catch(ignoreCancellation);
    return credential && { ...credential };
  },
  async getCredential(options) {
    const credential = await get(options).catch(ignoreCancellation);
    return credential && { ...credential };
  },
};
