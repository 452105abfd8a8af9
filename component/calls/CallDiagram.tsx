import { useMemo, type ReactElement } from "react";

import { CardDiagram } from "@/component/card/CardDiagram";
import { THUMBNAIL_ASPECT_RATIO } from "@/component/library/CardThumbnail";
import type { CallContext, ParsedCall } from "@/src/domain/play-calls/call.types";
import { drawCall } from "@/src/domain/play-calls/draw-call";
import type { SceneOptions } from "@/src/domain/scene/scene.types";
import { useDocument } from "@/src/hooks/use-documents";

type CallDiagramProps = Pick<SceneOptions, "variant" | "aspectRatio"> & {
  call: ParsedCall;
  context: CallContext;
  /** The coach's card for `call`. Its drawing replaces the generated one. */
  existingCardId?: string;
  accessibilityLabel?: string;
};

export function CallDiagram(props: CallDiagramProps): ReactElement {
  const { call, context, existingCardId, ...diagramProps } = props;
  const existingCard = useDocument("card", existingCardId).data;
  const drawing = useMemo(
    () => existingCard ?? drawCall(call, context),
    [existingCard, call, context],
  );
  return <CardDiagram drawing={drawing} aspectRatio={THUMBNAIL_ASPECT_RATIO} {...diagramProps} />;
}
