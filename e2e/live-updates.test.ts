import { createClientBooking, createSalon, createStaffBooking, createUser } from "@/dev/testing/fixtures";
import { openTimeStep } from "./support/client-booking";
import { getButton } from "./support/locators";
import { openTab } from "./support/navigation";
import { openApp } from "./support/open-app";
import { expect, test } from "./support/test";

test("an open step 2 stops offering a time that someone else books", async ({ page, server }) => {
  const salon = await createSalon(server);
  await openTimeStep(page, salon);
  await getButton(page, "2:00 PM").waitFor();

  await createStaffBooking(salon, "2027-03-08 14:00");

  await expect(getButton(page, "2:00 PM")).toBeHidden();
  await expect(getButton(page, "3:00 PM")).toBeVisible();
});

test("a booking whose live update was lost appears after the socket reconnects", async ({ page, server }) => {
  const salon = await createSalon(server);
  const sockets = [];
  await page.routeWebSocket("**/events", (socket) => {
    const isReconnection = sockets.length > 0;
    sockets.push(socket);
    if (isReconnection) socket.connectToServer();
  });
  await openApp(page, salon.owner);
  await openTab(page, "Inbox");
  await page.getByText("Nothing here yet").waitFor();
  await createClientBooking(salon, await createUser(server), "2027-03-09 09:00");

  await sockets[0].close();

  await expect(getButton(page, /^Unread, Booking created/)).toBeVisible();
});
