import type { BandCall } from "@/src/domain/print/band-calls";
import { formatPath, INK_STROKE } from "@/src/domain/print/page-elements";
import { addFooters, getContentBox, getPageSize } from "@/src/domain/print/page-frame";
import type {
  Box,
  Page,
  PageElement,
  PrintDocument,
  PrintOptions,
} from "@/src/domain/print/print.types";
import {
  choosePanelGrid,
  getPanelSize,
  layoutPanel,
  type Panel,
} from "@/src/domain/print/wristband-panel";
import type { Size } from "@/src/types/card.types";
import { chunkArray } from "@/src/utils/array.util";

const CUT_MARK_OFFSET = 2;
const CUT_MARK_LENGTH = 7;
/** The room for cut marks on each side of a panel. */
const PANEL_MARGIN = CUT_MARK_OFFSET + CUT_MARK_LENGTH;

type PanelArrangement = { pageSize: Size; panelBoxes: Box[] };

/** Places as many panels as fit on one page, centered horizontally. */
function arrangePanels(pageSize: Size, panelSize: Size): PanelArrangement {
  const box = getContentBox(pageSize);
  const stepX = panelSize.width + 2 * PANEL_MARGIN;
  const stepY = panelSize.height + 2 * PANEL_MARGIN;
  const columnCount = Math.floor(box.width / stepX);
  const left = box.x + (box.width - columnCount * stepX) / 2 + PANEL_MARGIN;
  const panelCount = columnCount * Math.floor(box.height / stepY);
  const panelBoxes = Array.from({ length: panelCount }, (_, index) => ({
    ...panelSize,
    x: left + (index % columnCount) * stepX,
    y: box.y + PANEL_MARGIN + Math.floor(index / columnCount) * stepY,
  }));
  return { pageSize, panelBoxes };
}

function createCutMarks({ x, y, width, height }: Box): PageElement {
  const horizontalMarks = [x - PANEL_MARGIN, x + width + CUT_MARK_OFFSET].flatMap((startX) =>
    [y, y + height].map((edgeY) => formatPath`M${startX} ${edgeY}h${CUT_MARK_LENGTH}`),
  );
  const verticalMarks = [y - PANEL_MARGIN, y + height + CUT_MARK_OFFSET].flatMap((startY) =>
    [x, x + width].map((edgeX) => formatPath`M${edgeX} ${startY}v${CUT_MARK_LENGTH}`),
  );
  const d = [...horizontalMarks, ...verticalMarks].join("");
  return { type: "path", d, style: { ...INK_STROKE, strokeWidth: 0.4 } };
}

/** Returns the calls of each panel. Their counts differ by one at most, and none is empty. */
function distributeCalls(calls: BandCall[], maxPanelCount: number): BandCall[][] {
  const panelCount = Math.min(maxPanelCount, calls.length);
  const getStartIndex = (panelIndex: number): number =>
    Math.ceil((panelIndex * calls.length) / panelCount);
  return Array.from({ length: panelCount }, (_, panelIndex) =>
    calls.slice(getStartIndex(panelIndex), getStartIndex(panelIndex + 1)),
  );
}

/** Returns the panels of one band, or none if `calls` do not fit. */
function createPanels(title: string, calls: BandCall[], { wristband }: PrintOptions): Panel[] {
  const grid = choosePanelGrid(calls, wristband);
  if (!grid) return [];
  return distributeCalls(calls, wristband.panelCount).map((panelCalls, index, panels) => ({
    title,
    label: panels.length > 1 ? `${index + 1} of ${panels.length}` : "",
    calls: panelCalls,
    grid,
  }));
}

/** Fills pages with copies of `band`. Pages that start with the same panel share their layout. */
function repeatBand(band: Panel[], panelBoxes: Box[], options: PrintOptions): Page[] {
  const panels = Array.from({ length: options.wristband.copyCount }, () => band).flat();
  const fullPagesByFirstPanel = new Map<Panel | undefined, Page>();
  return chunkArray(panels, panelBoxes.length).map((pagePanels) => {
    const isFull = pagePanels.length === panelBoxes.length;
    const cachedPage = isFull ? fullPagesByFirstPanel.get(pagePanels[0]) : undefined;
    if (cachedPage) return cachedPage;
    const page = panelBoxes.flatMap((box, index) => {
      const panel = pagePanels[index];
      return panel ? [...layoutPanel(panel, box, options), createCutMarks(box)] : [];
    });
    if (isFull) fullPagesByFirstPanel.set(pagePanels[0], page);
    return page;
  });
}

/**
 * Lays out inserts at true size, in the orientation that holds more of them. Returns no pages when
 * `calls` do not fit at a readable size, because a band must not leave out or cut short a call.
 */
export function layoutWristbands(
  title: string,
  calls: BandCall[],
  options: PrintOptions,
): PrintDocument {
  const { wristband, paper } = options;
  const portrait = arrangePanels(getPageSize(paper, "portrait"), getPanelSize(wristband));
  const landscape = arrangePanels(getPageSize(paper, "landscape"), getPanelSize(wristband));
  const { pageSize, panelBoxes } =
    landscape.panelBoxes.length > portrait.panelBoxes.length ? landscape : portrait;
  const band = createPanels(title, calls, options);
  const pages = repeatBand(band, panelBoxes, options);
  const size = `${wristband.widthInches} x ${wristband.heightInches} in`;
  const caption = `Each insert measures ${size}. Print at 100%, not "fit to page".`;
  return { title, pageSize, pages: addFooters(pages, pageSize, caption) };
}
