import type { Page } from "@playwright/test";

type Route = {
  name: string;
  path: string;
  /** Appears once the route shows the documents of `buildRouteDocuments`. */
  loadedText: string | RegExp;
  /** The route reads the database or the server as it opens, so it can be loading or fail. */
  readsData?: boolean;
  needsServer?: boolean;
};

/** Every screen that a signed-in coach can open by link. */
export const ROUTES: Route[] = [
  { name: "cards", path: "/", loadedText: "6 cards", readsData: true },
  { name: "scripts", path: "/scripts", loadedText: "Tuesday Team", readsData: true },
  { name: "playbooks", path: "/playbooks", loadedText: "Varsity", readsData: true },
  { name: "settings", path: "/settings", loadedText: "Default field options" },
  { name: "script", path: "/scripts/script-1", loadedText: "3rd & 4", readsData: true },
  { name: "playbook", path: "/playbooks/playbook-1", loadedText: "Runs", readsData: true },
  { name: "editor", path: "/cards/card-1", loadedText: /^(Lineup|Locked)$/, readsData: true },
  { name: "wizard", path: "/new-card", loadedText: "What are you drawing?" },
  { name: "presets", path: "/presets", loadedText: /\d{3} cards$/ },
  { name: "deleted", path: "/recently-deleted", loadedText: "Week 1 Toss", readsData: true },
  {
    name: "practice",
    path: "/practice?scriptId=script-1",
    loadedText: "Guard stays tight",
    readsData: true,
  },
  { name: "print", path: "/print?scriptId=script-1", loadedText: "2 pages", readsData: true },
  { name: "print-sources", path: "/print", loadedText: "Varsity", readsData: true },
  { name: "import", path: "/import", loadedText: "Choose a file", readsData: true },
  { name: "terminology", path: "/terminology", loadedText: "Imported words" },
  { name: "custom-items", path: "/custom-items", loadedText: "Rhino" },
  { name: "custom-item", path: "/custom-items/tiger", loadedText: "Tiger" },
  {
    name: "custom-item-editor",
    path: "/custom-item-editor/front?itemId=tiger",
    loadedText: "Tiger",
  },
  { name: "paywall", path: "/plans", loadedText: "National" },
  {
    name: "passkeys",
    path: "/passkeys",
    loadedText: "No passkeys yet",
    readsData: true,
    needsServer: true,
  },
  {
    name: "history",
    path: "/history/card-1",
    loadedText: "No earlier versions",
    readsData: true,
    needsServer: true,
  },
];

/** Follows a link without a page load, as the browser's Forward button does. It works offline. */
export async function navigateInApp(page: Page, path: string) {
  await page.evaluate((url) => {
    history.pushState(null, "", url);
    dispatchEvent(new PopStateEvent("popstate"));
  }, path);
}

export function waitForVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).locator("visible=true").first().waitFor();
}

/** Opens each route in a signed-in page, and calls `visitRoute` once it has loaded. */
export async function forEachRoute(page: Page, visitRoute: (name: string) => Promise<void>) {
  for (const { name, path, loadedText } of ROUTES) {
    await navigateInApp(page, path);
    await waitForVisibleText(page, loadedText);
    await visitRoute(name);
  }
}
