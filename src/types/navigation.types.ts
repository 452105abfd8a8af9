import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { CustomKind } from "@/src/domain/customs/custom.types";
import type { WizardDraft } from "@/src/types/new-card.types";

export type TabParamList = {
  Cards: undefined;
  Scripts: undefined;
  Playbooks: undefined;
  Settings: undefined;
};

export type ImportParamList = Record<
  "Source" | "Columns" | "Filters" | "Words" | "Plays" | "Save",
  undefined
>;

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Paywall: undefined;
  /** Each wizard step is a route of its own. The first step has no parameters. */
  NewCard: Partial<WizardDraft> | undefined;
  Presets: undefined;
  /** A saved card, or a new one that exists only as a draft. */
  Editor: { cardId: string };
  RecentlyDeleted: { kind?: "card" | "script" | "playbook" } | undefined;
  Script: { scriptId: string };
  Playbook: { playbookId: string };
  Import: NavigatorScreenParams<ImportParamList> | undefined;
  Practice: { scriptId?: string; playbookId?: string };
  Print: { cardIds?: string[]; scriptId?: string; playbookId?: string } | undefined;
  Terminology: undefined;
  CustomItems: undefined;
  CustomItem: { itemId: string };
  /** Edits `itemId`, or creates an item from the given starting lineup. */
  CustomItemEditor: {
    kind: CustomKind;
    itemId?: string;
    formationId?: string;
    frontId?: string;
    coverageId?: string;
  };
  Passkeys: undefined;
  VersionHistory: { documentId: string };
  NotFound: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // React Navigation reads this namespace to type `useNavigation`.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
