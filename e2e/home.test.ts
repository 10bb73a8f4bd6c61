import { createBusiness, createSalon, createStaffBooking } from "@/dev/testing/fixtures";
import { getButton, getTextbox } from "./support/locators";
import { openBusinessRow, openTab } from "./support/navigation";
import { openApp } from "./support/open-app";
import { expect, test } from "./support/test";

test("Home opens the next booking", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createStaffBooking(salon, "2027-03-08 14:00");
  await createStaffBooking(salon, "2027-03-08 10:30", { client: { name: "Noor Haddad" }, staffNote: "Short fringe" });
  await openApp(page, salon.owner);

  await getButton(page, /^Next · .*Noor Haddad/).tap();

  await expect(page.getByText("Short fringe")).toBeVisible();
});

test("marking all past bookings completed adds them to the month's revenue", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createStaffBooking(salon, "2027-03-05 09:00");
  await createStaffBooking(salon, "2027-03-08 09:00");
  await openApp(page, salon.owner);

  await getButton(page, /^2 bookings to mark/).tap();
  await getButton(page, "Mark all completed").tap();
  await getButton(page, "Mark completed").tap();
  await getButton(page, "Done").tap();

  await openTab(page, "Business");
  await expect(getButton(page, "Reports, €50 so far in March")).toBeVisible();
});

test("the checklist of a new business disappears after its three steps", async ({ page, server }) => {
  await openApp(page, (await createBusiness(server)).owner);

  await getButton(page, "Check your hours, to do").tap();
  await getButton(page, "Back").tap();
  await getButton(page, "Share your code, to do").tap();
  await Promise.all([page.waitForEvent("popup"), getButton(page, "Poster").tap()]);
  await getButton(page, "Back").tap();
  await getButton(page, "Add a service, to do").tap();
  await getTextbox(page, "Name").fill("Cut");
  await getTextbox(page, "Price").fill("25");
  await getButton(page, "Save").tap();

  await expect(page.getByRole("heading", { name: "No bookings today" })).toBeVisible();
});

test("opening the hours from the Business tab completes their step of the checklist", async ({ page, server }) => {
  await openBusinessRow(page, await createBusiness(server), /^Your hours/);

  await getButton(page, "Back").tap();
  await openTab(page, "Home");

  await expect(getButton(page, "Check your hours, done")).toBeVisible();
});

test("the poster identifies the business by name, QR code and booking code", async ({ page, server }) => {
  const { owner, business } = await createBusiness(server, { name: "Willow Studio" });
  await openApp(page, owner);
  await getButton(page, "Show QR code").tap();

  const [poster] = await Promise.all([page.waitForEvent("popup"), getButton(page, "Poster").tap()]);

  await expect(poster.getByRole("heading")).toHaveText("Willow Studio");
  await expect(poster.getByRole("figure", { name: "QR code for booking" })).toBeVisible();
  await expect(poster.getByRole("definition")).toHaveText(business.bookingCode);
});

test("Home starts from the stored day if its requests fail", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createStaffBooking(salon, "2027-03-08 11:00", { client: { name: "Noor Haddad" } });
  await openApp(page, salon.owner);
  await page.waitForFunction((key) => key in localStorage, `dayleaf.calendar.2027-03-08.${salon.business.id}`);

  await page.route("**/businesses/**", (route) => route.abort());
  await page.reload();

  await expect(getButton(page, /^Noor Haddad, Cut/)).toBeVisible();
});
