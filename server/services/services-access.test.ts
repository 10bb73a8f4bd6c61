import { describe, expect, it } from "vitest";
import { createAccessScenario } from "@/dev/testing/create-access-scenario";
import { createService } from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";

const server = await setUpTestServer();

describe.each([
  { caller: "no token", list: 401, create: 401, update: 401, remove: 401 },
  { caller: "another client", list: 404, create: 404, update: 404, remove: 404 },
  { caller: "the booking's client", list: 404, create: 404, update: 404, remove: 404 },
  { caller: "a colleague", list: 200, create: 403, update: 403, remove: 403 },
  { caller: "the assigned staff member", list: 200, create: 403, update: 403, remove: 403 },
  { caller: "a removed staff member", list: 404, create: 404, update: 404, remove: 404 },
  { caller: "the owner", list: 200, create: 201, update: 200, remove: 204 },
  { caller: "another business's owner", list: 404, create: 404, update: 404, remove: 404 },
] as const)("service routes called by $caller", ({ caller, list, create, update, remove }) => {
  it(`GET /businesses/:id/services returns ${list}`, async () => {
    const { api, salon } = await createAccessScenario(server, caller);

    const response = await api.get(`/businesses/${salon.business.id}/services`);

    expect(response.status).toBe(list);
  });

  it(`POST /businesses/:id/services returns ${create}`, async () => {
    const { api, salon } = await createAccessScenario(server, caller);
    const input = { name: "Trim", durationMin: 30, bufferMin: 0, priceMinor: 1500, staffIds: [] };

    const response = await api.post(`/businesses/${salon.business.id}/services`).send(input);

    expect(response.status).toBe(create);
  });

  it(`PATCH /services/:id returns ${update}`, async () => {
    const { api, salon } = await createAccessScenario(server, caller);

    const response = await api.patch(`/services/${salon.service.id}`).send({ name: "Trim" });

    expect(response.status).toBe(update);
  });

  it(`DELETE /services/:id returns ${remove}`, async () => {
    const { api, salon } = await createAccessScenario(server, caller);
    const service = await createService(salon);

    const response = await api.delete(`/services/${service.id}`);

    expect(response.status).toBe(remove);
  });
});
