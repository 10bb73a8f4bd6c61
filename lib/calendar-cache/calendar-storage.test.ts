import { describe, expect, it, vi } from "vitest";
import { buildCachedDay, buildCalendarBooking, buildLargeCachedDay, BUSINESS_ID } from "@/dev/testing/build-calendar";
import { listDates } from "@/shared/scheduling/local-date";
import { getOfflineDateRange } from "./cached-day";
import { createCalendarStorage } from "./calendar-storage";

function buildStorage(values = new Map<string, string>()) {
  const setItem = vi.fn(async (key, value) => void values.set(key, value));
  const storage = createCalendarStorage({
    setItem,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    removeItem: async (key) => void values.delete(key),
  });
  const listStoredDates = () => [...values.values()].map((json) => JSON.parse(json).date);
  return { storage, values, setItem, listStoredDates };
}

/** Each character of the note takes three bytes. */
function buildDayOfSize(date: string, byteCount: number) {
  return buildCachedDay(date, [buildCalendarBooking(`${date} 09:00`, 30, { note: "李".repeat(byteCount / 3) })]);
}

describe("replaceDays", () => {
  it("stores all 16 offline dates of a business with 20 staff and 300 bookings a day", async () => {
    const { storage, listStoredDates } = buildStorage();
    const dates = listDates(getOfflineDateRange("2027-03-08"));

    await storage.replaceDays(dates.map(buildLargeCachedDay));

    expect(listStoredDates()).toEqual(listDates({ firstDate: "2027-03-07", lastDate: "2027-03-22" }));
  });

  it("leaves out the latest dates when the total size exceeds the limit", async () => {
    const { storage, listStoredDates } = buildStorage();
    const dates = ["2027-03-11", "2027-03-10", "2027-03-09", "2027-03-08"];

    await storage.replaceDays(dates.map((date) => buildDayOfSize(date, 1_200_000)));

    expect(listStoredDates()).toEqual(["2027-03-08", "2027-03-09", "2027-03-10"]);
  });

  it("removes the old copy of a day that has grown too large to read on Android", async () => {
    const { storage, listStoredDates } = buildStorage();
    await storage.replaceDays([buildCachedDay("2027-03-08")]);

    await storage.replaceDays([buildDayOfSize("2027-03-08", 2_100_000)]);

    expect(listStoredDates()).toEqual([]);
  });

  it("writes an unchanged day only once", async () => {
    const { storage, setItem } = buildStorage();
    const day = buildCachedDay("2027-03-08");
    await storage.replaceDays([day]);

    await storage.replaceDays([day, buildCachedDay("2027-03-09")]);

    expect(setItem.mock.calls.map(([key]) => key)).toEqual([
      `dayleaf.calendar.2027-03-08.${BUSINESS_ID}`,
      `dayleaf.calendar.2027-03-09.${BUSINESS_ID}`,
    ]);
  });

  it("removes invalid days and keeps the app's other keys", async () => {
    const { storage, values } = buildStorage();
    values.set("dayleaf.calendar.2027-03-08", "{").set("dayleaf.session", "{}");
    await storage.readDays(vi.fn());

    await storage.replaceDays([]);

    expect([...values.keys()]).toEqual(["dayleaf.session"]);
  });
});

describe("readDays", () => {
  it.each(["{", '{"date":"2027-03-07"}'])("returns the valid days and skips the value %s", async (invalidJson) => {
    const { storage, values } = buildStorage(new Map([["dayleaf.calendar.2027-03-07", invalidJson]]));
    const day = buildCachedDay("2027-03-08", [buildCalendarBooking("2027-03-08 09:00", 30)]);
    await storage.replaceDays([day]);
    const handleDay = vi.fn();

    await buildStorage(values).storage.readDays(handleDay);

    expect(handleDay.mock.calls).toEqual([[day]]);
  });

  it("returns a day that was stored without the client's phone number", async () => {
    const { storage, values } = buildStorage();
    const booking = buildCalendarBooking("2027-03-08 09:00", 30, { clientPhone: undefined });
    await storage.replaceDays([buildCachedDay("2027-03-08", [booking])]);
    const handleDay = vi.fn();

    await buildStorage(values).storage.readDays(handleDay);

    expect(handleDay.mock.lastCall?.[0].columns[0].bookings).toEqual([{ ...booking, clientPhone: null }]);
  });
});
