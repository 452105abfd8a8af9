import { addEventListener, getLinkingURL } from "expo-linking";
import { useEffect, useState } from "react";

/** The link that launched the app or arrived before sign-in. Signing out forgets it. */
export function usePendingLink(isSignedIn: boolean): string | null {
  const [url, setUrl] = useState(getLinkingURL);
  useEffect(() => {
    if (isSignedIn) return () => setUrl(null);
    const subscription = addEventListener("url", (event) => setUrl(event.url));
    return () => subscription.remove();
  }, [isSignedIn]);
  return url;
}
