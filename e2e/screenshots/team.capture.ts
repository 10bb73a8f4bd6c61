import {
  createEmployee,
  createSalon,
  createService,
  createStaffBooking,
  createUser,
  deleteAccount,
  readBody,
} from "@/dev/testing/fixtures";
import { createTimeOff } from "@/dev/testing/hours-fixtures";
import { createStaffMember, removeStaffMember } from "@/dev/testing/staff-fixtures";
import type { TestServer } from "@/dev/testing/start-test-server";
import { STAFF_COLOURS } from "@/shared/schemas/staff";
import { captureLoadingAndError, captureScreen } from "../support/capture-screen";
import { blockLiveUpdates } from "../support/live-updates";
import { getButton, getTextbox } from "../support/locators";
import { LONG_PERSON_NAME, LONG_SERVICE_NAME } from "../support/long-names";
import { openBusinessRow, openTab } from "../support/navigation";
import { openApp, openAppLink } from "../support/open-app";
import { test } from "../support/test";

async function createTeam(server: TestServer) {
  const salon = await createSalon(server);
  const { owner } = salon;
  await readBody(owner.api.patch(`/staff/${owner.staffId}`).send({ title: "Senior stylist" }));
  const ben = await createEmployee(salon, { phone: "030 23125001" });
  const cleo = await createEmployee(salon, { name: "Cleo Varga", title: "Nail artist", colour: STAFF_COLOURS[2] });
  const dev = await createStaffMember(salon, { email: "dev.patel@example.com" });
  await createService(salon, { name: LONG_SERVICE_NAME, staffIds: [ben.staffId] });

  await createTimeOff(cleo, "2027-03-08 12:15", "2027-03-08 24:00");
  await createTimeOff({ api: owner.api, staffId: dev.id }, "2027-03-08 00:00", "2027-03-10 24:00");
  await createTimeOff(ben, "2027-04-19 00:00", "2027-04-23 24:00", "Holiday");
  for (const [staffId, time, name, phone] of [
    [owner.staffId, "2027-03-08 09:00", "Iris Lund"],
    [owner.staffId, "2027-03-08 11:30", "Rui Alves"],
    [owner.staffId, "2027-03-08 14:00", "Dina Petrov"],
    [cleo.staffId, "2027-03-08 09:00", "Lea Brandt"],
    [ben.staffId, "2027-03-08 14:00", "Tess Moran", "030 23125002"],
    [ben.staffId, "2027-03-09 10:00", "Kai Mori"],
    [ben.staffId, "2027-03-18 13:15", LONG_PERSON_NAME, "030 23125003"],
  ]) {
    await createStaffBooking(salon, time, { staffId, durationMin: 90, client: { name, phone } });
  }
  return { salon, ben };
}

test("team list and new employee", async ({ page, server }) => {
  const { salon } = await createTeam(server);
  await blockLiveUpdates(page);
  await captureLoadingAndError(page, "team/list", "**/staff", () => openBusinessRow(page, salon, /^Team/));
  await captureScreen(page, "team/list");
  await getButton(page, "Add employee").tap();
  await captureScreen(page, "team/add");
  await getTextbox(page, "Email (optional)").fill("dev@");
  await getButton(page, "Save").tap();
  await getButton(page, "Clear").tap();
  await page.getByText("They start with").scrollIntoViewIfNeeded();
  await captureScreen(page, "team/add-errors");
});

test("team of one and long names", async ({ page, server }) => {
  const salon = await createSalon(server);
  await openBusinessRow(page, salon, /^Team/);
  await captureScreen(page, "team/list-owner-only");

  const invitee = await createUser(server);
  const title = "Consultant for restorative and cosmetic dentistry";
  const { id } = await createStaffMember(salon, {
    name: LONG_PERSON_NAME,
    title,
    email: invitee.email,
    bookable: false,
  });
  await readBody(invitee.api.post(`/staff/${id}/decline`));
  await createStaffMember(salon, { name: "李", title: "", colour: STAFF_COLOURS[4] });
  await openBusinessRow(page, salon, /^Team/);
  await captureScreen(page, "team/list-long-names");
  await getButton(page, /^李/).tap();
  await captureScreen(page, "team/profile-not-invited");
  await getButton(page, "Back").tap();
  await getButton(page, /^Dr. Max/).tap();
  await getButton(page, /^Working hours, Mon/).waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, "team/profile-declined-offline");
});

test("staff profile", async ({ page, server }) => {
  const { salon } = await createTeam(server);
  await openBusinessRow(page, salon, /^Team/);
  await getButton(page, /^Dev Patel/).tap();
  await captureScreen(page, "team/profile-invited");
  await getButton(page, "Back").tap();
  await getButton(page, /^Ben Adler/).tap();
  await getButton(page, "Add photo").tap();
  await getButton(page, "Change photo").waitFor();
  await captureScreen(page, "team/profile");
  await getButton(page, /^Services offered/).tap();
  await captureScreen(page, "team/services");
  await getButton(page, "Close").tap();
  await getButton(page, "Edit").tap();
  await captureScreen(page, "team/edit");
  await getButton(page, "Close").tap();
  await getButton(page, "Change photo").tap();
  await captureScreen(page, "team/photo-sheet");
});

test("staff profile while loading, failing and after removal", async ({ page, server }) => {
  const salon = await createSalon(server);
  const { staffId } = await createEmployee(salon);
  await openBusinessRow(page, salon, /^Team/);
  await captureLoadingAndError(page, "team/profile", /\/(hours|time-off|upcoming-bookings)$/, () =>
    getButton(page, /^Ben Adler/).tap(),
  );
  await getButton(page, "Remove from team").tap();
  await captureScreen(page, "team/remove-confirmation");
  await getButton(page, "Cancel").tap();
  await removeStaffMember(salon, staffId);
  await page.getByText("No longer on your team").waitFor();
  await captureScreen(page, "team/profile-removed");
});

test("a sick day and a deleted account", async ({ page, server }) => {
  const { salon, ben } = await createTeam(server);
  await openBusinessRow(page, salon, /^Team/);
  await getButton(page, /^Ben Adler/).tap();
  await getButton(page, "Add time off").tap();
  await page.getByRole("radio", { name: "Sick" }).tap();
  await getButton(page, "Save").tap();
  await getButton(page, "Save and reassign").tap({ trial: true });
  await captureScreen(page, "team/sick-day-warning");
  await getButton(page, "Save and reassign").tap();
  await page.getByRole("radio", { name: "Outside hours" }).waitFor();
  await captureScreen(page, "team/reassign-outside-hours");
  await getButton(page, "Back").tap();
  await captureScreen(page, "team/profile-sick");
  await deleteAccount(ben);
  await openBusinessRow(page, salon, /^Team/);
  await getButton(page, /Account deleted/).tap();
  await captureScreen(page, "team/profile-account-deleted");
});

test("the bookings of a solo owner", async ({ page, server }) => {
  const salon = await createSalon(server);
  await openBusinessRow(page, salon, /^Team/);
  await getButton(page, /^Ana Silva/).tap();
  await getButton(page, /^Your bookings/).tap();
  await captureScreen(page, "team/reassign-empty");
  await createStaffBooking(salon, "2027-03-09 09:00", { client: { name: "Iris Lund" } });
  await createStaffBooking(salon, "2027-03-09 11:00");
  await getButton(page, "Cancel all").waitFor();
  await captureScreen(page, "team/reassign-solo");
});

test("reassignment", async ({ page, server }) => {
  const { salon } = await createTeam(server);
  await blockLiveUpdates(page);
  await openBusinessRow(page, salon, /^Team/);
  await captureLoadingAndError(page, "team/reassign", "**/upcoming-bookings", async () => {
    await getButton(page, /^Ben Adler/).tap();
    await getButton(page, /^Reassign bookings/).tap();
  });
  await getButton(page, "Cancel all").waitFor();
  await getButton(page, "Back").tap();
  await getButton(page, "Remove from team").tap();
  await captureScreen(page, "team/reassign");
  await getButton(page, /^Kai Mori/).tap();
  await captureScreen(page, "team/reassign-one");
  await getButton(page, "Close").tap();
  await getButton(page, /^Tess Moran/).tap();
  await captureScreen(page, "team/reassign-nobody-free");
  await getButton(page, "Close").tap();
  await getButton(page, "Reassign all").tap();
  await captureScreen(page, "team/reassign-all");
  await getButton(page, "Close").tap();
  await getButton(page, "Cancel all").tap();
  await captureScreen(page, "team/cancel-confirmation");
  await getButton(page, "Cancel 3 bookings").tap();
  await getButton(page, "Call Tess Moran").waitFor();
  await captureScreen(page, "team/clients-to-call");
  await getButton(page, "Done").tap();
  await captureScreen(page, "team/reassign-done");
});

test("me and invites", async ({ page, server }) => {
  const { ben } = await createTeam(server);
  await blockLiveUpdates(page);
  await captureLoadingAndError(page, "team/me", "**/staff", async () => {
    await openApp(page, ben);
    await openTab(page, "Me");
  });
  await captureScreen(page, "team/me");
  await getButton(page, /^Contact details/).tap();
  await captureScreen(page, "team/contact-details");
  await openAppLink(page, "/invite");
  await getButton(page, "Continue").waitFor();
  await captureScreen(page, "team/invites-already-joined");
  await createStaffMember(await createSalon(server, { name: "Northside Barbers & Grooming Lounge" }), {
    email: ben.email,
  });
  await openAppLink(page, "/invite");
  await getButton(page, /^Decline/).waitFor();
  await captureScreen(page, "team/invites");
  await openApp(page, await createUser(server));
  await openAppLink(page, "/invite");
  await getButton(page, "Check again").waitFor();
  await captureScreen(page, "team/invites-empty");
});
