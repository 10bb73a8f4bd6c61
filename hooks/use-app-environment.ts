import { createContext, use } from "react";
import type { DeviceAdapters } from "@/lib/device/device-adapters";

/** What the entry point passes to `App`. */
export interface AppEnvironment {
  apiBaseUrl: string;
  adapters: DeviceAdapters;
}

export const AppEnvironmentContext = createContext<AppEnvironment | null>(null);

export function useAppEnvironment(): AppEnvironment {
  const environment = use(AppEnvironmentContext);
  if (!environment) throw new Error("useAppEnvironment requires an AppEnvironmentContext provider");
  return environment;
}

export function useDeviceAdapters(): DeviceAdapters {
  return useAppEnvironment().adapters;
}
