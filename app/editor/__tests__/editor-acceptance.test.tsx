import { screen } from "@testing-library/react-native";

import { PLAYER_COLORS } from "@/src/constants/theme.constants";
import { findPlayer } from "@/src/domain/card/edit-player";
import { createLineupCard } from "@/test-support/editor-cards";
import {
  dragOnField,
  listPlayerLabels,
  renderEditor,
  saveCard,
  tapField,
  waitForEditor,
} from "@/test-support/editor-driver";
import { buildFront } from "@/test-support/fakes/sample-documents";
import { enterText, launchApp, pressControl } from "@/test-support/render-app";

const H_POSITION = { x: 14, y: -2.5 };

function listDefenderLabels() {
  return listPlayerLabels().filter((label) => label.includes("defense"));
}

it("acceptance 3: the defense moves to the front's alignment for a new formation", async () => {
  const services = await renderEditor(createLineupCard({ formationId: "trips" }));
  await pressControl("Lineup");
  await pressControl("Front");
  await pressControl("4-3 Over", "radio");
  expect(listDefenderLabels()).toContain("S, defense, 11.5 right, 5 deep");

  await pressControl("Lineup");
  await pressControl("Formation");
  await pressControl("Doubles", "radio");

  expect(listDefenderLabels()).toContain("S, defense, 8 right, 5 deep");
  const expectedCard = createLineupCard({ formationId: "doubles", frontId: "4-3-over" });
  expect((await saveCard(services)).players).toEqual(expectedCard.players);
});

it("acceptance 4: a player dragged to x = 3.3 lands at x = 3.5", async () => {
  const services = await renderEditor(createLineupCard());

  await dragOnField({ x: -2, y: -5 }, { x: 3.3, y: -5 });

  expect(findPlayer(await saveCard(services), "R")).toMatchObject({ x: 3.5, y: -5 });
});

it("acceptance 5: Flip mirrors a drawn route and its player, and swaps shading", async () => {
  const services = await renderEditor(createLineupCard());
  await tapField(H_POSITION);
  await pressControl("Shade");
  expect(listPlayerLabels()).toContain("H, offense, 14 right, 2.5 deep, shaded left");
  await pressControl("Draw", "radio");
  await dragOnField(H_POSITION, { x: 14, y: 10 }, { x: 22, y: 10 });

  await pressControl("Flip");

  const card = await saveCard(services);
  expect(findPlayer(card, "H")).toMatchObject({ x: -14, shaded: "right" });
  expect(card.lines).toMatchObject([
    {
      playerSlotId: "H",
      points: [
        { x: -14, y: -2.5 },
        { x: -14, y: 10 },
        { x: -22, y: 10 },
      ],
    },
  ]);
});

it("acceptance 6: the State plan with 10 custom fronts cannot save another", async () => {
  const fronts = Array.from({ length: 10 }, (_, index) => buildFront({ id: `front-${index}` }));
  await renderEditor(createLineupCard({ frontId: "4-3-over" }), {
    plan: { tier: "state" },
    documents: fronts,
  });

  await pressControl("More");
  await pressControl("Save as custom");

  const saveFrontButton = screen.getByRole("button", { name: "Save front as custom" });
  expect(saveFrontButton).toBeDisabled();
  expect(saveFrontButton).toHaveTextContent(/Limit reached for your plan\./);
  expect(screen.getByRole("button", { name: "Save formation as custom" })).toBeEnabled();
});

it("acceptance 10: a player's letter, number and color are kept after reopening", async () => {
  const services = await renderEditor(createLineupCard());
  await tapField(H_POSITION);
  await pressControl("Edit H");
  await enterText("Letter", "Z");
  await enterText("Number", "88");
  await pressControl("Red", "radio");
  await pressControl("Done");
  const card = await saveCard(services);

  await launchApp(services, "/cards/card-1");
  await waitForEditor();
  await tapField(H_POSITION);
  await pressControl("Edit Z");

  expect(screen.getByLabelText("Letter")).toHaveDisplayValue("Z");
  expect(screen.getByLabelText("Number")).toHaveDisplayValue("88");
  expect(screen.getByRole("radio", { name: "Red" })).toBeChecked();
  expect(findPlayer(card, "H")).toMatchObject({
    letter: "Z",
    number: 88,
    color: PLAYER_COLORS.red,
  });
});

it("acceptance 11: an expired plan shows the card, and an edit shows the paywall", async () => {
  await renderEditor(createLineupCard(), { plan: { tier: "state", expiresInDays: -10 } });
  expect(listPlayerLabels()).toHaveLength(11);

  await dragOnField(H_POSITION, { x: 10, y: -5 });

  expect(await screen.findByRole("button", { name: /Restore/ })).toBeOnTheScreen();
  await pressControl("Close");
  expect(listPlayerLabels()).toContain("H, offense, 14 right, 2.5 deep");
});
