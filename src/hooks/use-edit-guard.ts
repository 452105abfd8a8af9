import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import { useAccount } from "@/src/context/SessionContext";

type EditGuard = <Result>(edit: () => Result) => Result | undefined;

/** Returns a function that runs `edit` if the plan allows it, and opens the paywall otherwise. */
export function useEditGuard(): EditGuard {
  const navigation = useNavigation();
  const { entitlements } = useAccount();
  return useCallback(
    (edit) => {
      if (entitlements.canEdit()) return edit();
      navigation.navigate("Paywall");
      return undefined;
    },
    [entitlements, navigation],
  );
}
