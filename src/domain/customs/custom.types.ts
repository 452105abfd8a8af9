import type { CardDrawing } from "@/src/types/card.types";
import type {
  CustomCoverage,
  CustomFormation,
  CustomFront,
  PlayCard,
} from "@/src/types/document.types";

export const CUSTOM_KINDS = ["formation", "front", "coverage"] as const;

export type CustomKind = (typeof CUSTOM_KINDS)[number];

type Content<Document> = Omit<Document, "id" | "schemaVersion" | "updatedAt" | "deleted">;

export type FormationContent = Content<CustomFormation>;
export type FrontContent = Content<CustomFront>;
export type CoverageContent = Content<CustomCoverage>;

/** A custom without the fields that the document store assigns on save. */
export type CustomContent = FormationContent | FrontContent | CoverageContent;

/** The part of a card from which a custom is made. */
export type SourceCard = CardDrawing &
  Pick<PlayCard, "side" | "flipped" | "formationId" | "frontId">;
