import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/component/AppText";
import { Icon } from "@/component/Icon";
import { StatusPill } from "@/component/StatusPill";
import type { BillingProduct } from "@/src/types/services.types";
import { describeCustomLimit, PERIOD_SUFFIXES, TIER_NAMES } from "@/src/utils/plan-text.util";

type PlanOptionProps = {
  product: BillingProduct;
  /** A "row" spans the list. A "column" shares its width with the other plans. */
  layout: "row" | "column";
  isSelected: boolean;
  isCurrent: boolean;
  onPress: () => void;
};

type PlanContentProps = Pick<PlanOptionProps, "product" | "isSelected" | "isCurrent">;

export function PlanOption({ layout, onPress, ...contentProps }: PlanOptionProps): ReactElement {
  const { isSelected } = contentProps;
  // The padding makes up for the thicker border, so that selecting moves no text.
  const container = isSelected
    ? "border-2 border-primary bg-primaryTint p-[11px]"
    : "border border-border bg-paper p-3 hover:border-progress";
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`rounded-xl active:opacity-70 ${container} ${layout === "column" ? "flex-1" : ""}`}
    >
      {layout === "row" ? <PlanRow {...contentProps} /> : <PlanColumn {...contentProps} />}
    </Pressable>
  );
}

function PlanRow({ product, isSelected, isCurrent }: PlanContentProps): ReactElement {
  const { tier, price, period } = product;
  return (
    <View className="flex-row items-center gap-3 p-0.5">
      <RadioMark isSelected={isSelected} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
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
          {PERIOD_SUFFIXES[period]}
        </AppText>
      </View>
    </View>
  );
}

function PlanColumn({ product, isSelected, isCurrent }: PlanContentProps): ReactElement {
  const { tier, price, period } = product;
  return (
    <View className="items-start gap-1">
      <View className="flex-row items-center self-stretch">
        <AppText variant="label" className="flex-1">
          {TIER_NAMES[tier]}
        </AppText>
        <RadioMark isSelected={isSelected} />
      </View>
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <AppText variant="title">{price}</AppText>
        <AppText variant="caption" tone="secondary">
          {PERIOD_SUFFIXES[period]}
        </AppText>
      </View>
      <AppText variant="caption" tone="secondary">
        {describeCustomLimit(tier)}
      </AppText>
      {isCurrent && <StatusPill label="Your plan" tone="success" />}
    </View>
  );
}

function RadioMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <Icon
      name={isSelected ? "checkmark-circle" : "ellipse-outline"}
      size={24}
      color={isSelected ? "primary" : "muted"}
    />
  );
}
