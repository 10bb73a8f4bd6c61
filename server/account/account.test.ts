import { describe, expect, it } from "vitest";
import { getClient, listPendingReminderChannels } from "@/dev/testing/client-fixtures";
import {
  buildAnonymousApi,
  createClientBooking,
  createEmployee,
  createSalon,
  createUser,
  readBody,
} from "@/dev/testing/fixtures";
import { registerDevice } from "@/dev/testing/jobs";
import { openUserSocket } from "@/dev/testing/live-socket";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { listStaffMembers } from "@/dev/testing/staff-fixtures";
import { listPushTokens } from "@/server/push/push-tokens";

const server = await setUpTestServer();

function updateUser(user, input) {
  return readBody(user.api.patch("/me").send(input));
}

async function createBookedClient() {
  const salon = await createSalon(server);
  const user = await createUser(server, { name: "Mia Kranz" });
  const booking = await createClientBooking(salon, user, "2027-03-10 10:00");
  return { salon, user, booking };
}

async function listStaffNames(salon) {
  return (await listStaffMembers(salon)).map(({ name }) => name);
}

describe("a changed name", () => {
  it("is searchable in the client list", async () => {
    const { salon, user } = await createBookedClient();

    await updateUser(user, { name: "Mia Öztürk" });

    const { items } = await readBody(salon.owner.api.get(`/businesses/${salon.business.id}/clients?query=ozturk`));
    expect(items).toMatchObject([{ name: "Mia Öztürk" }]);
  });

  it("does not replace a client name that the team entered", async () => {
    const { salon, user, booking } = await createBookedClient();
    await readBody(salon.owner.api.patch(`/clients/${booking.clientId}`).send({ name: "Mia K. (colour)" }));

    await updateUser(user, { name: "Mia Öztürk" });

    expect((await getClient(salon, booking.clientId)).name).toBe("Mia K. (colour)");
  });

  it("renames the user's staff profile and not a colleague with the same name", async () => {
    const salon = await createSalon(server);
    await createEmployee(salon, { name: "Ana Silva" });

    await updateUser(salon.owner, { name: "Ana Costa" });

    expect(await listStaffNames(salon)).toEqual(["Ana Costa", "Ana Silva"]);
  });

  it("does not replace a staff name that the owner entered", async () => {
    const salon = await createSalon(server);
    await readBody(salon.owner.api.patch(`/staff/${salon.owner.staffId}`).send({ name: "Dr. Silva" }));

    await updateUser(salon.owner, { name: "Ana Costa" });

    expect(await listStaffNames(salon)).toEqual(["Dr. Silva"]);
  });
});

describe("a changed phone number", () => {
  it("is parsed with phoneCountry", async () => {
    const user = await updateUser(await createUser(server), { phone: "020 7946 0123", phoneCountry: "GB" });

    expect(user.phone).toBe("+442079460123");
  });

  it("adds the SMS reminder that a booking lacked without a number", async () => {
    const { salon, user, booking } = await createBookedClient();
    await updateUser(user, { reminderChannels: ["sms"] });

    await updateUser(user, { phone: "+442079460123" });

    expect(await listPendingReminderChannels(salon, booking.id)).toEqual(["sms"]);
  });

  it("does not replace a number that the team entered", async () => {
    const { salon, user, booking } = await createBookedClient();
    await readBody(salon.owner.api.patch(`/clients/${booking.clientId}`).send({ phone: "+493023125001" }));

    await updateUser(user, { phone: "+442079460123" });

    expect((await getClient(salon, booking.clientId)).phone).toBe("+493023125001");
  });
});

describe("signing out everywhere", () => {
  async function createTwoSessions() {
    const firstSession = await createUser(server);
    return [firstSession, await createUser(server, { email: firstSession.email })];
  }

  it("revokes the refresh token of another session", async () => {
    const [user, otherSession] = await createTwoSessions();

    await user.api.post("/auth/logout/all").expect(204);

    const { refreshToken } = otherSession.session;
    expect((await buildAnonymousApi(server).post("/auth/refresh").send({ refreshToken })).status).toBe(401);
  });

  it("removes the push token of another session", async () => {
    const [user, otherSession] = await createTwoSessions();
    await registerDevice(otherSession);

    await user.api.post("/auth/logout/all").expect(204);

    expect(await listPushTokens(server.context.db, user.id)).toEqual([]);
  });

  it("closes the socket of another session", async () => {
    const [user, otherSession] = await createTwoSessions();
    const liveSocket = await openUserSocket(server.url, otherSession);

    await user.api.post("/auth/logout/all").expect(204);

    expect(await liveSocket.closeCode).toBe(4401);
  });
});
