import { createPastVisit } from "@/dev/testing/client-fixtures";
import {
  createClientBooking,
  createEmployee,
  createSalon,
  createStaffBooking,
  createUser,
  deleteAccount,
  joinSalon,
} from "@/dev/testing/fixtures";
import { confirmDeletion, openDeleteAccount } from "../support/account-deletion";
import { captureLoadingAndError, captureScreen } from "../support/capture-screen";
import { getButton } from "../support/locators";
import { LONG_EMAIL } from "../support/long-names";
import { openTab } from "../support/navigation";
import { openApp, openAppLink } from "../support/open-app";
import { test } from "../support/test";

test("client and staff member", async ({ page, server }) => {
  const user = await createUser(server, { email: LONG_EMAIL });
  const clinic = await createSalon(server, { name: "Dr. Okafor & Partners Family Dental and Orthodontic Clinic" });
  await createClientBooking(clinic, user, "2027-03-09 09:00");
  const salon = await createSalon(server);
  await createStaffBooking(salon, "2027-03-09 11:00", { staffId: await joinSalon(salon, user) });
  await openApp(page, user);
  await captureLoadingAndError(page, "account-deletion/preview", "**/deletion-preview", () =>
    openDeleteAccount(page, "Me"),
  );
  await captureScreen(page, "account-deletion/client-and-staff");
  await confirmDeletion(page);
  await captureScreen(page, "account-deletion/deleted");
});

test("owner", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createEmployee(salon);
  await createClientBooking(salon, await createUser(server), "2027-03-09 09:00");
  const names = ["Tess Moran", "Maximiliane von Hohenzollern-Sigmaringen", "Kai Mori", "Iris Lund", "Rui Alves"];
  for (const [index, name] of names.entries()) {
    await createStaffBooking(salon, `2027-03-09 ${10 + index}:00`, { client: { name, phone: "+4915123456789" } });
  }
  await openApp(page, salon.owner);
  await openDeleteAccount(page, "Business");
  await captureScreen(page, "account-deletion/owner");
  await getButton(page, "Delete my account").tap();
  await captureScreen(page, "account-deletion/confirmation");
  await getButton(page, "Keep my account").tap();
  await getButton(page, "Text Tess Moran").tap();
  await page.getByRole("alert").tap();
  await page.context().setOffline(true);
  await page.getByText("You’ll be signed out everywhere").scrollIntoViewIfNeeded();
  await captureScreen(page, "account-deletion/phone-only-clients-offline");
});

test("what other users see afterwards", async ({ page, server }) => {
  const salon = await createSalon(server);
  const employee = await createEmployee(salon);
  const { staffId } = employee;
  const [client, otherClient] = [await createUser(server), await createUser(server, { name: "Kai Mori" })];
  const { clientId } = await createClientBooking(salon, client, "2027-03-09 09:00", { staffId });
  await createPastVisit(salon, "2027-03-08 09:30", { clientId, staffId });
  const booking = await createClientBooking(salon, otherClient, "2027-03-08 11:00", { staffId });
  await deleteAccount(client);
  await deleteAccount(employee);
  await openApp(page, salon.owner);
  await openTab(page, "Inbox");
  await captureScreen(page, "account-deletion/inbox");
  await openTab(page, "Calendar");
  await getButton(page, /^Former client, Cut/).tap();
  await captureScreen(page, "account-deletion/booking-detail");
  await deleteAccount(salon.owner);
  await openApp(page, otherClient);
  await openAppLink(page, `/appointments/${booking.id}`);
  await captureScreen(page, "account-deletion/closed-business-appointment");
});
