import { toCardContent } from "@/src/domain/card/card-content";
import { getConcept } from "@/src/domain/card/concepts";
import { createCard } from "@/src/domain/card/create-card";
import { getItemPreview } from "@/src/domain/catalog/item-preview";
import type {
  CallContext,
  CallParts,
  Meaning,
  MeaningKind,
} from "@/src/domain/play-calls/call.types";
import { drawCall } from "@/src/domain/play-calls/draw-call";
import { getMeaningName } from "@/src/domain/play-calls/meaning-names";
import { collectParts } from "@/src/domain/play-calls/parser/collect-parts";
import { resolveCall } from "@/src/domain/play-calls/parse-call";
import type { CardContent } from "@/src/types/card.types";

const KIND_LABELS: Record<MeaningKind, string> = {
  personnel: "Personnel",
  formation: "Formation",
  modifier: "Modifier",
  direction: "Direction",
  player: "Player",
  motion: "Motion",
  route: "Route",
  concept: "Play",
  drop: "Pass drop",
  front: "Front",
  coverage: "Coverage",
  card: "My card",
  versus: "Versus",
  ignored: "Ignored",
};

/** A meaning that needs a formation is shown on the first of these that it fits and changes. */
const SAMPLE_FORMATION_IDS = [
  "doubles",
  "trips",
  "i-pro",
  "trey",
  "wing-t",
  "double-wing",
  "flexbone",
];

export function describeMeaning(
  meaning: Meaning,
  context: CallContext,
): { kindLabel: string; name: string } {
  const isPressure = meaning.kind === "concept" && getConcept(meaning.id)?.side === "defense";
  return {
    kindLabel: isPressure ? "Pressure" : KIND_LABELS[meaning.kind],
    name: getMeaningName(meaning, context),
  };
}

function listSampleParts({ kind, id }: Meaning): Partial<CallParts>[] {
  const side = getConcept(id)?.side;
  if (kind === "concept" && side === "special") return [{ concepts: [{ conceptId: id }] }];
  if (kind === "concept" && side === "defense") {
    const frontIds = ["4-3-over", "nickel-over", "3-4-okie", "3-3-stack"];
    return frontIds.map((frontId) => ({ side, frontId, pressureId: id, formationId: "doubles" }));
  }
  const partsByKind: Partial<Record<MeaningKind, Partial<CallParts>>> = {
    concept: { concepts: [{ conceptId: id }] },
    modifier: { modifierIds: [id] },
    motion: { motion: { motionId: id } },
    route: { routes: [{ routeId: id, letter: "H" }] },
  };
  const parts = partsByKind[kind];
  return parts ? SAMPLE_FORMATION_IDS.map((formationId) => ({ ...parts, formationId })) : [];
}

/** A card that shows `meaning`. Undefined for one without a picture, such as a direction. */
export function drawMeaning(meaning: Meaning, context: CallContext): CardContent | undefined {
  const { kind, id } = meaning;
  if (kind === "card") {
    const card = context.aliasCards.get(id);
    return card && toCardContent(card);
  }
  if (kind === "personnel" || kind === "formation" || kind === "front" || kind === "coverage") {
    return createCard(getItemPreview(context.catalog, kind, id), context.catalog);
  }
  const emptyCall = collectParts([]);
  for (const parts of listSampleParts(meaning)) {
    const call = resolveCall({ ...emptyCall, parts: { ...emptyCall.parts, ...parts } }, context);
    const isVisible = kind !== "modifier" || call.layout.modifierIds.length > 0;
    if (isVisible && !call.needsDrawing) return drawCall(call, context);
  }
  return undefined;
}
