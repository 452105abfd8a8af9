import { render, screen } from "@testing-library/react-native";
import { createStore } from "zustand";

import { ErrorBoundary } from "@/app/launch/ErrorBoundary";
import { TabLockGate } from "@/app/launch/TabLockGate";
import type { TabLockStatus } from "@/src/services/platform/web/tab-lock";
import { FakeCrashReporter } from "@/test-support/fakes/fake-device";
import { createFakeServices } from "@/test-support/fakes/fake-services";
import { launchApp, pressControl, renderApp } from "@/test-support/render-app";

function FailingView(): never {
  throw new Error("Render failed");
}

it("reports a render error and offers to reopen", () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  const crashReporter = new FakeCrashReporter();
  render(
    <ErrorBoundary crashReporter={crashReporter}>
      <FailingView />
    </ErrorBoundary>,
  );
  consoleError.mockRestore();
  expect(crashReporter.reports).toEqual([{ error: new Error("Render failed"), source: "render" }]);
  expect(screen.getByRole("button", { name: "Reopen Chalkdeck" })).toBeOnTheScreen();
});

it("opens the library on Retry after a storage failure", async () => {
  const services = await createFakeServices();
  jest.spyOn(services.databases, "openDatabase").mockRejectedValueOnce(new Error("Disk full"));
  await launchApp(services);
  await pressControl("Retry");
  expect(await screen.findByRole("tab", { name: "Cards" })).toBeSelected();
});

it("names no browser as a cause of a storage failure on a phone", async () => {
  const services = await createFakeServices();
  jest.spyOn(services.databases, "openDatabase").mockRejectedValueOnce(new Error("Disk full"));
  await launchApp(services);
  expect(await screen.findByText(/Check that it has free space/)).not.toHaveTextContent(/browser/);
});

it("shows a not-found screen for an unknown link", async () => {
  await renderApp({ path: "/no-such-page" });
  expect(await screen.findByText("We could not find that page")).toBeOnTheScreen();
});

it.each<[TabLockStatus, string]>([
  ["heldElsewhere", "Chalkdeck is open in another tab"],
  ["unsupported", "Chalkdeck cannot run here"],
])("explains the tab lock status %s instead of mounting the app", (status, expectedTitle) => {
  render(
    <TabLockGate tabLock={{ status: createStore(() => status), takeOver: jest.fn() }}>
      <FailingView />
    </TabLockGate>,
  );
  expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
});
