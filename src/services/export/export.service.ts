import type { Account } from "@/src/services/session/account";
import type { Clock, TextFile } from "@/src/types/services.types";

/** Holds every document on the device, including deleted, pending and unreadable ones. */
export async function buildExportFile(account: Account, clock: Clock): Promise<TextFile> {
  const exportedAt = new Date(clock.now()).toISOString();
  const bodies = await account.documents.listDocumentBodies();
  // The bodies are JSON already. Parsing them would hold a large library in memory twice.
  const fields = [
    `"exportedAt":${JSON.stringify(exportedAt)}`,
    `"user":${JSON.stringify(account.user)}`,
    `"entitlement":${JSON.stringify(account.entitlements.state.getState())}`,
    `"documents":[\n${bodies.join(",\n")}\n]`,
  ];
  return {
    name: `chalkdeck-${exportedAt.slice(0, 10)}.json`,
    mimeType: "application/json",
    text: `{${fields.join(",\n")}}\n`,
  };
}
