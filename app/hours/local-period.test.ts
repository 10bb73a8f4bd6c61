import { describe, expect, it } from "vitest";
import { buildBerlinRange } from "@/dev/testing/hours-fixtures";
import { changeFirstDate, changeStartTime, suggestPartialTimes, toInstantRange, toLocalPeriod } from "./local-period";

describe("toInstantRange", () => {
  it("gives the whole of 2027-03-28 in Berlin 23 hours", () => {
    const period = { firstDate: "2027-03-28", lastDate: "2027-03-28", start: "00:00", end: "24:00" };

    expect(toInstantRange(period, "Europe/Berlin")).toEqual({
      startAt: "2027-03-27T23:00:00.000Z",
      endAt: "2027-03-28T22:00:00.000Z",
    });
  });
});

describe("toLocalPeriod", () => {
  it("ends at 24:00 on the previous date when the range ends at midnight", () => {
    const range = { startAt: "2027-03-09T05:00:00Z", endAt: "2027-03-09T11:00:00Z" };

    expect(toLocalPeriod(range, "Pacific/Auckland")).toEqual({
      firstDate: "2027-03-09",
      lastDate: "2027-03-09",
      start: "18:00",
      end: "24:00",
    });
  });

  it("recognizes a whole day whose midnight is skipped by a clock change", () => {
    const period = { firstDate: "2027-09-05", lastDate: "2027-09-05", start: "00:00", end: "24:00" };

    expect(toLocalPeriod(toInstantRange(period, "America/Santiago"), "America/Santiago")).toEqual(period);
  });
});

describe("suggestPartialTimes", () => {
  const nowMs = Date.parse("2027-03-08T14:20:00+01:00");

  it("suggests the rest of today", () => {
    expect(suggestPartialTimes("2027-03-08", nowMs, "Europe/Berlin")).toEqual({ start: "14:15", end: "24:00" });
  });

  it("suggests the morning of another date", () => {
    expect(suggestPartialTimes("2027-03-09", nowMs, "Europe/Berlin")).toEqual({ start: "09:00", end: "12:00" });
  });
});

describe("changeFirstDate", () => {
  const week = { firstDate: "2027-03-15", lastDate: "2027-03-19" };

  it("moves both ends of a single day", () => {
    const day = { firstDate: "2027-03-09", lastDate: "2027-03-09" };

    expect(changeFirstDate(day, "2027-03-08")).toEqual({ firstDate: "2027-03-08", lastDate: "2027-03-08" });
  });

  it("keeps the last date of a longer range", () => {
    expect(changeFirstDate(week, "2027-03-17")).toEqual({ firstDate: "2027-03-17", lastDate: "2027-03-19" });
  });

  it("keeps the length when the first date passes the last", () => {
    expect(changeFirstDate(week, "2027-03-22")).toEqual({ firstDate: "2027-03-22", lastDate: "2027-03-26" });
  });
});

describe("changeStartTime", () => {
  const morning = buildBerlinRange("2027-03-09 09:00", "2027-03-09 12:00");

  it("keeps the end while it is after the start", () => {
    expect(changeStartTime(morning, "11:00", "Europe/Berlin")).toEqual(
      buildBerlinRange("2027-03-09 11:00", "2027-03-09 12:00"),
    );
  });

  it("keeps the duration when the start passes the end", () => {
    expect(changeStartTime(morning, "14:00", "Europe/Berlin")).toEqual(
      buildBerlinRange("2027-03-09 14:00", "2027-03-09 17:00"),
    );
  });
});
