import { setTimeout as sleep } from "node:timers/promises";
import { expect, it } from "vitest";
import { awaitPipelined } from "./await-pipelined";

async function failLater(message: string) {
  await sleep(1);
  throw new Error(message);
}

it("waits for the other operations after a failure", async () => {
  let hasFinished = false;
  const slowOperation = sleep(1).then(() => (hasFinished = true));

  await expect(awaitPipelined([Promise.reject(new Error("failed")), slowOperation])).rejects.toThrow("failed");

  expect(hasFinished).toBe(true);
});

it("throws the error of the first operation in the list, whichever fails first", async () => {
  await expect(awaitPipelined([failLater("first"), Promise.reject(new Error("second"))])).rejects.toThrow("first");
});
