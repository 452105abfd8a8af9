import type { ReactElement } from "react";
import { View } from "react-native";

function TextPlaceholder(): ReactElement {
  return (
    <>
      <View className="h-3 w-3/4 max-w-64 rounded-full bg-control" />
      <View className="h-3 w-2/5 max-w-32 rounded-full bg-control" />
    </>
  );
}

function RowPlaceholder(): ReactElement {
  return (
    <View className="m-1 flex-row items-center gap-3 rounded-xl border border-border bg-paper p-3">
      <View className="h-12 w-20 rounded-lg bg-control" />
      <View className="flex-1 gap-2.5">
        <TextPlaceholder />
      </View>
    </View>
  );
}

function TextRowPlaceholder(): ReactElement {
  return (
    <View className="m-1 gap-2.5 rounded-xl border border-border bg-paper p-4">
      <TextPlaceholder />
    </View>
  );
}

function TilePlaceholder(): ReactElement {
  return (
    <View className="w-1/2 p-1 sm:w-1/3 md:w-1/4">
      <View className="overflow-hidden rounded-xl border border-border bg-paper">
        <View className="h-28 bg-control" />
        <View className="gap-2.5 p-3">
          <TextPlaceholder />
        </View>
      </View>
    </View>
  );
}

function CardPlaceholder(): ReactElement {
  return (
    <View className="flex-1 gap-2.5">
      <TextPlaceholder />
      <View className="flex-1 rounded-lg bg-control" />
    </View>
  );
}

const COLUMN_LAYOUT = "w-full max-w-3xl self-center";

const SHAPES = {
  rows: { Placeholder: RowPlaceholder, layout: COLUMN_LAYOUT, defaultCount: 6 },
  textRows: { Placeholder: TextRowPlaceholder, layout: COLUMN_LAYOUT, defaultCount: 4 },
  tiles: { Placeholder: TilePlaceholder, layout: "flex-row flex-wrap", defaultCount: 12 },
  card: { Placeholder: CardPlaceholder, layout: "flex-1", defaultCount: 1 },
};

type SkeletonProps = { shape: keyof typeof SHAPES; count?: number };

/** Placeholders for a list, grid or card that is loading. */
export function Skeleton({ shape, count }: SkeletonProps): ReactElement {
  const { Placeholder, layout, defaultCount } = SHAPES[shape];
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      className={`shrink overflow-hidden p-3 ${layout}`}
    >
      {Array.from({ length: count ?? defaultCount }, (_, index) => (
        <Placeholder key={index} />
      ))}
    </View>
  );
}
