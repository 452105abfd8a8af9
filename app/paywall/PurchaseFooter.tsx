import type { ReactElement } from "react";
import { View } from "react-native";

import { isCurrentProduct } from "@/app/paywall/current-product";
import { Banner } from "@/component/Banner";
import { Button } from "@/component/Button";
import { StickyFooter } from "@/component/StickyFooter";
import { useEntitlement } from "@/src/hooks/use-entitlement";
import { useWindowLayout } from "@/src/hooks/use-window-layout";
import type { BillingProduct } from "@/src/types/services.types";
import { TIER_NAMES } from "@/src/utils/plan-text.util";

type PurchaseFooterProps = {
  /** `undefined` until the store has listed its products. */
  product: BillingProduct | undefined;
  errorMessage: string | undefined;
  isBuying: boolean;
  isRestoring: boolean;
  onBuy: () => void;
  onRestore: () => void;
};

export function PurchaseFooter(props: PurchaseFooterProps): ReactElement {
  const { product, errorMessage, isBuying, isRestoring, onBuy, onRestore } = props;
  const { isShort } = useWindowLayout();
  const entitlement = useEntitlement();
  const isOwned = product !== undefined && isCurrentProduct(product, entitlement);
  const buttonClasses = isShort ? "flex-1" : "";

  function getBuyLabel(): string {
    if (isOwned) return `${TIER_NAMES[entitlement.tier]} is your plan`;
    if (product && entitlement.tier === "none") return `Start 1-${product.trialPeriod} free trial`;
    return "Buy plan";
  }

  return (
    <StickyFooter isStacked>
      {errorMessage !== undefined && (
        <View role="alert" className="pb-1">
          <Banner tone="danger" message={errorMessage} />
        </View>
      )}
      <View className={isShort ? "flex-row-reverse" : ""}>
        <Button
          label={getBuyLabel()}
          isDisabled={!product || isOwned || isRestoring}
          isBusy={isBuying}
          onPress={onBuy}
          className={buttonClasses}
        />
        <Button
          variant="text"
          label="Restore purchase"
          isDisabled={isBuying}
          isBusy={isRestoring}
          onPress={onRestore}
          className={buttonClasses}
        />
      </View>
    </StickyFooter>
  );
}
