import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { createFakeServices, type FakeServicesOptions } from "@/test-support/fakes/fake-services";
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

it("closes when a plan that ended while it was open is granted again", async () => {
  const { server } = await renderApp({ path: "/plans" });
  server.setPlan({ tier: "state", expiresInDays: -4 });
  await flushUpdates();
  server.setPlan({ tier: "state" });
  await flushUpdates();
  expect(screen.queryByText(HEADING)).toBeNull();
});

it("states the price that follows the trial", async () => {
  await renderApp({ plan: null });
  expect(await screen.findByText(/Free for 1 month, then \$99.99 a year/)).toBeOnTheScreen();
});

it("does not sell the current plan again", async () => {
  await renderApp({ path: "/plans" });
  expect(await screen.findByRole("button", { name: "World is your plan" })).toBeDisabled();
});

it("sells the current plan again in its grace period", async () => {
  await renderApp({ plan: { tier: "state", expiresInDays: -1 }, path: "/plans" });
  expect(await screen.findByRole("button", { name: "Buy plan" })).toBeEnabled();
});

it("names the plan that has ended", async () => {
  await renderApp({ plan: { tier: "state", expiresInDays: -4 }, path: "/plans" });
  expect(await screen.findByText(/Your State plan has ended/)).toBeOnTheScreen();
});

it.each([
  ["in landscape", { width: 640, height: 360, fontScale: 1 }],
  ["at a large font", { width: 360, height: 640, fontScale: 2 }],
])("lists the features %s", async (_layout, window) => {
  Dimensions.set({ window: { ...window, scale: 2 } });
  await renderApp({ plan: null });
  expect(await screen.findByText("Scripts, playbooks and printing")).toBeOnTheScreen();
});

it("shows placeholders while the store lists its products", async () => {
  const services = await createFakeServices({ plan: null });
  jest.spyOn(services.billing, "getProducts").mockReturnValue(new Promise(() => undefined));
  await launchApp(services);
  expect(await screen.findByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

it("lists the plans on Retry after the store failed", async () => {
  const services = await createFakeServices({ plan: null });
  jest.spyOn(services.billing, "getProducts").mockRejectedValueOnce(new Error("Timeout"));
  await launchApp(services);
  await pressControl("Retry");
  expect(await screen.findByRole("radio", { name: /National/ })).toBeOnTheScreen();
});

describe("without a store", () => {
  async function renderWithoutStore(options: FakeServicesOptions) {
    const services = await createFakeServices(options);
    services.billing.outcome = "unavailable";
    services.network.areSocketsBlocked = true;
    await launchApp(services, "/plans");
    await screen.findByText("The store is not available here");
    return services;
  }

  it("closes when an operator has granted a plan", async () => {
    const { server } = await renderWithoutStore({ plan: null });
    server.setPlan({ tier: "state" });
    await pressControl("Check for my plan");
    expect(await screen.findByRole("tab", { name: "Cards" })).toBeSelected();
  });

  it("says when a check finds no plan", async () => {
    await renderWithoutStore({ plan: null });
    await pressControl("Check for my plan");
    expect(await screen.findByText("No plan has been granted yet.")).toBeOnTheScreen();
  });

  it("says when a check cannot reach the server", async () => {
    const { network } = await renderWithoutStore({ plan: null });
    network.isOnline = false;
    await pressControl("Check for my plan");
    expect(await screen.findByText(/Could not reach Chalkdeck/)).toBeOnTheScreen();
  });

  it("names the plan that replaced the current one", async () => {
    const { server } = await renderWithoutStore({ plan: { tier: "state" } });
    server.setPlan({ tier: "national" });
    await pressControl("Check for my plan");
    expect(await screen.findByText("You have the National plan.")).toBeOnTheScreen();
  });
});
