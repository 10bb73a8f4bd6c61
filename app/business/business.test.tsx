import { screen } from "@testing-library/react-native";
import { createBusiness, createSalon, createStaffBooking } from "@/dev/testing/fixtures";
import { enterText, findButton, pressButton, pressControl, renderBusinessRow, server } from "@/dev/testing/render-app";

it("shows saved booking rules in the menu", async () => {
  await renderBusinessRow(await createBusiness(server), /^Booking rules/);

  await pressControl("radio", "Offer a start time every: 30 min");
  await pressControl("radio", "Notice to cancel or reschedule: 24 h");
  await pressButton("Save");

  expect(await screen.findByText("Every 30 min · cancel up to 24 h before")).toBeOnTheScreen();
});

it("keeps the other input when the phone number is invalid", async () => {
  await renderBusinessRow(await createBusiness(server), /^Business details/);

  await enterText("Business name", "Alder Studio");
  await enterText("Phone", "12");
  await pressButton("Save");

  expect(await screen.findByText("Enter a full phone number, with its area code")).toBeOnTheScreen();
  expect(screen.getByLabelText("Business name")).toHaveDisplayValue("Alder Studio");
});

it.each([
  ["5035550142", "(503) 555-0142"],
  ["+442079460123", "+44 20 7946 0123"],
  ["(503", "(503"],
])("masks the typed phone number %s as %s", async (typedText, expectedText) => {
  await renderBusinessRow(await createBusiness(server, { country: "US", phone: "503 555 0100" }), /^Business details/);

  await enterText("Phone", typedText);

  expect(screen.getByLabelText("Phone")).toHaveDisplayValue(expectedText);
});

it("explains why the time zone is fixed", async () => {
  const salon = await createSalon(server);
  await createStaffBooking(salon, "2027-03-09 09:00");

  await renderBusinessRow(salon, /^Business details/);

  expect(await screen.findByText(/^Fixed while you have upcoming bookings/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Time zone, Berlin" })).toBeDisabled();
});

it("finds a time zone by its city", async () => {
  await renderBusinessRow(await createBusiness(server), /^Business details/);

  await pressButton("Time zone, Berlin");
  await enterText("Search", "são paulo");
  await pressControl("radio", /^Sao Paulo/);

  expect(await findButton("Time zone, Sao Paulo")).toBeOnTheScreen();
});

it.each([
  ["selects the currency of a chosen country", createBusiness, "Currency, Swiss Franc"],
  ["keeps a fixed currency when the country changes", createSalon, "Currency, Euro"],
])("%s", async (_title, createTestBusiness, expectedName) => {
  await renderBusinessRow(await createTestBusiness(server), /^Business details/);

  await pressButton("Country, Germany");
  await enterText("Search", "switz");
  await pressControl("radio", "Switzerland");

  expect(await findButton(expectedName)).toBeOnTheScreen();
});

it("shares the booking code and its link", async () => {
  const testBusiness = await createBusiness(server);
  const { bookingCode } = testBusiness.business;
  const adapters = await renderBusinessRow(testBusiness, /^Share booking code/);

  await pressButton("Share");

  expect(adapters.share.sharedTexts).toEqual([
    `Book with Willow Studio on Dayleaf. Our code is ${bookingCode}: https://dayleaf.example/b/${bookingCode}`,
  ]);
});
