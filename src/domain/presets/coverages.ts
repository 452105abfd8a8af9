export type PresetCoverage = { id: string; name: string; isCustom: false };

export const PRESET_COVERAGES: PresetCoverage[] = [
  { id: "cover-0", name: "Cover 0", isCustom: false },
  { id: "cover-1", name: "Cover 1", isCustom: false },
  { id: "cover-1-robber", name: "Cover 1 Robber", isCustom: false },
  { id: "cover-2-man", name: "Cover 2 Man", isCustom: false },
  { id: "cover-2", name: "Cover 2", isCustom: false },
  { id: "tampa-2", name: "Tampa 2", isCustom: false },
  { id: "cover-3-sky", name: "Cover 3 Sky", isCustom: false },
  { id: "cover-3-buzz", name: "Cover 3 Buzz", isCustom: false },
  { id: "cover-3-cloud", name: "Cover 3 Cloud", isCustom: false },
  { id: "cover-4", name: "Cover 4", isCustom: false },
  { id: "cover-6", name: "Cover 6", isCustom: false },
  { id: "drop-8", name: "Drop 8", isCustom: false },
];
