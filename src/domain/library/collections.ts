import {
  appendSectionCards,
  DEFAULT_SECTION_TITLE,
  type SectionReference,
} from "@/src/domain/playbooks/edit-playbook";
import { appendRows } from "@/src/domain/scripts/edit-script";
import type { Playbook, PlayScript, StoredDocument } from "@/src/types/document.types";
import type { DocumentInput } from "@/src/types/storage.types";

/** A document that lists cards. */
export type Collection = PlayScript | Playbook;
export type CollectionKind = Collection["kind"];

export function isCollection(document: StoredDocument | undefined): document is Collection {
  return document?.kind === "script" || document?.kind === "playbook";
}

/** Returns the id of each entry's card in order, with repeats and deleted cards. */
export function getCollectionCardIds(collection: Collection): string[] {
  return collection.kind === "script"
    ? collection.rows.map((row) => row.cardId)
    : collection.sections.flatMap((section) => section.cardIds);
}

/** Returns the collections that are not deleted and list at least one of `cardIds`. */
export function findCollectionsWithCards(
  collections: readonly Collection[],
  cardIds: readonly string[],
): Collection[] {
  const cardIdSet = new Set(cardIds);
  return collections.filter(
    (collection) =>
      !collection.deleted &&
      getCollectionCardIds(collection).some((cardId) => cardIdSet.has(cardId)),
  );
}

export function createEmptyCollection(
  kind: CollectionKind,
  id: string,
  name: string,
): DocumentInput<Collection> {
  return kind === "script" ? { kind, id, name, rows: [] } : { kind, id, name, sections: [] };
}

/** Row and section ids are scoped to their document, so the copy keeps them. */
export function duplicateCollection(
  collection: Collection,
  id: string,
  name: string,
): DocumentInput<Collection> {
  const { updatedAt, ...content } = collection;
  return { ...content, id, name };
}

/**
 * Appends a row per card to a script. A playbook gets the cards in `section`, else in its first
 * section, which is created if there is none.
 */
export function appendCollectionCards(
  collection: DocumentInput<Collection>,
  cardIds: readonly string[],
  createId: () => string,
  section?: SectionReference,
): DocumentInput<Collection> {
  if (collection.kind === "script") return appendRows(collection, cardIds, createId);
  const target = section ??
    collection.sections[0] ?? { id: createId(), title: DEFAULT_SECTION_TITLE };
  return appendSectionCards(collection, target, cardIds);
}
