import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { LabeledControl } from "@/app/editor/sheets/LabeledControl";
import { Icon } from "@/component/Icon";
import { PLAYER_COLORS } from "@/src/constants/theme.constants";
import { capitalizeText } from "@/src/utils/format.util";

type ColorPickerProps = { value: string; onChange: (color: string) => void };

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactElement {
  return (
    <LabeledControl label="Color">
      <View role="radiogroup" aria-label="Color" className="flex-row flex-wrap justify-between">
        {Object.entries(PLAYER_COLORS).map(([name, color]) => {
          const isSelected = color === value.toUpperCase();
          return (
            <Pressable
              key={name}
              role="radio"
              aria-label={capitalizeText(name)}
              aria-checked={isSelected}
              onPress={() => onChange(color)}
              className={`h-11 w-11 rounded-full border-2 p-0.5 active:opacity-60 ${isSelected ? "border-accent" : "border-transparent"}`}
            >
              <View
                className="flex-1 items-center justify-center rounded-full"
                style={{ backgroundColor: color }}
              >
                {isSelected && <Icon name="checkmark" size={20} color="paper" />}
              </View>
            </Pressable>
          );
        })}
      </View>
    </LabeledControl>
  );
}
