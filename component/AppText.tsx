import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

const VARIANT_CLASSES = {
  hero: "font-display text-[36px] leading-[40px]",
  cardTitle: "font-display text-[22px] leading-[26px]",
  title: "font-heading text-[22px] leading-[28px]",
  heading: "font-heading text-[18px] leading-[24px]",
  label: "font-label text-[16px] leading-[22px]",
  labelSmall: "font-label text-[14px] leading-[20px]",
  labelTiny: "font-label text-[12px] leading-[16px]",
  body: "font-body text-[16px] leading-[24px]",
  bodySmall: "font-body text-[14px] leading-[20px]",
  caption: "font-body text-[12px] leading-[16px]",
};

const TONE_CLASSES = {
  ink: "text-ink",
  secondary: "text-secondary",
  muted: "text-muted",
  primary: "text-primary",
  info: "text-info",
  success: "text-success",
  warning: "text-warning",
  danger: "text-dangerStrong",
  accent: "text-accent",
  paper: "text-paper",
  headerMuted: "text-headerMuted",
  night: "text-night",
  nightDanger: "text-nightDanger",
};

/** The largest system font scale that the layouts are built for; WCAG asks for 200%. */
export const MAX_FONT_SCALE = 2;

/** The largest font scale in headers, tabs, search fields and segmented controls. */
export const MAX_BAR_FONT_SCALE = 1.2;

type TextTone = keyof typeof TONE_CLASSES;

type AppTextProps = TextProps & { variant?: keyof typeof VARIANT_CLASSES; tone?: TextTone };

/** Text in the app's type scale. `className` is for layout only. */
export function AppText({
  variant = "body",
  tone = "ink",
  className = "",
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      {...textProps}
    />
  );
}
