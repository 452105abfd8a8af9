import { useState, type ReactElement } from "react";
import { FlatList, Pressable, useWindowDimensions, View } from "react-native";

import { PagePreview } from "@/app/print/PagePreview";
import type { Page, PrintDocument } from "@/src/domain/print/print.types";
import type { Size } from "@/src/types/card.types";

const GAP = 16;
const MAX_PAGE_SCALE = 1.25;
/** Leaves the edge of the next page in view, which shows that a row of pages scrolls. */
const NEXT_PAGE_VISIBLE_WIDTH = 12;
const PAGE_CLASSES = "self-center border border-borderStrong bg-paper";

type PagePreviewListProps = {
  printDocument: PrintDocument;
  isHorizontal: boolean;
  /** Lets a page be longer than the list in the direction that it scrolls. */
  canOverflow: boolean;
  initialPageIndex?: number;
  onPagePress?: (pageIndex: number) => void;
};

function fitPage(listSize: Size, props: PagePreviewListProps): Size {
  const { width, height } = props.printDocument.pageSize;
  const widthScale = (listSize.width - 2 * GAP) / width;
  const heightScale = (listSize.height - 2 * GAP) / height;
  const [crossScale, lengthScale] = props.isHorizontal
    ? [heightScale, widthScale - NEXT_PAGE_VISIBLE_WIDTH / width]
    : [widthScale, heightScale];
  const scale = Math.min(crossScale, props.canOverflow ? MAX_PAGE_SCALE : lengthScale);
  return { width: width * scale, height: height * scale };
}

/** A scrolling list of pages, of which only those near the visible area are drawn. */
export function PagePreviewList(props: PagePreviewListProps): ReactElement {
  const { printDocument, isHorizontal, initialPageIndex, onPagePress } = props;
  const { pages, pageSize } = printDocument;
  const windowSize = useWindowDimensions();
  const [listSize, setListSize] = useState<Size | null>(null);
  const shownSize = fitPage(listSize ?? windowSize, props);
  const itemLength = (isHorizontal ? shownSize.width : shownSize.height) + GAP;

  function renderPage(page: Page, index: number): ReactElement {
    const label = `Page ${index + 1} of ${pages.length}`;
    const style = [shownSize, isHorizontal ? { marginRight: GAP } : { marginBottom: GAP }];
    const preview = <PagePreview page={page} pageSize={pageSize} />;
    if (!onPagePress) {
      return (
        <View accessible role="img" aria-label={label} className={PAGE_CLASSES} style={style}>
          {preview}
        </View>
      );
    }
    return (
      <Pressable
        role="button"
        aria-label={label}
        accessibilityHint="Enlarges the page"
        onPress={() => onPagePress(index)}
        className={`${PAGE_CLASSES} active:opacity-70`}
        style={style}
      >
        {preview}
      </Pressable>
    );
  }

  return (
    <View className="flex-1 bg-control" onLayout={(event) => setListSize(event.nativeEvent.layout)}>
      <FlatList
        // The initial scroll offset depends on the page size, so it is applied again once measured.
        key={initialPageIndex && listSize ? "measured" : "initial"}
        style={{ opacity: listSize ? 1 : 0 }}
        aria-label="Page preview"
        role="group"
        tabIndex={0}
        data={pages}
        horizontal={isHorizontal}
        renderItem={({ item, index }) => renderPage(item, index)}
        getItemLayout={(_, index) => ({ index, length: itemLength, offset: index * itemLength })}
        initialScrollIndex={initialPageIndex}
        initialNumToRender={2}
        maxToRenderPerBatch={1}
        windowSize={3}
        contentContainerStyle={
          isHorizontal
            ? { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingLeft: GAP }
            : { paddingTop: GAP }
        }
      />
    </View>
  );
}
