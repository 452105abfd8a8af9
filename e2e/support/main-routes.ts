import type { Page } from "@playwright/test";

import { createAccount, signIn } from "@/e2e/support/account";
import type { StoredDocument } from "@/src/types/document.types";
import { buildScript } from "@/test-support/fakes/sample-documents";
import { buildPlaybook, buildRows } from "@/test-support/library-fixtures";
import { buildSampleCards } from "@/test-support/sample-library";

/** `loadedText` appears once the route shows the documents of `buildMainRouteDocuments`. */
const MAIN_ROUTES = [
  { name: "cards", path: "/", loadedText: "6 cards · Synced" },
  { name: "scripts", path: "/scripts", loadedText: "Tuesday Team" },
  { name: "script", path: "/scripts/script-1", loadedText: "Guard stays tight" },
  { name: "playbook", path: "/playbooks/playbook-1", loadedText: "6 cards · 2 sections" },
  { name: "editor", path: "/cards/card-1", loadedText: "Lineup" },
  { name: "wizard", path: "/new-card", loadedText: "What are you drawing?" },
  { name: "presets", path: "/presets", loadedText: /\d{3} cards$/ },
  { name: "practice", path: "/practice?scriptId=script-1", loadedText: "Guard stays tight" },
  { name: "print", path: "/print?scriptId=script-1", loadedText: "6 cards · 2 pages" },
  { name: "import", path: "/import", loadedText: /Step 1/ },
  { name: "terminology", path: "/terminology", loadedText: "Imported words" },
  { name: "custom-items", path: "/custom-items", loadedText: "Coverages" },
  { name: "settings", path: "/settings", loadedText: "Everything is synced" },
  { name: "paywall", path: "/plans", loadedText: "National" },
];

function buildMainRouteDocuments(): StoredDocument[] {
  const cards = buildSampleCards(6);
  const cardIds = cards.map(({ id }) => id);
  const rows = buildRows(cardIds, { hash: "L", situation: "3rd & 4", notes: "Guard stays tight" });
  const playbook = buildPlaybook({ Runs: cardIds.slice(0, 2), Passes: cardIds.slice(2) });
  return [...cards, buildScript({ rows }), playbook];
}

/** Signs in to a new account, then loads each main route and calls `visitRoute` on it. */
export async function forEachMainRoute(page: Page, visitRoute: (name: string) => Promise<void>) {
  await signIn(page, await createAccount(buildMainRouteDocuments()));
  for (const { name, path, loadedText } of MAIN_ROUTES) {
    await page.goto(path);
    await page.getByText(loadedText).locator("visible=true").first().waitFor();
    await visitRoute(name);
  }
}
