import type { AnimationTimeline } from "@/src/domain/animation/animation.types";
import { buildAnimationTimeline } from "@/src/domain/animation/build-animation-timeline";
import { addHiddenCoverage } from "@/src/domain/animation/hidden-coverage";
import { flipCard } from "@/src/domain/card/flip-card";
import type { Catalog } from "@/src/domain/catalog/catalog";
import { listLinemanSlotIds, removePlayers } from "@/src/domain/practice/seven-on-seven";
import { buildCardScene } from "@/src/domain/scene/build-card-scene";
import { getBallX, placeOnHash } from "@/src/domain/scene/place-on-hash";
import type { CardScene, SceneDrawing, Viewport } from "@/src/domain/scene/scene.types";
import { fitViewport, getDrawingBounds } from "@/src/domain/scene/viewport";
import type { CardContent, CardDrawing } from "@/src/types/card.types";
import type { Hash } from "@/src/types/document.types";

export type PracticeView = { isFlipped: boolean; isScoutDefense: boolean; isSevenOnSeven: boolean };

export type PracticeDiagram = {
  /** Flipped, reduced for 7-on-7 and placed on its hash, but not rotated for the scout defense. */
  drawing: SceneDrawing;
  /** Has the players of `drawing`, in the same order. */
  timeline: AnimationTimeline;
  /** Holds the drawing, and every player throughout the animation. */
  bounds: Viewport;
};

/** A marker's radius, and a little more, in yards. */
const MARKER_CLEARANCE = 1.2;

function includeTracks(bounds: Viewport, timeline: AnimationTimeline): Viewport {
  return timeline.players
    .flatMap(({ track }) => track)
    .reduce(
      ({ minX, maxX, minY, maxY }, { x, y }) => ({
        minX: Math.min(minX, x - MARKER_CLEARANCE),
        maxX: Math.max(maxX, x + MARKER_CLEARANCE),
        minY: Math.min(minY, y - MARKER_CLEARANCE),
        maxY: Math.max(maxY, y + MARKER_CLEARANCE),
      }),
      bounds,
    );
}

/** A flip mirrors the play and leaves the ball on `hash`. Special teams have no 7-on-7. */
export function buildPracticeDiagram(
  storedCard: CardContent,
  hash: Hash,
  { isFlipped, isSevenOnSeven }: PracticeView,
  catalog: Catalog,
): PracticeDiagram {
  const card = isFlipped ? flipCard(storedCard) : storedCard;
  const { fieldOptions } = card;
  const animatedDrawing = addHiddenCoverage(card, catalog);
  // A hidden coverage can drop a lineman, who must then be drawn as well as animated.
  const removedSlotIds =
    isSevenOnSeven && card.side !== "special" ? listLinemanSlotIds(animatedDrawing) : [];
  function arrangeDrawing(source: CardDrawing): CardDrawing {
    return removePlayers(placeOnHash(source, hash, fieldOptions.hashLevel), removedSlotIds);
  }
  const drawing = { ...arrangeDrawing(card), fieldOptions };
  const timeline = buildAnimationTimeline(arrangeDrawing(animatedDrawing));
  const drawingBounds = getDrawingBounds(drawing, getBallX(hash, fieldOptions.hashLevel));
  return { drawing, timeline, bounds: includeTracks(drawingBounds, timeline) };
}

export function buildPracticeScene(
  { drawing, bounds }: PracticeDiagram,
  isScoutDefense: boolean,
  aspectRatio: number,
): CardScene {
  const shownBounds = isScoutDefense
    ? { minX: -bounds.maxX, maxX: -bounds.minX, minY: -bounds.maxY, maxY: -bounds.minY }
    : bounds;
  const viewport = fitViewport(shownBounds, aspectRatio);
  return buildCardScene(drawing, { viewport, isScoutDefense });
}
