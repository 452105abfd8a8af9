import { memo, type ReactElement } from "react";
import Svg, { Defs, G, LinearGradient, Rect, Stop } from "react-native-svg";

import { ScenePrimitives } from "@/component/card/ScenePrimitives";
import { COLORS, NIGHT_PLAYER_COLORS } from "@/src/constants/theme.constants";
import { DEFAULT_FIELD_OPTIONS } from "@/src/constants/field.constants";
import { toCardPlayer } from "@/src/domain/card/card-player";
import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { setMenuLine } from "@/src/domain/plays/menu-lines";
import { buildCardScene } from "@/src/domain/scene/build-card-scene";
import { flattenScene } from "@/src/domain/scene/flatten-scene";
import { formatViewBox } from "@/src/domain/scene/scene-units";
import type { CardScene, ScenePrimitive } from "@/src/domain/scene/scene.types";
import type { CardDrawing } from "@/src/types/card.types";

const VIEWPORT = { minX: -8, maxX: 26, minY: -9, maxY: 25 };

const ROUTES = { Y: "route:flat", H: "route:sail", Z: "route:go" };

const NIGHT_COLORS: Record<string, string> = {
  ...NIGHT_PLAYER_COLORS,
  [COLORS.ink]: COLORS.headerMuted,
  [COLORS.paper]: COLORS.night,
};

function getNightColor<Color extends string | undefined>(color: Color): Color | string {
  return NIGHT_COLORS[color ?? ""] ?? color;
}

function recolorForNight(primitive: ScenePrimitive): ScenePrimitive {
  if (primitive.type === "text") return { ...primitive, fill: getNightColor(primitive.fill) };
  const { fill, stroke } = primitive.style;
  const colors = { fill: getNightColor(fill) ?? "none", stroke: getNightColor(stroke) };
  return { ...primitive, style: { ...primitive.style, ...colors } };
}

function buildArtworkScene(): CardScene {
  const slots = PRESET_CATALOG.getFormation("trips")?.players ?? [];
  let drawing: CardDrawing = {
    players: slots.map((slot) => toCardPlayer(slot, "offense")),
    lines: [],
    zones: [],
  };
  for (const [slotId, presetKey] of Object.entries(ROUTES)) {
    drawing = setMenuLine(drawing, slotId, presetKey);
  }
  const players = drawing.players.filter((player) => player.x > VIEWPORT.minX);
  const fieldOptions = { ...DEFAULT_FIELD_OPTIONS, numbers: false };
  return buildCardScene({ ...drawing, players, fieldOptions }, { viewport: VIEWPORT });
}

/** A play drawn on the dark background, fading out toward the bottom. It fills its parent. */
export const SignInArtwork = memo(function SignInArtwork(): ReactElement {
  const scene = buildArtworkScene();
  return (
    <Svg width="100%" height="100%" viewBox={formatViewBox(scene.viewBox)} aria-hidden>
      <Defs>
        <LinearGradient id="sign-in-fade" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.78" stopColor={COLORS.night} stopOpacity={0} />
          <Stop offset="0.98" stopColor={COLORS.night} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <G opacity={0.16}>
        <ScenePrimitives primitives={scene.field} />
      </G>
      <ScenePrimitives primitives={flattenScene({ ...scene, field: [] }).map(recolorForNight)} />
      <Rect {...scene.viewBox} fill="url(#sign-in-fade)" />
    </Svg>
  );
});
