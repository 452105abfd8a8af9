import { act, renderHook } from "@testing-library/react-native";
import type { ReactNode } from "react";

import { ServicesProvider } from "@/src/context/ServicesContext";
import { SessionProvider, useSession } from "@/src/context/SessionContext";
import { flushPromises } from "@/test-support/fakes/fake-clock";
import { createFakeServices, type FakeServicesOptions } from "@/test-support/fakes/fake-services";

function SignedInOnly({ children }: { children: ReactNode }) {
  return useSession().status === "signedIn" ? children : null;
}

/** Runs `operation`, and then the sync and the renders that it causes. */
export function actAndFlush(operation: () => unknown) {
  return act(async () => {
    await operation();
    await flushPromises();
  });
}

export async function renderDataHook<Result>(useHook: () => Result, options?: FakeServicesOptions) {
  const services = await createFakeServices(options);
  const { result } = renderHook(useHook, {
    wrapper: ({ children }) => (
      <ServicesProvider services={services}>
        <SessionProvider>
          <SignedInOnly>{children}</SignedInOnly>
        </SessionProvider>
      </ServicesProvider>
    ),
  });
  await act(flushPromises);
  return { result, services };
}
