import { MAX_BATCH_DOCUMENTS, MAX_CLOCK_SKEW_MINUTES } from "@/src/generated/limits.gen";
import type {
  DocumentEnvelope,
  PushedDocument,
  PushResult,
  RejectionCode,
  Revision,
} from "@/src/generated/types.gen";
import {
  DocumentError,
  documentSchema,
  validateDocument,
} from "@/src/services/storage/document-validation";
import type { StoredDocument } from "@/src/types/document.types";

const CUSTOM_KINDS = ["formation", "front", "coverage"];

type Entry = {
  document: DocumentEnvelope;
  cursor: number;
  conflictCount: number;
  writerDeviceId: string | undefined;
  editNumbers: Record<string, number>;
  revisions: Revision[];
};

/** One account's documents on the fake server, as plain data that a test can copy. */
export type DocumentCollection = { entries: Record<string, Entry>; lastCursor: number };

type PushContext = { deviceId: string | undefined; customLimit: number; now: number };

type Edit = Pick<PushedDocument, "baseUpdatedAt"> & {
  document: DocumentEnvelope;
  deviceId: string | undefined;
  editNumber: number;
};

export function formatTime(time: number) {
  return new Date(time).toISOString();
}

function findRejectionCode(document: PushedDocument): RejectionCode | undefined {
  if (document.schemaVersion !== 1) return "unsupported_schema_version";
  const kinds = documentSchema.options.map((schema) => schema.shape.kind.value as string);
  if (!kinds.includes(document.kind)) return "unknown_kind";
  try {
    validateDocument(document as StoredDocument);
    return undefined;
  } catch (error) {
    if (error instanceof DocumentError) return "invalid_document";
    throw error;
  }
}

function parseEdit(pushed: PushedDocument, { deviceId, now }: PushContext): Edit {
  const document = validateDocument(pushed as StoredDocument);
  const isClockAhead = Date.parse(document.updatedAt) > now + MAX_CLOCK_SKEW_MINUTES * 60_000;
  return {
    document: isClockAhead ? { ...document, updatedAt: formatTime(now) } : document,
    deviceId: pushed.editNumber === undefined ? undefined : deviceId,
    editNumber: pushed.editNumber ?? 0,
    baseUpdatedAt: pushed.baseUpdatedAt,
  };
}

function exceedsCustomLimit(collection: DocumentCollection, { document }: Edit, limit: number) {
  const isLive = collection.entries[document.id]?.document.deleted === false;
  if (!CUSTOM_KINDS.includes(document.kind) || document.deleted || isLive) return false;
  const customs = Object.values(collection.entries).filter(
    (entry) => entry.document.kind === document.kind && !entry.document.deleted,
  );
  return customs.length >= limit;
}

function buildResult({ document, conflictCount }: Entry, isStored: boolean): PushResult {
  const result = { id: document.id, updatedAt: document.updatedAt, conflictCount };
  return isStored
    ? { ...result, status: "stored" }
    : { ...result, status: "superseded", document: { ...document, conflictCount } };
}

function recordChange(collection: DocumentCollection, entry: Entry, edit: Edit) {
  if (edit.deviceId) entry.editNumbers[edit.deviceId] = edit.editNumber;
  entry.cursor = collection.lastCursor += 1;
}

/** Stores `document` without validation or limits, as a server of any version might have. */
export function storeDocument(collection: DocumentCollection, document: DocumentEnvelope) {
  const entry = collection.entries[document.id];
  collection.entries[document.id] = {
    ...(entry ?? { conflictCount: 0, editNumbers: {}, revisions: [] }),
    document,
    writerDeviceId: undefined,
    cursor: (collection.lastCursor += 1),
  };
  return collection.entries[document.id]!;
}

function storeEdit(collection: DocumentCollection, edit: Edit, updatedAt: string) {
  const entry = storeDocument(collection, { ...edit.document, updatedAt });
  entry.writerDeviceId = edit.deviceId;
  recordChange(collection, entry, edit);
  return buildResult(entry, true);
}

function archiveVersion(entry: Entry, document: DocumentEnvelope, lost: boolean, now: number) {
  const reason = lost ? "superseded" : "replaced";
  const id = entry.revisions.length + 1;
  entry.revisions.unshift({ id, reason, archivedAt: formatTime(now), document });
  if (lost) entry.conflictCount += 1;
}

function mergeEdit(collection: DocumentCollection, edit: Edit, context: PushContext): PushResult {
  const { document, deviceId } = edit;
  const entry = collection.entries[document.id];
  const isOverLimit = exceedsCustomLimit(collection, edit, context.customLimit);
  const limitResult = { id: document.id, status: "rejected", code: "limit_reached" } as const;
  if (!entry) return isOverLimit ? limitResult : storeEdit(collection, edit, document.updatedAt);

  const isSameDevice = deviceId !== undefined && deviceId === entry.writerDeviceId;
  const seenEditNumber = (deviceId && entry.editNumbers[deviceId]) || -1;
  if (JSON.stringify(document) === JSON.stringify(entry.document)) return buildResult(entry, true);
  if (edit.editNumber <= seenEditNumber) {
    return buildResult(entry, isSameDevice && edit.editNumber === seenEditNumber);
  }
  const isSuccessor = isSameDevice || edit.baseUpdatedAt === entry.document.updatedAt;
  if (!isSuccessor && document.updatedAt <= entry.document.updatedAt) {
    archiveVersion(entry, document, true, context.now);
    recordChange(collection, entry, edit);
    return buildResult(entry, false);
  }
  if (isOverLimit) return limitResult;
  archiveVersion(entry, entry.document, !isSuccessor, context.now);
  const updatedTime = Math.max(
    Date.parse(document.updatedAt),
    Date.parse(entry.document.updatedAt) + 1,
  );
  return storeEdit(collection, edit, formatTime(updatedTime));
}

export function mergeDocuments(
  collection: DocumentCollection,
  documents: PushedDocument[],
  context: PushContext,
): PushResult[] {
  return documents.map((document, index) => {
    const isDuplicate = documents.findIndex(({ id }) => id === document.id) < index;
    const code = isDuplicate ? "duplicate_id" : findRejectionCode(document);
    if (code) return { id: document.id, status: "rejected", code };
    return mergeEdit(collection, parseEdit(document, context), context);
  });
}

/** The fake's cursor is a counter, formatted as the timestamp that the contract requires. */
export function readPage(collection: DocumentCollection, since: string | null) {
  const sinceCursor = since === null ? 0 : Date.parse(since);
  const changedEntries = Object.values(collection.entries)
    .filter((entry) => entry.cursor > sinceCursor)
    .sort((first, second) => first.cursor - second.cursor);
  const page = changedEntries.slice(0, MAX_BATCH_DOCUMENTS);
  return {
    documents: page.map(({ document, conflictCount }) => ({ ...document, conflictCount })),
    cursor: formatTime(page.at(-1)?.cursor ?? sinceCursor),
    hasMore: changedEntries.length > page.length,
    remainingCount: changedEntries.length - page.length,
  };
}
