import { createClient, createPastVisit } from "@/dev/testing/client-fixtures";
import { createSalon } from "@/dev/testing/fixtures";
import { getButton, getTextbox } from "./support/locators";
import { openTab, scrollToRow } from "./support/navigation";
import { openApp } from "./support/open-app";
import { expect, test } from "./support/test";

test("saving a new client opens their profile", async ({ page, server }) => {
  await openApp(page, (await createSalon(server)).owner);
  await openTab(page, "Clients");
  await getButton(page, "New client").tap();

  await getTextbox(page, "Name").fill("Zoë O’Dwyer");
  await getButton(page, "Save").tap();

  await expect(page.getByRole("heading", { name: "Zoë O’Dwyer" })).toBeVisible();
});

test("a client is found by the last digits of their phone number", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createClient(salon, { name: "Tom Reyes" });
  await createClient(salon, { name: "Zoë O’Dwyer", phone: "030 23125042" });
  await openApp(page, salon.owner);
  await openTab(page, "Clients");

  await getTextbox(page, "Search clients").fill("5042");

  await expect(getButton(page, "Zoë O’Dwyer, 030 23125042")).toBeVisible();
  await expect(getButton(page, /^Tom Reyes/)).toBeHidden();
});

test("scrolling the client list loads the next page", async ({ page, server }) => {
  const salon = await createSalon(server);
  await Promise.all(Array.from({ length: 50 }, (_, index) => createClient(salon, { name: `Ada ${index}` })));
  await createClient(salon, { name: "Zoë O’Dwyer" });
  await openApp(page, salon.owner);
  await openTab(page, "Clients");
  const lastRow = getButton(page, /^Zoë O’Dwyer/);

  await scrollToRow(getButton(page, /^Ada 0/), lastRow);

  await expect(lastRow).toBeVisible();
});

test("pressing the active tab scrolls its list to the top", async ({ page, server }) => {
  const salon = await createSalon(server);
  await Promise.all(Array.from({ length: 20 }, (_, index) => createClient(salon, { name: `Ada ${index}` })));
  await openApp(page, salon.owner);
  await openTab(page, "Clients");
  const firstRow = getButton(page, /^Ada 0/);
  await firstRow.hover();
  await page.mouse.wheel(0, 10_000);
  await expect(firstRow).not.toBeInViewport();

  await openTab(page, "Clients");

  await expect(firstRow).toBeInViewport();
});

test("merging a duplicate leaves one profile with the visits of both", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createPastVisit(salon, "2027-03-01 10:00", { client: { name: "Mia Kranz" } });
  await createPastVisit(salon, "2027-03-02 10:00", { client: { name: "M. Kranz" } });
  await openApp(page, salon.owner);
  await openTab(page, "Clients");
  await getButton(page, /^Mia Kranz/).tap();

  await getButton(page, "More actions").tap();
  await getButton(page, /^Merge with a duplicate/).tap();
  await getButton(page, /^M\. Kranz/).tap();
  await getButton(page, "Merge clients").tap();

  await expect(page.getByLabel("Visits: 2")).toBeVisible();
  await getButton(page, "Back").tap();
  await expect(getButton(page, /Kranz, Last visit/)).toHaveAccessibleName("Mia Kranz, Last visit Tuesday");
});

test("the exported client list reaches the share sheet with its accents and phone number", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createClient(salon, { name: "Zoë O’Dwyer", phone: "030 23125042" });
  await openApp(page, salon.owner);
  await openTab(page, "Clients");

  await getButton(page, "Export").tap();
  await getButton(page, /^Client list/).tap();

  await expect
    .poll(() => page.evaluate(() => window.fakeAdapters.share.sharedFiles))
    .toEqual([
      {
        fileName: "dayleaf-clients-2027-03-08.csv",
        content: expect.stringMatching(/^\uFEFFName,Phone,.*\r\nZoë O’Dwyer,'\+493023125042,/),
      },
    ]);
});
