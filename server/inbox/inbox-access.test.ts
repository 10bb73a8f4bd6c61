import { beforeAll, describe, expect, it } from "vitest";
import { createAccessScenario } from "@/dev/testing/create-access-scenario";
import { readBody } from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { removeStaffMember } from "@/dev/testing/staff-fixtures";

const server = await setUpTestServer();

describe.each([
  { caller: "no token", list: 401, itemCount: undefined, inboxCount: undefined, markRead: 401 },
  { caller: "another client", list: 200, itemCount: 0, inboxCount: 0, markRead: 404 },
  { caller: "the booking's client", list: 200, itemCount: 0, inboxCount: 0, markRead: 404 },
  { caller: "a colleague", list: 200, itemCount: 0, inboxCount: 1, markRead: 404 },
  { caller: "the assigned staff member", list: 200, itemCount: 1, inboxCount: 1, markRead: 204 },
  { caller: "a removed staff member", list: 200, itemCount: 0, inboxCount: 0, markRead: 404 },
  { caller: "the owner", list: 200, itemCount: 1, inboxCount: 1, markRead: 404 },
  { caller: "another business's owner", list: 200, itemCount: 0, inboxCount: 1, markRead: 404 },
] as const)("inbox routes called by $caller", ({ caller, list, itemCount, inboxCount, markRead }) => {
  let api, businessId, staffItemId;

  beforeAll(async () => {
    const scenario = await createAccessScenario(server, caller);
    api = scenario.api;
    businessId = scenario.salon.business.id;
    staffItemId = (await readBody(scenario.assignedStaffMember.api.get("/inbox"))).items[0].id;
  });

  it(`GET /inbox returns ${list} with ${itemCount} items of the business`, async () => {
    const response = await api.get("/inbox").query({ businessId });

    expect([response.status, response.body.items?.length]).toEqual([list, itemCount]);
  });

  it(`GET /inbox/unread-counts returns ${list} with ${inboxCount} businesses`, async () => {
    const response = await api.get("/inbox/unread-counts");

    expect([response.status, response.body.items?.length]).toEqual([list, inboxCount]);
  });

  it(`POST /inbox/:id/read returns ${markRead} for the assigned staff member's item`, async () => {
    const response = await api.post(`/inbox/${staffItemId}/read`);

    expect(response.status).toBe(markRead);
  });

  it(`POST /inbox/read returns ${markRead} for the assigned staff member's newestItemId`, async () => {
    const response = await api.post("/inbox/read").send({ newestItemId: staffItemId });

    expect(response.status).toBe(markRead);
  });
});

it("hides the items that a staff member received before their removal", async () => {
  const { api, salon, booking } = await createAccessScenario(server, "the assigned staff member");
  await readBody(salon.owner.api.post(`/bookings/${booking.id}/cancel`).send({ version: 1 }));

  await removeStaffMember(salon, booking.staffId);

  expect(await readBody(api.get("/inbox"))).toEqual({ items: [], nextCursor: null, unreadCount: 0 });
});
