import { useMemo, type ReactElement } from "react";
import { View } from "react-native";

import { CardDiagram } from "@/component/card/CardDiagram";
import { Icon, type IconName } from "@/component/Icon";
import { THUMBNAIL_ASPECT_RATIO } from "@/component/library/CardThumbnail";
import { TONE_STYLES } from "@/component/tone-styles";
import type { CallContext, Meaning } from "@/src/domain/play-calls/call.types";
import { drawMeaning } from "@/src/domain/play-calls/meanings";

function getPlaceholderIcon(meaning: Meaning | undefined): IconName {
  if (!meaning) return "help";
  return meaning.kind === "ignored" ? "eye-off-outline" : "text";
}

type MeaningDiagramProps = { meaning: Meaning | undefined; context: CallContext };

/** The thumbnail of what a word means, or an icon if `meaning` is unknown or has no drawing. */
export function MeaningDiagram({ meaning, context }: MeaningDiagramProps): ReactElement {
  const { kind, id } = meaning ?? {};
  const drawing = useMemo(
    () => (kind && id !== undefined ? drawMeaning({ kind, id }, context) : undefined),
    [kind, id, context],
  );
  if (drawing) {
    return (
      <CardDiagram drawing={drawing} variant="thumbnail" aspectRatio={THUMBNAIL_ASPECT_RATIO} />
    );
  }
  const { background, foreground } = TONE_STYLES[meaning ? "neutral" : "warning"];
  return (
    <View
      className={`items-center justify-center ${background}`}
      style={{ aspectRatio: THUMBNAIL_ASPECT_RATIO }}
    >
      <Icon name={getPlaceholderIcon(meaning)} color={foreground} />
    </View>
  );
}
