import type { Revision } from "@/src/generated/types.gen";
import { hasHttpStatus } from "@/src/services/api/api-errors";
import type { ApiClient } from "@/src/services/api/api.client";
import { isReadableDocument } from "@/src/services/storage/document-validation";
import type { StoredDocument } from "@/src/types/document.types";

/** `reason` is "superseded" for a version that lost a conflict. */
export type DocumentRevision = Omit<Revision, "document"> & { document: StoredDocument };

type RevisionPage = { revisions: DocumentRevision[]; nextBefore: number | undefined };

/** Omits the versions that this app cannot read. A document that never synced has none. */
export async function fetchRevisionPage(
  api: ApiClient,
  ...request: Parameters<ApiClient["listRevisions"]>
): Promise<RevisionPage> {
  try {
    const { revisions, hasMore } = await api.listRevisions(...request);
    return {
      revisions: revisions.flatMap(({ document, ...revision }) =>
        isReadableDocument(document) ? [{ ...revision, document }] : [],
      ),
      nextBefore: hasMore ? revisions.at(-1)?.id : undefined,
    };
  } catch (error) {
    if (hasHttpStatus(error, 404)) return { revisions: [], nextBefore: undefined };
    throw error;
  }
}
