import type { PasskeysAdapter } from "@/lib/device/passkeys";

/** A phone without passkeys. The preview replaces it with the real library, and tests with a software authenticator. */
export const unsupportedPasskeys: PasskeysAdapter = {
  isSupported: () => false,
  createCredential: async () => ({ status: "unavailable" }),
  getCredential: async () => ({ status: "unavailable" }),
};
