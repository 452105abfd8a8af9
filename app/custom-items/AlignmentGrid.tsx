import type { ReactElement } from "react";
import { View } from "react-native";

import {
  getAlignmentName,
  listItemAlignments,
  type CustomItem,
} from "@/app/custom-items/custom-item.util";
import { AppText } from "@/component/AppText";
import { IconButton } from "@/component/IconButton";
import { LineupDiagram } from "@/component/lineup/LineupDiagram";
import { ThumbnailTile } from "@/component/ThumbnailTile";
import { TileGrid } from "@/component/TileGrid";
import { describeItem } from "@/src/domain/catalog/item-descriptions";
import { getItemPreview } from "@/src/domain/catalog/item-preview";
import type { OwnAlignment } from "@/src/domain/customs/custom-alignments";
import { useCatalog } from "@/src/hooks/use-catalog";

type AlignmentGridProps = {
  item: CustomItem;
  /** Scrolls with the grid, above it. */
  preview?: ReactElement;
  onEdit: (alignment: OwnAlignment) => void;
  onRemove: (alignment: OwnAlignment) => void;
};

/** The alignments of a custom front or coverage that are drawn for one formation. */
export function AlignmentGrid({
  item,
  preview,
  onEdit,
  onRemove,
}: AlignmentGridProps): ReactElement {
  const catalog = useCatalog();
  const alignments = listItemAlignments(catalog, item.id);
  const basePreview = getItemPreview(catalog, item.kind, item.id);
  return (
    <TileGrid
      items={alignments}
      getKey={(alignment) => alignment.key}
      header={
        <View className="gap-2 px-1 pb-1 pt-4">
          {preview && <View className="mb-3">{preview}</View>}
          <AppText role="heading" variant="labelSmall" tone="secondary">
            Own alignments ({alignments.length})
          </AppText>
          <AppText variant="bodySmall" tone="muted">
            {alignments.length > 0
              ? "Any other formation gets the default alignment."
              : "Every formation gets the default alignment. Add one where you line up differently."}
          </AppText>
        </View>
      }
      renderTile={(alignment) => {
        const { formationId, frontId = basePreview.frontId } = alignment;
        const name = getAlignmentName(catalog, alignment);
        return (
          <ThumbnailTile
            title={name}
            detail={describeItem(catalog, "formation", formationId)}
            onPress={() => onEdit(alignment)}
            cornerAction={
              <IconButton
                icon="close-circle"
                label={`Remove ${name}`}
                onPress={() => onRemove(alignment)}
              />
            }
          >
            <LineupDiagram request={{ ...basePreview, formationId, frontId }} />
          </ThumbnailTile>
        );
      }}
    />
  );
}
