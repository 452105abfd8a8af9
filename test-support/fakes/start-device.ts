import { flushPromises } from "@/test-support/fakes/fake-clock";
import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
  startSession,
} from "@/test-support/fakes/fake-services";

export type Device = Awaited<ReturnType<typeof launchApp>>;

async function launchApp(services: FakeServices) {
  const session = await startSession(services);
  const account = session.getAccount();
  return {
    ...services,
    session,
    account,
    store: account.documents,
    getStatus: () => account.sync.status.getState(),
    listCardNames: () => services.listDeviceDocuments("card").map((card) => card.name),
    /** Also waits for the sync that a reconnect starts. */
    async setOnline(isOnline: boolean) {
      services.network.setOnline(isOnline);
      await flushPromises();
    },
  };
}

/** A signed-in device that runs the services without React. */
export async function startDevice(options?: FakeServicesOptions) {
  return launchApp(await createFakeServices(options));
}

export async function restartDevice(device: Device) {
  await device.session.close();
  return launchApp(device);
}

/** Another device of the same account, on the same clock. */
export function startSecondDevice({ server, clock }: Device) {
  return startDevice({ server, clock });
}
