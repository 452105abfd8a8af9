/** The stored format. The server's schemas define it; `npm run generate` brings them here. */
import type {
  ActionLine,
  CardPlayer,
  FieldOptions,
  PlayCard,
  ScriptRow,
  StoredDocument,
  TermAlias,
  TermOverride,
} from "@/src/generated/types.gen";

export type {
  AccountSettings,
  ActionLine,
  CardPlayer,
  CustomCoverage,
  CustomFormation,
  CustomFront,
  FieldOptions,
  LinePoint,
  Playbook,
  PlaybookSection,
  PlayCard,
  PlayerSlot,
  PlayScript,
  ScriptRow,
  StoredDocument,
  TermAlias,
  TermOverride,
  Zone,
} from "@/src/generated/types.gen";

export type Side = PlayCard["side"];
export type Team = CardPlayer["team"];
export type Direction = NonNullable<PlayCard["playDirection"]>;
export type Shade = CardPlayer["shaded"];
export type Hash = ScriptRow["hash"];
export type HashLevel = FieldOptions["hashLevel"];
export type LineKind = ActionLine["kind"];
export type LinePurpose = NonNullable<ActionLine["purpose"]>;
export type TermKind = TermOverride["targetKind"];
export type AliasColumnKind = TermAlias["columnKind"];
export type AliasTargetKind = TermAlias["targetKind"];

export type DocumentKind = StoredDocument["kind"];
export type DocumentOfKind<Kind extends DocumentKind> = Extract<StoredDocument, { kind: Kind }>;
