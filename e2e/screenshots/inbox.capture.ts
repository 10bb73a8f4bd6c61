import { cancelBooking, moveBooking, updateBooking } from "@/dev/testing/change-booking";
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
import { createSeries } from "@/dev/testing/series-fixtures";
import { parseBerlinTime, TEST_NOW } from "@/dev/testing/test-time";
import { captureLoadingAndError, captureScreen } from "../support/capture-screen";
import { blockLiveUpdates } from "../support/live-updates";
import { getButton } from "../support/locators";
import { LONG_SERVICE_NAME } from "../support/long-names";
import { openTab } from "../support/navigation";
import { openApp } from "../support/open-app";
import { test } from "../support/test";

const LONG_NAME = "Maximiliane Featherstonehaugh-Okonkwo";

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
  await updateBooking(salon.owner, walkIn, { staffId: ben.staffId, startAt: parseBerlinTime("2027-03-17 10:30") });
  setBerlinNow("2027-03-07 18:42");
  await cancelBooking(rui, ruiBooking);
  await readBody(salon.owner.api.post("/inbox/read"));
  setBerlinNow("2027-03-08 09:05");
  await moveBooking(kai, kaiBooking, "2027-03-08 13:15");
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

test("other changes", async ({ page, server }) => {
  const salon = await createSalon(server);
  const ben = await createEmployee(salon);
  const { staffId } = ben;
  const pastBooking = await createStaffBooking(salon, "2027-03-08 09:00", { staffId, client: { name: "Rui Alves" } });
  const booking = await createStaffBooking(salon, "2027-03-10 12:00", { staffId, client: { name: "Kai Mori" } });
  await createSeries(salon, "2027-03-09 09:00", { staffId, client: { name: "Iris Lund" } });
  await updateBooking(salon.owner, pastBooking, { status: "no_show" });
  const longerBooking = await updateBooking(salon.owner, booking, { durationMin: 45, priceMinor: 4000 });
  await updateBooking(salon.owner, longerBooking, { staffId: salon.owner.staffId });
  await openApp(page, ben);
  await openTab(page, "Inbox");
  await getButton(page, "Turn on notifications").tap();
  await getButton(page, /from Ben Adler to Ana Silva/).tap();
  await captureScreen(page, "inbox/other-changes");
});
