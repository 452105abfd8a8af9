import {
  assignCallNumbers,
  listBandCalls,
  listCallKeys,
  mergeCallNumbers,
} from "@/src/domain/print/band-calls";
import { createTestCard } from "@/test-support/drawing-fixtures";

const POWER = createTestCard({ id: "power", name: "I Rt Power" });
const BLITZ = createTestCard({ id: "blitz", name: "Mike Plug" });

function listCalls(entries) {
  const source = { sections: [{ entries }] };
  return listBandCalls(source, assignCallNumbers(listCallKeys(source), {}), [POWER, BLITZ]);
}

it("lists a card once, however often the script runs it", () => {
  expect(listCalls([{ card: POWER }, { card: POWER }])).toEqual([
    { number: 1, text: "I Rt Power", card: POWER },
  ]);
});

it("lists our call instead of the scout card, whatever its case and spacing", () => {
  const calls = listCalls([
    { card: POWER, ownCall: "Bear Zero" },
    { card: BLITZ, ownCall: "bear  zero" },
  ]);
  expect(calls).toEqual([{ number: 1, text: "Bear Zero", card: undefined }]);
});

it("takes our call's diagram from the card of that name", () => {
  expect(listCalls([{ card: POWER, ownCall: "mike plug" }])[0].card).toBe(BLITZ);
});

it("keeps each number when the calls are reordered and one is added", () => {
  expect(assignCallNumbers(["c", "b", "a"], { a: 1, b: 2 })).toEqual({ a: 1, b: 2, c: 3 });
});

it("does not reuse the number of a removed call", () => {
  expect(assignCallNumbers(["a", "c"], { a: 1, b: 2 }).c).toBe(3);
});

it("merges only the numbers that conflict with no stored key or number", () => {
  expect(mergeCallNumbers({ a: 1, b: 2 }, { a: 4, c: 2, d: 3 })).toEqual({ a: 1, b: 2, d: 3 });
});
