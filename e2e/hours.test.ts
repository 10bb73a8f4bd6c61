import type { Page } from "@playwright/test";
import {
  buildShift,
  createEmployee,
  createSalon,
  createStaffBooking,
  readBody,
  type TestSalon,
} from "@/dev/testing/fixtures";
import { setWeeklyHours } from "@/dev/testing/hours-fixtures";
import { getSlotButtons, openTimeStep } from "./support/client-booking";
import { getButton } from "./support/locators";
import { openBusinessRow, openCalendar, openTab } from "./support/navigation";
import { openApp } from "./support/open-app";
import { expect, test } from "./support/test";

test("a staff member's time off tomorrow leaves clients no slots with them", async ({ page, server }) => {
  const salon = await createSalon(server);
  await openApp(page, await createEmployee(salon));
  await openTab(page, "Me");

  await getButton(page, "Add time off").tap();
  await page.getByRole("radio", { name: "Tomorrow" }).tap();
  await getButton(page, "Save").tap();
  await getButton(page, "Tue, Mar 9, All day").waitFor();

  await openTimeStep(page, salon);
  await page.getByRole("radio", { name: "Tuesday, March 9" }).tap();
  await expect(getButton(page, "9:00 AM")).toBeVisible();
  await page.getByRole("radio", { name: "Ben" }).tap();
  await expect(page.getByText("The next free date is Wednesday, March 10.")).toBeVisible();
  await expect(getSlotButtons(page)).toHaveCount(0);
});

test.describe("the warning about affected bookings", () => {
  /** Books Tess Moran on a Wednesday, then switches Wednesdays off in the app and taps Save. */
  async function openWarning(page: Page, salon: TestSalon) {
    const booking = await createStaffBooking(salon, "2027-03-10 12:00", { client: { name: "Tess Moran" } });
    await openBusinessRow(page, salon, /^Your hours/);
    await page.getByRole("switch", { name: "Works on Wednesday" }).tap();
    await getButton(page, "Save").tap();
    await page.getByRole("dialog", { name: "1 booking falls outside these hours" }).waitFor();
    return booking;
  }

  test("keeps the booking, flagged as outside hours, after Save anyway", async ({ page, server }) => {
    const salon = await createSalon(server);
    const { id } = await openWarning(page, salon);

    await getButton(page, "Save anyway").tap();

    await expect(getButton(page, "Your hours, Mon, Tue, Thu, Fri, 9 AM – 5 PM")).toBeVisible();
    expect(await readBody(salon.owner.api.get(`/bookings/${id}`))).toMatchObject({
      status: "confirmed",
      isOutsideHours: true,
    });
  });

  test("keeps the draft unsaved after Keep editing", async ({ page, server }) => {
    const salon = await createSalon(server);
    const { id } = await openWarning(page, salon);

    await getButton(page, "Keep editing").tap();

    await expect(getButton(page, "Wednesday, Day off")).toBeVisible();
    expect(await readBody(salon.owner.api.get(`/bookings/${id}`))).toMatchObject({ isOutsideHours: false });
  });

  test("marks a booking that was opened from it and moved", async ({ page, server }) => {
    await openWarning(page, await createSalon(server));

    await getButton(page, /^Tess Moran/).tap();
    await getButton(page, "Move").tap();
    await page.getByRole("radio", { name: "Thursday, March 11" }).tap();
    await getButton(page, "2:00 PM").tap();
    await getButton(page, "Move to 2:00 PM").tap();
    await page.getByText(/^You moved it from/).waitFor();
    await page.touchscreen.tap(195, 20);

    await expect(getButton(page, "Tess Moran, Cut, Mar 11, 2:00 PM, Moved")).toBeVisible();
  });

  test("marks a booking that was opened from it and cancelled", async ({ page, server }) => {
    await openWarning(page, await createSalon(server));

    await getButton(page, /^Tess Moran/).tap();
    await getButton(page, "Cancel booking").tap();
    await getButton(page, "Yes, cancel it").tap();

    await expect(getButton(page, "Tess Moran, Cut, Mar 10, 12:00 PM, Cancelled")).toBeVisible();
  });
});

test.describe("a column's header in the calendar", () => {
  async function openThursday(page: Page, salon: TestSalon) {
    await openCalendar(page, salon.owner);
    await page.getByLabel(/^Thursday, March 11/).tap();
  }

  async function copyHours(page: Page, staffName: string, colleagueName: string) {
    await getButton(page, `${staffName}, Free`).tap();
    await getButton(page, /^Change hours/).tap();
    await getButton(page, `Copy the hours of ${colleagueName}`).tap();
    await expect(getButton(page, `Copy the hours of ${colleagueName}`)).toBeEnabled();
    await getButton(page, "Save").tap();
  }

  test("swaps two people's shifts with four taps each", async ({ page, server }) => {
    const salon = await createSalon(server);
    await setWeeklyHours(await createEmployee(salon), [{ ...buildShift("11:00-19:00"), weekday: 4 }]);
    await openThursday(page, salon);

    await copyHours(page, "Ana Silva", "Ben Adler");
    await copyHours(page, "Ben Adler", "Ana Silva");

    await expect(getButton(page, "Free, 11:00 AM – 7:00 PM, Ana")).toBeVisible();
    await expect(getButton(page, "Free, 9:00 AM – 5:00 PM, Ben")).toBeVisible();
  });

  test("closes the business on the date in view", async ({ page, server }) => {
    await openThursday(page, await createSalon(server));

    await getButton(page, "Ana Silva, Free").tap();
    await getButton(page, /^Close for the day/).tap();
    await getButton(page, "Save").tap();

    await expect(page.getByText("Closed on Thursday")).toBeVisible();
  });

  test("shows that person's week", async ({ page, server }) => {
    const salon = await createSalon(server);
    await createEmployee(salon);
    await openCalendar(page, salon.owner);

    await getButton(page, "Ben Adler, Free").tap();
    await getButton(page, "Show the week").tap();

    await expect(page.getByRole("radio", { name: "Ben Adler" })).toBeChecked();
  });

  test("offers a staff member no way to close the business", async ({ page, server }) => {
    await openCalendar(page, await createEmployee(await createSalon(server)));

    await getButton(page, "Ben Adler, Free").tap();
    await getButton(page, /^Change hours/).waitFor();

    await expect(getButton(page, /^Close for the day/)).toBeHidden();
  });
});
