import { beforeAll, describe, expect, it } from "vitest";
import { createClient } from "@/dev/testing/client-fixtures";
import { createAccessScenario, type AccessScenario } from "@/dev/testing/create-access-scenario";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";

const server = await setUpTestServer();

describe.each([
  { caller: "no token", team: 401, create: 401, ownerOnly: 401, erase: 401 },
  { caller: "another client", team: 404, create: 404, ownerOnly: 404, erase: 404 },
  { caller: "the booking's client", team: 404, create: 404, ownerOnly: 404, erase: 404 },
  { caller: "a colleague", team: 200, create: 201, ownerOnly: 403, erase: 403 },
  { caller: "the assigned staff member", team: 200, create: 201, ownerOnly: 403, erase: 403 },
  { caller: "a removed staff member", team: 404, create: 404, ownerOnly: 404, erase: 404 },
  { caller: "the owner", team: 200, create: 201, ownerOnly: 200, erase: 204 },
  { caller: "another business's owner", team: 404, create: 404, ownerOnly: 404, erase: 404 },
] as const)("client and export routes called by $caller", ({ caller, team, create, ownerOnly, erase }) => {
  let scenario: AccessScenario;

  beforeAll(async () => {
    scenario = await createAccessScenario(server, caller);
  });

  function buildPath(route: string): string {
    const { businessId, clientId } = scenario.booking;
    return route.replace(":businessId", businessId).replace(":clientId", clientId);
  }

  it.each([
    ["/businesses/:businessId/clients", team],
    ["/businesses/:businessId/clients/count", team],
    ["/businesses/:businessId/clients/duplicates", team],
    ["/clients/:clientId", team],
    ["/clients/:clientId/bookings", team],
    ["/businesses/:businessId/exports/clients", ownerOnly],
    ["/businesses/:businessId/exports/bookings", ownerOnly],
  ])("GET %s returns %i", async (route, expectedStatus) => {
    const response = await scenario.api.get(buildPath(route));

    expect(response.status).toBe(expectedStatus);
  });

  it(`POST /businesses/:businessId/clients returns ${create}`, async () => {
    const response = await scenario.api.post(buildPath("/businesses/:businessId/clients")).send({ name: "Ada" });

    expect(response.status).toBe(create);
  });

  it.each([
    [{ note: "Mornings" }, team],
    [{ blocked: true }, ownerOnly],
  ])("PATCH /clients/:clientId with %j returns %i", async (body, expectedStatus) => {
    const response = await scenario.api.patch(buildPath("/clients/:clientId")).send(body);

    expect(response.status).toBe(expectedStatus);
  });

  it(`POST /clients/:clientId/merge returns ${ownerOnly}`, async () => {
    const duplicate = await createClient(scenario.salon);

    const response = await scenario.api.post(buildPath("/clients/:clientId/merge")).send({ duplicateId: duplicate.id });

    expect(response.status).toBe(ownerOnly);
  });

  it(`DELETE /clients/:clientId returns ${erase}`, async () => {
    const client = await createClient(scenario.salon);

    const response = await scenario.api.delete(`/clients/${client.id}`);

    expect(response.status).toBe(erase);
  });
});
