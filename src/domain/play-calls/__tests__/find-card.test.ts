import { changeLineup } from "@/src/domain/card/change-lineup";
import { flipCard } from "@/src/domain/card/flip-card";
import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { createCardFinder } from "@/src/domain/play-calls/find-card";
import { parseCall } from "@/src/domain/play-calls/parse-call";
import { buildTypedCard, PRESET_CONTEXT } from "@/test-support/call-fixtures";

function findCardId(cards, text) {
  return createCardFinder(cards, PRESET_CONTEXT)(parseCall(text, PRESET_CONTEXT));
}

it("finds a renamed card by an equal call in other words", () => {
  const card = buildTypedCard("Doubles Tight Rt Inside Zone Rt", { name: "Base run" });
  expect(findCardId([card], "gun dbls r nasty iz")).toBe("card-1");
});

it.each([
  "Doubles Lt IZ Lt",
  "Doubles Rt IZ Lt",
  "Doubles Tight Rt IZ Rt",
  "Doubles Rt IZ Rt vs Over",
])("does not take Doubles Rt IZ Rt for %s", (text) => {
  expect(findCardId([buildTypedCard("Doubles Rt IZ Rt")], text)).toBeUndefined();
});

it("does not take a card that the coach has flipped for its old direction", () => {
  expect(
    findCardId([flipCard(buildTypedCard("Trips Rt Flood"))], "Trips Rt Flood"),
  ).toBeUndefined();
});

it("takes a card that the coach has flipped for its new direction", () => {
  expect(findCardId([flipCard(buildTypedCard("Pro Rt Power Lt"))], "Pro Lt Power Rt")).toBe(
    "card-1",
  );
});

it("does not take a card whose front the coach has changed", () => {
  const lineup = { formationId: "trips", frontId: "3-4-okie" };
  const card = changeLineup(buildTypedCard("Trips Rt vs Over"), lineup, PRESET_CATALOG);
  expect(findCardId([card], "Trips Rt vs Over")).toBeUndefined();
});

it("finds the card on which the coach has drawn an unknown formation", () => {
  const card = changeLineup(
    buildTypedCard("Mammoth Lt Power"),
    { formationId: "i-twins" },
    PRESET_CATALOG,
  );
  expect(findCardId([card], "MAMMOTH L POWER")).toBe("card-1");
});

it("finds a card that was not made from a call by its name and lineup", () => {
  expect(
    findCardId([buildTypedCard("Trips Rt Flood", { callKey: undefined })], "trips r flood"),
  ).toBe("card-1");
});

it("prefers a card that the coach has finished", () => {
  const finishedCard = buildTypedCard("Trips Rt Zebra", { id: "finished", needsDrawing: false });
  expect(findCardId([buildTypedCard("Trips Rt Zebra"), finishedCard], "Trips Rt Zebra")).toBe(
    "finished",
  );
});
