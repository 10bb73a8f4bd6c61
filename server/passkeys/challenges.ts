import { millisecondsInMinute } from "date-fns/constants";
import { and, eq, gt, isNull } from "drizzle-orm";
import { z } from "zod";
import { passkeyChallenges } from "@/drizzle/schema";
import type { ServerContext } from "@/server/context";
import { parseJson } from "@/shared/input/parse-json";
import { base64UrlSchema } from "@/shared/schemas/passkey";

export const CHALLENGE_LIFETIME_MS = 5 * millisecondsInMinute;

const clientDataSchema = z.object({ challenge: base64UrlSchema });

/** `userId` is null for a sign-in challenge. */
export async function storeChallenge(
  { db, clock }: ServerContext,
  challenge: string,
  userId: string | null,
): Promise<void> {
  const expiresAt = new Date(clock.getNow().getTime() + CHALLENGE_LIFETIME_MS);
  await db.insert(passkeyChallenges).values({ challenge, userId, expiresAt });
}

/** Deletes and returns the challenge in `clientDataJSON`, unless it is used, expired or not issued to `userId`. */
export async function consumeChallenge(
  { db, clock }: ServerContext,
  clientDataJSON: string,
  userId: string | null,
): Promise<string | undefined> {
  const clientData = parseJson(Buffer.from(clientDataJSON, "base64url").toString(), clientDataSchema);
  if (!clientData) return undefined;
  const [row] = await db
    .delete(passkeyChallenges)
    .where(
      and(
        eq(passkeyChallenges.challenge, clientData.challenge),
        userId ? eq(passkeyChallenges.userId, userId) : isNull(passkeyChallenges.userId),
        gt(passkeyChallenges.expiresAt, clock.getNow()),
      ),
    )
    .returning();
  return row?.challenge;
}
