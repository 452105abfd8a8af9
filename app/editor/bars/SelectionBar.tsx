import type { ReactElement } from "react";
import { Pressable, ScrollView, View } from "react-native";

import type { SelectionAction } from "@/app/editor/bars/use-selection-actions";
import { AppText } from "@/component/AppText";
import { ToolIcon } from "@/component/rail/ToolIcon";

type ActionButtonProps = { action: SelectionAction; maxFontScale: number };

function ActionButton({ action, maxFontScale }: ActionButtonProps): ReactElement {
  const { label, icon, isIconOnly, onPress } = action;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-w-11 flex-row items-center justify-center gap-1.5 px-2 hover:opacity-80 active:opacity-50"
    >
      <ToolIcon name={icon} size={20} color="paper" />
      {!isIconOnly && (
        <AppText variant="labelSmall" tone="paper" maxFontSizeMultiplier={maxFontScale}>
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

type SelectionBarProps = { actions: SelectionAction[]; isFullWidth: boolean };

export function SelectionBar({ actions, isFullWidth }: SelectionBarProps): ReactElement {
  // At the full width of a phone in portrait, larger labels would push the last action out of view.
  const maxFontScale = isFullWidth ? 1 : 1.3;
  return (
    <View role="toolbar" className={`shrink bg-header ${isFullWidth ? "grow" : ""}`}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow justify-around pl-1.5"
      >
        {actions.map((action) => (
          <ActionButton key={action.label} action={action} maxFontScale={maxFontScale} />
        ))}
      </ScrollView>
    </View>
  );
}
