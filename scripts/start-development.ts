/**
 * Prepares the database, then runs the server and Expo until either ends or Ctrl-C is pressed.
 * With `--server-only`, Expo is not started.
 */
import { createServer } from "node:net";
import path from "node:path";

import concurrently, { type ConcurrentlyCommandInput } from "concurrently";

import {
  DEVELOPMENT_ENVIRONMENT,
  TEST_CODE,
  TEST_EMAIL_DOMAIN,
} from "@/scripts/server/development-environment";
import { exitWithError, findPython, runPython, SERVER_DIRECTORY } from "@/scripts/server/python";

// Every interface by default, so that a phone on the same network reaches the API.
const HOST = process.env.HOST || "0.0.0.0";
const PORT = process.env.PORT || "8000";
const EXPO_PORT = process.env.EXPO_PORT || "8081";
const IS_SERVER_ONLY = process.argv.includes("--server-only");

const SERVER_ENVIRONMENT = {
  ...process.env,
  ...DEVELOPMENT_ENVIRONMENT,
  // The server runs in its own directory.
  WEB_ROOT: process.env.WEB_ROOT ? path.resolve(process.env.WEB_ROOT) : "",
};

function assertPortIsFree(): Promise<void> {
  return new Promise((resolve) => {
    const probe = createServer();
    probe.on("error", (error) =>
      exitWithError(`Cannot listen on ${HOST}:${PORT}. Set HOST or PORT. (${error.message})`),
    );
    probe.listen(Number(PORT), HOST, () => probe.close(() => resolve()));
  });
}

function listCommands(python: string): ConcurrentlyCommandInput[] {
  const serverOptions = { cwd: SERVER_DIRECTORY, env: SERVER_ENVIRONMENT };
  const server = { command: `"${python}" manage.py runserver ${HOST}:${PORT}`, ...serverOptions };
  const worker = {
    command: `"${python}" -m celery --app config --quiet worker --pool solo`,
    ...serverOptions,
  };
  const expo = {
    command: `expo start dev --port ${EXPO_PORT}`,
    env: { EXPO_PUBLIC_API_PORT: PORT },
  };
  return [server, ...(process.env.REDIS_URL ? [worker] : []), ...(IS_SERVER_ONLY ? [] : [expo])];
}

function printInstructions(): void {
  const lines = [
    `API         http://localhost:${PORT}`,
    ...(IS_SERVER_ONLY ? [] : [`Web app     http://localhost:${EXPO_PORT}`]),
    `Test login  coach@${TEST_EMAIL_DOMAIN}, or any address at ${TEST_EMAIL_DOMAIN}, with code ${TEST_CODE}`,
    "            The code of any other address is printed here.",
  ];
  console.log(`\n${lines.join("\n")}\n`);
}

async function main(): Promise<void> {
  const python = findPython();
  await assertPortIsFree();
  runPython(python, ["-m", "development.prepare_database"], SERVER_ENVIRONMENT);
  printInstructions();
  // Raw output leaves the terminal to Expo, for its QR code and keyboard commands.
  const { result } = concurrently(listCommands(python), {
    raw: true,
    killOthersOn: ["success", "failure"],
    successCondition: "first",
  });
  await result.catch(() => process.exit(1));
}

void main();
