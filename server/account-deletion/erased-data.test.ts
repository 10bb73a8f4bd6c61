import { sql } from "drizzle-orm";
import { beforeEach, describe, expect, it, onTestFinished } from "vitest";
import { createClient, createPastVisit } from "@/dev/testing/client-fixtures";
import {
  buildAnonymousApi,
  buildEmail,
  createClientBooking,
  createSalon,
  createService,
  createStaffBooking,
  createUser,
  deleteAccount,
  joinSalon,
  readBody,
} from "@/dev/testing/fixtures";
import { createClosedPeriod, createTimeOff } from "@/dev/testing/hours-fixtures";
import { endSmtpOutage, runMinuteCron, waitForJobs } from "@/dev/testing/jobs";
import { searchDatabase } from "@/dev/testing/search-database";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { createStaffMember, removeStaffMember } from "@/dev/testing/staff-fixtures";

const server = await setUpTestServer();

// Failed emails stay in the job queue, so that the search covers their payloads and errors.
beforeEach(() => server.mailbox.setState("down"));

async function createSignInCode(email: string): Promise<void> {
  server.mailbox.setState("up");
  await readBody(buildAnonymousApi(server).post("/auth/code/request").send({ email }));
  server.mailbox.setState("down");
}

it("searches the job queue's schema", async () => {
  const { db } = server.context;
  await db.execute(sql`select graphile_worker.add_job('unhandled', '{"name":"Queued Name"}', job_key := 'search')`);
  onTestFinished(async () => {
    await db.execute(sql`select graphile_worker.remove_job('search')`);
  });

  expect(await searchDatabase(server, ["queued name"])).toEqual(["graphile_worker._private_jobs"]);
});

it("leaves a client's name, email and phone in no table", async () => {
  const contact = { name: "Odile Quarrington", email: "oq@client.example", phone: "+4915123450001" };
  const [salon, otherSalon] = [await createSalon(server), await createSalon(server)];
  const user = await createUser(server, contact);
  const { clientId } = await createClientBooking(salon, user, "2027-03-09 09:00", { note: `Call ${contact.phone}` });
  await createPastVisit(salon, "2027-03-01 09:00", { clientId, staffNote: "Odile was late" });
  const duplicate = await createClient(salon, { name: "O. Quarrington" });
  await readBody(salon.owner.api.post(`/clients/${clientId}/merge`).send({ duplicateId: duplicate.id }));
  await createClient(otherSalon, contact);
  await createClient(otherSalon, { ...contact, name: "Her Son" });
  await createSignInCode(contact.email);
  const texts = ["Odile", "Quarrington", contact.email, contact.phone];
  expect(await searchDatabase(server, texts)).toEqual([
    "public.bookings",
    "public.clients",
    "public.sign_in_codes",
    "public.users",
  ]);

  await deleteAccount(user);

  await waitForJobs(server);
  expect(await searchDatabase(server, texts)).toEqual([]);
});

it("leaves a staff member's name, email and phone in no table", async () => {
  const contact = { name: "Ignatius Vellacott", email: "iv@staff.example", phone: "+4915123450002" };
  const user = await createUser(server, contact);
  const staffId = await joinSalon(await createSalon(server), user);
  await readBody(user.api.patch(`/staff/${staffId}`).send({ phone: contact.phone }));
  await createTimeOff({ ...user, staffId }, "2027-03-10 09:00", "2027-03-10 12:00", "Vellacott family wedding");
  const formerSalon = await createSalon(server);
  const formerStaffId = await joinSalon(formerSalon, user);
  await removeStaffMember(formerSalon, formerStaffId);
  await createStaffMember(await createSalon(server), contact);
  const declinedInvite = await createStaffMember(await createSalon(server), contact);
  await readBody(user.api.post(`/staff/${declinedInvite.id}/decline`));
  const texts = ["Ignatius", "Vellacott", contact.email, contact.phone];
  expect(await searchDatabase(server, texts)).toEqual(["public.staff_members", "public.time_off", "public.users"]);

  await deleteAccount(user);

  await waitForJobs(server);
  expect(await searchDatabase(server, texts)).toEqual([]);
});

it("leaves an owner's name, email and phone in no table", async () => {
  const [name, phone] = ["Perpetua Zandvliet", "+4915123450003"];
  const salon = await createSalon(server);
  const { owner, business } = salon;
  await readBody(owner.api.patch("/me").send({ name, phone }));
  await readBody(owner.api.patch(`/staff/${owner.staffId}`).send({ name, phone }));
  await readBody(
    owner.api.patch(`/businesses/${business.id}`).send({ phone, email: owner.email, address: `c/o ${name}` }),
  );
  await createService(salon, { name: "Colour", description: `With ${name}` });
  await createClosedPeriod(salon, "2027-04-01", "2027-04-01", "Perpetua’s birthday");
  await createClientBooking(salon, owner, "2027-03-09 09:00");
  await createClientBooking(salon, await createUser(server), "2027-03-09 10:00");
  const texts = ["Perpetua", "Zandvliet", owner.email, phone];
  expect(await searchDatabase(server, texts)).toEqual([
    "public.businesses",
    "public.clients",
    "public.closed_dates",
    "public.services",
    "public.staff_members",
    "public.users",
  ]);

  await deleteAccount(owner);

  await waitForJobs(server);
  expect(await searchDatabase(server, texts)).toEqual([]);
});

describe("the client list of a closed business", () => {
  /** Returns the texts that only this business's clients and team contain. */
  async function createClosedBusiness(surname: string): Promise<string[]> {
    const salon = await createSalon(server);
    const client = { name: `Tess ${surname}`, email: buildEmail() };
    await createStaffBooking(salon, "2027-03-09 09:00", { client, staffNote: `Ms ${surname} pays cash` });
    await createStaffMember(salon, { name: `Dev ${surname}` });
    await deleteAccount(salon.owner);
    await waitForJobs(server);
    return [surname, client.email];
  }

  it("stays while a notice is undelivered", async () => {
    const texts = await createClosedBusiness("Abernethy");

    await runMinuteCron(server);

    expect(await searchDatabase(server, texts)).toEqual(["public.bookings", "public.clients", "public.staff_members"]);
  });

  it("is erased once the notices are delivered", async () => {
    const texts = await createClosedBusiness("Brackenridge");
    await endSmtpOutage(server);

    await runMinuteCron(server);

    expect(await searchDatabase(server, texts)).toEqual([]);
  });

  it("is erased once the notices have finally failed", async () => {
    const texts = await createClosedBusiness("Cholmondeley");
    await server.context.db.execute(sql`
      select graphile_worker.permanently_fail_jobs(array(select id from graphile_worker.jobs))`);

    await runMinuteCron(server);

    expect(await searchDatabase(server, texts)).toEqual([]);
  });

  it("keeps no contact data of a client who has an account", async () => {
    const contact = { name: "Ulrike Dunwoody", email: "ud@client.example", phone: "+4915123450004" };
    const salon = await createSalon(server);
    await createClientBooking(salon, await createUser(server, contact), "2027-03-09 09:00");
    await deleteAccount(salon.owner);
    await endSmtpOutage(server);

    await runMinuteCron(server);

    expect(await searchDatabase(server, Object.values(contact))).toEqual(["public.users"]);
  });
});
