import { createUser } from "@/dev/testing/fixtures";
import { captureLoadingAndError, captureScreen } from "../support/capture-screen";
import { getButton, getTextbox } from "../support/locators";
import { openApp } from "../support/open-app";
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

test("account while loading and failing", async ({ page, server }) => {
  const user = await createUser(server);
  await captureLoadingAndError(page, "onboarding/account", "**/me", () => openApp(page, user));
});

test("business setup", async ({ page, server }) => {
  await page.goto("/");
  await getButton(page, /I run a business/).tap();
  await signInWithCode(page, server, "ana.silva@example.com");
  await getTextbox(page, "Full name").fill("Ana Silva");
  await captureScreen(page, "onboarding/name");
  await getButton(page, "Continue").tap();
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
