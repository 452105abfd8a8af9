import { renderThumbnailSvg } from "@/src/domain/scene/render-svg";
import {
  createReadableContent,
  type DocumentRecord,
  INITIAL_SYNC_STATE,
  readDocument,
} from "@/src/services/storage/document-record";
import { DocumentError, validateDocument } from "@/src/services/storage/document-validation";
import {
  type RecordStore,
  ROWS_PER_STATEMENT,
  type Transaction,
} from "@/src/services/storage/record-store";
import type { DocumentKind, DocumentOfKind, StoredDocument } from "@/src/types/document.types";
import type { DocumentInput } from "@/src/types/storage.types";
import { chunkArray } from "@/src/utils/array.util";

/**
 * Preparing documents is synchronous, so a long save yields to the event loop at this interval.
 * Each yield can cost a frame, so a fixed count of documents would slow a fast device.
 */
const TIME_SLICE_MILLISECONDS = 100;

/** A save first renders and validates all of its documents, and then writes them. */
export type SaveProgress = { phase: "preparing" | "writing"; completedCount: number };

type ProgressListener = (progress: SaveProgress) => void;

/** Each method is one transaction: it writes all of its documents or, when it rejects, none. */
export type DocumentWriter = {
  /** Creates, replaces or undeletes a document. Rejects with a `DocumentError` if it is invalid. */
  saveDocument<Input extends DocumentInput>(input: Input): Promise<DocumentOfKind<Input["kind"]>>;
  /** Reads `inputs` in time slices, so a generator can build thousands without blocking the app. */
  saveDocuments(
    inputs: Iterable<DocumentInput>,
    onProgress?: ProgressListener,
  ): Promise<StoredDocument[]>;
  /** Saves `update(current)`, with no other write between the read and the save. */
  updateDocument<Kind extends DocumentKind>(
    kind: Kind,
    id: string,
    update: (current: DocumentOfKind<Kind>) => DocumentInput & { kind: Kind },
  ): Promise<void>;
  /** A soft delete. Unknown ids are ignored. */
  deleteDocuments(ids: string[]): Promise<void>;
  restoreDocuments(ids: string[]): Promise<void>;
};

type PreparedEdit = { id: string; document: StoredDocument; startedFrom: string | undefined };

/** `timestamp` is provisional: the transaction assigns the final ones. */
function prepareEdit(input: DocumentInput, timestamp: string): PreparedEdit {
  const assignedFields = { schemaVersion: 1, deleted: false, updatedAt: timestamp } as const;
  const document: StoredDocument =
    input.kind === "card"
      ? { ...input, ...assignedFields, createdAt: timestamp, thumbnail: renderThumbnailSvg(input) }
      : { ...input, ...assignedFields };
  return { id: input.id, document: validateDocument(document), startedFrom: input.updatedAt };
}

async function prepareEdits(
  inputs: Iterable<DocumentInput>,
  timestamp: string,
  onProgress?: ProgressListener,
): Promise<PreparedEdit[]> {
  const edits: PreparedEdit[] = [];
  let sliceStartTime = performance.now();
  for (const input of inputs) {
    // Never before the first document, so that single saves commit in the order of their calls.
    if (edits.length > 0 && performance.now() - sliceStartTime >= TIME_SLICE_MILLISECONDS) {
      onProgress?.({ phase: "preparing", completedCount: edits.length });
      await new Promise((resolve) => setTimeout(resolve));
      sliceStartTime = performance.now();
    }
    edits.push(prepareEdit(input, timestamp));
  }
  return edits;
}

/** An edit of a version that a pull has since replaced keeps that version as its base. */
function getBaseUpdatedAt(record: DocumentRecord | undefined, startedFrom?: string): string | null {
  if (!record) return null;
  const isEditOfReplacedVersion =
    record.pendingEditNumber === null &&
    startedFrom !== undefined &&
    startedFrom !== record.updatedAt;
  return isEditOfReplacedVersion ? startedFrom : record.baseUpdatedAt;
}

function assignTimestamps(
  document: StoredDocument,
  record: DocumentRecord | undefined,
  serverTime: number,
): StoredDocument {
  const updatedTime = record ? Math.max(serverTime, Date.parse(record.updatedAt) + 1) : serverTime;
  const updatedAt = new Date(updatedTime).toISOString();
  if (document.kind !== "card") return { ...document, updatedAt };
  const previous = record && readDocument(record);
  const createdAt = previous?.kind === "card" ? previous.createdAt : updatedAt;
  return { ...document, createdAt, updatedAt };
}

export function createDocumentWriter(records: RecordStore): DocumentWriter {
  const { serverClock } = records;

  function applyEdit(
    transaction: Transaction,
    record: DocumentRecord | undefined,
    { document, startedFrom }: Omit<PreparedEdit, "id">,
  ): DocumentRecord {
    if (record && (!record.isReadable || record.kind !== document.kind)) {
      throw new DocumentError("unreadable", `The stored ${record.kind} cannot be replaced.`);
    }
    return {
      ...(record ?? INITIAL_SYNC_STATE),
      ...createReadableContent(assignTimestamps(document, record, serverClock.now())),
      baseUpdatedAt: getBaseUpdatedAt(record, startedFrom),
      pendingEditNumber: transaction.takeEditNumber(),
      rejectionCode: null,
      isUnconfirmed: 0,
    };
  }

  async function saveDocuments(
    inputs: Iterable<DocumentInput>,
    onProgress?: ProgressListener,
  ): Promise<StoredDocument[]> {
    const edits = await prepareEdits(inputs, new Date(serverClock.now()).toISOString(), onProgress);
    const savedDocuments: StoredDocument[] = [];
    await records.write(async (transaction) => {
      for (const chunk of chunkArray(edits, ROWS_PER_STATEMENT)) {
        onProgress?.({ phase: "writing", completedCount: savedDocuments.length });
        const changes = await transaction.updateRecords(chunk, (record, edit) =>
          applyEdit(transaction, record, edit),
        );
        savedDocuments.push(...changes.flatMap((change) => change.document ?? []));
      }
    });
    return savedDocuments;
  }

  function setDeleted(ids: string[], deleted: boolean): Promise<void> {
    const items = ids.map((id) => ({ id }));
    return records.write((transaction) =>
      transaction.updateRecords(items, (record) => {
        if (!record?.isReadable || Boolean(record.isDeleted) === deleted) return undefined;
        const document = { ...readDocument(record), deleted };
        return applyEdit(transaction, record, { document, startedFrom: undefined });
      }),
    );
  }

  return {
    async saveDocument<Input extends DocumentInput>(input: Input) {
      const [document] = await saveDocuments([input]);
      return document as DocumentOfKind<Input["kind"]>;
    },
    saveDocuments,
    updateDocument: (kind, id, update) =>
      records.write((transaction) =>
        transaction.updateRecords([{ id }], (record) => {
          if (record?.kind !== kind || !record.isReadable || record.isDeleted) {
            throw new DocumentError("missing", `No ${kind} has the id "${id}".`);
          }
          const input = update(readDocument(record) as DocumentOfKind<typeof kind>);
          const { document } = prepareEdit({ ...input, id }, record.updatedAt);
          return applyEdit(transaction, record, { document, startedFrom: undefined });
        }),
      ),
    deleteDocuments: (ids) => setDeleted(ids, true),
    restoreDocuments: (ids) => setDeleted(ids, false),
  };
}
