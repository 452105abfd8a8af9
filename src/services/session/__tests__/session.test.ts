import { flushPromises } from "@/test-support/fakes/fake-clock";
import { DAY_MILLISECONDS, TEST_CODE, TEST_EMAIL } from "@/test-support/fakes/fake-server";
import { createFakeServices, startSession } from "@/test-support/fakes/fake-services";
import { buildCard } from "@/test-support/fakes/sample-documents";
import { restartDevice, startDevice, startSecondDevice } from "@/test-support/fakes/start-device";

async function signIn(session, email = TEST_EMAIL) {
  await session.actions.requestCode(email);
  await session.actions.signInWithCode(email, TEST_CODE);
  await flushPromises();
  return session.getAccount();
}

async function startSignedOut() {
  const services = await createFakeServices({ isSignedIn: false });
  return { ...services, session: await startSession(services) };
}

async function startWithPendingCard() {
  const device = await startDevice();
  await device.setOnline(false);
  await device.store.saveDocument(buildCard());
  await flushPromises();
  return device;
}

describe("signing in", () => {
  it("knows the plan when the status becomes signedIn", async () => {
    const { session } = await startSignedOut();
    const tiers = [];
    session.state.subscribe(({ account }) =>
      tiers.push(account.entitlements.state.getState().tier),
    );
    await signIn(session);
    expect(tiers).toEqual(["world"]);
  });

  it("pushes under a new device id from a database that it kept", async () => {
    const { session, network, server } = await startSignedOut();
    async function signInAndPush(name) {
      const { documents, sync } = await signIn(session);
      await documents.saveDocument(buildCard({ id: name }));
      await sync.syncNow();
      server.revokeSessions();
      await sync.syncNow();
      await flushPromises();
      return JSON.parse(network.requests.findLast(({ path }) => path === "/sync/push").body)
        .deviceId;
    }
    const firstDeviceId = await signInAndPush("first");
    expect(await signInAndPush("second")).not.toBe(firstDeviceId);
  });

  it("opens the database once", async () => {
    const { session, databases } = await startSignedOut();
    const openDatabase = jest.spyOn(databases, "openDatabase");
    await signIn(session);
    expect(openDatabase).toHaveBeenCalledTimes(1);
  });

  it("stores no token while the device id cannot be replaced", async () => {
    const { session, databases, tokenStorage } = await startSignedOut();
    databases.failStatements(/INTO metadata/);
    await session.actions.requestCode(TEST_EMAIL);
    await session.actions.signInWithCode(TEST_EMAIL, TEST_CODE);
    expect(tokenStorage.value).toBeNull();
  });

  it("does not keep syncing when the token cannot be stored", async () => {
    const { session, network, clock, tokenStorage } = await startSignedOut();
    jest.spyOn(tokenStorage, "write").mockRejectedValue(new Error("The keychain is locked."));
    await session.actions.requestCode(TEST_EMAIL);
    await session.actions.signInWithCode(TEST_EMAIL, TEST_CODE);
    await flushPromises();
    network.requests.length = 0;
    await clock.advance(60_000);
    expect(network.requests).toEqual([]);
  });

  it("stays signed out after a wrong code", async () => {
    const { session } = await startSignedOut();
    await session.actions.requestCode(TEST_EMAIL);
    const attempt = session.actions.signInWithCode(TEST_EMAIL, "000000");
    await expect(attempt).rejects.toMatchObject({ status: 401 });
    expect(session.state.getState().status).toBe("signedOut");
  });

  it("signs in with a registered passkey", async () => {
    const { session, server, passkeys } = await startSignedOut();
    server.getAccount().passkeys.push({ credentialId: passkeys.credentialId });
    await session.actions.signInWithPasskey();
    expect(session.getAccount().user.email).toBe(TEST_EMAIL);
  });

  it("resolves with cancelled when the passkey prompt is dismissed", async () => {
    const { session, passkeys } = await startSignedOut();
    passkeys.willCancel = true;
    expect(await session.actions.signInWithPasskey()).toBe("cancelled");
  });
});

describe("restoring", () => {
  it("opens the account with its plan while offline", async () => {
    const device = await startDevice();
    await device.setOnline(false);
    expect((await restartDevice(device)).account.entitlements.canEdit()).toBe(true);
  });

  it("treats malformed credentials as signed out", async () => {
    const services = await createFakeServices();
    services.tokenStorage.value = "{not json";
    expect((await startSession(services)).state.getState().status).toBe("signedOut");
  });

  it("fails while the database cannot be opened, and succeeds on a retry", async () => {
    const services = await createFakeServices();
    services.databases.failStatements(/PRAGMA/);
    const session = await startSession(services);
    expect(session.state.getState().status).toBe("failed");
    services.databases.failStatements(null);
    await session.actions.restoreSession();
    expect(session.state.getState().status).toBe("signedIn");
  });
});

describe("the token", () => {
  it("is renewed and stored once it is a day old", async () => {
    const device = await startDevice();
    const oldToken = JSON.parse(device.tokenStorage.value).token;
    await device.session.close();
    await device.clock.advance(DAY_MILLISECONDS);
    await restartDevice(device);
    expect(JSON.parse(device.tokenStorage.value).token).not.toBe(oldToken);
  });

  it("ends the session on 401, and the next sign-in sends the queue", async () => {
    const device = await startWithPendingCard();
    device.server.revokeSessions();
    await device.setOnline(true);
    expect(device.session.state.getState()).toEqual({ status: "signedOut", wasExpired: true });
    await signIn(device.session);
    expect(device.server.listDocuments("card")).toMatchObject([{ name: "Power Rt" }]);
  });

  it("of a closed account cannot end the next account's session", async () => {
    const { session, account, api } = await startDevice();
    await session.actions.signOut();
    await signIn(session, "assistant@example.test");
    await expect(account.authorize(api.getAccount)).rejects.toMatchObject({ status: 401 });
    await flushPromises();
    expect(session.getAccount().user.email).toBe("assistant@example.test");
  });
});

describe("signing out", () => {
  it("revokes and removes the token", async () => {
    const { session, api, tokenStorage } = await startDevice();
    const { token } = JSON.parse(tokenStorage.value);
    await session.actions.signOut();
    await expect(api.getAccount(token)).rejects.toMatchObject({ status: 401 });
    expect(tokenStorage.value).toBeNull();
  });

  it("deletes a fully synced database", async () => {
    const { session, databases } = await startDevice({ documents: [buildCard()] });
    await session.actions.signOut();
    expect(databases.files.size).toBe(0);
  });

  it("keeps pending changes for the same account's next sign-in", async () => {
    const device = await startWithPendingCard();
    await device.session.actions.signOut();
    await device.setOnline(true);
    await signIn(device.session);
    expect(device.server.listDocuments("card")).toMatchObject([{ name: "Power Rt" }]);
  });

  it("neither shows nor sends one account's cards and drafts to the next", async () => {
    const device = await startWithPendingCard();
    await device.account.drafts.saveDraft({ cardId: "card-1", content: buildCard() });
    await device.session.actions.signOut();
    await device.setOnline(true);
    device.server.setPlan({ tier: "world" }, "assistant@example.test");
    const { documents, drafts } = await signIn(device.session, "assistant@example.test");
    expect(await documents.listCardSummaries()).toEqual([]);
    expect(await drafts.listDrafts()).toEqual([]);
    expect(device.server.listDocuments("card", "assistant@example.test")).toEqual([]);
  });
});

describe("deleting the account", () => {
  it("erases its database and drafts", async () => {
    const { session, account, databases, keyValueStorage } = await startDevice();
    await account.drafts.saveDraft({ cardId: "card-1", content: buildCard() });
    await session.actions.deleteAccount();
    expect([databases.files.size, keyValueStorage.items.size]).toEqual([0, 0]);
  });

  it("erases the database of another device at its next sync", async () => {
    const phone = await startDevice({ documents: [buildCard()] });
    const laptop = await startSecondDevice(phone);
    await phone.session.actions.deleteAccount();
    await phone.clock.advance(30_000);
    expect(laptop.session.state.getState()).toEqual({ status: "signedOut", wasExpired: false });
    expect(laptop.databases.files.size).toBe(0);
  });

  it("changes nothing while offline", async () => {
    const { session, store } = await startWithPendingCard();
    await expect(session.actions.deleteAccount()).rejects.toThrow("unreachable");
    expect(await store.listCardSummaries()).toHaveLength(1);
  });
});
