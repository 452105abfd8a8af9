import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListRow } from "@/component/ListRow";
import { ListSection } from "@/component/ListSection";
import { StatusPill } from "@/component/StatusPill";
import type { Tone } from "@/component/tone-styles";
import { useServices } from "@/src/context/ServicesContext";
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

/** Offline, the cached status can be older than the plan's end. */
function getCurrentStatus(
  { status, canEdit, expiresAt }: EntitlementStatus,
  now: number,
): PlanStatus {
  if (!canEdit) return "expired";
  return expiresAt && Date.parse(expiresAt) < now ? "grace" : status;
}

export function PlanSection(): ReactElement {
  const navigation = useNavigation();
  const { clock } = useServices();
  const entitlement = useEntitlement();
  const { tier, period, expiresAt } = entitlement;
  const { label, tone, datePrefix } = STATUS_STYLES[getCurrentStatus(entitlement, clock.now())];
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
        title={entitlement.canEdit ? "Change plan" : "Choose a plan"}
        onPress={() => navigation.navigate("Paywall")}
      />
    </ListSection>
  );
}
