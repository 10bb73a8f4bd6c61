import { describe, expect, it } from "vitest";
import { createAccessScenario } from "@/dev/testing/create-access-scenario";
import { buildSeriesInput } from "@/dev/testing/series-fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";

const server = await setUpTestServer();

describe.each([
  { caller: "no token", preview: 401, create: 401, list: 401, change: 401 },
  { caller: "another client", preview: 404, create: 404, list: 404, change: 404 },
  { caller: "the booking's client", preview: 404, create: 404, list: 403, change: 403 },
  { caller: "a colleague", preview: 403, create: 403, list: 404, change: 404 },
  { caller: "the assigned staff member", preview: 200, create: 201, list: 200, change: 200 },
  { caller: "a removed staff member", preview: 404, create: 404, list: 404, change: 404 },
  { caller: "the owner", preview: 200, create: 201, list: 200, change: 200 },
  { caller: "another business's owner", preview: 404, create: 404, list: 404, change: 404 },
] as const)("series routes called by $caller", ({ caller, preview, create, list, change }) => {
  it.each([
    ["/series/preview", preview],
    ["/series", create],
  ])("POST %s returns %i", async (path, expectedStatus) => {
    const { api, salon, assignedStaffMember } = await createAccessScenario(server, caller);
    const input = buildSeriesInput(salon, "2027-03-09 14:00", { staffId: assignedStaffMember.staffId });

    const response = await api.post(path).send(input);

    expect(response.status).toBe(expectedStatus);
  });

  it(`GET /bookings/:id/series returns ${list}`, async () => {
    const { api, booking } = await createAccessScenario(server, caller);

    const response = await api.get(`/bookings/${booking.id}/series`);

    expect(response.status).toBe(list);
  });

  it(`POST /bookings/:id/move-following returns ${change}`, async () => {
    const { api, booking } = await createAccessScenario(server, caller);
    const input = { version: 1, startAt: "2027-03-10T13:00:00Z" };

    const response = await api.post(`/bookings/${booking.id}/move-following`).send(input);

    expect(response.status).toBe(change);
  });

  it(`POST /bookings/:id/reprice-following returns ${change}`, async () => {
    const { api, booking } = await createAccessScenario(server, caller);

    const response = await api.post(`/bookings/${booking.id}/reprice-following`).send({ version: 1, priceMinor: 4000 });

    expect(response.status).toBe(change);
  });

  it(`POST /bookings/:id/cancel-following returns ${change}`, async () => {
    const { api, booking } = await createAccessScenario(server, caller);

    const response = await api.post(`/bookings/${booking.id}/cancel-following`).send({ version: 1 });

    expect(response.status).toBe(change);
  });
});
