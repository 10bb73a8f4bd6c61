import { screen } from "@testing-library/react-native";
import { updateBooking } from "@/dev/testing/change-booking";
import { createPastVisit } from "@/dev/testing/client-fixtures";
import { createBusiness, createEmployee, createSalon, createStaffBooking } from "@/dev/testing/fixtures";
import { createClosedPeriod, createTimeOff } from "@/dev/testing/hours-fixtures";
import { pressButton, renderApp, server } from "@/dev/testing/render-app";

async function createSalonWith24Bookings() {
  const salon = await createSalon(server);
  for (const hour of [11, 12, 13, 14, 15, 16]) {
    for (const minute of ["00", "15", "30", "45"]) {
      await createStaffBooking(salon, `2027-03-08 ${hour}:${minute}`, { durationMin: 5 });
    }
  }
  return salon;
}

describe("a day with bookings", () => {
  it("shows the day's figures", async () => {
    const salon = await createSalon(server);
    await createStaffBooking(salon, "2027-03-08 11:00", { durationMin: 110, priceMinor: 6500 });

    await renderApp(salon.owner);

    expect(await screen.findByLabelText("Booking: 1")).toBeOnTheScreen();
    expect(screen.getByLabelText("Expected: €65")).toBeOnTheScreen();
    expect(screen.getByLabelText("Time booked: 25%")).toBeOnTheScreen();
  });

  it("announces the flags of a booking in its row", async () => {
    const salon = await createSalon(server);
    const { clientId } = await createPastVisit(salon, "2027-03-01 09:00", {
      status: "no_show",
      client: { name: "Kai" },
    });
    await createStaffBooking(salon, "2027-03-08 11:00", { clientId, staffNote: "Call first" });

    await renderApp(salon.owner);

    expect(await screen.findByLabelText("Kai, Cut, 11:00 AM, 30 min, 1 no-show, Has a note")).toBeOnTheScreen();
  });

  it("shows a staff member their own next booking", async () => {
    const salon = await createSalon(server);
    const employee = await createEmployee(salon);
    await createStaffBooking(salon, "2027-03-08 10:30");
    await createStaffBooking(salon, "2027-03-08 11:00", { staffId: employee.staffId, client: { name: "Sam Ortiz" } });

    await renderApp(employee);

    expect(await screen.findByLabelText(/^Next · .*Sam Ortiz, 11:00 AM · Cut$/)).toBeOnTheScreen();
  });

  it("renders the first 20 rows", async () => {
    const salon = await createSalonWith24Bookings();
    await renderApp(salon.owner);
    expect(await screen.findAllByLabelText(/^Walk-in/)).toHaveLength(20);
  });

  it("renders the remaining rows on request", async () => {
    const salon = await createSalonWith24Bookings();
    await renderApp(salon.owner);

    await pressButton("Show 4 more");

    expect(screen.getByLabelText("Walk-in, Cut, 4:45 PM, 5 min")).toBeOnTheScreen();
  });

  it("lists the next day with bookings once today is finished", async () => {
    const salon = await createSalon(server);
    await createStaffBooking(salon, "2027-03-08 09:00");
    await createStaffBooking(salon, "2027-03-10 14:00");

    await renderApp(salon.owner);

    expect(await screen.findByRole("heading", { name: "Wednesday" })).toBeOnTheScreen();
    expect(screen.getByLabelText("Walk-in, Cut, 2:00 PM, 30 min")).toBeOnTheScreen();
  });
});

describe("a day without bookings", () => {
  it("shows a staff member the empty state instead of the checklist", async () => {
    await renderApp(await createEmployee(await createSalon(server)));

    expect(await screen.findByText("No bookings today")).toBeOnTheScreen();
  });

  it("names a day off", async () => {
    const employee = await createEmployee(await createSalon(server));
    await createTimeOff(employee, "2027-03-08 00:00", "2027-03-09 00:00");

    await renderApp(employee);

    expect(await screen.findByText("Enjoy your day off")).toBeOnTheScreen();
  });

  it("names a closed date", async () => {
    const salon = await createSalon(server);
    await createClosedPeriod(salon, "2027-03-08", "2027-03-08");

    await renderApp(await createEmployee(salon));

    expect(await screen.findByText("Closed today")).toBeOnTheScreen();
  });
});

describe("bookings that need attention", () => {
  it("lists those outside hours", async () => {
    const salon = await createSalon(server);
    await createStaffBooking(salon, "2027-03-12 18:00", { allowOutsideHours: true });
    await renderApp(salon.owner);

    await pressButton(/^1 booking outside hours/);

    expect(await screen.findByLabelText("Walk-in, Cut, 6:00 PM, 30 min")).toBeOnTheScreen();
  });

  it("reassigns only the bookings of a staff member's time off", async () => {
    const salon = await createSalon(server);
    const employee = await createEmployee(salon);
    await createTimeOff(employee, "2027-03-09 00:00", "2027-03-10 00:00");
    for (const berlinTime of ["2027-03-09 10:00", "2027-03-09 11:00", "2027-03-10 10:00"]) {
      await createStaffBooking(salon, berlinTime, { staffId: employee.staffId, allowOutsideHours: true });
    }
    await renderApp(salon.owner);

    await pressButton(/^2 bookings outside hours/);
    await pressButton(/^Ben can’t be there/);
    await pressButton("Reassign all");
    await pressButton("Reassign");

    expect(await screen.findByText("2 bookings reassigned.")).toBeOnTheScreen();
  });

  it("offers a solo owner to cancel those outside hours, but not to reassign them", async () => {
    const salon = await createSalon(server);
    await createStaffBooking(salon, "2027-03-12 18:00", { allowOutsideHours: true });
    await createStaffBooking(salon, "2027-03-12 19:00", { allowOutsideHours: true });
    await renderApp(salon.owner);

    await pressButton(/^2 bookings outside hours/);
    await pressButton("Can’t be there?, Cancel these together");
    await screen.findByText("Tap a booking to move or cancel it.");

    expect(screen.getByRole("button", { name: "Cancel all" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Reassign all" })).toBeNull();
  });

  it("explains why none were marked if one has just changed", async () => {
    const salon = await createSalon(server);
    const booking = await createStaffBooking(salon, "2027-03-01 09:00");
    await createStaffBooking(salon, "2027-03-02 09:00");
    await renderApp(salon.owner);
    await pressButton(/^2 bookings to mark/);
    await pressButton("Mark all completed");

    await updateBooking(salon.owner, booking, { priceMinor: 100 });
    await pressButton("Mark completed");

    expect(await screen.findByText(/was just changed, so none were marked/)).toBeOnTheScreen();
  });
});

it("counts sharing the code as a step of the checklist", async () => {
  await renderApp((await createBusiness(server)).owner);
  await pressButton("Share your code, to do");

  await pressButton("Share");
  await pressButton("Back");

  expect(await screen.findByText("1 of 3 done")).toBeOnTheScreen();
});

it("reports a poster that fails to print", async () => {
  const { printer } = await renderApp((await createBusiness(server)).owner);
  jest.spyOn(printer, "printHtml").mockRejectedValue(new Error("printer is unavailable"));
  await pressButton("Show QR code");

  await pressButton("Poster");

  expect(await screen.findByText(/^The poster couldn’t be printed/)).toBeOnTheScreen();
});
