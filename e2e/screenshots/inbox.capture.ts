import {
  createClientBooking,
  createEmployee,
  createSalon,
  createService,
  createStaffBooking,
  createUser,
  joinSalon,
  readBody,
} from "@/dev/testing/fixtures";
import { parseBerlinTime, TEST_NOW } from "@/dev/testing/test-time";
import { captureLoadingAndError, captureScreen } from "../support/capture-screen";
import { blockLiveUpdates } from "../support/live-updates";
import { getButton } from "../support/locators";
import { openTab } from "../support/navigation";
import { openApp } from "../support/open-app";
import { test } from "../support/test";

const LONG_NAME = "Maximiliane Featherstonehaugh-Okonkwo";
const LONG_SERVICE_NAME = "Full colour with toner, treatment and blow-dry";

function changeBooking(user, { id, version }, changes) {
  return readBody(user.api.patch(`/bookings/${id}`).send({ version, ...changes }));
}

async function createInboxHistory(server, salon) {
  const setBerlinNow = (berlinTime) => server.setNow(parseBerlinTime(berlinTime));
  const ben = await createEmployee(salon);
  const longService = await createService(salon, { name: LONG_SERVICE_NAME });
  const [longNameClient, rui, kai, iris] = await Promise.all(
    [LONG_NAME, "Rui Alves", "Kai Mori", "Iris Lund"].map((name) => createUser(server, { name })),
  );

  setBerlinNow("2027-03-05 11:10");
  const ruiBooking = await createClientBooking(salon, rui, "2027-03-11 16:00");
  const kaiBooking = await createClientBooking(salon, kai, "2027-03-08 15:00", { staffId: ben.staffId });
  const walkIn = await createStaffBooking(salon, "2027-03-10 12:00");
  setBerlinNow("2027-03-07 14:05");
  await createClientBooking(salon, longNameClient, "2027-03-12 10:15", { serviceId: longService.id });
  await changeBooking(salon.owner, walkIn, { staffId: ben.staffId, startAt: parseBerlinTime("2027-03-17 10:30") });
  setBerlinNow("2027-03-07 18:42");
  await readBody(rui.api.post(`/bookings/${ruiBooking.id}/cancel`).send({ version: 1 }));
  await readBody(salon.owner.api.post("/inbox/read"));
  setBerlinNow("2027-03-08 09:05");
  await changeBooking(kai, kaiBooking, { startAt: parseBerlinTime("2027-03-08 13:15") });
  setBerlinNow("2027-03-08 10:16");
  await createClientBooking(salon, iris, "2027-03-08 11:00");
  server.setNow(TEST_NOW);
}

test("inbox", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createInboxHistory(server, salon);
  await openApp(page, salon.owner);
  await openTab(page, "Inbox");
  await captureScreen(page, "inbox/permission-offer");
  await page.evaluate(() => window.fakeAdapters.push.setPermission("denied"));
  await page.reload();
  await openTab(page, "Inbox");
  await captureScreen(page, "inbox/permission-denied");
  await page.evaluate(() => window.fakeAdapters.push.setPermission("granted"));
  await page.reload();
  await openTab(page, "Inbox");
  await getButton(page, "Mark all read").waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, "inbox/offline");
});

test("empty inbox", async ({ page, server }) => {
  const salon = await createSalon(server);
  const otherSalon = await createSalon(server, { name: "Northside Barbers" });
  const staffId = await joinSalon(otherSalon, salon.owner);
  await blockLiveUpdates(page);
  await openApp(page, salon.owner);
  await captureLoadingAndError(page, "inbox/list", /\/inbox\?/, () => openTab(page, "Inbox"));
  await captureScreen(page, "inbox/empty");
  await getButton(page, "Turn on notifications").tap();
  await createStaffBooking(otherSalon, "2027-03-09 09:00", { staffId });
  await page.reload();
  await openTab(page, "Inbox");
  await captureScreen(page, "inbox/other-business");
});

test("texts to send", async ({ page, server }) => {
  const salon = await createSalon(server);
  const longService = await createService(salon, { name: LONG_SERVICE_NAME });
  await blockLiveUpdates(page);
  await openApp(page, salon.owner);
  async function openTexts() {
    await page.reload();
    await openTab(page, "Business");
    await getButton(page, /^Texts to send/).tap();
  }
  await captureLoadingAndError(page, "inbox/texts", "**/texts", openTexts);
  await captureScreen(page, "inbox/texts-empty");

  server.setNow(parseBerlinTime("2027-03-05 12:00"));
  for (const [name, berlinTime, service] of [
    ["Iris Lund", "2027-03-08 13:00", salon.service],
    [LONG_NAME, "2027-03-08 15:30", longService],
    ["Kai Mori", "2027-03-09 09:00", salon.service],
  ]) {
    await createStaffBooking(salon, berlinTime, { client: { name, phone: "0151 23456789" }, serviceId: service.id });
  }
  server.setNow(TEST_NOW);
  await openTexts();
  await captureScreen(page, "inbox/texts");
  await page.evaluate(() => (window.fakeAdapters.smsComposer.result = "unknown"));
  await getButton(page, "Text Iris Lund").tap();
  await captureScreen(page, "inbox/texts-android-question");
  await page.context().setOffline(true);
  await getButton(page, "Yes, sent").tap();
  await captureScreen(page, "inbox/texts-offline");
});
