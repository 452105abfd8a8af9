import { screen } from "@testing-library/react-native";

import { listPlayerLabels, renderEditor } from "@/test-support/editor-driver";
import { buildCard } from "@/test-support/fakes/sample-documents";
import { drawPreset } from "@/test-support/practice-documents";
import { pressControl } from "@/test-support/render-app";

const card = buildCard(drawPreset(/i-pro.*power$/));

it("plays all 22 players for a lapsed coach", async () => {
  await renderEditor(card, { plan: { tier: "world", expiresInDays: -30 } });
  await pressControl("Play");
  expect(screen.getAllByTestId(/^playback-player-/)).toHaveLength(22);
});

it.each([
  ["Stop", "button"],
  ["Back to drawing", "button"],
  ["Flip", "button"],
  ["Route", "radio"],
])("returns to the canvas on %s", async (name, role) => {
  await renderEditor(card);
  await pressControl("Play");
  await pressControl(name, role);
  expect(listPlayerLabels()).toHaveLength(22);
});

it("leaves nothing to save", async () => {
  await renderEditor(card);
  await pressControl("Play");
  await pressControl("Stop");
  expect(screen.getByRole("button", { name: "Saved" })).toBeOnTheScreen();
});

it("says so when nobody has a line", async () => {
  await renderEditor(buildCard());
  await pressControl("Play");
  expect(screen.getByText("Nobody on this card has a line to run yet.")).toBeOnTheScreen();
});
