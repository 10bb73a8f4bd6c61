import { createSalon, createUser } from "@/dev/testing/fixtures";
import { createStaffMember } from "@/dev/testing/staff-fixtures";
import { captureLoadingAndError, captureScreen } from "../support/capture-screen";
import { getButton, getTextbox } from "../support/locators";
import { LONG_EMAIL } from "../support/long-names";
import { openTab } from "../support/navigation";
import { openApp, openAppLink } from "../support/open-app";
import { signInWithCode } from "../support/sign-in-with-code";
import { test } from "../support/test";

test("sign-in", async ({ page }) => {
  await page.goto("/");
  await getButton(page, /I run a business/).waitFor();
  await captureScreen(page, "onboarding/welcome");
  await getButton(page, /I book appointments/).tap();
  await getTextbox(page, "Email").fill("mia@example");
  await getButton(page, "Send code").tap();
  await captureScreen(page, "onboarding/email-invalid");
  await getTextbox(page, "Email").fill("mia@example.com");
  await getButton(page, "Send code").tap();
  await getTextbox(page, "Sign-in code").fill("481");
  await captureScreen(page, "onboarding/code");
  await getTextbox(page, "Sign-in code").fill("481000");
  await captureScreen(page, "onboarding/code-wrong");
});

test("sign-in from a link, with connection trouble", async ({ page }) => {
  await page.clock.install();
  await openAppLink(page, "/b/K7M2QP");
  await getTextbox(page, "Email").fill(LONG_EMAIL);
  await page.context().setOffline(true);
  await getButton(page, "Send code").tap();
  await captureScreen(page, "onboarding/email-offline");
  await page.getByRole("alert").tap();
  await page.context().setOffline(false);
  await getButton(page, "Send code").tap();
  await getTextbox(page, "Sign-in code").waitFor();
  await page.clock.fastForward("00:31");
  await captureScreen(page, "onboarding/code-resend");
  await page.context().setOffline(true);
  await getTextbox(page, "Sign-in code").fill("481000");
  await captureScreen(page, "onboarding/code-offline");
});

test("account while loading and failing", async ({ page, server }) => {
  const user = await createUser(server);
  await captureLoadingAndError(page, "onboarding/account", "**/me", () => openApp(page, user));
});

test("business setup", async ({ page, server }) => {
  await page.goto("/");
  await getButton(page, /I run a business/).tap();
  await signInWithCode(page, server, "ana.silva@example.com");
  await getButton(page, "Continue").tap();
  await captureScreen(page, "onboarding/name-missing");
  await getTextbox(page, "Full name").fill("Ana Silva");
  await captureScreen(page, "onboarding/name");
  await getButton(page, "Continue").tap();
  await getButton(page, "Create business").waitFor();
  await captureScreen(page, "onboarding/setup");
  await getButton(page, "Create business").tap();
  await captureScreen(page, "onboarding/setup-errors");
  await getTextbox(page, "Business name").fill("Willow Studio");
  await getButton(page, /^Category/).tap();
  await captureScreen(page, "onboarding/setup-category");
  await page.getByRole("radio", { name: "Hair salon" }).tap();
  await getTextbox(page, "Phone").fill("5035550142");
  await getButton(page, /^Time zone/).tap();
  await captureScreen(page, "onboarding/setup-time-zone");
  await getButton(page, "Close").last().tap();
  await page.getByRole("radio", { name: "How far ahead clients can book: 30 days" }).tap();
  await captureScreen(page, "onboarding/setup-rules");
  await getButton(page, "Create business").tap();
  await getButton(page, "Add your services").waitFor();
  await captureScreen(page, "onboarding/setup-complete");
  await getButton(page, "Add your services").tap();
  await captureScreen(page, "services/empty");
});

test("business setup with a long name", async ({ page, server }) => {
  await openApp(page, await createUser(server));
  await openTab(page, "Settings");
  await getButton(page, /^Set up a business/).tap();
  await getTextbox(page, "Business name").fill("Gemeinschaftspraxis für Physiotherapie und Osteopathie am Park");
  await getButton(page, /^Category/).tap();
  await page.getByRole("radio", { name: "Therapist" }).tap();
  await getTextbox(page, "Phone").fill("5035550142");
  await page.context().setOffline(true);
  await captureScreen(page, "onboarding/setup-offline");
  await page.context().setOffline(false);
  await getButton(page, "Create business").tap();
  await getButton(page, "Add your services").waitFor();
  await captureScreen(page, "onboarding/setup-complete-long-name");
});

test("invites", async ({ page, server }) => {
  const user = await createUser(server, { email: "ben.adler@example.com" });
  await openApp(page, user);
  await getButton(page, "Add business").waitFor();
  await captureLoadingAndError(page, "invites/list", "**/me", () => openAppLink(page, "/invite"));
  await getButton(page, "Use another email").tap();
  await captureScreen(page, "invites/switch-account");

  await createStaffMember(await createSalon(server), { email: user.email, title: "" });
  const clinic = await createSalon(server, { name: "Dr. Okafor & Partners Family Dental and Orthodontic Clinic" });
  await createStaffMember(clinic, { email: user.email, title: "Senior dental hygienist and practice manager" });
  await openApp(page, user);
  await getButton(page, "Decline invite from Willow Studio").tap();
  await captureScreen(page, "invites/decline");
  await getButton(page, "Cancel").tap();
  await page.context().setOffline(true);
  await captureScreen(page, "invites/several-offline");
});
