import type { IconName } from "@/component/Icon";
import type { CollectionKind } from "@/src/domain/library/collections";

type CollectionLabels = {
  title: string;
  pluralTitle: string;
  entryNoun: string;
  icon: IconName;
  namePlaceholder: string;
  duplicateTitle: string;
  purpose: string;
};

export const COLLECTION_LABELS: Record<CollectionKind, CollectionLabels> = {
  script: {
    title: "Script",
    pluralTitle: "Scripts",
    entryNoun: "play",
    icon: "list-outline",
    namePlaceholder: "Week 1 Tuesday Team",
    duplicateTitle: "Duplicate for next week",
    purpose: "A script puts cards in practice order, each with its hash, down and distance.",
  },
  playbook: {
    title: "Playbook",
    pluralTitle: "Playbooks",
    entryNoun: "card",
    icon: "book-outline",
    namePlaceholder: "Varsity Offense",
    duplicateTitle: "Duplicate",
    purpose: "A playbook groups cards into sections, such as runs, passes and red zone.",
  },
};
