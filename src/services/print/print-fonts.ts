import { BarlowCondensed_700Bold } from "@expo-google-fonts/barlow-condensed/700Bold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Asset } from "expo-asset";

import type { EmbeddedFont } from "@/src/domain/print/render-html";
import type { FontName } from "@/src/domain/scene/scene.types";

const FONT_MODULES: [FontName, number][] = [
  ["display", BarlowCondensed_700Bold],
  ["body", Inter_400Regular],
];

/** Reads the bundled fonts of a printed page. `readDataUrl` is the platform's file reader. */
export function loadPrintFonts(
  readDataUrl: (uri: string) => Promise<string>,
): Promise<EmbeddedFont[]> {
  return Promise.all(
    FONT_MODULES.map(async ([name, fontModule]) => {
      const asset = await Asset.fromModule(fontModule).downloadAsync();
      return { name, dataUrl: await readDataUrl(asset.localUri ?? asset.uri) };
    }),
  );
}
