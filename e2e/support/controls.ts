import type { Page } from "@playwright/test";

export function clickControl(page: Page, name: string, role: "button" | "radio" = "button") {
  return page.getByRole(role, { name, exact: true }).click();
}
