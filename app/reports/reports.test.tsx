import { screen, waitFor } from "@testing-library/react-native";
import { createPastVisit } from "@/dev/testing/client-fixtures";
import { createSalon, createStaffBooking, type TestBusiness } from "@/dev/testing/fixtures";
import { pressButton, pressControl, renderBusinessRow, server } from "@/dev/testing/render-app";

async function renderMonthReport(testBusiness: TestBusiness) {
  const adapters = await renderBusinessRow(testBusiness, /^Reports/);
  await pressControl("radio", "Month");
  return adapters;
}

it("shows the figures of the selected bar", async () => {
  const salon = await createSalon(server);
  await createPastVisit(salon, "2027-03-01 09:00", { priceMinor: 9000 });
  await createPastVisit(salon, "2027-03-02 09:00");
  await renderMonthReport(salon);

  await pressControl("radio", /^Tuesday, March 2:/);

  expect(screen.getByText("€25 · 1 visit")).toBeOnTheScreen();
});

it("compares a past month with the one before it", async () => {
  const salon = await createSalon(server);
  await createPastVisit(salon, "2027-01-29 09:00", { priceMinor: 5000 });
  await createPastVisit(salon, "2027-02-01 09:00", { priceMinor: 4000 });
  await renderMonthReport(salon);

  await pressButton("Previous month");

  expect(await screen.findByText("vs €50 the month before")).toBeOnTheScreen();
  expect(screen.getByText("−20%")).toBeOnTheScreen();
});

it("bases the no-show rate on past bookings, marked or not", async () => {
  const salon = await createSalon(server);
  await createPastVisit(salon, "2027-03-01 09:00", { status: "no_show" });
  await createStaffBooking(salon, "2027-03-02 09:00");
  await createStaffBooking(salon, "2027-03-08 15:00");

  await renderMonthReport(salon);

  expect(await screen.findByLabelText("No-shows: 50%")).toBeOnTheScreen();
});

it("offers no month after the current one", async () => {
  await renderMonthReport(await createSalon(server));
  await screen.findByText("No visits yet this month");

  expect(screen.getByRole("button", { name: "Next month" })).toBeDisabled();
});

it("exports the bookings of the shown month", async () => {
  const { share } = await renderMonthReport(await createSalon(server));

  await pressButton("Export to a spreadsheet");
  await pressButton(/^March 2027/);

  await waitFor(() =>
    expect(share.sharedFiles).toMatchObject([{ fileName: "dayleaf-bookings-2027-03-01-to-2027-03-31.csv" }]),
  );
});
