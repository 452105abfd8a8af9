import { act, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Dimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/component/AppText";
import { Screen } from "@/component/Screen";
import { renderApp } from "@/test-support/render-app";

const PORTRAIT_PHONE = { width: 390, height: 844 };
const LANDSCAPE_PHONE = { width: 844, height: 390 };
const LANDSCAPE_TABLET = { width: 1180, height: 820 };

function setWindowSize(size: { width: number; height: number }) {
  Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });
}

function emitKeyboardEvent(name: "keyboardDidShow" | "keyboardDidHide") {
  return act(async () => DeviceEventEmitter.emit(name, { endCoordinates: { screenY: 180 } }));
}

beforeEach(() => {
  jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 24, right: 0, bottom: 48, left: 0 });
});

afterEach(() => emitKeyboardEvent("keyboardDidHide"));

it("keeps the floating button above the system bar beside a sidebar", async () => {
  setWindowSize(LANDSCAPE_TABLET);
  await renderApp();
  expect(await screen.findByRole("button", { name: "New Card" })).toHaveStyle({ marginBottom: 48 });
});

it("leaves the bottom inset to the tab bar", async () => {
  setWindowSize(PORTRAIT_PHONE);
  await renderApp();
  expect(await screen.findByRole("button", { name: "New Card" })).toHaveStyle({ marginBottom: 0 });
});

it.each([
  ["hides", "landscape", LANDSCAPE_PHONE, 0],
  ["keeps", "portrait", PORTRAIT_PHONE, 1],
])("%s the footer when the keyboard opens in %s", async (_verb, _orientation, size, count) => {
  setWindowSize(size);
  render(
    <Screen header={null} footer={<AppText>Footer</AppText>}>
      {null}
    </Screen>,
  );
  await emitKeyboardEvent("keyboardDidShow");
  expect(screen.queryAllByText("Footer")).toHaveLength(count);
});
