import { createApiClient } from "@/src/services/api/api.client";
import { getSignInErrorMessage } from "@/src/services/error-messages";
import { createFakeClock } from "@/test-support/fakes/fake-clock";
import { createFakeServices } from "@/test-support/fakes/fake-services";

const UNREACHABLE_MESSAGE = "Could not reach sign-in. Check connection.";

function createClientWithResponse(status: number, text: string) {
  const fetch = async () => ({ status, text: async () => text });
  return createApiClient({ apiUrl: "https://api.example.test", clock: createFakeClock(), fetch });
}

it("times out after 10 seconds with the sign-in message", async () => {
  const { api, network, clock } = await createFakeServices({ isSignedIn: false });
  network.interceptor = () => new Promise(() => {});
  const messages = [];
  api.requestCode("a@example.test").catch((error) => messages.push(getSignInErrorMessage(error)));
  await clock.advance(9_999);
  expect(messages).toEqual([]);
  await clock.advance(1);
  expect(messages).toEqual([UNREACHABLE_MESSAGE]);
});

it("keeps the status of an error page that is not JSON", async () => {
  const api = createClientWithResponse(502, "<h1>Bad Gateway</h1>");
  await expect(api.getAccount("token")).rejects.toMatchObject({ status: 502, code: "unknown" });
});

it("rejects a captive portal's page as an invalid response", async () => {
  const api = createClientWithResponse(200, "<h1>Accept the Wi-Fi terms</h1>");
  await expect(api.pullDocuments("token", null)).rejects.toMatchObject({
    code: "invalid_response",
  });
});

it.each([
  [401, "invalid_code", "That code is wrong or has expired. Ask for a new one."],
  [429, "throttled", "Too many tries. Wait a while, then try again."],
  [503, "service_unavailable", UNREACHABLE_MESSAGE],
])("describes a sign-in that fails with %s %s", async (status, code, expectedMessage) => {
  const api = createClientWithResponse(status, JSON.stringify({ code, message: "" }));
  const message = await api.verifyCode("a@example.test", "000000").catch(getSignInErrorMessage);
  expect(message).toBe(expectedMessage);
});
