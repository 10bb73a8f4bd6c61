import { describe, expect, it } from "vitest";
import { createAccessScenario } from "@/dev/testing/create-access-scenario";
import { readBody } from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";

const server = await setUpTestServer();

// `staffName` and `staffSession` are what the assigned staff member gets from `GET /me` after the caller's request.
describe.each([
  { caller: "no token", update: 401, staffName: "Ben Adler", logout: 401, staffSession: 200 },
  { caller: "another client", update: 200, staffName: "Ben Adler", logout: 204, staffSession: 200 },
  { caller: "the booking's client", update: 200, staffName: "Ben Adler", logout: 204, staffSession: 200 },
  { caller: "a colleague", update: 200, staffName: "Ben Adler", logout: 204, staffSession: 200 },
  { caller: "the assigned staff member", update: 200, staffName: "Zoë", logout: 204, staffSession: 401 },
  { caller: "a removed staff member", update: 200, staffName: "Ben Adler", logout: 204, staffSession: 200 },
  { caller: "the owner", update: 200, staffName: "Ben Adler", logout: 204, staffSession: 200 },
  { caller: "another business's owner", update: 200, staffName: "Ben Adler", logout: 204, staffSession: 200 },
] as const)("account routes called by $caller", ({ caller, update, staffName, logout, staffSession }) => {
  it(`PATCH /me returns ${update} and changes no other user`, async () => {
    const { api, assignedStaffMember } = await createAccessScenario(server, caller);

    await api.patch("/me").send({ id: assignedStaffMember.id, name: "Zoë" }).expect(update);

    expect((await readBody(assignedStaffMember.api.get("/me"))).user.name).toBe(staffName);
  });

  it(`POST /auth/logout/all returns ${logout} and signs out no other user`, async () => {
    const { api, assignedStaffMember } = await createAccessScenario(server, caller);

    await api.post("/auth/logout/all").expect(logout);

    expect((await assignedStaffMember.api.get("/me")).status).toBe(staffSession);
  });
});
