import { mkdir } from "node:fs/promises";
import type { Page } from "@playwright/test";
import sharp from "sharp";
import { DEMO_LOGINS } from "@/dev/demo/demo-logins";
import { seedDemoData } from "@/dev/demo/seed-demo-data";
import { createUser } from "@/dev/testing/fixtures";
import { PHONE, takeScreenshot, waitUntilLoaded } from "../support/capture-screen";
import { getButton } from "../support/locators";
import { openTab } from "../support/navigation";
import { openApp } from "../support/open-app";
import { test } from "../support/test";

const SCALE = 2;
const PANEL_GAP = 32;
const CORNER_RADIUS = 56;
/** Replaces the status bar, which the preview lacks. */
const TOP_MARGIN = 24;
const PANEL_WIDTH = PHONE.width * SCALE;
const PANEL_HEIGHT = PHONE.height * SCALE + TOP_MARGIN;

/** The demo salon uses the time zone of this process. */
test.use({ deviceScaleFactor: SCALE, timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone });

function buildRoundedRectangle(attributes: string) {
  return Buffer.from(
    `<svg width="${PANEL_WIDTH}" height="${PANEL_HEIGHT}">
      <rect width="100%" height="100%" rx="${CORNER_RADIUS}" ${attributes} />
    </svg>`,
  );
}

/** Returns the current screen with an outline and rounded corners. */
async function capturePanel(page: Page) {
  await waitUntilLoaded(page);
  return sharp(await takeScreenshot(page))
    .extend({ top: TOP_MARGIN, extendWith: "copy" })
    .composite([
      { input: buildRoundedRectangle('fill="none" stroke="gray" stroke-opacity="0.4" stroke-width="6"') },
      { input: buildRoundedRectangle('fill="black"'), blend: "dest-in" },
    ])
    .toBuffer();
}

async function saveStrip(panels: Buffer[]) {
  const width = panels.length * (PANEL_WIDTH + PANEL_GAP) - PANEL_GAP;
  await mkdir("screenshots", { recursive: true });
  await sharp({ create: { width, height: PANEL_HEIGHT, channels: 4, background: "transparent" } })
    .composite(panels.map((input, index) => ({ input, left: index * (PANEL_WIDTH + PANEL_GAP), top: 0 })))
    .png({ palette: true })
    .toFile("screenshots/readme.png");
}

/** To update the README, copy screenshots/readme.png to docs/screenshots.png. */
test("README strip", async ({ page, server }) => {
  const panels = [];
  server.setNow(new Date("2027-03-24T10:10").toISOString());
  await seedDemoData(server.context);

  await openApp(page, await createUser(server, DEMO_LOGINS.client));
  await getButton(page, "Book at Willow Studio").tap();
  await getButton(page, /^Cut & finish/).tap();
  await page.getByRole("radio", { name: "Friday, March 26" }).tap();
  panels.push(await capturePanel(page));
  await getButton(page, "Back").tap();
  await getButton(page, "Close").tap();
  panels.push(await capturePanel(page));

  await openApp(page, await createUser(server, DEMO_LOGINS.salonOwner));
  await page.getByText("Rest of today").waitFor();
  panels.push(await capturePanel(page));
  await openTab(page, "Calendar");
  panels.push(await capturePanel(page));
  await page.emulateMedia({ colorScheme: "dark" });
  await openTab(page, "Business");
  await getButton(page, /^Reports/).tap();
  await getButton(page, "Previous week").tap();
  panels.push(await capturePanel(page));

  await saveStrip(panels);
});
