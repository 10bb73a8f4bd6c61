import { expect, it } from "vitest";
import { createDatabaseIfMissing, createTemporaryDatabase, loadDatabaseUrl } from "./database";
import { findFreePort } from "./find-free-port";

it("creates a missing database", async () => {
  const database = await createTemporaryDatabase();
  await database.drop();

  await createDatabaseIfMissing(database.url);

  await expect(database.drop()).resolves.toBeUndefined();
});

it("names the address of an unreachable server without its password", async () => {
  const port = await findFreePort();

  await expect(createDatabaseIfMissing(`postgres://ana:secret@127.0.0.1:${port}/dayleaf`)).rejects.toThrow(
    `PostgreSQL at postgres://ana@127.0.0.1:${port}/dayleaf is unreachable (connect ECONNREFUSED 127.0.0.1:${port}). Set DATABASE_URL`,
  );
});

it("explains a refused login", async () => {
  const url = new URL(loadDatabaseUrl());
  url.searchParams.set("user", "dayleaf_unknown_role");

  await expect(createDatabaseIfMissing(url.href)).rejects.toThrow(
    /refused the login .* with a valid user and password/,
  );
});
