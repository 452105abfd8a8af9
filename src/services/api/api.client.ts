import type {
  AccountResponse,
  Entitlement,
  Passkey,
  PasskeyRegistrationChallenge,
  PasskeyRegistrationRequest,
  PasskeySignInChallenge,
  PasskeySignInRequest,
  PullResponse,
  PushRequest,
  PushResponse,
  RevisionListResponse,
  SessionResponse,
  VerifyReceiptRequest,
} from "@/src/generated/types.gen";
import * as schemas from "@/src/generated/zod.gen";
import {
  type EventListeners,
  openEventSocket,
  type SocketOptions,
} from "@/src/services/api/event-socket";
import { createHttpClient, type HttpOptions } from "@/src/services/api/http.client";

/** Runs `request` with the account's current token. A 401 response ends the session. */
export type AuthorizeRequest = <Result>(
  request: (token: string) => Promise<Result>,
) => Promise<Result>;

/** Holds no token, so that a late request of one account can never run as the next. */
export type ApiClient = {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<SessionResponse>;
  renewToken(token: string): Promise<SessionResponse>;
  signOut(token: string): Promise<void>;
  getAccount(token: string): Promise<AccountResponse>;
  deleteAccount(token: string): Promise<void>;
  verifyPurchase(token: string, body: VerifyReceiptRequest): Promise<Entitlement>;
  startPasskeySignIn(): Promise<PasskeySignInChallenge>;
  finishPasskeySignIn(body: PasskeySignInRequest): Promise<SessionResponse>;
  startPasskeyRegistration(token: string): Promise<PasskeyRegistrationChallenge>;
  finishPasskeyRegistration(token: string, body: PasskeyRegistrationRequest): Promise<void>;
  listPasskeys(token: string): Promise<Passkey[]>;
  deletePasskey(token: string, id: string): Promise<void>;
  pushDocuments(token: string, body: PushRequest): Promise<PushResponse>;
  pullDocuments(token: string, cursor: string | null): Promise<PullResponse>;
  /** `before` is the id of the last revision of the previous page. */
  listRevisions(token: string, id: string, before?: number): Promise<RevisionListResponse>;
  /** Returns a function that closes the socket without calling `onClose`. */
  openEventSocket(token: string, listeners: EventListeners): () => void;
};

// The generated schemas describe only a document's envelope, and would strip its other fields.
const syncedDocumentSchema = schemas.zSyncedDocument.loose();
const pullSchema = schemas.zPullResponse.extend({ documents: syncedDocumentSchema.array() });
const pushSchema = schemas.zPushResponse.extend({
  results: schemas.zPushResult.extend({ document: syncedDocumentSchema.optional() }).array(),
});
const revisionsSchema = schemas.zRevisionListResponse.extend({
  revisions: schemas.zRevision.extend({ document: schemas.zDocumentEnvelope.loose() }).array(),
});

function formatQuery(name: string, value: string | number | null | undefined): string {
  return value === null || value === undefined ? "" : `?${name}=${encodeURIComponent(value)}`;
}

export function createApiClient(options: HttpOptions & SocketOptions): ApiClient {
  const { send, requestJson } = createHttpClient(options);
  return {
    requestCode: (email) => send("POST", "/auth/code", { body: { email } }),
    verifyCode: (email, code) =>
      requestJson(schemas.zSessionResponse, "POST", "/auth/verify", { body: { email, code } }),
    renewToken: (token) => requestJson(schemas.zSessionResponse, "POST", "/auth/renew", { token }),
    signOut: (token) => send("POST", "/auth/sign-out", { token }),
    getAccount: (token) => requestJson(schemas.zAccountResponse, "GET", "/account", { token }),
    deleteAccount: (token) => send("DELETE", "/account", { token }),
    verifyPurchase: (token, body) =>
      requestJson(schemas.zEntitlement, "POST", "/entitlement/verify", { token, body }),

    startPasskeySignIn: () =>
      requestJson(schemas.zPasskeySignInChallenge, "POST", "/auth/passkey/sign-in/options", {}),
    finishPasskeySignIn: (body) =>
      requestJson(schemas.zSessionResponse, "POST", "/auth/passkey/sign-in", { body }),
    startPasskeyRegistration(token) {
      const path = "/auth/passkey/register/options";
      return requestJson(schemas.zPasskeyRegistrationChallenge, "POST", path, { token });
    },
    finishPasskeyRegistration: (token, body) =>
      send("POST", "/auth/passkey/register", { token, body }),
    async listPasskeys(token) {
      const path = "/auth/passkey/credentials";
      return (await requestJson(schemas.zPasskeyListResponse, "GET", path, { token })).passkeys;
    },
    deletePasskey: (token, id) => send("DELETE", `/auth/passkey/credentials/${id}`, { token }),

    pushDocuments: (token, body) => requestJson(pushSchema, "POST", "/sync/push", { token, body }),
    pullDocuments: (token, cursor) =>
      requestJson(pullSchema, "GET", `/sync/pull${formatQuery("since", cursor)}`, { token }),
    listRevisions(token, id, before) {
      const path = `/documents/${encodeURIComponent(id)}/revisions${formatQuery("before", before)}`;
      return requestJson(revisionsSchema, "GET", path, { token });
    },
    openEventSocket: (token, listeners) => openEventSocket(options, token, listeners),
  };
}
