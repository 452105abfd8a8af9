import { getConcept } from "@/src/domain/card/concepts";
import type { CallContext, Meaning } from "@/src/domain/play-calls/call.types";
import { FORMATION_MODIFIERS } from "@/src/domain/play-calls/drawing/formation-modifiers";
import { MOTIONS } from "@/src/domain/presets/motions";
import { ROUTES } from "@/src/domain/presets/routes";
import { capitalizeText } from "@/src/utils/format.util";

const NAMED_ITEMS: Record<"modifier" | "motion" | "route", Record<string, { name: string }>> = {
  modifier: FORMATION_MODIFIERS,
  motion: MOTIONS,
  route: ROUTES,
};

/** The name in the team's terminology. Empty when `id` names nothing, such as a deleted card. */
export function getMeaningName(
  { kind, id }: Meaning,
  { catalog, aliasCards }: Omit<CallContext, "lexicon">,
): string {
  switch (kind) {
    case "personnel":
    case "formation":
    case "front":
    case "coverage":
      return catalog.getDisplayName(kind, id);
    case "modifier":
    case "motion":
    case "route":
      return Object.keys(NAMED_ITEMS[kind]).includes(id) ? NAMED_ITEMS[kind][id]!.name : "";
    case "concept":
      return getConcept(id)?.name ?? "";
    case "card":
      return aliasCards.get(id)?.name ?? "";
    case "ignored":
      return "Ignored";
    default:
      return capitalizeText(id);
  }
}
