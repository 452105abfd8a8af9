import { useEffect, useState, type ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { CheckPlanFooter } from "@/app/paywall/CheckPlanFooter";
import { FeatureList } from "@/app/paywall/FeatureList";
import { PaywallHero } from "@/app/paywall/PaywallHero";
import { PlanChooser, type PlanChoice } from "@/app/paywall/PlanChooser";
import { getPurchaseErrorMessage } from "@/app/paywall/purchase-messages";
import { PurchaseFooter } from "@/app/paywall/PurchaseFooter";
import { StoreUnavailable } from "@/app/paywall/StoreUnavailable";
import { Banner } from "@/component/Banner";
import { ErrorState } from "@/component/ErrorState";
import { Screen } from "@/component/Screen";
import { Skeleton } from "@/component/Skeleton";
import { useProducts, usePurchase, useRestorePurchases } from "@/src/hooks/use-billing";
import { useEntitlement } from "@/src/hooks/use-entitlement";
import { useScreenInsets } from "@/src/hooks/use-screen-insets";
import { useWindowLayout } from "@/src/hooks/use-window-layout";
import type { RootScreenProps } from "@/src/types/navigation.types";
import { TIER_NAMES } from "@/src/utils/plan-text.util";

export function PaywallScreen({ navigation }: RootScreenProps<"Paywall">): ReactElement {
  const insets = useScreenInsets();
  const { isShort, isLargeFont } = useWindowLayout();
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

  function renderPlans(): ReactElement {
    if (products.isPending) {
      return (
        <View className="-m-4">
          <Skeleton shape="textRows" />
        </View>
      );
    }
    if (products.isLoadingError) {
      return (
        <ErrorState
          title="Could not load the plans"
          message="The store did not answer. Check connection."
          onRetry={products.refetch}
        />
      );
    }
    if (isStoreUnavailable) return <StoreUnavailable />;
    return <PlanChooser products={products.data} choice={choice} onChange={setChoice} />;
  }

  // The full hero would push every plan out of view.
  const isHeroCompact = isShort || isLargeFont;
  const hero = <PaywallHero isCompact={isHeroCompact} onClose={navigation.goBack} />;
  const header = (
    <View className="bg-header" style={{ paddingTop: insets.top }}>
      {isHeroCompact && hero}
    </View>
  );
  const footer = isStoreUnavailable ? (
    <CheckPlanFooter />
  ) : (
    <PurchaseFooter
      product={product}
      errorMessage={getPurchaseErrorMessage(outcome, purchase.error ?? restore.error)}
      isBuying={purchase.isPending}
      isRestoring={restore.isPending}
      onBuy={handleBuy}
      onRestore={handleRestore}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      {/* Without a store the list holds no control, and a keyboard could not scroll it. */}
      <ScrollView bounces={false} tabIndex={0}>
        {!isHeroCompact && hero}
        <View
          className={`w-full max-w-3xl self-center px-4 ${isShort ? "gap-2 py-2" : "gap-3 py-4"}`}
        >
          {!canEdit && tier !== "none" && (
            <Banner
              tone="warning"
              icon="lock-closed-outline"
              message={`Your ${TIER_NAMES[tier]} plan has ended. Changes need a plan.`}
            />
          )}
          {renderPlans()}
          {isHeroCompact && products.isSuccess && <FeatureList surface="background" />}
        </View>
      </ScrollView>
    </Screen>
  );
}
