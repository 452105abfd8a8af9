import { type DocumentRecord, readDocument } from "@/src/services/storage/document-record";
import { type RecordStore, selectRecords } from "@/src/services/storage/record-store";
import type { DocumentKind, DocumentOfKind, StoredDocument } from "@/src/types/document.types";
import type { CardSummary, DocumentReference } from "@/src/types/storage.types";

/** The kinds of which an account has few enough documents to load them all. */
export type SmallDocumentKind = Exclude<DocumentKind, "card">;

export type DocumentReader = {
  /** The cards that are not deleted, most recently updated first. */
  listCardSummaries(): Promise<CardSummary[]>;
  /** Includes deleted documents. An unknown id is omitted, and the order is unspecified. */
  getDocuments(ids: string[]): Promise<StoredDocument[]>;
  /** Includes deleted documents, most recently updated first. */
  listDocuments<Kind extends SmallDocumentKind>(kind: Kind): Promise<DocumentOfKind<Kind>[]>;
  /** Most recently deleted first. */
  listDeletedDocuments(kind: DocumentKind): Promise<DocumentReference[]>;
  /** The JSON of every document, including deleted and unreadable ones. */
  listDocumentBodies(): Promise<string[]>;
};

/** The tiles of a grid each ask for one card while they mount, so calls of one tick share a query. */
function createBatchedSelect(
  read: RecordStore["read"],
): (ids: string[]) => Promise<DocumentRecord[]> {
  let batch: { idLists: string[][]; records: Promise<DocumentRecord[]> } | undefined;

  async function selectBatch(): Promise<DocumentRecord[]> {
    const ids = batch?.idLists.flat() ?? [];
    batch = undefined;
    return read((sql) => selectRecords(sql, ids));
  }

  return async (ids) => {
    batch ??= { idLists: [], records: Promise.resolve().then(selectBatch) };
    batch.idLists.push(ids);
    const idSet = new Set(ids);
    return (await batch.records).filter((record) => idSet.has(record.id));
  };
}

export function createDocumentReader({ read }: RecordStore): DocumentReader {
  const selectRecordsById = createBatchedSelect(read);
  return {
    async listCardSummaries() {
      // One string crosses from native code much faster than one object per row.
      const [row] = await read((sql) =>
        sql.executeQuery<{ summaries: string | null }>(
          `SELECT group_concat(cardSummary) AS summaries FROM (
             SELECT cardSummary FROM documents WHERE cardSummary IS NOT NULL
             ORDER BY updatedAt DESC)`,
        ),
      );
      return JSON.parse(`[${row?.summaries ?? ""}]`);
    },

    async getDocuments(ids) {
      const records = await selectRecordsById(ids);
      return records.filter((record) => record.isReadable).map(readDocument);
    },

    async listDocuments(kind) {
      const rows = await read((sql) =>
        sql.executeQuery<{ body: string }>(
          `SELECT body FROM documents WHERE isReadable AND kind = ?
           ORDER BY updatedAt DESC`,
          [kind],
        ),
      );
      return rows.map((row) => JSON.parse(row.body));
    },

    listDeletedDocuments: (kind) =>
      read((sql) =>
        sql.executeQuery(
          `SELECT id, kind, name, updatedAt FROM documents
           WHERE isReadable AND isDeleted = 1 AND kind = ? ORDER BY updatedAt DESC`,
          [kind],
        ),
      ),

    async listDocumentBodies() {
      const rows = await read((sql) =>
        sql.executeQuery<{ body: string }>("SELECT body FROM documents ORDER BY id"),
      );
      return rows.map((row) => row.body);
    },
  };
}
