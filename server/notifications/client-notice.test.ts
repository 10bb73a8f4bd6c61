import ICAL from "ical.js";
import { describe, expect, it } from "vitest";
import type { ReceivedEmail } from "@/dev/mailbox";
import { cancelBooking, moveBooking, updateBooking } from "@/dev/testing/change-booking";
import {
  buildEmail,
  createClientBooking,
  createEmployee,
  createSalon,
  createStaffBooking,
  createUser,
  deleteAccount,
  readBody,
} from "@/dev/testing/fixtures";
import { registerDevice, waitForJobs } from "@/dev/testing/jobs";
import { readEmails, readPushes, readSubjects } from "@/dev/testing/messages";
import { createSeries } from "@/dev/testing/series-fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { parseBerlinTime } from "@/dev/testing/test-time";
import type { CreateBusinessInput } from "@/shared/schemas/business";

const server = await setUpTestServer();

const CONFIRMATION_SUBJECT = "Confirmed: Cut, Tue, 9 Mar at 15:00 · Willow Studio";
const ORGANIZER = "mailto:hello@dayleaf.example";

async function bookAsClient(businessOverrides?: Partial<CreateBusinessInput>) {
  const salon = await createSalon(server, businessOverrides);
  const client = await createUser(server);
  await registerDevice(client);
  const booking = await createClientBooking(salon, client, "2027-03-09 15:00");
  await waitForJobs(server);
  return { salon, client, booking };
}

function buildClientWithoutAccount() {
  return { name: "Tom Reyes", email: buildEmail() };
}

function parseCalendarFile(email: ReceivedEmail | undefined) {
  const attachment = email?.attachments.find(({ contentType }) => contentType === "text/calendar");
  const calendar = ICAL.Component.fromString(attachment?.content ?? "");
  const events = calendar
    .getAllSubcomponents("vevent")
    .map((event) =>
      Object.fromEntries(event.getAllProperties().map((property) => [property.name, String(property.getFirstValue())])),
    );
  return { method: calendar.getFirstPropertyValue("method"), events };
}

describe.concurrent("the confirmation email", () => {
  it("states the appointment and links to it", async () => {
    const { client, booking } = await bookAsClient({ address: "Torstraße 12, Berlin" });

    const [email] = await readEmails(server, client);

    expect(email?.text.split(/\n+/)).toEqual([
      "You’re booked",
      "Hi Mia, your appointment at Willow Studio has been confirmed.",
      "Tuesday, 9 March 2027",
      "15:00 – 15:30 (Berlin time)",
      "Service: Cut",
      "With: Ana Silva",
      "Price: €25",
      "Where: Torstraße 12, Berlin",
      "Phone: +49 30 23125000",
      `View appointment: https://dayleaf.example/appointments/${booking.id}`,
      "You can reschedule or cancel in the app until 2 hours before it starts.",
      "Sent by Dayleaf for Willow Studio",
      "",
    ]);
  });

  it("directs replies to the business", async () => {
    const { client } = await bookAsClient();

    expect(await readEmails(server, client)).toMatchObject([{ replyTo: "hello@willow.example" }]);
  });

  it("has no link for a client without an account", async () => {
    const client = buildClientWithoutAccount();

    await createStaffBooking(await createSalon(server), "2027-03-09 15:00", { client });

    const [email] = await readEmails(server, client);
    expect(email?.subject).toBe(CONFIRMATION_SUBJECT);
    expect(email?.html).not.toContain("https://");
  });

  it("omits the team's note", async () => {
    const client = buildClientWithoutAccount();

    await createStaffBooking(await createSalon(server), "2027-03-09 15:00", { client, staffNote: "Always late" });

    const emails = await readEmails(server, client);
    expect(emails).toMatchObject([{ subject: CONFIRMATION_SUBJECT }]);
    expect(JSON.stringify(emails)).not.toContain("Always late");
  });
});

describe("changes", () => {
  it("emails the new and the previous time of a move", async () => {
    const { client, booking } = await bookAsClient();

    await moveBooking(client, booking, "2027-03-10 10:00");

    const [, email] = await readEmails(server, client);
    expect(email?.subject).toBe("Changed: Cut, Wed, 10 Mar at 10:00 · Willow Studio");
    expect(email?.text).toContain("Was: Tue, 9 Mar at 15:00 – 15:30\n");
  });

  it("emails the new and the previous staff member of a reassignment", async () => {
    const { salon, client, booking } = await bookAsClient();

    await updateBooking(salon.owner, booking, { staffId: (await createEmployee(salon)).staffId });

    const [, email] = await readEmails(server, client);
    expect(email?.text).toContain("Was: Tue, 9 Mar at 15:00 – 15:30, with Ana Silva\nService: Cut\nWith: Ben Adler");
  });

  it("pushes the business's change, but not the client's own", async () => {
    const { salon, client, booking } = await bookAsClient();

    await cancelBooking(salon.owner, booking);

    expect(await readPushes(server, client)).toMatchObject([
      {
        title: "Appointment cancelled · Willow Studio",
        body: "Cut with Ana Silva, Tue, 9 Mar at 15:00",
        data: { audience: "client", type: "cancelled", bookingId: booking.id },
      },
    ]);
  });

  it("pushes a move with the previous start", async () => {
    const { salon, client, booking } = await bookAsClient();

    await moveBooking(salon.owner, booking, "2027-03-10 10:00");

    expect(await readPushes(server, client)).toMatchObject([
      { body: "Cut with Ana Silva, Wed, 10 Mar at 10:00 (was Tue, 9 Mar at 15:00)" },
    ]);
  });

  it.each([
    { change: "a team note", input: { staffNote: "Prefers tea" } },
    { change: "a price", input: { priceMinor: 2000 } },
    { change: "a no-show", input: { status: "no_show" } },
    { change: "a completion", input: { status: "completed" } },
    { change: "a move without notice", input: { startAt: parseBerlinTime("2027-03-10 10:00"), notifyClient: false } },
  ] as const)("sends nothing for $change", async ({ input }) => {
    const { salon, client, booking } = await bookAsClient();
    server.setNow(booking.startAt);

    await updateBooking(salon.owner, booking, input);

    expect(await readSubjects(server, client)).toEqual([CONFIRMATION_SUBJECT]);
    expect(await readPushes(server, client)).toEqual([]);
  });

  it("sends nothing for a booking that is recorded after it ended", async () => {
    const client = buildClientWithoutAccount();

    await createStaffBooking(await createSalon(server), "2027-03-08 09:00", { client });

    expect(await readSubjects(server, client)).toEqual([]);
  });

  it("cancels for the previous client and confirms to the new one if the booking's client changes", async () => {
    const { salon, client, booking } = await bookAsClient();
    const newClient = buildClientWithoutAccount();

    await updateBooking(salon.owner, booking, { client: newClient });

    expect(await readSubjects(server, newClient)).toEqual([CONFIRMATION_SUBJECT]);
    expect(await readSubjects(server, client)).toEqual([
      "Cancelled: Cut, Tue, 9 Mar at 15:00 · Willow Studio",
      CONFIRMATION_SUBJECT,
    ]);
  });
});

describe.concurrent("the calendar file", () => {
  it("keeps one UID with a rising SEQUENCE and ends with METHOD:CANCEL", async () => {
    const { client, booking } = await bookAsClient();
    const movedBooking = await moveBooking(client, booking, "2027-03-10 10:00");
    await waitForJobs(server);
    await cancelBooking(client, movedBooking);

    const calendars = (await readEmails(server, client)).map(parseCalendarFile);

    const uid = booking.id;
    expect(calendars).toMatchObject([
      { method: "REQUEST", events: [{ uid, sequence: "0", status: "CONFIRMED", dtstart: "2027-03-09T14:00:00Z" }] },
      { method: "REQUEST", events: [{ uid, sequence: "1", status: "CONFIRMED", dtstart: "2027-03-10T09:00:00Z" }] },
      { method: "CANCEL", events: [{ uid, sequence: "2", status: "CANCELLED", dtend: "2027-03-10T09:30:00Z" }] },
    ]);
  });

  it("keeps its organizer when the business closes", async () => {
    const { salon, client } = await bookAsClient();

    await deleteAccount(salon.owner);

    expect((await readEmails(server, client)).map(parseCalendarFile)).toMatchObject([
      { method: "REQUEST", events: [{ organizer: ORGANIZER }] },
      { method: "CANCEL", events: [{ organizer: ORGANIZER }] },
    ]);
  });
});

describe.concurrent("a series", () => {
  async function bookSeries() {
    const salon = await createSalon(server);
    const client = buildClientWithoutAccount();
    const recurrence = { intervalWeeks: 1, weekdays: [2], visitCount: 2 };
    const bookings = await createSeries(salon, "2027-03-23 15:00", { client, recurrence });
    await waitForJobs(server);
    return { salon, client, bookings };
  }

  it("is confirmed in one email that lists every visit", async () => {
    const { client } = await bookSeries();

    expect(await readEmails(server, client)).toMatchObject([
      {
        subject: "Confirmed: 2 visits from Tue, 23 Mar at 15:00 · Willow Studio",
        text: expect.stringContaining("- Tue, 23 Mar at 15:00\n- Tue, 30 Mar at 15:00\n"),
      },
    ]);
  });

  it("has one calendar event per booking", async () => {
    const { client, bookings } = await bookSeries();

    const [email] = await readEmails(server, client);

    expect(parseCalendarFile(email)).toMatchObject({
      method: "PUBLISH",
      events: [
        { uid: bookings[0].id, dtstart: "2027-03-23T14:00:00Z" },
        { uid: bookings[1].id, dtstart: "2027-03-30T13:00:00Z" },
      ],
    });
  });

  it("cancels every calendar event in one email", async () => {
    const { salon, client, bookings } = await bookSeries();

    await readBody(salon.owner.api.post(`/bookings/${bookings[0].id}/cancel-following`).send({ version: 1 }));

    const cancellations = (await readEmails(server, client)).slice(1);
    expect(cancellations.map(parseCalendarFile)).toMatchObject([
      { events: bookings.map(({ id }) => ({ uid: id, sequence: "1", status: "CANCELLED" })) },
    ]);
  });
});

describe.concurrent("text that users entered", () => {
  const name = 'Zoë\'s "Cut": <b>Wash</b>; Dry, {{code}} & Co';

  it("is escaped in HTML", async () => {
    const { client } = await bookAsClient({ name });

    const [email] = await readEmails(server, client);

    expect(email?.html).toContain("Zoë&#x27;s &quot;Cut&quot;: &lt;b&gt;Wash&lt;/b&gt;; Dry, {{code}} &amp; Co");
    expect(email?.html).not.toContain("<b>");
  });

  it("adds no address to a header", async () => {
    const { client } = await bookAsClient({ name: 'Willow" <other@example.com>,\r\nBcc: other@example.com' });

    expect(await readEmails(server, client)).toMatchObject([{ to: client.email, replyTo: "hello@willow.example" }]);
  });

  it("stays one value in the calendar file", async () => {
    const { client } = await bookAsClient({ name, address: "Hof 2; links, \\n END:VEVENT" });

    const [email] = await readEmails(server, client);

    expect(parseCalendarFile(email).events).toMatchObject([
      { summary: `Cut at ${name}`, location: "Hof 2; links, \\n END:VEVENT", organizer: ORGANIZER },
    ]);
  });
});
