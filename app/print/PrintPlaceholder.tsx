import type { ReactElement, ReactNode } from "react";

import type { PrintSourceState } from "@/app/print/use-print-source";
import { EmptyState } from "@/component/EmptyState";
import { ErrorState } from "@/component/ErrorState";
import { ScrollContent } from "@/component/ScrollContent";
import { Skeleton } from "@/component/Skeleton";
import type { Collection } from "@/src/domain/library/collections";

type PrintPlaceholderProps = {
  state: Exclude<PrintSourceState, { status: "missing" }>;
  hasSelection: boolean;
  sourceList: ReactNode;
  onChangeSource: () => void;
};

function getEmptyMessage(collection: Collection | undefined): string {
  if (!collection) return "These cards have been deleted.";
  return `“${collection.name}” has no cards. Add some, or print something else.`;
}

/** The body of the print screen while it has no cards to preview. */
export function PrintPlaceholder(props: PrintPlaceholderProps): ReactElement {
  const { state, hasSelection, sourceList, onChangeSource } = props;
  if (state.status === "error") {
    return <ErrorState title="Could not load the cards" onRetry={state.retry} />;
  }
  if (state.status === "loading") return <Skeleton shape={hasSelection ? "card" : "textRows"} />;
  if (!hasSelection) return <ScrollContent>{sourceList}</ScrollContent>;
  return (
    <EmptyState
      icon="print-outline"
      title="Nothing to print yet"
      message={getEmptyMessage(state.collection)}
      action={{ label: "Choose what to print", onPress: onChangeSource }}
    />
  );
}
