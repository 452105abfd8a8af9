import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { buildPresetCard, listPresetCards } from "@/src/domain/presets/preset-cards";
import type { PlayCard } from "@/src/types/document.types";
import { buildCard } from "@/test-support/fakes/sample-documents";
import { buildPlaybook, listIds } from "@/test-support/library-fixtures";

/** The playbook "playbook-1", with a section for each title. */
export function buildPlaybookOfCards(cardsByTitle: Record<string, PlayCard[]>) {
  const sections = Object.entries(cardsByTitle).map(([title, cards]) => [title, listIds(cards)]);
  return { ...buildPlaybook(Object.fromEntries(sections)), name: "Varsity Offense" };
}

/** Fully drawn cards, taken at even intervals from the presets. */
export function buildDrawnCards(count: number) {
  const presets = listPresetCards();
  return Array.from({ length: count }, (_, index) => {
    const preset = presets[Math.floor((index * presets.length) / count)]!;
    return buildCard({ ...buildPresetCard(preset, PRESET_CATALOG), id: `card-${index + 1}` });
  });
}
