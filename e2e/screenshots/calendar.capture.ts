import { updateBooking } from "@/dev/testing/change-booking";
import { createEmployee, createSalon, createService, createStaffBooking, setDailyHours } from "@/dev/testing/fixtures";
import { createClosedPeriod, createTimeOff } from "@/dev/testing/hours-fixtures";
import { removeStaffMember } from "@/dev/testing/staff-fixtures";
import { STAFF_COLOURS } from "@/shared/schemas/staff";
import { captureLoadingAndError, captureScreen } from "../support/capture-screen";
import { getButton } from "../support/locators";
import { openCalendar, openTab } from "../support/navigation";
import { openApp } from "../support/open-app";
import { test } from "../support/test";
import { getCenter, startBookingDrag } from "../support/touch";

async function createBusySalon(server) {
  const salon = await createSalon(server);
  const ana = salon.owner;
  const ben = await createEmployee(salon);
  const cleo = await createEmployee(salon, { name: "Cleo Varga", colour: STAFF_COLOURS[2] });
  await setDailyHours(ana, { shift: "09:00-17:00", breaks: ["12:30-13:15"] });
  await setDailyHours(ben, { shift: "09:00-17:00", autoBreakRule: { afterMin: 150, breakMin: 30 } });
  const colour = await createService(salon, { name: "Full colour", durationMin: 90, bufferMin: 15 });
  const finish = await createService(salon, { name: "Cut & finish", durationMin: 60 });
  const fade = await createService(salon, { name: "Skin fade", durationMin: 45, bufferMin: 0 });
  const trim = await createService(salon, { name: "Beard trim", bufferMin: 0 });
  const patchTest = await createService(salon, { name: "Patch test", durationMin: 5, bufferMin: 0 });

  await createTimeOff(cleo, "2027-03-08 13:00", "2027-03-09 00:00", "Dentist");
  await createTimeOff(ana, "2027-03-12 00:00", "2027-03-13 00:00");
  for (const [{ staffId }, time, service, name, status] of [
    [ana, "08 09:00", colour, "Lena Fischer"],
    [ana, "08 11:00", finish, "Mia Kranz"],
    [ana, "08 13:30", finish, "Eva Novak"],
    [ben, "08 09:00", trim, "Tom Reyes", "completed"],
    [ben, "08 09:30", fade, "Jon Berg", "completed"],
    [ben, "08 10:30", fade, "Noor Haddad"],
    [ben, "08 11:30", trim, "Sam Ortiz"],
    [ben, "08 13:15", fade, "Kai Mori"],
    [cleo, "08 09:15", finish, "Zoë Dwyer", "no_show"],
    [cleo, "08 09:45", fade, "Iris Lund"],
    [cleo, "08 10:45", patchTest, "Pia Roth"],
    [cleo, "08 11:15", fade, "Maximiliane von Hohenzollern"],
    [cleo, "08 12:30", fade, "Uma Rao"],
    [ana, "09 09:30", colour, "Ines Costa"],
    [ana, "09 14:00", finish, "Max Weber"],
    [ana, "10 10:00", finish, "Tess Young"],
    [ana, "10 13:30", colour, "Christopher Lang"],
    [ana, "11 11:00", trim, "Yara Aziz"],
    [ana, "13 09:00", colour, "Cora Diaz"],
  ]) {
    const input = { staffId, serviceId: service.id, client: { name }, allowOutsideHours: true };
    const booking = await createStaffBooking(salon, `2027-03-${time}`, input);
    if (status) await updateBooking(ana, booking, { status });
  }
  return salon;
}

test("calendar drag", async ({ page, server }) => {
  await openCalendar(page, (await createBusySalon(server)).owner);
  const touch = await startBookingDrag(page, getButton(page, /^Mia Kranz/));
  await touch.moveTo(await getCenter(getButton(page, /^Noor Haddad/)));
  await captureScreen(page, "calendar/drag-conflict");
});

// A touch that is held while `captureScreen` resizes the viewport reports no release, so this starts its own.
test("calendar drop on a conflict", async ({ page, server }) => {
  await openCalendar(page, (await createBusySalon(server)).owner);
  const touch = await startBookingDrag(page, getButton(page, /^Mia Kranz/));
  await touch.moveTo(await getCenter(getButton(page, /^Noor Haddad/)));
  await page.getByRole("status").getByText("Ben is busy").waitFor();
  await touch.release();
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "calendar/drag-refused");
});

test("calendar", async ({ page, server }) => {
  await openCalendar(page, (await createBusySalon(server)).owner);
  await captureScreen(page, "calendar/day");
  await getButton(page, "Zoom in").tap();
  await captureScreen(page, "calendar/day-zoomed");
  await getButton(page, "Zoom out").tap();

  await page.getByRole("radio", { name: "Week" }).tap();
  await captureScreen(page, "calendar/week");
  await getButton(page, /choose a date$/).tap();
  await captureScreen(page, "calendar/month-picker");
  await page.context().setOffline(true);
  await page.getByRole("radio", { name: "Tuesday, March 23" }).tap();
  await captureScreen(page, "calendar/week-partly-cached");
  await page.getByRole("radio", { name: "Day", exact: true }).tap();
  await captureScreen(page, "calendar/not-cached");
  await getButton(page, "Today").tap();
  await captureScreen(page, "calendar/offline");
});

test("calendar with a whole day of time off", async ({ page, server }) => {
  const { owner } = await createSalon(server, { slotStepMin: 5 });
  await createTimeOff(owner, "2027-03-08 00:00", "2027-03-09 00:00", "Holiday");
  await openCalendar(page, owner);
  await getButton(page, "Zoom in").tap();
  await captureScreen(page, "calendar/time-off-zoomed");
});

test("calendar of a staff member", async ({ page, server }) => {
  const salon = await createSalon(server);
  const employee = await createEmployee(salon);
  await createStaffBooking(salon, "2027-03-08 11:00", { staffId: employee.staffId, client: { name: "Mia Kranz" } });
  await openCalendar(page, employee);
  await captureScreen(page, "calendar/staff");
  await page.getByRole("radio", { name: "Week" }).tap();
  await getButton(page, /choose a date$/).tap();
  await page.getByRole("dialog").getByRole("radio", { name: "Tuesday, March 23" }).tap();
  await captureScreen(page, "calendar/week-empty");
});

test("calendar with a removed staff member", async ({ page, server }) => {
  const salon = await createSalon(server);
  const { staffId } = await createEmployee(salon);
  await createStaffBooking(salon, "2027-03-08 09:00", { staffId, client: { name: "Tom Reyes" } });
  await createStaffBooking(salon, "2027-03-08 11:00", { client: { name: "Mia Kranz" } });
  await removeStaffMember(salon, staffId);
  await openCalendar(page, salon.owner);
  await captureScreen(page, "calendar/removed-staff");

  const touch = await startBookingDrag(page, getButton(page, /^Mia Kranz/));
  await touch.moveTo({ x: 300, y: 450 });
  await touch.release();
  await captureScreen(page, "calendar/removed-staff-drop");
});

test("calendar states", async ({ page, server }) => {
  const salon = await createSalon(server, { timeZone: "Europe/London" });
  const names = ["Ben Adler", "Dr. Ngozi Okafor-Williams", "Maximiliane Roth", "Dev Patel", "Eli Stone"];
  for (const [index, name] of names.entries()) await createEmployee(salon, { name, colour: STAFF_COLOURS[index + 1] });
  await createClosedPeriod(salon, "2027-03-09", "2027-03-09");
  await createStaffBooking(salon, "2027-03-10 11:00");

  await captureLoadingAndError(page, "calendar/day", /\/calendar\?/, async () => {
    await openApp(page, salon.owner);
    await openTab(page, "Calendar");
  });
  await captureScreen(page, "calendar/empty");
  await page.getByRole("radio", { name: "Tuesday, March 9" }).tap();
  await captureScreen(page, "calendar/closed");
  await captureLoadingAndError(page, "calendar/refresh", /\/calendar\?/, () =>
    page.getByRole("radio", { name: "Thursday, March 11" }).tap(),
  );

  await page.getByRole("radio", { name: "Wednesday, March 10" }).tap();
  const touch = await startBookingDrag(page, getButton(page, /^Walk-in/));
  await touch.moveTo({ x: 388, y: 450 });
  await page.getByRole("status").getByText("Eli").waitFor();
  await touch.release();
  await captureScreen(page, "calendar/moved");
});
