import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";

import { createLinkingOptions } from "@/app/navigation/linking.config";
import { RootNavigator } from "@/app/navigation/RootNavigator";
import { COLORS } from "@/src/constants/theme.constants";
import { useEntitlement } from "@/src/hooks/use-entitlement";
import { useSyncStatus } from "@/src/hooks/use-sync-status";
import { hideToast } from "@/src/stores/toast.store";

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: COLORS.primary, background: COLORS.background },
};

type AppNavigationProps = { initialUrl: string | null; isAfterSignIn: boolean };

/** The signed-in app. It opens the paywall after a sign-in without a plan, and on a 403. */
export function AppNavigation({ initialUrl, isAfterSignIn }: AppNavigationProps): ReactElement {
  const navigationRef = useNavigationContainerRef();
  const [linking] = useState(() => createLinkingOptions(initialUrl));
  const [isReady, setIsReady] = useState(false);
  const { canEdit, tier } = useEntitlement();
  const [needsPlanAtStart] = useState(!canEdit && (isAfterSignIn || tier === "none"));
  const isPlanRequired = useSyncStatus((status) => status.isPlanRequired);

  useEffect(() => {
    if (isReady && needsPlanAtStart) navigationRef.navigate("Paywall");
  }, [isReady, needsPlanAtStart, navigationRef]);

  useEffect(() => {
    if (isReady && isPlanRequired) navigationRef.navigate("Paywall");
  }, [isReady, isPlanRequired, navigationRef]);

  // A toast names this account's documents, and its Undo writes to them.
  useEffect(() => hideToast, []);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={NAVIGATION_THEME}
      documentTitle={{
        formatter: (options, route) => `${options?.title ?? route?.name} · Chalkdeck`,
      }}
      onReady={() => setIsReady(true)}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
