import { screen } from "@testing-library/react-native";
import { moveBooking, updateBooking } from "@/dev/testing/change-booking";
import { createClientBooking, createSalon, createStaffBooking, createUser, readBody } from "@/dev/testing/fixtures";
import { enterText, findButton, pressButton, pressControl, renderTab, server } from "@/dev/testing/render-app";
import { createSeries } from "@/dev/testing/series-fixtures";
import { formatSlotTimes } from "@/dev/testing/test-time";

const CLIENT = { name: "Tom Reyes", phone: "030 23125001" };

/** Opens the detail of today's booking at 11:00 from the calendar. */
async function renderDetail({ owner }) {
  const adapters = await renderTab(owner, "Calendar");
  await pressButton(/, Cut, 11:00 – 11:30 AM/);
  return adapters;
}

async function createSalonWithBooking(overrides: object = { client: CLIENT }) {
  const salon = await createSalon(server);
  return { ...salon, booking: await createStaffBooking(salon, "2027-03-08 11:00", overrides) };
}

it("opens the SMS composer with the client's number", async () => {
  const { smsComposer } = await renderDetail(await createSalonWithBooking());

  await pressButton("Text Tom Reyes");

  expect(smsComposer.composedMessages).toEqual([{ phone: "+493023125001", message: "" }]);
});

it("does not offer No-show before the start", async () => {
  await renderDetail(await createSalonWithBooking());

  await screen.findByText("You added the booking");

  expect(screen.queryByRole("button", { name: "No-show" })).toBeNull();
});

it("books the same client and service again at the next free time", async () => {
  await renderDetail(await createSalonWithBooking());

  await pressButton("Book again");
  await pressButton("Book 11:45 AM");

  expect(await findButton(/^Tom Reyes, Cut, 11:45 AM –/)).toBeOnTheScreen();
});

it("books the same client again at the same time in a later week", async () => {
  await renderDetail(await createSalonWithBooking());

  await pressButton("Book again");
  await pressControl("radio", "6 weeks later");
  await pressButton("Book 11:00 AM");

  expect(await screen.findByText("Booked for Mon, Apr 19 at 11:00 AM.")).toBeOnTheScreen();
});

it("moves a booking to a free slot", async () => {
  await renderDetail(await createSalonWithBooking());

  await pressButton("Move");
  await pressButton("2:00 PM");
  await pressButton("Move to 2:00 PM");

  expect(await screen.findByText("You moved it from 11:00 AM")).toBeOnTheScreen();
});

it("moves a booking outside hours after asking", async () => {
  await renderDetail(await createSalonWithBooking());

  await pressButton("Move");
  await pressButton("Choose any other time");
  await pressButton("Time, 11:00 AM");
  await pressControl("radio", "Hour 18");
  await pressButton("Done");
  await pressButton("Move to 6:00 PM");
  await pressButton("Move anyway");

  expect(await screen.findByText("Outside hours")).toBeOnTheScreen();
});

it("moves a repeat visit and those on the later Mondays", async () => {
  const salon = await createSalon(server);
  const [first] = await createSeries(salon, "2027-03-01 11:00");
  await renderDetail(salon);

  await pressButton("Move");
  await pressButton("2:00 PM");
  await pressControl("radio", "This and all later Mondays, 2 visits move to Mondays at 2:00 PM");
  await pressButton("Move 2 visits");
  await screen.findByText("Moved 2 visits to Mondays at 2:00 PM.");

  const { body } = await salon.owner.api.get(`/bookings/${first.id}/series`);
  expect(formatSlotTimes(body.items.map(({ startAt }) => startAt))).toEqual(["11:00", "14:00", "14:00"]);
});

it("does not offer to notify a former client", async () => {
  const salon = await createSalon(server);
  const user = await createUser(server);
  const booking = await createClientBooking(salon, user, "2027-03-08 11:00");
  await moveBooking(salon.owner, booking, "2027-03-08 09:00");
  await readBody(user.api.delete("/me"));
  await renderTab(salon.owner, "Calendar");
  await pressButton(/^Former client, Cut/);

  await pressButton("Cancel booking");

  await findButton("Yes, cancel it");
  expect(screen.queryByRole("switch")).toBeNull();
});

it("gives a walk-in a client", async () => {
  await renderDetail(await createSalonWithBooking({}));

  await pressButton("Edit booking");
  await pressButton("New client");
  await enterText("Name", "Noor Haddad");
  await pressButton("Save");

  expect(await findButton(/^Profile of Noor Haddad/)).toBeOnTheScreen();
});

it("shows an error under a duration that overlaps the next booking", async () => {
  const salon = await createSalonWithBooking();
  await createStaffBooking(salon, "2027-03-08 12:00");
  await renderDetail(salon);

  await pressButton("Edit booking");
  await pressControl("radio", "Duration: 1 h");
  await pressButton("Save");

  expect(await screen.findByText(/^That runs into the next booking/)).toBeOnTheScreen();
});

it("prompts a reload if the booking changed during an edit", async () => {
  const salon = await createSalonWithBooking();
  await renderDetail(salon);
  await pressButton("Edit booking");
  await enterText("Price", "30");
  await updateBooking(salon.owner, salon.booking, { priceMinor: 4000 });

  await pressButton("Save");
  await pressButton("Reload");

  expect(await screen.findByText("€40")).toBeOnTheScreen();
});

it("frees the time of a cancelled booking", async () => {
  await renderDetail(await createSalonWithBooking());

  await pressButton("Cancel booking");
  await pressButton("Yes, cancel it");

  expect(await findButton(/^Free, 9:00 AM – 5:00 PM/)).toBeOnTheScreen();
});

it("cancels a repeat visit and all that follow", async () => {
  const salon = await createSalon(server);
  const [first] = await createSeries(salon, "2027-03-01 11:00");
  await renderDetail(salon);

  await pressButton("Cancel booking");
  await pressControl("radio", "This and all later visits, 2 visits, until Mon, Mar 15");
  await pressButton("Yes, cancel 2 visits");
  await screen.findByText("2 visits are cancelled.");

  const { body } = await salon.owner.api.get(`/bookings/${first.id}/series`);
  expect(body.items.map(({ status }) => status)).toEqual(["confirmed", "cancelled", "cancelled"]);
});
