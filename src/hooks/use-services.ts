import { createContext, use } from "react";
import type { Services } from "core/services/services";

/** The services that screens use directly. The rest are reached by thunks. */
type ScreenServices = Pick<Services, "billing" | "device" | "host" | "locale">;

export const ServicesContext = createContext<ScreenServices | null>(null);

export function useServices(): ScreenServices {
  const services = use(ServicesContext);
  if (!services) throw new Error("ServicesContext has no provider");
  return services;
}
