import type { ColumnRole } from "@/src/domain/play-calls/import/import.types";
import { normalizePhrase } from "@/src/domain/play-calls/parser/tokenize";
import type { AliasColumnKind } from "@/src/types/document.types";

export const COLUMN_ROLE_LABELS: Record<ColumnRole, string> = {
  call: "Whole call",
  formation: "Formation",
  formationDirection: "Formation direction",
  motion: "Motion",
  play: "Play",
  leftConcept: "Left concept",
  rightConcept: "Right concept",
  playDirection: "Play direction",
  front: "Front",
  coverage: "Coverage",
  pressure: "Pressure",
  odk: "ODK",
  hash: "Hash",
  down: "Down",
  distance: "Distance",
  situation: "Down & distance",
  notes: "Notes",
};

/** In the order in which a row's cells make up its call. */
export const COLUMN_ROLES = Object.keys(COLUMN_ROLE_LABELS) as ColumnRole[];

/** The roles whose cells hold words of the call. Several columns may share one of these. */
export const COLUMN_KINDS_BY_ROLE: Partial<Record<ColumnRole, AliasColumnKind>> = {
  call: "call",
  formation: "formation",
  motion: "motion",
  play: "play",
  leftConcept: "play",
  rightConcept: "play",
  front: "front",
  coverage: "coverage",
  pressure: "coverage",
};

/** Each pattern matches a whole title that `normalizeTitle` has spelled out. */
const TITLE_PATTERNS: Record<ColumnRole, RegExp> = {
  call: /^((play|full|whole|scout) )?call$/,
  formation: /^(form( name)?|set|form (tag|var|variation|modifier))$/,
  formationDirection: /^((form )?strength|form (dir|side|left right|right left|strength dir))$/,
  motion: /^(motion|mot|(motion|mot) (name|type|dir))$/,
  play: /^(play( name)?|(route |pass |run )?concept( \d)?|routes?( \d)?|run scheme|(front|back) ?side( concept| routes?)?)$/,
  leftConcept: /^(left (concept|routes?)|(route concept|concept|routes?) left)$/,
  rightConcept: /^(right (concept|routes?)|(route concept|concept|routes?) right)$/,
  playDirection: /^((play |run )?dir|play (side|left right|right left))$/,
  front: /^(front|def|def (front|form|call))$/,
  coverage: /^(def )?(coverage|cover|cov|cvg)$/,
  pressure: /^(def )?(blitz|pressure)$/,
  odk: /^(odk|o d k)$/,
  hash: /^(hash( mark)?|hsh)$/,
  down: /^(down|dn|dwn)$/,
  distance: /^(distance|dist|dst|(yards |yds )?to go|togo|ytg)$/,
  situation: /^(situation|d (and )?d|(down|dn) (and )?(distance|dist))$/,
  notes: /^(notes?|comments?)$/,
};

const TITLE_WORDS = new Map([
  ["formation", "form"],
  ["direction", "dir"],
  ["str", "strength"],
  ["offense", "off"],
  ["offensive", "off"],
  ["defense", "def"],
  ["defensive", "def"],
  ["lt", "left"],
  ["l", "left"],
  ["rt", "right"],
  ["r", "right"],
]);

const MAX_TITLE_LENGTH = 60;

/** "Offensive Formation", "OFF_FORM" and "OffForm" all become "form". "Play #" is not "play". */
function normalizeTitle(title: string): string {
  const spacedTitle = title.replace(/([a-z])([A-Z])/g, "$1 $2").replace(/#/g, " number ");
  return normalizePhrase(spacedTitle)
    .split(" ")
    .map((word) => TITLE_WORDS.get(word) ?? word)
    .join(" ")
    .replace(/^(off|o(?! d k)) /, "");
}

export function findTitleRole(title: string): ColumnRole | undefined {
  if (title === "" || title.length > MAX_TITLE_LENGTH) return undefined;
  const normalizedTitle = normalizeTitle(title);
  return COLUMN_ROLES.find((role) => TITLE_PATTERNS[role].test(normalizedTitle));
}

export function countTitleRoles(cells: string[]): number {
  return new Set(cells.flatMap((cell) => findTitleRole(cell) ?? [])).size;
}
