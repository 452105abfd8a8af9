import * as Sentry from "@sentry/react-native";

import { NetworkError } from "@/src/services/api/api-errors";
import { createSentryReporter } from "@/src/services/crash-reports/sentry-reporter";

jest.mock("@sentry/react-native", () => ({ init: jest.fn(), captureException: jest.fn() }));

function runBeforeSend(event, originalException = new Error()) {
  createSentryReporter("https://key@sentry.example.test/1");
  return jest.mocked(Sentry.init).mock.lastCall[0].beforeSend(event, { originalException });
}

function scrubMessage(type: string, value: string) {
  return runBeforeSend({ exception: { values: [{ type, value }] } }).exception.values[0].value;
}

beforeEach(() => jest.clearAllMocks());

it("never calls Sentry without a DSN", () => {
  createSentryReporter(undefined).reportError(new Error(), "sync");
  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

it("drops a network failure", () => {
  expect(runBeforeSend({}, new NetworkError(true))).toBeNull();
});

it("removes email addresses and card contents from every field", () => {
  const secret = "coach@example.test Philly Special";
  const event = runBeforeSend({
    message: secret,
    transaction: secret,
    user: { email: secret },
    request: { url: secret, data: secret },
    extra: { secret },
    tags: { secret },
    breadcrumbs: [{ message: secret }],
    contexts: { state: { secret }, device: { name: secret } },
    exception: {
      values: [
        {
          type: "SyntaxError",
          value: secret,
          mechanism: { type: "generic", data: { secret } },
          stacktrace: { frames: [{ lineno: 7, vars: { secret } }] },
        },
      ],
    },
  });
  expect(JSON.stringify(event)).not.toMatch(/example\.test|Philly/);
});

it("keeps the stack trace and the source tag", () => {
  const exception = { values: [{ stacktrace: { frames: [{ function: "runSync", lineno: 7 }] } }] };
  const event = { exception, tags: { source: "sync" } };
  expect(runBeforeSend(event)).toMatchObject(event);
});

it("keeps an engine message without its quoted text", () => {
  const message = scrubMessage("TypeError", "Cannot read property 'Philly Special' of undefined");
  expect(message).toBe("Cannot read property [redacted] of undefined");
});

it("keeps an engine message without its email address", () => {
  expect(scrubMessage("RangeError", "Invalid: coach@example.test")).toBe("Invalid: [redacted]");
});
