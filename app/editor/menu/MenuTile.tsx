import { useMemo, type ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/component/AppText";
import { ScenePrimitives } from "@/component/card/ScenePrimitives";
import { SceneSvg } from "@/component/card/SceneSvg";
import { hasAssignment } from "@/src/domain/editor/assignment-menu";
import { buildMenuPicture, MENU_PICTURE_VIEW_BOX } from "@/src/domain/editor/menu-picture";
import type { CardContent } from "@/src/types/card.types";
import type { CardPlayer } from "@/src/types/document.types";

export const MAX_TILE_FONT_SCALE = 1.3;

type MenuTileProps = {
  card: CardContent;
  player: CardPlayer;
  name: string;
  presetKey: string;
  onPress: () => void;
};

export function MenuTile({ card, player, name, presetKey, onPress }: MenuTileProps): ReactElement {
  const picture = useMemo(
    () => buildMenuPicture(card, player, presetKey),
    [card, player, presetKey],
  );
  const isSelected = hasAssignment(card, player, presetKey);
  const container = isSelected
    ? "border-primary bg-primaryTint"
    : "border-border bg-paper hover:border-progress";
  return (
    <Pressable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      className={`grow rounded-xl border px-0.5 pb-1 pt-1 active:opacity-60 ${container}`}
    >
      <View className="h-11">
        <SceneSvg viewBox={MENU_PICTURE_VIEW_BOX}>
          <ScenePrimitives primitives={picture} />
        </SceneSvg>
      </View>
      <AppText
        variant="labelTiny"
        maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
        className="text-center"
      >
        {name}
      </AppText>
    </Pressable>
  );
}
