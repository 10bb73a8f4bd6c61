import type { Page } from "@playwright/test";
import { buildEmail } from "@/dev/testing/fixtures";
import type { TestServer } from "@/dev/testing/start-test-server";
import { getButton, getTextbox } from "./support/locators";
import { signInWithCode } from "./support/sign-in-with-code";
import { expect, test } from "./support/test";

async function fillSetupForm(page: Page, server: TestServer) {
  await page.goto("/");
  await getButton(page, /I run a business/).tap();
  await signInWithCode(page, server, buildEmail());
  await getTextbox(page, "Full name").fill("Ana Silva");
  await getButton(page, "Continue").tap();

  await getTextbox(page, "Business name").fill("Willow Studio");
  await getButton(page, /^Category/).tap();
  await page.getByRole("radio", { name: "Hair salon" }).tap();
  await getTextbox(page, "Phone").fill("5035550142");
}

test("a new owner completes setup, sees a booking code and an empty service list", async ({ page, server }) => {
  await fillSetupForm(page, server);

  await getButton(page, "Create business").tap();

  await expect(page.getByRole("heading", { name: "Willow Studio is ready" })).toBeVisible();
  await expect(page.getByLabel(/^Booking code:( [2-9A-Z]){6}$/)).toBeVisible();
  await getButton(page, "Add your services").tap();
  await expect(page.getByRole("heading", { name: "Add your first service" })).toBeVisible();
});

test("setup ends with Done if the account fails to reload", async ({ page, server }) => {
  await fillSetupForm(page, server);
  await page.route("**/me", (route) => route.abort());
  await getButton(page, "Create business").tap();

  await getButton(page, "Done").tap();

  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});
