import { useState, type ReactElement } from "react";

import { CardPickerSheet } from "@/app/print/CardPickerSheet";
import { PrintPlaceholder } from "@/app/print/PrintPlaceholder";
import { PrintWorkspace } from "@/app/print/PrintWorkspace";
import { SourceList } from "@/app/print/SourceList";
import { usePrintOptions } from "@/app/print/use-print-options";
import { usePrintSource, type PrintSelection } from "@/app/print/use-print-source";
import { Header } from "@/component/Header";
import { Sheet } from "@/component/modal/Sheet";
import { NotFoundView } from "@/component/NotFoundView";
import { Screen } from "@/component/Screen";
import { listEntries } from "@/src/domain/print/print-source";
import type { RootScreenProps } from "@/src/types/navigation.types";

/** The selection lives in the route's params, so that a link or a reload shows the same pages. */
export function PrintScreen({ navigation, route }: RootScreenProps<"Print">): ReactElement {
  const selection = route.params ?? {};
  const { cardIds, scriptId, playbookId } = selection;
  const isCollection = Boolean(scriptId ?? playbookId);
  const hasSelection = isCollection || cardIds !== undefined;
  const state = usePrintSource(selection);
  const optionsState = usePrintOptions(isCollection);
  const [openSheet, setOpenSheet] = useState<"source" | "cards" | null>(null);
  const openSourceSheet = (): void => setOpenSheet("source");
  const closeSheet = (): void => setOpenSheet(null);

  function handleSelect(newSelection: PrintSelection): void {
    navigation.replaceParams(newSelection);
    closeSheet();
  }

  const sourceList = (
    <SourceList onSelect={handleSelect} onChooseCards={() => setOpenSheet("cards")} />
  );

  if (state.status === "missing") {
    return <NotFoundView subject={scriptId ? "script" : "playbook"} />;
  }
  const subtitle = hasSelection ? undefined : "Choose what to print";
  return (
    <>
      {state.status === "ready" && listEntries(state.source).length > 0 ? (
        <PrintWorkspace
          {...optionsState}
          source={state.source}
          collection={state.collection}
          onBack={navigation.goBack}
          onChangeSource={openSourceSheet}
        />
      ) : (
        <Screen header={<Header title="Print" subtitle={subtitle} onBack={navigation.goBack} />}>
          <PrintPlaceholder
            state={state}
            hasSelection={hasSelection}
            sourceList={sourceList}
            onChangeSource={openSourceSheet}
          />
        </Screen>
      )}
      <Sheet isVisible={openSheet === "source"} title="What to print" onClose={closeSheet}>
        {sourceList}
      </Sheet>
      <CardPickerSheet
        isVisible={openSheet === "cards"}
        cardIds={cardIds}
        onSubmit={(selectedIds) => handleSelect({ cardIds: selectedIds })}
        onClose={closeSheet}
      />
    </>
  );
}
