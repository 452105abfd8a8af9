import type { ReactElement } from "react";
import { Pressable, ScrollView, View } from "react-native";

import type { SelectionAction } from "@/app/editor/bars/use-selection-actions";
import { AppText } from "@/component/AppText";
import { ToolIcon } from "@/component/rail/ToolIcon";

function ActionButton({ label, icon, isIconOnly, onPress }: SelectionAction): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-w-11 flex-row items-center justify-center gap-1.5 px-2 hover:opacity-80 active:opacity-50"
    >
      <ToolIcon name={icon} size={20} color="paper" />
      {!isIconOnly && (
        <AppText variant="labelSmall" tone="paper" maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

type SelectionBarProps = { actions: SelectionAction[]; isFullWidth: boolean };

export function SelectionBar({ actions, isFullWidth }: SelectionBarProps): ReactElement {
  return (
    <View role="toolbar" className={`shrink bg-header ${isFullWidth ? "grow" : ""}`}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow justify-around pl-1.5"
      >
        {actions.map((action) => (
          <ActionButton key={action.label} {...action} />
        ))}
      </ScrollView>
    </View>
  );
}
