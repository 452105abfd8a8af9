/**
 * Writes server/openapi.yaml from the server's views, then src/generated from that file.
 * With `--check` it changes nothing, and fails if a committed file is stale.
 */
import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import path from "node:path";

import { parse } from "yaml";

import { exitWithError, findPython, runPython } from "@/scripts/server/python";

const SCHEMA_FILE = "server/openapi.yaml";
const TYPES_DIRECTORY = "src/generated";
const HEADER = "// Generated from server/openapi.yaml by `npm run generate`. Do not edit.";
const STAGING_DIRECTORY = path.resolve(".cache/generate-api");

function getStagingPath(relativePath: string): string {
  return path.join(STAGING_DIRECTORY, relativePath);
}

function generateSchema(): void {
  const outputFile = getStagingPath(SCHEMA_FILE);
  mkdirSync(path.dirname(outputFile), { recursive: true });
  runPython(findPython(), [
    "manage.py",
    "spectacular",
    "--settings=config.settings.tooling",
    "--validate",
    "--fail-on-warn",
    `--file=${outputFile}`,
  ]);
}

async function generateTypes(): Promise<void> {
  // The package is an ES module, and this script runs as CommonJS.
  const { createClient } = await import("@hey-api/openapi-ts");
  await createClient({
    input: getStagingPath(SCHEMA_FILE),
    output: {
      path: getStagingPath(TYPES_DIRECTORY),
      entryFile: false,
      header: [HEADER],
    },
    logs: { level: "silent", file: false },
    plugins: ["@hey-api/typescript", { name: "zod", requests: false, responses: false }],
  });
}

function generateLimits(): void {
  const schema = parse(readFileSync(getStagingPath(SCHEMA_FILE), "utf8"));
  const declarations = Object.entries(schema["x-limits"]).map(
    ([name, value]) => `export const ${name} = ${JSON.stringify(value)};`,
  );
  writeFileSync(
    getStagingPath(`${TYPES_DIRECTORY}/limits.gen.ts`),
    [HEADER, "", ...declarations, ""].join("\n"),
  );
}

function isStale(relativePath: string): boolean {
  return (
    !existsSync(relativePath) ||
    !readFileSync(relativePath).equals(readFileSync(getStagingPath(relativePath)))
  );
}

function checkGeneratedFiles(): void {
  const typeFiles = readdirSync(getStagingPath(TYPES_DIRECTORY)).map(
    (fileName) => `${TYPES_DIRECTORY}/${fileName}`,
  );
  const staleFiles = [SCHEMA_FILE, ...typeFiles].filter(isStale);
  if (staleFiles.length > 0) {
    exitWithError(`Stale generated files: ${staleFiles.join(", ")}. Run: npm run generate`);
  }
}

async function main(): Promise<void> {
  rmSync(STAGING_DIRECTORY, { recursive: true, force: true });
  generateSchema();
  await generateTypes();
  generateLimits();
  if (process.argv.includes("--check")) checkGeneratedFiles();
  else cpSync(STAGING_DIRECTORY, ".", { recursive: true });
}

void main();
