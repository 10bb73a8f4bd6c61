import { screen } from "@testing-library/react-native";
import { createClient } from "@/dev/testing/client-fixtures";
import { createBusiness, createEmployee, createSalon, createService, createStaffBooking } from "@/dev/testing/fixtures";
import { enterText, findButton, pressButton, pressControl, renderTab, server } from "@/dev/testing/render-app";

/** Opens the form from the calendar: by default from today's first free slot, which starts at 9:00. */
async function renderNewBooking(user, buttonName: string | RegExp = /^Free, 9:00/) {
  await renderTab(user, "Calendar");
  await pressButton(buttonName);
}

it("explains why a service does not fit", async () => {
  const salon = await createSalon(server);
  await createService(salon, { name: "Colour", durationMin: 90 });
  await createStaffBooking(salon, "2027-03-08 10:00");

  await renderNewBooking(salon.owner);

  expect(await screen.findByRole("radio", { name: /^Colour.*Runs into the 10:00 AM booking/ })).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Cut, 30 min · ends 9:30 AM, €25" })).toBeOnTheScreen();
});

it("names the buffer if only that does not fit", async () => {
  const salon = await createSalon(server);
  await createStaffBooking(salon, "2027-03-08 09:30");

  await renderNewBooking(salon.owner);

  expect(await screen.findByText("No room for its 10 min buffer")).toBeOnTheScreen();
});

it("preselects a business's only service", async () => {
  await renderNewBooking((await createSalon(server)).owner);

  expect(await screen.findByRole("radio", { name: /^Cut/ })).toBeChecked();
});

it("warns that a new client without an email address gets no message", async () => {
  await renderNewBooking((await createSalon(server)).owner);

  await pressButton("New client");

  expect(await screen.findByText(/^No email saved/)).toBeOnTheScreen();
});

it("warns that a stored client without an email address gets no message", async () => {
  const salon = await createSalon(server);
  await createClient(salon, { name: "Tom Reyes", email: null });
  await renderNewBooking(salon.owner);

  await pressControl("radio", "Tom Reyes");

  expect(await screen.findByText(/^No email saved/)).toBeOnTheScreen();
});

it("proposes the next time at which the selected service fits", async () => {
  const salon = await createSalon(server);
  await createService(salon, { name: "Colour", durationMin: 90 });
  await createStaffBooking(salon, "2027-03-08 11:30");
  await renderNewBooking(salon.owner, "New booking");

  await pressControl("radio", /^Colour/);

  expect(await findButton("Book 12:15 PM")).toBeOnTheScreen();
});

it("books with a changed duration, price and private note", async () => {
  await renderNewBooking((await createSalon(server)).owner);

  await pressControl("radio", /^Cut/);
  await pressButton(/^Duration, price and note/);
  await pressControl("radio", "Duration: 45 min");
  await enterText("Price", "31,50");
  await enterText("Private note (optional)", "Bring the clippers");
  await pressButton("Book 9:00 AM");
  await pressButton(/^Walk-in, Cut, 9:00 – 9:45 AM/);

  expect(await screen.findByText("€31.50")).toBeOnTheScreen();
  expect(screen.getByText("Bring the clippers")).toBeOnTheScreen();
});

it("creates a client from the search text", async () => {
  await renderNewBooking((await createSalon(server)).owner);

  await pressControl("radio", /^Cut/);
  await enterText("Name or phone", "Tom Reyes");
  await pressButton(/^Add “Tom Reyes”/);
  await pressButton("Book 9:00 AM");

  expect(await findButton(/^Tom Reyes, Cut, 9:00/)).toBeOnTheScreen();
});

it("does not book a walk-in while a name is in the search field", async () => {
  await renderNewBooking((await createSalon(server)).owner);

  await pressControl("radio", /^Cut/);
  await enterText("Name or phone", "Tom Reyes");
  await pressButton("Book 9:00 AM");

  expect(await screen.findByText("Choose a client below, or add a new one")).toBeOnTheScreen();
});

it("shows an error under an incomplete phone number", async () => {
  await renderNewBooking((await createSalon(server)).owner);

  await pressControl("radio", /^Cut/);
  await pressButton("New client");
  await enterText("Name", "Tom Reyes");
  await enterText("Phone (optional)", "01");
  await pressButton("Book 9:00 AM");

  expect(await screen.findByText("Enter a full phone number, with its area code")).toBeOnTheScreen();
});

it("books outside hours after asking", async () => {
  await renderNewBooking((await createSalon(server)).owner, /^Not working, 5:00/);

  await pressControl("radio", /^Cut/);
  await pressButton("Book 5:00 PM");
  await pressButton("Book anyway");

  expect(await findButton(/^Walk-in, Cut, 5:00.*Outside hours/)).toBeOnTheScreen();
});

it("keeps the form open if the time was just taken", async () => {
  const salon = await createSalon(server);
  await renderNewBooking(salon.owner);
  await pressControl("radio", /^Cut/);
  await createStaffBooking(salon, "2027-03-08 09:00");

  await pressButton("Book 9:00 AM");

  expect(await screen.findByText(/^That overlaps another booking/)).toBeOnTheScreen();
  expect(await screen.findByRole("radio", { name: /Overlaps the 9:00 AM booking/ })).toBeChecked();
});

it("tells who is free at the chosen time", async () => {
  const salon = await createSalon(server);
  const { staffId } = await createEmployee(salon);
  await createStaffBooking(salon, "2027-03-08 09:00", { staffId });
  await renderNewBooking(salon.owner);

  await pressButton("With Ana");

  expect(await screen.findByRole("radio", { name: "Ana Silva, Free at 9:00 AM" })).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Ben Adler, Overlaps the 9:00 AM booking" })).toBeOnTheScreen();
});

it("offers a staff member no choice of colleague", async () => {
  await renderNewBooking(await createEmployee(await createSalon(server)), "New booking");

  await pressControl("radio", /^Cut/);

  expect(screen.queryByRole("button", { name: /^With / })).toBeNull();
});

it("books a staff member's own column", async () => {
  await renderNewBooking(await createEmployee(await createSalon(server)), "New booking");

  await pressControl("radio", /^Cut/);
  await pressButton("Book 10:30 AM");

  expect(await findButton("Walk-in, Cut, 10:30 – 11:00 AM, Ben")).toBeOnTheScreen();
});

it("deselects a repeat visit whose time is taken", async () => {
  const salon = await createSalon(server);
  await createStaffBooking(salon, "2027-03-15 09:00");
  await renderNewBooking(salon.owner);

  await pressControl("radio", /^Cut/);
  await pressControl("switch", "Repeat");

  expect(await screen.findByRole("checkbox", { name: "Mon, Mar 15, Already taken" })).not.toBeChecked();
});

it("books only the repeat visits whose time is free", async () => {
  const salon = await createSalon(server);
  await createStaffBooking(salon, "2027-03-15 09:00");
  await renderNewBooking(salon.owner);

  await pressControl("radio", /^Cut/);
  await pressControl("switch", "Repeat");
  await pressButton("Book 5 visits");

  expect(await screen.findByText("Booked 5 visits from Mon, Mar 8 at 9:00 AM.")).toBeOnTheScreen();
});

it("books a chosen repeat visit outside hours without asking again", async () => {
  await renderNewBooking((await createSalon(server)).owner);
  await pressControl("switch", "Repeat");
  await pressControl("checkbox", "Saturday");

  await pressControl("checkbox", "Sat, Mar 13, Outside hours");
  await pressButton("Book 4 visits");

  expect(await screen.findByText("Booked 4 visits from Mon, Mar 8 at 9:00 AM.")).toBeOnTheScreen();
});

it("offers to add a service to a business without any", async () => {
  await renderNewBooking((await createBusiness(server)).owner);

  await pressButton("Add service");

  expect(await screen.findByText("New service")).toBeOnTheScreen();
});
