import { expect, it } from "vitest";
import { buildBookingInput, createEmployee, createSalon, createUser } from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";

const server = await setUpTestServer();

async function requestSimultaneously(requestCount, input) {
  const clients = await Promise.all(Array.from({ length: requestCount }, () => createUser(server)));
  const responses = await Promise.all(clients.map((client) => client.api.post("/bookings").send(input)));
  return responses.map((response) => response.body.error?.code ?? response.body.status).sort();
}

it("stores one booking for 50 simultaneous requests for one slot", async () => {
  const salon = await createSalon(server);

  const outcomes = await requestSimultaneously(50, buildBookingInput(salon, "2027-03-09 09:00"));

  const calendar = await salon.owner.api.get(`/businesses/${salon.business.id}/calendar?date=2027-03-09`);
  expect(outcomes).toEqual(["confirmed", ...Array(49).fill("slot_taken")]);
  expect(calendar.body.columns[0].bookings).toMatchObject([{ startAt: "2027-03-09T08:00:00.000Z" }]);
});

it("books both free staff members for three simultaneous requests for anyone", async () => {
  const salon = await createSalon(server);
  await createEmployee(salon);

  const outcomes = await requestSimultaneously(3, buildBookingInput(salon, "2027-03-09 09:00", { staffId: "any" }));

  expect(outcomes).toEqual(["confirmed", "confirmed", "slot_taken"]);
});
