import type { SynonymTable } from "@/src/domain/play-calls/parser/synonyms.types";

export const FRONT_SYNONYMS: SynonymTable = {
  exact: {
    "4-3-over": ["Over", "43 Over", "Over 4-3"],
    "4-3-under": ["Under", "43 Under", "Under 4-3"],
    "4-3-even": ["43 Even"],
    "4-3-wide-9": ["Wide 9", "43 Wide 9"],
    "4-3-bear-46": ["Bear", "Bear 46", "46 Bear", "4-3 Bear", "43 Bear"],
    "3-4-okie": ["Okie", "34 Okie"],
    "3-4-under": ["34 Under"],
    "3-4-eagle": ["34 Eagle"],
    "3-4-tite": ["Tite", "Tight", "34 Tite", "3-4 Tight"],
    "nickel-over": ["4-2 Over", "42 Over", "4-2-5 Over"],
    "nickel-under": ["4-2 Under", "42 Under", "4-2-5 Under"],
    "nickel-even": ["4-2 Even", "42 Even", "4-2-5 Even"],
    "nickel-mug": ["Mug", "Double Mug"],
    "3-3-stack": ["33 Stack", "3-3-5 Stack", "335 Stack", "Odd Stack", "30 Stack"],
    "3-3-mint": ["Mint"],
    "3-3-penny": ["Penny"],
    "4-4-stack": ["44 Stack"],
    "4-4-split": ["44 Split", "Split 4-4", "Split 44"],
    "5-3-stack": ["53 Stack"],
    "5-3-eagle": ["53 Eagle"],
    "6-2-wide-tackle": ["Wide Tackle", "Wide Tackle 6"],
    "6-2-gap-8": ["Gap 8"],
    "6-2-goal-line": ["Goal Line", "Goalline"],
  },
  // A spreadsheet turns a typed "4-3" into the date "3-Apr".
  assumed: {
    "4-3-over": ["4-3", "3-Apr"],
    "4-3-even": ["Even", "4-3 Stack", "43 Stack"],
    "3-4-okie": ["3-4", "4-Mar", "5-2", "2-May", "Odd"],
    "3-4-eagle": ["Eagle", "5-2 Eagle", "52 Eagle", "50 Eagle", "Double Eagle"],
    "nickel-over": ["Nickel", "4-2", "2-Apr", "4-2-5", "Nickel 4-2"],
    "nickel-even": ["4-2 Stack", "42 Stack"],
    "3-3-stack": ["3-3", "3-Mar", "3-3-5", "3-5-3", "3-5", "Nickel 3-3", "Stack"],
    "dime-over": ["Dime", "4-1-6", "3-2-6"],
    "4-4-stack": ["4-4", "4-Apr"],
    "5-3-stack": ["5-3", "3-May"],
    "6-2-wide-tackle": ["6-2", "2-Jun"],
  },
  contextual: {
    "4-3-over": ["43", "40"],
    "4-3-bear-46": ["46"],
    "3-4-okie": ["34", "50", "52"],
    "nickel-over": ["42", "425"],
    "3-3-stack": ["33", "335"],
    "4-4-stack": ["44"],
    "5-3-stack": ["53"],
    "6-2-wide-tackle": ["62"],
  },
};

function listCoverPhrases(...calls: string[]): string[] {
  return ["Cover", "Cov", "Cvr", "C"].flatMap((word) => calls.map((call) => `${word} ${call}`));
}

export const COVERAGE_SYNONYMS: SynonymTable = {
  exact: {
    "cover-0": [...listCoverPhrases("0", "Zero", "0 Man", "0 Blitz"), "Zero", "Zero Blitz"],
    "cover-1": [
      ...listCoverPhrases("1", "One", "1 Man", "1 Free", "1 Hole", "1 Rat"),
      "Man Free",
      "1 Free",
    ],
    "cover-1-robber": [...listCoverPhrases("1 Robber"), "1 Robber"],
    "cover-2-man": [...listCoverPhrases("2 Man"), "2 Man", "Two Man", "Man Under", "2 Man Under"],
    "cover-2": [...listCoverPhrases("2", "Two", "2 Zone", "2 Cloud", "2 Hard"), "2 Zone"],
    "tampa-2": [...listCoverPhrases("2 Tampa"), "Tampa", "2 Tampa"],
    "cover-3-sky": [...listCoverPhrases("3", "Three", "3 Sky", "3 Zone"), "3 Sky", "Sky"],
    "cover-3-buzz": [...listCoverPhrases("3 Buzz"), "3 Buzz", "Buzz"],
    "cover-3-cloud": [...listCoverPhrases("3 Cloud"), "3 Cloud"],
    "cover-4": [...listCoverPhrases("4", "Four"), "Quarters", "Qtrs"],
    "cover-6": [...listCoverPhrases("6", "Six"), "QQH", "Quarter Quarter Half"],
  },
  assumed: {
    "cover-1": ["Man"],
    "cover-1-robber": ["Robber"],
    "cover-2-man": listCoverPhrases("5"),
    "cover-3-sky": [...listCoverPhrases("3 Match"), "3 Match"],
    "cover-3-cloud": ["Cloud"],
    "cover-4": [...listCoverPhrases("2 Read", "4 Match"), "2 Read", "Palms"],
  },
  contextual: {
    "cover-0": ["0"],
    "cover-1": ["1"],
    "cover-2": ["2"],
    "cover-3-sky": ["3"],
    "cover-4": ["4"],
    "cover-6": ["6"],
  },
};

export const PRESSURE_SYNONYMS: SynonymTable = {
  exact: {
    "double-a": ["Dbl A", "Double A Gap"],
    "double-edge": ["Dbl Edge"],
    "corner-cat": ["Corner Blitz"],
  },
  assumed: {
    "strong-edge": ["Sam Blitz", "Nickel Blitz", "Fire Zone", "Zone Blitz"],
    "mike-plug": ["Mike Blitz"],
    "will-plug": ["Will Blitz"],
    "safety-edge": ["Safety Blitz"],
  },
};
