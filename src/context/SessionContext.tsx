import { QueryClientProvider } from "@tanstack/react-query";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useState,
} from "react";
import { useStore } from "zustand";

import { useServices } from "@/src/context/ServicesContext";
import { connectQueryCache, createQueryClient } from "@/src/services/cache/query-cache";
import type { Account } from "@/src/services/session/account";
import {
  createSessionService,
  type SessionActions,
  type SessionState,
} from "@/src/services/session/session.service";

type Session = SessionState & SessionActions;

const SessionContext = createContext<Session | null>(null);

/** Restores the stored session, and provides it and the react-query client. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [sessionService] = useState(() => createSessionService(services));
  const [queryClient] = useState(createQueryClient);
  const state = useStore(sessionService.state);
  const session = useMemo(() => ({ ...state, ...sessionService.actions }), [state, sessionService]);

  useEffect(() => {
    const disconnectCache = connectQueryCache(queryClient, sessionService.state);
    void sessionService.actions.restoreSession();
    return () => {
      disconnectCache();
      void sessionService.close();
    };
  }, [queryClient, sessionService]);

  return (
    <QueryClientProvider client={queryClient}>
      <SessionContext.Provider value={session}>{children}</SessionContext.Provider>
    </QueryClientProvider>
  );
}

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error("useSession requires a SessionProvider ancestor.");
  return session;
}

/** For components that are mounted only while a user is signed in. */
export function useAccount(): Account {
  const session = useSession();
  if (session.status !== "signedIn") {
    throw new Error(`useAccount requires status "signedIn", not "${session.status}".`);
  }
  return session.account;
}
