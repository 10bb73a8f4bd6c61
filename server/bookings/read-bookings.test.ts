import { describe, expect, it } from "vitest";
import { createPastVisit } from "@/dev/testing/client-fixtures";
import { createClientBooking, createSalon, createStaffBooking, createUser } from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { parseBerlinTime } from "@/dev/testing/test-time";
import { addDaysToDate } from "@/shared/scheduling/local-date";
import { bookingDetailSchema } from "@/shared/schemas/booking";

const server = await setUpTestServer();

describe("GET /bookings/:id", () => {
  it("lists each change with its actor, oldest first", async () => {
    const [salon, client] = [await createSalon(server), await createUser(server)];
    const { id } = await createClientBooking(salon, client, "2027-03-09 09:00");
    await salon.owner.api.patch(`/bookings/${id}`).send({ version: 1, startAt: parseBerlinTime("2027-03-09 11:00") });
    await client.api.post(`/bookings/${id}/cancel`).send({ version: 2 });

    const response = await salon.owner.api.get(`/bookings/${id}`);

    expect(response.body.events).toMatchObject([
      { type: "created", actorName: "Mia Kranz", before: null },
      {
        type: "changed",
        actorName: "Ana Silva",
        before: { startAt: "2027-03-09T08:00:00.000Z" },
        after: { startAt: "2027-03-09T10:00:00.000Z" },
      },
      { type: "cancelled", actorName: "Mia Kranz", after: { status: "cancelled" } },
    ]);
  });

  it("matches the response schema for a booking that ends after the last supported year", async () => {
    const salon = await createSalon(server);
    const { id } = await createStaffBooking(salon, "2100-01-01 00:45", { allowOutsideHours: true });

    const response = await salon.owner.api.get(`/bookings/${id}`);

    expect(bookingDetailSchema.parse(response.body).endAt).toBe("2100-01-01T00:15:00.000Z");
  });

  it("takes a past booking that nobody has marked as the client's last visit", async () => {
    const salon = await createSalon(server);
    const { id, clientId } = await createStaffBooking(salon, "2027-03-09 09:00", { client: { name: "Tom Reyes" } });
    await createPastVisit(salon, "2027-03-01 09:00", { clientId });
    await createStaffBooking(salon, "2027-03-04 09:00", { clientId });

    const response = await salon.owner.api.get(`/bookings/${id}`);

    expect(response.body.client.lastVisitAt).toBe("2027-03-04T08:00:00.000Z");
  });

  it("keeps names and notes out of the event snapshots", async () => {
    const salon = await createSalon(server);
    const { id } = await createStaffBooking(salon, "2027-03-09 09:00", {
      client: { name: "Tom Reyes" },
      note: "Short",
    });

    const [event] = (await salon.owner.api.get(`/bookings/${id}`)).body.events;

    expect(Object.keys(event.after).sort()).toEqual([
      "endAt",
      "priceMinor",
      "serviceId",
      "staffId",
      "startAt",
      "status",
    ]);
  });
});

it.each([
  ["GET /bookings/:id", (api, id) => api.get(`/bookings/${id}`)],
  ["GET /me/bookings", (api) => api.get("/me/bookings")],
  ["PATCH /bookings/:id", (api, id) => api.patch(`/bookings/${id}`).send({ version: 2, note: "Running late" })],
  ["POST /bookings/:id/cancel", (api, id) => api.post(`/bookings/${id}/cancel`).send({ version: 2 })],
])("%s does not send the team's note to the client", async (_route, sendRequest) => {
  const [salon, client] = [await createSalon(server), await createUser(server)];
  const { id } = await createClientBooking(salon, client, "2027-03-09 09:00");
  await salon.owner.api.patch(`/bookings/${id}`).send({ version: 1, staffNote: "Pays late" });

  const response = await sendRequest(client.api, id).expect(200);

  expect(response.text).not.toContain("Pays late");
});

describe("GET /me/bookings", () => {
  async function listDates(client, query) {
    const { items, nextCursor } = (await client.api.get("/me/bookings").query(query)).body;
    return { dates: items.map(({ startAt }) => startAt.slice(0, 10)), nextCursor };
  }

  it("lists only the caller's upcoming bookings, across businesses, earliest first", async () => {
    const [salon, clinic, client] = [await createSalon(server), await createSalon(server), await createUser(server)];
    await createClientBooking(salon, client, "2027-03-11 09:00");
    await createClientBooking(clinic, client, "2027-03-09 09:00");
    await createClientBooking(salon, await createUser(server), "2027-03-10 09:00");

    expect((await listDates(client, {})).dates).toEqual(["2027-03-09", "2027-03-11"]);
  });

  it("treats empty query parameters as absent", async () => {
    const [salon, client] = [await createSalon(server), await createUser(server)];
    await createClientBooking(salon, client, "2027-03-09 09:00");

    expect((await listDates(client, { period: "", cursor: "" })).dates).toEqual(["2027-03-09"]);
  });

  it("lists ended and cancelled bookings as past, latest first", async () => {
    const [salon, client] = [await createSalon(server), await createUser(server)];
    await createClientBooking(salon, client, "2027-03-09 09:00");
    await createClientBooking(salon, client, "2027-03-11 09:00");
    const { id } = await createClientBooking(salon, client, "2027-03-12 09:00");
    await client.api.post(`/bookings/${id}/cancel`).send({ version: 1 });
    server.setNow("2027-03-10T12:00:00Z");

    expect((await listDates(client, { period: "past" })).dates).toEqual(["2027-03-12", "2027-03-09"]);
  });

  it("continues after the first 50 bookings with the cursor", async () => {
    const [salon, client] = [await createSalon(server), await createUser(server)];
    const { clientId } = await createClientBooking(salon, client, "2027-03-09 09:00");
    for (let index = 0; index < 52; index++) {
      await createStaffBooking(salon, `${addDaysToDate("2027-01-01", index)} 09:00`, {
        clientId,
        allowOutsideHours: true,
        notifyClient: false,
      });
    }
    const { nextCursor } = await listDates(client, { period: "past" });

    expect(await listDates(client, { period: "past", cursor: nextCursor })).toEqual({
      dates: ["2027-01-02", "2027-01-01"],
      nextCursor: null,
    });
  });
});
