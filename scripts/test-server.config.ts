import path from "node:path";

/** Set TEST_PORT to run several suites on one machine. Each port has its own database. */
const PORT = process.env.TEST_PORT ?? "8100";

function getTestDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? "postgres:///chalkdeck?host=localhost,");
  url.pathname = `chalkdeck_browser_${PORT}`;
  return url.toString();
}

/** The dev server that browser tests and benchmarks use. It serves `npm run build:dev-web`. */
export const TEST_SERVER = {
  origin: `http://localhost:${PORT}`,
  environment: {
    HOST: "127.0.0.1",
    PORT,
    DATABASE_URL: getTestDatabaseUrl(),
    WEB_ROOT: path.resolve("dev/dist"),
  },
};
