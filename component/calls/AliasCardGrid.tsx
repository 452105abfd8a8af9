import type { ReactElement } from "react";
import { View } from "react-native";

import type { TargetPickerProps } from "@/component/calls/AliasSheet";
import { EmptyState } from "@/component/EmptyState";
import { CardGrid } from "@/component/library/CardGrid";
import { CardThumbnail } from "@/component/library/CardThumbnail";
import { SearchField } from "@/component/SearchField";
import { ThumbnailTile } from "@/component/ThumbnailTile";
import { useCardSearch } from "@/src/hooks/use-card-search";

type AliasCardGridProps = Pick<TargetPickerProps, "currentTarget" | "onSelect">;

/** A searchable single-choice grid of the coach's cards. */
export function AliasCardGrid({ currentTarget, onSelect }: AliasCardGridProps): ReactElement {
  const search = useCardSearch();
  return (
    <>
      <View className="px-4 pb-2">
        <SearchField
          surface="paper"
          label="Search my cards"
          value={search.query}
          onChangeText={search.setQuery}
        />
      </View>
      <CardGrid
        search={search}
        renderTile={({ id, name }) => (
          <ThumbnailTile
            role="radio"
            title={name}
            isSelected={currentTarget?.targetKind === "card" && currentTarget.targetId === id}
            onPress={() => onSelect({ targetKind: "card", targetId: id })}
          >
            <CardThumbnail cardId={id} />
          </ThumbnailTile>
        )}
        emptyState={
          <EmptyState
            icon="albums-outline"
            title="You have no cards yet"
            message="Draw the play once, then point this word at that card."
          />
        }
      />
    </>
  );
}
