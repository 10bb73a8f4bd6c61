import { sql } from "drizzle-orm";
import { pino } from "pino";
import { expect, it } from "vitest";
import { buildAnonymousApi, createClientBooking, createSalon, createUser } from "@/dev/testing/fixtures";
import { getLatestSignInCode } from "@/dev/testing/get-latest-sign-in-code";
import { waitForJobs } from "@/dev/testing/jobs";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { serializeError } from "@/server/serialize-error";

const entries = [];
const logger = pino(
  { base: null, timestamp: false, serializers: { error: serializeError } },
  { write: (line) => entries.push(JSON.parse(line)) },
);
const server = await setUpTestServer({ logger });

it("logs a request under the id that its response carries", async () => {
  const { business, owner } = await createSalon(server);

  const response = await owner.api.get(`/businesses/${business.id}`);

  expect(entries.find(({ requestId }) => requestId === response.headers["x-request-id"])).toMatchObject({
    method: "GET",
    route: "/businesses/:id",
    status: 200,
  });
});

it("logs no token, code or contact data during sign-in, booking and search", async () => {
  const email = "mia.kranz@example.com";
  await buildAnonymousApi(server).post("/auth/code/request").send({ email });
  const code = getLatestSignInCode(server.mailbox.listEmails(email));
  const { body: session } = await buildAnonymousApi(server).post("/auth/code/verify").send({ email, code });
  const salon = await createSalon(server);
  await createClientBooking(salon, await createUser(server, { email, phone: "+493023125042" }), "2027-03-09 09:00");
  await salon.owner.api.get(`/businesses/${salon.business.id}/clients?query=Kranz`);
  await waitForJobs(server);

  const logText = JSON.stringify(entries);

  const secrets = [session.refreshToken, salon.owner.session.token, email, "Kranz", "23125042"];
  expect(secrets.filter((secret) => logText.includes(secret))).toEqual([]);
  expect(logText).not.toMatch(new RegExp(`\\b${code}\\b`));
});

it("reduces a database error to its code, without the values that it quotes", async () => {
  const error = await server.context.db.execute(sql`select ${"mia@example.com"}::uuid`).catch((cause) => cause);

  const serialized = serializeError(error);

  expect(serialized.cause.code).toBe("22P02");
  expect(JSON.stringify(serialized)).not.toContain("mia@example.com");
});
