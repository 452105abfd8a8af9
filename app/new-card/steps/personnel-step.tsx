import type { ReactElement } from "react";
import { View } from "react-native";

import type { StepProps } from "@/app/new-card/step.types";
import { OFFENSE_ASPECT_RATIO } from "@/component/lineup/FormationGrid";
import { LineupDiagram } from "@/component/lineup/LineupDiagram";
import { ListRow } from "@/component/ListRow";
import { Panel } from "@/component/Panel";
import { ThumbnailTile } from "@/component/ThumbnailTile";
import { TileGrid } from "@/component/TileGrid";
import { getItemPreview } from "@/src/domain/catalog/item-preview";
import { useCatalog } from "@/src/hooks/use-catalog";
import { formatCount } from "@/src/utils/format.util";

export function PersonnelStep({ request, onChoose }: StepProps): ReactElement {
  const catalog = useCatalog();
  const isOffense = request.side === "offense";
  const itemCount = isOffense
    ? formatCount(catalog.formations.length, "formation")
    : formatCount(catalog.fronts.length, "front");
  return (
    <TileGrid
      items={catalog.personnels.filter((personnel) => personnel.side === request.side)}
      getKey={(personnel) => personnel.id}
      header={
        <View className="px-1 pb-1 pt-4">
          <Panel>
            <ListRow
              icon="grid-outline"
              title="All"
              subtitle={`${itemCount}, in any personnel`}
              onPress={() => onChoose({})}
            />
          </Panel>
        </View>
      }
      renderTile={({ id, description }) => (
        <ThumbnailTile
          title={catalog.getDisplayName("personnel", id)}
          detail={description}
          onPress={() => onChoose({ personnelId: id })}
        >
          <LineupDiagram
            request={getItemPreview(catalog, "personnel", id)}
            aspectRatio={isOffense ? OFFENSE_ASPECT_RATIO : undefined}
          />
        </ThumbnailTile>
      )}
    />
  );
}
