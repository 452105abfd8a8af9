import type { CardDrawing } from "@/src/types/card.types";
import type { FieldOptions, Hash } from "@/src/types/document.types";

/** A region of the field, in yards from the ball. */
export type Viewport = { minX: number; maxX: number; minY: number; maxY: number };

/** A rectangle in scene units, whose y axis points down. */
export type ViewBox = { x: number; y: number; width: number; height: number };

/** The property names are those of react-native-svg. An absent `fill` means no fill. */
export type PathStyle = {
  fill?: string;
  fillOpacity?: number;
  stroke?: string;
  strokeOpacity?: number;
  strokeWidth?: number;
  strokeDasharray?: string;
  /** Defaults to "round". */
  strokeLinecap?: "butt";
};

export type PathPrimitive = { type: "path"; d: string; style: PathStyle };

export type FontName = "display" | "body";

/** One line of text, anchored at `x`, with its baseline at `y`. */
export type TextPrimitive = {
  type: "text";
  text: string;
  x: number;
  y: number;
  fontSize: number;
  fill: string;
  /** Defaults to "display". */
  font?: FontName;
  /** Defaults to "middle". */
  anchor?: "start" | "middle" | "end";
  /** Degrees clockwise around (`x`, `y`). */
  rotation?: number;
};

export type ScenePrimitive = PathPrimitive | TextPrimitive;

/** The primitives of one item. `id` is a zone id, a line id or a player's slot id. */
export type SceneGroup = { id: string; primitives: ScenePrimitive[] };

export type SceneVariant = "full" | "thumbnail";

export type SceneTheme = { variant: SceneVariant; isBlackAndWhite: boolean };

/** The layers are listed in painting order. */
export type CardScene = {
  variant: SceneVariant;
  viewBox: ViewBox;
  field: ScenePrimitive[];
  zones: SceneGroup[];
  lines: SceneGroup[];
  players: SceneGroup[];
};

/** A card, or a bare drawing, which gets the default field options. */
export type SceneDrawing = CardDrawing & { fieldOptions?: FieldOptions };

export type SceneOptions = {
  /** Defaults to "full". */
  variant?: SceneVariant;
  /** Width divided by height of the crop around the drawing. */
  aspectRatio?: number;
  /** Shows this region instead of cropping to the drawing. */
  viewport?: Viewport;
  hash?: Hash;
  /** Rotates the field by 180 degrees, so that the defense is at the bottom. */
  isScoutDefense?: boolean;
  isBlackAndWhite?: boolean;
};
