import { fireEvent, screen } from "@testing-library/react-native";

import { createFakeServices, startSession } from "@/test-support/fakes/fake-services";
import { buildCard, buildCards, buildScript } from "@/test-support/fakes/sample-documents";
import { buildRows, listIds } from "@/test-support/library-fixtures";
import { launchApp, pressControl, renderApp } from "@/test-support/render-app";

async function editDocument(services, kind, change) {
  const session = await startSession(services);
  const { documents, sync } = session.getAccount();
  await documents.updateDocument(kind, `${kind}-1`, (document) => ({ ...document, ...change }));
  await sync.syncNow();
  await session.close();
}

/** The phone edits a document offline, and a laptop edits it a minute later. */
async function createConflict(documents, kind, phoneChange, laptopChange) {
  const phone = await createFakeServices({ documents });
  phone.network.isOnline = false;
  await editDocument(phone, kind, phoneChange);
  await phone.clock.advance(60_000);
  await editDocument(await createFakeServices({ server: phone.server }), kind, laptopChange);
  phone.network.isOnline = true;
  return phone;
}

async function renderAfterConflict() {
  const phone = await createConflict(
    [buildCard()],
    "card",
    { name: "Phone edit" },
    { name: "Laptop edit" },
  );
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

describe("a card with one earlier version", () => {
  async function createEditedCard() {
    const services = await createFakeServices({ documents: [buildCard({ name: "First name" })] });
    await editDocument(services, "card", { name: "Second name" });
    return services;
  }

  it("shows placeholders while the history loads", async () => {
    const services = await createEditedCard();
    services.network.interceptor = () => new Promise(() => undefined);
    await launchApp(services, "/history/card-1");
    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  it("lists the version on Retry after a failure", async () => {
    const services = await createEditedCard();
    services.network.isOnline = false;
    await launchApp(services, "/history/card-1");
    services.network.isOnline = true;
    await pressControl("Retry");
    expect(await screen.findByText("First name")).toBeOnTheScreen();
  });

  it("keeps the loaded versions when the next page fails", async () => {
    const services = await createEditedCard();
    services.network.interceptor = ({ path }, forward) => {
      if (path.includes("/revisions?before")) throw new TypeError("Network request failed");
      const response = forward();
      if (!path.endsWith("/revisions")) return response;
      return { ...response, body: { ...response.body, hasMore: true } };
    };
    await launchApp(services, "/history/card-1");
    await screen.findByText("Could not load the older versions.");
    expect(screen.getByText("First name")).toBeOnTheScreen();
  });

  it("opens the paywall for a restore without a plan", async () => {
    const services = await createEditedCard();
    services.server.setPlan({ tier: "state", expiresInDays: -4 });
    await launchApp(services, "/history/card-1");
    await pressControl("Restore this version");
    expect(await screen.findByText("Every plan has every feature")).toBeOnTheScreen();
  });
});

describe("a script that was changed on two devices", () => {
  const LAPTOP_CALL_NUMBERS = { "card:card-2": 1, "card:card-1": 2 };

  async function openScript() {
    const cards = buildCards(12);
    const script = buildScript({ rows: buildRows(listIds(cards), { situation: "1st & 10" }) });
    const rows = script.rows.map((row) => (row.seq === 10 ? { ...row, ownCall: "Eagle" } : row));
    const phone = await createConflict(
      [...cards, script],
      "script",
      { rows },
      { callNumbers: LAPTOP_CALL_NUMBERS },
    );
    await launchApp(phone, "/scripts/script-1");
    return phone;
  }

  it("says so on its own screen", async () => {
    await openScript();
    expect(await screen.findByText(/“Tuesday Team” was changed on two devices/)).toBeOnTheScreen();
  });

  it("previews the rows that differ from the current version", async () => {
    await openScript();
    await pressControl("Review");
    expect(
      await screen.findByText("10. Card 10 · M · 1st & 10 · Our call: Eagle"),
    ).toBeOnTheScreen();
  });

  it("keeps the numbers of its printed wristbands when a version is restored", async () => {
    const phone = await openScript();
    await pressControl("Review");
    fireEvent.press((await screen.findAllByRole("button", { name: "Restore this version" }))[0]);
    await screen.findByText("Version restored.");
    expect(phone.listDeviceDocuments("script")[0].callNumbers).toEqual(LAPTOP_CALL_NUMBERS);
  });
});
