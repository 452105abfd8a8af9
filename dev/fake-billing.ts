import type { Billing, BillingProduct, KeyValueStorage } from "@/src/types/services.types";

export type FakeOutcome = "success" | "cancel" | "refusal" | "expired";

const PURCHASE_KEY = "dev.purchase";

const MONTHLY_PRICES = [
  { tier: "division", dollars: 4 },
  { tier: "state", dollars: 8 },
  { tier: "national", dollars: 14 },
  { tier: "world", dollars: 20 },
] as const;

const PERIODS = [
  { period: "monthly", trialPeriod: "week", billedMonthCount: 1 },
  { period: "yearly", trialPeriod: "month", billedMonthCount: 9 },
] as const;

const PRODUCTS: BillingProduct[] = MONTHLY_PRICES.flatMap(({ tier, dollars }) =>
  PERIODS.map(({ period, trialPeriod, billedMonthCount }) => ({
    productId: `${tier}.${period}`,
    tier,
    period,
    trialPeriod,
    price: `$${dollars * billedMonthCount}`,
  })),
);

/** A store that charges nothing. Only the server's dev settings accept its receipts. */
export function createFakeBilling(
  chooseOutcome: () => Promise<FakeOutcome>,
  storage: KeyValueStorage,
): Billing {
  return {
    getProducts: async () => PRODUCTS,
    async purchase(productId) {
      const outcome = await chooseOutcome();
      if (outcome === "cancel") return { status: "cancelled" };
      if (outcome === "refusal")
        return { status: "refused", message: "The store declined the payment." };
      const purchase = { productId, receipt: `dev:${outcome}` };
      await storage.setItem(PURCHASE_KEY, JSON.stringify(purchase));
      return { status: "purchased", ...purchase };
    },
    restore: async () => ({ status: "restored" }),
    currentEntitlement: async () => JSON.parse((await storage.getItem(PURCHASE_KEY)) ?? "null"),
  };
}
