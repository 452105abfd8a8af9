import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

import { findPlayer } from "@/src/domain/card/edit-player";
import { createFloodCard, createLineupCard } from "@/test-support/editor-cards";
import {
  expectEditorClosed,
  listPlayerLabels,
  renderEditor,
  saveCard,
  tapField,
} from "@/test-support/editor-driver";
import { flushUpdates, pressControl } from "@/test-support/render-app";

const X_POSITION = { x: -18, y: -1 };
const H_POSITION = { x: 14, y: -2.5 };

describe("picking", () => {
  it("gives each route in one pair of taps while the tool stays active", async () => {
    const services = await renderEditor(createLineupCard());
    await pressControl("Route", "radio");
    await tapField(X_POSITION);
    await pressControl("Dig", "radio");
    await tapField(H_POSITION);
    await pressControl("Post", "radio");
    expect((await saveCard(services)).lines).toMatchObject([
      { playerSlotId: "X", presetKey: "route:dig" },
      { playerSlotId: "H", presetKey: "route:post" },
    ]);
  });

  it("replaces the route that the player had", async () => {
    const services = await renderEditor(createFloodCard());
    await tapField(X_POSITION);
    await pressControl("Route", "radio");
    expect(screen.getByRole("radio", { name: "Dig" })).toBeChecked();
    await pressControl("Slant", "radio");
    const { lines } = await saveCard(services);
    expect(lines.filter((line) => line.playerSlotId === "X")).toMatchObject([
      { presetKey: "route:slant" },
    ]);
  });

  it("runs a route the other way", async () => {
    const services = await renderEditor(createLineupCard());
    await tapField({ x: -2, y: -5 });
    await pressControl("Route", "radio");
    await pressControl("Run it the other way");
    await pressControl("Swing", "radio");
    expect((await saveCard(services)).lines[0]?.points.at(-1)?.x).toBeGreaterThan(0);
  });

  it("offers a defender blitzes and zones", async () => {
    const card = createLineupCard({ frontId: "4-3-over" });
    const services = await renderEditor(card);
    await tapField(findPlayer(card, "WILL")!);
    await pressControl("Blitz", "radio");
    await pressControl("B Gap", "radio");
    await tapField(findPlayer(card, "FS")!);
    await pressControl("Zone", "radio");
    await pressControl("Robber", "radio");
    expect(await saveCard(services)).toMatchObject({
      lines: [
        { playerSlotId: "WILL", kind: "blitz" },
        { playerSlotId: "FS", kind: "coverage" },
      ],
      zones: [{ playerSlotId: "FS" }],
    });
  });

  it("applies a whole play", async () => {
    const services = await renderEditor(createLineupCard());
    await pressControl("Lineup");
    await pressControl("Apply play");
    await pressControl("Verticals", "radio");
    expect((await saveCard(services)).lines).toHaveLength(11);
  });
});

if (Platform.OS === "android") {
  describe("Android's Back button", () => {
    async function openRouteMenu() {
      await renderEditor(createLineupCard());
      await tapField(H_POSITION);
      await pressControl("Route", "radio");
      expect(screen.getByRole("heading", { name: "Route for H" })).toBeOnTheScreen();
    }

    async function pressBackButton() {
      act(() => DeviceEventEmitter.emit("hardwareBackPress"));
      await flushUpdates();
    }

    it("closes an open menu and stays in the editor", async () => {
      await openRouteMenu();
      await pressBackButton();
      expect(screen.queryByRole("heading", { name: "Route for H" })).toBeNull();
      expect(listPlayerLabels()).toHaveLength(11);
    });

    it("leaves the editor once the menu is closed", async () => {
      await openRouteMenu();
      await pressBackButton();
      await pressBackButton();
      expectEditorClosed();
    });
  });
}
