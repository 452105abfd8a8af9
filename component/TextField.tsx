import type { ReactElement, Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { AppText, MAX_FONT_SCALE } from "@/component/AppText";
import { Icon, type IconName } from "@/component/Icon";
import { COLORS } from "@/src/constants/theme.constants";

const SURFACE_STYLES = {
  paper: {
    input: "bg-paper text-ink",
    border: "border-borderStrong web:outline-primary",
    invalidBorder: "border-danger web:outline-danger",
    label: "secondary",
    hint: "muted",
    error: "danger",
  },
  night: {
    input: "bg-nightRaised text-paper",
    border: "border-nightBorder web:outline-progress",
    invalidBorder: "border-nightDanger web:outline-nightDanger",
    label: "headerMuted",
    hint: "nightMuted",
    error: "nightDanger",
  },
} as const;

const VARIANT_CLASSES = {
  text: "py-3 font-body text-[16px]",
  code: "py-2 text-center font-label text-[24px] tracking-[8px]",
};

const MAX_VISIBLE_LINE_COUNT = 4;

export type TextFieldProps = Omit<TextInputProps, "className" | "style"> & {
  label: string;
  errorMessage?: string;
  icon?: IconName;
  surface?: keyof typeof SURFACE_STYLES;
  /** "code" shows a few digits large and spaced. */
  variant?: keyof typeof VARIANT_CLASSES;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  errorMessage,
  icon,
  surface = "paper",
  variant = "text",
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = SURFACE_STYLES[surface];
  const border = errorMessage ? styles.invalidBorder : styles.border;
  const height = inputProps.multiline ? "min-h-24" : "min-h-[50px]";
  return (
    <View className="gap-1.5">
      <AppText variant="labelSmall" tone={styles.label}>
        {label}
      </AppText>
      <View className="justify-center">
        <TextInput
          aria-label={label}
          placeholderTextColor={COLORS[styles.hint]}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          // A phone grows a multiline field with its text, until the caret is under the keyboard.
          numberOfLines={inputProps.multiline ? MAX_VISIBLE_LINE_COUNT : undefined}
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          disableFullscreenUI
          className={`rounded-xl border pr-3.5 ${VARIANT_CLASSES[variant]} ${icon ? "pl-11" : "pl-3.5"} ${height} ${border} ${styles.input}`}
          {...inputProps}
        />
        {icon && (
          <View className="pointer-events-none absolute left-3.5">
            <Icon name={icon} size={20} color={styles.hint} />
          </View>
        )}
      </View>
      {errorMessage !== undefined && (
        <AppText role="alert" aria-live="polite" variant="bodySmall" tone={styles.error}>
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}
