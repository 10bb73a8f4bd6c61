import type { Page } from "@playwright/test";
import { getLatestSignInCode } from "@/dev/testing/get-latest-sign-in-code";
import type { TestServer } from "@/dev/testing/start-test-server";
import { getButton, getTextbox } from "./locators";

/** Completes the email and code steps, reading the code from the mailbox. */
export async function signInWithCode(page: Page, server: TestServer, email: string) {
  await getTextbox(page, "Email").fill(email);
  await getButton(page, "Send code").tap();
  await getTextbox(page, "Sign-in code").waitFor();
  await getTextbox(page, "Sign-in code").fill(getLatestSignInCode(server.mailbox.listEmails(email)));
}
