import "@/app/global.css";

import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorBoundary } from "@/app/launch/ErrorBoundary";
import { SessionGate } from "@/app/launch/SessionGate";
import { TabLockGate } from "@/app/launch/TabLockGate";
import { useAppFonts } from "@/app/launch/use-app-fonts";
import { ToastHost } from "@/component/ToastHost";
import { COLORS } from "@/src/constants/theme.constants";
import { ServicesProvider } from "@/src/context/ServicesContext";
import { SessionProvider } from "@/src/context/SessionContext";
import type { TabLock } from "@/src/services/platform/web/tab-lock";
import type { Services } from "@/src/types/services.types";

const ROOT_STYLE = { flex: 1, backgroundColor: COLORS.night };

type AppProps = {
  services: Services;
  /** In a browser, the lock that lets one tab open the database. */
  tabLock?: TabLock;
  /** Overlays that the entry point's services need. */
  children?: ReactNode;
};

export function App({ services, tabLock, children }: AppProps): ReactElement {
  const areFontsReady = useAppFonts();
  const session = (
    <ServicesProvider services={services}>
      <SessionProvider>
        <ErrorBoundary crashReporter={services.crashReporter}>
          {areFontsReady && <SessionGate />}
        </ErrorBoundary>
      </SessionProvider>
    </ServicesProvider>
  );
  return (
    <GestureHandlerRootView style={ROOT_STYLE}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        {tabLock ? <TabLockGate tabLock={tabLock}>{session}</TabLockGate> : session}
        <ToastHost />
        {children}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
