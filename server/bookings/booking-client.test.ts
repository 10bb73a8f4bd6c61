import { describe, expect, it } from "vitest";
import { updateBooking } from "@/dev/testing/change-booking";
import { getClient, listPendingReminderChannels } from "@/dev/testing/client-fixtures";
import { createClientBooking, createSalon, createStaffBooking, createUser } from "@/dev/testing/fixtures";
import { readEmails, readSubjects } from "@/dev/testing/messages";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { parseBerlinTime } from "@/dev/testing/test-time";

const server = await setUpTestServer();

describe("a booking that the team gives to another client", () => {
  async function changeClient(changes = {}) {
    const salon = await createSalon(server);
    const [previousClient, newClient] = [await createUser(server), await createUser(server, { name: "Tom Reyes" })];
    const booking = await createClientBooking(salon, previousClient, "2027-03-09 09:00", { note: "Allergic to dye" });
    const { clientId } = await createClientBooking(salon, newClient, "2027-03-12 09:00");
    await updateBooking(salon.owner, booking, { clientId, ...changes });
    return { previousClient, newClient, path: `/bookings/${booking.id}` };
  }

  it("loses the previous client's note", async () => {
    const { newClient, path } = await changeClient();

    expect((await newClient.api.get(path)).body.note).toBeNull();
  });

  it("does not name the previous client in the new client's history", async () => {
    const { newClient, path } = await changeClient();

    expect((await newClient.api.get(path)).body.events).toMatchObject([
      { type: "created", actorId: null, actorName: null },
      { type: "changed", actorName: "Ana Silva" },
    ]);
  });

  it("is cancelled for the previous client at the time that they had booked", async () => {
    const { previousClient } = await changeClient({ startAt: parseBerlinTime("2027-03-10 14:00") });

    expect(await readSubjects(server, previousClient)).toContain("Cancelled: Cut, Tue, 9 Mar at 09:00 · Willow Studio");
  });
});

describe("a clientId of null", () => {
  it("books a walk-in", async () => {
    const salon = await createSalon(server);

    const booking = await createStaffBooking(salon, "2027-03-09 09:00", { clientId: null, client: null });

    expect(booking.clientId).toBeNull();
  });

  it("turns a client's booking into a walk-in", async () => {
    const salon = await createSalon(server);
    const booking = await createStaffBooking(salon, "2027-03-09 09:00", { client: { name: "Tom Reyes" } });

    expect((await updateBooking(salon.owner, booking, { clientId: null })).clientId).toBeNull();
  });
});

describe("the contact data of a client's booking", () => {
  it("gives the team the entered name instead of the account's", async () => {
    const [salon, user] = [await createSalon(server), await createUser(server)];

    const { id } = await createClientBooking(salon, user, "2027-03-09 09:00", { contact: { name: "M. K." } });

    expect((await salon.owner.api.get(`/bookings/${id}`)).body.events).toMatchObject([{ actorName: "M. K." }]);
  });

  it("names the client as entered in the team's email", async () => {
    const [salon, user] = [await createSalon(server), await createUser(server)];

    await createClientBooking(salon, user, "2027-03-09 09:00", { contact: { name: "M. K." } });

    const [email] = await readEmails(server, salon.owner);
    expect(email.text).toContain("This booking was created by M. K.");
  });

  it("withholds the account's phone number if the client has cleared the field", async () => {
    const [salon, user] = [await createSalon(server), await createUser(server, { phone: "+493023125001" })];

    const booking = await createClientBooking(salon, user, "2027-03-09 09:00", { contact: { name: "Mia", phone: "" } });

    expect((await getClient(salon, booking.clientId)).phone).toBeNull();
  });

  it("adds the SMS reminder of an earlier booking once it has a phone number", async () => {
    const [salon, user] = [await createSalon(server), await createUser(server)];
    await user.api.patch("/me").send({ reminderChannels: ["sms"] });
    const { id } = await createClientBooking(salon, user, "2027-03-10 09:00");

    await createClientBooking(salon, user, "2027-03-11 09:00", { contact: { name: "Mia", phone: "030 23125001" } });

    expect(await listPendingReminderChannels(salon, id)).toEqual(["sms"]);
  });
});
