import type { Page } from "@playwright/test";
import { eq } from "drizzle-orm";
import { DEMO_LOGINS } from "@/dev/demo/demo-logins";
import { seedDemoData } from "@/dev/demo/seed-demo-data";
import { createPastVisit } from "@/dev/testing/client-fixtures";
import {
  createBusiness,
  createEmployee,
  createSalon,
  createStaffBooking,
  createUser,
  readBody,
} from "@/dev/testing/fixtures";
import { createClosedPeriod, createTimeOff } from "@/dev/testing/hours-fixtures";
import { staffMembers } from "@/drizzle/schema";
import { captureLoadingAndError, captureScreen } from "../support/capture-screen";
import { blockLiveUpdates } from "../support/live-updates";
import { getButton } from "../support/locators";
import { openTab } from "../support/navigation";
import { openApp } from "../support/open-app";
import { test } from "../support/test";

const LONG_NAME = "Dr. Maximiliane von Hohenzollern-Sigmaringen";

/** A Thursday at 10:20 and at 21:00 in the zone of this process, which the demo salon uses. */
const DEMO_MORNING = new Date("2027-03-25T10:20").toISOString();
const DEMO_EVENING = new Date("2027-03-25T21:00").toISOString();

async function openReports(page: Page) {
  await openTab(page, "Business");
  await getButton(page, /^Reports/).tap();
}

test.beforeEach(({ page }) => blockLiveUpdates(page));

test("busy salon", async ({ page, server }) => {
  server.setNow(DEMO_MORNING);
  await seedDemoData(server.context);
  await openApp(page, await createUser(server, DEMO_LOGINS.staffMember));
  await page.getByText("Rest of today").waitFor();
  await captureScreen(page, "home/staff");

  await openApp(page, await createUser(server, DEMO_LOGINS.salonOwner));
  await page.getByText("Rest of today").waitFor();
  await captureScreen(page, "home/owner");
  await openTab(page, "Business");
  await captureScreen(page, "reports/business-tab");
  await openReports(page);
  await getButton(page, "Previous week").tap();
  await captureScreen(page, "reports/week");
  await page.getByRole("radio", { name: "Month", exact: true }).tap();
  await captureScreen(page, "reports/month");
  await getButton(page, "Export to a spreadsheet").scrollIntoViewIfNeeded();
  await captureScreen(page, "reports/top-services");

  server.setNow(DEMO_EVENING);
  await openApp(page, await createUser(server, DEMO_LOGINS.salonOwner));
  await page.getByText("All done for today").waitFor();
  await captureScreen(page, "home/finished");
  await getButton(page, /to mark/).tap();
  await captureScreen(page, "home/unmarked");
  await getButton(page, "Mark all completed").tap();
  await captureScreen(page, "home/unmarked-confirmation");
  await getButton(page, "Mark completed").tap();
  await captureScreen(page, "home/unmarked-empty");
});

test("attention and long names", async ({ page, server, context }) => {
  const salon = await createSalon(server, { name: `The Studio of ${LONG_NAME}` });
  const { staffId } = await createEmployee(salon);
  await createStaffBooking(salon, "2027-03-08 09:00");
  await createStaffBooking(salon, "2027-03-08 11:00", { client: { name: LONG_NAME }, staffNote: "Allergic" });
  await createStaffBooking(salon, "2027-03-08 18:00", { staffId, allowOutsideHours: true, priceMinor: 123_450 });
  await server.context.db.update(staffMembers).set({ userId: null }).where(eq(staffMembers.id, staffId));
  await openApp(page, salon.owner);
  await getButton(page, /^1 outside hours/).waitFor();
  await captureScreen(page, "home/attention");
  await captureLoadingAndError(page, "home/outside-hours", /\/attention/, () =>
    getButton(page, /^1 outside hours/).tap(),
  );
  await captureScreen(page, "home/outside-hours");
  await getButton(page, "Back").tap();
  await context.setOffline(true);
  await captureScreen(page, "home/offline");
});

test("days without bookings", async ({ page, server }) => {
  const salon = await createSalon(server);
  const { staffId } = await createEmployee(salon, { name: LONG_NAME });
  await createPastVisit(salon, "2027-03-02 09:00", { staffId });
  await readBody(salon.owner.api.delete(`/staff/${staffId}`));
  await captureLoadingAndError(page, "home/home", /\/calendar/, () => openApp(page, salon.owner));
  await captureScreen(page, "home/no-bookings");
  await captureLoadingAndError(page, "reports/report", /\/report/, () => openReports(page));
  await captureScreen(page, "reports/empty");
  await getButton(page, "See the week before").tap();
  await captureScreen(page, "reports/removed-staff");

  await createTimeOff(salon.owner, "2027-03-08 00:00", "2027-03-09 00:00");
  await openApp(page, salon.owner);
  await page.getByText("Enjoy your day off").waitFor();
  await captureScreen(page, "home/day-off");
  await createClosedPeriod(salon, "2027-03-08", "2027-03-08");
  await openApp(page, salon.owner);
  await page.getByText("Closed today").waitFor();
  await captureScreen(page, "home/closed");
});

test("checklist", async ({ page, server }) => {
  await openApp(page, (await createSalon(server)).owner);
  await page.getByText("1 of 3 done").waitFor();
  await captureScreen(page, "home/checklist");
  await getButton(page, "Show QR code").tap();
  await captureScreen(page, "home/booking-code");
});

for (const { paper, viewport, business } of [
  { paper: "a4", viewport: { width: 794, height: 1123 }, business: { address: "Lindenstraße 12, 10969 Berlin" } },
  {
    paper: "letter",
    viewport: { width: 816, height: 1056 },
    business: { name: `${LONG_NAME} & <Partners> Family Dental Clinic`, country: "US", phone: "503 555 0142" },
  },
]) {
  test(`poster on ${paper}`, async ({ page, server, browser }) => {
    await openApp(page, (await createBusiness(server, business)).owner);
    await getButton(page, "Show QR code").tap();
    const [poster] = await Promise.all([page.waitForEvent("popup"), getButton(page, "Poster").tap()]);
    await poster.waitForLoadState();
    const sheet = await browser.newPage({ viewport, isMobile: false });
    await sheet.setContent(await poster.content());
    await sheet.screenshot({ path: `screenshots/home/poster-${paper}.png` });
    await sheet.close();
  });
}
