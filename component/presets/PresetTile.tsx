import { memo } from "react";

import { LineupDiagram } from "@/component/lineup/LineupDiagram";
import { ThumbnailTile } from "@/component/ThumbnailTile";
import { getCardName } from "@/src/domain/card/card-name";
import { PLAY_TYPE_NAMES } from "@/src/domain/card/concepts";
import type { PresetCard } from "@/src/domain/presets/preset-cards";
import { useCatalog } from "@/src/hooks/use-catalog";

type PresetTileProps = {
  preset: PresetCard;
  /** Makes the tile a checkbox. */
  isSelected?: boolean;
  onPress: (preset: PresetCard) => void;
};

export const PresetTile = memo(function PresetTile(props: PresetTileProps) {
  const { preset, isSelected, onPress } = props;
  const catalog = useCatalog();
  return (
    <ThumbnailTile
      role={isSelected === undefined ? "button" : "checkbox"}
      title={getCardName(preset.request, catalog)}
      detail={PLAY_TYPE_NAMES[preset.playType]}
      isSelected={isSelected}
      onPress={() => onPress(preset)}
    >
      <LineupDiagram request={preset.request} />
    </ThumbnailTile>
  );
});
