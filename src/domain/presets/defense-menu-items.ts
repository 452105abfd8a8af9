import type { MenuItem } from "@/src/domain/plays/menu-items";
import { DEEP_ZONES, UNDER_ZONES, type ZoneDefinition } from "@/src/domain/presets/zones";

export type DefenseMenu = "zone" | "man" | "blitz" | "stunt";

export const STUNTS = {
  "slant-in": { name: "Slant In", group: "One man" },
  "slant-out": { name: "Slant Out", group: "One man" },
  "long-stick": { name: "Long Stick", group: "One man" },
  tex: { name: "TEX", group: "With a teammate" },
  et: { name: "ET", group: "With a teammate" },
  loop: { name: "Loop", group: "With a teammate" },
  cross: { name: "Cross", group: "With a teammate" },
  pinch: { name: "Pinch", group: "Whole line" },
};

export type StuntId = keyof typeof STUNTS;

function listZoneItems(zones: Record<string, ZoneDefinition>, group: string): MenuItem[] {
  return Object.entries(zones).map(([id, { name }]) => ({ presetKey: `zone:${id}`, name, group }));
}

export const DEFENSE_MENU_ITEMS: Record<DefenseMenu, MenuItem[]> = {
  zone: [...listZoneItems(DEEP_ZONES, "Deep"), ...listZoneItems(UNDER_ZONES, "Under")],
  man: [
    { presetKey: "man:match", name: "Nearest Man", group: "Man" },
    { presetKey: "man:1", name: "Man on #1", group: "Man" },
    { presetKey: "man:2", name: "Man on #2", group: "Man" },
    { presetKey: "man:3", name: "Man on #3", group: "Man" },
    { presetKey: "man:4", name: "Man on #4", group: "Man" },
    { presetKey: "man:back", name: "Man on Back", group: "Man" },
  ],
  blitz: [
    { presetKey: "rush:a", name: "A Gap", group: "His side" },
    { presetKey: "rush:b", name: "B Gap", group: "His side" },
    { presetKey: "rush:c", name: "C Gap", group: "His side" },
    { presetKey: "rush:edge", name: "Edge / Contain", group: "His side" },
    { presetKey: "rush:far-a", name: "Far A Gap", group: "Across" },
    { presetKey: "rush:far-b", name: "Far B Gap", group: "Across" },
  ],
  stunt: Object.entries(STUNTS).map(([id, stunt]) => ({ presetKey: `stunt:${id}`, ...stunt })),
};
