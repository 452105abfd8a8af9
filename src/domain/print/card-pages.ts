import { layoutCard } from "@/src/domain/print/card-frame";
import { getGridCell, type Grid } from "@/src/domain/print/page-elements";
import {
  addFooters,
  getContentBox,
  getPageSize,
  layoutHeading,
} from "@/src/domain/print/page-frame";
import { layoutContents, layoutCover } from "@/src/domain/print/playbook-front-matter";
import type {
  Box,
  CardsPerPage,
  Page,
  PrintDocument,
  PrintEntry,
  PrintOptions,
  PrintSection,
  PrintSource,
} from "@/src/domain/print/print.types";
import { chunkArray } from "@/src/utils/array.util";

type CardGrid = Grid & { orientation: "portrait" | "landscape"; textScale: number };

const CARD_GRIDS: Record<CardsPerPage, CardGrid> = {
  1: { columnCount: 1, rowCount: 1, gap: 0, orientation: "landscape", textScale: 1.9 },
  2: { columnCount: 1, rowCount: 2, gap: 18, orientation: "portrait", textScale: 1.4 },
  4: { columnCount: 2, rowCount: 2, gap: 16, orientation: "landscape", textScale: 1 },
};

function layoutCardGrid(entries: PrintEntry[], box: Box, options: PrintOptions): Page {
  const grid = CARD_GRIDS[options.cardsPerPage];
  return entries.flatMap((entry, index) => {
    const rowIndex = Math.floor(index / grid.columnCount);
    const cell = getGridCell(box, grid, index % grid.columnCount, rowIndex);
    return layoutCard(entry, cell, grid.textScale, options);
  });
}

/** A section starts on a new page, and its title heads each of its pages. */
function layoutSection(section: PrintSection, contentBox: Box, options: PrintOptions): Page[] {
  return chunkArray(section.entries, options.cardsPerPage).map((entries, index) => {
    if (section.title === "") return layoutCardGrid(entries, contentBox, options);
    const heading = layoutHeading(contentBox, section.title, index === 0 ? "" : "continued");
    return [...heading.elements, ...layoutCardGrid(entries, heading.bodyBox, options)];
  });
}

export function layoutCardPages(source: PrintSource, options: PrintOptions): PrintDocument {
  const { title } = source;
  const pageSize = getPageSize(options.paper, CARD_GRIDS[options.cardsPerPage].orientation);
  const contentBox = getContentBox(pageSize);
  const cardPages = source.sections.flatMap((section) =>
    layoutSection(section, contentBox, options),
  );
  if (source.kind !== "playbook" || !options.hasCover || cardPages.length === 0) {
    return { title, pageSize, pages: addFooters(cardPages, pageSize, title) };
  }
  const contentsPages = layoutContents(source, contentBox, options.cardsPerPage);
  const numberedPages = addFooters([...contentsPages, ...cardPages], pageSize, title, 2);
  return { title, pageSize, pages: [layoutCover(source, contentBox, options), ...numberedPages] };
}
