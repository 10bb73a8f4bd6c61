import { expect, it } from "vitest";
import { findFreePort } from "@/dev/find-free-port";
import { runMigrations } from "./run-migrations";

it("names DATABASE_URL if the database is unreachable", async () => {
  const port = await findFreePort();

  await expect(runMigrations(`postgres://dayleaf@127.0.0.1:${port}/dayleaf`)).rejects.toThrow(
    `cannot connect to DATABASE_URL: connect ECONNREFUSED 127.0.0.1:${port}`,
  );
});
