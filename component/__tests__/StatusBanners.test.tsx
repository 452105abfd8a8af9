import { act, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { flushUpdates, pressControl, renderApp } from "@/test-support/render-app";

it.each([
  ["portrait", { width: 360, height: 640 }],
  ["landscape", { width: 640, height: 360 }],
])("shows one offline notice in %s", async (_orientation, size) => {
  Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });
  const { network } = await renderApp({ path: "/scripts" });
  act(() => network.setOnline(false));
  await flushUpdates();
  expect(screen.getAllByText("Offline. Changes are saved on this device.")).toHaveLength(1);
});

it.each([1, 2])("opens the paywall from an ended plan at font scale %d", async (fontScale) => {
  Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale } });
  await renderApp({ path: "/scripts", plan: { tier: "state", expiresInDays: -4 } });
  await pressControl("See plans");
  expect(await screen.findByText("Every plan has every feature")).toBeOnTheScreen();
});
