import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import * as SecureStore from "expo-secure-store";
import { shareAsync } from "expo-sharing";

import { createSharedServices } from "@/src/services/platform/shared-services";
import { createNativePrinter } from "@/src/services/print/native-printer";
import type {
  FilePicker,
  FileSharing,
  Passkeys,
  Services,
  TokenStorage,
} from "@/src/types/services.types";

const CREDENTIALS_KEY = "credentials";

/** A phone set up from a backup has to sign in, which gives it its own device id. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

const tokenStorage: TokenStorage = {
  read: () => SecureStore.getItemAsync(CREDENTIALS_KEY),
  write: (value) => SecureStore.setItemAsync(CREDENTIALS_KEY, value, KEYCHAIN_OPTIONS),
  clear: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY),
};

const filePicker: FilePicker = {
  async pickFile() {
    // No type filter: Android's providers report CSV files under many MIME types.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};

const fileSharing: FileSharing = {
  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};

const absentInputDevice = { subscribe: () => () => undefined };

type NativeServicesOptions = { apiUrl: string; passkeys: Passkeys };

export function createNativeServices({ apiUrl, passkeys }: NativeServicesOptions): Services {
  return {
    ...createSharedServices(apiUrl),
    tokenStorage,
    passkeys,
    printer: createNativePrinter(),
    filePicker,
    fileSharing,
    keyboardShortcuts: absentInputDevice,
    mouseWheel: absentInputDevice,
  };
}
