import { describe, expect, it } from "vitest";
import {
  buildBookingInput,
  createClientBooking,
  createEmployee,
  createSalon,
  createStaffBooking,
  createUser,
  setDailyHours,
} from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { addDaysToDate } from "@/shared/scheduling/local-date";

const server = await setUpTestServer();

/** Returns the error code, or the status of the created booking. */
async function requestBooking(user, input) {
  const { body } = await user.api.post("/bookings").send(input);
  return body.error?.code ?? body.status;
}

it("stores no client record for a booking that is refused", async () => {
  const salon = await createSalon(server);
  await createStaffBooking(salon, "2027-03-09 09:00");

  await (await createUser(server)).api.post("/bookings").send(buildBookingInput(salon, "2027-03-09 09:00")).expect(409);

  expect((await salon.owner.api.get(`/businesses/${salon.business.id}/clients`)).body.items).toEqual([]);
});

it("copies the service onto the booking and excludes the buffer from endAt", async () => {
  const booking = await createClientBooking(await createSalon(server), await createUser(server), "2027-03-09 09:00");

  expect(booking).toMatchObject({
    startAt: "2027-03-09T08:00:00.000Z",
    endAt: "2027-03-09T08:30:00.000Z",
    serviceName: "Cut",
    bufferMin: 10,
    priceMinor: 2500,
    currency: "EUR",
    clientName: "Mia Kranz",
    source: "client",
    version: 1,
  });
});

describe.each([
  { time: "2027-03-09 09:00", description: "overlapping a booking", forStaff: "slot_taken" },
  { time: "2027-03-09 09:30", description: "in a booking's buffer", forStaff: "slot_taken" },
  { time: "2027-03-09 09:45", description: "in an auto-break", forStaff: "outside_hours" },
  { time: "2027-03-09 12:00", description: "in a break", forStaff: "outside_hours" },
  { time: "2027-03-09 16:30", description: "whose buffer ends after the shift", forStaff: "outside_hours" },
  { time: "2027-03-09 14:07", description: "off the grid", forStaff: "confirmed" },
  { time: "2027-03-08 11:00", description: "inside the lead time", forStaff: "confirmed" },
  { time: "2027-03-05 11:00", description: "in the past", forStaff: "confirmed" },
  { time: "2027-06-07 11:00", description: "beyond maxAdvanceDays", forStaff: "confirmed" },
])("a time $description", ({ time, forStaff }) => {
  async function createBusySalon() {
    const salon = await createSalon(server, { leadTimeMin: 60 });
    await setDailyHours(salon.owner, {
      shift: "09:00-17:00",
      breaks: ["12:00-13:00"],
      autoBreakRule: { afterMin: 40, breakMin: 15 },
    });
    await createStaffBooking(salon, "2027-03-09 09:00");
    return salon;
  }

  it("gives a client slot_taken", async () => {
    expect(await requestBooking(await createUser(server), buildBookingInput(await createBusySalon(), time))).toBe(
      "slot_taken",
    );
  });

  it(`gives staff ${forStaff}`, async () => {
    const salon = await createBusySalon();

    expect(await requestBooking(salon.owner, buildBookingInput(salon, time, { source: "staff" }))).toBe(forStaff);
  });
});

describe("any available", () => {
  it("assigns the staff member who was added first on a tie", async () => {
    const salon = await createSalon(server);
    await createEmployee(salon);

    const booking = await createClientBooking(salon, await createUser(server), "2027-03-09 14:00", { staffId: "any" });

    expect(booking.staffName).toBe("Ana Silva");
  });

  it.each([
    ["2027-03-09 09:00", "Ben Adler"],
    ["2027-03-10 09:00", "Ana Silva"],
  ])("counts only that date: with Ana booked at %s, it assigns %s", async (otherTime, expectedName) => {
    const salon = await createSalon(server);
    await createEmployee(salon);
    await createStaffBooking(salon, otherTime);

    const booking = await createClientBooking(salon, await createUser(server), "2027-03-09 14:00", { staffId: "any" });

    expect(booking.staffName).toBe(expectedName);
  });
});

describe("a client", () => {
  it("holds at most 20 upcoming bookings with one business", async () => {
    const [salon, client] = [await createSalon(server), await createUser(server)];
    await setDailyHours(salon.owner, { shift: "09:00-17:00" });
    for (let index = 0; index < 20; index++)
      await createClientBooking(salon, client, `${addDaysToDate("2027-03-09", index)} 09:00`);

    expect(await requestBooking(client, buildBookingInput(salon, "2027-03-09 14:00"))).toBe("booking_limit_reached");
  });

  it.each([
    { source: "staff" },
    { priceMinor: 0 },
    { durationMin: 5 },
    { allowOutsideHours: true },
    { staffNote: "VIP" },
  ])("cannot send %j", async (fields) => {
    const input = buildBookingInput(await createSalon(server), "2027-03-09 09:00", fields);

    expect(await requestBooking(await createUser(server), input)).toBe("forbidden");
  });

  it("is told which contact field is invalid", async () => {
    const input = buildBookingInput(await createSalon(server), "2027-03-09 09:00", {
      contact: { name: "Mia", phone: "12" },
    });

    const response = await (await createUser(server)).api.post("/bookings").send(input);

    expect(response.body.error.details.fields).toEqual({
      "contact.phone": "Enter a full phone number, with its area code",
    });
  });
});

describe("the team", () => {
  it("books a walk-in without a client", async () => {
    const booking = await createStaffBooking(await createSalon(server), "2027-03-09 09:00");

    expect(booking).toMatchObject({ clientId: null, clientName: null, source: "staff" });
  });

  it("sets another duration and price", async () => {
    const booking = await createStaffBooking(await createSalon(server), "2027-03-09 09:00", {
      durationMin: 50,
      priceMinor: 0,
    });

    expect(booking).toMatchObject({ endAt: "2027-03-09T08:50:00.000Z", priceMinor: 0 });
  });

  it("books on whole minutes if startAt has seconds", async () => {
    const booking = await createStaffBooking(await createSalon(server), "2027-03-09 09:00", {
      startAt: "2027-03-09T08:00:59.999Z",
    });

    expect(booking).toMatchObject({ startAt: "2027-03-09T08:00:00.000Z", endAt: "2027-03-09T08:30:00.000Z" });
  });

  it("books outside hours once that is confirmed", async () => {
    const booking = await createStaffBooking(await createSalon(server), "2027-03-09 20:00", {
      allowOutsideHours: true,
    });

    expect(booking.isOutsideHours).toBe(true);
  });

  it("cannot book for a colleague without being the owner", async () => {
    const salon = await createSalon(server);
    const input = buildBookingInput(salon, "2027-03-09 09:00", { source: "staff", staffId: salon.owner.staffId });

    expect(await requestBooking(await createEmployee(salon), input)).toBe("forbidden");
  });

  it.each(["clientId", "staffId"])("cannot use a %s of another business", async (fieldName) => {
    const salon = await createSalon(server);
    const otherBooking = await createStaffBooking(await createSalon(server), "2027-03-10 09:00", {
      client: { name: "Tom Reyes" },
    });
    const input = buildBookingInput(salon, "2027-03-09 09:00", {
      source: "staff",
      [fieldName]: otherBooking[fieldName],
    });

    expect(await requestBooking(salon.owner, input)).toBe("not_found");
  });
});

describe("an Idempotency-Key", () => {
  function requestWithKey(user, input) {
    return user.api.post("/bookings").set("Idempotency-Key", "key-1").send(input);
  }

  it("gives simultaneous equal requests the same booking", async () => {
    const [salon, client] = [await createSalon(server), await createUser(server)];
    await createEmployee(salon);
    const input = buildBookingInput(salon, "2027-03-09 09:00", { staffId: "any" });

    const [first, second] = await Promise.all([requestWithKey(client, input), requestWithKey(client, input)]);

    expect(second.status).toBe(201);
    expect(second.body).toEqual(first.body);
  });

  it("with a different body returns the first booking in a conflict", async () => {
    const [salon, client] = [await createSalon(server), await createUser(server)];
    const first = await requestWithKey(client, buildBookingInput(salon, "2027-03-09 09:00"));

    const second = await requestWithKey(client, buildBookingInput(salon, "2027-03-09 11:00"));

    expect(second.body.error).toMatchObject({ code: "idempotency_conflict", details: { bookings: [first.body] } });
  });

  it("books only one of two businesses that receive it simultaneously", async () => {
    const [salons, client] = [[await createSalon(server), await createSalon(server)], await createUser(server)];

    const responses = await Promise.all(
      salons.map((salon) => requestWithKey(client, buildBookingInput(salon, "2027-03-09 09:00"))),
    );

    expect(responses.map(({ body }) => body.error?.code ?? body.status).sort()).toEqual([
      "confirmed",
      "idempotency_conflict",
    ]);
  });

  it("is separate for each user", async () => {
    const salon = await createSalon(server);
    await requestWithKey(await createUser(server), buildBookingInput(salon, "2027-03-09 09:00"));

    const response = await requestWithKey(await createUser(server), buildBookingInput(salon, "2027-03-09 11:00"));

    expect(response.body.startAt).toBe("2027-03-09T10:00:00.000Z");
  });
});
