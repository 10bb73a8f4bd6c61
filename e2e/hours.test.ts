import type { Page } from "@playwright/test";
import { createEmployee, createSalon, createStaffBooking, readBody, type TestSalon } from "@/dev/testing/fixtures";
import { getSlotButtons, openTimeStep } from "./support/client-booking";
import { getButton } from "./support/locators";
import { openBusinessRow, openTab } from "./support/navigation";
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
