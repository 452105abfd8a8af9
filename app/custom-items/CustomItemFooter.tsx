import type { ReactElement } from "react";

import { Button } from "@/component/Button";
import { StickyFooter } from "@/component/StickyFooter";
import type { CustomKind } from "@/src/domain/customs/custom.types";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

type CustomItemFooterProps = { kind: CustomKind; onEdit: () => void; onAddAlignment: () => void };

export function CustomItemFooter({
  kind,
  onEdit,
  onAddAlignment,
}: CustomItemFooterProps): ReactElement {
  const { isLandscape, isLargeFont } = useWindowLayout();
  if (kind === "formation") {
    return (
      <StickyFooter>
        <Button label="Edit formation" onPress={onEdit} className="flex-1" />
      </StickyFooter>
    );
  }
  const isStacked = isLargeFont && !isLandscape;
  return (
    <StickyFooter isStacked={isStacked}>
      <Button variant="secondary" label="Edit default" onPress={onEdit} />
      <Button
        icon="add"
        label="Add alignment"
        onPress={onAddAlignment}
        className={isStacked ? "" : "flex-1"}
      />
    </StickyFooter>
  );
}
