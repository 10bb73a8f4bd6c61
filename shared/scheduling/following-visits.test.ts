import { expect, it } from "vitest";
import { TEST_TIME_ZONE } from "@/dev/testing/test-time";
import { getMovedStartMs } from "./following-visits";

function getMovedStart(visitStart: string, move: { from: string; to: string }): string {
  const seriesMove = { fromMs: Date.parse(move.from), toMs: Date.parse(move.to) };
  return new Date(getMovedStartMs(Date.parse(visitStart), seriesMove, TEST_TIME_ZONE)).toISOString();
}

it("keeps the new wall-clock time after the clocks change", () => {
  const move = { from: "2027-03-23T09:00+01:00", to: "2027-03-25T14:00+01:00" };

  expect(getMovedStart("2027-03-30T09:00+02:00", move)).toBe("2027-04-01T12:00:00.000Z");
});

it("moves a nonexistent time forward by the gap", () => {
  const move = { from: "2027-03-21T09:00+01:00", to: "2027-03-21T02:30+01:00" };

  expect(getMovedStart("2027-03-28T09:00+02:00", move)).toBe("2027-03-28T01:30:00.000Z");
});

it("gives the first visit the second occurrence of an ambiguous time", () => {
  const move = { from: "2027-10-31T09:00+01:00", to: "2027-10-31T02:30+01:00" };

  expect(getMovedStart(move.from, move)).toBe("2027-10-31T01:30:00.000Z");
});
