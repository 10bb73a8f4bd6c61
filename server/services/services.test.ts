import { describe, expect, it } from "vitest";
import { createBusiness, createSalon, createService, createStaffBooking } from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";

const server = await setUpTestServer();

describe("POST /businesses/:id/services", () => {
  const validInput = { name: "Colour", durationMin: 90, bufferMin: 15, priceMinor: 12000, staffIds: [] };

  it("creates a service in the business's currency", async () => {
    const { business, owner } = await createBusiness(server, { currency: "CHF" });

    const response = await owner.api
      .post(`/businesses/${business.id}/services`)
      .send({ ...validInput, staffIds: [owner.staffId] });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      name: "Colour",
      currency: "CHF",
      staffIds: [owner.staffId],
      archived: false,
    });
  });

  it.each([
    ["name", "  ", "Enter a name"],
    ["durationMin", 4, "Enter 5 to 480 minutes"],
    ["durationMin", 481, "Enter 5 to 480 minutes"],
    ["bufferMin", 121, "Enter 0 to 120 minutes"],
    ["priceMinor", -1, "The price can’t be negative"],
  ])("names the field when %s is %j", async (fieldName, value, expectedMessage) => {
    const { business, owner } = await createBusiness(server);

    const response = await owner.api
      .post(`/businesses/${business.id}/services`)
      .send({ ...validInput, [fieldName]: value });

    expect(response.status).toBe(400);
    expect(response.body.error.details.fields).toEqual({ [fieldName]: expectedMessage });
  });

  it("refuses a staff member of another business", async () => {
    const { business, owner } = await createBusiness(server);
    const other = await createBusiness(server);

    const response = await owner.api
      .post(`/businesses/${business.id}/services`)
      .send({ ...validInput, staffIds: [other.owner.staffId] });

    expect(response.body.error.details.fields).toEqual({ staffIds: "Choose only people who are on your team" });
  });
});

describe("PATCH /services/:id", () => {
  it("keeps the fields that the request omits", async () => {
    const { owner, service } = await createSalon(server);

    const response = await owner.api.patch(`/services/${service.id}`).send({ priceMinor: 3000 });

    expect(response.body).toEqual({ ...service, priceMinor: 3000 });
  });

  it("leaves existing bookings unchanged", async () => {
    const salon = await createSalon(server);
    const booking = await createStaffBooking(salon, "2027-03-09 09:00");

    await salon.owner.api
      .patch(`/services/${salon.service.id}`)
      .send({ name: "Long cut", durationMin: 60, bufferMin: 0, priceMinor: 9900 });

    const response = await salon.owner.api.get(`/bookings/${booking.id}`);
    expect(response.body).toMatchObject({
      serviceName: "Cut",
      endAt: "2027-03-09T08:30:00.000Z",
      bufferMin: 10,
      priceMinor: 2500,
    });
  });

  it("hides an archived service from clients", async () => {
    const salon = await createSalon(server);
    await createService(salon, { name: "Trim" });

    await salon.owner.api.patch(`/services/${salon.service.id}`).send({ archived: true });

    const response = await salon.owner.api.get(`/businesses/by-code/${salon.business.bookingCode}`);
    expect(response.body.services).toMatchObject([{ name: "Trim" }]);
  });
});

describe("DELETE /services/:id", () => {
  it("removes the service from the list", async () => {
    const { business, owner, service } = await createSalon(server);

    await owner.api.delete(`/services/${service.id}`);

    const response = await owner.api.get(`/businesses/${business.id}/services`);
    expect(response.body).toEqual({ items: [], nextCursor: null });
  });

  it("lists the future bookings that block the deletion", async () => {
    const salon = await createSalon(server);
    const booking = await createStaffBooking(salon, "2027-03-09 09:00");

    const response = await salon.owner.api.delete(`/services/${salon.service.id}`);

    expect(response.status).toBe(409);
    expect(response.body.error).toMatchObject({
      code: "has_future_bookings",
      details: { bookings: [{ id: booking.id }] },
    });
  });

  it("keeps past bookings readable", async () => {
    const salon = await createSalon(server);
    const booking = await createStaffBooking(salon, "2027-03-01 09:00");

    await salon.owner.api.delete(`/services/${salon.service.id}`).expect(204);

    const response = await salon.owner.api.get(`/bookings/${booking.id}`);
    expect(response.body).toMatchObject({ serviceName: "Cut", staffName: "Ana Silva" });
  });
});
