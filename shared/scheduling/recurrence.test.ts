import { describe, expect, it } from "vitest";
import { TEST_TIME_ZONE } from "@/dev/testing/test-time";
import type { Recurrence } from "@/shared/schemas/series";
import { listRecurringStarts } from "./recurrence";

const [SUNDAY, TUESDAY, THURSDAY] = [0, 2, 4];

function listUtcStarts(startAt: string, recurrence: Recurrence): string[] {
  const starts = listRecurringStarts(Date.parse(startAt), recurrence, TEST_TIME_ZONE);
  return starts.map((startMs) => new Date(startMs).toISOString().slice(0, 16));
}

describe("listRecurringStarts", () => {
  it("alternates between the weekdays and stops at visitCount", () => {
    const starts = listUtcStarts("2027-03-09T08:00Z", {
      intervalWeeks: 1,
      weekdays: [THURSDAY, TUESDAY],
      visitCount: 3,
    });

    expect(starts).toEqual(["2027-03-09T08:00", "2027-03-11T08:00", "2027-03-16T08:00"]);
  });

  it("counts intervalWeeks from the start date", () => {
    const starts = listUtcStarts("2027-01-07T08:00Z", {
      intervalWeeks: 3,
      weekdays: [TUESDAY, THURSDAY],
      visitCount: 4,
    });

    expect(starts).toEqual(["2027-01-07T08:00", "2027-01-12T08:00", "2027-01-28T08:00", "2027-02-02T08:00"]);
  });

  it("omits the start date if its weekday is not chosen", () => {
    const starts = listUtcStarts("2027-03-09T08:00Z", { intervalWeeks: 1, weekdays: [THURSDAY], visitCount: 2 });

    expect(starts).toEqual(["2027-03-11T08:00", "2027-03-18T08:00"]);
  });

  it("ignores a duplicate weekday", () => {
    const starts = listUtcStarts("2027-03-09T08:00Z", {
      intervalWeeks: 1,
      weekdays: [TUESDAY, TUESDAY],
      visitCount: 2,
    });

    expect(starts).toEqual(["2027-03-09T08:00", "2027-03-16T08:00"]);
  });

  it("keeps the local time when the clocks go forward", () => {
    const starts = listUtcStarts("2027-03-23T08:00Z", { intervalWeeks: 1, weekdays: [TUESDAY], visitCount: 2 });

    expect(starts).toEqual(["2027-03-23T08:00", "2027-03-30T07:00"]);
  });

  it("moves only the visit whose local time does not exist", () => {
    const starts = listUtcStarts("2027-03-21T01:30Z", { intervalWeeks: 1, weekdays: [SUNDAY], visitCount: 3 });

    expect(starts).toEqual(["2027-03-21T01:30", "2027-03-28T01:30", "2027-04-04T00:30"]);
  });

  it("keeps a start at the second occurrence of an ambiguous time", () => {
    const starts = listUtcStarts("2027-10-31T01:30Z", { intervalWeeks: 1, weekdays: [SUNDAY], visitCount: 2 });

    expect(starts).toEqual(["2027-10-31T01:30", "2027-11-07T01:30"]);
  });
});
