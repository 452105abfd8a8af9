import type { ReactElement } from "react";
import { TextInput, View } from "react-native";

import { MAX_BAR_FONT_SCALE } from "@/component/AppText";
import { Icon } from "@/component/Icon";
import { IconButton } from "@/component/IconButton";
import { COLORS } from "@/src/constants/theme.constants";

const SURFACE_STYLES = {
  header: {
    container: "bg-headerMuted/20",
    text: "text-paper",
    hint: "headerMuted",
  },
  paper: {
    container: "border border-borderStrong bg-paper",
    text: "text-ink",
    hint: "muted",
  },
} as const;

const MAX_QUERY_LENGTH = 200;

type SearchFieldProps = {
  /** Shown as the placeholder, and read as the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
  surface?: keyof typeof SURFACE_STYLES;
};

export function SearchField({
  label,
  value,
  onChangeText,
  onSubmit,
  surface = "header",
}: SearchFieldProps): ReactElement {
  const { container, text, hint } = SURFACE_STYLES[surface];
  const hasText = value !== "";
  return (
    <View className={`min-h-11 flex-row items-center rounded-xl ${container}`}>
      <View className="pointer-events-none absolute left-3">
        <Icon name="search" size={18} color={hint} />
      </View>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={COLORS[hint]}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={() => onSubmit?.()}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        disableFullscreenUI
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        className={`min-h-11 min-w-0 flex-1 rounded-xl py-2 pl-9 font-body text-[16px] web:text-ellipsis ${hasText ? "pr-11" : "pr-1"} ${text}`}
      />
      {hasText && (
        <View className="absolute right-0">
          <IconButton
            icon="close-circle"
            label="Clear search"
            color={hint}
            onPress={() => onChangeText("")}
          />
        </View>
      )}
    </View>
  );
}
