import { createClientUser } from "@/dev/testing/create-client-user";
import {
  buildEmail,
  createClientBooking,
  createEmployee,
  createSalon,
  createUser,
  readBody,
  setDailyHours,
} from "@/dev/testing/fixtures";
import { parseBerlinTime } from "@/dev/testing/test-time";
import { getSlotButtons, openTimeStep } from "./support/client-booking";
import { blockLiveUpdates } from "./support/live-updates";
import { getButton, getTextbox } from "./support/locators";
import { openApp, openAppLink } from "./support/open-app";
import { signInWithCode } from "./support/sign-in-with-code";
import { expect, test } from "./support/test";

test("a client books in exactly three taps", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createEmployee(salon);
  await openApp(page, await createClientUser(salon));
  await getButton(page, "Book at Willow Studio").tap();

  await getButton(page, "Cut, 30 min, €25").tap();
  await getButton(page, "2:00 PM").tap();
  await getButton(page, "Confirm booking").tap();

  await expect(page.getByRole("heading", { name: "You’re booked" })).toBeVisible();
  const calendar = await readBody(salon.owner.api.get(`/businesses/${salon.business.id}/calendar?date=2027-03-08`));
  expect(calendar.columns.flatMap(({ bookings }) => bookings)).toMatchObject([
    { clientName: "Mia Kranz", startAt: parseBerlinTime("2027-03-08 14:00") },
  ]);
});

test("only starts whose duration and buffer fit around the break are offered", async ({ page, server }) => {
  const salon = await createSalon(server);
  await setDailyHours(salon.owner, { shift: "09:00-12:00", breaks: ["10:30-11:00"] });
  await openTimeStep(page, salon);

  await page.getByRole("radio", { name: "Tuesday, March 9" }).tap();

  await expect(getSlotButtons(page)).toHaveText(["9:00 AM", "9:15 AM", "9:30 AM", "9:45 AM", "11:00 AM", "11:15 AM"]);
});

test("of two clients who confirm one slot at once, the other sees slot taken and refreshed slots", async ({
  page,
  server,
}) => {
  const salon = await createSalon(server);
  await setDailyHours(salon.owner, { shift: "09:00-10:45" });
  const otherClient = await createUser(server, { name: "Leo Brandt" });
  await blockLiveUpdates(page);
  await openTimeStep(page, salon);
  await getButton(page, "9:00 AM").tap();
  // The other client's request reaches the server while this one is in flight.
  await page.route("/bookings", async (route) => {
    await createClientBooking(salon, otherClient, "2027-03-09 09:00");
    await route.continue();
  });

  await getButton(page, "Confirm booking").tap();

  await expect(page.getByRole("alert")).toContainText("Slot taken");
  await expect(getSlotButtons(page)).toHaveText(["9:45 AM", "10:00 AM"]);
});

test("a booking link opens step 1 after a cold start and sign-in", async ({ page, server }) => {
  const { business } = await createSalon(server);
  await openAppLink(page, `/b/${business.bookingCode}`);
  await page.waitForFunction(
    (code) => localStorage.getItem("dayleaf.pendingLink")?.includes(code),
    business.bookingCode,
  );

  await page.goto("/");
  await signInWithCode(page, server, buildEmail());
  await getTextbox(page, "Full name").fill("Mia Kranz");
  await getButton(page, "Continue").tap();

  await expect(getButton(page, "Cut, 30 min, €25")).toBeVisible();
});

test("a booking link saves the business even if the client does not book", async ({ page, server }) => {
  const { business } = await createSalon(server);
  await openApp(page, await createUser(server));
  await openAppLink(page, `/b/${business.bookingCode}`);
  await getButton(page, "Cut, 30 min, €25").waitFor();

  await getButton(page, "Close").tap();

  await expect(getButton(page, "Book at Willow Studio")).toBeVisible();
});

test("same as last time opens step 2 with the person of the last visit", async ({ page, server }) => {
  const salon = await createSalon(server);
  const { staffId } = await createEmployee(salon);
  const client = await createUser(server);
  await createClientBooking(salon, client, "2027-03-09 09:00", { staffId });
  server.setNow(parseBerlinTime("2027-04-06 08:00"));
  await openApp(page, client);
  await getButton(page, "Book at Willow Studio").tap();

  await getButton(page, "Same as last time, Cut with Ben").tap();

  await expect(page.getByRole("radio", { name: "Ben Adler" })).toBeChecked();
});

test.describe("after the response to a booking is lost", () => {
  test.beforeEach(async ({ page, server }) => {
    await openTimeStep(page, await createSalon(server));
    await getButton(page, "2:00 PM").tap();
    await page.route("/bookings", (route) => route.fetch().then(() => route.abort()), { times: 1 });
    const requestFailure = page.waitForEvent("requestfailed", (request) => request.method() === "POST");
    await getButton(page, "Confirm booking").tap();
    await requestFailure;
  });

  test("confirming again completes that booking", async ({ page }) => {
    await getButton(page, "Confirm booking").tap();

    await expect(page.getByRole("heading", { name: "You’re booked" })).toBeVisible();
  });

  test("confirming another time shows that booking instead of making a second", async ({ page }) => {
    await getButton(page, "Back").tap();
    await getButton(page, "4:00 PM").tap();
    await getButton(page, "Confirm booking").tap();

    await expect(page.getByRole("heading", { name: "You’re already booked" })).toBeVisible();
    await expect(page.getByText("Today, 2:00 – 2:30 PM")).toBeVisible();
  });
});

test.describe("on a phone in Los Angeles", () => {
  test.use({ timezoneId: "America/Los_Angeles" });

  test.beforeEach(async ({ page, server }) => {
    await openTimeStep(page, await createSalon(server, { timeZone: "Pacific/Auckland" }));
  });

  test("step 2 of a business in Auckland uses Auckland time", async ({ page }) => {
    await expect(page.getByRole("radio", { name: "Tuesday, March 9" })).toBeChecked();
    await expect(page.getByText("Times are in Auckland time.")).toBeVisible();
  });

  test("an appointment in Auckland keeps its date and time up to Home", async ({ page }) => {
    await getButton(page, "9:00 AM").tap();
    await page.getByText("Tuesday, 9:00 – 9:30 AM").waitFor();
    await getButton(page, "Confirm booking").tap();
    await getButton(page, "Done").tap();

    await expect(page.getByText("Tomorrow, 9:00 AM Auckland time")).toBeVisible();
  });
});

test("an owner who books another business through a link ends on their own appointments", async ({ page, server }) => {
  const { owner } = await createSalon(server);
  const { business } = await createSalon(server, { name: "Oak Barbers" });
  await openApp(page, owner);
  await openAppLink(page, `/b/${business.bookingCode}`);
  await getButton(page, /^Cut, 30/).tap();
  await getSlotButtons(page).first().tap();
  await getButton(page, "Confirm booking").tap();

  await getButton(page, "Done").tap();

  await expect(getButton(page, "Book at Oak Barbers")).toBeVisible();
});
