import { subHours } from "date-fns/subHours";
import { beforeAll, describe, expect, it } from "vitest";
import { createClient, createPastVisit } from "@/dev/testing/client-fixtures";
import {
  createBusiness,
  createEmployee,
  createSalon,
  createStaffBooking,
  readBody,
  type TestBusiness,
  type TestSalon,
} from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { TEST_NOW } from "@/dev/testing/test-time";
import { bookings, clients } from "@/drizzle/schema";
import { buildBookingTimes } from "@/server/bookings/booking-times";
import type { Client } from "@/shared/schemas/client";
import type { List } from "@/shared/schemas/common";

const server = await setUpTestServer();

function getPage({ business, owner }: TestBusiness, params: object = {}, caller = owner): Promise<List<Client>> {
  return readBody(caller.api.get(`/businesses/${business.id}/clients`).query(params));
}

/** Follows `nextCursor` to the last page. */
async function listNames(salon: TestBusiness, params: object = {}, caller = salon.owner): Promise<string[]> {
  const { items, nextCursor } = await getPage(salon, params, caller);
  const laterNames = nextCursor ? await listNames(salon, { ...params, cursor: nextCursor }, caller) : [];
  return [...items.map(({ name }) => name), ...laterNames];
}

describe("search", () => {
  let salon: TestBusiness;

  beforeAll(async () => {
    salon = await createBusiness(server, { country: "GB", phone: "020 7946 0000" });
    await createClient(salon, { name: "Zoë O'Dwyer", phone: "020 7946 0123", email: "z.dwyer@mail.example" });
    await createClient(salon, { name: "Anne-Marie Li", phone: "+49 30 23125042", email: "a_m@example.com" });
    for (const name of ["Julia Mai", "李小明", "Иван Петров", "100% Fitness", "A\\B"])
      await createClient(salon, { name });
    await createClient(await createBusiness(server), { name: "Zoe Elsewhere" });
  });

  it.each(["zoe", "ZOË", "dwyer zoe", "O’Dwyer, Zoe", "odwyer", "zoe o", "wye", "zoe 0123"])(
    "finds a name typed as %j",
    async (query) => {
      expect(await listNames(salon, { query })).toEqual(["Zoë O'Dwyer"]);
    },
  );

  it.each([
    "020 7946 0123",
    "02079460123",
    "+44 20 7946 0123",
    "+44 (0)20 7946-0123",
    "0044 20 7946 0123",
    "\u202a+44 20 7946 0123\u202c",
    "020 79",
    "0044 207",
    "0123",
  ])("finds a phone number typed as %j", async (query) => {
    expect(await listNames(salon, { query })).toEqual(["Zoë O'Dwyer"]);
  });

  it("finds a foreign number typed with its own trunk prefix", async () => {
    expect(await listNames(salon, { query: "030 23125042" })).toEqual(["Anne-Marie Li"]);
  });

  it.each([" Z.Dwyer@Mail.Example ", "z.dw", "@mail"])("finds an email address typed as %j", async (query) => {
    expect(await listNames(salon, { query })).toEqual(["Zoë O'Dwyer"]);
  });

  it.each([
    ["明", "李小明"],
    ["петров ИВАН", "Иван Петров"],
  ])("finds %j in a name of another script", async (query, expectedName) => {
    expect(await listNames(salon, { query })).toEqual([expectedName]);
  });

  it("matches two Latin letters only at the start of a word", async () => {
    expect(await listNames(salon, { query: "li" })).toEqual(["Anne-Marie Li"]);
  });

  it("does not match a name against email domains", async () => {
    expect(await listNames(salon, { query: "mai" })).toEqual(["Julia Mai"]);
  });

  it.each([
    ["%", ["100% Fitness"]],
    ["z_e", []],
    ["a_m", ["Anne-Marie Li"]],
    ["\\", ["A\\B"]],
  ])("treats %j as text", async (query, expectedNames) => {
    expect(await listNames(salon, { query })).toEqual(expectedNames);
  });

  it.each([{ query: "a\0" }, { query: "a".repeat(255) }, { sort: "age" }, { cursor: "next" }])(
    "rejects invalid parameters (case %#)",
    async (params) => {
      const response = await salon.owner.api.get(`/businesses/${salon.business.id}/clients`).query(params);

      expect(response.body.error.code).toBe("validation_failed");
    },
  );

  it("counts only the clients of the business", async () => {
    const response = await salon.owner.api.get(`/businesses/${salon.business.id}/clients/count`);

    expect(response.body).toEqual({ clientCount: 7 });
  });
});

describe("order", () => {
  it("sorts by name, ignoring case and accents", async () => {
    const salon = await createBusiness(server);
    for (const name of ["Finn", "Émile", "dora"]) await createClient(salon, { name });

    expect(await listNames(salon)).toEqual(["dora", "Émile", "Finn"]);
  });

  it("sorts by last visit, and does not count a no-show as one", async () => {
    const salon = await createSalon(server);
    await createPastVisit(salon, "2027-03-05 10:00", { client: { name: "Ada" }, status: "no_show" });
    await createPastVisit(salon, "2027-03-01 10:00", { client: { name: "Bea" } });
    await createStaffBooking(salon, "2027-03-03 10:00", { client: { name: "Cora" } });

    expect(await listNames(salon, { sort: "recent" })).toEqual(["Cora", "Bea", "Ada"]);
  });

  it("sorts the clients without a visit by name", async () => {
    const salon = await createBusiness(server);
    for (const name of ["Finn", "Dora", "Gus", "Emil"]) await createClient(salon, { name });

    expect(await listNames(salon, { sort: "recent" })).toEqual(["Dora", "Emil", "Finn", "Gus"]);
  });

  it("sorts a staff member's list by their own visits", async () => {
    const salon = await createSalon(server);
    const employee = await createEmployee(salon);
    await createPastVisit(salon, "2027-03-05 10:00", { client: { name: "Ada" } });
    await createPastVisit(salon, "2027-03-01 10:00", { client: { name: "Bea" }, staffId: employee.staffId });

    expect(await listNames(salon, { sort: "recent" }, employee)).toEqual(["Bea", "Ada"]);
  });
});

describe("paging", () => {
  const names = Array.from({ length: 180 }, (_, index) => `Client ${String(index).padStart(3, "0")}`);
  let salon: TestSalon;

  // The higher the index, the earlier the client was added and last visited. The last 60 have no visit.
  beforeAll(async () => {
    salon = await createSalon(server);
    const { db } = server.context;
    const businessId = salon.business.id;
    const clientRows = await db
      .insert(clients)
      .values(
        names.map((name, index) => ({ businessId, name, searchName: name, createdAt: subHours(TEST_NOW, index) })),
      )
      .returning();
    const visits = clientRows.slice(0, 120).map(({ id, createdAt }) => ({
      ...buildBookingTimes(createdAt, salon.service),
      businessId,
      clientId: id,
      serviceId: salon.service.id,
      staffId: salon.owner.staffId,
      serviceName: "Cut",
      priceMinor: 2500,
      currency: "EUR",
      source: "staff" as const,
      createdAt,
      updatedAt: createdAt,
    }));
    await db.insert(bookings).values(visits);
  });

  it("returns 50 clients on a page", async () => {
    expect((await getPage(salon)).items.map(({ name }) => name)).toEqual(names.slice(0, 50));
  });

  it.each(["name", "recent"])("returns each client once, sorted by %s", async (sort) => {
    expect(await listNames(salon, { sort })).toEqual(names);
  });
});

describe("GET /businesses/:id/clients/duplicates", () => {
  it.each([
    [{ name: "zoe  ROUX" }, ["Zoë Roux"]],
    [{ name: "Someone Else", phone: "+49 30 23125042" }, ["Zoë Roux"]],
    [{ email: "Zoe@Example.com" }, ["Zoë Roux"]],
    [{ name: "Zoë", phone: "030", email: "zoe@" }, []],
    [{}, []],
  ])("for %j lists %j", async (params, expectedNames) => {
    const salon = await createBusiness(server);
    await createClient(salon, { name: "Zoë Roux", phone: "030 23125042", email: "zoe@example.com" });

    const response = await salon.owner.api.get(`/businesses/${salon.business.id}/clients/duplicates`).query(params);

    expect(response.body.items.map(({ name }: Client) => name)).toEqual(expectedNames);
  });
});
