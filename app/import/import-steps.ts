import type { ImportParamList } from "@/src/types/navigation.types";

export type ImportStep = keyof ImportParamList;

export const IMPORT_STEPS: ImportStep[] = [
  "Source",
  "Columns",
  "Filters",
  "Words",
  "Plays",
  "Save",
];

export const STEP_TITLES: Record<ImportStep, string> = {
  Source: "Import a script",
  Columns: "Check the columns",
  Filters: "Choose what to scout",
  Words: "Review the words",
  Plays: "Pick the plays",
  Save: "Name the script",
};
