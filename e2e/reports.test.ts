import { createPastVisit } from "@/dev/testing/client-fixtures";
import { createSalon } from "@/dev/testing/fixtures";
import { getButton } from "./support/locators";
import { openBusinessRow } from "./support/navigation";
import { expect, test } from "./support/test";
import { getCenter, startTouch } from "./support/touch";

test("the month in progress is compared with the same days of the previous month", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createPastVisit(salon, "2027-02-02 09:00", { priceMinor: 5000 });
  await createPastVisit(salon, "2027-02-22 09:00", { priceMinor: 90_000 });
  await createPastVisit(salon, "2027-03-02 09:00", { priceMinor: 6000 });
  await openBusinessRow(page, salon, /^Reports/);

  await page.getByRole("radio", { name: "Month", exact: true }).tap();

  await expect(page.getByText("vs €50 by this time last month")).toBeVisible();
  await expect(page.getByText("+20%")).toBeVisible();
});

test("dragging across the chart selects the bar under the touch", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createPastVisit(salon, "2027-03-08 09:00");
  await openBusinessRow(page, salon, /^Reports/);
  const friday = page.getByRole("radio", { name: /^Friday/ });

  const touch = await startTouch(page, await getCenter(page.getByRole("radio", { name: /^Monday/ })));
  await touch.moveTo(await getCenter(friday));

  await expect(friday).toBeChecked();
});

test("a top client opens their profile", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createPastVisit(salon, "2027-03-08 09:00", { client: { name: "Noor Haddad" } });
  await openBusinessRow(page, salon, /^Reports/);

  await getButton(page, "Noor Haddad, €25 · 1 visit").tap();

  await expect(page.getByRole("heading", { name: "Noor Haddad" })).toBeVisible();
});
