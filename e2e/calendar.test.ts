import {
  createClientBooking,
  createEmployee,
  createSalon,
  createStaffBooking,
  createUser,
} from "@/dev/testing/fixtures";
import { getButton } from "./support/locators";
import { openCalendar, openTab } from "./support/navigation";
import { openApp } from "./support/open-app";
import { expect, test } from "./support/test";
import { getCenter, startBookingDrag, startTouch } from "./support/touch";

/** Today, Ana has Eva at 11:00 and Ben has Kai at 12:00. */
async function createTwoBookings(server) {
  const salon = await createSalon(server);
  const ben = await createEmployee(salon);
  await createStaffBooking(salon, "2027-03-08 11:00", { client: { name: "Eva Novak" } });
  await createStaffBooking(salon, "2027-03-08 12:00", { client: { name: "Kai Mori" }, staffId: ben.staffId });
  return { owner: salon.owner, ben };
}

test("a client's booking appears in the owner's open calendar", async ({ page, server }) => {
  const salon = await createSalon(server);
  await openCalendar(page, salon.owner);
  await expect(page.getByText("No bookings today").last()).toBeVisible();

  await createClientBooking(salon, await createUser(server), "2027-03-08 11:00");

  await expect(getButton(page, "Mia Kranz, Cut, 11:00 – 11:30 AM, Ana")).toBeInViewport();
});

test("a booking dragged onto an occupied slot is rejected and returns to its position", async ({ page, server }) => {
  await openCalendar(page, (await createTwoBookings(server)).owner);
  const booking = getButton(page, "Eva Novak, Cut, 11:00 – 11:30 AM, Ana");
  const originalCenter = await getCenter(booking);

  const touch = await startBookingDrag(page, booking);
  await touch.moveTo(await getCenter(getButton(page, "Kai Mori, Cut, 12:00 – 12:30 PM, Ben")));
  await page.getByRole("status").getByText("Ben is busy").waitFor();
  await touch.release();

  await expect(page.getByRole("alert")).toContainText("Ben already has a booking at that time.");
  await expect(page.getByRole("status")).toBeHidden();
  expect(await getCenter(booking)).toEqual(originalCenter);
});

test("a booking dragged to a free slot of another column moves there", async ({ page, server }) => {
  await openCalendar(page, (await createTwoBookings(server)).owner);
  const booking = getButton(page, "Eva Novak, Cut, 11:00 – 11:30 AM, Ana");
  const start = await getCenter(booking);
  const noon = await getCenter(getButton(page, "Kai Mori, Cut, 12:00 – 12:30 PM, Ben"));
  const hourHeight = noon.y - start.y;

  const touch = await startBookingDrag(page, booking);
  await touch.moveTo({ x: noon.x, y: noon.y + hourHeight });
  await page.getByRole("status").getByText("1:00").waitFor();
  await touch.release();

  await expect(getButton(page, "Eva Novak, Cut, 1:00 – 1:30 PM, Ben")).toBeVisible();
});

test("holding a booking at the bottom edge scrolls to later hours", async ({ page, server }) => {
  await openCalendar(page, (await createTwoBookings(server)).owner);
  const booking = getButton(page, "Eva Novak, Cut, 11:00 – 11:30 AM, Ana");
  const touch = await startBookingDrag(page, booking);
  const viewport = await page.getByTestId("calendar-hours").boundingBox();

  await touch.moveTo({ x: 120, y: viewport.y + viewport.height });

  await expect(page.getByRole("status")).toContainText("Outside hours");
  await expect(booking).not.toBeInViewport();
});

test("a tap just under a five-minute booking opens it", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createStaffBooking(salon, "2027-03-08 11:00", { client: { name: "Pia Roth" }, durationMin: 5 });
  await openCalendar(page, salon.owner);
  const center = await getCenter(getButton(page, /^Pia Roth/));

  await page.touchscreen.tap(center.x, center.y + 20);

  await expect(page.getByRole("dialog", { name: "Booking" })).toContainText("11:00 – 11:05 AM");
});

test("zooming in keeps the same time at the top of the day", async ({ page, server }) => {
  await openCalendar(page, (await createTwoBookings(server)).owner);
  const hours = page.getByTestId("calendar-hours");
  await expect(hours).toHaveJSProperty("scrollTop", 530 * 1.6);

  await getButton(page, "Zoom in").tap();

  await expect(hours).toHaveJSProperty("scrollTop", 530 * 3);
});

test("a staff member sees only their own column", async ({ page, server }) => {
  await openCalendar(page, (await createTwoBookings(server)).ben);

  await expect(getButton(page, /booked$/)).toHaveAccessibleName("Ben Adler, 1 booked");
  await expect(page.getByText("Eva Novak")).toHaveCount(0);
});

test("swiping the week strip selects the same weekday of the next week", async ({ page, server }) => {
  await openCalendar(page, (await createSalon(server)).owner);
  const start = await getCenter(page.getByRole("radio", { name: "Saturday, March 13" }));

  const touch = await startTouch(page, start);
  await touch.moveTo({ x: start.x - 240, y: start.y });
  await touch.release();

  await expect(page.getByRole("radio", { name: "Monday, March 15" })).toBeChecked();
});

test("going offline shows the banner and disables booking", async ({ page, server }) => {
  await openCalendar(page, (await createSalon(server)).owner);
  await getButton(page, /^Free, 9:00/).waitFor();

  await page.context().setOffline(true);

  await expect(page.getByRole("alert")).toContainText("You’re offline. Last updated 10:20 AM.");
  await expect(getButton(page, "New booking")).toBeDisabled();
  await expect(getButton(page, /^Free, 9:00/)).toBeDisabled();
});

test("reconnecting hides the banner and enables booking", async ({ page, server }) => {
  await openCalendar(page, (await createSalon(server)).owner);
  await getButton(page, /^Free, 9:00/).waitFor();
  await page.context().setOffline(true);
  await page.getByRole("alert").waitFor();

  await page.context().setOffline(false);

  await expect(page.getByRole("alert")).toBeHidden();
  await expect(getButton(page, "New booking")).toBeEnabled();
  await expect(getButton(page, /^Free, 9:00/)).toBeEnabled();
});

test("a cold start without the server shows a booking 14 days ahead", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createStaffBooking(salon, "2027-03-22 09:00", { client: { name: "Eva Novak" } });
  await openApp(page, salon.owner);
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes("calendar.2027-03-22")));
  await page.route("**", (route) => (route.request().resourceType() === "xhr" ? route.abort() : route.continue()));

  await page.reload();
  await openTab(page, "Calendar");
  await getButton(page, /choose a date$/).tap();
  await page.getByRole("dialog").getByRole("radio", { name: "Monday, March 22" }).tap();

  await expect(getButton(page, "Eva Novak, Cut, 9:00 – 9:30 AM, Ana")).toBeVisible();
  await expect(page.getByRole("alert")).toContainText("You’re offline.");
});
