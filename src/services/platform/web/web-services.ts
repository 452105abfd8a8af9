import { getDocumentAsync } from "expo-document-picker";

import { createSharedServices } from "@/src/services/platform/shared-services";
import { webKeyboardShortcuts, webMouseWheel } from "@/src/services/platform/web/web-input";
import { webPasskeys } from "@/src/services/platform/web/web-passkeys";
import { createWebPrinter } from "@/src/services/print/web-printer";
import type { FilePicker, FileSharing, Services, TokenStorage } from "@/src/types/services.types";

const CREDENTIALS_KEY = "credentials";

/** A browser reads the blob after the click returns, so its URL must outlive the click. */
const DOWNLOAD_URL_LIFETIME_MILLISECONDS = 60_000;

const tokenStorage: TokenStorage = {
  read: async () => localStorage.getItem(CREDENTIALS_KEY),
  async write(value) {
    localStorage.setItem(CREDENTIALS_KEY, value);
    // Without this grant, a browser short of space may evict changes that have not synced.
    void navigator.storage.persist();
  },
  clear: async () => localStorage.removeItem(CREDENTIALS_KEY),
};

const filePicker: FilePicker = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    const readBytes = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer());
    return { name: file.name, sizeBytes: file.size, readBytes };
  },
};

const fileSharing: FileSharing = {
  async shareFile({ name, mimeType, text }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MILLISECONDS);
  },
};

export function createWebServices({ apiUrl }: { apiUrl: string }): Services {
  return {
    ...createSharedServices(apiUrl),
    tokenStorage,
    passkeys: webPasskeys,
    printer: createWebPrinter(),
    filePicker,
    fileSharing,
    keyboardShortcuts: webKeyboardShortcuts,
    mouseWheel: webMouseWheel,
  };
}
