import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Banner } from "@/component/Banner";
import { Button } from "@/component/Button";
import { StickyFooter } from "@/component/StickyFooter";
import { useEntitlement } from "@/src/hooks/use-entitlement";
import { useSyncActions, useSyncStatus } from "@/src/hooks/use-sync-status";
import { TIER_NAMES } from "@/src/utils/plan-text.util";

/** Without a store, a plan arrives with a sync once the server's operator has granted it. */
export function CheckPlanFooter(): ReactElement {
  const { syncNow } = useSyncActions();
  const check = useMutation({ mutationFn: syncNow });
  return (
    <StickyFooter isStacked>
      {check.isSuccess && (
        <View role="alert" className="pb-1">
          <CheckResultBanner />
        </View>
      )}
      <Button label="Check for my plan" isBusy={check.isPending} onPress={check.mutate} />
    </StickyFooter>
  );
}

function CheckResultBanner(): ReactElement {
  const { canEdit, tier } = useEntitlement();
  const hasFailed = useSyncStatus((status) => status.failureCount > 0);
  if (hasFailed) return <Banner tone="danger" message="Could not reach Chalkdeck. Try again." />;
  if (canEdit) return <Banner tone="success" message={`You have the ${TIER_NAMES[tier]} plan.`} />;
  return <Banner tone="warning" message="No plan has been granted yet." />;
}
