import { eq, sql } from "drizzle-orm";
import { expect, it } from "vitest";
import { createEmployee, createSalon } from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";
import { waitForBlockedQueries } from "@/dev/testing/wait-for-blocked-queries";
import { staffMembers } from "@/drizzle/schema";
import { runTransaction } from "@/server/db/run-transaction";

const server = await setUpTestServer();

it("refuses a staff member who is removed while their request waits for the business lock", async () => {
  const salon = await createSalon(server);
  const { api, staffId } = await createEmployee(salon);
  const request = api.put(`/staff/${staffId}/hours`).send({ shifts: [], autoBreakRule: null });

  const { pendingStatus } = await runTransaction(server.context.pools.general, async (db) => {
    await db.execute(sql`select from businesses where id = ${salon.business.id} for no key update`);
    await db.update(staffMembers).set({ removedAt: new Date() }).where(eq(staffMembers.id, staffId));
    const status = request.then((response) => response.status);
    await waitForBlockedQueries(server.context.pools.general, 1);
    return { pendingStatus: status };
  });

  expect(await pendingStatus).toBe(404);
});
