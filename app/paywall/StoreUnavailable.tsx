import type { ReactElement } from "react";

import { Banner } from "@/component/Banner";
import { ListRow } from "@/component/ListRow";
import { ListSection } from "@/component/ListSection";
import { useAccount } from "@/src/context/SessionContext";
import { describeCustomLimit, TIER_NAMES } from "@/src/utils/plan-text.util";

const PAID_TIERS = ["division", "state", "national", "world"] as const;

/** The plans, for a build without a store, where the server's operator grants them. */
export function StoreUnavailable(): ReactElement {
  const { user } = useAccount();
  return (
    <>
      <Banner
        message={`The store is not available here. Ask whoever runs your Chalkdeck server to grant a plan to ${user.email}.`}
      />
      <ListSection>
        {PAID_TIERS.map((tier) => (
          <ListRow key={tier} title={TIER_NAMES[tier]} subtitle={describeCustomLimit(tier)} />
        ))}
      </ListSection>
    </>
  );
}
