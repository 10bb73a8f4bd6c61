import { createHash, generateKeyPairSync, randomBytes, sign, type KeyObject } from "node:crypto";
import type {
  AuthenticationOptions,
  AuthenticationResponse,
  RegistrationOptions,
  RegistrationResponse,
} from "@/shared/schemas/passkey";

const USER_PRESENT_FLAG = 0x01;
const USER_VERIFIED_FLAG = 0x04;
const CREDENTIAL_DATA_FLAG = 0x40;

export interface AuthenticatorSettings {
  origin: string;
  aaguid: string;
  isUserVerified: boolean;
  signCount: number;
}

/** Apple Passwords, on the origin of the test servers. */
const DEFAULT_SETTINGS: AuthenticatorSettings = {
  origin: "https://dayleaf.example",
  aaguid: "fbfc3007-154e-4ecc-8c0b-6e020557d7bd",
  isUserVerified: true,
  signCount: 0,
};

/** Holds one ES256 credential and produces the WebAuthn responses that the real server verifies. */
export interface SoftwareAuthenticator {
  createAttestation(options: RegistrationOptions, overrides?: Partial<AuthenticatorSettings>): RegistrationResponse;
  createAssertion(options: AuthenticationOptions, overrides?: Partial<AuthenticatorSettings>): AuthenticationResponse;
  createSignature(authenticatorData: Uint8Array, clientData: Buffer): Buffer;
}

function computeSha256(data: string | Buffer): Buffer {
  return createHash("sha256").update(data).digest();
}

/** Encodes a CBOR byte string of 24 to 255 bytes. */
function encodeCborBytes(bytes: Buffer): Buffer {
  return Buffer.concat([Buffer.of(0x58, bytes.length), bytes]);
}

/** Encodes the COSE key `{ kty: EC2, alg: ES256, crv: P-256, x, y }`. */
function encodePublicKey(publicKey: KeyObject): Buffer {
  const { x = "", y = "" } = publicKey.export({ format: "jwk" });
  return Buffer.concat([
    Buffer.from("a501020326200121", "hex"),
    encodeCborBytes(Buffer.from(x, "base64url")),
    Buffer.from("22", "hex"),
    encodeCborBytes(Buffer.from(y, "base64url")),
  ]);
}

/** Encodes the CBOR map `{ fmt: "none", attStmt: {}, authData }`. */
function encodeAttestationObject(authenticatorData: Buffer): Buffer {
  const prefix = Buffer.from("\xa3\x63fmt\x64none\x67attStmt\xa0\x68authData", "latin1");
  return Buffer.concat([prefix, encodeCborBytes(authenticatorData)]);
}

function encodeAuthenticatorData(rpId: string, settings: AuthenticatorSettings, credentialData: Buffer[] = []): Buffer {
  let flags = USER_PRESENT_FLAG;
  if (settings.isUserVerified) flags |= USER_VERIFIED_FLAG;
  if (credentialData.length > 0) flags |= CREDENTIAL_DATA_FLAG;
  const signCount = Buffer.alloc(4);
  signCount.writeUInt32BE(settings.signCount);
  return Buffer.concat([computeSha256(rpId), Buffer.of(flags), signCount, ...credentialData]);
}

function encodeClientData(type: string, challenge: string, { origin }: AuthenticatorSettings): Buffer {
  return Buffer.from(JSON.stringify({ type, challenge, origin }));
}

export function createSoftwareAuthenticator(): SoftwareAuthenticator {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const credentialId = randomBytes(16);
  const credential = { id: credentialId.toString("base64url"), type: "public-key" } as const;
  let userHandle = "";

  function createSignature(authenticatorData: Uint8Array, clientData: Buffer): Buffer {
    return sign("sha256", Buffer.concat([authenticatorData, computeSha256(clientData)]), privateKey);
  }

  return {
    createSignature,

    createAttestation({ rp, user, challenge }, overrides) {
      const settings = { ...DEFAULT_SETTINGS, ...overrides };
      userHandle = user.id;
      const authenticatorData = encodeAuthenticatorData(rp.id, settings, [
        Buffer.from(settings.aaguid.replaceAll("-", ""), "hex"),
        Buffer.of(0, credentialId.length),
        credentialId,
        encodePublicKey(publicKey),
      ]);
      const response = {
        clientDataJSON: encodeClientData("webauthn.create", challenge, settings).toString("base64url"),
        attestationObject: encodeAttestationObject(authenticatorData).toString("base64url"),
      };
      return { ...credential, response };
    },

    createAssertion({ rpId, challenge }, overrides) {
      const settings = { ...DEFAULT_SETTINGS, ...overrides };
      const clientData = encodeClientData("webauthn.get", challenge, settings);
      const authenticatorData = encodeAuthenticatorData(rpId, settings);
      const signature = createSignature(authenticatorData, clientData);
      const response = {
        clientDataJSON: clientData.toString("base64url"),
        authenticatorData: authenticatorData.toString("base64url"),
        signature: signature.toString("base64url"),
        userHandle,
      };
      return { ...credential, response };
    },
  };
}
