import sharp from "sharp";
import type { Test } from "supertest";
import { describe, expect, it } from "vitest";
import { createAccessScenario, type AccessScenario, type Caller } from "@/dev/testing/create-access-scenario";
import { buildEmail, readBody } from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { buildStaffInput, createStaffMember } from "@/dev/testing/staff-fixtures";

const server = await setUpTestServer();
const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: "red" } })
  .png()
  .toBuffer();

interface RouteAccess {
  route: string;
  /** The status for a colleague, for the staff member whom the request concerns, and for the owner. */
  statuses: [number, number, number];
  sendRequest: (scenario: AccessScenario) => Promise<Awaited<Test>>;
}

function buildStaffPath({ assignedStaffMember }: AccessScenario, suffix = "") {
  return `/staff/${assignedStaffMember.staffId}${suffix}`;
}

async function postToInvitee({ api, salon }: AccessScenario, action: string) {
  const invitee = await createStaffMember(salon, { email: buildEmail() });
  return api.post(`/staff/${invitee.id}/${action}`);
}

const ROUTES: RouteAccess[] = [
  {
    route: "GET /businesses/:id/staff",
    statuses: [200, 200, 200],
    sendRequest: ({ api, salon }) => api.get(`/businesses/${salon.business.id}/staff`),
  },
  {
    route: "POST /businesses/:id/staff",
    statuses: [403, 403, 201],
    sendRequest: ({ api, salon }) => api.post(`/businesses/${salon.business.id}/staff`).send(buildStaffInput()),
  },
  {
    route: "GET /businesses/:id/next-working-dates",
    statuses: [403, 403, 200],
    sendRequest: ({ api, salon }) => api.get(`/businesses/${salon.business.id}/next-working-dates`),
  },
  {
    route: "PATCH /staff/:id",
    statuses: [403, 200, 200],
    sendRequest: (scenario) => scenario.api.patch(buildStaffPath(scenario)).send({ phone: "030 23125001" }),
  },
  {
    route: "DELETE /staff/:id",
    statuses: [403, 403, 204],
    async sendRequest(scenario) {
      const { api, salon, booking } = scenario;
      await readBody(salon.owner.api.post(`/bookings/${booking.id}/cancel`).send({ version: booking.version }));
      return api.delete(buildStaffPath(scenario));
    },
  },
  {
    route: "POST /staff/:id/invite",
    statuses: [403, 403, 200],
    sendRequest: (scenario) => postToInvitee(scenario, "invite"),
  },
  {
    route: "POST /staff/:id/accept for another person's invite",
    statuses: [404, 404, 404],
    sendRequest: (scenario) => postToInvitee(scenario, "accept"),
  },
  {
    route: "POST /staff/:id/decline for another person's invite",
    statuses: [404, 404, 404],
    sendRequest: (scenario) => postToInvitee(scenario, "decline"),
  },
  {
    route: "PUT /staff/:id/photo",
    statuses: [403, 200, 200],
    sendRequest: (scenario) => scenario.api.put(buildStaffPath(scenario, "/photo")).type("png").send(photo),
  },
  {
    route: "DELETE /staff/:id/photo",
    statuses: [403, 204, 204],
    sendRequest: (scenario) => scenario.api.delete(buildStaffPath(scenario, "/photo")),
  },
  {
    route: "GET /staff/:id/upcoming-bookings",
    statuses: [403, 403, 200],
    sendRequest: (scenario) => scenario.api.get(buildStaffPath(scenario, "/upcoming-bookings")),
  },
  {
    route: "POST /staff/:id/reassign-bookings",
    statuses: [403, 403, 200],
    sendRequest: (scenario) =>
      scenario.api
        .post(buildStaffPath(scenario, "/reassign-bookings"))
        .send({ bookings: [scenario.booking], targetStaffId: "any" }),
  },
  {
    route: "POST /staff/:id/cancel-bookings",
    statuses: [403, 403, 204],
    sendRequest: (scenario) =>
      scenario.api.post(buildStaffPath(scenario, "/cancel-bookings")).send({ bookings: [scenario.booking] }),
  },
];

describe.each(ROUTES)("$route", ({ statuses: [colleagueStatus, ownStatus, ownerStatus], sendRequest }) => {
  it.concurrent.each<[number, Caller]>([
    [401, "no token"],
    [404, "another client"],
    [404, "the booking's client"],
    [colleagueStatus, "a colleague"],
    [ownStatus, "the assigned staff member"],
    [404, "a removed staff member"],
    [ownerStatus, "the owner"],
    [404, "another business's owner"],
  ])("returns %i for %s", async (expectedStatus, caller) => {
    const scenario = await createAccessScenario(server, caller);

    const response = await sendRequest(scenario);

    expect(response.status).toBe(expectedStatus);
  });
});
