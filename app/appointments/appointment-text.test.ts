import { describe, expect, it, vi } from "vitest";
import { parseBerlinTime, TEST_NOW } from "@/dev/testing/test-time";
import { describeChangeDeadline, describeReminders, formatCountdown, formatAppointmentStart } from "./appointment-text";

vi.mock("@/lib/device/device-locale", () => ({ DEVICE_LOCALE: { timeZone: "Europe/Berlin", is24HourClock: false } }));

const NOW_MS = Date.parse(TEST_NOW);

function buildAppointment(berlinTime, business) {
  return {
    startAt: parseBerlinTime(berlinTime),
    business: { timeZone: "Europe/Berlin", cancelCutoffMin: 120, ...business },
  };
}

function buildReminder(berlinTime, overrides) {
  return { sendAt: parseBerlinTime(berlinTime), channel: "push", status: "pending", ...overrides };
}

it("names the zone of a start whose offset differs from the phone's", () => {
  expect(formatAppointmentStart(buildAppointment("2027-03-08 21:00", { timeZone: "Pacific/Auckland" }))).toBe(
    "Tue, Mar 9 at 9:00 AM Auckland time",
  );
});

describe("on 2027-03-08 at 10:20", () => {
  it.each([
    ["2027-03-08 10:15", "Now"],
    ["2027-03-08 11:00", "In 40 min"],
    ["2027-03-09 00:15", "Tomorrow"],
    ["2027-03-13 09:00", "In 5 days"],
    ["2027-05-04 09:00", "May 4, 2027"],
  ])("the countdown to %s is %s", (start, expected) => {
    expect(formatCountdown(buildAppointment(start), NOW_MS)).toBe(expected);
  });

  it.each([
    ["2027-03-08 12:15", 120, "This starts soon, so you won’t be able to change or cancel it in the app."],
    ["2027-03-08 12:20", 120, "You can change or cancel until 10:20 AM today."],
    ["2027-03-09 10:00", 120, "You can change or cancel until 8:00 AM tomorrow."],
    ["2027-03-28 10:00", 1440, "You can change or cancel until 9:00 AM on Sat, Mar 27."],
    ["2027-03-09 10:00", 0, "You can change or cancel until it starts."],
  ])("the deadline for %s with a cutoff of %i minutes reads: %s", (start, cancelCutoffMin, expected) => {
    expect(describeChangeDeadline(buildAppointment(start, { cancelCutoffMin }), NOW_MS)).toBe(expected);
  });
});

describe("describeReminders", () => {
  const startAt = parseBerlinTime("2027-03-09 15:00");

  it("lists the offset of each pending reminder", () => {
    const reminders = ["2027-03-08 15:00", "2027-03-09 13:00", "2027-03-09 14:30"].map((time) => buildReminder(time));

    expect(describeReminders({ startAt, reminders })).toBe("We’ll remind you 24 hours, 2 hours and 30 minutes before.");
  });

  it("lists an offset once for all its channels", () => {
    const reminders = [buildReminder("2027-03-09 13:00"), buildReminder("2027-03-09 13:00", { channel: "email" })];

    expect(describeReminders({ startAt, reminders })).toBe("We’ll remind you 2 hours before.");
  });

  it.each([{ status: "skipped" }, { channel: "sms" }])("promises nothing for a reminder with %o", (overrides) => {
    expect(describeReminders({ startAt, reminders: [buildReminder("2027-03-09 13:00", overrides)] })).toBeNull();
  });
});
