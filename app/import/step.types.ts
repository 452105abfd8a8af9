import type { ImportDraft } from "@/app/import/import-draft";
import type { DraftResults } from "@/app/import/use-draft-results";
import type { CallContext } from "@/src/domain/play-calls/call.types";
import type { CardSummary } from "@/src/types/storage.types";

/** The props of every step. */
export type StepProps = {
  draft: ImportDraft;
  results: DraftResults;
  context: CallContext;
  cards: CardSummary[];
  onChange: (changes: Partial<ImportDraft>) => void;
};
