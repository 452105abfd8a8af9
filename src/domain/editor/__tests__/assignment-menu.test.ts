import { findPlayer } from "@/src/domain/card/edit-player";
import { getToolMenu, listAssignments } from "@/src/domain/editor/assignment-menu";
import { buildMenuPicture } from "@/src/domain/editor/menu-picture";
import { createFloodCard } from "@/test-support/editor-cards";

const CARD = createFloodCard();

it("offers motions only to a player who may go in motion", () => {
  const hasMotions = (slotId: string) =>
    listAssignments(CARD, findPlayer(CARD, slotId)!, "route").some(
      (item) => item.group === "Motion",
    );
  expect([hasMotions("H"), hasMotions("X")]).toEqual([true, false]);
});

it("draws a picture of every item of every player's menus", () => {
  const brokenPictures = CARD.players.flatMap((player) =>
    (["route", "block", "zone"] as const)
      .flatMap((tool) => getToolMenu(tool, player.team) ?? [])
      .flatMap((menu) => listAssignments(CARD, player, menu))
      .filter(({ presetKey }) => {
        const picture = buildMenuPicture(CARD, player, presetKey);
        return picture.length < 2 || picture.some(({ d }) => d.includes("NaN"));
      })
      .map(({ presetKey }) => `${player.slotId} ${presetKey}`),
  );
  expect(brokenPictures).toEqual([]);
});
