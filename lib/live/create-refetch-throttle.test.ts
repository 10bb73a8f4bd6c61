import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { createRefetchThrottle } from "./create-refetch-throttle";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it("passes the first request on at once", () => {
  const refetch = vi.fn();

  createRefetchThrottle(refetch).requestRefetch(["Schedule"]);

  expect(refetch.mock.calls).toEqual([[["Schedule"]]]);
});

it("merges the rest of a burst into one refetch", () => {
  const refetch = vi.fn();
  const { requestRefetch } = createRefetchThrottle(refetch);

  requestRefetch(["Schedule"]);
  requestRefetch(["Inbox", "Schedule"]);
  requestRefetch(["Schedule", "Staff"]);
  vi.runAllTimers();

  expect(refetch.mock.calls).toEqual([[["Schedule"]], [["Inbox", "Schedule", "Staff"]]]);
});

it("discards pending requests when it is cancelled", () => {
  const refetch = vi.fn();
  const { requestRefetch, cancel } = createRefetchThrottle(refetch);
  requestRefetch(["Schedule"]);
  requestRefetch(["Inbox"]);

  cancel();
  vi.runAllTimers();

  expect(refetch.mock.calls).toEqual([[["Schedule"]]]);
});
