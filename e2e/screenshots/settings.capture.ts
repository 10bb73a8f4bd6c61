import {
  buildBusinessInput,
  createClientBooking,
  createSalon,
  createUser,
  joinSalon,
  readBody,
} from "@/dev/testing/fixtures";
import { createPasskey } from "@/dev/testing/passkey-fixtures";
import { createStaffMember } from "@/dev/testing/staff-fixtures";
import { addVirtualAuthenticator } from "../support/add-virtual-authenticator";
import { captureLoadingAndError, captureScreen } from "../support/capture-screen";
import { getButton, getTextbox } from "../support/locators";
import { LONG_EMAIL } from "../support/long-names";
import { openTab } from "../support/navigation";
import { openApp } from "../support/open-app";
import { signInWithCode } from "../support/sign-in-with-code";
import { test } from "../support/test";

test("a client's settings", async ({ page, server }) => {
  await openApp(page, await createUser(server, { email: "mia.kranz@example.com" }));
  await page.evaluate(() => window.fakeAdapters.push.setPermission("denied"));
  await page.reload();
  await openTab(page, "Settings");
  await captureScreen(page, "settings/client");
  await getButton(page, /^Reminder timing/).tap();
  await page.getByRole("radio", { name: /^Choose my own times/ }).tap();
  await captureScreen(page, "settings/reminder-timing");
  await getButton(page, "Save").tap();
  await getButton(page, /^Remind me by/).tap();
  await page.getByRole("switch", { name: "Text message (SMS)" }).tap();
  await captureScreen(page, "settings/reminder-channels");
  await getButton(page, "Add number").tap();
  await getTextbox(page, "Phone (optional)").fill("5035550142");
  await captureScreen(page, "settings/profile");
  await getTextbox(page, "Phone (optional)").fill("503");
  await getButton(page, "Save").last().tap();
  await captureScreen(page, "settings/profile-errors");
});

test("a staff member's settings", async ({ page, server }) => {
  const user = await createUser(server, {
    name: "Maximiliane von Hohenzollern-Sigmaringen",
    email: LONG_EMAIL,
  });
  await joinSalon(await createSalon(server), user);
  await readBody(
    user.api.patch("/me").send({ reminderOffsetsMin: [10080, 4320, 1440, 120, 30], reminderChannels: [] }),
  );
  await openApp(page, user);
  await page.evaluate(() => window.fakeAdapters.push.setPermission("granted"));
  await page.reload();
  await openTab(page, "Me");
  await getButton(page, "Settings").tap();
  await captureScreen(page, "settings/staff-long-names");
  await getButton(page, /^Reminder timing/).tap();
  await captureScreen(page, "settings/reminder-timing-limit");
  await getButton(page, "Close").tap();
  await getButton(page, /^Remind me by/).tap();
  await page.context().setOffline(true);
  await captureScreen(page, "settings/reminder-channels-none-offline");
});

test("an owner's settings", async ({ page, server }) => {
  const salon = await createSalon(server);
  const { owner } = salon;
  const longName = "Dr. Okafor-Lindqvist Family Dentistry and Orthodontics";
  await readBody(owner.api.post("/businesses").send(buildBusinessInput({ name: longName, category: "dental_clinic" })));
  await createClientBooking(salon, await createUser(server), "2027-03-09 10:00");
  await createStaffMember(await createSalon(server, { name: "Northside Fitness" }), { email: owner.email });
  await openApp(page, owner);
  await getButton(page, "Close").tap();
  await openTab(page, "Business");
  await getButton(page, "Switch view").tap();
  await captureScreen(page, "settings/switcher");
  await getButton(page, "Close").tap();
  await getButton(page, "Settings").tap();
  await captureScreen(page, "settings/owner");
  await getButton(page, /^Client reminders/).tap();
  await captureScreen(page, "settings/client-reminders");
  await getButton(page, "Close").tap();
  await getButton(page, /^Sign out, /).tap();
  await captureScreen(page, "settings/sign-out");
  await page.context().setOffline(true);
  await captureScreen(page, "settings/sign-out-offline");
  await page.context().setOffline(false);
  await openApp(page, owner, { type: "client" });
  await getButton(page, "Close").tap();
  await getButton(page, "Switch view, unread updates").waitFor();
  await captureScreen(page, "settings/switcher-unread");
});

test("passkeys", async ({ page, server }) => {
  const user = await createUser(server);
  await addVirtualAuthenticator(page);
  await page.goto("/");
  await getButton(page, "Sign in with a passkey").tap();
  await captureScreen(page, "passkeys/email-fallback");
  await signInWithCode(page, server, user.email);
  await getButton(page, "Add a passkey").waitFor();
  await captureScreen(page, "passkeys/offer");

  await openApp(page, user);
  await captureLoadingAndError(page, "passkeys/list", "**/me/passkeys", async () => {
    await openTab(page, "Settings");
    await getButton(page, /^Passkeys/).tap();
  });
  await captureScreen(page, "passkeys/empty");
  await createPasskey(user, {
    origin: server.context.config.passkeyOrigin,
    aaguid: "ea9b8d66-4d01-1d21-3ce4-b6b48cb575d4",
  });
  await getButton(page, "Add a passkey").tap();
  await captureScreen(page, "passkeys/list");
  await page.getByRole("alert").waitFor({ state: "hidden" });
  await getButton(page, /^Remove Google/).tap();
  await captureScreen(page, "passkeys/remove");
});

test("a phone without passkey support", async ({ page, server }) => {
  await page.addInitScript(() => delete window.PublicKeyCredential);
  await openApp(page, await createUser(server));
  await openTab(page, "Settings");
  await getButton(page, /^Passkeys/).tap();
  await captureScreen(page, "passkeys/unsupported");
});
