import type { Page } from "@playwright/test";
import { buildEmail, createSalon, createService, createStaffBooking, type TestSalon } from "@/dev/testing/fixtures";
import { waitForJobs } from "@/dev/testing/jobs";
import { createSeries } from "@/dev/testing/series-fixtures";
import { formatSlotTimes } from "@/dev/testing/test-time";
import { getButton, getTextbox } from "./support/locators";
import { openCalendar } from "./support/navigation";
import { expect, test } from "./support/test";

/** Takes two taps: today's 9:00 slot, then the service. */
async function selectSlotAndService(page: Page) {
  await getButton(page, /^Free, 9:00/).tap({ position: { x: 20, y: 4 } });
  await page.getByRole("radio", { name: /^Cut/ }).tap();
}

async function listBookings({ owner, business }: TestSalon) {
  const { body } = await owner.api.get(`/businesses/${business.id}/calendar?date=2027-03-08&dayCount=42`);
  return body.columns.flatMap((column) => column.bookings);
}

test("a walk-in takes three taps from the calendar", async ({ page, server }) => {
  await openCalendar(page, (await createSalon(server)).owner);

  await selectSlotAndService(page);
  await getButton(page, "Book 9:00 AM").tap();

  await expect(getButton(page, "Walk-in, Cut, 9:00 – 9:30 AM, Ana")).toBeVisible();
});

test("a phone client is found by their number and booked", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createStaffBooking(salon, "2027-03-01 09:00", { client: { name: "Tom Reyes", phone: "030 23125001" } });
  await openCalendar(page, salon.owner);

  await selectSlotAndService(page);
  await getTextbox(page, "Name or phone").fill("030 2312");
  await getButton(page, "Tom Reyes, 030 23125001").tap();
  await getButton(page, "Book 9:00 AM").tap();

  await expect(getButton(page, "Tom Reyes, Cut, 9:00 – 9:30 AM, Ana")).toBeVisible();
});

test("a retry after a lost response books once", async ({ page, server }) => {
  const salon = await createSalon(server);
  await openCalendar(page, salon.owner);
  await selectSlotAndService(page);
  await page.route("**/bookings", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getButton(page, "Book 9:00 AM").tap();
  await page.getByText("Can’t reach Dayleaf").waitFor();

  await getButton(page, "Book 9:00 AM").tap();

  await expect(page.getByText("Booked for Mon, Mar 8 at 9:00 AM.")).toBeVisible();
  expect(formatSlotTimes((await listBookings(salon)).map(({ startAt }) => startAt))).toEqual(["09:00"]);
});

test("a changed retry after a lost response opens the booking that went through", async ({ page, server }) => {
  await openCalendar(page, (await createSalon(server)).owner);
  await selectSlotAndService(page);
  await page.route("**/bookings", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getButton(page, "Book 9:00 AM").tap();
  await page.getByText("Can’t reach Dayleaf").waitFor();

  await getButton(page, /^Duration, price and note/).tap();
  await page.getByRole("radio", { name: "Duration: 45 min" }).tap();
  await getButton(page, "Book 9:00 AM").tap();

  await expect(page.getByText("Your earlier booking already went through.")).toBeVisible();
  await expect(page.getByRole("dialog", { name: "Booking" })).toContainText("9:00 – 9:30 AM");
});

test.describe("a no-show", () => {
  async function markNoShow(page: Page, salon: TestSalon) {
    await createStaffBooking(salon, "2027-03-08 10:00", { client: { name: "Tom Reyes" } });
    await openCalendar(page, salon.owner);
    await getButton(page, "Tom Reyes, Cut, 10:00 – 10:30 AM, Ana").tap();
    await getButton(page, "No-show").tap();
    await page.getByText("You marked it as a no-show").waitFor();
  }

  test("counts against the client", async ({ page, server }) => {
    await markNoShow(page, await createSalon(server));

    await expect(page.getByRole("dialog", { name: "Booking" })).toContainText("1 no-show");
  });

  test("no longer counts once it is undone", async ({ page, server }) => {
    await markNoShow(page, await createSalon(server));

    await getButton(page, "Undo no-show").tap();
    await page.getByText("You set it back to confirmed").waitFor();

    await expect(page.getByRole("dialog", { name: "Booking" })).not.toContainText("1 no-show");
  });
});

test("another service gives the booking its length and price", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createService(salon, { name: "Colour", durationMin: 120, priceMinor: 7500 });
  await createStaffBooking(salon, "2027-03-08 11:00");
  await openCalendar(page, salon.owner);
  await getButton(page, /^Walk-in, Cut/).tap();

  await getButton(page, "Edit booking").tap();
  await getButton(page, "Service, Cut").tap();
  await page.getByRole("radio", { name: /^Colour/ }).tap();
  await getButton(page, "Save").tap();

  await expect(page.getByRole("dialog", { name: "Booking" })).toContainText(/11:00\sAM\s–\s1:00\sPM.*Colour.*€75/);
});

test("offline, the detail shows the cached booking with its actions disabled", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createStaffBooking(salon, "2027-03-08 11:00", { staffNote: "Bring the clippers" });
  await openCalendar(page, salon.owner);
  const booking = getButton(page, /^Walk-in, Cut, 11:00 – 11:30 AM/);
  await booking.waitFor();
  await page.context().setOffline(true);

  await booking.tap();

  await expect(page.getByRole("dialog", { name: "Booking" })).toContainText("Bring the clippers");
  for (const name of ["Move", "Book again", "Edit booking", "Cancel booking"]) {
    await expect(getButton(page, name)).toBeDisabled();
  }
});

test("offline, the client of a cached booking can be called", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createStaffBooking(salon, "2027-03-08 11:00", { client: { name: "Tom Reyes", phone: "030 23125001" } });
  await openCalendar(page, salon.owner);
  const booking = getButton(page, /^Tom Reyes, Cut/);
  await booking.waitFor();
  await page.context().setOffline(true);

  await booking.tap();

  await expect(getButton(page, "Call Tom Reyes")).toBeEnabled();
});

test("a cancellation with the notification switched off sends no email", async ({ page, server }) => {
  const salon = await createSalon(server);
  const client = { name: "Tom Reyes", email: buildEmail() };
  await createStaffBooking(salon, "2027-03-08 11:00", { client, notifyClient: false });
  await openCalendar(page, salon.owner);
  await getButton(page, "Tom Reyes, Cut, 11:00 – 11:30 AM, Ana").tap();

  await getButton(page, "Cancel booking").tap();
  await page.getByRole("switch", { name: "Notify Tom" }).tap();
  await getButton(page, "Yes, cancel it").tap();
  await page.getByText("The booking is cancelled.").waitFor();

  await waitForJobs(server);
  expect(server.mailbox.listEmails(client.email)).toEqual([]);
});

test("a twice-weekly client is booked for six weeks in one form", async ({ page, server }) => {
  const salon = await createSalon(server);
  await openCalendar(page, salon.owner);

  await selectSlotAndService(page);
  await getButton(page, "New client").tap();
  await getTextbox(page, "Name").fill("Noor Haddad");
  await page.getByRole("switch", { name: "Repeat" }).tap();
  await page.getByRole("checkbox", { name: "Thursday" }).tap();
  await page.getByRole("radio", { name: "Ends after: 12 visits" }).tap();
  await getButton(page, "Book 12 visits").tap();
  await page.getByText("Booked 12 visits").waitFor();

  const bookings = await listBookings(salon);
  expect(bookings.map(({ startAt }) => startAt.slice(5, 10)).join(" ")).toBe(
    "03-08 03-11 03-15 03-18 03-22 03-25 03-29 04-01 04-05 04-08 04-12 04-15",
  );
  expect(bookings).toMatchObject(Array(12).fill({ clientName: "Noor Haddad" }));
});

test.describe("a new price for a repeat visit", () => {
  async function enterNewPrice(page: Page, salon: TestSalon) {
    await createSeries(salon, "2027-03-08 11:00", { client: { name: "Tom Reyes" }, priceMinor: 3000 });
    await openCalendar(page, salon.owner);
    await getButton(page, /^Tom Reyes, Cut, 11:00 –/).tap();
    await getButton(page, "Edit booking").tap();
    await page.getByRole("textbox", { name: /^Price/ }).fill("40");
  }

  async function listPrices(salon: TestSalon) {
    return (await listBookings(salon)).map(({ priceMinor }) => priceMinor);
  }

  test("applies to that visit only by default", async ({ page, server }) => {
    const salon = await createSalon(server);
    await enterNewPrice(page, salon);

    await getButton(page, "Save").tap();

    await expect.poll(() => listPrices(salon)).toEqual([4000, 3000, 3000]);
  });

  test("applies to the later visits with one more tap", async ({ page, server }) => {
    const salon = await createSalon(server);
    await enterNewPrice(page, salon);

    await page.getByRole("switch", { name: "Same price for later visits" }).tap();
    await getButton(page, "Save").tap();

    await expect.poll(() => listPrices(salon)).toEqual([4000, 4000, 4000]);
  });
});
