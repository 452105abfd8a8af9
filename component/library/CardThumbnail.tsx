import { memo } from "react";
import { View } from "react-native";

import { CardDiagram } from "@/component/card/CardDiagram";
import { useDocument } from "@/src/hooks/use-documents";
import type { Hash } from "@/src/types/document.types";

export const THUMBNAIL_ASPECT_RATIO = 1.7;

type CardThumbnailProps = { cardId: string; hash?: Hash };

/** Loads one card's drawing, so a list reads only the drawings that are on screen. */
export const CardThumbnail = memo(function CardThumbnail({ cardId, hash }: CardThumbnailProps) {
  const card = useDocument("card", cardId, { includeDeleted: true }).data;
  if (!card) return <View className="bg-control" style={{ aspectRatio: THUMBNAIL_ASPECT_RATIO }} />;
  return (
    <CardDiagram
      drawing={card}
      variant="thumbnail"
      aspectRatio={THUMBNAIL_ASPECT_RATIO}
      hash={hash}
    />
  );
});
