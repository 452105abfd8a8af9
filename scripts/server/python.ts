/** Runs programs of the server's Poetry environment. */
import { spawnSync } from "node:child_process";
import path from "node:path";

/** npm starts every script in the repository root. */
export const SERVER_DIRECTORY = path.resolve("server");
export const DEVELOPMENT_SERVER_DIRECTORY = path.resolve("dev/server");

const REQUIRED_MODULES = ["django", "daphne", "celery", "psycopg_pool", "pydantic", "webauthn"];
const MODULE_CHECK =
  "import importlib.util, sys; sys.exit(not all(map(importlib.util.find_spec, sys.argv[1:])))";

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Returns the environment's interpreter, or exits with the command that installs it. */
export function findPython(): string {
  const lookup = spawnSync("poetry", ["run", "python", "-c", "import sys; print(sys.executable)"], {
    cwd: SERVER_DIRECTORY,
    encoding: "utf8",
  });
  if (lookup.error) {
    exitWithError("Poetry was not found. Install it, then run: poetry -C server install");
  }
  const python = lookup.stdout.trim();
  if (!python || spawnSync(python, ["-c", MODULE_CHECK, ...REQUIRED_MODULES]).status !== 0) {
    exitWithError("The server's packages are missing. Run: poetry -C server install");
  }
  return python;
}

/** Runs `python` in the server's directory, and exits with its status if it fails. */
export function runPython(python: string, args: string[], env = process.env): void {
  const { status } = spawnSync(python, args, { cwd: SERVER_DIRECTORY, env, stdio: "inherit" });
  if (status !== 0) process.exit(status ?? 1);
}
