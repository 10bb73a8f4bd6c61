import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import axios, { AxiosError, getAdapter } from "axios";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { buildCachedDay, buildCalendarBooking, buildLargeCachedDay } from "@/dev/testing/build-calendar";
import { createSalon, createStaffBooking, readBody } from "@/dev/testing/fixtures";
import { pressControl, renderTab, server } from "@/dev/testing/render-app";
import { startPan } from "@/dev/testing/start-pan";
import { TEST_NOW } from "@/dev/testing/test-time";
import { BookingText } from "./grid/booking-text";

jest.mock("./grid/booking-text", () => ({
  BookingText: jest.fn(jest.requireActual("./grid/booking-text").BookingText),
}));

const sendHttpRequest = getAdapter("http");
const sendRequest = jest.fn();
axios.defaults.adapter = sendRequest;
beforeEach(() => sendRequest.mockReset().mockImplementation(sendHttpRequest));

function simulateTimeout() {
  return Promise.reject(new AxiosError("timeout exceeded", AxiosError.ECONNABORTED));
}

/** Starts the app with `day` and the account in storage, as an earlier launch leaves them. */
async function renderStoredDay(day, { business, owner }) {
  const storedValues = {
    account: { current: await readBody(owner.api.get("/me")) },
    clock: { offsetMs: Date.parse(TEST_NOW) - Date.now() },
    [`calendar.${day.date}.${business.id}`]: { ...day, businessId: business.id },
  };
  await AsyncStorage.multiSet(
    Object.entries(storedValues).map(([key, value]) => [`dayleaf.${key}`, JSON.stringify(value)]),
  );
  await renderTab(owner, "Calendar");
}

function waitForStoredDayCount(expectedCount: number) {
  return waitFor(async () => {
    const keys = await AsyncStorage.getAllKeys();
    expect(keys.filter((key) => key.startsWith("dayleaf.calendar."))).toHaveLength(expectedCount);
  });
}

describe("a cold start while requests time out", () => {
  const booking = buildCalendarBooking("2027-03-08 11:00", 30);
  const bookingLabel = "Lena Fischer, Cut & finish, 11:00 – 11:30 AM, Ana";

  beforeEach(async () => {
    sendRequest.mockImplementation(simulateTimeout);
    const day = { ...buildCachedDay("2027-03-08", [booking]), fetchedAtMs: Date.parse("2027-03-07T17:05:00Z") };
    await renderStoredDay(day, await createSalon(server));
    await screen.findByLabelText(bookingLabel);
  });

  it("waits at most 8 s for a response", () => {
    expect(sendRequest).toHaveBeenLastCalledWith(expect.objectContaining({ timeout: 8000 }));
  });

  it("states when the stored day was fetched", async () => {
    expect(await screen.findByText("You’re offline. Last updated Mar 7, 6:05 PM.")).toBeOnTheScreen();
  });

  it("says that a date is not stored instead of showing it as free", async () => {
    await pressControl("radio", "Tuesday, March 9");

    expect(await screen.findByText("This day isn’t saved offline")).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Free/)).toBeNull();
  });

  it("disables dragging and says why", async () => {
    fireEvent(screen.getByLabelText(bookingLabel), "longPress");

    expect(await screen.findByText("Reconnect to move bookings.")).toBeOnTheScreen();
    expect(getByGestureTestId(`drag-${booking.id}`).config.enabled).toBe(false);
  });
});

describe("the prefetched days", () => {
  let salon;
  let booking;

  beforeEach(async () => {
    salon = await createSalon(server);
    booking = await createStaffBooking(salon, "2027-03-08 11:00");
    await renderTab(salon.owner, "Calendar");
    await waitForStoredDayCount(16);
  });

  it("are not refetched after a write, except for the one on screen", async () => {
    sendRequest.mockClear();

    const pan = await startPan(`drag-${booking.id}`);
    await pan.moveBy({ y: 134 });
    await pan.release();

    const listCalendarRequests = () => sendRequest.mock.calls.flat().filter(({ url }) => url.endsWith("/calendar"));
    await waitFor(() =>
      expect(listCalendarRequests()).toMatchObject([{ params: { date: "2027-03-08", dayCount: 1 } }]),
    );
  });

  it("are removed from the phone when the server ends the session", async () => {
    await readBody(salon.owner.api.post("/auth/logout"));

    await pressControl("radio", "Tuesday, March 9");

    await waitForStoredDayCount(0);
  });
});

describe("a stored day with 20 staff and 300 bookings, while no request is answered", () => {
  const day = buildLargeCachedDay("2027-03-08");

  function listRenderedValues(fieldName: "id" | "staffId") {
    return [...new Set(BookingText.mock.calls.map(([props]) => props.booking[fieldName]))];
  }

  beforeEach(async () => {
    sendRequest.mockImplementation(() => new Promise(() => {}));
    await renderStoredDay(day, await createSalon(server));
    await screen.findByTestId("calendar-columns");
    BookingText.mockClear();
  });

  it("renders only the columns that come near the viewport when it scrolls", async () => {
    await act(async () => {
      fireEvent.scroll(screen.getByTestId("calendar-hours"), { nativeEvent: { contentOffset: { x: 0, y: 1200 } } });
      fireEvent.scroll(screen.getByTestId("calendar-columns"), { nativeEvent: { contentOffset: { x: 150, y: 0 } } });
    });

    expect(listRenderedValues("staffId")).toEqual([day.staff[9].id]);
  });

  it("renders no booking when the clock ticks", async () => {
    const getRealNow = Date.now;
    const nowSpy = jest.spyOn(Date, "now").mockImplementation(() => getRealNow() + 60_000);

    await screen.findByText("10:21", { includeHiddenElements: true });
    nowSpy.mockRestore();

    expect(listRenderedValues("id")).toEqual([]);
  });

  it("renders only the dragged booking during a drag", async () => {
    const { id } = day.columns[0].bookings[4];

    const pan = await startPan(`drag-${id}`);
    await pan.moveBy({ x: 300, y: 134 });

    expect(screen.getByText("Mon 12:00 – 12:30 PM · Staff3 is busy")).toBeOnTheScreen();
    expect(listRenderedValues("id")).toEqual([id]);
  });
});
