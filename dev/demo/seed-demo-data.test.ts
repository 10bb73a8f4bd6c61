import { expect, inject, it, onTestFinished } from "vitest";
import { createUser } from "@/dev/testing/fixtures";
import { startTestServer } from "@/dev/testing/start-test-server";
import { DEMO_LOGINS } from "./demo-logins";
import { seedDemoData } from "./seed-demo-data";

it.each([
  "2027-03-22T00:10:00Z",
  "2027-03-23T04:00:00Z",
  "2027-03-24T09:00:00Z",
  "2027-03-25T13:00:00Z",
  "2027-03-26T17:00:00Z",
  "2027-03-27T21:00:00Z",
  "2027-03-28T23:50:00Z",
])("gives the demo client two upcoming appointments when seeded at %s", async (now) => {
  const server = await startTestServer({ templateUrl: inject("templateUrl") });
  onTestFinished(() => server.stop());
  server.setNow(now);

  await seedDemoData(server.context);

  const response = await (await createUser(server, DEMO_LOGINS.client)).api.get("/me/bookings");
  expect(response.body.items).toMatchObject([{ serviceName: "Cut & finish" }, { serviceName: "Check-up and clean" }]);
});
