import type { ReactElement } from "react";

import { AppText } from "@/component/AppText";
import { ListRow } from "@/component/ListRow";
import { ListSection } from "@/component/ListSection";
import { Panel } from "@/component/Panel";
import { StatusPill } from "@/component/StatusPill";
import { useAccount } from "@/src/context/SessionContext";
import { useEntitlement } from "@/src/hooks/use-entitlement";
import { describeCustomLimit, TIER_NAMES } from "@/src/utils/plan-text.util";

const PAID_TIERS = ["division", "state", "national", "world"] as const;

/** The plans, for a build without a store, where the server's operator grants them. */
export function StoreUnavailable(): ReactElement {
  const { user } = useAccount();
  const entitlement = useEntitlement();
  const currentTier = entitlement.canEdit ? entitlement.tier : "none";
  return (
    <>
      <Panel className="gap-1 p-4">
        <AppText role="heading" variant="label">
          The store is not available here
        </AppText>
        <AppText variant="bodySmall" tone="secondary">
          Ask whoever runs your Chalkdeck server to grant a plan to
        </AppText>
        <AppText selectable variant="labelSmall" tone="primary">
          {user.email}
        </AppText>
      </Panel>
      <ListSection title="Plans">
        {PAID_TIERS.map((tier) => (
          <ListRow
            key={tier}
            title={TIER_NAMES[tier]}
            subtitle={describeCustomLimit(tier)}
            trailing={tier === currentTier && <StatusPill label="Your plan" tone="success" />}
          />
        ))}
      </ListSection>
    </>
  );
}
