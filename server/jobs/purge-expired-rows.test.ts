import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { createUser } from "@/dev/testing/fixtures";
import { runMinuteCron } from "@/dev/testing/jobs";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { TEST_NOW } from "@/dev/testing/test-time";
import { passkeyChallenges, rateLimitCounters, sessions, signInCodes } from "@/drizzle/schema";

const server = await setUpTestServer();
const { db } = server.context;

describe("the purge", () => {
  const expiredAt = new Date(TEST_NOW);
  const validUntil = new Date(Date.parse(TEST_NOW) + 1);

  it("deletes only expired sign-in codes", async () => {
    await db.insert(signInCodes).values([
      { email: "expired@example.com", codeHash: "", expiresAt: expiredAt },
      { email: "valid@example.com", codeHash: "", expiresAt: validUntil },
    ]);

    await runMinuteCron(server);

    expect(await db.select().from(signInCodes)).toMatchObject([{ email: "valid@example.com" }]);
  });

  it("deletes only expired passkey challenges", async () => {
    await db.insert(passkeyChallenges).values([
      { challenge: "expired", expiresAt: expiredAt },
      { challenge: "valid", expiresAt: validUntil },
    ]);

    await runMinuteCron(server);

    expect(await db.select().from(passkeyChallenges)).toMatchObject([{ challenge: "valid" }]);
  });

  it("deletes only expired sessions", async () => {
    const user = await createUser(server);
    await db.insert(sessions).values({ userId: user.id, refreshTokenHash: "expired", expiresAt: expiredAt });

    await runMinuteCron(server);

    const remainingSessions = await db.select().from(sessions).where(eq(sessions.userId, user.id));
    expect(remainingSessions).toMatchObject([{ expiresAt: new Date("2027-05-07T09:20:00Z") }]);
  });

  it("deletes only expired rate limit counters", async () => {
    await db.insert(rateLimitCounters).values([
      { key: "expired", expire: 1 },
      { key: "valid", expire: Number.MAX_SAFE_INTEGER },
    ]);

    await runMinuteCron(server);

    expect(await db.select().from(rateLimitCounters)).toMatchObject([{ key: "valid" }]);
  });
});
