import type { Page } from "@playwright/test";
import { cancelBooking, moveBooking } from "@/dev/testing/change-booking";
import { createClientBooking, createEmployee, createSalon, createUser } from "@/dev/testing/fixtures";
import { createSeries } from "@/dev/testing/series-fixtures";
import { parseBerlinTime } from "@/dev/testing/test-time";
import { getButton } from "./support/locators";
import { openTab, scrollToRow } from "./support/navigation";
import { openApp } from "./support/open-app";
import { restartOffline } from "./support/restart-offline";
import { expect, test } from "./support/test";

/** Returns a client with an appointment on Tuesday, 9 March at 09:00. The cutoff is 120 minutes. */
async function createBookedClient(server) {
  const client = await createUser(server);
  await createClientBooking(await createSalon(server, { cancelCutoffMin: 120 }), client, "2027-03-09 09:00");
  return client;
}

test("cancelling 30 minutes before the start is disabled with the cutoff message", async ({ page, server }) => {
  const client = await createBookedClient(server);
  server.setNow(parseBerlinTime("2027-03-09 08:30"));
  await openApp(page, client);

  await getButton(page, "View details").tap();

  await expect(page.getByText("Changes close 2 hours before the start.")).toBeVisible();
  await expect(getButton(page, "Cancel")).toBeDisabled();
});

test("a client reschedules an appointment to another day", async ({ page, server }) => {
  await openApp(page, await createBookedClient(server));

  await getButton(page, "Reschedule").tap();
  await page.getByRole("radio", { name: "Thursday, March 11" }).tap();
  await getButton(page, "11:30 AM").tap();
  await getButton(page, "Confirm new time").tap();
  await getButton(page, "Done").tap();

  await expect(page.getByText("Thursday, 11:30 AM", { exact: true })).toBeVisible();
});

test("an employee blocks the time of her own appointment in her work calendar", async ({ page, server }) => {
  const employee = await createEmployee(await createSalon(server));
  await createClientBooking(await createSalon(server, { name: "Harbour Dental" }), employee, "2027-03-09 14:00");
  await openApp(page, employee, { type: "client" });

  await getButton(page, "View details").tap();
  await getButton(page, "Block this time").tap();

  await expect(getButton(page, "Block this time")).toBeHidden();
  expect((await employee.api.get(`/staff/${employee.staffId}/time-off`)).body.items).toMatchObject([
    { startAt: "2027-03-09T13:00:00.000Z", endAt: "2027-03-09T13:30:00.000Z", reason: "Personal appointment" },
  ]);
});

test.describe("time off for an employee's own appointment", () => {
  /** Blocks Tuesday at 14:00 in the app, and returns to the client's Home. */
  async function blockAppointmentTime(page: Page, server) {
    const employee = await createEmployee(await createSalon(server));
    const clinic = await createSalon(server, { name: "Harbour Dental" });
    const booking = await createClientBooking(clinic, employee, "2027-03-09 14:00");
    await openApp(page, employee, { type: "client" });
    await getButton(page, "View details").tap();
    await getButton(page, "Block this time").tap();
    await page.getByText("Added to your time off").waitFor();
    await getButton(page, "Back").tap();
    return { employee, clinic, booking };
  }

  async function listTimeOffStarts({ api, staffId }) {
    const { body } = await api.get(`/staff/${staffId}/time-off`);
    return body.items.map(({ startAt }) => startAt);
  }

  test("moves with one tap after the appointment is moved", async ({ page, server }) => {
    const { employee, clinic, booking } = await blockAppointmentTime(page, server);
    await moveBooking(clinic.owner, booking, "2027-03-10 11:00");

    await getButton(page, "Move it").tap();

    await expect.poll(() => listTimeOffStarts(employee)).toEqual(["2027-03-10T10:00:00.000Z"]);
  });

  test("is removed with one tap after the appointment is cancelled", async ({ page, server }) => {
    const { employee, clinic, booking } = await blockAppointmentTime(page, server);
    await cancelBooking(clinic.owner, booking);

    await getButton(page, "Remove it").tap();

    await expect.poll(() => listTimeOffStarts(employee)).toEqual([]);
  });
});

test.describe("after a cold start offline", () => {
  test.beforeEach(async ({ page, server }) => {
    await openApp(page, await createBookedClient(server));
    await page.waitForFunction(
      () => Object.keys(JSON.parse(localStorage.getItem("dayleaf.clientCache") ?? "{}")).length === 2,
    );
    await restartOffline(page);
  });

  test("a saved business is listed but cannot be booked", async ({ page }) => {
    await expect(getButton(page, "Book at Willow Studio")).toBeDisabled();
  });

  test("the upcoming appointment opens read-only", async ({ page }) => {
    await getButton(page, "View details").tap();

    await expect(page.getByText("Tuesday, 9:00 – 9:30 AM")).toBeVisible();
    await expect(getButton(page, "Cancel")).toBeDisabled();
  });
});

test("scrolling past the first 50 appointments loads the next page", async ({ page, server }) => {
  const salon = await createSalon(server);
  const client = await createUser(server);
  const { clientId } = await createClientBooking(salon, client, "2027-03-08 14:00");
  await createSeries(salon, "2027-03-09 09:00", {
    clientId,
    recurrence: { intervalWeeks: 1, weekdays: [2], visitCount: 50 },
  });
  await openApp(page, client);
  await openTab(page, "Appointments");
  const lastRow = getButton(page, /^Cut, Tue, Feb 15/);

  await scrollToRow(page.getByRole("heading", { name: "March 2027" }), lastRow);

  await expect(lastRow).toBeVisible();
});
