import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 10;
const WAIT_TIMEOUT_MS = 25_000;

export async function waitUntil(checkCondition: () => boolean | Promise<boolean>): Promise<void> {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await checkCondition())) {
    if (Date.now() > deadlineMs) throw new Error(`condition is still false after ${WAIT_TIMEOUT_MS} ms`);
    await sleep(POLL_INTERVAL_MS);
  }
}
