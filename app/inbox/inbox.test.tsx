import { screen } from "@testing-library/react-native";
import { updateBooking } from "@/dev/testing/change-booking";
import { createClientBooking, createEmployee, createSalon, createUser, joinSalon } from "@/dev/testing/fixtures";
import { findButton, pressButton, renderTab, server } from "@/dev/testing/render-app";

async function createNewClientBooking(salon, berlinTime = "2027-03-09 09:00", overrides?) {
  return createClientBooking(salon, await createUser(server), berlinTime, overrides);
}

async function renderInbox(user) {
  await renderTab(user, /^Inbox/);
}

it("explains an empty inbox", async () => {
  await renderInbox((await createSalon(server)).owner);

  expect(await screen.findByText("Nothing here yet")).toBeOnTheScreen();
});

it("opens the booking of an item", async () => {
  const salon = await createSalon(server);
  await createNewClientBooking(salon, "2027-03-09 09:00", { note: "Short at the sides" });
  await renderInbox(salon.owner);

  await pressButton("Unread, Booking created, Mia Kranz · Cut, Tomorrow, 9:00 AM, Now");

  expect(await screen.findByText(/Short at the sides/)).toBeOnTheScreen();
});

it("lowers the tab badge when an item is opened", async () => {
  const salon = await createSalon(server);
  await createNewClientBooking(salon, "2027-03-09 09:00");
  await createNewClientBooking(salon, "2027-03-09 11:00");
  await renderInbox(salon.owner);

  await pressButton(/^Unread.*11:00 AM/);

  expect(await screen.findByLabelText("Inbox, 1 unread", { includeHiddenElements: true })).toBeOnTheScreen();
});

it("marks all items read", async () => {
  const salon = await createSalon(server);
  await createNewClientBooking(salon, "2027-03-09 09:00");
  await createNewClientBooking(salon, "2027-03-09 11:00");
  await renderInbox(salon.owner);

  await pressButton("Mark all read");

  expect(await screen.findAllByLabelText(/^Booking created/)).toHaveLength(2);
});

it("says why a reassigned booking does not open", async () => {
  const salon = await createSalon(server);
  const employee = await createEmployee(salon);
  const booking = await createNewClientBooking(salon, "2027-03-09 09:00", { staffId: employee.staffId });
  await updateBooking(salon.owner, booking, { staffId: salon.owner.staffId });
  await renderInbox(employee);

  await pressButton(/Booking reassigned.*from Ben Adler to Ana Silva/);

  expect(await screen.findByText("A colleague has this booking now.")).toBeOnTheScreen();
});

it("switches to another business that has unread items", async () => {
  const [salon, otherSalon] = [await createSalon(server), await createSalon(server)];
  await createNewClientBooking(otherSalon, "2027-03-09 11:00", { staffId: await joinSalon(otherSalon, salon.owner) });
  await renderInbox(salon.owner);

  await pressButton("Switch");

  expect(await findButton(/^Unread.*11:00 AM/)).toBeOnTheScreen();
});
