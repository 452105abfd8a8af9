import { screen } from "@testing-library/react-native";

import { createFakeServices } from "@/test-support/fakes/fake-services";
import { enterText, launchApp, pressControl, renderApp } from "@/test-support/render-app";

async function renderWithPasskey() {
  await renderApp({ path: "/passkeys" });
  await pressControl("Add a passkey");
  await enterText("Name", "Sideline phone");
  await pressControl("Continue");
}

it("lists an added passkey", async () => {
  await renderWithPasskey();
  expect(await screen.findByText("Sideline phone")).toBeOnTheScreen();
});

it("removes a passkey after a confirmation", async () => {
  await renderWithPasskey();
  await pressControl("Remove Sideline phone");
  await pressControl("Remove");
  expect(await screen.findByText("No passkeys yet")).toBeOnTheScreen();
});

it("offers Retry when offline", async () => {
  const services = await createFakeServices();
  services.network.isOnline = false;
  await launchApp(services, "/passkeys");
  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

it("blames the server, not the connection, for a status of 500", async () => {
  const services = await createFakeServices();
  services.network.interceptor = () => ({ status: 500, body: undefined });
  await launchApp(services, "/passkeys");
  expect(await screen.findByText(/server had a problem/)).toBeOnTheScreen();
});

it("shows placeholders while the list loads", async () => {
  const services = await createFakeServices();
  services.network.interceptor = () => new Promise(() => undefined);
  await launchApp(services, "/passkeys");
  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

it("says when the device cannot create passkeys", async () => {
  const services = await createFakeServices();
  services.passkeys.isSupported = false;
  await launchApp(services, "/passkeys");
  expect(screen.getByText("This device cannot create passkeys.")).toBeOnTheScreen();
});
