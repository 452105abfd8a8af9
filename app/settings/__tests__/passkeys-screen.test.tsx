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
