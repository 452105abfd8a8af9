import type { RejectionCode } from "@/src/generated/types.gen";
import type { DocumentKind, PlayCard, StoredDocument } from "@/src/types/document.types";

type AssignedField = "schemaVersion" | "createdAt" | "updatedAt" | "deleted" | "thumbnail";

/**
 * A document to save, without the fields that the store assigns. `updatedAt` is that of the
 * version that the edit started from: a newer version from another device then counts as a conflict.
 */
export type DocumentInput<Document = StoredDocument> = Document extends StoredDocument
  ? Omit<Document, AssignedField> & { updatedAt?: string }
  : never;

/** What lists and searches need of a card, without its drawing. */
export type CardSummary = Pick<
  PlayCard,
  | "id"
  | "name"
  | "side"
  | "tags"
  | "notes"
  | "formationId"
  | "frontId"
  | "coverageId"
  | "conceptId"
  | "playDirection"
  | "flipped"
  | "callKey"
  | "needsDrawing"
  | "createdAt"
  | "updatedAt"
>;

/** Identifies a document in a list or a notice. Settings and terms have no `name`. */
export type DocumentReference = {
  id: string;
  kind: DocumentKind;
  name: string | null;
  updatedAt: string;
};

export type RejectedDocument = DocumentReference & { rejectionCode: RejectionCode };

export type Progress = { completedCount: number; totalCount: number };

/** A committed write. `document` is `null` when this app version cannot read the new content. */
export type DocumentChange = { id: string; kind: string; document: StoredDocument | null };
