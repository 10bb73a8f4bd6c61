import { createBusiness } from "@/dev/testing/fixtures";
import { buildBusinessPage, RATE_LIMITED_PAGE } from "@/server/link-pages/pages";
import { renderLinkPage } from "@/server/link-pages/render-link-page";
import { captureScreen } from "../support/capture-screen";
import { test } from "../support/test";

test("link pages", async ({ page, server }) => {
  const { business } = await createBusiness(server, { address: "Lindenstraße 14, Berlin" });
  const paths = {
    business: `/b/${business.bookingCode}`,
    unknown: "/b/ZZZ999",
    invite: "/invite",
    appointment: `/appointments/${business.id}`,
    "appointment-incomplete": "/appointments/0000",
  };
  for (const [name, path] of Object.entries(paths)) {
    await page.goto(path);
    await captureScreen(page, `link-pages/${name}`);
  }
});

test("link pages of a server without store listings", async ({ page, server }) => {
  const config = { ...server.context.config, appStoreUrl: undefined, playStoreUrl: undefined };
  const { business } = await createBusiness(server, {
    name: "Gemeinschaftspraxis für Physiotherapie und Osteopathie am Park",
  });
  await page.setContent(renderLinkPage(buildBusinessPage(business), config));
  await captureScreen(page, "link-pages/long-name-no-stores");
  await page.setContent(renderLinkPage(RATE_LIMITED_PAGE, config));
  await captureScreen(page, "link-pages/rate-limited");
});
