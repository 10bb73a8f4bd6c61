import { buildEmail, createEmployee, createSalon, createStaffBooking, createUser } from "@/dev/testing/fixtures";
import { waitForJobs } from "@/dev/testing/jobs";
import { createStaffMember } from "@/dev/testing/staff-fixtures";
import { getButton, getTextbox } from "./support/locators";
import { openBusinessRow, openTab } from "./support/navigation";
import { openApp, openAppLink } from "./support/open-app";
import { signInWithCode } from "./support/sign-in-with-code";
import { expect, test } from "./support/test";

test("a new user joins a team through the emailed link", async ({ page, server }) => {
  const email = buildEmail();
  await createStaffMember(await createSalon(server), { email });
  await waitForJobs(server);
  const [inviteUrl] = /https?:\S+/.exec(server.mailbox.listEmails(email)[0].text);

  await openAppLink(page, inviteUrl);
  await signInWithCode(page, server, email);
  await getTextbox(page, "Full name").fill("Dev Patel");
  await getButton(page, "Continue").tap();
  await expect(page.getByText("Ana Silva invited you to join")).toBeVisible();
  await getButton(page, "Accept invite from Willow Studio").tap();

  await expect(page.getByRole("tab", { name: "Me", exact: true })).toBeVisible();
  await expect(page.getByRole("tab", { name: "Home", selected: true })).toBeVisible();
});

test("someone who signs in to join with the wrong address can switch to the invited one", async ({ page, server }) => {
  const [invitee, otherUser] = await Promise.all([createUser(server), createUser(server)]);
  await createStaffMember(await createSalon(server), { email: invitee.email });
  await page.goto("/");
  await getButton(page, /Sign in to join$/).tap();
  await signInWithCode(page, server, otherUser.email);
  await expect(page.getByText(`You’re signed in as ${otherUser.email}.`)).toBeVisible();

  await getButton(page, "Use another email").tap();
  await getButton(page, "Sign out").tap();
  await signInWithCode(page, server, invitee.email);

  await expect(getButton(page, "Accept invite from Willow Studio")).toBeVisible();
});

test("removing a staff member reassigns their bookings first", async ({ page, server }) => {
  const salon = await createSalon(server);
  const { staffId } = await createEmployee(salon);
  await createStaffBooking(salon, "2027-03-08 14:00", { staffId });
  await createStaffBooking(salon, "2027-03-08 15:00", { staffId });
  await openBusinessRow(page, salon, /^Team/);
  await getButton(page, /^Ben Adler/).tap();
  await page.getByText("2 upcoming bookings").waitFor();

  await getButton(page, "Remove from team").tap();
  await getButton(page, "Reassign all").tap();
  await page.getByRole("radio", { name: "Ana Silva, Free for all 2" }).tap();
  await getButton(page, "Reassign").tap();
  await getButton(page, "Finish removing").tap();
  await getButton(page, "Remove").tap();

  await expect(page.getByRole("heading", { name: "It’s just you so far" })).toBeVisible();
  await expect(getButton(page, "Ana Silva, Owner, 2 bookings · 1 h 20 min of 8 h")).toBeVisible();
});

test("a sick day leads to reassigning its bookings and back to the profile", async ({ page, server }) => {
  const salon = await createSalon(server);
  const { staffId } = await createEmployee(salon);
  await createStaffBooking(salon, "2027-03-08 14:00", { staffId });
  await createStaffBooking(salon, "2027-03-08 15:00", { staffId });
  await createStaffBooking(salon, "2027-03-15 15:00", { staffId });
  await openBusinessRow(page, salon, /^Team/);
  await getButton(page, /^Ben Adler/).tap();

  await getButton(page, "Add time off").tap();
  await getButton(page, "Save").tap();
  await getButton(page, "Save and reassign").tap();
  await getButton(page, "Reassign all").tap();
  await getButton(page, "Reassign").tap();

  await expect(getButton(page, "Reassign bookings, 1 upcoming booking")).toBeVisible();
});

test("a staff member's uploaded photo is shown on their profile", async ({ page, server }) => {
  await openApp(page, await createEmployee(await createSalon(server)));
  await openTab(page, "Me");

  await getButton(page, "Add photo").tap();

  await expect(getButton(page, "Change photo").locator("img")).toHaveJSProperty("naturalWidth", 512);
});
