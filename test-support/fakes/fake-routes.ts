import { randomUUID } from "node:crypto";
import { URL } from "node:url";

import { MAX_BATCH_DOCUMENTS } from "@/src/generated/limits.gen";
import type { HttpRequest } from "@/src/services/api/http.client";
import { getCustomLimit } from "@/src/services/entitlement/entitlement-rules";
import {
  formatTime,
  mergeDocuments,
  readPage,
} from "@/test-support/fakes/fake-document-collection";
import { type FakeAccount, type FakeServer, TEST_CODE } from "@/test-support/fakes/fake-server";

export type FakeResponse = { status: number; body?: unknown };

type Request = { server: FakeServer; url: URL; pathId: string; body: any };
type AuthorizedRequest = Request & { account: FakeAccount; token: string };

const PASSKEY_OPTIONS = { challenge: "Y2hhbGxlbmdl", timeout: 60_000 };

export function createErrorResponse(status: number, code: string): FakeResponse {
  return { status, body: { code, message: code } };
}

function createJsonResponse(body: unknown): FakeResponse {
  return { status: 200, body };
}

const PUBLIC_ROUTES: Record<string, (request: Request) => FakeResponse> = {
  "POST /auth/code"({ server, body }) {
    server.emailsWithCode.add(body.email.trim().toLowerCase());
    return { status: 202 };
  },
  "POST /auth/verify"({ server, body }) {
    const email = body.email.trim().toLowerCase();
    const isValid = body.code === TEST_CODE && server.emailsWithCode.delete(email);
    if (!isValid) return createErrorResponse(401, "invalid_code");
    return createJsonResponse(server.startSession(server.getAccount(email)));
  },
  "POST /auth/passkey/sign-in/options"() {
    const options = { ...PASSKEY_OPTIONS, rpId: "example.test", userVerification: "required" };
    return createJsonResponse({ challengeId: randomUUID(), options });
  },
  "POST /auth/passkey/sign-in"({ server, body }) {
    const account = [...server.accounts.values()].find(({ passkeys }) =>
      passkeys.some((passkey) => passkey.credentialId === body.credential.id),
    );
    if (!account) return createErrorResponse(401, "invalid_passkey");
    return createJsonResponse(server.startSession(account));
  },
};

const AUTHORIZED_ROUTES: Record<string, (request: AuthorizedRequest) => FakeResponse> = {
  "POST /auth/renew"({ server, account, token }) {
    const newToken = randomUUID();
    server.sessionsByToken.set(newToken, server.sessionsByToken.get(token)!);
    return createJsonResponse({ token: newToken, user: account.user });
  },
  "POST /auth/sign-out"({ server, token }) {
    server.sessionsByToken.get(token)!.isRevoked = true;
    return { status: 204 };
  },
  "GET /account": ({ server, account }) =>
    createJsonResponse({ user: account.user, entitlement: server.getEntitlement(account) }),
  "DELETE /account"({ server, account }) {
    server.revokeSessions(account.user.email);
    server.accounts.delete(account.user.email);
    return { status: 204 };
  },
  "POST /entitlement/verify"({ server, account, body }) {
    const expiresInDays = { "dev:success": 7, "dev:expired": -30 }[body.receipt as string];
    if (!expiresInDays) return createErrorResponse(400, "invalid_receipt");
    const [tier, period] = body.productId.split(".");
    const keepsPlan = body.isRestore && expiresInDays < 0 && account.subscription !== undefined;
    const plan = { tier, period, isTrial: true, expiresInDays };
    if (!keepsPlan) server.setPlan(plan, account.user.email);
    return createJsonResponse(server.getEntitlement(account));
  },
  "POST /auth/passkey/register/options"({ account: { user } }) {
    const options = {
      ...PASSKEY_OPTIONS,
      rp: { id: "example.test", name: "Chalkdeck" },
      user: { id: user.id, name: user.email, displayName: user.email },
      pubKeyCredParams: [{ type: "public-key", alg: -7 }],
      excludeCredentials: [],
      authenticatorSelection: {
        residentKey: "required",
        requireResidentKey: true,
        userVerification: "required",
      },
      attestation: "none",
    };
    return createJsonResponse({ challengeId: randomUUID(), options });
  },
  "POST /auth/passkey/register"({ server, account, body }) {
    const passkey = {
      id: randomUUID(),
      name: body.name,
      createdAt: formatTime(server.clock.now()),
    };
    account.passkeys.push({ ...passkey, credentialId: body.credential.id });
    return { status: 201, body: passkey };
  },
  "GET /auth/passkey/credentials": ({ account }) =>
    createJsonResponse({ passkeys: account.passkeys }),
  "DELETE /auth/passkey/credentials/{id}"({ account, pathId }) {
    account.passkeys = account.passkeys.filter((passkey) => passkey.id !== pathId);
    return { status: 204 };
  },
  "POST /sync/push"({ server, account, body }) {
    const { status, tier } = server.getEntitlement(account);
    if (body.documents.length > MAX_BATCH_DOCUMENTS) {
      return createErrorResponse(400, "invalid_request");
    }
    if (status === "expired") return createErrorResponse(403, "entitlement_required");
    const { lastCursor } = account.collection;
    const now = server.clock.now();
    const context = { deviceId: body.deviceId, customLimit: getCustomLimit(tier), now };
    const results = mergeDocuments(account.collection, body.documents, context);
    if (account.collection.lastCursor > lastCursor) server.changes.emit(account);
    return createJsonResponse({ serverTime: formatTime(now), results });
  },
  "GET /sync/pull": ({ server, account, url }) =>
    createJsonResponse({
      ...readPage(account.collection, url.searchParams.get("since")),
      syncEpoch: server.syncEpoch,
      serverTime: formatTime(server.clock.now()),
      entitlement: server.getEntitlement(account),
    }),
  "GET /documents/{id}/revisions"({ account, pathId }) {
    const entry = account.collection.entries[pathId];
    if (!entry) return createErrorResponse(404, "not_found");
    return createJsonResponse({ revisions: entry.revisions, hasMore: false });
  },
};

const PATH_ID = /(?<=^\/documents\/|\/credentials\/)[^/]+/;

export function handleRequest(server: FakeServer, href: string, http: HttpRequest): FakeResponse {
  const url = new URL(href);
  const route = `${http.method} ${url.pathname.replace(PATH_ID, "{id}")}`;
  const pathId = decodeURIComponent(PATH_ID.exec(url.pathname)?.[0] ?? "");
  const request = { server, url, pathId, body: http.body && JSON.parse(http.body) };
  if (PUBLIC_ROUTES[route]) return PUBLIC_ROUTES[route](request);

  const token = http.headers.Authorization?.replace("Bearer ", "") ?? "";
  const session = server.sessionsByToken.get(token);
  if (session && ![...server.accounts.values()].includes(session.account)) {
    return createErrorResponse(401, "account_deleted");
  }
  if (!session || session.isRevoked) return createErrorResponse(401, "not_authenticated");
  const response = AUTHORIZED_ROUTES[route]?.({ ...request, account: session.account, token });
  return response ?? createErrorResponse(404, "not_found");
}
