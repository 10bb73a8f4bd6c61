import type { Page } from "@playwright/test";
import { createClientUser } from "@/dev/testing/create-client-user";
import type { TestBusiness, TestUser } from "@/dev/testing/fixtures";
import { getButton } from "./locators";
import { openApp } from "./open-app";

/** Opens step 2 for the service "Cut", as a new client who has saved the business. Returns that client. */
export async function openTimeStep(page: Page, testBusiness: TestBusiness): Promise<TestUser> {
  const client = await createClientUser(testBusiness);
  await openApp(page, client);
  await getButton(page, `Book at ${testBusiness.business.name}`).tap();
  await getButton(page, /^Cut, 30 min/).tap();
  return client;
}

export function getSlotButtons(page: Page) {
  return getButton(page, /^\d+:\d\d [AP]M$/);
}
