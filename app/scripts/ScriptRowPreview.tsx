import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/component/Button";
import { RowThumbnail } from "@/component/library/RowThumbnail";
import { useWindowLayout } from "@/src/hooks/use-window-layout";
import type { Hash } from "@/src/types/document.types";

const THUMBNAIL_WIDTH = 204;
const SHORT_WINDOW_THUMBNAIL_WIDTH = 112;

type ScriptRowPreviewProps = { cardId: string; hash: Hash; onOpenCard: () => void };

/** A row's card with the ball on `hash`, at the top of the row's sheet. */
export function ScriptRowPreview(props: ScriptRowPreviewProps): ReactElement {
  const { cardId, hash, onOpenCard } = props;
  const width = useWindowLayout().isShort ? SHORT_WINDOW_THUMBNAIL_WIDTH : THUMBNAIL_WIDTH;
  return (
    <View className="flex-row items-center justify-between">
      <RowThumbnail cardId={cardId} hash={hash} width={width} />
      <Button variant="text" label="Open card" onPress={onOpenCard} className="-mr-4 shrink" />
    </View>
  );
}
