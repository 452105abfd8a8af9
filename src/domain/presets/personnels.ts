import type { Team } from "@/src/types/document.types";

export type SkillLetter = "X" | "Y" | "Z" | "H" | "F" | "R" | "U";

export type Personnel = {
  id: string;
  side: Team;
  name: string;
  /** The head count by position group, such as "1 RB, 1 TE, 3 WR". */
  description: string;
  /** The default letters of the eleven players. */
  positions: string[];
};

export type OffensivePersonnel = Personnel & {
  runningBacks: SkillLetter[];
  tightEnds: SkillLetter[];
  wideReceivers: SkillLetter[];
};

type DefensivePersonnel = Personnel & { linemanCount: number; linebackerCount: number };

function defineOffense(
  runningBacks: SkillLetter[],
  tightEnds: SkillLetter[],
  wideReceivers: SkillLetter[],
): OffensivePersonnel {
  const digits = `${runningBacks.length}${tightEnds.length}`;
  return {
    id: `personnel-${digits}`,
    side: "offense",
    name: `${digits} Personnel`,
    description: `${runningBacks.length} RB, ${tightEnds.length} TE, ${wideReceivers.length} WR`,
    positions: ["LT", "LG", "C", "RG", "RT", "Q", ...runningBacks, ...tightEnds, ...wideReceivers],
    runningBacks,
    tightEnds,
    wideReceivers,
  };
}

function defineDefense(
  name: string,
  linemen: string[],
  linebackers: string[],
  defensiveBacks: string[],
): DefensivePersonnel {
  return {
    id: `personnel-${name.toLowerCase()}`,
    side: "defense",
    name,
    description: `${linemen.length} DL, ${linebackers.length} LB, ${defensiveBacks.length} DB`,
    positions: [...linemen, ...linebackers, ...defensiveBacks],
    linemanCount: linemen.length,
    linebackerCount: linebackers.length,
  };
}

export const OFFENSIVE_PERSONNELS: OffensivePersonnel[] = [
  defineOffense([], [], ["X", "Z", "H", "Y", "F"]),
  defineOffense(["R"], [], ["X", "Z", "H", "Y"]),
  defineOffense(["R"], ["Y"], ["X", "Z", "H"]),
  defineOffense(["R"], ["Y", "U"], ["X", "Z"]),
  defineOffense(["R", "F"], [], ["X", "Z", "H"]),
  defineOffense(["R", "F"], ["Y"], ["X", "Z"]),
  defineOffense(["R", "F"], ["Y", "U"], ["Z"]),
  defineOffense(["R", "F", "H"], [], ["X", "Z"]),
  defineOffense(["R", "F", "H"], ["Y"], ["X"]),
  defineOffense(["R", "F", "H"], ["Y", "U"], []),
];

export const DEFENSIVE_PERSONNELS: DefensivePersonnel[] = [
  defineDefense("4-3", ["E", "T", "N", "E"], ["S", "M", "W"], ["C", "C", "SS", "FS"]),
  defineDefense("3-4", ["E", "N", "E"], ["S", "M", "W", "J"], ["C", "C", "SS", "FS"]),
  defineDefense("Nickel", ["E", "T", "N", "E"], ["M", "W"], ["C", "C", "NB", "SS", "FS"]),
  defineDefense("3-3-5", ["E", "N", "E"], ["S", "M", "W"], ["C", "C", "NB", "SS", "FS"]),
  defineDefense("Dime", ["E", "T", "N", "E"], ["M"], ["C", "C", "NB", "D", "SS", "FS"]),
  defineDefense("4-4", ["E", "T", "T", "E"], ["S", "M", "W", "RV"], ["C", "C", "FS"]),
  defineDefense("5-3", ["E", "T", "N", "T", "E"], ["S", "M", "W"], ["C", "C", "FS"]),
  defineDefense("6-2", ["E", "T", "G", "G", "T", "E"], ["M", "W"], ["C", "C", "FS"]),
];
