import { z } from "zod";

import { CUSTOM_KINDS } from "@/src/domain/customs/custom.types";
import type { CustomItemRequest } from "@/src/domain/editor/custom-item-card";
import { cardContentSchema } from "@/src/services/storage/document-validation";
import type { CardContent } from "@/src/types/card.types";
import type { Clock, KeyValueStorage, Unsubscribe } from "@/src/types/services.types";
import { createEmitter } from "@/src/utils/emitter.util";
import { parseJson } from "@/src/utils/json.util";
import { createTaskQueue } from "@/src/utils/task-queue.util";

/** The editor's unsaved state of one card. */
export type CardDraft = {
  cardId: string;
  content: CardContent;
  /** Present when `content` is the card on which a custom item is drawn. */
  customItem?: CustomItemRequest;
  /** The `updatedAt` of the saved card that the edits started from. Absent for a new card. */
  baseUpdatedAt?: string;
  savedAt: string;
};

/** A draft that fails validation reads as absent. */
export type DraftService = {
  saveDraft(draft: Omit<CardDraft, "savedAt">): Promise<void>;
  loadDraft(cardId: string): Promise<CardDraft | null>;
  /** Most recently saved first. */
  listDrafts(): Promise<CardDraft[]>;
  discardDraft(cardId: string): Promise<void>;
  /** Calls `listener` after a draft is saved or discarded. */
  subscribe(listener: () => void): Unsubscribe;
};

const KEY_PREFIX = "draft:";

const customItemSchema = z.object({
  kind: z.enum(CUSTOM_KINDS),
  itemId: z.string().optional(),
  formationId: z.string().optional(),
  frontId: z.string().optional(),
  coverageId: z.string().optional(),
});

const draftSchema = z.object({
  cardId: z.string(),
  content: cardContentSchema,
  customItem: customItemSchema.optional(),
  baseUpdatedAt: z.string().optional(),
  savedAt: z.string(),
});

export function createDraftService(userStorage: KeyValueStorage, clock: Clock): DraftService {
  // Keeps a slow autosave from recreating a draft that a later call has discarded.
  const enqueue = createTaskQueue();
  const changes = createEmitter<void>();

  async function write(task: () => Promise<void>): Promise<void> {
    await enqueue(task);
    changes.emit();
  }

  async function listKeys(): Promise<string[]> {
    return (await userStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  }

  async function readDraft(key: string): Promise<CardDraft | null> {
    return parseJson(draftSchema, await userStorage.getItem(key));
  }

  return {
    saveDraft(draft) {
      const json = JSON.stringify({ ...draft, savedAt: new Date(clock.now()).toISOString() });
      return write(() => userStorage.setItem(KEY_PREFIX + draft.cardId, json));
    },
    loadDraft: (cardId) => enqueue(() => readDraft(KEY_PREFIX + cardId)),
    listDrafts: () =>
      enqueue(async () => {
        const drafts = await Promise.all((await listKeys()).map(readDraft));
        return drafts
          .filter((draft) => draft !== null)
          .sort((first, second) => Date.parse(second.savedAt) - Date.parse(first.savedAt));
      }),
    discardDraft: (cardId) => write(() => userStorage.removeItem(KEY_PREFIX + cardId)),
    subscribe: changes.subscribe,
  };
}
