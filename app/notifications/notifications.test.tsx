import { act, screen, waitFor } from "@testing-library/react-native";
import { Axios } from "axios";
import { AppState } from "react-native";
import { createFakeAdapters } from "@/dev/fake-adapters/create-fake-adapters";
import { createClientBooking, createSalon, createUser, joinSalon } from "@/dev/testing/fixtures";
import { enableLiveUpdates, waitForLiveConnection } from "@/dev/testing/live-updates";
import { findButton, pressButton, pressControl, renderApp, renderTab, server } from "@/dev/testing/render-app";
import { setAppState } from "@/dev/testing/set-app-state";

const NOTE = "Short at the sides";

const requestSpy = jest.spyOn(Axios.prototype, "request");

afterEach(() => {
  jest.clearAllMocks();
  AppState.currentState = "active";
});

async function createClientWithBooking(salon, overrides?) {
  const client = await createUser(server);
  return {
    client,
    booking: await createClientBooking(salon, client, "2027-03-09 09:00", { note: NOTE, ...overrides }),
  };
}

describe("permission", () => {
  async function renderInbox(permission, adapters = createFakeAdapters()) {
    await adapters.push.setPermission(permission);
    await renderTab((await createSalon(server)).owner, "Inbox", { adapters });
    return adapters.push;
  }

  function waitForRegisteredToken(pushToken) {
    return waitFor(() => {
      const [request] = requestSpy.mock.calls.findLast(([{ url }]) => url === "/me/device");
      expect(request.data).toEqual({ platform: "ios", pushToken });
    });
  }

  it("registers the token once the user accepts the card", async () => {
    const push = await renderInbox("requestable");

    await pressButton("Turn on notifications");

    await waitForRegisteredToken(push.token);
  });

  it("replaces a declined card with the banner", async () => {
    await renderInbox("requestable");

    await pressButton("Not now");

    expect(await screen.findByText(/We’ll email you about bookings instead/)).toBeOnTheScreen();
  });

  it("opens the phone's settings from the banner after a denial", async () => {
    const push = await renderInbox("denied");

    await pressButton("Turn on");

    expect(push.openedSettingsCount).toBe(1);
  });

  it("removes the token on return from settings in which notifications were turned off", async () => {
    const push = await renderInbox("granted");
    await waitForRegisteredToken(push.token);

    setAppState("background");
    await push.setPermission("denied");
    setAppState("active");

    await waitForRegisteredToken(null);
  });

  it("registers a token that changes while the app is open", async () => {
    const push = await renderInbox("granted");
    await waitForRegisteredToken(push.token);

    push.replaceToken(`${push.token}-rotated`);

    await waitForRegisteredToken(push.token);
  });

  it("registers no token when the phone cannot get one", async () => {
    const adapters = createFakeAdapters();
    adapters.push.getToken = () => Promise.reject(new Error("FCM is unavailable"));

    await renderInbox("granted", adapters);

    await waitForRegisteredToken(null);
  });
});

describe("tapping a notification", () => {
  function buildPushData({ id, businessId }, overrides?) {
    return { audience: "team", type: "created", businessId, bookingId: id, ...overrides };
  }

  async function renderFromNotification(user, data) {
    const adapters = createFakeAdapters();
    adapters.push.tapNotification(data);
    return (await renderApp(user, { adapters })).push;
  }

  it("opens the booking from a cold start", async () => {
    const salon = await createSalon(server);
    const { booking } = await createClientWithBooking(salon);

    await renderFromNotification(salon.owner, buildPushData(booking));

    expect(await screen.findByText(NOTE, { exact: false })).toBeOnTheScreen();
  });

  it("opens a booking of the user's other business", async () => {
    const [salon, otherSalon] = [await createSalon(server), await createSalon(server)];
    const { booking } = await createClientWithBooking(otherSalon, {
      staffId: await joinSalon(otherSalon, salon.owner),
    });

    await renderFromNotification(salon.owner, buildPushData(booking));

    expect(await screen.findByText(NOTE, { exact: false })).toBeOnTheScreen();
  });

  it("opens the team's booking from the user's own appointments", async () => {
    const salon = await createSalon(server);
    const { booking } = await createClientWithBooking(salon);
    const { push } = await renderApp(salon.owner, { workspace: { type: "client" } });
    await screen.findByRole("tab", { name: "Appointments" });

    act(() => push.tapNotification(buildPushData(booking)));

    expect(await screen.findByText(NOTE, { exact: false })).toBeOnTheScreen();
  });

  it("opens a client's appointment", async () => {
    const { client, booking } = await createClientWithBooking(await createSalon(server));

    await renderFromNotification(client, buildPushData(booking, { audience: "client", type: "reminder" }));

    expect(await screen.findByRole("heading", { name: "Your appointment" })).toBeOnTheScreen();
  });

  it("opens the inbox of the business for a booking that the user can no longer see", async () => {
    const [salon, otherSalon] = [await createSalon(server), await createSalon(server)];
    const { booking } = await createClientWithBooking(otherSalon, {
      staffId: await joinSalon(otherSalon, salon.owner),
    });

    await renderFromNotification(salon.owner, buildPushData(booking, { bookingId: null }));

    expect(await findButton(/^Unread, Booking created/)).toBeOnTheScreen();
  });

  it("takes the booking off the app icon badge", async () => {
    const salon = await createSalon(server);
    const { booking } = await createClientWithBooking(salon);
    const { push } = await renderApp(salon.owner);
    await waitFor(() => expect(push.badgeCount).toBe(1));

    act(() => push.tapNotification(buildPushData(booking)));

    await waitFor(() => expect(push.badgeCount).toBe(0));
  });
});

describe("live updates", () => {
  async function renderConnectedApp(user) {
    enableLiveUpdates();
    const { push } = await renderApp(user);
    return { push, socket: await waitForLiveConnection() };
  }

  it("adds a client's booking to the open inbox", async () => {
    const salon = await createSalon(server);
    await renderConnectedApp(salon.owner);
    await pressControl("tab", "Inbox");
    await screen.findByText("Nothing here yet");

    await createClientWithBooking(salon);

    expect(await screen.findByText("Booking created")).toBeOnTheScreen();
  });

  it("connects with the refreshed token after the stored one is rejected", async () => {
    const salon = await createSalon(server);
    await renderConnectedApp({ ...salon.owner, session: { ...salon.owner.session, token: "expired" } });

    await createClientWithBooking(salon);

    expect(await screen.findByLabelText("Inbox, 1 unread")).toBeOnTheScreen();
  });

  it("closes the socket in the background", async () => {
    const { socket } = await renderConnectedApp(await createUser(server));

    setAppState("background");

    await waitFor(() => expect(socket.readyState).toBe(WebSocket.CLOSED));
  });

  it("clears the app icon badge when a dropped socket reveals that the session has ended", async () => {
    const salon = await createSalon(server);
    await createClientWithBooking(salon);
    const { push, socket } = await renderConnectedApp(salon.owner);
    await waitFor(() => expect(push.badgeCount).toBe(1));

    await salon.owner.api.post("/auth/logout");
    socket.terminate();

    await waitFor(() => expect(push.badgeCount).toBe(0));
  });
});
