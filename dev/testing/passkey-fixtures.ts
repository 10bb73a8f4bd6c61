import type { PasskeysAdapter } from "@/lib/device/passkeys";
import type { List } from "@/shared/schemas/common";
import type { Passkey, RegistrationOptions } from "@/shared/schemas/passkey";
import { readBody, type TestUser } from "./fixtures";
import {
  createSoftwareAuthenticator,
  type AuthenticatorSettings,
  type SoftwareAuthenticator,
} from "./software-authenticator";

export function requestRegistrationOptions({ api }: Pick<TestUser, "api">): Promise<RegistrationOptions> {
  return readBody(api.post("/auth/passkey/register/options"));
}

export async function createPasskey(
  user: TestUser,
  overrides?: Partial<AuthenticatorSettings>,
): Promise<{ passkey: Passkey; authenticator: SoftwareAuthenticator }> {
  const authenticator = createSoftwareAuthenticator();
  const attestation = authenticator.createAttestation(await requestRegistrationOptions(user), overrides);
  return { passkey: await readBody(user.api.post("/auth/passkey/register").send(attestation)), authenticator };
}

export async function listPasskeys({ api }: TestUser): Promise<Passkey[]> {
  return (await readBody<List<Passkey>>(api.get("/me/passkeys"))).items;
}

/** Builds the adapter of a phone whose user confirms every passkey prompt. */
export function buildPasskeysAdapter(authenticator = createSoftwareAuthenticator()): PasskeysAdapter {
  return {
    isSupported: () => true,
    createCredential: async (options) => ({
      status: "completed",
      credential: authenticator.createAttestation(options),
    }),
    getCredential: async (options) => ({ status: "completed", credential: authenticator.createAssertion(options) }),
  };
}
