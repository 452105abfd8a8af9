import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { getLinkingURL } from "expo-linking";

import { App } from "@/app/App";
import { flushPromises } from "@/test-support/fakes/fake-clock";
import { TEST_CODE, TEST_EMAIL } from "@/test-support/fakes/fake-server";
import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from "@/test-support/fakes/fake-services";

/** Lets pending promises, and the renders that they cause, finish. */
export async function flushUpdates() {
  await act(flushPromises);
}

/** Mounts the app on `services`, as a launch through the link to `path`. A second call restarts it. */
export async function launchApp(services: FakeServices, path = "/") {
  await cleanupAsync();
  await flushUpdates();
  jest.mocked(getLinkingURL).mockReturnValue(`chalkdeck:/${path}`);
  render(<App services={services} />);
  await flushUpdates();
  await waitFor(() => expect(screen.queryByLabelText("Opening Chalkdeck")).toBeNull());
  await flushUpdates();
}

/** Mounts the whole app on new fake services, by default signed in on the World plan. */
export async function renderApp({
  path,
  ...options
}: FakeServicesOptions & { path?: string } = {}) {
  const services = await createFakeServices(options);
  await launchApp(services, path);
  return services;
}

/** Signs in at `path` on a new device. Its first pull of `documents` waits for `finishSync`. */
export async function launchDuringFirstSync(
  path: string,
  documents: FakeServicesOptions["documents"] = [],
) {
  const services = await createFakeServices({ isSignedIn: false, documents });
  const { pullDocuments } = services.api;
  let resolvePull!: () => void;
  const pullAllowed = new Promise<void>((resolve) => (resolvePull = resolve));
  services.api.pullDocuments = (...request) => pullAllowed.then(() => pullDocuments(...request));
  await launchApp(services, path);
  await enterText("Email", TEST_EMAIL);
  await pressControl("Email me a code");
  await enterText("Six-digit code", TEST_CODE);
  return {
    async finishSync() {
      resolvePull();
      await flushUpdates();
    },
  };
}

export async function advanceClock(services: FakeServices, milliseconds: number) {
  await act(() => services.clock.advance(milliseconds));
  await flushUpdates();
}

/** Waits for the control, and presses it. */
export async function pressControl(name: string | RegExp, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await flushUpdates();
}

/** Waits for the field, and replaces its text. */
export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}
