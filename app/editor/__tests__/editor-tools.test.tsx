import { fireEvent, screen } from "@testing-library/react-native";

import { PLAYER_COLORS } from "@/src/constants/theme.constants";
import { findPlayer } from "@/src/domain/card/edit-player";
import { createTestZone } from "@/test-support/drawing-fixtures";
import { createFloodCard, createLineupCard } from "@/test-support/editor-cards";
import {
  dragOnField,
  listPlayerLabels,
  renderEditor,
  saveCard,
  tapField,
} from "@/test-support/editor-driver";
import { enterText, pressControl } from "@/test-support/render-app";

const X_POSITION = { x: -18, y: -1 };
const H_POSITION = { x: 14, y: -2.5 };

describe("a line", () => {
  async function selectDig() {
    const services = await renderEditor(createFloodCard());
    await tapField({ x: -14, y: 12 });
    return async () => (await saveCard(services)).lines.find((line) => line.playerSlotId === "X");
  }

  it("changes its style, end and color", async () => {
    const saveRoute = await selectDig();
    await pressControl("Style");
    await pressControl("Dashed", "radio");
    await pressControl("None", "radio");
    await pressControl("Green", "radio");
    await pressControl("Close");
    expect(await saveRoute()).toMatchObject({
      style: "dashed",
      end: "none",
      color: PLAYER_COLORS.green,
    });
  });

  it("loses the selected point", async () => {
    const saveRoute = await selectDig();
    await tapField({ x: -18, y: 12 });
    await pressControl("Remove point");
    expect((await saveRoute())?.points).toHaveLength(2);
  });

  it("is deleted", async () => {
    const saveRoute = await selectDig();
    await pressControl("Delete line");
    expect(await saveRoute()).toBeUndefined();
  });
});

describe("a zone", () => {
  async function selectZone() {
    const zone = createTestZone({ cx: 0, cy: 12, label: "1/3" });
    const services = await renderEditor(createLineupCard({}, { zones: [zone] }));
    await tapField({ x: 0, y: 12 });
    return services;
  }

  it("changes its label", async () => {
    const services = await selectZone();
    await pressControl("Label");
    fireEvent.changeText(screen.getByDisplayValue("1/3"), " Hole ");
    await pressControl("Done");
    expect((await saveCard(services)).zones).toMatchObject([{ label: "Hole" }]);
  });

  it("becomes a box", async () => {
    const services = await selectZone();
    await pressControl("Box");
    expect((await saveCard(services)).zones).toMatchObject([{ shape: "rect" }]);
  });
});

describe("a player", () => {
  it("is removed and put back", async () => {
    await renderEditor(createLineupCard());
    await tapField(H_POSITION);
    await pressControl("Remove H");
    expect(listPlayerLabels()).toHaveLength(10);
    await pressControl("Lineup");
    await pressControl("Add a player");
    await pressControl("Put H back");
    expect(listPlayerLabels()).toContain("H, offense, 14 right, 2.5 deep");
  });

  it("wears the number 0", async () => {
    await renderEditor(createLineupCard());
    await tapField(H_POSITION);
    await pressControl("Edit H");
    await enterText("Number", "0");
    await pressControl("Done");
    expect(listPlayerLabels()).toContain("H, number 0, offense, 14 right, 2.5 deep");
  });

  it.each([
    ["Letter", " ", "Enter 1 or 2 characters."],
    ["Number", "-1", "Enter 0 to 99, or nothing."],
  ])("shows an error for the %s %j", async (label, text, expectedMessage) => {
    await renderEditor(createLineupCard());
    await tapField(H_POSITION);
    await pressControl("Edit H");
    await enterText(label, text);
    await pressControl("Done");
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

it("names an illegal formation and still saves it", async () => {
  const services = await renderEditor(createLineupCard());
  await dragOnField(X_POSITION, { x: -18, y: -3 });
  expect(screen.getByText(/^Illegal formation/)).toBeOnTheScreen();
  expect(findPlayer(await saveCard(services), "X")?.y).toBe(-3);
});

it("swaps Rt and Lt in the name on Flip", async () => {
  await renderEditor(createLineupCard());
  await pressControl("Flip");
  expect(screen.getByText("Trips Lt")).toBeOnTheScreen();
});

it("changes the field options", async () => {
  const services = await renderEditor(createLineupCard());
  await pressControl("Field");
  await pressControl("Card info", "switch");
  await pressControl("Pro", "radio");
  await pressControl("Close");
  expect(screen.queryByText("10 Personnel · Trips")).toBeNull();
  expect((await saveCard(services)).fieldOptions).toMatchObject({
    cardInfo: false,
    hashLevel: "pro",
  });
});

it("changes the name, notes and tags", async () => {
  const services = await renderEditor(createLineupCard());
  await pressControl(/Edit name, notes and tags/);
  await enterText("Name", " Rip 62 ");
  await enterText("Notes", "Read the flat defender.");
  await enterText("Tags", "red zone, , 3rd down,red zone");
  await pressControl("Done");
  expect(await saveCard(services)).toMatchObject({
    name: "Rip 62",
    notes: "Read the flat defender.",
    tags: ["red zone", "3rd down"],
  });
});
