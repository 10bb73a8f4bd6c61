import { createEmployee, createSalon, createService, createStaffBooking } from "@/dev/testing/fixtures";
import { captureLoadingAndError, captureScreen } from "../support/capture-screen";
import { getButton } from "../support/locators";
import { openTab } from "../support/navigation";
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

test("services", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createEmployee(salon);
  await createService(salon, {
    name: "Full colour with toner, treatment and blow-dry",
    durationMin: 90,
    priceMinor: 12050,
  });
  await createService(salon, { name: "Beard trim", bufferMin: 0, staffIds: [] });
  await createService(salon, { name: "Perm", archived: true });
  await createStaffBooking(salon, "2027-03-09 09:00");
  await openApp(page, salon.owner);
  await captureLoadingAndError(page, "services/list", "**/services", async () => {
    await page.reload();
    await openTab(page, "Business");
    await getButton(page, /^Services/).tap();
  });
  await getButton(page, /^Cut/).tap();
  await captureScreen(page, "services/form");
  await getButton(page, "Delete service").tap();
  await getButton(page, "Delete").tap();
  await captureScreen(page, "services/delete-blocked");
  await getButton(page, "Archive service").tap();
  await captureScreen(page, "services/list");
  await getButton(page, "New service").tap();
  await getButton(page, "Save").tap();
  await captureScreen(page, "services/form-errors");
});
