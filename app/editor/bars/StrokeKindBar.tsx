import type { ReactElement } from "react";
import { Pressable, ScrollView, View } from "react-native";

import { useEditorState } from "@/app/editor/EditorContext";
import { AppText } from "@/component/AppText";
import { ScenePrimitives } from "@/component/card/ScenePrimitives";
import { SceneSvg } from "@/component/card/SceneSvg";
import { COLORS } from "@/src/constants/theme.constants";
import { STROKE_APPEARANCES } from "@/src/domain/editor/draw-stroke";
import { buildLinePrimitives } from "@/src/domain/scene/line-primitives";
import { toViewBox } from "@/src/domain/scene/scene-units";
import { useWindowLayout } from "@/src/hooks/use-window-layout";
import type { Side, Team } from "@/src/types/document.types";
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
  const selectStrokeKind = useEditorState((state) => state.selectStrokeKind);
  const isSelected = useEditorState((state) => state.strokeKind === kind);
  // In landscape all kinds fit. In portrait the last visible one is cut off, to show that it scrolls.
  const minWidthClass = useWindowLayout().isLandscape ? "min-w-12" : "min-w-14";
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
      onPress={() => selectStrokeKind(kind)}
      className={`${minWidthClass} grow items-center justify-center px-1 active:opacity-60 ${isSelected ? "bg-accent" : "hover:bg-nightRaised"}`}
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

/** The kinds of the card's own side come first. A custom coverage stores no offensive line. */
function listStrokeKinds(side: Side, lockedTeam: Team | undefined): StrokeKind[] {
  if (lockedTeam === "offense") return DEFENSIVE_KINDS;
  return side === "defense"
    ? [...DEFENSIVE_KINDS, ...OFFENSIVE_KINDS]
    : [...OFFENSIVE_KINDS, ...DEFENSIVE_KINDS];
}

export function StrokeKindBar(): ReactElement {
  const side = useEditorState((state) => state.card.side);
  const lockedTeam = useEditorState((state) => state.lockedTeam);
  return (
    <View role="radiogroup" aria-label="Kind of line" className="flex-1 bg-header">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        {listStrokeKinds(side, lockedTeam).map((kind) => (
          <StrokeKindButton key={kind} kind={kind} />
        ))}
      </ScrollView>
    </View>
  );
}
