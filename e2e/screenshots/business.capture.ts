import { createBusiness, createEmployee, createSalon, createService, createStaffBooking } from "@/dev/testing/fixtures";
import { STAFF_COLOURS } from "@/shared/schemas/staff";
import { captureLoadingAndError, captureScreen } from "../support/capture-screen";
import { blockLiveUpdates } from "../support/live-updates";
import { getButton, getTextbox } from "../support/locators";
import { LONG_BUSINESS_NAME, LONG_SERVICE_NAME } from "../support/long-names";
import { openBusinessRow, openTab } from "../support/navigation";
import { openApp } from "../support/open-app";
import { test } from "../support/test";

test("business", async ({ page, server }) => {
  const salon = await createSalon(server, { address: "Lindenstraße 14, Berlin" });
  await createStaffBooking(salon, "2027-03-09 09:00");
  await openApp(page, salon.owner);
  await openTab(page, "Business");
  await captureScreen(page, "business/menu");
  await getButton(page, /^Share booking code/).tap();
  await captureScreen(page, "business/booking-code");
  await getButton(page, "Back").tap();
  await getButton(page, /^Booking rules/).tap();
  await captureScreen(page, "business/rules");
  await page.getByRole("radio", { name: "Notice to book: Other" }).tap();
  await getButton(page, "Save").tap();
  await captureScreen(page, "business/rules-invalid");
  await getButton(page, "Close").tap();
  await captureScreen(page, "business/unsaved-changes");
  await getButton(page, "Discard").tap();
  await getButton(page, /^Business details/).tap();
  await page.getByText("Fixed once you have a service").scrollIntoViewIfNeeded();
  await page.context().setOffline(true);
  await captureScreen(page, "business/details-offline");
});

test("business details", async ({ page, server }) => {
  const testBusiness = await createBusiness(server, { name: LONG_BUSINESS_NAME });
  await blockLiveUpdates(page);
  await openApp(page, testBusiness.owner);
  await openTab(page, "Business");
  await captureScreen(page, "business/menu-long-name");
  await captureLoadingAndError(page, "business/details", "**/region-options", () =>
    getButton(page, /^Business details/).tap(),
  );
  await captureScreen(page, "business/details");
  await getButton(page, /^Time zone/).tap();
  await captureScreen(page, "business/time-zone-picker");
  await page.getByRole("radio", { name: /^Berlin/ }).tap();
  await getTextbox(page, "Search").waitFor({ state: "detached" });
  await getTextbox(page, "Business name").fill("");
  await getTextbox(page, "Email").fill("hello@");
  await getButton(page, "Save").tap();
  await captureScreen(page, "business/details-errors");
});

test("services", async ({ page, server }) => {
  const salon = await createSalon(server);
  const ben = await createEmployee(salon);
  const cleo = await createEmployee(salon, { name: "Cleo Varga", colour: STAFF_COLOURS[2] });
  await createService(salon, {
    name: LONG_SERVICE_NAME,
    durationMin: 90,
    priceMinor: 12050,
    staffIds: [ben.staffId, cleo.staffId],
  });
  await createService(salon, { name: "Beard trim", bufferMin: 0, staffIds: [] });
  await createService(salon, { name: "Perm", archived: true });
  await createStaffBooking(salon, "2027-03-09 09:00");
  await blockLiveUpdates(page);
  await captureLoadingAndError(page, "services/list", "**/services", () => openBusinessRow(page, salon, /^Services/));
  await captureScreen(page, "services/list");
  await getButton(page, /^Cut/).tap();
  await captureScreen(page, "services/form");
  await getButton(page, "Delete service").tap();
  await captureScreen(page, "services/delete-confirmation");
  await getButton(page, "Delete").tap();
  await captureScreen(page, "services/delete-blocked");
  await getButton(page, "Keep it").tap();
  await getButton(page, "Close").tap();
  await getButton(page, "New service").tap();
  await getButton(page, "Save").tap();
  await captureScreen(page, "services/form-errors");
});

test("a long list of services", async ({ page, server }) => {
  const testBusiness = await createBusiness(server);
  for (const name of ["Cut", "Trim", "Perm", "Toner", "Blow-dry", "Shave", "Braids", "Manicure", "Pedicure"]) {
    await createService(testBusiness, { name });
  }
  await openBusinessRow(page, testBusiness, /^Services/);
  await getTextbox(page, "Search services").fill("massage");
  await captureScreen(page, "services/list-no-match");
  await getButton(page, "Clear search").tap();
  await page.context().setOffline(true);
  await captureScreen(page, "services/list-offline");
});
