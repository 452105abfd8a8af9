/** Checks the Python of the server and of dev/server: format, lint, types and migrations. */
import { DEVELOPMENT_SERVER_DIRECTORY, findPython, runPython } from "@/scripts/server/python";

const SOURCE_DIRECTORIES = [".", DEVELOPMENT_SERVER_DIRECTORY];

const CHECKS = [
  ["-m", "ruff", "format", "--check", "--config=pyproject.toml", ...SOURCE_DIRECTORIES],
  ["-m", "ruff", "check", "--config=pyproject.toml", ...SOURCE_DIRECTORIES],
  ["-m", "mypy", ...SOURCE_DIRECTORIES],
  ["manage.py", "makemigrations", "--check", "--dry-run", "--settings=config.settings.tooling"],
];

const python = findPython();
CHECKS.forEach((args) => runPython(python, args));
