import type { ReactElement } from "react";
import { create } from "zustand";

import type { IconName } from "@/component/Icon";
import { ListRow } from "@/component/ListRow";
import { Sheet } from "@/component/modal/Sheet";
import type { FakeOutcome } from "@/dev/fake-billing";

const OUTCOMES: { outcome: FakeOutcome; title: string; icon: IconName }[] = [
  { outcome: "success", title: "Purchase succeeds", icon: "checkmark-circle-outline" },
  { outcome: "cancel", title: "Cancel", icon: "close-circle-outline" },
  { outcome: "refusal", title: "Store refuses", icon: "ban-outline" },
  { outcome: "expired", title: "Plan has expired", icon: "time-outline" },
];

const usePromptStore = create<{ resolve: ((outcome: FakeOutcome) => void) | null }>(() => ({
  resolve: null,
}));

export function promptForOutcome(): Promise<FakeOutcome> {
  return new Promise((resolve) => usePromptStore.setState({ resolve }));
}

/** Stands in for the store's payment sheet. */
export function PurchaseSheet(): ReactElement {
  const resolve = usePromptStore((state) => state.resolve);

  function handleChoose(outcome: FakeOutcome): void {
    usePromptStore.setState({ resolve: null });
    resolve?.(outcome);
  }

  return (
    <Sheet
      isVisible={resolve !== null}
      title="Test store"
      layout="menu"
      onClose={() => handleChoose("cancel")}
    >
      {OUTCOMES.map(({ outcome, title, icon }) => (
        <ListRow key={outcome} title={title} icon={icon} onPress={() => handleChoose(outcome)} />
      ))}
    </Sheet>
  );
}
