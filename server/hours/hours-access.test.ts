import { beforeAll, describe, expect, it } from "vitest";
import { createAccessScenario, type AccessScenario } from "@/dev/testing/create-access-scenario";
import { buildShift } from "@/dev/testing/fixtures";
import { buildBerlinRange, createTimeOff } from "@/dev/testing/hours-fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";

const server = await setUpTestServer();

const TIME_OFF_INPUT = buildBerlinRange("2027-03-11 09:00", "2027-03-11 10:00");
const CLOSED_RANGE = { firstDate: "2027-03-26", lastDate: "2027-03-29" };

describe.each([
  { caller: "no token", readOrReplace: 401, create: 401, reset: 401, update: 401, remove: 401 },
  { caller: "another client", readOrReplace: 404, create: 404, reset: 404, update: 404, remove: 404 },
  { caller: "the booking's client", readOrReplace: 404, create: 404, reset: 404, update: 404, remove: 404 },
  { caller: "a colleague", readOrReplace: 403, create: 403, reset: 403, update: 404, remove: 404 },
  { caller: "the assigned staff member", readOrReplace: 200, create: 201, reset: 204, update: 200, remove: 204 },
  { caller: "a removed staff member", readOrReplace: 404, create: 404, reset: 404, update: 404, remove: 404 },
  { caller: "the owner", readOrReplace: 200, create: 201, reset: 204, update: 200, remove: 204 },
  { caller: "another business's owner", readOrReplace: 404, create: 404, reset: 404, update: 404, remove: 404 },
] as const)(
  "a staff member's hours routes called by $caller",
  ({ caller, readOrReplace, create, reset, update, remove }) => {
    let scenario: AccessScenario;
    let staffPath: string;

    beforeAll(async () => {
      scenario = await createAccessScenario(server, caller);
      staffPath = `/staff/${scenario.assignedStaffMember.staffId}`;
    });

    it.each(["hours", "time-off", "shift-overrides"])(
      `GET /staff/:id/%s returns ${readOrReplace}`,
      async (resource) => {
        const response = await scenario.api.get(`${staffPath}/${resource}`);

        expect(response.status).toBe(readOrReplace);
      },
    );

    it(`PUT /staff/:id/hours returns ${readOrReplace}`, async () => {
      const shifts = [{ ...buildShift("09:00-12:00"), weekday: 2 }];

      const response = await scenario.api.put(`${staffPath}/hours`).send({ shifts, autoBreakRule: null });

      expect(response.status).toBe(readOrReplace);
    });

    it(`PUT /staff/:id/shift-overrides/:date returns ${readOrReplace}`, async () => {
      const response = await scenario.api.put(`${staffPath}/shift-overrides/2027-03-12`).send({ shifts: [] });

      expect(response.status).toBe(readOrReplace);
    });

    it(`POST /staff/:id/shift-overrides/:date/reset returns ${reset}`, async () => {
      const response = await scenario.api.post(`${staffPath}/shift-overrides/2027-03-12/reset`);

      expect(response.status).toBe(reset);
    });

    it(`POST /staff/:id/time-off returns ${create}`, async () => {
      const response = await scenario.api.post(`${staffPath}/time-off`).send(TIME_OFF_INPUT);

      expect(response.status).toBe(create);
    });

    it(`PUT /time-off/:id returns ${update}`, async () => {
      const { id } = await createTimeOff(scenario.assignedStaffMember, "2027-03-15 09:00", "2027-03-15 10:00");

      const response = await scenario.api.put(`/time-off/${id}`).send(TIME_OFF_INPUT);

      expect(response.status).toBe(update);
    });

    it(`DELETE /time-off/:id returns ${remove}`, async () => {
      const { id } = await createTimeOff(scenario.assignedStaffMember, "2027-03-16 09:00", "2027-03-16 10:00");

      const response = await scenario.api.delete(`/time-off/${id}`);

      expect(response.status).toBe(remove);
    });
  },
);

describe.each([
  { caller: "no token", list: 401, create: 401, update: 401, remove: 401 },
  { caller: "the booking's client", list: 404, create: 404, update: 404, remove: 404 },
  { caller: "the assigned staff member", list: 200, create: 403, update: 403, remove: 403 },
  { caller: "a removed staff member", list: 404, create: 404, update: 404, remove: 404 },
  { caller: "the owner", list: 200, create: 201, update: 200, remove: 204 },
  { caller: "another business's owner", list: 404, create: 404, update: 404, remove: 404 },
] as const)("/businesses/:id/closed-dates called by $caller", ({ caller, list, create, update, remove }) => {
  let scenario: AccessScenario;
  let path: string;

  beforeAll(async () => {
    scenario = await createAccessScenario(server, caller);
    path = `/businesses/${scenario.salon.business.id}/closed-dates`;
  });

  it(`GET returns ${list}`, async () => {
    const response = await scenario.api.get(path);

    expect(response.status).toBe(list);
  });

  it(`POST returns ${create}`, async () => {
    const response = await scenario.api.post(path).send(CLOSED_RANGE);

    expect(response.status).toBe(create);
  });

  it(`PUT returns ${update}`, async () => {
    const response = await scenario.api.put(path).query(CLOSED_RANGE).send(CLOSED_RANGE);

    expect(response.status).toBe(update);
  });

  it(`DELETE returns ${remove}`, async () => {
    const response = await scenario.api.delete(path).query(CLOSED_RANGE);

    expect(response.status).toBe(remove);
  });
});

it.each([
  ["no token", 401],
  ["the booking's client", 404],
  ["the assigned staff member", 403],
  ["a removed staff member", 404],
  ["the owner", 200],
  ["another business's owner", 404],
] as const)("GET /businesses/:id/time-off called by %s returns %i", async (caller, expectedStatus) => {
  const { api, salon } = await createAccessScenario(server, caller);

  const response = await api.get(`/businesses/${salon.business.id}/time-off`);

  expect(response.status).toBe(expectedStatus);
});
