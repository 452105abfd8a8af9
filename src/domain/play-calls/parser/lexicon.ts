import { isOffensiveLineman } from "@/src/domain/alignment/analyze-formation";
import { getConcept, listAllConcepts } from "@/src/domain/card/concepts";
import type { Catalog } from "@/src/domain/catalog/catalog";
import type {
  Lexicon,
  LexiconEntry,
  Meaning,
  MeaningKind,
} from "@/src/domain/play-calls/call.types";
import { FORMATION_MODIFIERS } from "@/src/domain/play-calls/drawing/formation-modifiers";
import {
  COVERAGE_SYNONYMS,
  FRONT_SYNONYMS,
  PRESSURE_SYNONYMS,
} from "@/src/domain/play-calls/parser/defense-synonyms";
import {
  DROP_NAMES,
  FORMATION_SYNONYMS,
  KICKING_SYNONYMS,
  MODIFIER_SYNONYMS,
  PLAY_SYNONYMS,
  PLAYER_SYNONYMS,
  ROUTE_SYNONYMS,
} from "@/src/domain/play-calls/parser/offense-synonyms";
import type { SynonymTable } from "@/src/domain/play-calls/parser/synonyms.types";
import { normalizePhrase } from "@/src/domain/play-calls/parser/tokenize";
import { MOTIONS } from "@/src/domain/presets/motions";
import { OFFENSIVE_PERSONNELS } from "@/src/domain/presets/personnels";
import { ROUTES } from "@/src/domain/presets/routes";
import type { Team } from "@/src/types/document.types";

const LINEUP_KINDS = ["formation", "front", "coverage"] as const;

const DIRECTION_SYNONYMS: SynonymTable = {
  exact: { right: ["Rt", "Right", "R", "Rgt"], left: ["Lt", "Left", "L", "Lft"] },
  assumed: { right: ["Rip"], left: ["Liz"] },
  contextual: { strong: ["Strong", "Str"], weak: ["Weak", "Wk"] },
};

const VERSUS_SYNONYMS: SynonymTable = { exact: { versus: ["vs", "v", "versus", "against"] } };

/** What a breakdown holds in place of a blank cell. */
const PLACEHOLDERS: SynonymTable = {
  exact: { "": ["N/A", "NA", "None", "Unknown", "Unk", "No Motion", "No Blitz"] },
  contextual: { "": ["No", "N"] },
};

function getMeaningTeam({ kind, id }: Meaning): Team | undefined {
  if (kind === "versus" || kind === "ignored" || kind === "card") return undefined;
  const isPressure = kind === "concept" && getConcept(id)?.side === "defense";
  return kind === "front" || kind === "coverage" || isPressure ? "defense" : "offense";
}

export function createEntry(
  meaning: Meaning,
  text: string,
  fields: Partial<LexiconEntry> = {},
): LexiconEntry {
  return { meaning, text, team: getMeaningTeam(meaning), ...fields };
}

function listSynonymEntries(kind: MeaningKind, table: SynonymTable): LexiconEntry[] {
  const listGroup = (group: SynonymTable["assumed"], fields = {}): LexiconEntry[] =>
    Object.entries(group ?? {}).flatMap(([id, phrases]) =>
      phrases.map((phrase) => createEntry({ kind, id }, phrase, fields)),
    );
  return [
    ...listGroup(table.exact),
    ...listGroup(table.assumed, { isAssumed: true }),
    ...listGroup(table.contextual, { needsContext: true, isAssumed: kind === "front" }),
  ];
}

function listNameEntries(
  kind: MeaningKind,
  items: Record<string, { name: string }>,
): LexiconEntry[] {
  return Object.entries(items).map(([id, { name }]) => createEntry({ kind, id }, name));
}

/** The team's renames and customs, which take precedence over every built-in phrase. */
function listTeamEntries(catalog: Catalog): LexiconEntry[] {
  const personnelIds = OFFENSIVE_PERSONNELS.map(({ id }) => id);
  return [...LINEUP_KINDS, "personnel" as const].flatMap((kind) =>
    catalog.listItems(kind).flatMap(({ id, name, isCustom }) => {
      const displayName = catalog.getDisplayName(kind, id);
      const isUsable = kind !== "personnel" || personnelIds.includes(id);
      const isTeamTerm = isCustom || displayName !== name;
      return isUsable && isTeamTerm ? [createEntry({ kind, id }, displayName)] : [];
    }),
  );
}

function listPersonnelEntries(): LexiconEntry[] {
  return OFFENSIVE_PERSONNELS.flatMap(({ id, name }) => {
    const meaning: Meaning = { kind: "personnel", id };
    const digits = name.slice(0, 2);
    return [
      ...[name, `${digits} Pers`, `${digits}P`].map((phrase) => createEntry(meaning, phrase)),
      createEntry(meaning, digits, { needsContext: true }),
    ];
  });
}

/** "Jet" and "Orbit" name only motions. The others also name routes, plays or nothing. */
function listMotionEntries(): LexiconEntry[] {
  const namedEntries = Object.entries(MOTIONS).flatMap(([id, { name }]) => [
    createEntry({ kind: "motion", id }, name, { needsContext: id !== "jet" && id !== "orbit" }),
    ...[`${name} Motion`, `Motion ${name}`, `${name} Mo`].map((phrase) =>
      createEntry({ kind: "motion", id }, phrase),
    ),
  ]);
  const synonyms = { exact: { jet: ["Fly Motion"] }, assumed: { across: ["Motion", "Mo"] } };
  return [...namedEntries, ...listSynonymEntries("motion", synonyms)];
}

function listPlayerEntries(catalog: Catalog): LexiconEntry[] {
  const letters = catalog.formations
    .flatMap((formation) => formation.players)
    .filter((player) => !isOffensiveLineman(player) && player.role !== "quarterback")
    .map((player) => player.letter.toUpperCase());
  return [...new Set(letters)].map((id) => createEntry({ kind: "player", id }, id));
}

function listBuiltInEntries(catalog: Catalog): LexiconEntry[] {
  return [
    ...listSynonymEntries("direction", DIRECTION_SYNONYMS),
    ...LINEUP_KINDS.flatMap((kind) =>
      catalog.listItems(kind).map(({ id, name }) => createEntry({ kind, id }, name)),
    ),
    ...listSynonymEntries("formation", FORMATION_SYNONYMS),
    ...listNameEntries("modifier", FORMATION_MODIFIERS),
    ...listSynonymEntries("modifier", MODIFIER_SYNONYMS),
    ...listAllConcepts().map(({ id, name }) => createEntry({ kind: "concept", id }, name)),
    ...listSynonymEntries("concept", PLAY_SYNONYMS),
    ...listSynonymEntries("concept", KICKING_SYNONYMS),
    ...listSynonymEntries("concept", PRESSURE_SYNONYMS),
    ...listSynonymEntries("front", FRONT_SYNONYMS),
    ...listSynonymEntries("coverage", COVERAGE_SYNONYMS),
    ...listNameEntries("route", ROUTES),
    ...listSynonymEntries("route", ROUTE_SYNONYMS),
    ...listMotionEntries(),
    ...listPersonnelEntries(),
    ...listPlayerEntries(catalog),
    ...listSynonymEntries("player", PLAYER_SYNONYMS),
    ...DROP_NAMES.map((name) => createEntry({ kind: "drop", id: name }, name)),
    ...listSynonymEntries("versus", VERSUS_SYNONYMS),
    ...listSynonymEntries("ignored", PLACEHOLDERS),
  ];
}

export function createLexicon(catalog: Catalog, aliasEntries: LexiconEntry[]): Lexicon {
  const entriesByPhrase = new Map<string, LexiconEntry[]>();
  const phrasePrefixes = new Set<string>();
  for (const entry of [
    ...aliasEntries,
    ...listTeamEntries(catalog),
    ...listBuiltInEntries(catalog),
  ]) {
    const phrase = normalizePhrase(entry.text);
    entriesByPhrase.set(phrase, [...(entriesByPhrase.get(phrase) ?? []), entry]);
    phrase.split(" ").forEach((_, index, values) => {
      phrasePrefixes.add(values.slice(0, index + 1).join(" "));
    });
  }
  return { entriesByPhrase, phrasePrefixes };
}
