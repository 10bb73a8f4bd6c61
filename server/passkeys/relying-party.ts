import type { UserRow } from "@/drizzle/schema";
import type { ServerConfig } from "@/server/context";

export function getRelyingPartyId(config: ServerConfig): string {
  return new URL(config.passkeyOrigin).hostname;
}

/** iOS reports the web origin. Android reports the SHA-256 hash of the app's signing certificate instead. */
export function listExpectedOrigins(config: ServerConfig): string[] {
  const androidOrigins = config.androidCertFingerprints.map((fingerprint) => {
    const hash = Buffer.from(fingerprint.replaceAll(":", ""), "hex");
    return `android:apk-key-hash:${hash.toString("base64url")}`;
  });
  return [config.passkeyOrigin, ...androidOrigins];
}

export function getUserHandle(user: UserRow): Buffer<ArrayBuffer> {
  return Buffer.from(user.authId);
}
