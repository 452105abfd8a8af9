import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import {
  enterText,
  launchDuringFirstSync,
  pressControl,
  renderApp,
} from "@/test-support/render-app";
import { buildCustom, buildCustoms } from "@/test-support/sample-customs";

const path = "/custom-items";
const plan = { tier: "state" } as const;

async function saveNewCustom(name: string) {
  await pressControl("Save");
  await enterText("Name", name);
  await pressControl(/^Save \w+$/);
}

describe("during the first sync", () => {
  it("shows a skeleton in place of the empty state", async () => {
    await launchDuringFirstSync(path);
    expect(await screen.findByLabelText("Loading")).toBeOnTheScreen();
    expect(screen.queryByText("No custom formations yet")).toBeNull();
  });

  it("shows the customs when they arrive", async () => {
    const { finishSync } = await launchDuringFirstSync(path, [buildCustom("formation", "Rhino")]);
    await finishSync();
    expect(await screen.findByRole("button", { name: "Rhino" })).toBeOnTheScreen();
  });
});

describe("limits", () => {
  it("counts the customs against the plan's limit", async () => {
    await renderApp({ path, plan, documents: buildCustoms("formation", 7) });
    expect(await screen.findByText("7 of 10")).toBeOnTheScreen();
  });

  it("counts the customs without a limit on the World plan", async () => {
    await renderApp({ path, documents: buildCustoms("formation", 2) });
    expect(await screen.findByText("2 formations")).toBeOnTheScreen();
  });

  it("disables New at the limit", async () => {
    await renderApp({ path, plan, documents: buildCustoms("formation", 10) });
    expect(await screen.findByText("Limit reached for your plan.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "New formation" })).toBeDisabled();
  });

  it("limits each kind separately", async () => {
    await renderApp({ path, plan, documents: buildCustoms("formation", 10) });
    await pressControl("Fronts", "radio");
    expect(screen.getByRole("button", { name: "New front" })).toBeEnabled();
  });

  it("keeps the excess customs after a downgrade", async () => {
    await renderApp({ path, plan, documents: buildCustoms("formation", 12) });
    expect(await screen.findByText("12 of 10")).toBeOnTheScreen();
    expect(screen.getAllByRole("button", { name: /^Custom \d+$/ })).toHaveLength(12);
  });

  it("allows none on the Division plan", async () => {
    await renderApp({ path, plan: { tier: "division" } });
    expect(screen.getByText("0 formations")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "New formation" })).toBeDisabled();
  });

  it("links from the limit to the plans", async () => {
    await renderApp({ path, plan: { tier: "division" } });
    await pressControl("See plans");
    expect(await screen.findByText("National")).toBeOnTheScreen();
  });

  it("opens the paywall on New when the plan has ended", async () => {
    await renderApp({ path, plan: { ...plan, expiresInDays: -10 } });
    await pressControl("New formation");
    expect(await screen.findByText("National")).toBeOnTheScreen();
  });
});

describe("creating", () => {
  it.each([
    ["Formations", "New formation", ["Trips"]],
    ["Fronts", "New front", ["Trips", "4-3 Over"]],
    ["Coverages", "New coverage", ["Trips", "4-3 Over", "Cover 2"]],
  ])("adds to the %s", async (kindLabel, buttonName, choices) => {
    await renderApp({ path, plan });
    await pressControl(kindLabel, "radio");
    await pressControl(buttonName);
    for (const choice of choices) await pressControl(choice, "radio");
    await saveNewCustom("Rhino");
    expect(await screen.findByText("1 of 10")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Rhino" })).toBeOnTheScreen();
  });

  it("offers New in a short window, which has no footer", async () => {
    const size = { width: 640, height: 360, scale: 3, fontScale: 1 };
    Dimensions.set({ window: size, screen: size });
    await renderApp({ path });
    await pressControl("New formation");
    expect(screen.getByText("Start from which formation?")).toBeOnTheScreen();
  });

  it("returns to the previous question", async () => {
    await renderApp({ path });
    await pressControl("Fronts", "radio");
    await pressControl("New front");
    await pressControl("Trips", "radio");
    await pressControl("Previous step");
    expect(screen.getByText("Draw it against which formation?")).toBeOnTheScreen();
  });

  it("stays on the list when the sheet is closed", async () => {
    await renderApp({ path });
    await pressControl("New formation");
    await pressControl("Close");
    expect(screen.getByText("No custom formations yet")).toBeOnTheScreen();
  });
});

describe("deleting", () => {
  it("enables New again at the limit", async () => {
    await renderApp({ path, plan, documents: buildCustoms("formation", 10) });
    await pressControl("Custom 1");
    await pressControl("Delete");
    expect(await screen.findByText("9 of 10")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "New formation" })).toBeEnabled();
  });

  it("is undone by Undo", async () => {
    await renderApp({ path, documents: [buildCustom("formation", "Rhino")] });
    await pressControl("Rhino");
    await pressControl("Delete");
    await pressControl("Undo");
    expect(await screen.findByRole("button", { name: "Rhino" })).toBeOnTheScreen();
  });

  it("is cancelled by Keep it", async () => {
    await renderApp({ path, plan, documents: buildCustoms("formation", 12) });
    await pressControl("Custom 1");
    await pressControl("Delete");
    await pressControl("Keep it");
    await pressControl("Back");
    expect(await screen.findByText("12 of 10")).toBeOnTheScreen();
  });

  it("asks first above the limit, where the server would refuse an Undo", async () => {
    await renderApp({ path, plan, documents: buildCustoms("formation", 12) });
    await pressControl("Custom 1");
    await pressControl("Delete");
    await pressControl("Delete formation");
    expect(await screen.findByText("11 of 10")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
  });
});
