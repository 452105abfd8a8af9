/**
 * Exports the production app for iOS, Android and the web, and checks that it holds no dev code.
 * With `--dev-web`, exports the development root for the web instead, for the browser tests.
 */
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";

const PRODUCTION_PLATFORMS = ["ios", "android", "web"];
const DEV_SOURCE_PATTERN = /^\/?(dev|test-support)\//;

function exportApp(
  projectRoot: string,
  platform: string,
  outputDirectory: string,
  flags: string[],
): void {
  const exportArguments = ["--platform", platform, "--output-dir", outputDirectory, ...flags];
  execFileSync("npx", ["expo", "export", ...exportArguments], {
    cwd: projectRoot,
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}

function listSourceMaps(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((fileName) => fileName.endsWith(".map") && !fileName.endsWith(".css.map"))
    .map((fileName) => path.join(directory, fileName));
}

function assertNoDevSources(sourceMapPaths: string[]): void {
  const sources = sourceMapPaths.flatMap(
    (sourceMapPath) => JSON.parse(readFileSync(sourceMapPath, "utf8")).sources as string[],
  );
  if (!sources.some((source) => /^\/?app\/App\.tsx$/.test(source))) {
    throw new Error("The source maps do not list app/App.tsx, so their paths cannot be checked.");
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new Error(`The production bundle holds dev code: ${devSources.join(", ")}`);
  }
}

function buildProduction(platform: string): void {
  const outputDirectory = path.join("dist", platform);
  // The Hermes compiler ships for x86-64 only on Linux.
  const hasBytecodeCompiler = process.platform !== "linux" || process.arch === "x64";
  exportApp(".", platform, outputDirectory, [
    "--source-maps",
    ...(hasBytecodeCompiler ? [] : ["--no-bytecode"]),
  ]);
  const sourceMapPaths = listSourceMaps(outputDirectory);
  assertNoDevSources(sourceMapPaths);
  // The server publishes the whole web directory.
  if (platform === "web") sourceMapPaths.forEach((sourceMapPath) => rmSync(sourceMapPath));
}

if (process.argv.includes("--dev-web")) exportApp("dev", "web", "dist", []);
else PRODUCTION_PLATFORMS.forEach(buildProduction);
