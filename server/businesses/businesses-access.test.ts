import { describe, expect, it } from "vitest";
import { createAccessScenario } from "@/dev/testing/create-access-scenario";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";

const server = await setUpTestServer();

describe.each([
  { caller: "no token", read: 401, update: 401 },
  { caller: "another client", read: 404, update: 404 },
  { caller: "the booking's client", read: 404, update: 404 },
  { caller: "a colleague", read: 200, update: 403 },
  { caller: "the assigned staff member", read: 200, update: 403 },
  { caller: "a removed staff member", read: 404, update: 404 },
  { caller: "the owner", read: 200, update: 200 },
  { caller: "another business's owner", read: 404, update: 404 },
] as const)("business routes called by $caller", ({ caller, read, update }) => {
  it(`GET /businesses/:id returns ${read}`, async () => {
    const { api, salon } = await createAccessScenario(server, caller);

    expect((await api.get(`/businesses/${salon.business.id}`)).status).toBe(read);
  });

  it(`PATCH /businesses/:id returns ${update}`, async () => {
    const { api, salon } = await createAccessScenario(server, caller);

    expect((await api.patch(`/businesses/${salon.business.id}`).send({ name: "Alder Studio" })).status).toBe(update);
  });
});
