import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useServices } from "@/src/context/ServicesContext";
import { useAccount } from "@/src/context/SessionContext";
import type { PracticePosition } from "@/src/domain/practice/practice-entries";
import {
  loadPracticePosition,
  savePracticePosition,
} from "@/src/services/practice/practice-position.service";

type PracticePositionState = {
  /** `undefined` while it loads. `null` if none is stored or it cannot be read. */
  position: PracticePosition | null | undefined;
  changePosition: (position: PracticePosition) => void;
};

/** The play at which the coach last was in a script or playbook. */
export function usePracticePosition(collectionId: string): PracticePositionState {
  const { storage } = useAccount();
  const { crashReporter } = useServices();
  const [changedPosition, setChangedPosition] = useState<PracticePosition>();
  const storedQuery = useQuery({
    queryKey: ["practicePosition", collectionId],
    queryFn: () => loadPracticePosition(storage, collectionId),
    gcTime: 0,
  });

  function changePosition(position: PracticePosition): void {
    setChangedPosition(position);
    savePracticePosition(storage, collectionId, position).catch((error: unknown) =>
      crashReporter.reportError(error, "storage"),
    );
  }

  const storedPosition = storedQuery.isError ? null : storedQuery.data;
  return { position: changedPosition ?? storedPosition, changePosition };
}
