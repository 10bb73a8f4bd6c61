import { describe, expect, it } from "vitest";
import { moveBooking } from "@/dev/testing/change-booking";
import { createAccessScenario } from "@/dev/testing/create-access-scenario";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";

const server = await setUpTestServer();

describe.each([
  { caller: "no token", read: 401, complete: 401 },
  { caller: "another client", read: 404, complete: 404 },
  { caller: "the booking's client", read: 404, complete: 404 },
  { caller: "a colleague", read: 200, complete: 404 },
  { caller: "the assigned staff member", read: 200, complete: 204 },
  { caller: "a removed staff member", read: 404, complete: 404 },
  { caller: "the owner", read: 200, complete: 204 },
  { caller: "another business's owner", read: 404, complete: 404 },
] as const)("home routes called by $caller", ({ caller, read, complete }) => {
  it.each(["home", "attention?reason=unmarked"])(`GET /businesses/:id/%s returns ${read}`, async (path) => {
    const { api, salon } = await createAccessScenario(server, caller);

    const response = await api.get(`/businesses/${salon.business.id}/${path}`);

    expect(response.status).toBe(read);
  });

  it(`POST /businesses/:id/complete-bookings returns ${complete}`, async () => {
    const { api, salon, booking } = await createAccessScenario(server, caller);
    const bookings = [await moveBooking(salon.owner, booking, "2027-03-08 09:00")];

    const response = await api.post(`/businesses/${salon.business.id}/complete-bookings`).send({ bookings });

    expect(response.status).toBe(complete);
  });
});
