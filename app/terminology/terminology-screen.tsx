import { useMemo, useState, type ReactElement } from "react";
import { View } from "react-native";

import { TermList } from "@/app/terminology/TermList";
import { AliasList } from "@/component/calls/AliasList";
import { useAliasSearch } from "@/component/calls/use-alias-search";
import { ChipBar } from "@/component/ChipBar";
import { EmptyState } from "@/component/EmptyState";
import { SearchHeader } from "@/component/library/SearchHeader";
import { TERM_KIND_LABELS } from "@/component/lineup/term-kind-labels";
import { Screen } from "@/component/Screen";
import { SearchField } from "@/component/SearchField";
import { StatusBanners } from "@/component/StatusBanners";
import { listTerms } from "@/src/domain/terminology/term-list";
import { useCatalog } from "@/src/hooks/use-catalog";
import type { TermKind } from "@/src/types/document.types";
import type { RootScreenProps } from "@/src/types/navigation.types";
import { formatCount } from "@/src/utils/format.util";

const TERM_KINDS: TermKind[] = ["formation", "front", "coverage", "personnel"];
const TAB_LABELS = { ...TERM_KIND_LABELS, alias: "Imported words" };

export function TerminologyScreen({ navigation }: RootScreenProps<"Terminology">): ReactElement {
  const catalog = useCatalog();
  const [query, setQuery] = useState("");
  const [chosenKind, setChosenKind] = useState<keyof typeof TAB_LABELS>("formation");
  const aliases = useAliasSearch(query);
  const tabs = useMemo(
    () => TERM_KINDS.map((kind) => ({ kind, terms: listTerms(catalog, kind, query) })),
    [catalog, query],
  );
  const renamedCount = TERM_KINDS.flatMap((kind) => listTerms(catalog, kind)).filter(
    (term) => term.isRenamed,
  ).length;

  // A search covers every kind, so it leaves a tab that has no match for one that does.
  const aliasTabs = query === "" || aliases.length > 0 ? [{ kind: "alias" as const }] : [];
  const matchingTabs = [...tabs.filter((tab) => tab.terms.length > 0), ...aliasTabs];
  const activeTab = matchingTabs.find((tab) => tab.kind === chosenKind) ?? matchingTabs[0];

  return (
    <Screen
      header={
        <SearchHeader
          title="Terminology"
          subtitle={
            renamedCount > 0 ? `${formatCount(renamedCount, "name")} changed` : "Your team's names"
          }
          onBack={navigation.goBack}
          searchField={<SearchField label="Search names" value={query} onChangeText={setQuery} />}
        />
      }
    >
      <View className="w-full max-w-3xl self-center">
        <StatusBanners />
        {activeTab && (
          <ChipBar
            options={matchingTabs.map(({ kind }) => ({
              value: kind,
              label: TAB_LABELS[kind],
            }))}
            value={activeTab.kind}
            onChange={setChosenKind}
          />
        )}
      </View>
      {activeTab?.kind === "alias" && <AliasList aliases={aliases} />}
      {activeTab && activeTab.kind !== "alias" && (
        <TermList key={activeTab.kind} terms={activeTab.terms} />
      )}
      {!activeTab && (
        <EmptyState
          icon="search"
          title="No names match"
          message="Try your team's name or the default one."
          action={{ label: "Show all names", variant: "secondary", onPress: () => setQuery("") }}
        />
      )}
    </Screen>
  );
}
