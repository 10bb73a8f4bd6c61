import { setTimeout as sleep } from "node:timers/promises";
import { sql } from "drizzle-orm";
import { pino } from "pino";
import { afterAll, expect, it } from "vitest";
import { createTemporaryDatabase } from "@/dev/database";
import { awaitPipelined } from "./await-pipelined";
import { createPool, type Database } from "./database";
import { isDatabaseUnavailable } from "./database-errors";
import { runTransaction } from "./run-transaction";

const database = await createTemporaryDatabase();
// With one connection, a query after a transaction runs on the connection that the transaction used.
const pool = createPool(database.url, pino({ level: "error" }), 1);
await pool.query("create table notes (text text)");
afterAll(async () => {
  await pool.end();
  await database.drop();
});

function runPipelined(startOperations: (db: Database) => unknown[]) {
  return runTransaction(pool, (db) => awaitPipelined(startOperations(db)));
}

/** Returns a Drizzle query, which sends its statement each time it is awaited. */
function insertNote(db: Database, text: string) {
  return db.execute(sql`insert into notes values (${text})`);
}

async function countNotes(text: string) {
  return (await pool.query("select from notes where text = $1", [text])).rowCount;
}

it("runs a Drizzle query once", async () => {
  await runPipelined((db) => [insertNote(db, "once")]);

  expect(await countNotes("once")).toBe(1);
});

it("rolls back a statement that an operation sends after another has failed", async () => {
  const result = runPipelined((db) => [
    Promise.reject(new Error("refused")),
    sleep(20).then(() => insertNote(db, "late")),
  ]);

  await expect(result).rejects.toThrow("refused");
  await sleep(40);
  expect(await countNotes("late")).toBe(0);
});

it("throws the error of the first operation in the list, whichever fails first", async () => {
  const operations = [sleep(1).then(() => Promise.reject(new Error("first"))), Promise.reject(new Error("second"))];

  await expect(awaitPipelined(operations)).rejects.toThrow("first");
});

it("throws the error that aborted the transaction, not that of a statement sent after it", async () => {
  const result = runPipelined((db) => [insertNote(db, "aborted"), db.$client.query("select 1 / 0")]);

  await expect(result).rejects.toThrow("division by zero");
});

it("leaves a named statement usable whose first two uses were in an aborted transaction", async () => {
  const statement = { name: "answer", text: "select 42 as answer" };
  const result = runPipelined(({ $client }) => [
    $client.query("select 1 / 0"),
    $client.query(statement),
    $client.query(statement),
  ]);
  await expect(result).rejects.toThrow("division by zero");

  expect((await pool.query(statement)).rows).toEqual([{ answer: 42 }]);
});

it.each([
  ["times out", { text: "select pg_sleep(1)", query_timeout: 10 }],
  ["loses the connection", { text: "select pg_terminate_backend(pg_backend_pid())" }],
])("reports the database as unavailable if a statement %s", async (_failure, statement) => {
  const result = runPipelined((db) => [insertNote(db, "unanswered"), db.$client.query(statement)]);

  await expect(result).rejects.toSatisfy(isDatabaseUnavailable);
});
