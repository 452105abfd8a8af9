import type { CardRequest } from "@/src/types/card.types";

export type CardStart = "offense" | "defense" | "coverage" | "special";

export type WizardStep =
  "start" | "personnel" | "formation" | "play" | "front" | "coverage" | "pressure" | "specialTeams";

/** The coach's answers in the New Card wizard. An absent `personnelId` lists every personnel. */
export type WizardChoices = Omit<CardRequest, "side"> & { start?: CardStart; personnelId?: string };

/** The parameters of one `NewCard` route: its step and the choices up to that step. */
export type WizardDraft = WizardChoices & { step: WizardStep };
