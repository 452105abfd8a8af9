import type { LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";

import type { RootStackParamList } from "@/src/types/navigation.types";

const ID_LIST_SEPARATOR = ",";
/** About 4 KB of URL. Servers refuse to load a page whose URL is over 8 KB. */
const MAX_LINKED_ID_COUNT = 100;

/** A list that is too long for a URL is left out of it. */
function stringifyIdList(ids: string[]): string {
  return ids.length > MAX_LINKED_ID_COUNT ? "" : ids.join(ID_LIST_SEPARATOR);
}

function parseIdList(value: string): string[] | undefined {
  return value ? value.split(ID_LIST_SEPARATOR) : undefined;
}

const LINKING_PATHS: NonNullable<LinkingOptions<RootStackParamList>["config"]> = {
  // A linked screen opens on top of the tabs, so Back always has a destination.
  initialRouteName: "Tabs",
  screens: {
    Tabs: {
      screens: { Cards: "", Scripts: "scripts", Playbooks: "playbooks", Settings: "settings" },
    },
    Paywall: "plans",
    NewCard: "new-card",
    Presets: "presets",
    Editor: "cards/:cardId",
    RecentlyDeleted: "recently-deleted",
    Script: "scripts/:scriptId",
    Playbook: "playbooks/:playbookId",
    Import: {
      path: "import",
      initialRouteName: "Source",
      screens: {
        Source: "",
        Columns: "columns",
        Filters: "filters",
        Words: "words",
        Plays: "plays",
        Save: "save",
      },
    },
    Practice: "practice",
    Print: {
      path: "print",
      parse: { cardIds: parseIdList },
      stringify: { cardIds: stringifyIdList },
    },
    Terminology: "terminology",
    CustomItems: "custom-items",
    CustomItem: "custom-items/:itemId",
    CustomItemEditor: "custom-item-editor/:kind",
    Passkeys: "passkeys",
    VersionHistory: "history/:documentId",
    NotFound: "*",
  },
};

export function createLinkingOptions(
  initialUrl: string | null,
): LinkingOptions<RootStackParamList> {
  return {
    // The system hands the app only those web links whose host is associated with it.
    prefixes: [createURL("/"), "chalkdeck://", "https://*"],
    config: LINKING_PATHS,
    getInitialURL: () => initialUrl,
  };
}
