import { z } from "zod";
import { idSchema, instantSchema } from "./common";

export const MAX_PASSKEY_COUNT = 10;

/** WebAuthn limits a credential id to 1023 bytes. */
const MAX_CREDENTIAL_ID_LENGTH = 1364;
const MAX_ENCODED_FIELD_LENGTH = 8192;

export const base64UrlSchema = z
  .string()
  .max(MAX_ENCODED_FIELD_LENGTH)
  .regex(/^[\w-]+={0,2}$/);

const credentialTypeSchema = z.literal("public-key");
const requirementSchema = z.enum(["required", "preferred", "discouraged"]);
const credentialSchema = z.object({ id: base64UrlSchema.max(MAX_CREDENTIAL_ID_LENGTH), type: credentialTypeSchema });

/** The members of WebAuthn's `PublicKeyCredentialCreationOptionsJSON` that the app passes to the system. */
export const registrationOptionsSchema = z.object({
  challenge: z.string(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ alg: z.int(), type: credentialTypeSchema })),
  timeout: z.int(),
  attestation: z.literal("none"),
  excludeCredentials: z.array(credentialSchema),
  authenticatorSelection: z.object({
    residentKey: requirementSchema,
    requireResidentKey: z.boolean(),
    userVerification: requirementSchema,
  }),
});

/** The members of WebAuthn's `PublicKeyCredentialRequestOptionsJSON` that the app passes to the system. */
export const authenticationOptionsSchema = z.object({
  challenge: z.string(),
  rpId: z.string(),
  timeout: z.int(),
  userVerification: requirementSchema,
});

/** The members of WebAuthn's `RegistrationResponseJSON` that the server verifies. */
export const registrationResponseSchema = credentialSchema.extend({
  response: z.object({ clientDataJSON: base64UrlSchema, attestationObject: base64UrlSchema }),
});

/** The members of WebAuthn's `AuthenticationResponseJSON` that the server verifies. */
export const authenticationResponseSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: base64UrlSchema,
    authenticatorData: base64UrlSchema,
    signature: base64UrlSchema,
    userHandle: base64UrlSchema,
  }),
});

export const passkeySchema = z.object({
  id: idSchema,
  /** The password manager that holds the passkey, if the server recognizes it. */
  name: z.string(),
  createdAt: instantSchema,
  lastUsedAt: instantSchema.nullable(),
});

export type RegistrationOptions = z.infer<typeof registrationOptionsSchema>;
export type AuthenticationOptions = z.infer<typeof authenticationOptionsSchema>;
export type RegistrationResponse = z.infer<typeof registrationResponseSchema>;
export type AuthenticationResponse = z.infer<typeof authenticationResponseSchema>;
export type Passkey = z.infer<typeof passkeySchema>;
