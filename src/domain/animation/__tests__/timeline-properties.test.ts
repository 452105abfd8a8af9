import * as fc from "fast-check";

import { MAX_FIELD_Y, MAX_PLAYER_X, MIN_FIELD_Y } from "@/src/constants/field.constants";
import type { AnimationTimeline } from "@/src/domain/animation/animation.types";
import { buildAnimationTimeline } from "@/src/domain/animation/build-animation-timeline";
import { getPlayerPositions } from "@/src/domain/animation/get-player-positions";
import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import { buildPresetCard, listPresetCards } from "@/src/domain/presets/preset-cards";
import type { CardDrawing } from "@/src/types/card.types";
import { createTestLine, createTestPlayer } from "@/test-support/drawing-fixtures";

function listTracks({ players, ballTrack }: AnimationTimeline) {
  return [...players.map(({ track }) => track), ...(ballTrack ? [ballTrack] : [])];
}

/** False for NaN too. */
function isInBounds(timeline: AnimationTimeline) {
  return listTracks(timeline)
    .flat()
    .every(({ x, y }) => Math.abs(x) <= MAX_PLAYER_X && y >= MIN_FIELD_Y && y <= MAX_FIELD_Y);
}

function isInTimeOrder(timeline: AnimationTimeline) {
  return listTracks(timeline).every((track) =>
    track.every(({ seconds }, index) => seconds >= (track[index - 1]?.seconds ?? 0) - 1e-9),
  );
}

describe("every preset card", () => {
  const plays = listPresetCards().map((preset) => {
    const card = buildPresetCard(preset, PRESET_CATALOG);
    return { id: preset.id, card, timeline: buildAnimationTimeline(card) };
  });
  const listFailingIds = (isValid: (play: (typeof plays)[number]) => boolean) =>
    plays.filter((play) => !isValid(play)).map(({ id }) => id);

  it("starts from its alignment", () => {
    const failingIds = listFailingIds(({ card, timeline }) =>
      getPlayerPositions(timeline, 0).every(
        (position, index) => getDistance(position, card.players[index]!) === 0,
      ),
    );
    expect(failingIds).toEqual([]);
  });

  it("ends each player at the end of his last line, or touching the opponent there", () => {
    const failingIds = listFailingIds(({ card, timeline }) =>
      getPlayerPositions(timeline, timeline.durationSeconds).every((position, index) => {
        const line = card.lines.findLast(
          ({ playerSlotId, kind, purpose }) =>
            playerSlotId === position.slotId && kind !== "motion" && purpose !== "ballFlight",
        );
        const player = card.players[index]!;
        if (!line) return player.role === "kicker" || getDistance(position, player) === 0;
        const target = card.players.find(({ slotId }) => slotId === line.targetSlotId);
        if (target) return getDistance(position, target) < 1.75;
        return getDistance(position, line.points.at(-1)!) < 1e-6;
      }),
    );
    expect(failingIds).toEqual([]);
  });

  it("stays in bounds", () => {
    expect(listFailingIds(({ timeline }) => isInBounds(timeline))).toEqual([]);
  });

  it("moves no player faster than 9 yards a second", () => {
    const failingIds = listFailingIds(({ timeline }) =>
      timeline.players.every(({ track }) =>
        track.slice(1).every((keyframe, index) => {
          const previous = track[index]!;
          return (
            getDistance(previous, keyframe) <= 9 * (keyframe.seconds - previous.seconds) + 1e-6
          );
        }),
      ),
    );
    expect(failingIds).toEqual([]);
  });

  it("lasts between 1 and 12 seconds", () => {
    const failingIds = listFailingIds(
      ({ timeline: { durationSeconds } }) => durationSeconds > 1 && durationSeconds < 12,
    );
    expect(failingIds).toEqual([]);
  });
});

describe("any hand-drawn card", () => {
  const SLOT_IDS = ["A", "B", "C", "D", "E"];
  const ROLES = ["center", "quarterback", "kicker", "holder", "returner", "safety", "constructor"];
  // A few fixed values make repeated points and stacked players common.
  const createCoordinate = (min: number, max: number) =>
    fc.oneof(fc.constantFrom(0, 1, min, max), fc.double({ min, max, noNaN: true }));
  const pointFields = { x: createCoordinate(-26.65, 26.65), y: createCoordinate(-20, 45) };
  const slotReference = fc.constantFrom(...SLOT_IDS, "deleted", undefined);
  const playerArbitrary = fc.record({
    ...pointFields,
    role: fc.constantFrom(...ROLES),
    team: fc.constantFrom("offense", "defense"),
  });
  const lineArbitrary = fc.record({
    playerSlotId: slotReference,
    targetSlotId: slotReference,
    kind: fc.constantFrom("route", "block", "coverage", "blitz", "stunt", "motion"),
    purpose: fc.constantFrom(undefined, "carry", "fake", "ballFlight"),
    points: fc.array(fc.record({ ...pointFields, isCorner: fc.boolean() }), { minLength: 2 }),
  });
  const drawingArbitrary: fc.Arbitrary<CardDrawing> = fc.record({
    players: fc
      .array(playerArbitrary, { maxLength: SLOT_IDS.length })
      .map((players) =>
        players.map((player, index) => createTestPlayer({ ...player, slotId: SLOT_IDS[index] })),
      ),
    lines: fc.array(lineArbitrary.map(createTestLine)),
    zones: fc.constant([]),
  });
  const timelines = fc
    .sample(drawingArbitrary, { seed: 9, numRuns: 600 })
    .map(buildAnimationTimeline);

  it("stays in bounds", () => {
    expect(timelines.findIndex((timeline) => !isInBounds(timeline))).toBe(-1);
  });

  it("never runs backward in time", () => {
    expect(timelines.findIndex((timeline) => !isInTimeOrder(timeline))).toBe(-1);
  });

  it("ends within 30 seconds", () => {
    expect(Math.max(...timelines.map(({ durationSeconds }) => durationSeconds))).toBeCloseTo(30);
  });
});
