import { COLORS } from "@/src/constants/theme.constants";
import {
  createTextLine,
  insetBox,
  splitLeft,
  splitTop,
  type TextStyle,
} from "@/src/domain/print/page-elements";
import type { Box, Page, PageElement, Paper } from "@/src/domain/print/print.types";
import type { Size } from "@/src/types/card.types";

export const POINTS_PER_INCH = 72;
/** Clears the unprintable border of common office printers. */
export const PAGE_MARGIN = 26;

const FOOTER_HEIGHT = 18;
const HEADING_HEIGHT = 30;
const PAPER_SIZES: Record<Paper, Size> = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
};

export function getPageSize(paper: Paper, orientation: "portrait" | "landscape"): Size {
  const { width, height } = PAPER_SIZES[paper];
  return orientation === "portrait" ? { width, height } : { width: height, height: width };
}

/** Returns the area inside the margins and above the footer. */
export function getContentBox({ width, height }: Size): Box {
  return insetBox({ x: 0, y: 0, width, height: height - FOOTER_HEIGHT }, PAGE_MARGIN, PAGE_MARGIN);
}

/** Lays out a title at the top of `contentBox`, and returns the area under it. */
export function layoutHeading(
  contentBox: Box,
  title: string,
  detail: string,
): { elements: PageElement[]; bodyBox: Box } {
  const [headingBox, bodyBox] = splitTop(contentBox, HEADING_HEIGHT);
  const [titleBox, detailBox] = splitLeft({ ...headingBox, height: 22 }, headingBox.width - 110);
  const detailStyle: TextStyle = { font: "body", fontSize: 9, fill: COLORS.muted, anchor: "end" };
  const elements = [
    ...createTextLine(title, titleBox, { font: "display", fontSize: 21, minFontSize: 10 }),
    ...createTextLine(detail, detailBox, detailStyle),
  ];
  return { elements, bodyBox };
}

/** Adds `caption` and the page number to each page. `pages[0]` is page `firstPageNumber`. */
export function addFooters(
  pages: Page[],
  size: Size,
  caption: string,
  firstPageNumber = 1,
): Page[] {
  const { x, y, width, height } = getContentBox(size);
  const footerBox = { x, y: y + height + 8, width, height: FOOTER_HEIGHT - 8 };
  const [captionBox, numberBox] = splitLeft(footerBox, width - 90);
  const style: TextStyle = { font: "body", fontSize: 8.5, fill: COLORS.muted };
  const captionElements = createTextLine(caption, captionBox, style);
  const pageCount = firstPageNumber - 1 + pages.length;
  return pages.map((page, index) => [
    ...page,
    ...captionElements,
    ...createTextLine(`Page ${firstPageNumber + index} of ${pageCount}`, numberBox, {
      ...style,
      anchor: "end",
    }),
  ]);
}
