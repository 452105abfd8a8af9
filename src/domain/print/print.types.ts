import type { SceneDrawing, SceneOptions, ScenePrimitive } from "@/src/domain/scene/scene.types";
import type { Size } from "@/src/types/card.types";
import type { Hash, PlayCard } from "@/src/types/document.types";

// Page geometry is in points (1/72 inch), from the top left corner of the paper.

export type Box = Size & { x: number; y: number };

/** A card's drawing. Its scene is built only when its page is drawn. */
export type PageDiagram = {
  type: "diagram";
  box: Box;
  drawing: SceneDrawing;
  options: SceneOptions;
};

export type PageElement = ScenePrimitive | PageDiagram;

/** The diagrams are painted first, then the other elements in order. */
export type Page = PageElement[];

export type PrintDocument = { title: string; pageSize: Size; pages: Page[] };

/** One appearance of a card. Only a script's entries have the optional fields. */
export type PrintEntry = {
  card: PlayCard;
  cardInfo: string;
  sequenceNumber?: number;
  hash?: Hash;
  situation?: string;
  rowNotes?: string;
  ownCall?: string;
};

/** Only a playbook's sections have a title. */
export type PrintSection = { title: string; entries: PrintEntry[] };

export type PrintSourceKind = "cards" | "script" | "playbook";

export type PrintSource = { kind: PrintSourceKind; title: string; sections: PrintSection[] };

export type PrintFormat = "cards" | "sheet" | "wristband";
export type Paper = "letter" | "a4";
export type CardsPerPage = 1 | 2 | 4;
export type PanelCount = 1 | 2 | 3;

/** The size of one panel. */
export type WristbandSize = { widthInches: number; heightInches: number };

export type WristbandOptions = WristbandSize & {
  panelCount: PanelCount;
  content: "calls" | "diagrams";
  copyCount: number;
};

export type PrintOptions = {
  format: PrintFormat;
  paper: Paper;
  cardsPerPage: CardsPerPage;
  hasCover: boolean;
  hasSheetDiagrams: boolean;
  isScoutDefense: boolean;
  isBlackAndWhite: boolean;
  wristband: WristbandOptions;
};
