/** The tinted background, foreground and icon of each status tone. */
export const TONE_STYLES = {
  neutral: {
    background: "bg-control",
    foreground: "secondary",
    icon: "information-circle-outline",
  },
  info: { background: "bg-infoTint", foreground: "info", icon: "information-circle-outline" },
  success: {
    background: "bg-successTint",
    foreground: "success",
    icon: "checkmark-circle-outline",
  },
  warning: { background: "bg-warningTint", foreground: "warning", icon: "alert-circle-outline" },
  danger: { background: "bg-dangerTint", foreground: "danger", icon: "warning-outline" },
} as const;

export type Tone = keyof typeof TONE_STYLES;
