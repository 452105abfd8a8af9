import { createContext, type ReactElement, type ReactNode, useContext } from "react";

import type { Services } from "@/src/types/services.types";

const ServicesContext = createContext<Services | null>(null);

type ServicesProviderProps = { services: Services; children: ReactNode };

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  return <ServicesContext.Provider value={services}>{children}</ServicesContext.Provider>;
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("useServices requires a ServicesProvider ancestor.");
  return services;
}
