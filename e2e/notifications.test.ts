import {
  createClientBooking,
  createEmployee,
  createSalon,
  createStaffBooking,
  createUser,
  readBody,
} from "@/dev/testing/fixtures";
import { registerDevice } from "@/dev/testing/jobs";
import { parseBerlinTime } from "@/dev/testing/test-time";
import { openTimeStep } from "./support/client-booking";
import { getButton } from "./support/locators";
import { openTab, scrollToRow } from "./support/navigation";
import { openApp } from "./support/open-app";
import { expect, test } from "./support/test";

test("a client's booking is pushed to the owner and the assigned staff member", async ({ page, server }) => {
  const salon = await createSalon(server);
  const employee = await createEmployee(salon);
  await registerDevice(employee);
  await openApp(page, salon.owner);
  await openTab(page, "Inbox");
  const ownerRegistration = page.waitForResponse((response) => response.request().postDataJSON()?.pushToken);
  await getButton(page, "Turn on notifications").tap();
  await ownerRegistration;

  const client = await createUser(server);
  const booking = await createClientBooking(salon, client, "2027-03-09 09:00", { staffId: employee.staffId });

  const expectedPushes = [{ data: { type: "created", bookingId: booking.id } }];
  await expect.poll(() => server.pushGateway.listPushes(salon.owner.id)).toMatchObject(expectedPushes);
  await expect.poll(() => server.pushGateway.listPushes(employee.id)).toMatchObject(expectedPushes);
});

test("a client's booking appears in the open inbox as created", async ({ page, server }) => {
  const salon = await createSalon(server);
  await openApp(page, salon.owner);
  await openTab(page, "Inbox");
  await page.getByText("Nothing here yet").waitFor();

  await createClientBooking(salon, await createUser(server), "2027-03-09 09:00");

  await expect(getButton(page, /^Unread, Booking created, Mia Kranz · Cut, Tomorrow, 9:00 AM/)).toBeVisible();
});

test("booking tomorrow at 15:00 schedules reminders for today at 15:00 and tomorrow at 13:00", async ({
  page,
  server,
}) => {
  const client = await openTimeStep(page, await createSalon(server));

  await page.getByRole("radio", { name: "Tuesday, March 9" }).tap();
  await getButton(page, "3:00 PM").tap();
  await getButton(page, "Confirm booking").tap();
  await page.getByRole("heading", { name: "You’re booked" }).waitFor();

  const [booking] = (await readBody(client.api.get("/me/bookings"))).items;
  expect((await readBody(client.api.get(`/bookings/${booking.id}`))).reminders).toMatchObject([
    { status: "pending", sendAt: parseBerlinTime("2027-03-08 15:00") },
    { status: "pending", sendAt: parseBerlinTime("2027-03-09 13:00") },
  ]);
});

test("scrolling the inbox loads the items after its first page", async ({ page, server }) => {
  const salon = await createSalon(server);
  const booking = await createStaffBooking(salon, "2027-03-09 09:00");
  for (let version = 1; version <= 50; version += 1) {
    await readBody(salon.owner.api.patch(`/bookings/${booking.id}`).send({ version, priceMinor: version * 100 }));
  }
  await openApp(page, salon.owner);
  await openTab(page, "Inbox");
  const lastRow = getButton(page, /^Booking created/);

  await scrollToRow(getButton(page, /^Booking changed/).first(), lastRow);

  await expect(lastRow).toBeVisible();
});
