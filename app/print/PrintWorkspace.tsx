import { useMemo, type ReactElement } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { PreviewPane } from "@/app/print/PreviewPane";
import { PrintFooter } from "@/app/print/PrintFooter";
import { PrintOptionsForm } from "@/app/print/PrintOptionsForm";
import { RenumberRow } from "@/app/print/RenumberRow";
import { useCallNumbers } from "@/app/print/use-call-numbers";
import { useOwnCallCards } from "@/app/print/use-own-call-cards";
import { usePrintActions } from "@/app/print/use-print-actions";
import type { PrintOptionsState } from "@/app/print/use-print-options";
import { Banner } from "@/component/Banner";
import { Header } from "@/component/Header";
import { HeaderButton } from "@/component/HeaderButton";
import { Screen } from "@/component/Screen";
import type { Collection } from "@/src/domain/library/collections";
import { layoutDocument } from "@/src/domain/print/layout-document";
import { listEntries } from "@/src/domain/print/print-source";
import type { PrintSource } from "@/src/domain/print/print.types";
import { useWindowLayout } from "@/src/hooks/use-window-layout";
import { formatCount } from "@/src/utils/format.util";

/** In portrait, the preview takes this share of the window, or what the controls leave if more. */
const MIN_PREVIEW_HEIGHT_RATIO = 0.38;
const CONTROLS_HEIGHT = 560;

type PrintWorkspaceProps = PrintOptionsState & {
  source: PrintSource;
  collection: Collection | undefined;
  onBack: () => void;
  onChangeSource: () => void;
};

function UndrawnCardsBanner({ source }: { source: PrintSource }): ReactElement | null {
  const undrawnEntries = listEntries(source).filter(({ card }) => card.needsDrawing);
  const count = new Set(undrawnEntries.map(({ card }) => card.id)).size;
  if (count === 0) return null;
  const message = `${formatCount(count, "card")} still ${count === 1 ? "needs" : "need"} drawing.`;
  return <Banner tone="warning" message={message} />;
}

function formatCounts(cardCount: number, pageCount: number): string {
  const cards = formatCount(cardCount, "card");
  return pageCount === 0 ? cards : `${cards} · ${formatCount(pageCount, "page")}`;
}

/** The options beside or under the live preview, for a source that has cards. */
export function PrintWorkspace(props: PrintWorkspaceProps): ReactElement {
  const { source, collection, options, changeOptions, onBack, onChangeSource } = props;
  const { isWide, isLandscape } = useWindowLayout();
  const windowHeight = useWindowDimensions().height;
  const { callNumbers, saveNumbers, canRenumber, renumberCalls } = useCallNumbers(
    source,
    collection,
  );
  const libraryCards = useOwnCallCards(source);
  const printDocument = useMemo(
    () => layoutDocument({ source, options, callNumbers, libraryCards }),
    [source, options, callNumbers, libraryCards],
  );
  const showsNumbers = options.format !== "cards";
  const actions = usePrintActions(printDocument, showsNumbers ? saveNumbers : undefined);

  const isSideBySide = isWide || isLandscape;
  const header = (
    <Header
      title={collection ? source.title : "Print cards"}
      subtitle={formatCounts(listEntries(source).length, printDocument.pages.length)}
      onBack={onBack}
      actions={
        <HeaderButton
          icon="swap-horizontal"
          label="Change"
          isLabelVisible
          onPress={onChangeSource}
        />
      }
    />
  );
  const previewStyle = isSideBySide
    ? { flex: 1 }
    : { height: Math.max(windowHeight * MIN_PREVIEW_HEIGHT_RATIO, windowHeight - CONTROLS_HEIGHT) };

  return (
    <Screen header={header}>
      <View className={isSideBySide ? "flex-1 flex-row-reverse" : "flex-1"}>
        <View style={previewStyle}>
          <PreviewPane printDocument={printDocument} />
        </View>
        <View className={isSideBySide ? "w-[360px] border-r border-border" : "flex-1"}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-4">
            <UndrawnCardsBanner source={source} />
            <PrintOptionsForm
              options={options}
              changeOptions={changeOptions}
              sourceKind={source.kind}
            />
            {showsNumbers && canRenumber && <RenumberRow onRenumber={renumberCalls} />}
          </ScrollView>
          <PrintFooter actions={actions} />
        </View>
      </View>
    </Screen>
  );
}
