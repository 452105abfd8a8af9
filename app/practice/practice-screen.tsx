import { useNavigation } from "@react-navigation/native";
import { useMemo, type ReactElement } from "react";

import { PracticeSession } from "@/app/practice/PracticeSession";
import { usePracticePosition } from "@/app/practice/use-practice-position";
import { EmptyState } from "@/component/EmptyState";
import { Header } from "@/component/Header";
import { CollectionLoader } from "@/component/library/CollectionLoader";
import { NotFoundView } from "@/component/NotFoundView";
import { Screen } from "@/component/Screen";
import { Skeleton } from "@/component/Skeleton";
import type { Collection } from "@/src/domain/library/collections";
import { findEntryIndex, listPracticeEntries } from "@/src/domain/practice/practice-entries";
import { useCardSummariesById } from "@/src/hooks/use-card-summaries-by-id";
import { useIsFirstSyncLoading } from "@/src/hooks/use-first-sync";
import { useLandscapeLock } from "@/src/hooks/use-landscape-lock";
import type { RootScreenProps } from "@/src/types/navigation.types";

function NoPlaysState({ collection: { kind, id } }: { collection: Collection }): ReactElement {
  const navigation = useNavigation<RootScreenProps<"Practice">["navigation"]>();
  function openCollection(): void {
    if (kind === "script") navigation.popTo("Script", { scriptId: id });
    else navigation.popTo("Playbook", { playbookId: id });
  }
  return (
    <EmptyState
      icon="play-outline"
      title="Nothing to practice yet"
      message={`Add cards to this ${kind}. Practice shows them full screen, one rep at a time.`}
      action={{ label: `Open ${kind}`, onPress: openCollection }}
    />
  );
}

function CollectionPractice({ collection }: { collection: Collection }): ReactElement {
  const navigation = useNavigation();
  const cardsById = useCardSummariesById();
  const entries = useMemo(
    () => listPracticeEntries(collection, cardsById),
    [collection, cardsById],
  );
  const { position, changePosition } = usePracticePosition(collection.id);
  const isFirstSyncLoading = useIsFirstSyncLoading();

  if (entries.length > 0 && position !== undefined) {
    return (
      <PracticeSession
        title={collection.name}
        entries={entries}
        index={findEntryIndex(entries, position)}
        onChangeIndex={(index) => changePosition({ entryId: entries[index]!.id, index })}
      />
    );
  }
  return (
    <Screen
      header={<Header title="Practice" subtitle={collection.name} onBack={navigation.goBack} />}
    >
      {entries.length > 0 || isFirstSyncLoading ? (
        <Skeleton shape="card" />
      ) : (
        <NoPlaysState collection={collection} />
      )}
    </Screen>
  );
}

export function PracticeScreen({ route }: RootScreenProps<"Practice">): ReactElement {
  useLandscapeLock();
  // A link can arrive without parameters.
  const scriptId = route.params?.scriptId;
  const id = scriptId ?? route.params?.playbookId;
  if (id === undefined) return <NotFoundView subject="script" />;
  return (
    <CollectionLoader
      kind={scriptId === undefined ? "playbook" : "script"}
      id={id}
      title="Practice"
      skeletonShape="card"
    >
      {(collection) => <CollectionPractice key={collection.id} collection={collection} />}
    </CollectionLoader>
  );
}
