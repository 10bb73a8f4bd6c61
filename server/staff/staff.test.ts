import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import {
  buildBusinessInput,
  buildEmail,
  createEmployee,
  createSalon,
  createService,
  createStaffBooking,
  createUser,
  readBody,
  type TestSalon,
} from "@/dev/testing/fixtures";
import { createTimeOff, listSlotTimes } from "@/dev/testing/hours-fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { buildStaffInput, createStaffMember, listStaffMembers, removeStaffMember } from "@/dev/testing/staff-fixtures";
import { users } from "@/drizzle/schema";

const server = await setUpTestServer();

async function listServices({ owner, business }: TestSalon) {
  return (await owner.api.get(`/businesses/${business.id}/services`)).body.items;
}

describe("GET /businesses/:id/staff", () => {
  it("gives a staff member only their own contact details", async () => {
    const salon = await createSalon(server);
    await readBody(salon.owner.api.patch(`/staff/${salon.owner.staffId}`).send({ phone: "030 23125002" }));
    const employee = await createEmployee(salon, { phone: "030 23125001" });

    const response = await employee.api.get(`/businesses/${salon.business.id}/staff`);

    expect(response.body.items).toMatchObject([
      { name: "Ana Silva", email: null, phone: null },
      { name: "Ben Adler", email: employee.email, phone: "+493023125001" },
    ]);
  });

  it("has the name that an owner enters after creating the business", async () => {
    const owner = await createUser(server);
    await server.context.db.update(users).set({ name: "" }).where(eq(users.id, owner.id));
    const business = (await owner.api.post("/businesses").send(buildBusinessInput())).body;

    await readBody(owner.api.patch("/me").send({ name: "Ana Silva" }));

    expect((await owner.api.get(`/businesses/${business.id}/staff`)).body.items).toMatchObject([{ name: "Ana Silva" }]);
  });
});

describe("POST /businesses/:id/staff", () => {
  it("normalizes the email, phone and colour", async () => {
    const salon = await createSalon(server);

    const staffMember = await createStaffMember(salon, {
      email: " Dev@Example.com",
      phone: "030 23125001",
      colour: "#ec4899",
    });

    expect(staffMember).toMatchObject({ email: "dev@example.com", phone: "+493023125001", colour: "#EC4899" });
  });

  it("makes the person bookable for their services before they have joined", async () => {
    const salon = await createSalon(server);

    const staffMember = await createStaffMember(salon, { serviceIds: [salon.service.id] });

    expect(await listSlotTimes(salon, "2027-03-09", staffMember.id)).toContain("09:00");
  });

  it.each([
    ["name", " ", "Enter a name"],
    ["email", "dev@", "Enter an email address like name@example.com"],
    ["colour", "pink", "Choose a colour"],
  ])("names the field when %s is %j", async (fieldName, value, expectedMessage) => {
    const { business, owner } = await createSalon(server);

    const response = await owner.api
      .post(`/businesses/${business.id}/staff`)
      .send(buildStaffInput({ [fieldName]: value }));

    expect(response.body.error.details.fields).toEqual({ [fieldName]: expectedMessage });
  });

  it("stores nothing if a service belongs to another business", async () => {
    const salon = await createSalon(server);
    const input = buildStaffInput({ serviceIds: [(await createSalon(server)).service.id] });

    const response = await salon.owner.api.post(`/businesses/${salon.business.id}/staff`).send(input);

    expect(response.status).toBe(400);
    expect(await listStaffMembers(salon)).toMatchObject([{ name: "Ana Silva" }]);
  });

  it("refuses the sign-in address of a member who has another contact address", async () => {
    const salon = await createSalon(server);
    const employee = await createEmployee(salon);
    await readBody(employee.api.patch(`/staff/${employee.staffId}`).send({ email: buildEmail() }));

    const response = await salon.owner.api
      .post(`/businesses/${salon.business.id}/staff`)
      .send(buildStaffInput({ email: employee.email }));

    expect(response.body.error.details.fields).toEqual({
      email: "Someone on your team already has this email address",
    });
  });
});

describe("PATCH /staff/:id", () => {
  it("changes only the fields in the request", async () => {
    const salon = await createSalon(server);
    const staffMember = await createStaffMember(salon, { email: buildEmail(), phone: "030 23125001" });

    const response = await salon.owner.api.patch(`/staff/${staffMember.id}`).send({ title: "Manager", phone: "" });

    expect(response.body).toEqual({ ...staffMember, title: "Manager", phone: null });
  });

  it("ignores role, userId and inviteStatus", async () => {
    const salon = await createSalon(server);
    const staffMember = await createStaffMember(salon);

    const response = await salon.owner.api
      .patch(`/staff/${staffMember.id}`)
      .send({ role: "owner", userId: salon.owner.id, inviteStatus: "accepted" });

    expect(response.body).toEqual(staffMember);
  });

  it("removes the slots of a person who is not bookable", async () => {
    const salon = await createSalon(server);
    const { staffId } = await createEmployee(salon);

    await readBody(salon.owner.api.patch(`/staff/${staffId}`).send({ bookable: false }));

    expect(await listSlotTimes(salon, "2027-03-09", staffId)).toEqual([]);
  });

  it("replaces the person's services and keeps those of colleagues", async () => {
    const salon = await createSalon(server);
    const { staffId } = await createEmployee(salon);
    const trim = await createService(salon, { name: "Trim", staffIds: [] });

    await readBody(salon.owner.api.patch(`/staff/${staffId}`).send({ serviceIds: [trim.id, trim.id] }));

    expect(await listServices(salon)).toMatchObject([
      { name: "Cut", staffIds: [salon.owner.staffId] },
      { name: "Trim", staffIds: [staffId] },
    ]);
  });

  it("refuses a colleague's email", async () => {
    const salon = await createSalon(server);
    const { api, staffId } = await createEmployee(salon);

    const response = await api.patch(`/staff/${staffId}`).send({ email: salon.owner.email });

    expect(response.body.error.details.fields).toEqual({
      email: "Someone on your team already has this email address",
    });
  });

  it.each([{ name: "Boss" }, { title: "Manager" }, { colour: "#000000" }, { bookable: false }, { serviceIds: [] }])(
    "forbids a staff member to set %j on their own profile",
    async (changes) => {
      const { api, staffId } = await createEmployee(await createSalon(server));

      const response = await api.patch(`/staff/${staffId}`).send(changes);

      expect(response.status).toBe(403);
    },
  );
});

describe("DELETE /staff/:id", () => {
  it("refuses to remove the owner", async () => {
    const { owner } = await createSalon(server);

    const response = await owner.api.delete(`/staff/${owner.staffId}`);

    expect(response.body.error.code).toBe("owner_not_removable");
  });

  it("lists the future bookings that prevent the removal", async () => {
    const salon = await createSalon(server);
    const { staffId } = await createEmployee(salon);
    await createStaffBooking(salon, "2027-03-05 09:00", { staffId });
    const futureBooking = await createStaffBooking(salon, "2027-03-09 09:00", { staffId });

    const response = await salon.owner.api.delete(`/staff/${staffId}`);

    expect(response.body.error).toMatchObject({ code: "has_future_bookings", details: { bookings: [futureBooking] } });
  });

  it("ends the membership for a session that is already open", async () => {
    const salon = await createSalon(server);
    const employee = await createEmployee(salon);

    await removeStaffMember(salon, employee.staffId);

    expect((await employee.api.get("/me")).body.memberships).toEqual([]);
    expect((await employee.api.get(`/businesses/${salon.business.id}/staff`)).status).toBe(404);
  });

  it("removes the person from the team", async () => {
    const salon = await createSalon(server);
    const { staffId } = await createEmployee(salon);

    await removeStaffMember(salon, staffId);

    expect(await listStaffMembers(salon)).toMatchObject([{ name: "Ana Silva" }]);
  });

  it("removes the person from their services", async () => {
    const salon = await createSalon(server);
    const { staffId } = await createEmployee(salon);

    await removeStaffMember(salon, staffId);

    expect(await listServices(salon)).toMatchObject([{ staffIds: [salon.owner.staffId] }]);
  });

  it("leaves past bookings unchanged", async () => {
    const salon = await createSalon(server);
    const { staffId } = await createEmployee(salon);
    const booking = await createStaffBooking(salon, "2027-03-05 09:00", { staffId });

    await removeStaffMember(salon, staffId);

    expect((await salon.owner.api.get(`/bookings/${booking.id}`)).body).toMatchObject(booking);
  });

  it("lets a removed person join again", async () => {
    const salon = await createSalon(server);
    const employee = await createEmployee(salon);
    await removeStaffMember(salon, employee.staffId);
    const { id } = await createStaffMember(salon, { email: employee.email });

    const response = await employee.api.post(`/staff/${id}/accept`);

    expect(response.body).toMatchObject({ userId: employee.id, inviteStatus: "accepted" });
  });
});

describe("GET /businesses/:id/next-working-dates", () => {
  it("skips time off and days without shifts", async () => {
    const { business, owner } = await createSalon(server);
    await createTimeOff(owner, "2027-03-08 00:00", "2027-03-13 00:00");

    const response = await owner.api.get(`/businesses/${business.id}/next-working-dates`);

    expect(response.body.items).toEqual([{ staffId: owner.staffId, date: "2027-03-15" }]);
  });

  it("returns null for a person without shifts", async () => {
    const { business, owner } = await createSalon(server);
    await readBody(owner.api.put(`/staff/${owner.staffId}/hours`).send({ shifts: [], autoBreakRule: null }));

    const response = await owner.api.get(`/businesses/${business.id}/next-working-dates`);

    expect(response.body.items).toEqual([{ staffId: owner.staffId, date: null }]);
  });
});
