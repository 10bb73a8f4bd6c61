import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { createClient, getClient } from "@/dev/testing/client-fixtures";
import { createClientBooking, createSalon, createStaffBooking, createUser } from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { users } from "@/drizzle/schema";

const server = await setUpTestServer();

describe("linking a user to a client record", () => {
  it("links the record with their email and name, ignoring case and accents, when they book", async () => {
    const salon = await createSalon(server);
    const user = await createUser(server, { name: "Zoë Núñez" });
    const client = await createClient(salon, { name: "ZOE NUNEZ", email: user.email });

    const booking = await createClientBooking(salon, user, "2027-03-09 10:00");

    expect(booking.clientId).toBe(client.id);
  });

  it("links the record when they save the business", async () => {
    const salon = await createSalon(server);
    const user = await createUser(server);
    const client = await createClient(salon, { name: user.name, email: user.email });

    await user.api.put(`/me/businesses/${salon.business.id}`);

    expect((await getClient(salon, client.id)).userId).toBe(user.id);
  });

  it("links by the booking's contact name if the account has no name yet", async () => {
    const salon = await createSalon(server);
    const user = await createUser(server);
    await server.context.db.update(users).set({ name: "" }).where(eq(users.id, user.id));
    const client = await createClient(salon, { name: "Mia Kranz", email: user.email });

    const booking = await createClientBooking(salon, user, "2027-03-09 10:00", { contact: { name: "Mia Kranz" } });

    expect(booking.clientId).toBe(client.id);
  });

  it("links neither of two matching records", async () => {
    const salon = await createSalon(server);
    const user = await createUser(server);
    const first = await createClient(salon, { name: user.name, email: user.email });
    const second = await createClient(salon, { name: user.name, email: user.email });

    await createClientBooking(salon, user, "2027-03-09 10:00");

    expect([await getClient(salon, first.id), await getClient(salon, second.id)]).toEqual([first, second]);
  });

  it("does not link by name and phone number", async () => {
    const salon = await createSalon(server);
    const user = await createUser(server, { phone: "+493023125042" });
    const client = await createClient(salon, { name: user.name, phone: "+493023125042" });

    await createClientBooking(salon, user, "2027-03-09 10:00");

    expect((await getClient(salon, client.id)).userId).toBeNull();
  });

  it("does not link a record of another business", async () => {
    const otherSalon = await createSalon(server);
    const user = await createUser(server);
    const client = await createClient(otherSalon, { name: user.name, email: user.email });

    await createClientBooking(await createSalon(server), user, "2027-03-09 10:00");

    expect((await getClient(otherSalon, client.id)).userId).toBeNull();
  });
});

describe("a new booking leaves another client's record unchanged", () => {
  it("when a user books with the email address and name of a relative's record", async () => {
    const salon = await createSalon(server);
    const user = await createUser(server, { name: "Mia Kranz" });
    const relative = await createClient(salon, { name: "Leo Kranz", email: user.email, phone: "030 23125042" });

    await createClientBooking(salon, user, "2027-03-09 10:00", {
      contact: { name: "Leo Kranz", phone: "030 23125099" },
    });

    expect(await getClient(salon, relative.id)).toEqual(relative);
  });

  it("when the team enters a new client with the same phone number and email address", async () => {
    const salon = await createSalon(server);
    const contactData = { phone: "030 23125042", email: "family@example.com" };
    const relative = await createClient(salon, { name: "Leo Kranz", ...contactData });

    await createStaffBooking(salon, "2027-03-09 10:00", { client: { name: "Mia Kranz", ...contactData } });

    expect(await getClient(salon, relative.id)).toEqual(relative);
  });
});
