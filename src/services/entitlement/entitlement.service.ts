import { createStore, type StoreApi } from "zustand/vanilla";

import type { VerifyReceiptRequest } from "@/src/generated/types.gen";
import { zEntitlement } from "@/src/generated/zod.gen";
import type { AuthorizeRequest } from "@/src/services/api/api.client";
import { allowsEditing, getCurrentStatus } from "@/src/services/entitlement/entitlement-rules";
import { readMetadata, writeMetadata } from "@/src/services/storage/device-metadata";
import type { RecordStore } from "@/src/services/storage/record-store";
import type { Entitlement } from "@/src/types/account.types";
import type { Services, StoreFailure } from "@/src/types/services.types";
import { isEqualJson } from "@/src/utils/json.util";

/** "active" and "expired" describe the plan after the server has verified the receipt. */
export type PurchaseOutcome =
  { status: "active" } | { status: "expired" } | { status: "nothingToRestore" } | StoreFailure;

export type EntitlementService = {
  /** The last entitlement that the server sent. It is cached for offline use. */
  state: StoreApi<Entitlement>;
  /** Whether the plan allows edits now, including the grace period. */
  canEdit(): boolean;
  getCurrentStatus(): Entitlement["status"];
  /** Stores the entitlement of `response`, unless a purchase has replaced it in the meantime. */
  trackResponse<Response extends { entitlement: Entitlement }>(
    response: Promise<Response>,
  ): Promise<Response>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<PurchaseOutcome>;
};

type EntitlementOptions = Pick<Services, "api" | "billing"> & {
  userId: string;
  records: RecordStore;
  authorize: AuthorizeRequest;
};

export async function openEntitlementService(
  options: EntitlementOptions,
): Promise<EntitlementService> {
  const { api, billing, userId, records, authorize } = options;
  const metadata = await records.read(readMetadata);
  const noPlan: Entitlement = { userId, tier: "none", status: "expired" };
  const state = createStore(() => zEntitlement.safeParse(metadata.entitlement).data ?? noPlan);
  const canEdit = (): boolean => allowsEditing(state.getState(), records.serverClock.now());

  async function storeEntitlement(entitlement: Entitlement): Promise<void> {
    if (isEqualJson(state.getState(), entitlement)) return;
    state.setState(entitlement, true);
    await records.write(({ sql }) => writeMetadata(sql, { entitlement }));
  }

  async function verifyPurchase(request: VerifyReceiptRequest): Promise<PurchaseOutcome> {
    await storeEntitlement(await authorize((token) => api.verifyPurchase(token, request)));
    return { status: canEdit() ? "active" : "expired" };
  }

  return {
    state,
    canEdit,
    getCurrentStatus: () => getCurrentStatus(state.getState(), records.serverClock.now()),
    async trackResponse(pendingResponse) {
      const entitlementAtRequest = state.getState();
      const response = await pendingResponse;
      if (state.getState() === entitlementAtRequest) await storeEntitlement(response.entitlement);
      return response;
    },
    async purchase(productId) {
      const result = await billing.purchase(productId);
      if (result.status !== "purchased") return result;
      return verifyPurchase({ productId: result.productId, receipt: result.receipt });
    },
    async restorePurchases() {
      const result = await billing.restore();
      if (result.status !== "restored") return result;
      const purchase = await billing.currentEntitlement();
      return purchase
        ? verifyPurchase({ ...purchase, isRestore: true })
        : { status: "nothingToRestore" };
    },
  };
}
