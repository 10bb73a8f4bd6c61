import { eq } from "drizzle-orm";
import { cancelBooking, moveBooking, updateBooking } from "@/dev/testing/change-booking";
import { createClientUser } from "@/dev/testing/create-client-user";
import {
  createBusiness,
  createClientBooking,
  createEmployee,
  createSalon,
  createService,
  createUser,
  readBody,
  setDailyHours,
} from "@/dev/testing/fixtures";
import { parseBerlinTime, TEST_NOW } from "@/dev/testing/test-time";
import { businesses } from "@/drizzle/schema";
import { captureLoadingAndError, captureScreen } from "../support/capture-screen";
import { openTimeStep } from "../support/client-booking";
import { blockLiveUpdates } from "../support/live-updates";
import { getButton, getTextbox } from "../support/locators";
import { LONG_BUSINESS_NAME } from "../support/long-names";
import { openTab } from "../support/navigation";
import { openApp, openAppLink } from "../support/open-app";
import { restartOffline } from "../support/restart-offline";
import { test } from "../support/test";

const LONG_ADDRESS = "Third floor, Kurfürstendamm 194, 10707 Berlin-Charlottenburg";

async function createFullSalon(server) {
  const salon = await createSalon(server, { address: "Lindenstraße 14, Berlin", slotStepMin: 30 });
  await createEmployee(salon);
  await createEmployee(salon, { name: "Dara Okafor", colour: "#EC4899" });
  await createService(salon, {
    name: "Full colour",
    description: "Roots to ends, with toner",
    durationMin: 90,
    priceMinor: 12000,
  });
  await createService(salon, {
    name: "Skin fade",
    description: "Clipper fade and line-up",
    durationMin: 45,
    priceMinor: 4000,
  });
  return salon;
}

/** Returns a client with one past, one cancelled and four upcoming appointments, the first of them inside the cutoff. */
async function createRegularClient(server, salon) {
  const clinic = await createSalon(server, { name: LONG_BUSINESS_NAME, category: "dental_clinic" });
  const client = await createUser(server, { phone: "+4915123456789" });
  server.setNow(parseBerlinTime("2027-02-01 08:00"));
  await createClientBooking(salon, client, "2027-02-02 10:00");
  await cancelBooking(client, await createClientBooking(clinic, client, "2027-02-17 09:00"));
  server.setNow(TEST_NOW);
  await createClientBooking(salon, client, "2027-03-08 11:00", { note: "Keep the length, tidy the layers." });
  await createClientBooking(clinic, client, "2027-03-24 09:30");
  await createClientBooking(salon, client, "2027-04-06 10:00");
  await createClientBooking(salon, client, "2027-05-04 10:00");
  return client;
}

test.beforeEach(({ page }) => blockLiveUpdates(page));

test("adding a business", async ({ page, server }) => {
  const { business } = await createBusiness(server, {
    name: LONG_BUSINESS_NAME,
    category: "dental_clinic",
    address: LONG_ADDRESS,
  });
  const client = await createUser(server);
  await captureLoadingAndError(page, "client/home", "**/me/businesses", () => openApp(page, client));
  await captureScreen(page, "client/home-empty");
  await openTab(page, "Appointments");
  await captureScreen(page, "client/appointments-empty");
  await page.getByRole("radio", { name: "Past" }).tap();
  await captureScreen(page, "client/appointments-past-empty");
  await openTab(page, "Home");
  await getButton(page, "Scan a QR code").tap();
  await captureScreen(page, "client/scan");
  await getTextbox(page, "QR code content").fill("A menu");
  await captureScreen(page, "client/scan-other-code");
  await page.getByRole("radio", { name: "Enter code" }).tap();
  await captureScreen(page, "client/code");
  await getTextbox(page, "Booking code").fill("ZZ0999");
  await captureScreen(page, "client/code-invalid");
  await getTextbox(page, "Booking code").fill("ZZZ999");
  await captureScreen(page, "client/code-unknown");
  await page.evaluate(() => (window.fakeAdapters.qrScanner.isPermissionGranted = false));
  await page.getByRole("radio", { name: "Scan QR code" }).tap();
  await captureScreen(page, "client/scan-denied");
  await page.getByRole("radio", { name: "Enter code" }).tap();
  await getTextbox(page, "Booking code").fill(business.bookingCode);
  await captureScreen(page, "client/step-1-empty");
  await getButton(page, "Close").tap();
  await captureScreen(page, "client/home-nothing-upcoming");
  await getButton(page, /^About/).tap();
  await captureScreen(page, "client/place-sheet");
  await getButton(page, "Remove from your places").tap();
  await captureScreen(page, "client/place-remove");
});

test("booking", async ({ page, server }) => {
  const salon = await createFullSalon(server);
  await openApp(page, await createRegularClient(server, salon));
  await captureLoadingAndError(page, "client/step-1", "**/by-code/*", () =>
    getButton(page, "Book at Willow Studio").tap(),
  );
  await captureScreen(page, "client/step-1");
  await captureLoadingAndError(page, "client/step-2", "**/availability?*", () => getButton(page, /^Same as/).tap());
  await page.getByRole("radio", { name: "Saturday, March 13" }).tap();
  await captureScreen(page, "client/step-2-closed");
  await getButton(page, "Choose a date").tap();
  await captureScreen(page, "client/step-2-month");
  await page.getByRole("dialog").getByRole("radio", { name: "Friday, March 26" }).tap();
  await captureScreen(page, "client/step-2");
  await getButton(page, "10:00 AM").tap();
  await captureScreen(page, "client/step-3");
  await createClientBooking(salon, await createUser(server), "2027-03-26 10:00");
  await getButton(page, "Confirm booking").tap();
  await captureScreen(page, "client/step-2-slot-taken");
  await getButton(page, "9:00 AM").tap();
  await getButton(page, "Confirm booking").tap();
  await captureScreen(page, "client/booked");
  await page.evaluate(() => (window.fakeAdapters.deviceCalendar.result = "denied"));
  await getButton(page, "Add to calendar").tap();
  await captureScreen(page, "client/calendar-denied");
});

test("booking without a result", async ({ page, server }) => {
  const salon = await createSalon(server, { name: LONG_BUSINESS_NAME, timeZone: "Pacific/Auckland" });
  await openTimeStep(page, salon);
  await captureScreen(page, "client/step-2-other-zone");
  await getButton(page, "9:00 AM").tap();
  const error = { code: "forbidden", message: "simulated blocked client", details: {} };
  await page.route("/bookings", (route) => route.fulfill({ status: 403, json: { error } }));
  await setDailyHours(salon.owner, { shift: "09:00-09:15" });
  await getButton(page, "Confirm booking").tap();
  await captureScreen(page, "client/step-3-blocked");
  await getButton(page, "Back").tap();
  await captureScreen(page, "client/step-2-no-times");
});

test("booking with long names", async ({ page, server }) => {
  const clinic = await createSalon(server, {
    name: LONG_BUSINESS_NAME,
    category: "dental_clinic",
    address: LONG_ADDRESS,
  });
  const { staffId } = await createEmployee(clinic, { name: "Dr. Maximiliane von Hohenzollern-Sigmaringen" });
  await createService(clinic, {
    name: "Orthodontic consultation with panoramic X-ray and treatment plan",
    description: "For new patients. Please bring your insurance card and any earlier X-rays.",
    durationMin: 105,
    priceMinor: 124950,
    staffIds: [clinic.owner.staffId, staffId],
  });
  await openApp(page, await createClientUser(clinic));
  await getButton(page, /^Book at/).tap();
  await captureScreen(page, "client/step-1-long-names");
  await getButton(page, /^Orthodontic/).tap();
  await captureScreen(page, "client/step-2-long-names");
  await page.getByRole("radio", { name: "Dr. Maximiliane" }).tap();
  await page.getByRole("radio", { name: "Wednesday, March 10" }).tap();
  await getButton(page, "11:00 AM").tap();
  await captureScreen(page, "client/step-3-long-names");
  await getButton(page, "Confirm booking").tap();
  await getButton(page, "Done").tap();
  await getButton(page, "Reschedule").waitFor();
  await captureScreen(page, "client/home-long-names");
});

test("booking with interruptions", async ({ page, server, context }) => {
  const salon = await createSalon(server);
  await openTimeStep(page, salon);
  await getButton(page, "2:00 PM").tap();
  await getTextbox(page, "Name").fill("");
  await getButton(page, "Confirm booking").tap();
  await captureScreen(page, "client/step-3-errors");
  await getTextbox(page, "Name").fill("Mia Kranz");
  await context.setOffline(true);
  await captureScreen(page, "client/step-3-offline");
  await getButton(page, "Back").tap();
  await captureScreen(page, "client/step-2-offline");
  await context.setOffline(false);
  await getButton(page, "2:00 PM").tap();
  await readBody(salon.owner.api.patch(`/services/${salon.service.id}`).send({ archived: true }));
  await getButton(page, "Confirm booking").tap();
  await getButton(page, "See all services").waitFor();
  await captureScreen(page, "client/step-2-archived-service");
});

test("booking again after a lost response", async ({ page, server }) => {
  await openTimeStep(page, await createSalon(server));
  await getButton(page, "2:00 PM").tap();
  await page.route("/bookings", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getButton(page, "Confirm booking").tap();
  await page.getByText("Can’t reach Dayleaf").waitFor();
  await getButton(page, "Back").tap();
  await getButton(page, "4:00 PM").tap();
  await getButton(page, "Confirm booking").tap();
  await getButton(page, "Not now").tap();
  await captureScreen(page, "client/booked-already");
});

test("an appointment that the business changes", async ({ page, server }) => {
  const salon = await createSalon(server);
  const client = await createUser(server);
  const booking = await createClientBooking(salon, client, "2027-03-09 09:00");
  await openApp(page, client);
  await getButton(page, "Reschedule").tap();
  await getButton(page, "11:00 AM").tap();
  const movedBooking = await moveBooking(salon.owner, booking, "2027-03-08 11:00");
  await getButton(page, "Confirm new time").tap();
  await getButton(page, "Reload").waitFor();
  await captureScreen(page, "client/reschedule-stale");
  server.setNow(parseBerlinTime("2027-03-08 11:10"));
  await updateBooking(salon.owner, movedBooking, { status: "no_show" });
  await openApp(page, client);
  await captureLoadingAndError(page, "client/appointment", `/bookings/${booking.id}`, () =>
    openAppLink(page, `/appointments/${booking.id}`),
  );
  await getButton(page, "Book again").waitFor();
  await captureScreen(page, "client/appointment-missed");
});

test("appointments", async ({ page, server }) => {
  await openApp(page, await createRegularClient(server, await createFullSalon(server)));
  await getButton(page, "View details").waitFor();
  await captureScreen(page, "client/home");
  await getButton(page, "View details").tap();
  await captureScreen(page, "client/appointment-cutoff");
  await getButton(page, "Back").tap();
  await getButton(page, /^Cut, Tue, Apr 6/).tap();
  await captureScreen(page, "client/appointment");
  await getButton(page, "Cancel").tap();
  await captureScreen(page, "client/appointment-cancel");
  await getButton(page, "Keep it").tap();
  await getButton(page, "Reschedule").tap();
  await captureScreen(page, "client/reschedule");
  await getButton(page, "11:30 AM").tap();
  await captureScreen(page, "client/reschedule-confirm");
  await getButton(page, "Confirm new time").tap();
  await captureScreen(page, "client/rescheduled");
  await getButton(page, "Done").tap();
  await openTab(page, "Appointments");
  await captureScreen(page, "client/appointments-upcoming");
  await captureLoadingAndError(page, "client/appointments", /period=past/, () =>
    page.getByRole("radio", { name: "Past" }).tap(),
  );
  await captureScreen(page, "client/appointments-past");
  await getButton(page, /Cancelled$/).tap();
  await captureScreen(page, "client/appointment-cancelled");
  await restartOffline(page);
  await getButton(page, "View details").waitFor();
  await captureScreen(page, "client/home-offline");
  await getButton(page, /^Cut, Tue, Apr 6/).tap();
  await captureScreen(page, "client/appointment-offline");
  await getButton(page, "Back").tap();
  await openTab(page, "Appointments");
  await page.getByRole("radio", { name: "Past" }).tap();
  await captureScreen(page, "client/appointments-past-offline");
});

test("an appointment of another account", async ({ page, server }) => {
  const salon = await createSalon(server);
  const booking = await createClientBooking(salon, await createUser(server), "2027-03-09 09:00");
  await openApp(page, await createClientUser(salon));
  await openAppLink(page, `/appointments/${booking.id}`);
  await getButton(page, "Go back").waitFor();
  await captureScreen(page, "client/appointment-not-found");
});

test("a business that closes", async ({ page, server }) => {
  const salon = await createSalon(server);
  const client = await createUser(server);
  const booking = await createClientBooking(salon, client, "2027-03-09 09:00");
  server.setNow(parseBerlinTime("2027-03-10 09:00"));
  await openApp(page, client);
  await openAppLink(page, `/appointments/${booking.id}`);
  await getButton(page, "Book again").waitFor();
  await captureScreen(page, "client/appointment-past");
  await server.context.db.update(businesses).set({ active: false }).where(eq(businesses.id, salon.business.id));
  await getButton(page, "Book again").tap();
  await captureScreen(page, "client/step-2-closed-business");
  await openAppLink(page, `/appointments/${booking.id}`);
  await page.getByText("no longer takes bookings").waitFor();
  await captureScreen(page, "client/appointment-closed-business");
});
