import { eq } from "drizzle-orm";
import { DEMO_LOGINS } from "@/dev/demo/demo-logins";
import { seedDemoData } from "@/dev/demo/seed-demo-data";
import { cancelBooking } from "@/dev/testing/change-booking";
import { createPastVisit } from "@/dev/testing/client-fixtures";
import {
  createBusiness,
  createEmployee,
  createSalon,
  createStaffBooking,
  createUser,
  joinSalon,
} from "@/dev/testing/fixtures";
import { createClosedPeriod, createTimeOff } from "@/dev/testing/hours-fixtures";
import { staffMembers } from "@/drizzle/schema";
import { captureLoadingAndError, captureScreen, UNAVAILABLE_RESPONSE } from "../support/capture-screen";
import { blockLiveUpdates } from "../support/live-updates";
import { getButton } from "../support/locators";
import { LONG_PERSON_NAME } from "../support/long-names";
import { openTab } from "../support/navigation";
import { openApp } from "../support/open-app";
import { restartOffline } from "../support/restart-offline";
import { test } from "../support/test";

/** A Thursday at 10:20 and at 21:00 in the zone of this process, which the demo salon uses. */
const DEMO_MORNING = new Date("2027-03-25T10:20").toISOString();
const DEMO_EVENING = new Date("2027-03-25T21:00").toISOString();

test.beforeEach(({ page }) => blockLiveUpdates(page));

test.describe(() => {
  test.use({ timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone });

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
    await getButton(page, /^Reports/).tap();
    await getButton(page, "Previous week").tap();
    await captureScreen(page, "reports/week");
    await page.getByRole("radio", { name: "Month", exact: true }).tap();
    await captureScreen(page, "reports/month");
    await page.getByRole("heading", { name: "Top services" }).evaluate((heading) => heading.scrollIntoView());
    await captureScreen(page, "reports/rankings");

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
});

test("attention and long names", async ({ page, server, context }) => {
  const salon = await createSalon(server, { name: `The Studio of ${LONG_PERSON_NAME}` });
  const { staffId } = await createEmployee(salon);
  await createStaffBooking(salon, "2027-03-08 09:00");
  await createStaffBooking(salon, "2027-03-08 11:00", { client: { name: LONG_PERSON_NAME }, staffNote: "Allergic" });
  await createStaffBooking(salon, "2027-03-08 18:00", { staffId, allowOutsideHours: true, priceMinor: 123_450 });
  await server.context.db.update(staffMembers).set({ userId: null }).where(eq(staffMembers.id, staffId));
  await openApp(page, salon.owner);
  await getButton(page, /^1 booking outside hours/).waitFor();
  await captureScreen(page, "home/attention");
  await captureLoadingAndError(page, "home/outside-hours", /\/attention/, () =>
    getButton(page, /^1 booking outside hours/).tap(),
  );
  await captureScreen(page, "home/outside-hours");
  await getButton(page, "Back").tap();
  await context.setOffline(true);
  await captureScreen(page, "home/offline");
});

test("last booking in progress", async ({ page, server, context }) => {
  const salon = await createSalon(server);
  await joinSalon(await createSalon(server, { name: "Northside Barbers" }), salon.owner);
  await createStaffBooking(salon, "2027-03-08 10:00", { client: { name: "Noor Haddad" } });
  await createStaffBooking(salon, "2027-03-05 10:00");
  await openApp(page, salon.owner);
  await getButton(page, "Not now").tap();
  await captureScreen(page, "home/in-progress");

  await page.route(/\/home$/, (route) => route.fulfill(UNAVAILABLE_RESPONSE));
  await page.reload();
  await getButton(page, "Retry").waitFor();
  await captureScreen(page, "home/refresh-failed");
  await page.unroute(/\/home$/);
  await getButton(page, "Retry").tap();
  await getButton(page, /^1 booking to mark/).tap();
  await getButton(page, "Mark completed").waitFor();
  await context.setOffline(true);
  await captureScreen(page, "home/unmarked-offline");
});

test("nothing left outside hours", async ({ page, server }) => {
  const salon = await createSalon(server);
  const booking = await createStaffBooking(salon, "2027-03-12 18:00", { allowOutsideHours: true });
  await openApp(page, salon.owner);
  await getButton(page, /^1 booking outside hours/).waitFor();
  await cancelBooking(salon.owner, booking);
  await getButton(page, /^1 booking outside hours/).tap();
  await captureScreen(page, "home/outside-hours-empty");
});

test("days without bookings", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createPastVisit(salon, "2027-03-02 09:00");
  await captureLoadingAndError(page, "home/home", /\/calendar/, () => openApp(page, salon.owner));
  await captureScreen(page, "home/no-bookings");

  await createTimeOff(salon.owner, "2027-03-08 00:00", "2027-03-09 00:00");
  await openApp(page, salon.owner);
  await page.getByText("Enjoy your day off").waitFor();
  await captureScreen(page, "home/day-off");

  await createClosedPeriod(salon, "2027-03-08", "2027-03-09");
  await createStaffBooking(salon, "2027-03-10 09:00", { client: { name: "Noor Haddad" } });
  await createStaffBooking(salon, "2027-03-10 11:30", { client: { name: "Kai Mori" } });
  await openApp(page, salon.owner);
  await getButton(page, "Not now").tap();
  await page.getByRole("heading", { name: "Wednesday" }).waitFor();
  await captureScreen(page, "home/closed");
});

test("offline without a stored day", async ({ page, server }) => {
  await page.route(/\/calendar/, (route) => route.abort());
  await openApp(page, (await createSalon(server)).owner);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes("Willow Studio"));
  await restartOffline(page);
  await page.getByText("Today isn’t saved offline").waitFor();
  await captureScreen(page, "home/offline-not-stored");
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
    business: { name: `${LONG_PERSON_NAME} & <Partners> Family Dental Clinic`, country: "US", phone: "503 555 0142" },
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
