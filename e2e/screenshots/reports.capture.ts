import { createPastVisit } from "@/dev/testing/client-fixtures";
import { createEmployee, createSalon, createStaffBooking } from "@/dev/testing/fixtures";
import { removeStaffMember } from "@/dev/testing/staff-fixtures";
import { captureLoadingAndError, captureScreen } from "../support/capture-screen";
import { blockLiveUpdates } from "../support/live-updates";
import { getButton } from "../support/locators";
import { LONG_PERSON_NAME } from "../support/long-names";
import { openBusinessRow } from "../support/navigation";
import { test } from "../support/test";

// The reports of the demo salon are captured in home.capture.ts, which seeds it.

test.beforeEach(({ page }) => blockLiveUpdates(page));

test("few visits", async ({ page, server }) => {
  const salon = await createSalon(server);
  const { staffId } = await createEmployee(salon, { name: LONG_PERSON_NAME });
  await createPastVisit(salon, "2027-03-02 09:00", {
    staffId,
    client: { name: LONG_PERSON_NAME },
    priceMinor: 1_234_550,
  });
  await removeStaffMember(salon, staffId);
  await captureLoadingAndError(page, "reports/report", /\/report/, () => openBusinessRow(page, salon, /^Reports/));
  await captureScreen(page, "reports/empty");
  await getButton(page, "See the week before").tap();
  await captureScreen(page, "reports/removed-staff");
});

test("nothing marked", async ({ page, server, context }) => {
  const salon = await createSalon(server);
  await createStaffBooking(salon, "2027-03-08 09:00");
  await openBusinessRow(page, salon, /^Reports/);
  await captureScreen(page, "reports/unmarked");
  await getButton(page, "Export to a spreadsheet").tap();
  await captureScreen(page, "reports/export");
  await getButton(page, "Close").tap();
  await context.setOffline(true);
  await getButton(page, "Previous week").tap();
  await captureScreen(page, "reports/offline");
});
