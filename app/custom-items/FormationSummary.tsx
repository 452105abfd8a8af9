import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import type { CustomItem } from "@/app/custom-items/custom-item.util";
import { ListRow } from "@/component/ListRow";
import { ListSection } from "@/component/ListSection";
import { ScrollContent } from "@/component/ScrollContent";
import { describeItem } from "@/src/domain/catalog/item-descriptions";
import { useCatalog } from "@/src/hooks/use-catalog";

type FormationSummaryProps = { item: CustomItem; preview?: ReactElement };

export function FormationSummary({ item, preview }: FormationSummaryProps): ReactElement {
  const navigation = useNavigation();
  const catalog = useCatalog();
  const personnelId = catalog.getFormation(item.id)?.personnelId;
  return (
    <ScrollContent>
      {preview}
      <ListSection footnote="Every preset front and coverage aligns to this formation by itself.">
        <ListRow
          icon="people-outline"
          title={catalog.getDisplayName("personnel", personnelId)}
          subtitle={describeItem(catalog, "personnel", personnelId)}
        />
        <ListRow
          icon="add-circle-outline"
          title="Start a card with it"
          onPress={() =>
            navigation.navigate("NewCard", { start: "offense", step: "play", formationId: item.id })
          }
        />
      </ListSection>
    </ScrollContent>
  );
}
