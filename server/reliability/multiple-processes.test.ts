import { agent } from "supertest";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { createRandom } from "@/dev/create-random";
import { buildBookingInput, buildShift, createEmployee, createUser } from "@/dev/testing/fixtures";
import { openUserSocket } from "@/dev/testing/live-socket";
import { buildNumberedBooking, createDailySalon, getFutureSlot } from "@/dev/testing/load-fixtures";
import { startDeployment } from "@/dev/testing/start-deployment";
import { parseBerlinTime } from "@/dev/testing/test-time";

const deployment = await startDeployment();
// Both processes migrate the empty database at the same time.
const servers = await Promise.all([deployment.startProcess(), deployment.startProcess()]);
afterAll(() => deployment.stop());

function buildApi(server, user) {
  return agent(server.url).set("Authorization", `Bearer ${user.session.token}`);
}

async function queryRows(statement, salon) {
  return (await deployment.pool.query(statement, [salon.business.id])).rows;
}

it("stores 10 bookings for 10 rounds of 50 simultaneous requests for one slot", async () => {
  const salon = await createDailySalon(servers[0]);
  const clients = await Promise.all(Array.from({ length: 50 }, (_, index) => createUser(servers[index % 2])));
  const inputs = Array.from({ length: 10 }, (_, round) => buildBookingInput(salon, getFutureSlot(round)));

  for (const input of inputs) await Promise.all(clients.map((client) => client.api.post("/bookings").send(input)));

  const rows = await queryRows("select start_at from bookings where business_id = $1 order by 1", salon);
  expect(rows.map((row) => row.start_at.toISOString())).toEqual(inputs.map(({ startAt }) => startAt));
});

it("sends a live update to a socket on the other process", async () => {
  const salon = await createDailySalon(servers[0]);
  const socket = await openUserSocket(servers[1].url, salon.owner);

  await salon.owner.api.post("/bookings").send(buildNumberedBooking(salon, 0));

  expect(await socket.readMessage()).toEqual({ type: "refetch", resources: expect.arrayContaining(["Schedule"]) });
});

describe("a seeded mix of 400 creations, moves, cancellations and changes of hours", () => {
  const random = createRandom(8);
  const responses = [];
  const bookingsById = new Map();
  let salon;
  let staffIds;

  function pickPlacement() {
    const startMs = Date.parse(parseBerlinTime(getFutureSlot(0))) + Math.floor(random.getFraction() * 32) * 900_000;
    return { startAt: new Date(startMs).toISOString(), staffId: random.pickItem([...staffIds, "any"]) };
  }

  function sendRandomRequest() {
    const api = buildApi(random.pickItem(servers), salon.owner);
    const operation =
      bookingsById.size === 0 ? "create" : random.pickItem(["create", "create", "move", "move", "cancel", "hours"]);
    if (operation === "create")
      return api.post("/bookings").send({ source: "staff", serviceId: salon.service.id, ...pickPlacement() });

    const { id, version, staffId } = random.pickItem([...bookingsById.values()]);
    if (operation === "move") return api.patch(`/bookings/${id}`).send({ version, ...pickPlacement() });
    if (operation === "cancel") return api.post(`/bookings/${id}/cancel`).send({ version });

    const shift = buildShift(random.pickItem(["09:00-17:00", "10:00-16:00"]));
    const shifts = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ ...shift, weekday }));
    return api
      .put(`/staff/${staffId}/hours`)
      .send({ shifts, autoBreakRule: null, acknowledgedBookingIds: [...bookingsById.keys()] });
  }

  async function runClient() {
    for (let requestIndex = 0; requestIndex < 50; requestIndex++) {
      const response = await sendRandomRequest();
      responses.push(response);
      if (response.body.status === "confirmed") bookingsById.set(response.body.id, response.body);
      if (response.body.status === "cancelled") bookingsById.delete(response.body.id);
    }
  }

  beforeAll(async () => {
    salon = await createDailySalon(servers[0]);
    staffIds = [salon.owner.staffId, (await createEmployee(salon)).staffId, (await createEmployee(salon)).staffId];
    await Promise.all(Array.from({ length: 8 }, runClient));
  });

  it("gets only successes and conflicts", () => {
    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200, 201, 409]));
  });

  it("leaves no overlapping bookings", async () => {
    const overlaps = await queryRows(
      `select a.id from bookings a join bookings b using (staff_id, status)
       where a.business_id = $1 and status = 'confirmed' and a.id < b.id
         and a.start_at < b.end_at + b.buffer_min * interval '1 minute'
         and b.start_at < a.end_at + a.buffer_min * interval '1 minute'`,
      salon,
    );

    expect(overlaps).toEqual([]);
  });

  it("writes one event for each acknowledged change", async () => {
    const acknowledgedVersions = responses
      .filter(({ body }) => body.version)
      .map(({ body }) => `${body.id} ${body.version}`);

    const events = await queryRows(
      "select booking_id, booking_version from booking_events join bookings on bookings.id = booking_id where business_id = $1",
      salon,
    );

    expect(events.map((event) => `${event.booking_id} ${event.booking_version}`).sort()).toEqual(
      acknowledgedVersions.sort(),
    );
  });
});
