import { act, screen, waitFor } from "@testing-library/react-native";

import { buildCard, buildCards, buildScript } from "@/test-support/fakes/sample-documents";
import { buildRows, buildScriptOfCards, listIds } from "@/test-support/library-fixtures";
import { buildPlaybookOfCards } from "@/test-support/print-fixtures";
import {
  enterText,
  flushUpdates,
  launchApp,
  launchDuringFirstSync,
  pressControl,
  renderApp,
} from "@/test-support/render-app";

const CARDS = buildCards(5);
const SCRIPT = buildScriptOfCards(...listIds(CARDS));
const DOCUMENTS = [...CARDS, SCRIPT, buildPlaybookOfCards({ Runs: CARDS })];
const SCRIPT_PATH = "/print?scriptId=script-1";
const LAPSED_PLAN = { tier: "world", expiresInDays: -10 };

function openScript(options = {}) {
  return renderApp({ path: SCRIPT_PATH, documents: DOCUMENTS, ...options });
}

/** Prints, and returns the text of the pages, separated by "|". */
async function printAndReadText(services) {
  await pressControl("Print");
  const { html } = services.printer.printedJobs.at(-1);
  return Array.from(html.matchAll(/>([^<]+)<\/text>/g), (match) => match[1]).join("|");
}

async function printAndReadBands(services) {
  await pressControl("Wristbands", "radio");
  return printAndReadText(services);
}

describe("choosing what to print", () => {
  it("previews a playbook that is picked from the list", async () => {
    await renderApp({ path: "/print", documents: DOCUMENTS });
    await pressControl("Varsity Offense");
    expect(await screen.findByText("5 cards · 4 pages")).toBeOnTheScreen();
  });

  it("prints the cards that a search finds", async () => {
    const services = await renderApp({ path: "/print", documents: DOCUMENTS });
    await pressControl("Choose cards");
    await enterText("Search my cards", "Card 3");
    await pressControl("Select all");
    await pressControl("Preview 1 card");
    expect((await printAndReadText(services)).match(/Card \d/g)).toEqual(["Card 3"]);
  });

  it("offers a selection of cards no sheet or wristband", async () => {
    await renderApp({ path: "/print?cardIds=card-1,card-2", documents: DOCUMENTS });
    await screen.findByText("2 cards · 1 page");
    expect(screen.queryByRole("radio", { name: "Wristbands" })).toBeNull();
  });

  it("says when a script has nothing to print", async () => {
    await openScript({ documents: [buildScript()] });
    expect(await screen.findByText("Nothing to print yet")).toBeOnTheScreen();
  });

  it("says when the chosen cards have been deleted", async () => {
    await renderApp({ path: "/print?cardIds=card-1" });
    expect(await screen.findByText("These cards have been deleted.")).toBeOnTheScreen();
  });

  it("offers no card to preview while a search finds none", async () => {
    await renderApp({ path: "/print", documents: DOCUMENTS });
    await pressControl("Choose cards");
    await enterText("Search my cards", "Wishbone");
    expect(screen.getByRole("button", { name: "Preview 0 cards" })).toBeDisabled();
  });

  it("waits for the first sync before it previews a script", async () => {
    const { finishSync } = await launchDuringFirstSync(SCRIPT_PATH, DOCUMENTS);
    expect(await screen.findByLabelText("Loading")).toBeOnTheScreen();
    await finishSync();
    expect(await screen.findByText("5 cards · 2 pages")).toBeOnTheScreen();
  });

  it("says when a script does not exist", async () => {
    await openScript({ documents: [] });
    expect(await screen.findByText("We could not find that script")).toBeOnTheScreen();
  });

  it("offers Retry when the cards cannot be read", async () => {
    const services = await renderApp({ path: "/print", documents: DOCUMENTS });
    services.databases.failStatements(/json_each/);
    await pressControl("Tuesday Team");
    await screen.findByText("Could not load the cards");
    services.databases.failStatements(null);
    await pressControl("Retry");
    expect(await screen.findByText("5 cards · 2 pages")).toBeOnTheScreen();
  });

  it("warns of cards that still need drawing", async () => {
    await openScript({ documents: [...buildCards(2, { needsDrawing: true }), SCRIPT] });
    expect(await screen.findByText("2 cards still need drawing.")).toBeOnTheScreen();
  });
});

describe("preview and options", () => {
  it("lays the pages out again for one card a page", async () => {
    await openScript();
    await pressControl("1", "radio");
    expect(screen.getByText("5 cards · 5 pages")).toBeOnTheScreen();
  });

  it("enlarges a page that is tapped", async () => {
    await openScript();
    await pressControl("Page 2 of 2");
    expect(await screen.findByRole("img", { name: "Page 2 of 2" })).toBeOnTheScreen();
  });

  it("draws only the first pages of a long script", async () => {
    const cards = buildCards(200);
    await openScript({ documents: [...cards, buildScriptOfCards(...listIds(cards))] });
    expect(await screen.findAllByLabelText(/^Page \d+ of 50$/)).toHaveLength(2);
  });

  it("prints on the paper chosen before a restart", async () => {
    const services = await openScript();
    await pressControl("A4", "radio");
    await launchApp(services, SCRIPT_PATH);
    await pressControl("Print");
    expect(services.printer.printedJobs[0]).toMatchObject({
      pageWidthPoints: 842,
      pageHeightPoints: 595,
    });
  });
});

describe("printing", () => {
  it("shares a PDF named after the script, offline", async () => {
    const services = await openScript();
    act(() => services.network.setOnline(false));
    await pressControl("Share PDF");
    expect(services.printer.sharedJobs.map((job) => job.fileName)).toEqual(["Tuesday Team.pdf"]);
  });

  it("prints for a lapsed coach", async () => {
    const services = await openScript({ plan: LAPSED_PLAN });
    expect(await printAndReadText(services)).toContain("5|Card 5");
  });

  it("prints the pages on the print shortcut", async () => {
    const services = await openScript();
    await screen.findByText("5 cards · 2 pages");
    act(() => services.keyboardShortcuts.pressKey("p", { hasCommandKey: true }));
    await flushUpdates();
    expect(services.printer.printedJobs).toHaveLength(1);
  });

  it("reports a printer failure", async () => {
    const services = await openScript();
    services.printer.print = () => Promise.reject(new Error("No print service."));
    await pressControl("Print");
    expect(await screen.findByText("Could not start printing. Try again.")).toBeOnTheScreen();
  });
});

describe("wristbands", () => {
  it("stores the printed numbers in the script", async () => {
    const services = await openScript({ documents: [...CARDS.slice(3), SCRIPT] });
    await printAndReadBands(services);
    expect(services.listDeviceDocuments("script")[0].callNumbers).toEqual({
      "card:card-4": 1,
      "card:card-5": 2,
    });
  });

  it("keeps a lapsed coach's numbers after the script is reordered elsewhere", async () => {
    const services = await openScript({ plan: LAPSED_PLAN });
    await printAndReadBands(services);
    const updatedAt = new Date(services.clock.now() + 1000).toISOString();
    services.server.storeDocuments([
      { ...buildScriptOfCards(...listIds(CARDS).reverse()), updatedAt },
    ]);
    await launchApp(services, SCRIPT_PATH);
    expect(await printAndReadText(services)).toContain("1|Card 5");
    expect(await printAndReadBands(services)).toContain("1|Card 1|2|Card 2");
  });

  it("draws our call from the card of that name", async () => {
    const players = [{ ...CARDS[0].players[0], letter: "QZ" }];
    const ownCard = buildCard({ id: "own-card", name: "Cobra", players });
    const script = buildScript({ rows: buildRows(["card-1"], { ownCall: "cobra" }) });
    const services = await openScript({ documents: [CARDS[0], ownCard, script] });
    await pressControl("Wristbands", "radio");
    await pressControl("Diagrams", "radio");
    expect(await printAndReadText(services)).toContain("QZ");
  });

  it("renumbers the calls after a confirmation", async () => {
    const script = { ...SCRIPT, callNumbers: { "card:card-1": 40 } };
    const services = await openScript({ documents: [CARDS[0], script] });
    await pressControl("Wristbands", "radio");
    await pressControl("Renumber from 1");
    await pressControl("Renumber");
    await waitFor(() =>
      expect(services.listDeviceDocuments("script")[0].callNumbers).toEqual({ "card:card-1": 1 }),
    );
  });

  it("prints the coach's own size, typed with a decimal comma", async () => {
    const services = await openScript();
    await pressControl("Wristbands", "radio");
    await pressControl("Custom", "radio");
    await enterText("Width in inches", "5,25");
    await pressControl("Use this size");
    expect(await printAndReadText(services)).toContain("Each insert measures 5.25 x 2.75 in.");
  });

  it("refuses a size that does not fit the paper", async () => {
    await openScript();
    await pressControl("Wristbands", "radio");
    await pressControl("Custom", "radio");
    await enterText("Width in inches", "12");
    await pressControl("Use this size");
    expect(await screen.findByText("Enter 1.5 to 7.")).toBeOnTheScreen();
  });

  it("blocks printing while the calls do not fit", async () => {
    const cards = buildCards(120);
    await openScript({ documents: [...cards, buildScriptOfCards(...listIds(cards))] });
    await pressControl("Wristbands", "radio");
    expect(screen.getByText("The calls do not fit this band")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Print" })).toBeDisabled();
  });
});
