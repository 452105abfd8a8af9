import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { AppText } from "@/component/AppText";
import { Icon } from "@/component/Icon";
import { RAISED_SHADOW } from "@/src/constants/theme.constants";
import { useScreenInsets } from "@/src/hooks/use-screen-insets";
import { useToastClearance } from "@/src/hooks/use-toast-clearance";

/** Bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

const EDGE_OFFSET = 16;

type FloatingButtonProps = { label: string; onPress: () => void };

export function FloatingButton({ label, onPress }: FloatingButtonProps): ReactElement {
  const insets = useScreenInsets();
  const handleLayout = useToastClearance(EDGE_OFFSET);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      onLayout={handleLayout}
      style={[
        RAISED_SHADOW,
        { bottom: EDGE_OFFSET, right: EDGE_OFFSET, marginBottom: insets.bottom },
      ]}
      className="absolute min-h-14 flex-row items-center gap-2 rounded-full bg-primary pl-4 pr-5 hover:bg-header active:opacity-80"
    >
      <Icon name="add" size={24} color="paper" />
      <AppText variant="label" tone="paper">
        {label}
      </AppText>
    </Pressable>
  );
}
