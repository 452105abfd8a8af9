import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useServices } from "@/src/context/ServicesContext";
import { useAccount } from "@/src/context/SessionContext";
import { buildExportFile } from "@/src/services/export/export.service";

/** Shares or downloads all of the account's documents as one JSON file. */
export function useExportData(): UseMutationResult<void, Error, void> {
  const { clock, fileSharing } = useServices();
  const account = useAccount();
  return useMutation({
    mutationFn: async () => fileSharing.shareFile(await buildExportFile(account, clock)),
  });
}
