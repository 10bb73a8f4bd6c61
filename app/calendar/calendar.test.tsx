import { fireEvent, screen } from "@testing-library/react-native";
import { millisecondsInDay } from "date-fns/constants";
import { moveBooking } from "@/dev/testing/change-booking";
import { createEmployee, createSalon, createStaffBooking, setDailyHours } from "@/dev/testing/fixtures";
import { createClosedPeriod, createTimeOff } from "@/dev/testing/hours-fixtures";
import { pressButton, pressControl, renderTab, server } from "@/dev/testing/render-app";
import { removeStaffMember } from "@/dev/testing/staff-fixtures";
import { startPan } from "@/dev/testing/start-pan";

// Jest's window is 750 points wide and has large system text.
const DAY_HOUR_HEIGHT = 134;
const WEEK_COLUMN_WIDTH = 97;

async function renderCalendar({ owner }) {
  await renderTab(owner, "Calendar");
}

function findBooking(timeAndColumn: string) {
  return screen.findByLabelText(`Walk-in, Cut, ${timeAndColumn}`);
}

/** Opens today's calendar with a walk-in at 11:00. */
async function renderBooking(salon) {
  const booking = await createStaffBooking(salon, "2027-03-08 11:00");
  await renderCalendar(salon);
  await findBooking("11:00 – 11:30 AM, Ana");
  return booking;
}

async function firePan(testId: string, translation: { x?: number; y?: number }) {
  const pan = await startPan(testId);
  await pan.moveBy(translation);
  await pan.release();
}

describe("the day view", () => {
  it("lists a column in chronological order for screen readers", async () => {
    const salon = await createSalon(server);
    await setDailyHours(salon.owner, { shift: "09:00-14:00", breaks: ["12:00-13:00"] });
    await renderBooking(salon);

    const blocks = screen.getAllByLabelText(/M, Ana$/);

    expect(blocks.map(({ props }) => props.accessibilityLabel)).toEqual([
      "Not working, 12:00 – 9:00 AM, Ana",
      "Free, 9:00 – 11:00 AM, Ana",
      "Walk-in, Cut, 11:00 – 11:30 AM, Ana",
      "Free, 11:40 AM – 12:00 PM, Ana",
      "Break, 12:00 – 1:00 PM, Ana",
      "Free, 1:00 – 2:00 PM, Ana",
      "Not working, 2:00 PM – 12:00 AM, Ana",
    ]);
  });

  it("marks a date on which nobody works in the week strip", async () => {
    const salon = await createSalon(server);
    await createClosedPeriod(salon, "2027-03-10", "2027-03-10");

    await renderCalendar(salon);

    expect(await screen.findByRole("radio", { name: "Wednesday, March 10, day off" })).toBeOnTheScreen();
  });

  it("returns to today from another week", async () => {
    await renderBooking(await createSalon(server));
    await firePan("week-swipe", { x: -400 });
    await screen.findByText("No bookings on Monday");

    await pressButton("Today");

    expect(await findBooking("11:00 – 11:30 AM, Ana")).toBeOnTheScreen();
  });

  it("keeps its date while another tab is open", async () => {
    await renderCalendar(await createSalon(server));
    await pressControl("radio", "Tuesday, March 9");

    await pressControl("tab", "Business");
    await pressControl("tab", "Calendar");

    expect(await screen.findByText("No bookings on Tuesday")).toBeOnTheScreen();
  });

  it("returns to today on a new day", async () => {
    await renderCalendar(await createSalon(server));
    await pressControl("radio", "Thursday, March 11");
    await screen.findByText("No bookings on Thursday");
    const getRealNow = Date.now;
    const nowSpy = jest.spyOn(Date, "now").mockImplementation(() => getRealNow() + millisecondsInDay);

    const selectedDay = await screen
      .findByRole("radio", { name: /^Today/, checked: true })
      .finally(() => nowSpy.mockRestore());

    expect(selectedDay).toBeOnTheScreen();
  });

  it("starts a new booking at the slot under the pointer", async () => {
    await renderCalendar(await createSalon(server));
    const freeTime = await screen.findByLabelText("Free, 9:00 AM – 5:00 PM, Ana");

    fireEvent(freeTime, "pressIn", { nativeEvent: { locationY: 3.6 * DAY_HOUR_HEIGHT } });
    fireEvent.press(freeTime);

    expect(await screen.findByText("12:30 PM")).toBeOnTheScreen();
  });

  it("starts a new booking at the start of the free time for a screen reader", async () => {
    await renderBooking(await createSalon(server));

    fireEvent(screen.getByLabelText("Free, 11:40 AM – 5:00 PM, Ana"), "accessibilityTap");

    expect(await screen.findByText("11:40 AM")).toBeOnTheScreen();
  });

  it("opens the form of a time off", async () => {
    const salon = await createSalon(server);
    await createTimeOff(salon.owner, "2027-03-08 13:00", "2027-03-08 15:00", "Dentist");
    await renderCalendar(salon);

    fireEvent.press(await screen.findByLabelText("Time off, Dentist, 1:00 – 3:00 PM, Ana"));

    expect(await screen.findByDisplayValue("Dentist")).toBeOnTheScreen();
  });
});

describe("dragging a booking", () => {
  it("moves it to the nearest slot of another staff member", async () => {
    const salon = await createSalon(server);
    await createEmployee(salon);
    const { id } = await renderBooking(salon);

    await firePan(`drag-${id}`, { x: 400, y: 2 * DAY_HOUR_HEIGHT + 25 });

    expect(await findBooking("1:15 – 1:45 PM, Ben")).toBeOnTheScreen();
  });

  it("moves it to another weekday in the week view", async () => {
    const { id } = await renderBooking(await createSalon(server));
    await pressControl("radio", "Week");
    await findBooking("11:00 – 11:30 AM, Monday");

    await firePan(`drag-${id}`, { x: 2 * WEEK_COLUMN_WIDTH });

    expect(await findBooking("11:00 – 11:30 AM, Wednesday")).toBeOnTheScreen();
  });

  it("can be undone", async () => {
    const { id } = await renderBooking(await createSalon(server));
    await firePan(`drag-${id}`, { y: DAY_HOUR_HEIGHT });
    await findBooking("12:00 – 12:30 PM, Ana");

    await pressButton("Undo");

    expect(await findBooking("11:00 – 11:30 AM, Ana")).toBeOnTheScreen();
  });

  it("moves it outside working hours after confirmation", async () => {
    const { id } = await renderBooking(await createSalon(server));

    await firePan(`drag-${id}`, { y: 6 * DAY_HOUR_HEIGHT });
    await pressButton("Move anyway");

    expect(await findBooking("5:00 – 5:30 PM, Ana, Outside hours")).toBeOnTheScreen();
  });

  it("is refused with the reason if the slot has just been taken", async () => {
    const salon = await createSalon(server);
    const { id } = await renderBooking(salon);
    await createStaffBooking(salon, "2027-03-08 12:00");

    await firePan(`drag-${id}`, { y: DAY_HOUR_HEIGHT });

    expect(await screen.findByText("Ana already has a booking at that time.")).toBeOnTheScreen();
    expect(await findBooking("11:00 – 11:30 AM, Ana")).toBeOnTheScreen();
  });

  it("prompts a reload if someone else has changed it", async () => {
    const salon = await createSalon(server);
    const booking = await renderBooking(salon);
    const pan = await startPan(`drag-${booking.id}`);
    await pan.moveBy({ y: DAY_HOUR_HEIGHT });
    await moveBooking(salon.owner, booking, "2027-03-08 15:00");

    await pan.release();
    await pressButton("Reload");

    expect(await findBooking("3:00 – 3:30 PM, Ana")).toBeOnTheScreen();
  });
});

describe("a removed staff member", () => {
  async function renderRemovedEmployee() {
    const salon = await createSalon(server);
    const { staffId } = await createEmployee(salon);
    await createEmployee(salon, { name: "Cleo Varga" });
    await createStaffBooking(salon, "2027-03-08 09:00", { staffId });
    await removeStaffMember(salon, staffId);
    return renderBooking(salon);
  }

  it("keeps their past booking in the day view", async () => {
    await renderRemovedEmployee();

    expect(await findBooking("9:00 – 9:30 AM, Ben")).toBeOnTheScreen();
  });

  it("takes no new booking in their column", async () => {
    await renderRemovedEmployee();

    expect(screen.getByLabelText(/^Not working, .*, Ben$/)).toBeDisabled();
  });

  it("takes no booking that is dropped on their column", async () => {
    const { id } = await renderRemovedEmployee();

    await firePan(`drag-${id}`, { x: 300 });

    expect(await screen.findByText("Ben is no longer on your team.")).toBeOnTheScreen();
    expect(await findBooking("11:00 – 11:30 AM, Ana")).toBeOnTheScreen();
  });

  it("cannot be chosen in the week view", async () => {
    await renderRemovedEmployee();

    await pressControl("radio", "Week");

    await screen.findByRole("radio", { name: /Cleo/ });
    expect(screen.queryByRole("radio", { name: /Ben/ })).toBeNull();
  });
});
