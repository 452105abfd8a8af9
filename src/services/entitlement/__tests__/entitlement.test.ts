import {
  allowsEditing,
  getCurrentStatus,
  getCustomLimit,
} from "@/src/services/entitlement/entitlement-rules";
import { flushPromises } from "@/test-support/fakes/fake-clock";
import { DAY_MILLISECONDS } from "@/test-support/fakes/fake-server";
import { restartDevice, startDevice } from "@/test-support/fakes/start-device";

describe("allowsEditing", () => {
  const entitlement = { tier: "state", status: "active", expiresAt: "2026-09-01T00:00:00.000Z" };

  it.each([
    ["2026-09-03T23:59:59.999Z", true],
    ["2026-09-04T00:00:00.000Z", false],
  ])("at %s, for a plan that expired on September 1, returns %s", (now, expected) => {
    expect(allowsEditing(entitlement, Date.parse(now))).toBe(expected);
  });

  it("trusts an expired status over the device's clock", () => {
    expect(allowsEditing({ ...entitlement, status: "expired" }, 0)).toBe(false);
  });
});

it("reports grace for a cached active plan whose expiry has passed", () => {
  const entitlement = { tier: "state", status: "active", expiresAt: "2026-09-01T00:00:00.000Z" };
  expect(getCurrentStatus(entitlement, Date.parse("2026-09-02T00:00:00.000Z"))).toBe("grace");
});

describe("on a device with a wrong clock", () => {
  async function startSkewedDevice(skewDays: number) {
    const { server, clock, session } = await startDevice({
      plan: { tier: "state", expiresInDays: 1 },
    });
    await session.close();
    const now = () => clock.now() + skewDays * DAY_MILLISECONDS;
    return startDevice({ server, clock: { ...clock, now } });
  }

  it("allows edits on a current plan although the clock is a week ahead", async () => {
    expect((await startSkewedDevice(7)).account.entitlements.canEdit()).toBe(true);
  });

  it("ends the grace period offline although the clock is a week behind", async () => {
    const device = await startSkewedDevice(-7);
    await device.setOnline(false);
    await device.session.close();
    await device.clock.advance(4 * DAY_MILLISECONDS);
    expect((await restartDevice(device)).account.entitlements.canEdit()).toBe(false);
  });
});

it("limits customs to 0, 10, 20 and no limit by tier", () => {
  const limits = ["division", "state", "national", "world"].map(getCustomLimit);
  expect(limits).toEqual([0, 10, 20, Infinity]);
});

describe("purchasing", () => {
  it.each([
    ["success", "active", true],
    ["expired", "expired", false],
    ["cancelled", "cancelled", false],
    ["refused", "refused", false],
  ])("maps the store's %s to %s", async (outcome, status, canEdit) => {
    const { account, billing } = await startDevice({ plan: null });
    billing.outcome = outcome;
    expect(await account.entitlements.purchase("state.monthly")).toMatchObject({ status });
    expect(account.entitlements.canEdit()).toBe(canEdit);
  });

  it("ignores the entitlement of a pull that started before the purchase", async () => {
    const { account, network } = await startDevice({ plan: null });
    const tiers = [];
    account.entitlements.state.subscribe(({ tier }) => tiers.push(tier));
    network.interceptor = async (_request, forward) => {
      network.interceptor = null;
      const staleResponse = forward();
      await account.entitlements.purchase("state.monthly");
      return staleResponse;
    };
    await account.sync.syncNow();
    await flushPromises();
    expect(tiers).toEqual(["state"]);
  });
});

describe("restoring purchases", () => {
  it("verifies a purchase that never reached the server", async () => {
    const { account, setOnline } = await startDevice({ plan: null });
    await setOnline(false);
    await expect(account.entitlements.purchase("state.monthly")).rejects.toThrow("unreachable");
    await setOnline(true);
    expect(await account.entitlements.restorePurchases()).toEqual({ status: "active" });
  });

  it("keeps the plan when the store has only an expired purchase", async () => {
    const { account, billing } = await startDevice();
    billing.ownedPurchase = { productId: "state.monthly", receipt: "dev:expired" };
    await account.entitlements.restorePurchases();
    expect(account.entitlements.state.getState()).toMatchObject({
      tier: "world",
      status: "active",
    });
  });

  it("keeps the plan when the store has no purchase", async () => {
    const { entitlements } = (await startDevice()).account;
    expect(await entitlements.restorePurchases()).toEqual({ status: "nothingToRestore" });
    expect(entitlements.canEdit()).toBe(true);
  });
});
