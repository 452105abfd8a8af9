import type { DocumentEnvelope, RejectionCode } from "@/src/generated/types.gen";
import type { PlayCard, StoredDocument } from "@/src/types/document.types";
import type { CardSummary } from "@/src/types/storage.types";

type SqlBoolean = 0 | 1;

/** The columns that derive from the document itself. */
type RecordContent = {
  id: string;
  kind: string;
  name: string | null;
  /** 0 for an unknown kind or a newer `schemaVersion`: such a body is kept and never shown. */
  isReadable: SqlBoolean;
  isDeleted: SqlBoolean;
  updatedAt: string;
  /** The JSON of a `CardSummary`, for a readable card that is not deleted. */
  cardSummary: string | null;
  body: string;
};

type RecordSyncState = {
  /** The `updatedAt` of the server version that `body` is, or that its edit started from. */
  baseUpdatedAt: string | null;
  /** Set while `body` holds an edit that the server has not acknowledged. */
  pendingEditNumber: number | null;
  rejectionCode: RejectionCode | null;
  conflictCount: number;
  acknowledgedConflictCount: number;
  /** 1 after a server restore, until a pull shows whether the server still has the document. */
  isUnconfirmed: SqlBoolean;
};

/** A row of the `documents` table. */
export type DocumentRecord = RecordContent & RecordSyncState;

export const INITIAL_SYNC_STATE: RecordSyncState = {
  baseUpdatedAt: null,
  pendingEditNumber: null,
  rejectionCode: null,
  conflictCount: 0,
  acknowledgedConflictCount: 0,
  isUnconfirmed: 0,
};

export function summarizeCard(card: PlayCard): CardSummary {
  return {
    id: card.id,
    name: card.name,
    side: card.side,
    tags: card.tags,
    notes: card.notes,
    formationId: card.formationId,
    frontId: card.frontId,
    coverageId: card.coverageId,
    conceptId: card.conceptId,
    playDirection: card.playDirection,
    flipped: card.flipped,
    callKey: card.callKey,
    needsDrawing: card.needsDrawing,
    createdAt: card.createdAt,
    updatedAt: card.updatedAt,
  };
}

export function createUnreadableContent(document: DocumentEnvelope): RecordContent {
  return {
    id: document.id,
    kind: document.kind,
    name: null,
    isReadable: 0,
    isDeleted: document.deleted ? 1 : 0,
    updatedAt: document.updatedAt,
    cardSummary: null,
    body: JSON.stringify(document),
  };
}

export function createReadableContent(document: StoredDocument): RecordContent {
  const isListedCard = document.kind === "card" && !document.deleted;
  return {
    ...createUnreadableContent(document),
    name: "name" in document ? document.name : null,
    isReadable: 1,
    cardSummary: isListedCard ? JSON.stringify(summarizeCard(document)) : null,
  };
}

/** A readable body was validated before it was written, so it is not validated again. */
export function readDocument(record: Pick<DocumentRecord, "body">): StoredDocument {
  return JSON.parse(record.body);
}
