import { memo } from "react";
import { G } from "react-native-svg";

import { ScenePrimitives } from "@/component/card/ScenePrimitives";
import { SceneSvg } from "@/component/card/SceneSvg";
import { buildPageLayers } from "@/src/domain/print/page-layers";
import type { Page } from "@/src/domain/print/print.types";
import type { Size } from "@/src/types/card.types";

type PagePreviewProps = { page: Page; pageSize: Size };

/** Draws a page over its parent, from the same primitives as the printed HTML. */
export const PagePreview = memo(function PagePreview({ page, pageSize }: PagePreviewProps) {
  return (
    <SceneSvg viewBox={{ x: 0, y: 0, ...pageSize }}>
      {buildPageLayers(page).map(({ primitives, transform }, index) => (
        <G key={index} transform={transform}>
          <ScenePrimitives primitives={primitives} />
        </G>
      ))}
    </SceneSvg>
  );
});
