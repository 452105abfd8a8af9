import { getRetryDelay } from "@/src/services/sync/retry-delay";
import { flushPromises } from "@/test-support/fakes/fake-clock";
import { createErrorResponse } from "@/test-support/fakes/fake-routes";
import { buildCard } from "@/test-support/fakes/sample-documents";
import { restartDevice, startDevice } from "@/test-support/fakes/start-device";

async function startDeviceWithoutSocket() {
  const device = await startDevice();
  device.network.areSocketsBlocked = true;
  return restartDevice(device);
}

it("doubles the retry delay from 1 s up to 30 s", () => {
  const delays = [1, 2, 3, 6, 2000].map((failureCount) => getRetryDelay(failureCount, 0));
  expect(delays).toEqual([1000, 2000, 4000, 30_000, 30_000]);
});

it("retries a failed sync after the retry delay", async () => {
  const device = await startDevice();
  device.network.interceptor = () => createErrorResponse(503, "service_unavailable");
  await device.store.saveDocument(buildCard());
  await flushPromises();
  device.network.interceptor = null;
  await device.clock.advance(1000);
  expect(device.getStatus()).toMatchObject({ pendingCount: 0, failureCount: 0 });
});

it("syncs at once on reconnect", async () => {
  const device = await startDeviceWithoutSocket();
  await device.setOnline(false);
  await device.store.saveDocument(buildCard());
  await flushPromises();
  await device.setOnline(true);
  expect(device.getStatus()).toMatchObject({ pendingCount: 0, isOffline: false });
});

it("stays offline when the connection drops after a sync's last response", async () => {
  const { network, account, getStatus } = await startDevice();
  network.interceptor = (_request, forward) => {
    const response = forward();
    network.setOnline(false);
    return response;
  };
  await account.sync.syncNow();
  expect(getStatus()).toMatchObject({ failureCount: 0, isOffline: true });
});

it("syncs at once on foreground", async () => {
  const device = await startDeviceWithoutSocket();
  device.server.storeDocuments([buildCard()]);
  device.foreground.setForeground(true);
  await flushPromises();
  expect(device.listCardNames()).toEqual(["Power Rt"]);
});

it("polls after 30 s when the socket is blocked", async () => {
  const device = await startDeviceWithoutSocket();
  device.server.storeDocuments([buildCard()]);
  await device.clock.advance(29_999);
  expect(device.listCardNames()).toEqual([]);
  await device.clock.advance(1);
  expect(device.listCardNames()).toEqual(["Power Rt"]);
});

it("reopens a closed socket", async () => {
  const device = await startDeviceWithoutSocket();
  device.network.areSocketsBlocked = false;
  await device.clock.advance(1000);
  device.server.storeDocuments([buildCard()]);
  await flushPromises();
  expect(device.listCardNames()).toEqual(["Power Rt"]);
});

it("makes no request after the session has closed", async () => {
  const device = await startDevice();
  await device.session.close();
  device.network.requests.length = 0;
  device.server.storeDocuments([buildCard()]);
  await device.clock.advance(120_000);
  expect(device.network.requests).toEqual([]);
});
