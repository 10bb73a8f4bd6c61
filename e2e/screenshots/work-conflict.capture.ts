import { moveBooking } from "@/dev/testing/change-booking";
import { createClientBooking, createEmployee, createSalon, createStaffBooking } from "@/dev/testing/fixtures";
import { captureScreen } from "../support/capture-screen";
import { getButton } from "../support/locators";
import { openApp } from "../support/open-app";
import { test } from "../support/test";

test("an employee's own appointment during a shift", async ({ page, server }) => {
  const salon = await createSalon(server);
  const employee = await createEmployee(salon);
  const clinic = await createSalon(server, { name: "Harbour Dental", category: "dental_clinic" });
  await createStaffBooking(salon, "2027-03-09 14:00", { staffId: employee.staffId });
  await createClientBooking(clinic, employee, "2027-03-09 14:00");
  await openApp(page, employee, { type: "client" });

  await getButton(page, "View details").tap();
  await page.getByText("A client is booked with you").waitFor();
  await captureScreen(page, "client/work-conflict-booked");

  await getButton(page, "Reschedule").tap();
  await getButton(page, "4:00 PM").tap();
  await getButton(page, "Confirm new time").tap();
  await getButton(page, "Block this time").waitFor();
  await captureScreen(page, "client/work-conflict-bookable");
});

test("time off whose appointment has changed", async ({ page, server }) => {
  const employee = await createEmployee(await createSalon(server));
  const clinic = await createSalon(server, { name: "Harbour Dental", category: "dental_clinic" });
  const booking = await createClientBooking(clinic, employee, "2027-03-09 14:00");
  await openApp(page, employee, { type: "client" });
  await getButton(page, "View details").tap();
  await getButton(page, "Block this time").tap();
  await page.getByText("Added to your time off").waitFor();

  await moveBooking(clinic.owner, booking, "2027-03-10 11:00");
  await getButton(page, "Move it").waitFor();
  await page.getByText("Added to your time off").waitFor({ state: "hidden" });
  await captureScreen(page, "client/time-off-moved");

  await getButton(page, "Cancel").tap();
  await getButton(page, "Cancel appointment").tap();
  await getButton(page, "Remove it").waitFor();
  await getButton(page, "Back").tap();
  await captureScreen(page, "client/time-off-cancelled");

  await getButton(page, /^Switch/).tap();
  await page.getByRole("dialog").getByText("Willow Studio").tap();
  await captureScreen(page, "home/time-off-cancelled");
});
