import { createSalon, createService, createStaffBooking } from "@/dev/testing/fixtures";
import { parseBerlinTime, TEST_NOW } from "@/dev/testing/test-time";
import { captureLoadingAndError, captureScreen } from "../support/capture-screen";
import { blockLiveUpdates } from "../support/live-updates";
import { getButton } from "../support/locators";
import { openBusinessRow } from "../support/navigation";
import { test } from "../support/test";

test("texts to send", async ({ page, server }) => {
  const salon = await createSalon(server);
  const longService = await createService(salon, { name: "Full colour with toner, treatment and blow-dry" });
  await blockLiveUpdates(page);
  const openTexts = () => openBusinessRow(page, salon, /^Texts to send/);
  await captureLoadingAndError(page, "texts/list", "**/texts", openTexts);
  await captureScreen(page, "texts/empty");

  server.setNow(parseBerlinTime("2027-03-05 12:00"));
  for (const [name, berlinTime, service] of [
    ["Iris Lund", "2027-03-08 13:00", salon.service],
    ["Maximiliane Featherstonehaugh-Okonkwo", "2027-03-08 15:30", longService],
    ["Kai Mori", "2027-03-09 09:00", salon.service],
  ]) {
    await createStaffBooking(salon, berlinTime, { client: { name, phone: "0151 23456789" }, serviceId: service.id });
  }
  server.setNow(TEST_NOW);
  await openTexts();
  await captureScreen(page, "texts/list");
  await getButton(page, /^Iris Lund/).tap();
  await captureScreen(page, "texts/alternatives");
  await getButton(page, "Close").tap();
  await page.evaluate(() => (window.fakeAdapters.smsComposer.result = "unknown"));
  await getButton(page, "Text Iris Lund").tap();
  // The fake composer reports itself in a toast, which would cover the dialog.
  await page.getByRole("alert").waitFor({ state: "hidden" });
  await captureScreen(page, "texts/android-question");
  await page.context().setOffline(true);
  await getButton(page, "Yes, sent").tap();
  await captureScreen(page, "texts/not-marked");
  await getButton(page, "Leave it").tap();
  await captureScreen(page, "texts/offline");
});
