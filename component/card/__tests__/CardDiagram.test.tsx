import { render, screen } from "@testing-library/react-native";
import { Path, Text } from "react-native-svg";

import { CardDiagram } from "@/component/card/CardDiagram";
import { createTestCard } from "@/test-support/drawing-fixtures";

it("fills its parent's width at the given aspect ratio", () => {
  render(<CardDiagram drawing={createTestCard()} aspectRatio={2} accessibilityLabel="Flood" />);
  expect(screen.getByRole("img", { name: "Flood" })).toHaveStyle({ width: "100%", aspectRatio: 2 });
});

it("draws a player's letter in the display font", () => {
  render(<CardDiagram drawing={createTestCard()} variant="thumbnail" />);
  expect(screen.UNSAFE_getByType(Text).props).toMatchObject({
    children: "X",
    fontFamily: "BarlowCondensed_700Bold",
  });
});

it("leaves a route unfilled", () => {
  render(<CardDiagram drawing={createTestCard({ players: [] })} />);
  expect(screen.UNSAFE_getAllByType(Path).at(-2).props).toMatchObject({
    fill: "none",
    stroke: "#114F99",
  });
});
