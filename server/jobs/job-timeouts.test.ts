import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { enforceJobTimeout } from "./job-timeouts";

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

function startWork(durationMs: number) {
  return new Promise<void>((resolve) => setTimeout(resolve, durationMs));
}

it("lets a job finish within 60 s", async () => {
  const result = enforceJobTimeout(startWork(59_999));

  await Promise.all([expect(result).resolves.toBeUndefined(), vi.runAllTimersAsync()]);
});

it("fails a job that takes longer than 60 s", async () => {
  const result = enforceJobTimeout(startWork(60_001));

  await Promise.all([expect(result).rejects.toThrow("job exceeded 60000 ms"), vi.runAllTimersAsync()]);
});
