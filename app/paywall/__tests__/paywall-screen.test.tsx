import { screen } from "@testing-library/react-native";

import { createFakeServices } from "@/test-support/fakes/fake-services";
import { flushUpdates, launchApp, pressControl, renderApp } from "@/test-support/render-app";

const HEADING = "Every plan has every feature";

it("lists the four tiers", async () => {
  await renderApp({ plan: null });
  expect(
    await screen.findAllByRole("radio", { name: /Division|State|National|World/ }),
  ).toHaveLength(4);
});

it("offers a one-week trial on monthly plans", async () => {
  await renderApp({ plan: null });
  await pressControl("Monthly · 1 week free", "radio");
  expect(screen.getByRole("button", { name: "Start 1-week free trial" })).toBeEnabled();
});

it("stores the purchased tier on the server", async () => {
  const { server } = await renderApp({ plan: null });
  await pressControl(/National/, "radio");
  await pressControl("Start 1-month free trial");
  expect(server.getAccount().subscription).toMatchObject({ tier: "national", period: "yearly" });
});

it("closes after a purchase", async () => {
  await renderApp({ plan: null });
  await pressControl("Start 1-month free trial");
  expect(await screen.findByRole("tab", { name: "Cards" })).toBeSelected();
});

it("stays open without an error after a cancelled purchase", async () => {
  const { billing } = await renderApp({ plan: null });
  billing.outcome = "cancelled";
  await pressControl("Start 1-month free trial");
  expect(screen.getByText(HEADING)).toBeOnTheScreen();
  expect(screen.queryByRole("alert")).toBeNull();
});

it("shows the store's refusal", async () => {
  const { billing } = await renderApp({ plan: null });
  billing.outcome = "refused";
  await pressControl("Start 1-month free trial");
  expect(await screen.findByText("The store declined the payment.")).toBeOnTheScreen();
});

it("restores a purchase that the store holds", async () => {
  const { billing, server } = await renderApp({ plan: null });
  billing.ownedPurchase = { productId: "world.monthly", receipt: "dev:success" };
  await pressControl("Restore purchase");
  expect(server.getAccount().subscription?.tier).toBe("world");
});

it("says when there is nothing to restore", async () => {
  await renderApp({ plan: null });
  await pressControl("Restore purchase");
  expect(await screen.findByText("The store has no purchase to restore.")).toBeOnTheScreen();
});

it("points to Restore when the purchase cannot be verified", async () => {
  const { network } = await renderApp({ plan: null });
  network.isOnline = false;
  await pressControl("Start 1-month free trial");
  expect(await screen.findByText(/Could not confirm your purchase/)).toBeOnTheScreen();
});

it("lets a lapsed coach close it", async () => {
  await renderApp({ plan: { tier: "state", expiresInDays: -4 }, path: "/plans" });
  await pressControl("Close");
  expect(await screen.findByRole("tab", { name: "Cards" })).toBeSelected();
});

it("closes when an operator has granted a plan and there is no store", async () => {
  const services = await createFakeServices({ plan: null });
  services.billing.outcome = "unavailable";
  await launchApp(services);
  await screen.findByText(/The store is not available here/);
  services.server.setPlan({ tier: "state" });
  await pressControl("Check for my plan");
  expect(await screen.findByRole("tab", { name: "Cards" })).toBeSelected();
});

it("closes when a plan that ended while it was open is granted again", async () => {
  const { server } = await renderApp({ path: "/plans" });
  server.setPlan({ tier: "state", expiresInDays: -4 });
  await flushUpdates();
  server.setPlan({ tier: "state" });
  await flushUpdates();
  expect(screen.queryByText(HEADING)).toBeNull();
});
