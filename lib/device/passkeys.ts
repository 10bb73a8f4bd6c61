import { create, get, isSupported } from "react-native-passkeys";
import type { z } from "zod";
import {
  authenticationResponseSchema,
  registrationResponseSchema,
  type AuthenticationOptions,
  type AuthenticationResponse,
  type RegistrationOptions,
  type RegistrationResponse,
} from "@/shared/schemas/passkey";

/** `duplicate` means that the password manager already holds one of the account's passkeys. */
type PromptFailure = "cancelled" | "duplicate" | "unavailable";
type PromptResult<Credential> = { status: "completed"; credential: Credential } | { status: PromptFailure };

export interface PasskeysAdapter {
  isSupported(): boolean;
  createCredential(options: RegistrationOptions): Promise<PromptResult<RegistrationResponse>>;
  getCredential(options: AuthenticationOptions): Promise<PromptResult<AuthenticationResponse>>;
}

/** The library reports the cause in `code` on iOS and in `message` on Android. WebAuthn defines it as `name`. */
function classifyError({ name, code, message }: Error & { code?: string }): PromptFailure {
  const description = `${name} ${code} ${message}`;
  if (/ERR_USER_CANCELLED|UserCancelled|NotAllowedError/.test(description)) return "cancelled";
  // On iOS the library reports a duplicate as an unknown error.
  return description.includes("InvalidStateError") ? "duplicate" : "unavailable";
}

function toPromptResult<Credential>(
  prompt: Promise<unknown>,
  credentialSchema: z.ZodType<Credential>,
): Promise<PromptResult<Credential>> {
  return prompt
    .then((result): PromptResult<Credential> => {
      if (result === null) return { status: "cancelled" };
      return { status: "completed", credential: credentialSchema.parse(result) };
    })
    .catch((error: Error) => ({ status: classifyError(error) }));
}

export const nativePasskeys: PasskeysAdapter = {
  isSupported,
  createCredential: (options) => toPromptResult(create(options), registrationResponseSchema),
  getCredential: (options) => toPromptResult(get(options), authenticationResponseSchema),
};
