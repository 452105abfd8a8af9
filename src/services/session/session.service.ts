import { createStore, type StoreApi } from "zustand/vanilla";

import type { SessionResponse } from "@/src/generated/types.gen";
import {
  type Account,
  type AccountListeners,
  type DataRetention,
  openAccount,
} from "@/src/services/session/account";
import {
  type Credentials,
  readCredentials,
  writeCredentials,
} from "@/src/services/session/credentials";
import type { OpenStoreOptions } from "@/src/services/storage/document-store.service";
import type { Services } from "@/src/types/services.types";
import { createTaskQueue } from "@/src/utils/task-queue.util";

export type SessionState =
  | { status: "restoring" }
  /** The device's storage could not be opened. `restoreSession` tries again. */
  | { status: "failed"; error: unknown }
  /** `wasExpired`: the server refused the token. Pending changes wait for the next sign-in. */
  | { status: "signedOut"; wasExpired: boolean }
  | { status: "signedIn"; account: Account };

export type SessionActions = {
  /** Opens the stored session without waiting for a request, so that the app starts offline. */
  restoreSession(): Promise<void>;
  requestCode(email: string): Promise<void>;
  /** Rejects with an `ApiError` of status 401 for a wrong or expired code. */
  signInWithCode(email: string, code: string): Promise<void>;
  signInWithPasskey(): Promise<"signedIn" | "cancelled">;
  /** Works offline. Pending changes stay on the device for the user's next sign-in. */
  signOut(): Promise<void>;
  /** Rejects, and changes nothing, unless the server confirms the deletion. */
  deleteAccount(): Promise<void>;
};

type SessionService = {
  state: StoreApi<SessionState>;
  actions: SessionActions;
  /** Stops syncing and closes the database. The stored session remains. */
  close(): Promise<void>;
};

export function createSessionService(services: Services): SessionService {
  const { api, clock, crashReporter, passkeys, tokenStorage } = services;
  const state = createStore<SessionState>(() => ({ status: "restoring" }));
  // Transitions run one at a time, so an account has closed before the next one opens.
  const enqueue = createTaskQueue();
  let currentAccount: Account | undefined;

  function reportError(error: unknown): void {
    crashReporter.reportError(error, "session");
  }

  async function closeAccount(nextState: SessionState, retention: DataRetention): Promise<void> {
    const account = currentAccount;
    currentAccount = undefined;
    state.setState(nextState, true);
    await account?.close(retention).catch(reportError);
  }

  async function endSession(retention: DataRetention, wasExpired = false): Promise<void> {
    await tokenStorage.clear();
    await closeAccount({ status: "signedOut", wasExpired }, retention);
  }

  async function startAccount(
    credentials: Credentials,
    storeOptions?: OpenStoreOptions,
  ): Promise<Account> {
    /** A response may arrive after its account has closed, and must not affect the next one. */
    function runWhileOpen(task: () => Promise<void>): void {
      enqueue(async () => currentAccount === account && task()).catch(reportError);
    }
    const listeners: AccountListeners = {
      onAccountDeleted: () => runWhileOpen(() => endSession("erase")),
      onTokenRejected: () => runWhileOpen(() => endSession("keep", true)),
      onTokenRenewed: (renewed) => runWhileOpen(() => writeCredentials(tokenStorage, renewed)),
    };
    const account = await openAccount(services, credentials, listeners, storeOptions);
    currentAccount = account;
    return account;
  }

  async function failSession(error: unknown): Promise<void> {
    reportError(error);
    await closeAccount({ status: "failed", error }, "keep");
  }

  async function restoreSession(): Promise<void> {
    await closeAccount({ status: "restoring" }, "keep");
    const credentials = await readCredentials(tokenStorage);
    if (!credentials) return state.setState({ status: "signedOut", wasExpired: false }, true);
    state.setState({ status: "signedIn", account: await startAccount(credentials) }, true);
  }

  async function openSession({ token, user }: SessionResponse): Promise<void> {
    if (currentAccount) await closeAccount({ status: "restoring" }, "keep");
    const credentials = { token, user, issuedAt: clock.now() };
    const account = await startAccount(credentials, { shouldReplaceDeviceId: true });
    // Written second, so that a crash cannot leave a session that restores with the old device id.
    await writeCredentials(tokenStorage, credentials);
    // The entitlement decides the first screen. If this request fails, the next pull brings it.
    await account.entitlements.trackResponse(api.getAccount(token)).catch(() => undefined);
    state.setState({ status: "signedIn", account }, true);
  }

  const actions: SessionActions = {
    restoreSession: () => enqueue(() => restoreSession().catch(failSession)),
    requestCode: (email) => api.requestCode(email.trim()),
    async signInWithCode(email, code) {
      const response = await api.verifyCode(email.trim(), code);
      await enqueue(() => openSession(response).catch(failSession));
    },
    async signInWithPasskey() {
      const { challengeId, options } = await api.startPasskeySignIn();
      const credential = await passkeys.getCredential(options);
      if (!credential) return "cancelled";
      const response = await api.finishPasskeySignIn({ challengeId, credential });
      await enqueue(() => openSession(response).catch(failSession));
      return "signedIn";
    },
    signOut: () =>
      enqueue(async () => {
        const account = currentAccount;
        await endSession("keepIfUnsynced");
        // Offline, the token cannot be revoked. No copy of it remains, and it expires unused.
        account?.authorize(api.signOut).catch(() => undefined);
      }),
    deleteAccount: () =>
      enqueue(async () => {
        await currentAccount?.authorize(api.deleteAccount);
        await endSession("erase");
      }),
  };

  return {
    state,
    actions,
    close: () => enqueue(() => closeAccount({ status: "restoring" }, "keep")),
  };
}
