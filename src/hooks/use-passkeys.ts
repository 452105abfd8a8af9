import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useServices } from "@/src/context/ServicesContext";
import { useAccount } from "@/src/context/SessionContext";
import type { Passkey } from "@/src/types/account.types";

function getPasskeysKey(userId: string): string[] {
  return [userId, "passkeys"];
}

export function usePasskeys(): UseQueryResult<Passkey[]> {
  const { api } = useServices();
  const { user, authorize } = useAccount();
  return useQuery({
    queryKey: getPasskeysKey(user.id),
    queryFn: () => authorize(api.listPasskeys),
  });
}

function usePasskeyMutation<Result, Variables>(
  mutationFn: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  const queryKey = getPasskeysKey(useAccount().user.id);
  return useMutation({ mutationFn, onSuccess: () => queryClient.invalidateQueries({ queryKey }) });
}

/** Takes the name under which the passkey is listed. */
export function useAddPasskey(): UseMutationResult<"added" | "cancelled", Error, string> {
  const { api, passkeys } = useServices();
  const { authorize } = useAccount();
  return usePasskeyMutation(async (name: string) => {
    const { challengeId, options } = await authorize(api.startPasskeyRegistration);
    const credential = await passkeys.createCredential(options);
    if (!credential) return "cancelled";
    await authorize((token) =>
      api.finishPasskeyRegistration(token, { challengeId, credential, name }),
    );
    return "added";
  });
}

/** Takes the passkey's id. */
export function useRemovePasskey(): UseMutationResult<void, Error, string> {
  const { api } = useServices();
  const { authorize } = useAccount();
  return usePasskeyMutation((id: string) => authorize((token) => api.deletePasskey(token, id)));
}
