import type { ReactElement } from "react";
import { View } from "react-native";

import { isCurrentProduct } from "@/app/paywall/current-product";
import { PlanOption } from "@/app/paywall/PlanOption";
import { AppText } from "@/component/AppText";
import { SegmentedControl } from "@/component/SegmentedControl";
import { useEntitlement } from "@/src/hooks/use-entitlement";
import { useWindowLayout } from "@/src/hooks/use-window-layout";
import type { BillingProduct } from "@/src/types/services.types";
import { PERIOD_SUFFIXES } from "@/src/utils/plan-text.util";

const PERIOD_OPTIONS = [
  { value: "monthly", label: "Monthly" },
  { value: "yearly", label: "Yearly" },
] as const;

export type PlanChoice = Pick<BillingProduct, "tier" | "period">;

type PlanChooserProps = {
  products: BillingProduct[];
  choice: PlanChoice;
  onChange: (choice: PlanChoice) => void;
};

function describeTrial({ trialPeriod, price, period }: BillingProduct): string {
  return `Free for 1 ${trialPeriod}, then ${price} ${PERIOD_SUFFIXES[period]}.`;
}

export function PlanChooser({ products, choice, onChange }: PlanChooserProps): ReactElement {
  const entitlement = useEntitlement();
  const { isLandscape, isLargeFont } = useWindowLayout();
  const hasColumns = isLandscape && !isLargeFont;
  const periodProducts = products.filter((product) => product.period === choice.period);
  const chosenProduct = periodProducts.find((product) => product.tier === choice.tier);
  const offersTrial = entitlement.tier === "none";
  const periodOptions = PERIOD_OPTIONS.map(({ value, label }) => {
    const trialPeriod = products.find((product) => product.period === value)?.trialPeriod;
    return {
      value,
      label: offersTrial && trialPeriod ? `${label} · 1 ${trialPeriod} free` : label,
    };
  });

  return (
    <>
      <SegmentedControl
        label="Billing period"
        options={periodOptions}
        value={choice.period}
        onChange={(period) => onChange({ ...choice, period })}
      />
      <View role="radiogroup" aria-label="Plan" className={`gap-2 ${hasColumns ? "flex-row" : ""}`}>
        {periodProducts.map((product) => (
          <PlanOption
            key={product.productId}
            product={product}
            layout={hasColumns ? "column" : "row"}
            isSelected={product.tier === choice.tier}
            isCurrent={isCurrentProduct(product, entitlement)}
            onPress={() => onChange({ ...choice, tier: product.tier })}
          />
        ))}
      </View>
      <AppText variant="caption" tone="muted" className="text-center">
        {offersTrial && chosenProduct && `${describeTrial(chosenProduct)} `}
        Renews until you cancel. If your plan ends, your cards stay yours to view and print.
      </AppText>
    </>
  );
}
