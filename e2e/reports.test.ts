import { createSalon } from "@/dev/testing/fixtures";
import { createMarkedBooking } from "@/dev/testing/report-fixtures";
import { expect, getButton, openApp, openTab, test } from "./support/test";

test("the month in progress is compared with the same days of the previous month", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createMarkedBooking(salon, "2027-02-02 09:00", "completed", { priceMinor: 5000 });
  await createMarkedBooking(salon, "2027-02-22 09:00", "completed", { priceMinor: 90_000 });
  await createMarkedBooking(salon, "2027-03-02 09:00", "completed", { priceMinor: 6000 });
  await openApp(page, salon.owner);
  await openTab(page, "Business");
  await getButton(page, /^Reports/).tap();

  await page.getByRole("radio", { name: "Month", exact: true }).tap();

  await expect(page.getByText("vs €50 by this time last month")).toBeVisible();
  await expect(page.getByText("+20%")).toBeVisible();
});
