import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { useAccount } from "@/src/context/SessionContext";
import type { Collection } from "@/src/domain/library/collections";
import {
  assignCallNumbers,
  listCallKeys,
  mergeCallNumbers,
  type CallNumbers,
} from "@/src/domain/print/band-calls";
import type { PrintSource } from "@/src/domain/print/print.types";
import { loadDeviceCallNumbers, saveCallNumbers } from "@/src/services/print/call-numbers.service";

type CallNumbersState = {
  /** Has a number for every call, whether stored already or about to be. */
  callNumbers: CallNumbers;
  /** Stores the numbers that are new. Call it before they are printed. */
  saveNumbers: () => Promise<void>;
  /** False while the calls are numbered from 1 in their current order. */
  canRenumber: boolean;
  renumberCalls: () => Promise<void>;
};

export function useCallNumbers(
  source: PrintSource,
  collection: Collection | undefined,
): CallNumbersState {
  const account = useAccount();
  const { data: deviceNumbers, refetch } = useQuery({
    queryKey: [account.user.id, "callNumbers", collection?.id],
    queryFn: () => (collection ? loadDeviceCallNumbers(account, collection) : {}),
    gcTime: 0,
  });
  const storedNumbers = collection?.callNumbers;
  const callKeys = useMemo(() => listCallKeys(source), [source]);
  const callNumbers = useMemo(
    () => assignCallNumbers(callKeys, mergeCallNumbers(storedNumbers ?? {}, deviceNumbers ?? {})),
    [callKeys, storedNumbers, deviceNumbers],
  );

  async function storeNumbers(numbers: CallNumbers): Promise<void> {
    if (!collection) return;
    await saveCallNumbers(account, collection, numbers);
    await refetch();
  }

  async function saveNumbers(): Promise<void> {
    if (callKeys.some((key) => storedNumbers?.[key] === undefined)) await storeNumbers(callNumbers);
  }

  return {
    callNumbers,
    saveNumbers,
    canRenumber: callKeys.some((key, index) => callNumbers[key] !== index + 1),
    renumberCalls: () => storeNumbers(assignCallNumbers(callKeys, {})),
  };
}
