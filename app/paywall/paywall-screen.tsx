import { useEffect, useState, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PaywallHero } from "@/app/paywall/PaywallHero";
import { PlanChooser, type PlanChoice } from "@/app/paywall/PlanChooser";
import { describePurchaseProblem } from "@/app/paywall/purchase-messages";
import { StoreUnavailable } from "@/app/paywall/StoreUnavailable";
import { Banner } from "@/component/Banner";
import { Button } from "@/component/Button";
import { Screen } from "@/component/Screen";
import { Skeleton } from "@/component/Skeleton";
import { StickyFooter } from "@/component/StickyFooter";
import { useProducts, usePurchase, useRestorePurchases } from "@/src/hooks/use-billing";
import { useEntitlement } from "@/src/hooks/use-entitlement";
import { useSyncActions, useSyncStatus } from "@/src/hooks/use-sync-status";
import { useWindowLayout } from "@/src/hooks/use-window-layout";
import type { RootScreenProps } from "@/src/types/navigation.types";

export function PaywallScreen({ navigation }: RootScreenProps<"Paywall">): ReactElement {
  const insets = useSafeAreaInsets();
  const { isShort } = useWindowLayout();
  const { canEdit, tier, period = "yearly" } = useEntitlement();
  const products = useProducts();
  const purchase = usePurchase();
  const restore = useRestorePurchases();
  // After a 403 this screen opens before the pull that reports the end of the plan.
  const [hasLackedPlan, setHasLackedPlan] = useState(false);
  if (!canEdit && !hasLackedPlan) setHasLackedPlan(true);
  const [choice, setChoice] = useState<PlanChoice>({
    tier: tier === "none" ? "state" : tier,
    period,
  });

  const outcome = purchase.data ?? restore.data;
  const problem = describePurchaseProblem(outcome, purchase.error ?? restore.error);
  const product = products.data?.find(
    (item) => item.tier === choice.tier && item.period === choice.period,
  );
  const isStoreUnavailable = products.data?.length === 0;

  // A plan can also arrive through sync, when it is granted or bought on another device.
  const isComplete = outcome?.status === "active" || (canEdit && hasLackedPlan);
  useEffect(() => {
    if (isComplete) navigation.goBack();
  }, [isComplete, navigation]);

  function handleBuy(): void {
    restore.reset();
    if (product) purchase.mutate(product.productId);
  }

  function handleRestore(): void {
    purchase.reset();
    restore.mutate();
  }

  const buttonClasses = isShort ? "flex-1" : "";
  const footer = (
    <StickyFooter isStacked>
      {problem !== undefined && (
        <View role="alert" className="pb-2">
          <Banner tone="danger" message={problem} />
        </View>
      )}
      <View className={isShort ? "flex-row-reverse" : ""}>
        {isStoreUnavailable ? (
          <CheckPlanButton className={buttonClasses} />
        ) : (
          <Button
            label={
              tier === "none" && product ? `Start 1-${product.trialPeriod} free trial` : "Buy plan"
            }
            isDisabled={!product || restore.isPending}
            isBusy={purchase.isPending}
            onPress={handleBuy}
            className={buttonClasses}
          />
        )}
        <Button
          variant="text"
          label="Restore purchase"
          isDisabled={purchase.isPending}
          isBusy={restore.isPending}
          onPress={handleRestore}
          className={buttonClasses}
        />
      </View>
    </StickyFooter>
  );

  return (
    <Screen header={<View className="bg-header" style={{ height: insets.top }} />} footer={footer}>
      <ScrollView bounces={false}>
        <PaywallHero onClose={navigation.goBack} />
        <View className="w-full max-w-3xl gap-3 self-center p-4">
          {products.isPending && <Skeleton shape="rows" count={4} />}
          {products.isError && (
            <Banner
              tone="danger"
              message="Could not load the plans from the store. Check connection."
              action={{ label: "Retry", onPress: products.refetch }}
            />
          )}
          {isStoreUnavailable && <StoreUnavailable />}
          {products.data && !isStoreUnavailable && (
            <PlanChooser products={products.data} choice={choice} onChange={setChoice} />
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

function CheckPlanButton({ className }: { className: string }): ReactElement {
  const { syncNow } = useSyncActions();
  const isSyncing = useSyncStatus((status) => status.isSyncing);
  return (
    <Button label="Check for my plan" isBusy={isSyncing} onPress={syncNow} className={className} />
  );
}
