/** The reporter on the real SDK, with `fetch` replaced by a recorder. */
import * as Sentry from "@sentry/react-native";

import { ApiError, NetworkError } from "@/src/services/api/api-errors";
import { createSentryReporter } from "@/src/services/crash-reports/sentry-reporter";
import { DocumentError } from "@/src/services/storage/document-validation";

const PRIVATE_TEXT = /coach@example|Philly/;

const fetchMock = jest.fn(async () => ({ status: 200, headers: new Map() }));
let reporter;

async function readSentText() {
  await Sentry.flush();
  return fetchMock.mock.calls.map(([, { body }]) => Buffer.from(body).toString()).join("\n");
}

beforeAll(() => {
  // A development build would ask Metro to symbolicate each stack trace.
  Object.assign(globalThis, { __DEV__: false, fetch: fetchMock });
  reporter = createSentryReporter("https://key@sentry.example.test/1");
});

beforeEach(() => fetchMock.mockClear());

afterAll(() => Sentry.close());

it("sends a sync failure with its status, source and stack trace", async () => {
  reporter.reportError(new ApiError(500, "server_error"), "sync");
  expect(await readSentText()).toMatch(/"source":"sync".*status 500.*"lineno"/);
});

it("sends nothing for a network failure", async () => {
  reporter.reportError(new NetworkError(true), "sync");
  expect(await readSentText()).not.toContain("exception");
});

it.each([
  ["a message", new Error("coach@example.test saved Philly Special")],
  ["a cause", new Error("Save failed", { cause: new Error("Philly Special") })],
  ["a message line that resembles a stack frame", new Error("Bad notes:\nPhilly on 3rd/long")],
  ["a field path", new DocumentError("invalid", "Too big at callNumbers.Philly")],
  ["a thrown object", { name: "Philly Special", email: "coach@example.test" }],
  ["a thrown string", "Philly Special"],
])("sends an error without the private text of %s", async (_description, error) => {
  reporter.reportError(error, "render");
  const sentText = await readSentText();
  expect(sentText).toContain("exception");
  expect(sentText).not.toMatch(PRIVATE_TEXT);
});

it("sends an unhandled error without its private text", async () => {
  ErrorUtils.getGlobalHandler()(new TypeError("Cannot read property 'Philly' of null"), false);
  expect(await readSentText()).toContain("Cannot read property [redacted] of null");
});
