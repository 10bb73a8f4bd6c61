import type { AxiosInstance } from "axios";
import type { SecureStorageAdapter } from "@/lib/device/secure-storage";

export const REFRESH_TOKEN_KEY = "dayleaf.refreshToken";
export const PERSISTED_STATE_PREFIX = "dayleaf.";

/** The extra argument of thunks and of the base query. */
export interface StoreDependencies {
  httpClient: AxiosInstance;
  secureStorage: SecureStorageAdapter;
}
