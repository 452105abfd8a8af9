import type { ReactElement } from "react";
import { View } from "react-native";

import { PlanOption } from "@/app/paywall/PlanOption";
import { AppText } from "@/component/AppText";
import { SegmentedControl } from "@/component/SegmentedControl";
import { useEntitlement } from "@/src/hooks/use-entitlement";
import type { BillingProduct } from "@/src/types/services.types";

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

export function PlanChooser({ products, choice, onChange }: PlanChooserProps): ReactElement {
  const entitlement = useEntitlement();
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
      <View role="radiogroup" aria-label="Plan" className="gap-2">
        {products
          .filter((product) => product.period === choice.period)
          .map((product) => (
            <PlanOption
              key={product.productId}
              product={product}
              isSelected={product.tier === choice.tier}
              isCurrent={
                entitlement.canEdit &&
                product.tier === entitlement.tier &&
                product.period === entitlement.period
              }
              onPress={() => onChange({ ...choice, tier: product.tier })}
            />
          ))}
      </View>
      <AppText variant="caption" tone="muted" className="text-center">
        Renews until you cancel. If your plan ends, your cards stay yours to view and print.
      </AppText>
    </>
  );
}
