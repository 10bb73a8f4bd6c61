import { fireEvent, screen } from "@testing-library/react-native";
import { buildShift, createBusiness, createSalon, createStaffBooking, type TestBusiness } from "@/dev/testing/fixtures";
import { createClosedPeriod, createShiftOverride, createTimeOff, setWeeklyHours } from "@/dev/testing/hours-fixtures";
import {
  enterText,
  findButton,
  pressButton,
  pressControl,
  renderBusinessRow,
  renderTab,
  server,
} from "@/dev/testing/render-app";

function renderHours(testBusiness: TestBusiness) {
  return renderBusinessRow(testBusiness, /^Your hours/);
}

async function pickHour(label: string, hour: string) {
  await pressButton(new RegExp(`^${label},`));
  await pressControl("radio", `Hour ${hour}`);
  await pressButton("Done");
}

async function pickDate(label: string, dateName: string) {
  await pressButton(new RegExp(`^${label},`));
  fireEvent.press(await screen.findByLabelText(dateName));
  await pressButton("Done");
}

async function saveAndGetHours({ owner }: TestBusiness) {
  await pressButton("Save");
  await findButton(/^Your hours/);
  return (await owner.api.get(`/staff/${owner.staffId}/hours`)).body;
}

describe("weekly hours", () => {
  it("saves a second shift that ends at midnight as 24:00", async () => {
    const testBusiness = await createBusiness(server);
    await renderHours(testBusiness);

    await pressButton(/^Monday/);
    await pressButton("Add shift");
    await pickHour("Shift 2 ends", "00");
    await pressButton("Done");

    const { shifts } = await saveAndGetHours(testBusiness);
    expect(shifts).toContainEqual({ weekday: 1, start: "18:00", end: "24:00", breaks: [] });
  });

  it("copies a preset and its break to another day", async () => {
    await renderHours(await createBusiness(server));

    await pressButton(/^Monday/);
    await pressControl("radio", "10 AM – 6 PM");
    await pressButton("Add break to shift");
    await pressControl("checkbox", "Copy to Saturday");
    await pressButton("Copy to 1 day");

    expect(await findButton("Saturday, 10 AM – 6 PM, break at 1:30")).toBeOnTheScreen();
  });

  it("names the day and the cause instead of saving invalid hours", async () => {
    await renderHours(await createBusiness(server));

    await pressButton(/^Tuesday/);
    await pickHour("Shift ends", "08");
    await pressButton("Close");
    await pressButton("Save");

    expect(await screen.findByText("Tuesday: a shift must end after it starts")).toBeOnTheScreen();
  });

  it("hides the day editor from screen readers while its time picker is open", async () => {
    await renderHours(await createBusiness(server));

    await pressButton(/^Monday/);
    await pressButton(/^Shift starts/);

    await screen.findByRole("heading", { name: "Shift starts" });
    expect(screen.queryByRole("button", { name: "Add shift" })).toBeNull();
  });

  it("saves the auto-break rule", async () => {
    const testBusiness = await createBusiness(server);
    await renderHours(testBusiness);

    await pressControl("switch", "Automatic break");
    await pressControl("radio", "After: 2 h");
    await pressButton("Done");

    expect((await saveAndGetHours(testBusiness)).autoBreakRule).toEqual({ afterMin: 120, breakMin: 15 });
  });
});

describe("time off", () => {
  it("stores a whole day in the business's zone, not the phone's", async () => {
    const testBusiness = await createBusiness(server, { timeZone: "Pacific/Auckland" });
    const { owner } = testBusiness;
    await renderHours(testBusiness);

    await pressButton("Add time off");
    await pickDate("First day", "Tuesday, March 16");
    await pressControl("radio", "Training");
    await pressButton("Save");

    await findButton("Tue, Mar 16, All day · Training");
    const response = await owner.api.get(`/staff/${owner.staffId}/time-off`);
    expect(response.body.items).toMatchObject([
      { startAt: "2027-03-15T11:00:00.000Z", endAt: "2027-03-16T11:00:00.000Z" },
    ]);
  });

  it("starts as the whole of today", async () => {
    await renderHours(await createBusiness(server));

    await pressButton("Add time off");
    await pressButton("Save");

    expect(await findButton("Mon, Mar 8, All day")).toBeOnTheScreen();
  });

  it("shortens a whole day to part of it", async () => {
    const testBusiness = await createBusiness(server);
    await createTimeOff(testBusiness.owner, "2027-03-12 00:00", "2027-03-12 24:00", "Dentist");
    await renderHours(testBusiness);

    await pressButton(/^Fri, Mar 12/);
    await pressControl("radio", "Part of a day");
    await pickHour("End time", "11");
    await pressButton("Save");

    expect(await findButton("Fri, Mar 12, 9 – 11 AM · Dentist")).toBeOnTheScreen();
  });

  it("blocks one hour from a time in the calendar without further input", async () => {
    await renderTab((await createSalon(server)).owner, "Calendar");
    fireEvent.press(await screen.findByLabelText("Free, 9:00 AM – 5:00 PM, Ana"));
    await screen.findByText("Cut");

    await pressButton("Block this time");
    await pressButton("Save");

    expect(await screen.findByLabelText("Time off, 9:00 – 10:00 AM, Ana")).toBeOnTheScreen();
  });

  it("shows an error when the last day is before the first", async () => {
    await renderHours(await createBusiness(server));

    await pressButton("Add time off");
    await pickDate("Last day", "Friday, March 5");

    expect(await screen.findByText("Time off must end after it starts")).toBeOnTheScreen();
  });

  it("deletes an entry after confirmation", async () => {
    const testBusiness = await createBusiness(server);
    await createTimeOff(testBusiness.owner, "2027-04-05 00:00", "2027-04-09 24:00", "Holiday");
    await renderHours(testBusiness);

    await pressButton("Apr 5 – 9, 5 days · Holiday");
    await pressButton("Delete time off");
    await pressButton("Delete");

    expect(await screen.findByText("No time off planned")).toBeOnTheScreen();
  });
});

describe("hours for one date", () => {
  it("lists an extra Saturday", async () => {
    await renderHours(await createBusiness(server));

    await pressButton("Add hours for one date");
    await pickDate("Date", "Saturday, March 13");
    await pressControl("radio", "9 AM – 1 PM");
    await pressButton("Save");

    expect(await findButton("Sat, Mar 13, 9 AM – 1 PM")).toBeOnTheScreen();
  });

  it("starts from the usual shifts of the chosen date", async () => {
    const testBusiness = await createBusiness(server);
    await setWeeklyHours(testBusiness.owner, [
      { ...buildShift("09:00-17:00"), weekday: 2 },
      { ...buildShift("14:00-20:00"), weekday: 4 },
    ]);
    await renderHours(testBusiness);

    await pressButton("Add hours for one date");
    await pickDate("Date", "Thursday, March 11");

    expect(await findButton("Shift starts, 2:00 PM")).toBeOnTheScreen();
  });

  it("removes an extra Saturday with a booking after the warning is accepted", async () => {
    const salon = await createSalon(server);
    await createShiftOverride(salon.owner, "2027-03-13", [buildShift("09:00-13:00")]);
    await createStaffBooking(salon, "2027-03-13 10:00");
    await renderHours(salon);

    await pressButton(/^Sat, Mar 13/);
    await pressButton("Go back to the usual hours");
    await pressButton("Remove");
    await pressButton("Save anyway");

    expect(await screen.findByText("Every week is the same")).toBeOnTheScreen();
  });
});

describe("closed days", () => {
  it("adds a range with one form", async () => {
    await renderBusinessRow(await createBusiness(server), /^Closed days/);

    await pressButton("Add closed days");
    await pickDate("First day", "Friday, March 26");
    await pickDate("Last day", "Monday, March 29");
    await enterText("Reason (optional)", "Easter");
    await pressButton("Save");

    expect(await findButton("Mar 26 – 29, 4 days · Easter")).toBeOnTheScreen();
  });

  it("names the next period on the Business tab after the first is reopened", async () => {
    const testBusiness = await createBusiness(server);
    await createClosedPeriod(testBusiness, "2027-03-26", "2027-03-29");
    await createClosedPeriod(testBusiness, "2027-05-01", "2027-05-01");
    await renderBusinessRow(testBusiness, /^Closed days/);

    await pressButton(/^Mar 26 – 29/);
    await pressButton("Reopen these days");
    await pressButton("Reopen");
    await pressButton("Back");

    expect(await findButton("Closed days, Next: Sat, May 1")).toBeOnTheScreen();
  });
});
