import { randomUUID } from "node:crypto";

import { GRACE_DAYS } from "@/src/generated/limits.gen";
import type { DocumentEnvelope } from "@/src/generated/types.gen";
import type {
  BillingPeriod,
  Entitlement,
  PaidTier,
  Passkey,
  User,
} from "@/src/types/account.types";
import type { DocumentKind, DocumentOfKind } from "@/src/types/document.types";
import type { Clock } from "@/src/types/services.types";
import { createEmitter } from "@/src/utils/emitter.util";
import {
  type DocumentCollection,
  formatTime,
  storeDocument,
} from "@/test-support/fakes/fake-document-collection";

export const TEST_EMAIL = "coach@example.test";
export const TEST_CODE = "246810";
export const DAY_MILLISECONDS = 24 * 60 * 60 * 1000;

/** By default a monthly plan with 30 days left. `expiresInDays: -4` is past the grace period. */
export type FakePlan = {
  tier: PaidTier;
  period?: BillingPeriod;
  isTrial?: boolean;
  expiresInDays?: number;
};

export type FakeAccount = {
  user: User;
  subscription?: { tier: PaidTier; period: BillingPeriod; isTrial: boolean; expiryTime: number };
  passkeys: (Passkey & { credentialId: string })[];
  collection: DocumentCollection;
};

/** The in-memory server's state. `fake-routes.ts` serves it over the HTTP contract. */
export class FakeServer {
  readonly accounts = new Map<string, FakeAccount>();
  /** A renewed token shares its session object, so a sign-out revokes both. */
  readonly sessionsByToken = new Map<string, { account: FakeAccount; isRevoked: boolean }>();
  readonly emailsWithCode = new Set<string>();
  readonly changes = createEmitter<FakeAccount>();
  syncEpoch = "initial";

  constructor(readonly clock: Clock) {}

  /** Creates the account if it does not exist. */
  getAccount(email = TEST_EMAIL): FakeAccount {
    const account = this.accounts.get(email) ?? {
      user: { id: randomUUID(), email, createdAt: formatTime(this.clock.now()) },
      passkeys: [],
      collection: { entries: {}, lastCursor: 0 },
    };
    this.accounts.set(email, account);
    return account;
  }

  startSession(account: FakeAccount) {
    const token = randomUUID();
    this.sessionsByToken.set(token, { account, isRevoked: false });
    return { token, user: account.user };
  }

  revokeSessions(email = TEST_EMAIL) {
    for (const session of this.sessionsByToken.values()) {
      if (session.account.user.email === email) session.isRevoked = true;
    }
  }

  setPlan(plan: FakePlan, email = TEST_EMAIL) {
    const { tier, period = "monthly", isTrial = false, expiresInDays = 30 } = plan;
    const account = this.getAccount(email);
    const expiryTime = this.clock.now() + expiresInDays * DAY_MILLISECONDS;
    account.subscription = { tier, period, isTrial, expiryTime };
    this.changes.emit(account);
  }

  getEntitlement({ user, subscription }: FakeAccount): Entitlement {
    if (!subscription) return { userId: user.id, tier: "none", status: "expired" };
    const { tier, period, isTrial, expiryTime } = subscription;
    const entitlement = { userId: user.id, tier, period, expiresAt: formatTime(expiryTime) };
    const daysSinceExpiry = (this.clock.now() - expiryTime) / DAY_MILLISECONDS;
    if (daysSinceExpiry >= GRACE_DAYS) return { ...entitlement, status: "expired" };
    if (daysSinceExpiry >= 0) return { ...entitlement, status: "grace" };
    return { ...entitlement, status: isTrial ? "trial" : "active" };
  }

  /** Stores `documents` as another device's edits, without validation or limits. */
  storeDocuments(documents: DocumentEnvelope[], email = TEST_EMAIL) {
    const account = this.getAccount(email);
    documents.forEach((document) => storeDocument(account.collection, document));
    this.changes.emit(account);
  }

  /** Includes deleted documents. */
  listDocuments<Kind extends DocumentKind>(kind: Kind, email = TEST_EMAIL) {
    return Object.values(this.getAccount(email).collection.entries)
      .map((entry) => entry.document)
      .filter((document) => document.kind === kind) as DocumentOfKind<Kind>[];
  }

  /** Returns a function that restores the account's documents and starts a new sync epoch. */
  createBackup(email = TEST_EMAIL) {
    const account = this.getAccount(email);
    const backup = JSON.stringify(account.collection);
    return () => {
      account.collection = JSON.parse(backup);
      this.syncEpoch = randomUUID();
    };
  }
}
