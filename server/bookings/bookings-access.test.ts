import { describe, expect, it } from "vitest";
import { createAccessScenario } from "@/dev/testing/create-access-scenario";
import { buildBookingInput } from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";

const server = await setUpTestServer();

describe.each([
  { caller: "no token", access: 401, createAsStaff: 401 },
  { caller: "another client", access: 404, createAsStaff: 403 },
  { caller: "the booking's client", access: 200, createAsStaff: 403 },
  { caller: "a colleague", access: 404, createAsStaff: 403 },
  { caller: "the assigned staff member", access: 200, createAsStaff: 201 },
  { caller: "a removed staff member", access: 404, createAsStaff: 403 },
  { caller: "the owner", access: 200, createAsStaff: 201 },
  { caller: "another business's owner", access: 404, createAsStaff: 403 },
] as const)("booking routes called by $caller", ({ caller, access, createAsStaff }) => {
  it(`GET /bookings/:id returns ${access}`, async () => {
    const { api, booking } = await createAccessScenario(server, caller);

    expect((await api.get(`/bookings/${booking.id}`)).status).toBe(access);
  });

  it(`PATCH /bookings/:id returns ${access}`, async () => {
    const { api, booking } = await createAccessScenario(server, caller);

    expect((await api.patch(`/bookings/${booking.id}`).send({ version: 1, note: "Short" })).status).toBe(access);
  });

  it(`POST /bookings/:id/cancel returns ${access}`, async () => {
    const { api, booking } = await createAccessScenario(server, caller);

    expect((await api.post(`/bookings/${booking.id}/cancel`).send({ version: 1 })).status).toBe(access);
  });

  it(`POST /bookings as staff returns ${createAsStaff}`, async () => {
    const { api, salon, booking } = await createAccessScenario(server, caller);
    const input = buildBookingInput(salon, "2027-03-09 14:00", { source: "staff", staffId: booking.staffId });

    expect((await api.post("/bookings").send(input)).status).toBe(createAsStaff);
  });
});
