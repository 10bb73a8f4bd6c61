import { describe, expect, it } from "vitest";
import { createSalon, createUser } from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { formatSlotTimes } from "@/dev/testing/test-time";

const server = await setUpTestServer();

function getAvailability(user, { service, owner }, query: object) {
  return user.api
    .get("/availability")
    .query({ serviceId: service.id, staffId: owner.staffId, date: "2027-03-08", ...query });
}

async function listStaffSlotTimes(salon, query = {}) {
  const { body } = await getAvailability(salon.owner, salon, { source: "staff", ...query });
  return formatSlotTimes(body.days[0].slots);
}

describe("GET /availability with source staff", () => {
  it("offers slots inside the lead time", async () => {
    const salon = await createSalon(server, { leadTimeMin: 240 });

    expect((await listStaffSlotTimes(salon))[0]).toBe("10:30");
  });

  it("offers slots beyond maxAdvanceDays", async () => {
    const salon = await createSalon(server, { maxAdvanceDays: 7 });

    expect((await listStaffSlotTimes(salon, { date: "2027-04-06" }))[0]).toBe("09:00");
  });

  it("uses durationMin instead of the service's duration", async () => {
    const salon = await createSalon(server);

    expect(await listStaffSlotTimes(salon, { durationMin: 360 })).toEqual(["10:30", "10:45"]);
  });

  it("returns 404 to a client", async () => {
    const response = await getAvailability(await createUser(server), await createSalon(server), { source: "staff" });

    expect(response.status).toBe(404);
  });

  it("is required for durationMin", async () => {
    const response = await getAvailability(await createUser(server), await createSalon(server), { durationMin: 5 });

    expect(response.status).toBe(403);
  });
});
