import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Dimensions } from "react-native";

import { showToast } from "@/src/stores/toast.store";
import { pressControl, renderApp } from "@/test-support/render-app";

/** Calls the `onLayout` handler of the control, or of its nearest ancestor that has one. */
async function reportHeight(role: string, name: string, height: number) {
  const control = await screen.findByRole(role, { name });
  fireEvent(control, "layout", { nativeEvent: { layout: { height } } });
}

async function showKeyboard(height: number) {
  const endCoordinates = { screenY: Dimensions.get("window").height - height, height };
  await act(async () => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates }));
}

function renderToast() {
  act(() => showToast({ message: "Saved." }));
  return screen.getByTestId("toast");
}

beforeEach(() => {
  Dimensions.set({ window: { width: 640, height: 360, scale: 2, fontScale: 1 } });
});

afterEach(() => act(async () => DeviceEventEmitter.emit("keyboardDidHide", {})));

it("stays directly above the keyboard in landscape", async () => {
  await renderApp();
  await reportHeight("button", "New Card", 56);
  await showKeyboard(200);
  expect(renderToast()).toHaveStyle({ bottom: 212 });
});

it("stays above a sticky footer that the keyboard has raised", async () => {
  Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale: 1 } });
  await renderApp({ path: "/passkeys" });
  await reportHeight("button", "Add a passkey", 74);
  await showKeyboard(200);
  expect(renderToast()).toHaveStyle({ bottom: 286 });
});

it("stays above a sticky footer in landscape", async () => {
  await renderApp({ path: "/passkeys" });
  await reportHeight("button", "Add a passkey", 56);
  expect(renderToast()).toHaveStyle({ bottom: 68 });
});

it("stays above a floating button that stands on the tab bar", async () => {
  await renderApp();
  await reportHeight("tab", "Cards", 44);
  await reportHeight("button", "New Card", 56);
  expect(renderToast()).toHaveStyle({ bottom: 128 });
});

it("ignores the controls of a covered screen", async () => {
  await renderApp();
  await reportHeight("button", "New Card", 56);
  await pressControl("Preset Cards");
  expect(renderToast()).toHaveStyle({ bottom: 12 });
});
