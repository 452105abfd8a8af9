import type { ReactElement } from "react";

import { EmptyState } from "@/component/EmptyState";

type ErrorStateProps = { title: string; message?: string; onRetry: () => void };

export function ErrorState({
  title,
  message = "Chalkdeck could not read this device's storage. Nothing was changed.",
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      tone="danger"
      icon="warning-outline"
      title={title}
      message={message}
      action={{ label: "Retry", icon: "refresh", onPress: onRetry }}
    />
  );
}
