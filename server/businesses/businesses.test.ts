import { describe, expect, it } from "vitest";
import {
  buildBusinessInput,
  createBusiness,
  createEmployee,
  createSalon,
  createStaffBooking,
  createUser,
} from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { DEFAULT_RATE_LIMITS } from "@/server/http/rate-limits";

const server = await setUpTestServer({ rateLimits: DEFAULT_RATE_LIMITS });

describe("POST /businesses", () => {
  it("assigns a booking code without 0, O, 1, I or L", async () => {
    const { business } = await createBusiness(server);

    expect(business.bookingCode).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
  });

  it("applies the default advance limit and reminder offsets", async () => {
    const { business } = await createBusiness(server);

    expect(business).toMatchObject({ maxAdvanceDays: 90, reminderOffsetsMin: [1440, 120] });
  });

  it("stores the phone number in E.164 format", async () => {
    const { business } = await createBusiness(server, { country: "GB", phone: "020 7946 0123" });

    expect(business.phone).toBe("+442079460123");
  });

  it("makes the owner a bookable staff member", async () => {
    const { business, owner } = await createBusiness(server);

    const response = await owner.api.get(`/businesses/${business.id}/staff`);

    expect(response.body.items).toMatchObject([
      { name: "Ana Silva", role: "owner", bookable: true, inviteStatus: "accepted" },
    ]);
  });

  it("is limited to 10 an hour for one user", async () => {
    const { api } = await createUser(server);
    await Promise.all(Array.from({ length: 10 }, () => api.post("/businesses").send(buildBusinessInput()).expect(201)));

    const response = await api.post("/businesses").send(buildBusinessInput());

    expect(response.body.error.code).toBe("rate_limited");
  });

  it.each([
    ["Asia/Kolkata", "Asia/Kolkata"],
    ["Asia/Calcutta", "Asia/Kolkata"],
    ["europe/berlin", "Europe/Berlin"],
    ["GMT", "UTC"],
  ])("stores the time zone %s as %s", async (timeZone, expectedTimeZone) => {
    const { business } = await createBusiness(server, { timeZone });

    expect(business.timeZone).toBe(expectedTimeZone);
  });

  it.each([
    ["name", ""],
    ["name", "Willow\0Studio"],
    ["category", "bakery"],
    ["timeZone", "Mars/Olympus"],
    ["timeZone", "+01:00"],
    ["country", "XX"],
    ["currency", "ABC"],
    ["phone", "12"],
    ["email", "willow.example"],
    ["slotStepMin", 20],
    ["leadTimeMin", -1],
    ["maxAdvanceDays", 731],
  ])("names the field when %s is %j", async (fieldName, value) => {
    const user = await createUser(server);

    const response = await user.api.post("/businesses").send(buildBusinessInput({ [fieldName]: value }));

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.error.details.fields)).toEqual([fieldName]);
  });
});

describe("PATCH /businesses/:id", () => {
  it("keeps the fields that the request omits", async () => {
    const { business, owner } = await createBusiness(server, { maxAdvanceDays: 30, address: "Lindenstraße 14" });

    const response = await owner.api.patch(`/businesses/${business.id}`).send({ slotStepMin: 30 });

    expect(response.body).toMatchObject({ ...business, slotStepMin: 30 });
  });

  it("refuses another currency once a service exists", async () => {
    const { business, owner } = await createSalon(server);

    const response = await owner.api.patch(`/businesses/${business.id}`).send({ currency: "USD" });

    expect(response.body.error.details.fields).toEqual({
      currency: "The currency can’t change once you have a service",
    });
  });

  it("refuses another currency while bookings of a deleted service exist", async () => {
    const salon = await createSalon(server);
    await createStaffBooking(salon, "2027-03-01 09:00");
    await salon.owner.api.delete(`/services/${salon.service.id}`).expect(204);

    const response = await salon.owner.api.patch(`/businesses/${salon.business.id}`).send({ currency: "USD" });

    expect(response.status).toBe(400);
  });

  it.each([
    ["a future", "2027-03-09 09:00", 400],
    ["only a past", "2027-03-01 09:00", 200],
  ])(
    "answers a change of time zone with %s booking at %s with %i",
    async (_description, berlinTime, expectedStatus) => {
      const salon = await createSalon(server);
      await createStaffBooking(salon, berlinTime);

      const response = await salon.owner.api
        .patch(`/businesses/${salon.business.id}`)
        .send({ timeZone: "Europe/London" });

      expect(response.status).toBe(expectedStatus);
    },
  );
});

describe("GET /businesses/by-code/:code", () => {
  it("ignores letter case, spaces and hyphens", async () => {
    const { business } = await createSalon(server);
    const client = await createUser(server);
    const typedCode = ` ${business.bookingCode.slice(0, 3)} - ${business.bookingCode.slice(3)}`.toLowerCase();

    const response = await client.api.get(`/businesses/by-code/${encodeURIComponent(typedCode)}`);

    expect(response.body.business.id).toBe(business.id);
  });

  it("lists bookable staff without contact details", async () => {
    const salon = await createSalon(server);
    await createEmployee(salon, { bookable: false });
    const client = await createUser(server);

    const response = await client.api.get(`/businesses/by-code/${salon.business.bookingCode}`);

    expect(response.body.staff).toEqual([
      { id: salon.owner.staffId, name: "Ana Silva", title: "", colour: "#8B5CF6", photoId: null },
    ]);
  });

  it("returns not_found for an unknown code", async () => {
    const client = await createUser(server);

    expect((await client.api.get("/businesses/by-code/ZZZZZZ")).body.error.code).toBe("not_found");
  });
});
