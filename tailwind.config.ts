import type { Config } from "tailwindcss";

import { COLORS, FONTS } from "./src/constants/theme.constants";

export default {
  content: { relative: true, files: ["./{app,component}/**/*.{ts,tsx}"] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module types
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // react-native-web has its own reset, and this one would override the placeholder colors.
  corePlugins: { preflight: false },
  theme: {
    colors: { ...COLORS, transparent: "transparent" },
    fontFamily: FONTS,
  },
} satisfies Config;
