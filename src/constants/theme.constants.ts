/** Design tokens. Tailwind, the card renderer and the print styles all read them from here. */
export const COLORS = {
  primary: "#114F99",
  primaryTint: "#EEF4FF",
  header: "#17345C",
  headerMuted: "#BFDBFE",
  progress: "#60A5FA",
  night: "#060B28",
  nightRaised: "#1B2742",
  nightBorder: "#3B4A6B",
  nightMuted: "#A5B4CF",
  nightAction: "#2563EB",
  nightDanger: "#FCA5A5",
  accent: "#F59E0B",
  ink: "#1E232C",
  secondary: "#4B5563",
  muted: "#6B7280",
  border: "#E5E7EB",
  borderStrong: "#D1D5DB",
  control: "#E8ECF3",
  background: "#F7F9FC",
  paper: "#FFFFFF",
  info: "#1D4ED8",
  infoTint: "#DBEAFE",
  success: "#15803D",
  successTint: "#F0FDF4",
  warning: "#B45309",
  warningTint: "#FFF7DB",
  danger: "#DC2626",
  dangerStrong: "#B91C1C",
  dangerTint: "#FEE2E2",
} as const;

export const PLAYER_COLORS = {
  black: COLORS.ink,
  blue: "#114F99",
  red: "#DC2626",
  orange: "#B45309",
  green: "#15803D",
  purple: "#7C3AED",
  teal: "#0E7490",
} as const;

/** One family name per weight, because Android ignores `fontWeight` on a loaded font. */
export const FONTS = {
  body: "Inter_400Regular",
  label: "Inter_600SemiBold",
  heading: "Inter_800ExtraBold",
  display: "BarlowCondensed_700Bold",
} as const;

/** Window width, in points, from which tabs become a sidebar and sheets become dialogs. */
export const WIDE_LAYOUT_MIN_WIDTH = 900;

export const RAISED_SHADOW = { boxShadow: "0 6px 20px rgba(6, 11, 40, 0.22)" } as const;

/** Brighter twins of player colors, for the play drawn on the dark sign-in screen. */
export const NIGHT_PLAYER_COLORS = {
  [PLAYER_COLORS.red]: "#F05252",
  [PLAYER_COLORS.orange]: COLORS.accent,
  [PLAYER_COLORS.green]: "#22C55E",
  [PLAYER_COLORS.teal]: "#22A8C9",
} as const;
