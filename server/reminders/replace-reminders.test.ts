import { and, eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { cancelBooking, moveBooking, updateBooking } from "@/dev/testing/change-booking";
import { buildEmail, createUser, readBody } from "@/dev/testing/fixtures";
import { bookAsClient, bookWithoutAccount, listReminders } from "@/dev/testing/reminder-scenarios";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { parseBerlinTime } from "@/dev/testing/test-time";
import { reminders } from "@/drizzle/schema";

const server = await setUpTestServer();

const PHONE = "0151 23456789";

describe("a new booking", () => {
  it("has pending reminders 24 h and 2 h before it", async () => {
    expect(await listReminders(await bookAsClient(server))).toEqual([
      "03-08 15:00 push pending",
      "03-09 13:00 push pending",
    ]);
  });

  it("follows the user's own offsets and channels", async () => {
    const scenario = await bookAsClient(server, { reminderOffsetsMin: [60], reminderChannels: ["push", "email"] });

    expect(await listReminders(scenario)).toEqual(["03-09 14:00 email pending", "03-09 14:00 push pending"]);
  });

  it("skips a reminder that is already past", async () => {
    const scenario = await bookAsClient(server, {}, "2027-03-08 15:00");

    expect(await listReminders(scenario)).toEqual(["03-07 15:00 push skipped", "03-08 13:00 push pending"]);
  });

  it.each([
    {
      contact: { email: buildEmail(), phone: PHONE },
      expected: ["03-08 15:00 email pending", "03-09 13:00 email pending"],
    },
    { contact: { phone: PHONE }, expected: ["03-08 15:00 sms pending"] },
    { contact: {}, expected: [] },
  ])("of a client without an account has the reminders $expected", async ({ contact, expected }) => {
    expect(await listReminders(await bookWithoutAccount(server, contact))).toEqual(expected);
  });

  it("has its SMS row at the largest offset that is still ahead", async () => {
    const scenario = await bookWithoutAccount(server, { phone: PHONE }, "2027-03-08 15:00");

    expect(await listReminders(scenario)).toEqual(["03-08 13:00 sms pending"]);
  });
});

describe("pending reminders", () => {
  it("are replaced by a move", async () => {
    const scenario = await bookAsClient(server);

    await moveBooking(scenario.client, scenario.booking, "2027-03-10 12:00");

    expect(await listReminders(scenario)).toEqual(["03-09 12:00 push pending", "03-10 10:00 push pending"]);
  });

  it("are skipped by a cancellation", async () => {
    const scenario = await bookAsClient(server);

    await cancelBooking(scenario.client, scenario.booking);

    expect(await listReminders(scenario)).toEqual(["03-08 15:00 push skipped", "03-09 13:00 push skipped"]);
  });

  it("are skipped by a no-show", async () => {
    const scenario = await bookWithoutAccount(server, { phone: PHONE });
    server.setNow(scenario.booking.startAt);

    await updateBooking(scenario.salon.owner, scenario.booking, { status: "no_show" });

    expect(await listReminders(scenario)).toEqual(["03-08 15:00 sms skipped"]);
  });

  it("follow a change of the user's settings", async () => {
    const scenario = await bookAsClient(server);

    await readBody(scenario.client.api.patch("/me").send({ reminderOffsetsMin: [30], reminderChannels: ["email"] }));

    expect(await listReminders(scenario)).toEqual(["03-09 14:30 email pending"]);
  });

  it("follow a change of the business's offsets", async () => {
    const { salon, booking } = await bookAsClient(server);

    await readBody(salon.owner.api.patch(`/businesses/${salon.business.id}`).send({ reminderOffsetsMin: [180] }));

    expect(await listReminders({ salon, booking })).toEqual(["03-09 12:00 push pending"]);
  });

  it("follow a change of the booking's client", async () => {
    const scenario = await bookAsClient(server);

    await updateBooking(scenario.salon.owner, scenario.booking, { client: { name: "Tom Reyes", phone: PHONE } });

    expect(await listReminders(scenario)).toEqual(["03-08 15:00 sms pending"]);
  });

  it("follow the account that the client is linked to", async () => {
    const user = await createUser(server, { name: "Mia Kranz" });
    const scenario = await bookWithoutAccount(server, { email: user.email });

    await readBody(user.api.put(`/me/businesses/${scenario.salon.business.id}`));

    expect(await listReminders(scenario)).toEqual(["03-08 15:00 push pending", "03-09 13:00 push pending"]);
  });

  it("survive an edit of the note while they are due", async () => {
    const scenario = await bookAsClient(server, { reminderChannels: ["push", "sms"] });
    server.setNow(parseBerlinTime("2027-03-08 15:01"));

    await updateBooking(scenario.client, scenario.booking, { note: "Running late" });

    expect(await listReminders(scenario)).toEqual([
      "03-08 15:00 push pending",
      "03-08 15:00 sms pending",
      "03-09 13:00 push pending",
    ]);
  });
});

describe("a sent SMS row", () => {
  async function bookWithSentSms() {
    const scenario = await bookWithoutAccount(server, { phone: PHONE });
    server.setNow(parseBerlinTime("2027-03-08 16:00"));
    await server.context.db
      .update(reminders)
      .set({ status: "sent" })
      .where(and(eq(reminders.bookingId, scenario.booking.id), eq(reminders.channel, "sms")));
    return scenario;
  }

  it("is not repeated after a change of offsets", async () => {
    const { salon, booking } = await bookWithSentSms();

    await readBody(salon.owner.api.patch(`/businesses/${salon.business.id}`).send({ reminderOffsetsMin: [180] }));

    expect(await listReminders({ salon, booking })).toEqual(["03-08 15:00 sms sent"]);
  });

  it("is replaced by a move", async () => {
    const scenario = await bookWithSentSms();

    await moveBooking(scenario.salon.owner, scenario.booking, "2027-03-11 12:00");

    expect(await listReminders(scenario)).toEqual(["03-10 12:00 sms pending"]);
  });
});
