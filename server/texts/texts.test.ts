import { describe, expect, it } from "vitest";
import { createAccessScenario } from "@/dev/testing/create-access-scenario";
import { createSalon, createStaffBooking, readBody } from "@/dev/testing/fixtures";
import { runMinuteCron } from "@/dev/testing/jobs";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { parseBerlinTime } from "@/dev/testing/test-time";

const server = await setUpTestServer();

const PHONE_CLIENT = { name: "Iris Lund", phone: "0151 23456789" };

/** Books tomorrow 09:00 for a client with only a phone. The text becomes due tomorrow at 07:00. */
async function createPhoneBooking() {
  const salon = await createSalon(server);
  return { salon, booking: await createStaffBooking(salon, "2027-03-09 09:00", { client: PHONE_CLIENT }) };
}

async function listTextsAt({ owner, business }, berlinTime) {
  server.setNow(parseBerlinTime(berlinTime));
  return (await readBody(owner.api.get(`/businesses/${business.id}/texts`))).items;
}

describe("GET /businesses/:id/texts", () => {
  it("lists a reminder from the minute that it is due", async () => {
    const { salon, booking } = await createPhoneBooking();

    expect(await listTextsAt(salon, "2027-03-09 07:00")).toEqual([
      {
        id: expect.any(String),
        bookingId: booking.id,
        clientName: "Iris Lund",
        clientPhone: "+4915123456789",
        serviceName: "Cut",
        staffName: "Ana Silva",
        startAt: "2027-03-09T08:00:00.000Z",
      },
    ]);
  });

  it("omits a reminder that is not due yet", async () => {
    const { salon } = await createPhoneBooking();

    expect(await listTextsAt(salon, "2027-03-09 06:59")).toEqual([]);
  });

  it("keeps an overdue reminder through the reminder scan", async () => {
    const { salon, booking } = await createPhoneBooking();
    server.setNow(parseBerlinTime("2027-03-09 08:59"));

    await runMinuteCron(server);

    expect(await listTextsAt(salon, "2027-03-09 08:59")).toMatchObject([{ bookingId: booking.id }]);
  });

  it("omits a booking that has started", async () => {
    const { salon } = await createPhoneBooking();

    expect(await listTextsAt(salon, "2027-03-09 09:00")).toEqual([]);
  });

  it("omits a cancelled booking", async () => {
    const { salon, booking } = await createPhoneBooking();

    await salon.owner.api.post(`/bookings/${booking.id}/cancel`).send({ version: 1 });

    expect(await listTextsAt(salon, "2027-03-09 07:00")).toEqual([]);
  });

  it("omits a client who is reminded by email", async () => {
    const salon = await createSalon(server);
    await createStaffBooking(salon, "2027-03-09 09:00", { client: { ...PHONE_CLIENT, email: "iris@example.com" } });

    expect(await listTextsAt(salon, "2027-03-09 07:00")).toEqual([]);
  });

  it("lists the earliest booking first", async () => {
    const salon = await createSalon(server);
    const lateBooking = await createStaffBooking(salon, "2027-03-09 15:00", { client: PHONE_CLIENT });
    const earlyBooking = await createStaffBooking(salon, "2027-03-09 09:00", { client: PHONE_CLIENT });

    const texts = await listTextsAt(salon, "2027-03-09 07:00");

    expect(texts.map(({ bookingId }) => bookingId)).toEqual([earlyBooking.id, lateBooking.id]);
  });
});

describe("POST /texts/:id/sent", () => {
  it("moves the reminder from the list to the booking's sent reminders", async () => {
    const { salon, booking } = await createPhoneBooking();
    const [text] = await listTextsAt(salon, "2027-03-09 07:00");

    await salon.owner.api.post(`/texts/${text.id}/sent`);

    const detail = await readBody(salon.owner.api.get(`/bookings/${booking.id}`));
    expect(detail.reminders).toMatchObject([{ channel: "sms", status: "sent" }]);
    expect(await listTextsAt(salon, "2027-03-09 07:00")).toEqual([]);
  });

  it("accepts a repeated call", async () => {
    const { salon } = await createPhoneBooking();
    const [text] = await listTextsAt(salon, "2027-03-09 07:00");
    await salon.owner.api.post(`/texts/${text.id}/sent`);

    expect((await salon.owner.api.post(`/texts/${text.id}/sent`)).status).toBe(204);
  });

  it("refuses a reminder of another channel", async () => {
    const { api, booking } = await createAccessScenario(server, "the owner");
    const [pushReminder] = (await readBody(api.get(`/bookings/${booking.id}`))).reminders;

    expect((await api.post(`/texts/${pushReminder.id}/sent`)).status).toBe(404);
  });
});
