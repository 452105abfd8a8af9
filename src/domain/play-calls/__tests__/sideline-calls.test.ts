import { parseCall } from "@/src/domain/play-calls/parse-call";
import { drawText, PRESET_CONTEXT } from "@/test-support/call-fixtures";
import { getAssignments } from "@/test-support/defense-cards";

function parseText(text) {
  return parseCall(text, PRESET_CONTEXT);
}

function listRouteKeys(text, slotIds) {
  const routes = drawText(text).lines.filter(({ kind }) => kind === "route");
  return slotIds.map((id) => routes.find((line) => line.playerSlotId === id)?.presetKey);
}

it.each([
  ["Trips Rt Power Lt", "Trips Rt Power Lt"],
  ["Doubles Stick", "Doubles Rt Stick"],
  ["Trips Rt Y Stick", "Trips Rt Stick"],
  ["Trips Rt Y Cross", "Trips Rt Cross"],
  ["Trips Rt Flood Y Cross", "Trips Rt Flood Y Over"],
  ["Trips Rt Y Stick Z Go", "Trips Rt Y Stick Z Go"],
  ["Pro Rt HB Toss Weak", "I Pro Rt Toss Lt"],
  ["Pro Rt FB Dive", "I Pro Rt Dive Rt"],
  ["Pro Rt PA Boot Lt", "I Pro Rt Bootleg Lt"],
  ["Pro Rt Lead Draw", "I Pro Rt Draw Rt"],
  ["Pro Rt Screen Lt", "I Pro Rt Slip Screen Lt"],
  ["Dbl Tite Rt Off Tackle", "I Tight Rt Power Rt"],
  ["Doubles Jet Lt vs Over", "Doubles Rt Jet Sweep Lt vs 4-3 Over"],
  ["Doubles Rt Jet Power Lt", "Doubles Rt Jet Motion Power Lt"],
  ["Empty QB Draw", "Empty Rt Q Draw Rt"],
  ["Trips Rt QB Counter Lt", "Trips Rt Q Counter Lt"],
  ["Doubles Inverted Veer", "Doubles Rt Power Read Rt"],
  ["Y Off Rt Counter GY", "Y Off Rt Counter GH Lt"],
  ["Y Off Rt Insert", "Y Off Rt Iso Rt"],
  ["Trey Rt Pin and Pull", "Trey Rt Buck Sweep Rt"],
  ["Wing Rt Belly Weak", "Wing-T Rt Belly Lt"],
  ["Flexbone Rocket Lt", "Flexbone Rt Rocket Toss Lt"],
  ["Split Backs Rt Veer", "Split Backs Rt Veer Rt"],
  ["Gun Split Mesh", "Gun Split Rt Mesh"],
  ["Liz Trips Quick Screen", "Trips Lt Now Screen"],
  ["Doubles All Curl", "Doubles Rt Curls"],
  ["Trips Rt Power Lt Bubble", "Trips Rt Power Lt / Bubble Screen"],
  ["5-2 Eagle Man", "3-4 Eagle Cover 1"],
  ["Over Mike Blitz", "4-3 Over Mike Plug"],
  ["3-2-6 Cover 2 Hard", "Dime Over Cover 2"],
  ["Punt", "Spread Punt"],
  ["KOR", "Kick Return Middle"],
])("draws %s as %s", (text, name) => {
  expect(parseText(text)).toMatchObject({ name, issues: [] });
});

it.each([
  ["Pro Rt Iso Pass", "“Pass” conflicts with an earlier part of the call."],
  ["Pro Rt Over Power", "“Over” isn't a known word."],
  ["Trips Over Rt Flood vs Okie", "“Over” isn't a known word."],
  ["Over Strong Cover 3", "“Strong” isn't a known word."],
  ["Trips Rt vs Zone", "“Zone” isn't a known word."],
  ["Pro Rt FB Power", "Power from I Pro Rt doesn't go to F."],
  ["Pro Rt Power Bubble", "I Pro Rt has no slot who can run the bubble."],
])("does not guess at %s", (text, issue) => {
  expect(parseText(text).issues).toEqual([issue]);
});

it("says that it took a side before the play as the backfield's", () => {
  expect(parseText("Pro Rt Weak Iso").assumptions).toContain("“Weak” is taken as Weak I.");
});

it("does not share a card between a play and that play with another carrier", () => {
  expect(parseText("Pro Rt FB Power Rt").callKey).not.toBe(parseText("Pro Rt Power Rt").callKey);
});

it("runs Y Cross from the tight end's side, although the passing strength is away", () => {
  expect(listRouteKeys("Gun Deuce Rt Y Cross", ["Y"])).toEqual(["route:over"]);
});

it("gives the ball to the quarterback when a run is called without a back", () => {
  expect(drawText("Quads Rt Counter Lt")).toMatchObject({
    conceptId: "q-counter",
    needsDrawing: false,
  });
});

it("runs the trips routes after a motion to trips", () => {
  expect(listRouteKeys("Doubles Rt H Across Flood", ["Z", "Y", "H"])).toEqual([
    "route:go",
    "route:sail",
    "route:flat",
  ]);
});

it("keeps the run's blocks beside an attached bubble", () => {
  expect(getAssignments(drawText("Trips Rt Power Lt Bubble vs Nickel"))).toMatchObject({
    Y: "route:bubble",
    RG: "WILL",
  });
});

it("keeps the fullback of Weak I on the weak side in the shotgun", () => {
  expect(drawText("Gun Weak Rt").players.find(({ slotId }) => slotId === "F").x).toBe(-2);
});
