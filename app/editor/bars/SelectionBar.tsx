import type { ReactElement } from "react";
import { Pressable, ScrollView, View } from "react-native";

import { TITLE_BAR_HEIGHT } from "@/app/editor/bars/TitleBar";
import { useSelectionActions, type SelectionAction } from "@/app/editor/bars/use-selection-actions";
import { useOpenMenu } from "@/app/editor/menu/ToolMenu";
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

/** What can be done to the selection. It lies on the title bar, so it never covers a player. */
export function SelectionBar(): ReactElement | null {
  const actions = useSelectionActions();
  const isMenuOpen = useOpenMenu() !== undefined;
  if (actions.length === 0 || isMenuOpen) return null;
  return (
    <View
      role="toolbar"
      className="absolute right-0 top-0 max-w-full overflow-hidden rounded-bl-xl bg-header"
      style={{ height: TITLE_BAR_HEIGHT }}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="pl-1.5"
      >
        {actions.map((action) => (
          <ActionButton key={action.label} {...action} />
        ))}
      </ScrollView>
    </View>
  );
}
