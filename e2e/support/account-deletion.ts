import type { Page } from "@playwright/test";
import { getButton } from "./locators";
import { openTab } from "./navigation";

/** `tabName` is the tab that leads to Settings in the user's workspace. */
export async function openDeleteAccount(page: Page, tabName: "Settings" | "Me" | "Business") {
  await openTab(page, tabName);
  if (tabName !== "Settings") await getButton(page, "Settings").tap();
  await getButton(page, "Delete account").tap();
}

/** Confirms the deletion and waits for the Welcome screen. */
export async function confirmDeletion(page: Page) {
  await getButton(page, "Delete my account").tap();
  await getButton(page, "Delete for good").tap();
  await getButton(page, /^I book appointments/).waitFor();
}
