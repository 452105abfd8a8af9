import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import {
  applyChoices,
  canCreateCard,
  getDraftRequest,
  parseDraft,
  setDirection,
} from "@/src/domain/new-card/wizard-draft";
import type { WizardDraft } from "@/src/types/new-card.types";

const POWER_DRAFT: WizardDraft = {
  step: "front",
  start: "offense",
  personnelId: "personnel-21",
  formationId: "i-pro",
  conceptId: "power",
  playDirection: "right",
  frontId: "4-3-over",
};

describe("applyChoices", () => {
  it("clears the later steps", () => {
    expect(applyChoices({ ...POWER_DRAFT, step: "formation" }, { formationId: "i-twins" })).toEqual(
      {
        step: "formation",
        start: "offense",
        personnelId: "personnel-21",
        formationId: "i-twins",
      },
    );
  });

  it("removes the run direction with the play", () => {
    const draft = applyChoices({ ...POWER_DRAFT, step: "play" }, { conceptId: "bootleg" });
    expect(draft).not.toHaveProperty("playDirection");
  });

  it("keeps the strength call", () => {
    const draft = applyChoices({ ...POWER_DRAFT, direction: "left" }, {});
    expect(draft.direction).toBe("left");
  });
});

describe("setDirection", () => {
  it("mirrors a run with the formation", () => {
    expect(setDirection(POWER_DRAFT, "left").playDirection).toBe("left");
  });

  it("leaves a run alone when the direction is unchanged", () => {
    expect(setDirection(POWER_DRAFT, "right").playDirection).toBe("right");
  });
});

describe("canCreateCard", () => {
  it.each<[Omit<WizardDraft, "step">, boolean]>([
    [{}, false],
    [{ start: "offense", personnelId: "personnel-11" }, false],
    [{ start: "offense", formationId: "trips" }, true],
    [{ start: "defense", frontId: "4-3-over" }, true],
    [{ start: "coverage", formationId: "trips", frontId: "4-3-over" }, false],
    [{ start: "coverage", formationId: "trips", frontId: "4-3-over", coverageId: "cover-2" }, true],
    [{ start: "special" }, false],
    [{ start: "special", conceptId: "kickoff-deep" }, true],
  ])("for %j is %s", (choices, expected) => {
    expect(canCreateCard({ ...choices, step: "start" })).toBe(expected);
  });
});

describe("getDraftRequest", () => {
  it("makes a defensive card from the Coverage start", () => {
    expect(getDraftRequest({ step: "formation", start: "coverage" }).side).toBe("defense");
  });

  it("drops the coverage for a pressure, which brings its own", () => {
    const request = getDraftRequest({
      step: "pressure",
      start: "defense",
      coverageId: "cover-2",
      conceptId: "mike-plug",
    });
    expect(request.coverageId).toBeUndefined();
  });
});

describe("parseDraft", () => {
  it("keeps a valid draft", () => {
    expect(parseDraft(POWER_DRAFT, PRESET_CATALOG)).toEqual(POWER_DRAFT);
  });

  it("opens the first step for an unknown start", () => {
    const parameters = { start: "constructor", step: "front" } as unknown as WizardDraft;
    expect(parseDraft(parameters, PRESET_CATALOG)).toEqual({ step: "start" });
  });

  it("returns to the formation step when the formation is unknown", () => {
    expect(parseDraft({ ...POWER_DRAFT, formationId: "missing" }, PRESET_CATALOG)).toEqual({
      step: "formation",
      start: "offense",
      personnelId: "personnel-21",
    });
  });

  it("drops a play of another side", () => {
    const draft = parseDraft({ ...POWER_DRAFT, conceptId: "kickoff-deep" }, PRESET_CATALOG);
    expect(draft.conceptId).toBeUndefined();
  });

  it("drops a personnel of the other side", () => {
    const draft = parseDraft({ ...POWER_DRAFT, personnelId: "personnel-4-3" }, PRESET_CATALOG);
    expect(draft.personnelId).toBeUndefined();
  });
});
