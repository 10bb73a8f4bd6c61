import type { Locator, Page } from "@playwright/test";
import type { TestBusiness, TestUser } from "@/dev/testing/fixtures";
import { getButton } from "./locators";
import { openApp } from "./open-app";
import { expect } from "./test";

export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name: new RegExp(`^${name}\\b`) }).tap();
}

export async function openCalendar(page: Page, user: TestUser) {
  await openApp(page, user);
  await openTab(page, "Calendar");
}

/** Opens the app as the owner, and then a row of the Business tab. */
export async function openBusinessRow(page: Page, { owner }: TestBusiness, rowName: RegExp) {
  await openApp(page, owner);
  await openTab(page, "Business");
  await getButton(page, rowName).tap();
}

/** Scrolls the list that contains `visibleRow` to its end until `targetRow` is rendered. */
export async function scrollToRow(visibleRow: Locator, targetRow: Locator) {
  await visibleRow.hover();
  await expect(async () => {
    await visibleRow.page().mouse.wheel(0, 10_000);
    expect(await targetRow.isVisible()).toBe(true);
  }).toPass();
}
