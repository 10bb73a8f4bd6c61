import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { createClientBooking, createSalon, createUser } from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";

const server = await setUpTestServer();

async function listSavedNames(user) {
  return (await user.api.get("/me/businesses")).body.items.map(({ name }) => name);
}

it("lists a business once after it is saved twice", async () => {
  const { business } = await createSalon(server);
  const client = await createUser(server);

  await client.api.put(`/me/businesses/${business.id}`).expect(204);
  await client.api.put(`/me/businesses/${business.id}`).expect(204);

  expect(await listSavedNames(client)).toEqual(["Willow Studio"]);
});

it("saves a business when the client books it", async () => {
  const client = await createUser(server);

  await createClientBooking(await createSalon(server), client, "2027-03-09 09:00");

  expect(await listSavedNames(client)).toEqual(["Willow Studio"]);
});

it("removes a business only from the caller's list", async () => {
  const { business } = await createSalon(server);
  const clients = [await createUser(server), await createUser(server)];
  await Promise.all(clients.map((client) => client.api.put(`/me/businesses/${business.id}`)));

  await clients[0].api.delete(`/me/businesses/${business.id}`);

  expect(await Promise.all(clients.map(listSavedNames))).toEqual([[], ["Willow Studio"]]);
});

it("returns not_found when an unknown business is saved", async () => {
  const client = await createUser(server);

  expect((await client.api.put(`/me/businesses/${randomUUID()}`)).body.error.code).toBe("not_found");
});
