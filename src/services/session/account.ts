import type { StoreApi } from "zustand/vanilla";

import { TOKEN_RENEWAL_INTERVAL_MILLISECONDS } from "@/src/config/network.config";
import { type Catalog, createCatalog } from "@/src/domain/catalog/catalog";
import { ApiError, hasHttpStatus } from "@/src/services/api/api-errors";
import type { AuthorizeRequest } from "@/src/services/api/api.client";
import { deriveFromDocuments } from "@/src/services/cache/resident-documents";
import { createDraftService, type DraftService } from "@/src/services/drafts/draft.service";
import {
  type EntitlementService,
  openEntitlementService,
} from "@/src/services/entitlement/entitlement.service";
import type { Credentials } from "@/src/services/session/credentials";
import {
  openSettingsService,
  type SettingsService,
} from "@/src/services/settings/settings.service";
import {
  createDocumentStore,
  type DocumentStore,
  getDatabaseName,
  openRecordStore,
  type OpenStoreOptions,
} from "@/src/services/storage/document-store.service";
import { createUserStorage, removeAllItems } from "@/src/services/storage/user-storage";
import { createSyncEngine, type SyncEngine } from "@/src/services/sync/sync-engine";
import { hasUnsyncedDocuments } from "@/src/services/sync/sync-queries";
import { startSyncScheduler } from "@/src/services/sync/sync-scheduler";
import type { User } from "@/src/types/account.types";
import type { KeyValueStorage, Services } from "@/src/types/services.types";

/** What happens to the user's data on this device when the account closes. */
export type DataRetention = "keep" | "keepIfUnsynced" | "erase";

/** The services of one signed-in user. Nothing in it is shared with another user. */
export type Account = {
  user: User;
  documents: DocumentStore;
  catalog: StoreApi<Catalog>;
  settings: SettingsService;
  /** Small values that stay on this device, until the account is deleted. */
  storage: KeyValueStorage;
  drafts: DraftService;
  entitlements: EntitlementService;
  sync: SyncEngine;
  authorize: AuthorizeRequest;
  close(retention: DataRetention): Promise<void>;
};

export type AccountListeners = {
  onAccountDeleted(): void;
  onTokenRejected(): void;
  onTokenRenewed(credentials: Credentials): void;
};

function openCatalog(documents: DocumentStore): Promise<StoreApi<Catalog>> {
  return deriveFromDocuments(
    documents,
    ["formation", "front", "coverage", "termOverride"],
    (listDocuments) =>
      createCatalog({
        formations: listDocuments("formation"),
        fronts: listDocuments("front"),
        coverages: listDocuments("coverage"),
        termOverrides: listDocuments("termOverride"),
      }),
  );
}

export async function openAccount(
  services: Services,
  initialCredentials: Credentials,
  listeners: AccountListeners,
  storeOptions?: OpenStoreOptions,
): Promise<Account> {
  const { api, clock } = services;
  const { user } = initialCredentials;
  let credentials = initialCredentials;

  const authorize: AuthorizeRequest = async (request) => {
    try {
      return await request(credentials.token);
    } catch (error) {
      const isAccountDeleted = error instanceof ApiError && error.code === "account_deleted";
      if (isAccountDeleted) listeners.onAccountDeleted();
      else if (hasHttpStatus(error, 401)) listeners.onTokenRejected();
      throw error;
    }
  };

  async function renewTokenIfDue(): Promise<void> {
    if (Math.abs(clock.now() - credentials.issuedAt) < TOKEN_RENEWAL_INTERVAL_MILLISECONDS) return;
    const { token } = await authorize(api.renewToken);
    credentials = { token, user, issuedAt: clock.now() };
    listeners.onTokenRenewed(credentials);
  }

  const records = await openRecordStore(services, user.id, storeOptions);
  const documents = createDocumentStore(records);
  const catalog = await openCatalog(documents);
  const settings = await openSettingsService(documents);
  const storage = createUserStorage(services.keyValueStorage, user.id);
  const drafts = createDraftService(storage, clock);
  const dependencies = { ...services, userId: user.id, records, authorize };
  const entitlements = await openEntitlementService(dependencies);
  const sync = await createSyncEngine({ ...dependencies, entitlements });
  const stopScheduler = startSyncScheduler(services, {
    engine: sync,
    records,
    getToken: () => credentials.token,
    // The old token stays valid after a failed renewal, and the next sync tries again.
    onSyncSuccess: () => void renewTokenIfDue().catch(() => undefined),
  });

  async function close(retention: DataRetention): Promise<void> {
    stopScheduler();
    sync.stop();
    // Queued together, so that no save can commit between the check and the deletion.
    const [hasUnsynced] = await Promise.all([records.read(hasUnsyncedDocuments), records.close()]);
    const shouldDeleteDatabase =
      retention === "erase" || (retention === "keepIfUnsynced" && !hasUnsynced);
    if (shouldDeleteDatabase) await services.databases.deleteDatabase(getDatabaseName(user.id));
    if (retention === "erase") await removeAllItems(storage);
  }

  return {
    user,
    documents,
    catalog,
    settings,
    storage,
    drafts,
    entitlements,
    sync,
    authorize,
    close,
  };
}
