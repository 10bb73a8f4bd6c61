import { beforeAll, describe, expect, it } from "vitest";
import { createAccessScenario } from "@/dev/testing/create-access-scenario";
import { createPasskey, requestRegistrationOptions } from "@/dev/testing/passkey-fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { createSoftwareAuthenticator } from "@/dev/testing/software-authenticator";

const server = await setUpTestServer();

describe.each([
  { caller: "no token", listedCount: undefined, options: 401, register: 401, remove: 401 },
  { caller: "another client", listedCount: 0, options: 200, register: 400, remove: 404 },
  { caller: "the booking's client", listedCount: 0, options: 200, register: 400, remove: 404 },
  { caller: "a colleague", listedCount: 0, options: 200, register: 400, remove: 404 },
  { caller: "the assigned staff member", listedCount: 1, options: 200, register: 201, remove: 204 },
  { caller: "a removed staff member", listedCount: 0, options: 200, register: 400, remove: 404 },
  { caller: "the owner", listedCount: 0, options: 200, register: 400, remove: 404 },
  { caller: "another business's owner", listedCount: 0, options: 200, register: 400, remove: 404 },
] as const)("passkey routes called by $caller", ({ caller, listedCount, options, register, remove }) => {
  let scenario;
  beforeAll(async () => {
    scenario = await createAccessScenario(server, caller);
  });

  it(`GET /me/passkeys ${listedCount ? "lists" : "omits"} the assigned staff member's passkey`, async () => {
    const { passkey } = await createPasskey(scenario.assignedStaffMember);

    const response = await scenario.api.get("/me/passkeys");

    expect(response.body.items?.filter(({ id }) => id === passkey.id).length).toBe(listedCount);
  });

  it(`POST /auth/passkey/register/options returns ${options}`, async () => {
    const response = await scenario.api.post("/auth/passkey/register/options");

    expect(response.status).toBe(options);
  });

  it(`POST /auth/passkey/register with the assigned staff member's challenge returns ${register}`, async () => {
    const registrationOptions = await requestRegistrationOptions(scenario.assignedStaffMember);
    const attestation = createSoftwareAuthenticator().createAttestation(registrationOptions);

    const response = await scenario.api.post("/auth/passkey/register").send(attestation);

    expect(response.status).toBe(register);
  });

  it(`DELETE /me/passkeys/:id of the assigned staff member returns ${remove}`, async () => {
    const { passkey } = await createPasskey(scenario.assignedStaffMember);

    const response = await scenario.api.delete(`/me/passkeys/${passkey.id}`);

    expect(response.status).toBe(remove);
  });
});
