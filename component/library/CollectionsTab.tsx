import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import type { ButtonProps } from "@/component/Button";
import { FloatingButton } from "@/component/FloatingButton";
import { HeaderButton } from "@/component/HeaderButton";
import { COLLECTION_LABELS } from "@/component/library/collection-labels";
import { CollectionList } from "@/component/library/CollectionList";
import { CollectionMenu } from "@/component/library/CollectionMenu";
import { NewCollectionSheet } from "@/component/library/NewCollectionSheet";
import { SearchHeader } from "@/component/library/SearchHeader";
import { useCollectionNavigation } from "@/component/library/use-collection-navigation";
import { Screen } from "@/component/Screen";
import { SearchField } from "@/component/SearchField";
import { StatusBanners } from "@/component/StatusBanners";
import { useServices } from "@/src/context/ServicesContext";
import {
  createEmptyCollection,
  type Collection,
  type CollectionKind,
} from "@/src/domain/library/collections";
import { useDocuments, useDocumentStore } from "@/src/hooks/use-documents";
import { useEditGuard } from "@/src/hooks/use-edit-guard";
import { useLibrarySubtitle } from "@/src/hooks/use-library-subtitle";

type CollectionsTabProps = {
  kind: CollectionKind;
  headerActions?: ReactNode;
  emptyAction?: ButtonProps;
};

/** The whole Scripts or Playbooks tab. */
export function CollectionsTab({
  kind,
  headerActions,
  emptyAction,
}: CollectionsTabProps): ReactElement {
  const { title, pluralTitle } = COLLECTION_LABELS[kind];
  const navigation = useNavigation();
  const { openCollection } = useCollectionNavigation(kind);
  const { createId } = useServices();
  const store = useDocumentStore();
  const guardEdit = useEditGuard();
  const subtitle = useLibrarySubtitle(useDocuments(kind).data?.length, kind);
  const [query, setQuery] = useState("");
  const [isCreating, setIsCreating] = useState(false);
  const [menuTarget, setMenuTarget] = useState<Collection>();

  async function createCollection(name: string): Promise<void> {
    const collection = await store.saveDocument(createEmptyCollection(kind, createId(), name));
    setQuery("");
    openCollection(collection.id);
  }

  const header = (
    <SearchHeader
      title={pluralTitle}
      subtitle={subtitle}
      actions={headerActions}
      searchField={<SearchField label={`Search ${kind}s`} value={query} onChangeText={setQuery} />}
      searchActions={
        <HeaderButton
          icon="trash-outline"
          label="Recently deleted"
          onPress={() => navigation.navigate("RecentlyDeleted", { kind })}
        />
      }
    />
  );
  return (
    <Screen header={header}>
      <View className="w-full max-w-3xl self-center">
        <StatusBanners />
      </View>
      <CollectionList
        kind={kind}
        query={query}
        emptyAction={emptyAction}
        onClearQuery={() => setQuery("")}
        onOpenMenu={setMenuTarget}
      />
      <FloatingButton label={`New ${title}`} onPress={() => guardEdit(() => setIsCreating(true))} />
      <NewCollectionSheet
        kind={kind}
        isVisible={isCreating}
        onSubmit={createCollection}
        onClose={() => setIsCreating(false)}
      />
      <CollectionMenu
        kind={kind}
        collection={menuTarget}
        onClose={() => setMenuTarget(undefined)}
      />
    </Screen>
  );
}
