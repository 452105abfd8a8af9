import { act, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import { TEST_CODE, TEST_EMAIL } from "@/test-support/fakes/fake-server";
import { enterText, pressControl, renderApp } from "@/test-support/render-app";

const UNREACHABLE_MESSAGE = "Could not reach sign-in. Check connection.";

async function requestCode(email = TEST_EMAIL) {
  await enterText("Email", email);
  await pressControl("Email me a code");
}

it("opens the library after the code of a subscriber", async () => {
  await renderApp({ isSignedIn: false });
  await requestCode();
  await enterText("Six-digit code", TEST_CODE);
  expect(await screen.findByRole("tab", { name: "Cards" })).toBeSelected();
});

it("opens the paywall after the code of an account without a plan", async () => {
  await renderApp({ isSignedIn: false, plan: null });
  await requestCode();
  await enterText("Six-digit code", TEST_CODE);
  expect(await screen.findByText("Every plan has every feature")).toBeOnTheScreen();
});

it("accepts a pasted code with a space", async () => {
  await renderApp({ isSignedIn: false });
  await requestCode();
  await enterText("Six-digit code", "246 810");
  expect(await screen.findByRole("tab", { name: "Cards" })).toBeOnTheScreen();
});

it("rejects a malformed address without a request", async () => {
  const { network } = await renderApp({ isSignedIn: false });
  await requestCode("coach");
  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(network.requests).toEqual([]);
});

it("shows the connection error when offline", async () => {
  const { network } = await renderApp({ isSignedIn: false });
  network.setOnline(false);
  await requestCode();
  expect(await screen.findByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
});

it("shows the connection error after 10 seconds without a response", async () => {
  const { network, clock } = await renderApp({ isSignedIn: false });
  network.interceptor = () => new Promise(() => undefined);
  await requestCode();
  await act(() => clock.advance(10_000));
  expect(await screen.findByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
});

it("offers a new code after a wrong one", async () => {
  await renderApp({ isSignedIn: false });
  await requestCode();
  await enterText("Six-digit code", "000000");
  expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();
  await pressControl("Resend code");
  expect(await screen.findByText(/We sent a new code/)).toBeOnTheScreen();
});

it("keeps the address when returning from the code step", async () => {
  await renderApp({ isSignedIn: false });
  await requestCode();
  await pressControl("Change email");
  expect(screen.getByLabelText("Email")).toHaveDisplayValue(TEST_EMAIL);
});

if (Platform.OS === "android") {
  it("returns from the code step on the system's Back", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await renderApp({ isSignedIn: false });
    await requestCode();
    const [, handleBack] = addListener.mock.lastCall;
    await act(async () => handleBack());
    expect(screen.getByLabelText("Email")).toBeOnTheScreen();
  });
}

it("explains a passkey that the server does not know", async () => {
  await renderApp({ isSignedIn: false });
  await pressControl("Use a passkey");
  expect(await screen.findByText("That passkey could not be verified.")).toBeOnTheScreen();
});

it("points to the email code when the device has no passkey", async () => {
  const { passkeys } = await renderApp({ isSignedIn: false });
  jest.spyOn(passkeys, "getCredential").mockRejectedValue(new Error("NoCredentials"));
  await pressControl("Use a passkey");
  expect(await screen.findByText(/Sign in with an email code instead/)).toBeOnTheScreen();
});

it("opens a linked screen after sign-in", async () => {
  await renderApp({ isSignedIn: false, path: "/passkeys" });
  await requestCode();
  await enterText("Six-digit code", TEST_CODE);
  expect(await screen.findByText("No passkeys yet")).toBeOnTheScreen();
});

it("returns to sign-in when the server refuses the token", async () => {
  const { server } = await renderApp({ path: "/settings" });
  server.revokeSessions();
  await pressControl("Sync now");
  expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
});
