import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/component/AppText";
import { Banner } from "@/component/Banner";
import { Panel } from "@/component/Panel";
import { ProgressBar } from "@/component/ProgressBar";
import { getCustomUsage, LIMIT_REACHED_MESSAGE } from "@/src/domain/customs/custom-limits";
import type { CustomKind } from "@/src/domain/customs/custom.types";
import { useCatalog } from "@/src/hooks/use-catalog";
import { useEntitlement } from "@/src/hooks/use-entitlement";
import { TIER_NAMES } from "@/src/utils/plan-text.util";

/** How many customs of `kind` the coach has, against the limit of his plan. */
export function UsagePanel({ kind }: { kind: CustomKind }): ReactElement {
  const navigation = useNavigation();
  const { tier, customLimit, canEdit } = useEntitlement();
  const { count, isAtLimit, label } = getCustomUsage(useCatalog(), kind, customLimit);
  const isUnlimited = !Number.isFinite(customLimit);
  const planName = tier === "none" ? TIER_NAMES.none : `${TIER_NAMES[tier]} plan`;
  return (
    <Panel className="gap-2 p-3">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <AppText variant="label">{label}</AppText>
        <View className="flex-1">
          {customLimit > 0 && !isUnlimited && (
            <ProgressBar label={`Custom ${kind}s used`} value={count} maximum={customLimit} />
          )}
        </View>
        <AppText variant="bodySmall" tone="muted">
          {isUnlimited ? `${planName}, no limit` : planName}
        </AppText>
      </View>
      {canEdit && isAtLimit && (
        <Banner
          tone="warning"
          message={LIMIT_REACHED_MESSAGE}
          action={{ label: "See plans", onPress: () => navigation.navigate("Paywall") }}
        />
      )}
      {canEdit && count > customLimit && (
        <AppText variant="bodySmall" tone="secondary">
          You can still use and edit the {kind}s that you have.
        </AppText>
      )}
    </Panel>
  );
}
