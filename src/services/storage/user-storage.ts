import type { KeyValueStorage } from "@/src/types/services.types";

/** A view of `storage` that holds only the keys of `userId`. */
export function createUserStorage(storage: KeyValueStorage, userId: string): KeyValueStorage {
  const prefix = `${userId}:`;
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
    async getAllKeys() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      return keys.map((key) => key.slice(prefix.length));
    },
  };
}

export async function removeAllItems(storage: KeyValueStorage): Promise<void> {
  await Promise.all((await storage.getAllKeys()).map((key) => storage.removeItem(key)));
}
