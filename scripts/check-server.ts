/** Checks the server and dev/server: lock file, format, lint, types and migrations. */
import { execFileSync } from "node:child_process";

import {
  DEVELOPMENT_SERVER_DIRECTORY,
  SERVER_DIRECTORY,
  findPython,
  runPython,
} from "@/scripts/server/python";

const SOURCE_DIRECTORIES = [".", DEVELOPMENT_SERVER_DIRECTORY];

const CHECKS = [
  ["-m", "ruff", "format", "--check", "--config=pyproject.toml", ...SOURCE_DIRECTORIES],
  ["-m", "ruff", "check", "--config=pyproject.toml", ...SOURCE_DIRECTORIES],
  ["-m", "mypy", ...SOURCE_DIRECTORIES],
  ["manage.py", "makemigrations", "--check", "--dry-run", "--settings=config.settings.tooling"],
];

const python = findPython();
execFileSync("poetry", ["check", "--lock"], { cwd: SERVER_DIRECTORY, stdio: "inherit" });
CHECKS.forEach((args) => runPython(python, args));
