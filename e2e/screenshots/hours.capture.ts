import { buildShift, createEmployee, createSalon, createStaffBooking, type TestSalon } from "@/dev/testing/fixtures";
import { createClosedPeriod, createShiftOverride, createTimeOff, setWeeklyHours } from "@/dev/testing/hours-fixtures";
import { captureLoadingAndError, captureScreen } from "../support/capture-screen";
import { blockLiveUpdates } from "../support/live-updates";
import { getButton } from "../support/locators";
import { openBusinessRow, openCalendar } from "../support/navigation";
import { test } from "../support/test";

async function createWorkingWeek({ owner }: TestSalon) {
  const shifts = [
    ...[1, 2, 3, 5].map((weekday) => ({ ...buildShift("09:00-17:00", ["12:30-13:15"]), weekday })),
    { ...buildShift("09:00-12:00"), weekday: 4 },
    { ...buildShift("14:00-20:00"), weekday: 4 },
    { ...buildShift("09:00-13:00"), weekday: 6 },
  ];
  await setWeeklyHours(owner, shifts, { afterMin: 180, breakMin: 15 });
  await createTimeOff(owner, "2027-03-12 00:00", "2027-03-12 24:00", "Training");
  await createTimeOff(owner, "2027-04-05 00:00", "2027-04-09 24:00", "Holiday");
  await createShiftOverride(owner, "2027-03-21", [buildShift("18:00-24:00", ["21:00-21:30"])]);
}

test("weekly hours", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createWorkingWeek(salon);
  await createStaffBooking(salon, "2027-03-10 11:00", { client: { name: "Tess Moran" } });
  await createStaffBooking(salon, "2027-03-17 13:15", { client: { name: "Yara Costa-Fernández de Albuquerque" } });
  await openBusinessRow(page, salon, /^Your hours/);
  await captureScreen(page, "hours/week");
  await getButton(page, /^Monday/).tap();
  await captureScreen(page, "hours/day");
  await getButton(page, "Done").tap();
  await getButton(page, /^Automatic break/).tap();
  await captureScreen(page, "hours/auto-break");
  await getButton(page, "Done").tap();
  await page.getByRole("switch", { name: "Works on Wednesday" }).tap();
  await getButton(page, "Save").tap();
  await getButton(page, "Keep editing").tap({ trial: true });
  await captureScreen(page, "hours/affected-bookings");
  await getButton(page, "Keep editing").tap();
  await getButton(page, /^Thursday/).tap();
  await getButton(page, /^Shift 2 starts/).tap();
  await page.getByRole("radio", { name: "Hour 10" }).tap();
  await captureScreen(page, "hours/time-picker");
  await page.getByRole("dialog", { name: "Shift 2 starts" }).getByRole("button", { name: "Done" }).tap();
  await captureScreen(page, "hours/day-invalid");
  await getButton(page, "Close").tap();
  await getButton(page, "Save").tap();
  await captureScreen(page, "hours/week-invalid");
});

test("time off and hours for one date", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createWorkingWeek(salon);
  const longReason = "Advanced colour correction course in Hamburg, including the journey there and back";
  await createTimeOff(salon.owner, "2027-05-04 10:30", "2027-05-06 10:00", longReason);
  await createClosedPeriod(salon, "2027-03-09", "2027-03-09");
  await openBusinessRow(page, salon, /^Your hours/);
  await getButton(page, /^Sun, Mar 21/).scrollIntoViewIfNeeded();
  await captureScreen(page, "hours/lists");
  for (const [buttonName, screenName] of [
    [/^Apr 5/, "time-off-days"],
    [/^May 4/, "time-off-times"],
    [/^Sun, Mar 21/, "override-edit"],
    [/^Add hours for one date/, "override-new"],
  ] as const) {
    await getButton(page, buttonName).tap();
    await captureScreen(page, `hours/${screenName}`);
    await getButton(page, "Close").tap();
  }
});

test("weekly hours while loading, failing and offline", async ({ page, server }) => {
  const salon = await createSalon(server, { timeZone: "Pacific/Auckland" });
  await blockLiveUpdates(page);
  await captureLoadingAndError(page, "hours/week", "**/hours", () => openBusinessRow(page, salon, /^Your hours/));
  await getButton(page, /^Every week is the same/).scrollIntoViewIfNeeded();
  await page.context().setOffline(true);
  await captureScreen(page, "hours/week-offline");
});

test("a week without hours", async ({ page, server }) => {
  const salon = await createSalon(server);
  await setWeeklyHours(salon.owner, []);
  await openBusinessRow(page, salon, /^Your hours/);
  await captureScreen(page, "hours/week-empty");
});

test("time off while loading, failing and affecting many bookings", async ({ page, server }) => {
  const salon = await createSalon(server);
  for (const hour of [10, 11, 12, 13, 14, 15, 16]) await createStaffBooking(salon, `2027-03-09 ${hour}:00`);
  await blockLiveUpdates(page);
  await captureLoadingAndError(page, "hours/time-off", "**/time-off", () =>
    openBusinessRow(page, salon, /^Your hours/),
  );
  await getButton(page, "Add time off").tap();
  await captureScreen(page, "hours/time-off-new");
  await page.getByRole("radio", { name: "Tomorrow" }).tap();
  await getButton(page, "Save").tap();
  await getButton(page, "Save anyway").tap({ trial: true });
  await captureScreen(page, "hours/time-off-affected-bookings");
  await getButton(page, /Tomorrow, 10:00 AM/).tap();
  await captureScreen(page, "hours/affected-booking-detail");
});

test("closed days", async ({ page, server }) => {
  const salon = await createSalon(server);
  await blockLiveUpdates(page);
  await captureLoadingAndError(page, "hours/closed", "**/closed-dates", () =>
    openBusinessRow(page, salon, /^Closed days/),
  );
  await captureScreen(page, "hours/closed-empty");
  await createClosedPeriod(salon, "2027-03-26", "2027-03-29", "Easter");
  await createClosedPeriod(salon, "2027-05-01", "2027-05-01", "Public holiday");
  await createClosedPeriod(salon, "2027-12-24", "2028-01-02");
  await openBusinessRow(page, salon, /^Closed days/);
  await captureScreen(page, "hours/closed");
  await getButton(page, /^Mar 26/).tap();
  await captureScreen(page, "hours/closed-form");
  await getButton(page, /^Last day/).tap();
  await page.getByLabel("Monday, March 22").tap();
  await captureScreen(page, "hours/date-picker");
  await getButton(page, "Done").tap();
  await captureScreen(page, "hours/closed-form-invalid");
  await getButton(page, "Reopen these days").tap();
  await captureScreen(page, "hours/reopen-confirmation");
});

test("one date's hours from the calendar", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createWorkingWeek(salon);
  await createEmployee(salon);
  await createEmployee(salon, { name: "Maximiliane von Hohenzollern" });
  await openCalendar(page, salon.owner);
  await getButton(page, "Ben Adler, Free").tap();
  await captureScreen(page, "hours/calendar-column");
  await getButton(page, /^Change hours/).tap();
  await getButton(page, "Copy the hours of Ana Silva").tap();
  await captureScreen(page, "hours/copy-colleague");
});
