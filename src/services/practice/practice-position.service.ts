import { z } from "zod";

import type { PracticePosition } from "@/src/domain/practice/practice-entries";
import type { KeyValueStorage } from "@/src/types/services.types";
import { parseJson } from "@/src/utils/json.util";

const positionSchema = z.object({ entryId: z.string(), index: z.int().nonnegative() });

function getStorageKey(collectionId: string): string {
  return `practicePosition:${collectionId}`;
}

/** The position stays on the device: two coaches can run one script on two fields. */
export async function loadPracticePosition(
  storage: KeyValueStorage,
  collectionId: string,
): Promise<PracticePosition | null> {
  return parseJson(positionSchema, await storage.getItem(getStorageKey(collectionId)));
}

export function savePracticePosition(
  storage: KeyValueStorage,
  collectionId: string,
  position: PracticePosition,
): Promise<void> {
  return storage.setItem(getStorageKey(collectionId), JSON.stringify(position));
}
