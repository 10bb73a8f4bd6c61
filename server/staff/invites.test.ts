import { describe, expect, it } from "vitest";
import { buildEmail, createEmployee, createSalon, createUser, readBody } from "@/dev/testing/fixtures";
import { waitForJobs } from "@/dev/testing/jobs";
import { readSubjects } from "@/dev/testing/messages";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { buildStaffInput, createStaffMember, listStaffMembers } from "@/dev/testing/staff-fixtures";
import { DEFAULT_RATE_LIMITS } from "@/server/http/rate-limits";

const hourly = { ...DEFAULT_RATE_LIMITS.hourly, invitesPerUser: 3, inviteResendsPerStaffMember: 1 };
const server = await setUpTestServer({ rateLimits: { ...DEFAULT_RATE_LIMITS, hourly } });

const INVITE_SUBJECT = "Join Willow Studio on Dayleaf";

async function createInvite() {
  const salon = await createSalon(server);
  const invitee = await createUser(server);
  const { id: staffId } = await createStaffMember(salon, { email: invitee.email });
  await waitForJobs(server);
  return { salon, owner: salon.owner, invitee, staffId };
}

describe("sending an invite", () => {
  it("emails a new staff member once", async () => {
    const { invitee } = await createInvite();

    expect(await readSubjects(server, invitee)).toEqual([INVITE_SUBJECT]);
  });

  it("tells the invitee who invited them", async () => {
    const { invitee, staffId } = await createInvite();

    const response = await invitee.api.get("/me");

    expect(response.body.invitations).toEqual([
      {
        staffId,
        businessName: "Willow Studio",
        inviterName: "Ana Silva",
        inviteeName: "Dev Patel",
        title: "Colourist",
      },
    ]);
  });

  it("emails a corrected address", async () => {
    const { owner, staffId } = await createInvite();
    const email = buildEmail();

    await readBody(owner.api.patch(`/staff/${staffId}`).send({ email }));

    expect(await readSubjects(server, { email })).toEqual([INVITE_SUBJECT]);
  });

  it("sends nothing again when an edit repeats the address", async () => {
    const { owner, invitee, staffId } = await createInvite();

    await readBody(owner.api.patch(`/staff/${staffId}`).send({ email: invitee.email, title: "Manager" }));

    expect(await readSubjects(server, invitee)).toEqual([INVITE_SUBJECT]);
  });

  it("sends nothing to the new contact address of someone who has joined", async () => {
    const { api, staffId } = await createEmployee(await createSalon(server));
    const email = buildEmail();

    await readBody(api.patch(`/staff/${staffId}`).send({ email }));

    expect(await readSubjects(server, { email })).toEqual([]);
  });

  it("counts new, corrected and resent invites towards one hourly limit", async () => {
    const { salon, owner, staffId } = await createInvite();
    await readBody(owner.api.patch(`/staff/${staffId}`).send({ email: buildEmail() }));
    await readBody(owner.api.post(`/staff/${staffId}/invite`));

    const response = await owner.api
      .post(`/businesses/${salon.business.id}/staff`)
      .send(buildStaffInput({ email: buildEmail() }));

    expect(response.status).toBe(429);
  });
});

describe("POST /staff/:id/invite", () => {
  it("emails the invite again", async () => {
    const { owner, invitee, staffId } = await createInvite();

    await readBody(owner.api.post(`/staff/${staffId}/invite`));

    expect(await readSubjects(server, invitee)).toEqual([INVITE_SUBJECT, INVITE_SUBJECT]);
  });

  it("makes a declined invite pending", async () => {
    const { owner, invitee, staffId } = await createInvite();
    await readBody(invitee.api.post(`/staff/${staffId}/decline`));

    const response = await owner.api.post(`/staff/${staffId}/invite`);

    expect(response.body.inviteStatus).toBe("pending");
  });

  it("limits resends to one person", async () => {
    const { owner, staffId } = await createInvite();
    await readBody(owner.api.post(`/staff/${staffId}/invite`));

    const response = await owner.api.post(`/staff/${staffId}/invite`);

    expect(response.status).toBe(429);
  });

  it("refuses a person without an email", async () => {
    const salon = await createSalon(server);
    const { id } = await createStaffMember(salon);

    const response = await salon.owner.api.post(`/staff/${id}/invite`);

    expect(response.body.error.details.fields).toEqual({ email: "Add an email address to send an invite" });
  });

  it("refuses a person who has joined", async () => {
    const salon = await createSalon(server);
    const { staffId } = await createEmployee(salon);

    const response = await salon.owner.api.post(`/staff/${staffId}/invite`);

    expect(response.body.error.details.fields).toEqual({ email: "They have already joined your team" });
  });
});

describe("answering an invite", () => {
  it("turns an accepted invite into a membership", async () => {
    const { invitee, staffId } = await createInvite();

    await readBody(invitee.api.post(`/staff/${staffId}/accept`));

    expect((await invitee.api.get("/me")).body).toMatchObject({
      invitations: [],
      memberships: [{ staffId, role: "staff" }],
    });
  });

  it("succeeds when the invitee accepts again", async () => {
    const { invitee, staffId } = await createInvite();
    await readBody(invitee.api.post(`/staff/${staffId}/accept`));

    const response = await invitee.api.post(`/staff/${staffId}/accept`);

    expect(response.body).toMatchObject({ inviteStatus: "accepted", userId: invitee.id });
  });

  it("shows a declined invite to the owner", async () => {
    const { salon, invitee, staffId } = await createInvite();

    await readBody(invitee.api.post(`/staff/${staffId}/decline`));

    expect((await listStaffMembers(salon))[1]).toMatchObject({ inviteStatus: "declined", userId: null });
  });

  it.each([
    ["accept", "decline"],
    ["decline", "accept"],
  ])("refuses %s after %s", async (secondAnswer, firstAnswer) => {
    const { invitee, staffId } = await createInvite();
    await readBody(invitee.api.post(`/staff/${staffId}/${firstAnswer}`));

    const response = await invitee.api.post(`/staff/${staffId}/${secondAnswer}`);

    expect(response.status).toBe(404);
  });

  it("refuses the previous address after a correction", async () => {
    const { owner, invitee, staffId } = await createInvite();
    await readBody(owner.api.patch(`/staff/${staffId}`).send({ email: buildEmail() }));

    const response = await invitee.api.post(`/staff/${staffId}/accept`);

    expect(response.status).toBe(404);
  });

  it("refuses the invite of a removed person", async () => {
    const { owner, invitee, staffId } = await createInvite();
    await readBody(owner.api.delete(`/staff/${staffId}`));

    const response = await invitee.api.post(`/staff/${staffId}/accept`);

    expect(response.status).toBe(404);
  });
});
