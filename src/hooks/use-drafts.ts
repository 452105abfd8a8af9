import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { useAccount } from "@/src/context/SessionContext";
import type { CardDraft, DraftService } from "@/src/services/drafts/draft.service";

export function useDraftService(): DraftService {
  return useAccount().drafts;
}

/** Every draft, most recently saved first. */
export function useDrafts(): UseQueryResult<CardDraft[]> {
  const { user, drafts } = useAccount();
  const queryClient = useQueryClient();
  useEffect(
    () => drafts.subscribe(() => queryClient.invalidateQueries({ queryKey: [user.id, "drafts"] })),
    [drafts, queryClient, user.id],
  );
  return useQuery({ queryKey: [user.id, "drafts"], queryFn: drafts.listDrafts, gcTime: 0 });
}

/** The draft of `cardId` as it was on mount, or `null`. It does not follow later writes. */
export function useDraft(cardId: string): UseQueryResult<CardDraft | null> {
  const { user, drafts } = useAccount();
  return useQuery({
    queryKey: [user.id, "draft", cardId],
    queryFn: () => drafts.loadDraft(cardId),
    gcTime: 0,
  });
}
