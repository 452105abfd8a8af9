import * as Sentry from "@sentry/react-native";

import { NetworkError } from "@/src/services/api/api-errors";
import { scrubEvent } from "@/src/services/crash-reports/scrub-event";
import type { CrashReporter } from "@/src/types/services.types";

/** Also installs Sentry's handlers for unhandled errors. Without a `dsn`, nothing is reported. */
export function createSentryReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: () => undefined };
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold the labels of pressed cards, and native crashes bypass `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: (event, hint) =>
      hint.originalException instanceof NetworkError ? null : scrubEvent(event),
  });
  return {
    reportError: (error, source) => void Sentry.captureException(error, { tags: { source } }),
  };
}
