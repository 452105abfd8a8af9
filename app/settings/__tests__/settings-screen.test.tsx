import { screen } from "@testing-library/react-native";

import { buildCard } from "@/test-support/fakes/sample-documents";
import { enterText, pressControl, renderApp } from "@/test-support/render-app";

const path = "/settings";

async function renderWithPendingChange() {
  const services = await renderApp({ path });
  services.network.isOnline = false;
  await pressControl("Numbers", "switch");
  return services;
}

it("shows the tier and status of the plan", async () => {
  await renderApp({ path, plan: { tier: "state", isTrial: true } });
  expect(screen.getByText("State, monthly")).toBeOnTheScreen();
  expect(screen.getByText("Free trial")).toBeOnTheScreen();
});

it("saves a default field option", async () => {
  const services = await renderApp({ path });
  await pressControl("College", "radio");
  expect(services.listDeviceDocuments("settings")[0].defaultFieldOptions.hashLevel).toBe("college");
});

it("opens the paywall for a change without a plan", async () => {
  await renderApp({ path, plan: { tier: "state", expiresInDays: -4 } });
  await pressControl("Numbers", "switch");
  expect(await screen.findByText("Every plan has every feature")).toBeOnTheScreen();
});

it("counts the changes made offline", async () => {
  await renderWithPendingChange();
  expect(await screen.findByText("1 pending change")).toBeOnTheScreen();
});

it("sends pending changes on Sync now", async () => {
  const { network } = await renderWithPendingChange();
  network.isOnline = true;
  await pressControl("Sync now");
  expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
});

it("opens the paywall when the server refuses a push with 403", async () => {
  const { network, server } = await renderWithPendingChange();
  server.setPlan({ tier: "state", expiresInDays: -4 });
  network.isOnline = true;
  await pressControl("Sync now");
  expect(await screen.findByText("Every plan has every feature")).toBeOnTheScreen();
});

async function renderWithRejectedChange() {
  const { network } = await renderWithPendingChange();
  network.interceptor = (request, forward) => {
    const response = forward();
    if (request.path !== "/sync/push") return response;
    const results = [{ id: "settings", status: "rejected", code: "document_too_large" }];
    return { ...response, body: { ...response.body, results } };
  };
  network.isOnline = true;
  await pressControl("Sync now");
}

it("shows why the server rejected a document", async () => {
  await renderWithRejectedChange();
  expect(await screen.findByText(/Too large to sync/)).toBeOnTheScreen();
});

it("does not promise to retry a rejected document", async () => {
  await renderWithRejectedChange();
  expect(await screen.findByText("Your changes are safe on this device.")).toBeOnTheScreen();
});

it("exports the coach's cards as JSON", async () => {
  const { fileSharing } = await renderApp({ path, documents: [buildCard({ name: "Iso Rt" })] });
  await pressControl("Export all my data");
  expect(fileSharing.sharedFiles[0].text).toContain('"Iso Rt"');
});

it("warns about pending changes before sign-out", async () => {
  await renderWithPendingChange();
  await pressControl("Sign out");
  expect(await screen.findByText("Sign out with 1 pending change?")).toBeOnTheScreen();
});

it("returns to sign-in after sign-out", async () => {
  await renderApp({ path });
  await pressControl("Sign out");
  await pressControl("Yes, sign out");
  expect(await screen.findByRole("button", { name: "Email me a code" })).toBeOnTheScreen();
});

it("disables account deletion until the confirmation word is typed", async () => {
  await renderApp({ path });
  await pressControl("Delete account");
  expect(await screen.findByRole("button", { name: "Delete everything" })).toBeDisabled();
});

it("deletes the account on the server", async () => {
  const { server } = await renderApp({ path });
  await pressControl("Delete account");
  await enterText("Type DELETE to confirm", "delete");
  await pressControl("Delete everything");
  expect(server.accounts.size).toBe(0);
});

it("says that nothing was deleted when the server is unreachable", async () => {
  const { network } = await renderApp({ path });
  network.isOnline = false;
  await pressControl("Delete account");
  await enterText("Type DELETE to confirm", "delete");
  await pressControl("Delete everything");
  expect(await screen.findByText(/Nothing was deleted. Could not reach/)).toBeOnTheScreen();
});

it("says Offline after a sync that could not reach the server", async () => {
  const { network } = await renderApp({ path });
  network.isOnline = false;
  await pressControl("Sync now");
  expect(await screen.findByText("Offline")).toBeOnTheScreen();
});
