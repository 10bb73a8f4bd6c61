import {
  createClientBooking,
  createEmployee,
  createSalon,
  createStaffBooking,
  createUser,
} from "@/dev/testing/fixtures";
import { confirmDeletion, openDeleteAccount } from "./support/account-deletion";
import { getButton } from "./support/locators";
import { openTab } from "./support/navigation";
import { openApp, openAppLink } from "./support/open-app";
import { expect, test } from "./support/test";

test("a client's deletion reaches the business as a cancellation", async ({ page, server }) => {
  const salon = await createSalon(server);
  const client = await createUser(server);
  await createClientBooking(salon, client, "2027-03-09 09:00");
  await openApp(page, client);
  await openDeleteAccount(page, "Settings");
  await page.getByText("1 appointment will be cancelled").waitFor();

  await confirmDeletion(page);

  await openApp(page, salon.owner);
  await openTab(page, "Inbox");
  await expect(getButton(page, /Booking cancelled.*Former client/)).toBeVisible();
});

test("a staff member's deletion leaves their booking for the owner to reassign", async ({ page, server }) => {
  const salon = await createSalon(server);
  const employee = await createEmployee(salon);
  await createStaffBooking(salon, "2027-03-09 09:00", { staffId: employee.staffId });
  await openApp(page, employee);
  await openDeleteAccount(page, "Me");
  await page.getByText("1 upcoming booking stays for the owner to reassign.").waitFor();

  await confirmDeletion(page);

  await openApp(page, salon.owner);
  await getButton(page, /^1 booking to reassign/).tap();
  await expect(page.getByText("This person deleted their account.")).toBeVisible();
});

test("an owner's deletion closes the business for its clients", async ({ page, server }) => {
  const salon = await createSalon(server);
  const client = await createUser(server);
  const booking = await createClientBooking(salon, client, "2027-03-09 09:00");
  await openApp(page, salon.owner);
  await openDeleteAccount(page, "Business");
  await page.getByText("1 booking will be cancelled").waitFor();

  await confirmDeletion(page);

  await openApp(page, client);
  await openAppLink(page, `/appointments/${booking.id}`);
  await expect(page.getByText("Willow Studio no longer takes bookings on Dayleaf.")).toBeVisible();
});

test("a failed deletion shows its error on the same screen", async ({ page, server }) => {
  await openApp(page, await createUser(server));
  await openDeleteAccount(page, "Settings");
  await page.route("**/me", (route) => (route.request().method() === "DELETE" ? route.abort() : route.continue()));

  await getButton(page, "Delete my account").tap();
  await getButton(page, "Delete for good").tap();

  await expect(page.getByText("Can’t reach Dayleaf. Check your connection and try again.")).toBeVisible();
  await expect(getButton(page, "Delete my account")).toBeVisible();
});
