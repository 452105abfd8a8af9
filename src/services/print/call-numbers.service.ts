import { z } from "zod";

import type { CallNumbers } from "@/src/domain/print/band-calls";
import type { Collection } from "@/src/domain/library/collections";
import type { Account } from "@/src/services/session/account";
import { parseJson } from "@/src/utils/json.util";

const callNumbersSchema = z.record(z.string(), z.int().positive());

function getStorageKey(collection: Collection): string {
  return `callNumbers:${collection.id}`;
}

/** Returns the numbers that were printed on this device while the plan allowed no edits. */
export async function loadDeviceCallNumbers(
  { storage }: Account,
  collection: Collection,
): Promise<CallNumbers> {
  return parseJson(callNumbersSchema, await storage.getItem(getStorageKey(collection))) ?? {};
}

/**
 * Stores `callNumbers` in the document. A lapsed coach's document cannot change, so his numbers
 * stay on the device until he prints with a plan again.
 */
export async function saveCallNumbers(
  { documents, entitlements, storage }: Account,
  collection: Collection,
  callNumbers: CallNumbers,
): Promise<void> {
  const storageKey = getStorageKey(collection);
  if (!entitlements.canEdit()) return storage.setItem(storageKey, JSON.stringify(callNumbers));
  await documents.updateDocument(collection.kind, collection.id, (current) => ({
    ...current,
    callNumbers,
  }));
  await storage.removeItem(storageKey);
}
