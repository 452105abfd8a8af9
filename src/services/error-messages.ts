import { LIMIT_REACHED_MESSAGE } from "@/src/domain/customs/custom-limits";
import { MAX_PASSKEYS } from "@/src/generated/limits.gen";
import type { RejectionCode } from "@/src/generated/types.gen";
import { ApiError, isRequestError, NetworkError } from "@/src/services/api/api-errors";
import {
  DocumentError,
  type DocumentErrorReason,
} from "@/src/services/storage/document-validation";

const DOCUMENT_ERROR_MESSAGES: Record<DocumentErrorReason, string> = {
  invalid: "Something in it can't be saved. Check the name and your last change.",
  tooLarge: "This is too large to save. Shorten it, or split it in two.",
  missing: "This was deleted, possibly on another device.",
  unreadable: "This was changed by a newer version of Chalkdeck. Update the app to edit it.",
};

const API_ERROR_MESSAGES: Record<string, string> = {
  invalid_code: "That code is wrong or has expired. Ask for a new one.",
  invalid_passkey: "That passkey could not be verified.",
  invalid_receipt: "That purchase could not be verified.",
  passkey_limit: `An account can have ${MAX_PASSKEYS} passkeys. Remove one first.`,
  entitlement_required: "Changes need an active plan.",
  throttled: "Too many tries. Wait a while, then try again.",
};

const REJECTION_MESSAGES: Record<RejectionCode, string> = {
  limit_reached: LIMIT_REACHED_MESSAGE,
  document_too_large: "Too large to sync. Shorten it, or split it in two.",
  invalid_document: "The server could not read it. Edit and save it to try again.",
  duplicate_id: "The server could not read it. Edit and save it to try again.",
  unknown_kind: "The server is too old to store it.",
  unsupported_schema_version: "The server is too old to store it.",
};

/** The sentence to show for a failed save, read or request. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof DocumentError) return DOCUMENT_ERROR_MESSAGES[error.reason];
  if (error instanceof NetworkError) return "Could not reach Chalkdeck. Check connection.";
  if (error instanceof ApiError) {
    return API_ERROR_MESSAGES[error.code] ?? "Chalkdeck's server had a problem. Try again.";
  }
  return "Something went wrong. Check that this device has free space, then try again.";
}

/** The sentence to show when requesting a code or signing in fails. */
export function getSignInErrorMessage(error: unknown): string {
  const isRefusal = error instanceof ApiError && [401, 429].includes(error.status);
  if (isRefusal) return getErrorMessage(error);
  if (error instanceof ApiError && error.code === "invalid_request") {
    return "Check the email address and try again.";
  }
  return "Could not reach sign-in. Check connection.";
}

/** Like `getSignInErrorMessage`, for a ceremony that the device itself can fail. */
export function getPasskeySignInErrorMessage(error: unknown): string {
  if (isRequestError(error)) return getSignInErrorMessage(error);
  return "This device could not use a passkey. Sign in with an email code instead.";
}

/** Why the server refused to store a document. */
export function getRejectionMessage(code: RejectionCode): string {
  return REJECTION_MESSAGES[code];
}
