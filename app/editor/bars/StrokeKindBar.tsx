import type { ReactElement } from "react";
import { Pressable, ScrollView, View } from "react-native";

import { useEditorState, useEditorStore } from "@/app/editor/EditorContext";
import { AppText } from "@/component/AppText";
import { ScenePrimitives } from "@/component/card/ScenePrimitives";
import { SceneSvg } from "@/component/card/SceneSvg";
import { COLORS } from "@/src/constants/theme.constants";
import { STROKE_APPEARANCES } from "@/src/domain/editor/draw-stroke";
import { buildLinePrimitives } from "@/src/domain/scene/line-primitives";
import { toViewBox } from "@/src/domain/scene/scene-units";
import type { StrokeKind } from "@/src/types/editor.types";
import { capitalizeText } from "@/src/utils/format.util";

const OFFENSIVE_KINDS: StrokeKind[] = ["route", "block", "motion", "carry", "fake", "pitch"];
const DEFENSIVE_KINDS: StrokeKind[] = ["coverage", "blitz", "stunt"];

const SAMPLE_VIEW_BOX = toViewBox({ minX: -2.6, maxX: 2.6, minY: -1, maxY: 1 });
const SAMPLE_POINTS = [
  { x: -2.3, y: 0 },
  { x: 2.3, y: 0 },
];

function StrokeKindButton({ kind }: { kind: StrokeKind }): ReactElement {
  const store = useEditorStore();
  const isSelected = useEditorState((state) => state.strokeKind === kind);
  const color = isSelected ? COLORS.night : COLORS.progress;
  const sample = buildLinePrimitives(
    { id: kind, ...STROKE_APPEARANCES[kind], points: SAMPLE_POINTS, color },
    { variant: "thumbnail", isBlackAndWhite: false },
  );
  return (
    <Pressable
      role="radio"
      aria-label={`Draw ${kind}`}
      aria-checked={isSelected}
      onPress={() => store.setState({ strokeKind: kind })}
      className={`min-w-14 grow items-center justify-center px-1.5 active:opacity-60 ${isSelected ? "bg-accent" : "hover:bg-nightRaised"}`}
    >
      <View className="h-4 w-10">
        <SceneSvg viewBox={SAMPLE_VIEW_BOX}>
          <ScenePrimitives primitives={sample} />
        </SceneSvg>
      </View>
      <AppText
        variant="labelTiny"
        tone={isSelected ? "night" : "paper"}
        maxFontSizeMultiplier={1.3}
      >
        {capitalizeText(kind)}
      </AppText>
    </Pressable>
  );
}

/** The kinds of freehand line. Those of the card's own side come first. */
export function StrokeKindBar(): ReactElement {
  const isDefense = useEditorState((state) => state.card.side === "defense");
  const kinds = isDefense
    ? [...DEFENSIVE_KINDS, ...OFFENSIVE_KINDS]
    : [...OFFENSIVE_KINDS, ...DEFENSIVE_KINDS];
  return (
    <View role="radiogroup" aria-label="Kind of line" className="flex-1 bg-header">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        {kinds.map((kind) => (
          <StrokeKindButton key={kind} kind={kind} />
        ))}
      </ScrollView>
    </View>
  );
}
