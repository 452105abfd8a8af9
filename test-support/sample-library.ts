import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { buildPresetCard, listPresetCards } from "@/src/domain/presets/preset-cards";
import type { PlayCard } from "@/src/types/document.types";

/** Coprime with the number of presets in practice, so consecutive cards are of different kinds. */
const PRESET_STRIDE = 397;
const CARD_INTERVAL_MILLISECONDS = 7 * 3_600_000;

/** Fully drawn cards with the ids "card-1" to "card-COUNT", each older than the one before. */
export function buildSampleCards(count: number): PlayCard[] {
  const presets = listPresetCards();
  const contents = Array.from({ length: Math.min(count, presets.length) }, (_, index) =>
    buildPresetCard(presets[(index * PRESET_STRIDE) % presets.length]!, PRESET_CATALOG),
  );
  return Array.from({ length: count }, (_, index) => {
    const time = new Date(Date.now() - 120_000 - index * CARD_INTERVAL_MILLISECONDS).toISOString();
    return {
      ...contents[index % contents.length]!,
      id: `card-${index + 1}`,
      kind: "card",
      schemaVersion: 1,
      notes: index % 3 === 0 ? `Week ${index % 12}: watch the backside end and the Peña read` : "",
      thumbnail: "",
      createdAt: time,
      updatedAt: time,
      deleted: false,
    };
  });
}
