/** fast-check generators of the edits that the editor's controls and gestures can make. */
import * as fc from "fast-check";

import { PLAYER_COLORS } from "@/src/constants/theme.constants";
import { applyConcept } from "@/src/domain/card/apply-concept";
import { changeLineup } from "@/src/domain/card/change-lineup";
import { listCardConcepts } from "@/src/domain/card/concepts";
import { addLinePoint, restyleLine, toggleLineCorner } from "@/src/domain/card/edit-line";
import {
  addPlayer,
  clearAssignments,
  createExtraPlayer,
  cycleShade,
  updatePlayer,
} from "@/src/domain/card/edit-player";
import { flipCard } from "@/src/domain/card/flip-card";
import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { getToolMenu, listAssignments, setAssignment } from "@/src/domain/editor/assignment-menu";
import { commitDrag } from "@/src/domain/editor/commit-drag";
import { drawStroke, STROKE_APPEARANCES } from "@/src/domain/editor/draw-stroke";
import { listHandles } from "@/src/domain/editor/hit-test";
import { removeTarget } from "@/src/domain/editor/remove-target";
import { listRemovedPlayers } from "@/src/domain/editor/removed-players";
import { buildPresetCard, listPresetCards } from "@/src/domain/presets/preset-cards";
import type { CardContent, Point } from "@/src/types/card.types";
import type { EditTarget, StrokeKind } from "@/src/types/editor.types";

/** The random values from which an edit picks its item, its option and its positions. */
type EditInput = { id: string; itemIndex: number; optionIndex: number; positions: Point[] };

function pick<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[index % items.length];
}

function pickTarget(card: CardContent, { itemIndex, optionIndex }: EditInput) {
  const items: EditTarget[] = [
    ...card.players.map(({ slotId }) => ({ type: "player" as const, id: slotId })),
    ...card.lines.map(({ id }) => ({ type: "line" as const, id })),
    ...card.zones.map(({ id }) => ({ type: "zone" as const, id })),
  ];
  const item = pick(items, itemIndex);
  return item && pick([item, ...listHandles(card, item).map(({ target }) => target)], optionIndex);
}

const pickSlotId = (card: CardContent, input: EditInput) =>
  pick(card.players, input.itemIndex)?.slotId ?? "";
const pickLineId = (card: CardContent, input: EditInput) =>
  pick(card.lines, input.itemIndex)?.id ?? "";

const EDITS = {
  flip: flipCard,
  drag(card, input) {
    const target = pickTarget(card, input);
    return target ? commitDrag(card, target, input.positions[0]!) : card;
  },
  remove(card, input) {
    const target = pickTarget(card, input);
    return target ? removeTarget(card, target) : card;
  },
  draw(card, { id, itemIndex, optionIndex, positions }) {
    const kind = pick(Object.keys(STROKE_APPEARANCES), optionIndex) as StrokeKind;
    const start = pick([positions[0]!, ...card.players], itemIndex)!;
    return drawStroke(card, { lineId: id, kind, points: [start, ...positions], scale: 10 });
  },
  pickFromMenu(card, { itemIndex, optionIndex }) {
    const player = pick(card.players, itemIndex);
    const menu =
      player && getToolMenu(pick(["route", "block", "zone"] as const, optionIndex)!, player.team);
    const item = menu && pick(listAssignments(card, player, menu), itemIndex + optionIndex);
    return item ? setAssignment(card, player, item.presetKey) : card;
  },
  addPoint: (card, input) => addLinePoint(card, pickLineId(card, input)),
  toggleCorner: (card, input) => toggleLineCorner(card, pickLineId(card, input), 1),
  restyle: (card, input) => restyleLine(card, pickLineId(card, input), { style: "dashed" }),
  shade: (card, input) => cycleShade(card, pickSlotId(card, input)),
  clearLines: (card, input) => clearAssignments(card, pickSlotId(card, input)),
  editPlayer: (card, input) =>
    updatePlayer(card, pickSlotId(card, input), {
      letter: "AB",
      number: input.optionIndex % 100,
      color: PLAYER_COLORS.red,
      shaded: "none",
    }),
  addPlayer(card, { itemIndex }) {
    const extraPlayers = [createExtraPlayer(card, "offense"), createExtraPlayer(card, "defense")];
    return addPlayer(
      card,
      pick([...listRemovedPlayers(card, PRESET_CATALOG), ...extraPlayers], itemIndex)!,
    );
  },
  changeLineup(card, { itemIndex, optionIndex }) {
    if (card.side === "special") return card;
    const part = pick(["formation", "front", "coverage"] as const, optionIndex)!;
    const item = pick([undefined, ...PRESET_CATALOG.listItems(part)], itemIndex);
    return changeLineup(card, { ...card, [`${part}Id`]: item?.id }, PRESET_CATALOG);
  },
  applyPlay(card, { itemIndex }) {
    const concept = pick(listCardConcepts(card, PRESET_CATALOG), itemIndex);
    return concept ? applyConcept(card, concept.id, PRESET_CATALOG) : card;
  },
} satisfies Record<string, (card: CardContent, input: EditInput) => CardContent>;

type RandomEdit = EditInput & { name: keyof typeof EDITS };

export function applyRandomEdit(card: CardContent, edit: RandomEdit): CardContent {
  return EDITS[edit.name](card, edit);
}

const yards = (min: number, max: number) =>
  fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);

/** Positions reach past every edge of the field. */
export const editsArbitrary: fc.Arbitrary<RandomEdit[]> = fc
  .array(
    fc.record({
      name: fc.constantFrom(...(Object.keys(EDITS) as RandomEdit["name"][])),
      itemIndex: fc.nat(500),
      optionIndex: fc.nat(500),
      positions: fc.array(fc.record({ x: yards(-35, 35), y: yards(-25, 50) }), {
        minLength: 1,
        maxLength: 4,
      }),
    }),
    { maxLength: 30, size: "max" },
  )
  .map((edits) => edits.map((edit, index) => ({ ...edit, id: `stroke-${index}` })));

export const presetArbitrary = fc.constantFrom(...listPresetCards());

export function buildStartCard(preset: ReturnType<typeof listPresetCards>[number]) {
  return buildPresetCard(preset, PRESET_CATALOG);
}
