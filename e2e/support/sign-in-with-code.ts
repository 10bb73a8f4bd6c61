import type { Page } from "@playwright/test";
import type { TestServer } from "@/dev/testing/start-test-server";
import { getButton, getTextbox } from "./locators";

/** Completes the email and code steps, reading the code from the mailbox. */
export async function signInWithCode(page: Page, server: TestServer, email: string) {
  await getTextbox(page, "Email").fill(email);
  await getButton(page, "Send code").tap();
  await getTextbox(page, "Sign-in code").waitFor();
  const codes = server.mailbox.listEmails(email).flatMap(({ subject }) => /\b\d{6}\b/.exec(subject) ?? []);
  await getTextbox(page, "Sign-in code").fill(codes.at(-1));
}
