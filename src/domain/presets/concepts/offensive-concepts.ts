import type { OffensiveConcept } from "@/src/domain/presets/concepts/concept.types";
import { PASS_CONCEPTS } from "@/src/domain/presets/concepts/passes";
import { RUN_CONCEPTS } from "@/src/domain/presets/concepts/runs";
import {
  PLAY_ACTION_CONCEPTS,
  RUN_PASS_OPTIONS,
  SCREEN_CONCEPTS,
} from "@/src/domain/presets/concepts/screens-and-fakes";

export const OFFENSIVE_CONCEPTS: OffensiveConcept[] = [
  ...RUN_CONCEPTS,
  ...PASS_CONCEPTS,
  ...PLAY_ACTION_CONCEPTS,
  ...SCREEN_CONCEPTS,
  ...RUN_PASS_OPTIONS,
];

export function getOffensiveConcept(id: string | undefined): OffensiveConcept | undefined {
  return OFFENSIVE_CONCEPTS.find((concept) => concept.id === id);
}
