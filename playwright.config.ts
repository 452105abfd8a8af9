import { defineConfig } from "@playwright/test";

import { getChromiumLaunchOptions } from "./scripts/chromium";
import { TEST_SERVER } from "./scripts/test-server.config";

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: "50%",
  reporter: "list",
  use: {
    baseURL: TEST_SERVER.origin,
    actionTimeout: 20_000,
    viewport: { width: 1280, height: 800 },
    screenshot: "only-on-failure",
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: {
    command: "npm run dev:server",
    cwd: __dirname,
    url: `${TEST_SERVER.origin}/health`,
    env: TEST_SERVER.environment,
    timeout: 180_000,
    gracefulShutdown: { signal: "SIGINT", timeout: 10_000 },
  },
});
