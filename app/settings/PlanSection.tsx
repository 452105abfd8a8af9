import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListRow } from "@/component/ListRow";
import { ListSection } from "@/component/ListSection";
import { StatusPill } from "@/component/StatusPill";
import type { Tone } from "@/component/tone-styles";
import { useEntitlement, type EntitlementStatus } from "@/src/hooks/use-entitlement";
import { formatDate } from "@/src/utils/date.util";
import { describeCustomLimit, TIER_NAMES } from "@/src/utils/plan-text.util";

type PlanStatus = EntitlementStatus["status"];

const STATUS_STYLES: Record<PlanStatus, { label: string; tone: Tone; datePrefix: string }> = {
  trial: { label: "Free trial", tone: "info", datePrefix: "Trial ends" },
  active: { label: "Active", tone: "success", datePrefix: "Runs until" },
  grace: { label: "Renew soon", tone: "warning", datePrefix: "Ended" },
  expired: { label: "Expired", tone: "danger", datePrefix: "Ended" },
};

export function PlanSection(): ReactElement {
  const navigation = useNavigation();
  const { tier, period, status, expiresAt, canEdit } = useEntitlement();
  const { label, tone, datePrefix } = STATUS_STYLES[status];
  return (
    <ListSection
      title="Plan"
      footnote={tier === "none" ? undefined : `${describeCustomLimit(tier)}.`}
    >
      <ListRow
        icon="trophy-outline"
        title={period ? `${TIER_NAMES[tier]}, ${period}` : TIER_NAMES[tier]}
        subtitle={expiresAt && `${datePrefix} ${formatDate(expiresAt)}`}
        trailing={tier !== "none" && <StatusPill label={label} tone={tone} />}
      />
      <ListRow
        icon="swap-vertical-outline"
        title={canEdit ? "Change plan" : "Choose a plan"}
        onPress={() => navigation.navigate("Paywall")}
      />
    </ListSection>
  );
}
