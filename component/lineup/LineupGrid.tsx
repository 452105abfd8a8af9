import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { ChipBar } from "@/component/ChipBar";
import { LineupDiagram } from "@/component/lineup/LineupDiagram";
import { ThumbnailTile } from "@/component/ThumbnailTile";
import { TileGrid } from "@/component/TileGrid";
import { useWindowLayout } from "@/src/hooks/use-window-layout";
import type { CardRequest } from "@/src/types/card.types";

export const CUSTOM_GROUP = "Custom";
const ALL_GROUPS = "All";
/** Keeps a whole tile, with its name, in view on a phone in landscape. */
const SHORT_WINDOW_ASPECT_RATIO = 2.4;

type LineupOption = {
  key: string;
  title: string;
  detail: string;
  /** The filter chip that lists this option. */
  group: string;
  /** The card that the tile shows. */
  preview: CardRequest;
  isSelected: boolean;
  onSelect: () => void;
};

/** The props that the grids of formations, fronts, coverages and plays share. */
export type LineupPickerProps<Selection = string> = {
  /** The choices so far. They decide which tile is checked, and what the previews face. */
  request: CardRequest;
  onSelect: (selection: Selection) => void;
  /** Adds a first tile that leaves this part off the card. */
  onSelectNone?: () => void;
};

type LineupGridProps = {
  options: LineupOption[];
  /** The first tile, such as "No front". It is left out without `onSelect`. */
  noneOption?: Omit<LineupOption, "key" | "group" | "onSelect"> & { onSelect?: () => void };
  aspectRatio?: number;
};

/** The coach's own items come last in the grid, so their chip comes first. */
function listGroups(options: LineupOption[]): string[] {
  const groups = options.map((option) => option.group);
  return [...new Set(groups.includes(CUSTOM_GROUP) ? [CUSTOM_GROUP, ...groups] : groups)];
}

/** A single-choice grid of card previews, with a filter chip for each group. */
export function LineupGrid({ options, noneOption, aspectRatio }: LineupGridProps): ReactElement {
  const [chosenGroup, setChosenGroup] = useState(ALL_GROUPS);
  const { isShort } = useWindowLayout();
  const groups = listGroups(options);
  const activeGroup = groups.includes(chosenGroup) ? chosenGroup : ALL_GROUPS;
  const allOptions = noneOption?.onSelect
    ? [{ ...noneOption, key: "none", group: ALL_GROUPS, onSelect: noneOption.onSelect }, ...options]
    : options;

  return (
    <View className="flex-1">
      {groups.length > 1 ? (
        <ChipBar
          options={[ALL_GROUPS, ...groups].map((group) => ({ value: group, label: group }))}
          value={activeGroup}
          onChange={setChosenGroup}
        />
      ) : (
        <View className="h-3" />
      )}
      <TileGrid
        resetKey={activeGroup}
        items={allOptions.filter(
          ({ group }) => activeGroup === ALL_GROUPS || group === activeGroup,
        )}
        getKey={(option) => option.key}
        renderTile={(option) => (
          <ThumbnailTile
            role="radio"
            title={option.title}
            detail={option.detail}
            isSelected={option.isSelected}
            onPress={option.onSelect}
          >
            <LineupDiagram
              request={option.preview}
              aspectRatio={isShort ? SHORT_WINDOW_ASPECT_RATIO : aspectRatio}
            />
          </ThumbnailTile>
        )}
      />
    </View>
  );
}
