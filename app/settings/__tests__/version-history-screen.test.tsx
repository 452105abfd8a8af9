import { fireEvent, screen } from "@testing-library/react-native";

import { createFakeServices, startSession } from "@/test-support/fakes/fake-services";
import { buildCard } from "@/test-support/fakes/sample-documents";
import { launchApp, pressControl, renderApp } from "@/test-support/render-app";

async function renameCard(services, name) {
  const session = await startSession(services);
  const { documents, sync } = session.getAccount();
  await documents.updateDocument("card", "card-1", (card) => ({ ...card, name }));
  await sync.syncNow();
  await session.close();
}

/** The phone renames a card offline, and a laptop renames it a minute later. */
async function renderAfterConflict() {
  const phone = await createFakeServices({ documents: [buildCard()] });
  phone.network.isOnline = false;
  await renameCard(phone, "Phone edit");
  await phone.clock.advance(60_000);
  await renameCard(await createFakeServices({ server: phone.server }), "Laptop edit");
  phone.network.isOnline = true;
  await launchApp(phone);
  return phone;
}

it("tells the coach about a conflict", async () => {
  await renderAfterConflict();
  expect(await screen.findByText(/“Laptop edit” was changed on two devices/)).toBeOnTheScreen();
});

it("restores the version that lost a conflict", async () => {
  const phone = await renderAfterConflict();
  await pressControl("Review");
  await screen.findByText("Phone edit");
  fireEvent.press(screen.getAllByRole("button", { name: "Restore this version" })[0]);
  await screen.findByText("Version restored.");
  expect(phone.listDeviceDocuments("card")[0].name).toBe("Phone edit");
});

it("explains an empty history", async () => {
  await renderApp({ path: "/history/card-1", documents: [buildCard()] });
  expect(await screen.findByText("No earlier versions")).toBeOnTheScreen();
});
