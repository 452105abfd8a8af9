import { useMemo, useState, type ReactElement } from "react";
import { View } from "react-native";

import type { TargetPickerProps } from "@/component/calls/AliasSheet";
import { MeaningDiagram } from "@/component/calls/MeaningDiagram";
import { EmptyState } from "@/component/EmptyState";
import { SearchField } from "@/component/SearchField";
import { ThumbnailTile } from "@/component/ThumbnailTile";
import { TileGrid } from "@/component/TileGrid";
import { getAliasMeaning, listAliasTargets } from "@/src/domain/play-calls/term-aliases";
import type { AliasTargetKind } from "@/src/types/document.types";
import { createSearchMatcher, normalizeText } from "@/src/utils/search.util";

type AliasTargetGridProps = TargetPickerProps & { targetKind: AliasTargetKind };

/** A searchable grid of the formations, fronts, coverages, plays or modifiers. */
export function AliasTargetGrid(props: AliasTargetGridProps): ReactElement {
  const { targetKind, columnKind, currentTarget, context, onSelect } = props;
  const [query, setQuery] = useState("");
  const options = useMemo(
    () => listAliasTargets(targetKind, columnKind, context.catalog),
    [targetKind, columnKind, context.catalog],
  );
  const isMatch = createSearchMatcher(query);
  const matches = options.filter(({ name }) => isMatch(normalizeText(name)));
  return (
    <>
      <View className="px-4 pb-2">
        <SearchField surface="paper" label="Search by name" value={query} onChangeText={setQuery} />
      </View>
      {matches.length === 0 ? (
        <EmptyState
          icon="search"
          title="No names match"
          message="Try fewer letters, or another kind above."
        />
      ) : (
        <TileGrid
          items={matches}
          resetKey={query}
          getKey={({ target }) => `${target.targetId}`}
          renderTile={({ target, name }) => (
            <ThumbnailTile
              role="radio"
              title={name}
              isSelected={
                currentTarget?.targetKind === targetKind &&
                currentTarget.targetId === target.targetId
              }
              onPress={() => onSelect(target)}
            >
              <MeaningDiagram meaning={getAliasMeaning(target)} context={context} />
            </ThumbnailTile>
          )}
        />
      )}
    </>
  );
}
