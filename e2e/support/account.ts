import { randomUUID } from "node:crypto";

import { expect, type Page } from "@playwright/test";

import { TEST_CODE } from "@/scripts/server/development-environment";
import { TEST_SERVER } from "@/scripts/test-server.config";
import type { StoredDocument } from "@/src/types/document.types";

const PUSH_BATCH_SIZE = 200;

export type Account = { email: string; token: string };

async function requestJson(route: string, body?: unknown, token?: string) {
  const response = await fetch(TEST_SERVER.origin + route, {
    method: body === undefined ? "GET" : "POST",
    headers: {
      "Content-Type": "application/json",
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${route} returned ${response.status}: ${text}`);
  return text === "" ? undefined : JSON.parse(text);
}

export function createTestEmail() {
  return `coach-${randomUUID().slice(0, 8)}@example.test`;
}

export async function setPlan(account: Account, tier: string, receipt = "dev:success") {
  const body = { productId: `${tier}.yearly`, receipt };
  await requestJson("/entitlement/verify", body, account.token);
}

/** Creates an account on the World plan through the API. */
export async function createAccount(documents: StoredDocument[] = []): Promise<Account> {
  const email = createTestEmail();
  await requestJson("/auth/code", { email });
  const { token } = await requestJson("/auth/verify", { email, code: TEST_CODE });
  const account = { email, token };
  await setPlan(account, "world");
  await pushDocuments(account, documents);
  return account;
}

export async function pushDocuments(account: Account, documents: StoredDocument[]) {
  for (let index = 0; index < documents.length; index += PUSH_BATCH_SIZE) {
    const body = { documents: documents.slice(index, index + PUSH_BATCH_SIZE) };
    const { results } = await requestJson("/sync/push", body, account.token);
    expect(results.filter((result: { status: string }) => result.status !== "stored")).toEqual([]);
  }
}

/** Returns the first page of the account's documents. */
export async function pullDocuments(account: Account): Promise<StoredDocument[]> {
  return (await requestJson("/sync/pull", undefined, account.token)).documents;
}

export async function submitSignIn(page: Page, email: string) {
  await page.getByLabel("Email", { exact: true }).fill(email);
  await page.getByRole("button", { name: "Email me a code" }).click();
  await page.getByLabel("Six-digit code").fill(TEST_CODE);
  await expect(page.getByLabel("Six-digit code")).toBeHidden();
}

/** Opens `path` and signs in there. */
export async function signIn(page: Page, account: Account, path = "/") {
  await page.goto(TEST_SERVER.origin + path);
  await submitSignIn(page, account.email);
}
