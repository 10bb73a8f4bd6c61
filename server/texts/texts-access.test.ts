import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { createAccessScenario } from "@/dev/testing/create-access-scenario";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { TEST_NOW } from "@/dev/testing/test-time";
import { clients, reminders } from "@/drizzle/schema";

const server = await setUpTestServer();

describe.each([
  { caller: "no token", list: 401, textCount: undefined, markSent: 401 },
  { caller: "another client", list: 404, textCount: undefined, markSent: 404 },
  { caller: "the booking's client", list: 404, textCount: undefined, markSent: 403 },
  { caller: "a colleague", list: 200, textCount: 0, markSent: 404 },
  { caller: "the assigned staff member", list: 200, textCount: 1, markSent: 204 },
  { caller: "a removed staff member", list: 404, textCount: undefined, markSent: 404 },
  { caller: "the owner", list: 200, textCount: 1, markSent: 204 },
  { caller: "another business's owner", list: 404, textCount: undefined, markSent: 404 },
] as const)("text routes called by $caller", ({ caller, list, textCount, markSent }) => {
  async function createScenarioWithDueText() {
    const { api, booking } = await createAccessScenario(server, caller);
    await server.context.db.update(clients).set({ phone: "+4915123456789" }).where(eq(clients.id, booking.clientId));
    const [reminder] = await server.context.db
      .insert(reminders)
      .values({ bookingId: booking.id, offsetMin: 1420, sendAt: new Date(TEST_NOW), channel: "sms", status: "pending" })
      .returning();
    return { api, businessId: booking.businessId, textId: reminder.id };
  }

  it(`GET /businesses/:id/texts returns ${list} with ${textCount} texts`, async () => {
    const { api, businessId } = await createScenarioWithDueText();

    const response = await api.get(`/businesses/${businessId}/texts`);

    expect([response.status, response.body.items?.length]).toEqual([list, textCount]);
  });

  it(`POST /texts/:id/sent returns ${markSent}`, async () => {
    const { api, textId } = await createScenarioWithDueText();

    expect((await api.post(`/texts/${textId}/sent`)).status).toBe(markSent);
  });
});
