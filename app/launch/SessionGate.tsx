import { useState, type ReactElement } from "react";
import { Platform, View } from "react-native";

import { SignInScreen } from "@/app/auth/sign-in-screen";
import { LaunchMessage } from "@/app/launch/LaunchMessage";
import { usePendingLink } from "@/app/launch/use-pending-link";
import { AppNavigation } from "@/app/navigation/AppNavigation";
import { Logo } from "@/component/Logo";
import { useSession } from "@/src/context/SessionContext";

const STORAGE_ADVICE =
  Platform.OS === "web"
    ? "Check that it has free space, and that this is not a private browser window."
    : "Check that it has free space.";

/** Shows sign-in outside the navigator, so that a link's destination survives it. */
export function SessionGate(): ReactElement {
  const session = useSession();
  const pendingLink = usePendingLink(session.status === "signedIn");
  const [hasShownSignIn, setHasShownSignIn] = useState(false);
  if (session.status === "signedOut" && !hasShownSignIn) setHasShownSignIn(true);

  switch (session.status) {
    case "restoring":
      return (
        <View
          accessible
          role="progressbar"
          aria-label="Opening Chalkdeck"
          className="flex-1 items-center justify-center"
        >
          <Logo size={160} />
        </View>
      );
    case "failed":
      return (
        <LaunchMessage
          title="Could not open your library"
          message={`Chalkdeck could not read this device's storage. ${STORAGE_ADVICE}`}
          action={{ label: "Retry", onPress: session.restoreSession }}
        />
      );
    case "signedOut":
      return <SignInScreen wasExpired={session.wasExpired} />;
    case "signedIn":
      return <AppNavigation initialUrl={pendingLink} isAfterSignIn={hasShownSignIn} />;
  }
}
