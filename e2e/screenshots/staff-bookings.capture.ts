import type { Page } from "@playwright/test";
import { cancelBooking, moveBooking, updateBooking } from "@/dev/testing/change-booking";
import { createPastVisit } from "@/dev/testing/client-fixtures";
import {
  createBusiness,
  createClientBooking,
  createEmployee,
  createSalon,
  createService,
  createStaffBooking,
  createUser,
} from "@/dev/testing/fixtures";
import { createSeries } from "@/dev/testing/series-fixtures";
import { captureLoadingAndError, captureScreen } from "../support/capture-screen";
import { getButton, getTextbox } from "../support/locators";
import { openCalendar, openTab } from "../support/navigation";
import { openApp } from "../support/open-app";
import { test } from "../support/test";

const LONG_CLIENT = { name: "Maximiliane von Hohenzollern-Sigmaringen", phone: "030 23125002" };

async function openBusyCalendar(page: Page, server) {
  const salon = await createSalon(server);
  const { api } = salon.owner;
  await createEmployee(salon);
  await createService(salon, { name: "Beard trim", durationMin: 20, bufferMin: 0, priceMinor: 1500 });
  const colour = await createService(salon, {
    name: "Full colour with toner, treatment and blow-dry",
    durationMin: 90,
    priceMinor: 12050,
  });

  const mia = await createUser(server, { phone: "+493023125001" });
  const booking = await createClientBooking(salon, mia, "2027-03-08 14:00", {
    note: "Keep the length, tidy the layers.",
  });
  await moveBooking(salon.owner, booking, "2027-03-08 11:20");
  await createPastVisit(salon, "2027-02-02 10:00", { clientId: booking.clientId });
  await createStaffBooking(salon, "2027-03-08 13:15");
  await createStaffBooking(salon, "2027-03-15 12:00", { client: { name: "Tom Reyes" } });
  const [visit] = await createSeries(salon, "2027-03-08 08:45", {
    serviceId: colour.id,
    client: LONG_CLIENT,
    staffNote: "Pays for all three visits today.",
    allowOutsideHours: true,
  });
  await api.patch(`/clients/${visit.clientId}`).send({ note: "Allergic to ammonia. Use the 6N formula." });

  await openCalendar(page, salon.owner);
  return salon;
}

test("booking detail", async ({ page, server }) => {
  await openBusyCalendar(page, server);
  await captureLoadingAndError(page, "bookings/detail", "**/bookings/*", () =>
    getButton(page, /^Mia Kranz, Cut, 11:20 –/).tap(),
  );
  await captureScreen(page, "bookings/detail");
  await page.context().setOffline(true);
  await captureScreen(page, "bookings/detail-offline");
});

test("move", async ({ page, server }) => {
  await openBusyCalendar(page, server);
  await getButton(page, /^Mia Kranz, Cut, 11:20 –/).tap();
  await getButton(page, "Move").tap();
  await captureScreen(page, "bookings/move");
  await getButton(page, "2:00 PM").tap();
  await captureScreen(page, "bookings/move-confirm");
  await getButton(page, "Move to 2:00 PM").tap();
  await page.getByText("You moved it from 11:20 AM").waitFor();
  await captureScreen(page, "bookings/detail-moved");
});

test("move of a repeat booking", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createSeries(salon, "2027-03-08 11:00", { client: { name: "Noor Haddad", email: "noor@example.com" } });
  await createStaffBooking(salon, "2027-03-17 14:00");
  await openCalendar(page, salon.owner);
  await getButton(page, /^Noor Haddad, Cut, 11:00 –/).tap();
  await captureLoadingAndError(page, "bookings/move", /\/availability\?/, () => getButton(page, "Move").tap());
  await page
    .getByRole("radio", { name: /Wednesday, March 10/ })
    .last()
    .tap();
  await getButton(page, "2:00 PM").tap();
  await page.getByRole("radio", { name: /^This and all/ }).tap();
  await captureScreen(page, "bookings/move-following");
  await getButton(page, "Move 3 visits").tap();
  await page.getByText("no visit was moved").waitFor();
  await captureScreen(page, "bookings/move-following-taken");
});

test("edit", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createService(salon, { name: "Colour", durationMin: 60, priceMinor: 7500 });
  const booking = await createClientBooking(salon, await createUser(server), "2027-03-08 11:00");
  await createStaffBooking(salon, "2027-03-08 12:00");
  await openCalendar(page, salon.owner);
  await getButton(page, /^Mia Kranz, Cut, 11:00 –/).tap();
  await getButton(page, "Edit booking").tap();
  await getButton(page, "Service, Cut").tap();
  await page.getByRole("radio", { name: /^Colour/ }).waitFor();
  await captureScreen(page, "bookings/edit-service");
  await page.getByRole("radio", { name: /^Colour/ }).tap();
  await getButton(page, "Save").tap();
  await captureScreen(page, "bookings/edit-overlap");
  await updateBooking(salon.owner, booking, { priceMinor: 4000 });
  await getButton(page, "Save").tap();
  await captureScreen(page, "bookings/edit-stale");
});

test("new price for later visits", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createSeries(salon, "2027-03-08 11:00", { client: { name: "Tom Reyes" } });
  await openCalendar(page, salon.owner);
  await getButton(page, /^Tom Reyes, Cut, 11:00 –/).tap();
  await getButton(page, "Edit booking").tap();
  await page.getByRole("textbox", { name: /^Price/ }).fill("40");
  await page.getByRole("switch", { name: "Same price for later visits" }).tap();
  await captureScreen(page, "bookings/edit-later-prices");
});

test("booking that someone else changes while it is open", async ({ page, server }) => {
  const salon = await createSalon(server);
  const employee = await createEmployee(salon);
  const { staffId } = employee;
  const reassigned = await createStaffBooking(salon, "2027-03-08 11:00", { staffId, client: { name: "Tom Reyes" } });
  const cancelled = await createStaffBooking(salon, "2027-03-08 12:00", { staffId, client: { name: "Kai Mori" } });
  await openCalendar(page, employee);
  await getButton(page, /^Tom Reyes, Cut, 11:00 –/).tap();
  await updateBooking(salon.owner, reassigned, { staffId: salon.owner.staffId });
  await page.getByText("This booking isn’t available").waitFor();
  await captureScreen(page, "bookings/detail-unavailable");
  await getButton(page, "Close").tap();
  await getButton(page, /^Kai Mori, Cut, 12:00 –/).tap();
  await page.getByText("added the booking").waitFor();
  await cancelBooking(salon.owner, cancelled);
  await page.getByText("Ana cancelled it").waitFor();
  await captureScreen(page, "bookings/detail-cancelled");
});

test("started repeat booking", async ({ page, server }) => {
  await openBusyCalendar(page, server);
  await getButton(page, /^Maximiliane.*8:45 – 10:15 AM, Ana/).tap();
  await captureScreen(page, "bookings/detail-started");
  await getButton(page, "Cancel booking").tap();
  await page.getByRole("radio", { name: /^This and all/ }).tap();
  await captureScreen(page, "bookings/cancel");
  await getButton(page, "Keep visits").tap();
  await getButton(page, "No-show").tap();
  await captureScreen(page, "bookings/detail-no-show");
  await getButton(page, "Book again").tap();
  await page.getByRole("radio", { name: "4 weeks later" }).tap();
  await captureScreen(page, "bookings/new-again");
});

test("walk-in", async ({ page, server }) => {
  await openBusyCalendar(page, server);
  await getButton(page, /^Walk-in, Cut, 1:15 –/).tap();
  await captureScreen(page, "bookings/detail-walk-in");
  await getButton(page, "Edit booking").tap();
  await captureScreen(page, "bookings/edit");
});

test("new booking from a slot", async ({ page, server }) => {
  await openBusyCalendar(page, server);
  await getButton(page, /^Free, 12:00/).tap({ position: { x: 20, y: 10 } });
  await page.getByRole("radio", { name: /^Cut/ }).tap();
  await captureScreen(page, "bookings/new");
  await getTextbox(page, "Name or phone").fill("M");
  await captureScreen(page, "bookings/new-search");
  await getButton(page, /^Add “M”/).tap();
  await getTextbox(page, "Phone (optional)").fill("01");
  await getButton(page, "Book 12:00 PM").tap();
  await captureScreen(page, "bookings/new-client");
  await page.getByRole("switch", { name: "Repeat" }).tap();
  await page.getByRole("checkbox", { name: "Saturday" }).tap();
  await page.getByRole("checkbox", { name: /^Sat, Mar 27/ }).tap();
  await captureScreen(page, "bookings/new-repeat");
});

test("new booking with conflicts", async ({ page, server }) => {
  await openBusyCalendar(page, server);
  await getButton(page, /^Free, 12:00/).tap({ position: { x: 20, y: 10 } });
  await page.getByRole("radio", { name: /^Full colour/ }).tap();
  await page.getByRole("radio", { name: "Mia Kranz" }).tap();
  await captureScreen(page, "bookings/new-overlap");
  await getButton(page, /^Duration, price and note/).tap();
  await getTextbox(page, "Price").fill("");
  await getButton(page, "Book 12:00 PM").tap();
  await page.getByRole("switch", { name: "Repeat" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "bookings/new-details");
});

test("new booking on a day off", async ({ page, server }) => {
  await openCalendar(page, (await createSalon(server)).owner);
  await page.getByRole("radio", { name: "Saturday, March 13" }).tap();
  await getButton(page, /^Not working, all day/).waitFor();
  await page.touchscreen.tap(200, 300);
  await getButton(page, /^Book /).tap();
  await captureScreen(page, "bookings/new-outside-hours");
  await getButton(page, "Go back").tap();
  await getButton(page, /^Time, /).tap();
  await page.getByRole("radio", { name: "Hour 14" }).tap();
  await getButton(page, "Done").tap();
  await getTextbox(page, "Name or phone").fill("Tom Reyes");
  await page.getByText("No client matches").waitFor();
  await captureScreen(page, "bookings/new-no-matches");
});

test("new booking without a time", async ({ page, server }) => {
  const salon = await openBusyCalendar(page, server);
  for (const name of ["Perm", "Skin fade", "Updo", "Wash"]) await createService(salon, { name, durationMin: 45 });
  await getButton(page, "New booking").last().tap();
  await captureScreen(page, "bookings/new-proposal");
  await getButton(page, "See all free times").tap();
  await captureScreen(page, "bookings/new-free-times");
  await getButton(page, "4:30 PM").tap();
  await getButton(page, "With Ana").tap();
  await captureScreen(page, "bookings/new-staff");
  await page.getByRole("radio", { name: /^Ben Adler/ }).tap();
  await page.context().setOffline(true);
  await captureScreen(page, "bookings/new-offline");
});

test("new booking without services", async ({ page, server }) => {
  const { owner } = await createBusiness(server);
  await captureLoadingAndError(page, "bookings/new", "**/services", async () => {
    await openApp(page, owner);
    await openTab(page, "Calendar");
    await getButton(page, "New booking").last().tap();
  });
  await captureScreen(page, "bookings/new-no-services");
});
