import type { ComponentProps, ReactElement } from "react";

import { AppText } from "@/component/AppText";

const LINE_HEIGHT_RATIO = 1.15;

type CardTextProps = ComponentProps<typeof AppText> & { fontSize: number };

/** Text on the practice card. `fontSize` already includes the system's font scale. */
export function CardText({ fontSize, ...textProps }: CardTextProps): ReactElement {
  return (
    <AppText
      variant="cardTitle"
      numberOfLines={1}
      allowFontScaling={false}
      style={{ fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) }}
      {...textProps}
    />
  );
}
