import { defineConfig } from "@playwright/test";

import baseConfig from "../../playwright.config";

const WINDOW_SIZES = {
  phone: { width: 390, height: 844 },
  "phone-landscape": { width: 844, height: 390 },
  "small-phone": { width: 360, height: 640 },
  "small-phone-landscape": { width: 640, height: 360 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1280, height: 800 },
};

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  testMatch: "*.screens.ts",
  outputDir: "../../test-results",
  projects: Object.entries(WINDOW_SIZES).map(([name, viewport]) => ({
    name,
    use: { viewport, deviceScaleFactor: 1.5, contextOptions: { reducedMotion: "reduce" } },
  })),
});
