import type { ReactElement } from "react";
import { View } from "react-native";

const BLOCK_CLASSES = {
  rows: "h-[72px] w-full",
  tiles: "h-44 min-w-40 max-w-72 grow basis-40",
};

type SkeletonProps = { shape: keyof typeof BLOCK_CLASSES; count?: number };

/** Placeholder blocks for a list or grid that is loading. */
export function Skeleton({ shape, count = 6 }: SkeletonProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      className="shrink flex-row flex-wrap gap-2 overflow-hidden p-4"
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className={`rounded-xl bg-control ${BLOCK_CLASSES[shape]}`} />
      ))}
    </View>
  );
}
