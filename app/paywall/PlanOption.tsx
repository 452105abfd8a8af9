import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/component/AppText";
import { Icon } from "@/component/Icon";
import { StatusPill } from "@/component/StatusPill";
import type { BillingProduct } from "@/src/types/services.types";
import { describeCustomLimit, TIER_NAMES } from "@/src/utils/plan-text.util";

const PERIOD_TEXTS = { monthly: "a month", yearly: "a year" };

type PlanOptionProps = {
  product: BillingProduct;
  isSelected: boolean;
  isCurrent: boolean;
  onPress: () => void;
};

export function PlanOption({
  product,
  isSelected,
  isCurrent,
  onPress,
}: PlanOptionProps): ReactElement {
  const { tier, price, period } = product;
  const container = isSelected
    ? "border-2 border-primary bg-primaryTint p-[13px]"
    : "border border-border bg-paper p-3.5 hover:border-progress";
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-xl active:opacity-70 ${container}`}
    >
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        size={24}
        color={isSelected ? "primary" : "muted"}
      />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <AppText variant="label">{TIER_NAMES[tier]}</AppText>
          {isCurrent && <StatusPill label="Your plan" tone="success" />}
        </View>
        <AppText variant="bodySmall" tone="secondary">
          {describeCustomLimit(tier)}
        </AppText>
      </View>
      <View className="items-end">
        <AppText variant="label">{price}</AppText>
        <AppText variant="caption" tone="secondary">
          {PERIOD_TEXTS[period]}
        </AppText>
      </View>
    </Pressable>
  );
}
