import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { createPastVisit } from "@/dev/testing/client-fixtures";
import {
  createClientBooking,
  createEmployee,
  createSalon,
  createStaffBooking,
  createUser,
} from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { removeStaffMember } from "@/dev/testing/staff-fixtures";
import { parseBerlinTime } from "@/dev/testing/test-time";
import { bookings } from "@/drizzle/schema";
import { runScheduleTransaction } from "@/server/schedule/run-schedule-transaction";

const server = await setUpTestServer();

/** Creates a client's booking on 2027-03-09 at 12:00, with a cutoff of 120 minutes. */
async function createNoonBooking() {
  const [salon, client] = [await createSalon(server), await createUser(server)];
  const booking = await createClientBooking(salon, client, "2027-03-09 12:00");
  return { salon, owner: salon.owner, client, booking, path: `/bookings/${booking.id}` };
}

describe("moving a booking", () => {
  it("can overlap its own previous time", async () => {
    const { client, path } = await createNoonBooking();

    const response = await client.api.patch(path).send({ version: 1, startAt: parseBerlinTime("2027-03-09 12:15") });

    expect(response.body).toMatchObject({ startAt: "2027-03-09T11:15:00.000Z", version: 2 });
  });

  it("keeps its length after the service has changed and is archived", async () => {
    const { salon, owner, client, path } = await createNoonBooking();
    await owner.api.patch(`/services/${salon.service.id}`).send({ durationMin: 90, archived: true });

    const response = await client.api.patch(path).send({ version: 1, startAt: parseBerlinTime("2027-03-10 09:00") });

    expect(response.body.endAt).toBe("2027-03-10T08:30:00.000Z");
  });

  it("drops the seconds of startAt", async () => {
    const { owner, path } = await createNoonBooking();

    const response = await owner.api.patch(path).send({ version: 1, startAt: "2027-03-09T14:00:30+01:00" });

    expect(response.body.startAt).toBe("2027-03-09T13:00:00.000Z");
  });

  it("returns slot_taken for an occupied time", async () => {
    const { salon, owner, path } = await createNoonBooking();
    const { startAt } = await createStaffBooking(salon, "2027-03-09 14:00");

    const response = await owner.api.patch(path).send({ version: 1, startAt, allowOutsideHours: true });

    expect(response.body.error.code).toBe("slot_taken");
  });

  it("lets the owner assign another staff member", async () => {
    const { salon, owner, path } = await createNoonBooking();
    const { staffId } = await createEmployee(salon);

    const response = await owner.api.patch(path).send({ version: 1, staffId });

    expect(response.body.staffName).toBe("Ben Adler");
  });

  it("accepts one of two simultaneous changes and reports the other as stale", async () => {
    const { owner, client, path } = await createNoonBooking();

    const responses = await Promise.all([
      owner.api.patch(path).send({ version: 1, startAt: parseBerlinTime("2027-03-10 09:00") }),
      client.api.patch(path).send({ version: 1, startAt: parseBerlinTime("2027-03-11 09:00") }),
    ]);

    expect(responses.map(({ body }) => body.error?.code ?? body.status).sort()).toEqual(["confirmed", "stale"]);
  });
});

describe("the cancellation cutoff", () => {
  it.each([
    ["client", "2027-03-09T10:00:00+01:00", "cancelled"],
    ["client", "2027-03-09T10:00:01+01:00", "cutoff_passed"],
    ["owner", "2027-03-09T11:59:00+01:00", "cancelled"],
  ])("answers the %s's cancellation at %s with %s", async (role, now, expectedOutcome) => {
    const scenario = await createNoonBooking();
    server.setNow(now);

    const { body } = await scenario[role].api.post(`${scenario.path}/cancel`).send({ version: 1 });

    expect(body.error?.code ?? body.status).toBe(expectedOutcome);
  });

  it("also prevents a client's move", async () => {
    const { client, path } = await createNoonBooking();
    server.setNow("2027-03-09T11:30:00+01:00");

    const response = await client.api.patch(path).send({ version: 1, startAt: parseBerlinTime("2027-03-10 09:00") });

    expect(response.body.error.code).toBe("cutoff_passed");
  });
});

describe("the status", () => {
  it.each([
    ["2027-03-09T11:59:59+01:00", "invalid_status"],
    ["2027-03-09T12:00:00+01:00", "completed"],
  ])("set to completed at %s gives %s", async (now, expectedOutcome) => {
    const { owner, path } = await createNoonBooking();
    server.setNow(now);

    const { body } = await owner.api.patch(path).send({ version: 1, status: "completed" });

    expect(body.error?.code ?? body.status).toBe(expectedOutcome);
  });

  it.each([
    [["no_show"], 1],
    [["no_show", "no_show"], 1],
    [["no_show", "confirmed"], 0],
    [["no_show", "completed"], 0],
  ])("sequence %j leaves the client's noShowCount at %i", async (statuses, expectedCount) => {
    const { owner, path } = await createNoonBooking();
    server.setNow("2027-03-09T13:00:00+01:00");

    for (const [index, status] of statuses.entries())
      await owner.api
        .patch(path)
        .send({ version: index + 1, status })
        .expect(200);

    expect((await owner.api.get(path)).body.client.noShowCount).toBe(expectedCount);
  });

  it("cannot return to confirmed once another booking has taken the time", async () => {
    const { salon, owner, path } = await createNoonBooking();
    server.setNow("2027-03-09T12:10:00+01:00");
    await owner.api.patch(path).send({ version: 1, status: "no_show" });
    await createStaffBooking(salon, "2027-03-09 12:10");

    const response = await owner.api.patch(path).send({ version: 2, status: "confirmed" });

    expect(response.body.error.code).toBe("slot_taken");
  });

  it.each([
    ["has not ended", "invalid_status", "2027-03-08 10:00"],
    ["has ended", "confirmed", "2027-03-08 09:00"],
  ])(
    "set back to confirmed for a removed staff member's booking that %s gives %s",
    async (_description, expectedOutcome, berlinTime) => {
      const salon = await createSalon(server);
      const { staffId } = await createEmployee(salon);
      const { id, version } = await createPastVisit(salon, berlinTime, { staffId, status: "no_show" });
      await removeStaffMember(salon, staffId);

      const { body } = await salon.owner.api.patch(`/bookings/${id}`).send({ version, status: "confirmed" });

      expect(body.error?.code ?? body.status).toBe(expectedOutcome);
    },
  );

  it("cannot be set by the client", async () => {
    const { client, path } = await createNoonBooking();

    expect((await client.api.patch(path).send({ version: 1, status: "completed" })).status).toBe(403);
  });

  it("cancelled is final", async () => {
    const { owner, path } = await createNoonBooking();
    await owner.api.post(`${path}/cancel`).send({ version: 1 });

    const response = await owner.api.patch(path).send({ version: 2, status: "confirmed" });

    expect(response.body.error.code).toBe("invalid_status");
  });
});

it("reports an overlap that only the exclusion constraint catches as slot_taken", async () => {
  const { salon, booking } = await createNoonBooking();
  const laterBooking = await createStaffBooking(salon, "2027-03-09 14:00");

  const uncheckedMove = runScheduleTransaction(server.context, salon.business.id, ({ db }) =>
    db
      .update(bookings)
      .set({ startAt: new Date(booking.endAt) })
      .where(eq(bookings.id, laterBooking.id)),
  );

  await expect(uncheckedMove).rejects.toMatchObject({ status: 409, code: "slot_taken" });
});
