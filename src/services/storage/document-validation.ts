import { z } from "zod";

import {
  MAX_ALIGNMENTS,
  MAX_CALL_NUMBERS,
  MAX_DOCUMENT_BYTES,
  MAX_TEAM_PLAYERS,
} from "@/src/generated/limits.gen";
import * as schemas from "@/src/generated/zod.gen";
import type { CardPlayer, StoredDocument } from "@/src/types/document.types";
import { countUtf8Bytes } from "@/src/utils/json.util";

const SURROGATE_ESCAPE = /\\ud[89a-f]/i;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** "unreadable": the stored document is of another kind, or from a newer version of the app. */
export type DocumentErrorReason = "invalid" | "tooLarge" | "missing" | "unreadable";

export class DocumentError extends Error {
  override name = "DocumentError";

  constructor(
    readonly reason: DocumentErrorReason,
    message: string,
  ) {
    super(message);
  }
}

/** The generated `zStoredDocument` is a plain union, which validates against each kind in turn. */
export const documentSchema = z.discriminatedUnion("kind", [
  schemas.zPlayCard,
  schemas.zCustomFormation,
  schemas.zCustomFront,
  schemas.zCustomCoverage,
  schemas.zTermOverride,
  schemas.zTermAlias,
  schemas.zPlayScript,
  schemas.zPlaybook,
  schemas.zAccountSettings,
]);

/** A draft is kept even while its name could not be saved. */
export const cardContentSchema = schemas.zPlayCard
  .omit({
    id: true,
    kind: true,
    schemaVersion: true,
    createdAt: true,
    updatedAt: true,
    deleted: true,
    thumbnail: true,
  })
  .extend({ name: z.string() });

function findPlayerViolation(players: CardPlayer[]): string | undefined {
  if (new Set(players.map((player) => player.slotId)).size < players.length) {
    return "players: slotId must be unique on a card.";
  }
  const offenseCount = players.filter((player) => player.team === "offense").length;
  const hasOversizedTeam = Math.max(offenseCount, players.length - offenseCount) > MAX_TEAM_PLAYERS;
  return hasOversizedTeam ? `players: a team has at most ${MAX_TEAM_PLAYERS}.` : undefined;
}

function exceedsKeyCount(map: object | undefined, maxKeyCount: number): boolean {
  return Object.keys(map ?? {}).length > maxKeyCount;
}

/** The server's limits on map sizes, which the generated schemas omit. */
function hasOversizedMap(document: StoredDocument): boolean {
  switch (document.kind) {
    case "front":
      return exceedsKeyCount(document.alignmentsByFormation, MAX_ALIGNMENTS);
    case "coverage":
      return [document.alignments, document.assignments].some((map) =>
        exceedsKeyCount(map, MAX_ALIGNMENTS),
      );
    case "script":
    case "playbook":
      return exceedsKeyCount(document.callNumbers, MAX_CALL_NUMBERS);
    default:
      return false;
  }
}

/** `JSON.stringify` writes a surrogate as an escape sequence only when it is unpaired. */
function hasUnpairedSurrogate(json: string): boolean {
  // The second test skips escaped backslashes. It copies the text, so it runs only after a match.
  return SURROGATE_ESCAPE.test(json) && SURROGATE_ESCAPE.test(json.replaceAll("\\\\", ""));
}

function exceedsByteLimit(json: string): boolean {
  const mayExceedLimit = json.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_DOCUMENT_BYTES;
  return mayExceedLimit && countUtf8Bytes(json) > MAX_DOCUMENT_BYTES;
}

/** Returns `input` without unknown fields. Throws a `DocumentError` if the server would reject it. */
export function validateDocument(input: StoredDocument): StoredDocument {
  const { data: document, error } = documentSchema.safeParse(input);
  if (error) {
    const reason = error.issues[0]?.code === "too_big" ? "tooLarge" : "invalid";
    throw new DocumentError(reason, `Invalid ${input.kind}: ${z.prettifyError(error)}`);
  }
  const playerViolation = document.kind === "card" && findPlayerViolation(document.players);
  if (playerViolation) throw new DocumentError("invalid", playerViolation);
  const json = JSON.stringify(document);
  if (hasUnpairedSurrogate(json)) {
    throw new DocumentError("invalid", `The ${input.kind} holds an unpaired surrogate.`);
  }
  if (hasOversizedMap(document) || exceedsByteLimit(json)) {
    throw new DocumentError("tooLarge", `The ${input.kind} exceeds a map or byte limit.`);
  }
  return document;
}

/** Whether this version of the app knows the document's kind and `schemaVersion`. */
export function isReadableDocument(document: unknown): document is StoredDocument {
  return documentSchema.safeParse(document).success;
}
