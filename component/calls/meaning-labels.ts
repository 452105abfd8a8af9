import type { CallContext, Meaning } from "@/src/domain/play-calls/call.types";
import { describeMeaning } from "@/src/domain/play-calls/meanings";

/** Formats `meaning` as "Formation: Trips". A deleted card or custom item has no name. */
export function formatMeaning(meaning: Meaning, context: CallContext): string {
  const { kindLabel, name } = describeMeaning(meaning, context);
  return name === kindLabel ? kindLabel : `${kindLabel}: ${name || "deleted"}`;
}
