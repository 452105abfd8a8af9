import { useState, type ReactElement } from "react";

import { PagePreviewList } from "@/app/print/PagePreviewList";
import { EmptyState } from "@/component/EmptyState";
import { Sheet } from "@/component/modal/Sheet";
import type { PrintDocument } from "@/src/domain/print/print.types";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

type PreviewPaneProps = { printDocument: PrintDocument };

/** The live preview. On a small screen, a tap on a page enlarges it. */
export function PreviewPane({ printDocument }: PreviewPaneProps): ReactElement {
  const { isWide, isLandscape } = useWindowLayout();
  const [enlargedPageIndex, setEnlargedPageIndex] = useState(0);
  const [isEnlarged, setIsEnlarged] = useState(false);

  function handlePagePress(pageIndex: number): void {
    setEnlargedPageIndex(pageIndex);
    setIsEnlarged(true);
  }

  // A source with cards lays out to no pages only as a wristband that is too small.
  if (printDocument.pages.length === 0) {
    return (
      <EmptyState
        tone="warning"
        icon="resize-outline"
        title="The calls do not fit this band"
        message="Players must be able to read every call. Add a panel, choose a larger size or use fewer calls."
      />
    );
  }
  return (
    <>
      <PagePreviewList
        key={String(isWide)}
        printDocument={printDocument}
        isHorizontal={!isWide}
        canOverflow={isWide}
        onPagePress={isWide ? undefined : handlePagePress}
      />
      <Sheet
        isVisible={isEnlarged}
        title="Preview"
        layout="list"
        onClose={() => setIsEnlarged(false)}
      >
        <PagePreviewList
          key={String(isLandscape)}
          printDocument={printDocument}
          isHorizontal={!isLandscape}
          canOverflow
          initialPageIndex={enlargedPageIndex}
        />
      </Sheet>
    </>
  );
}
