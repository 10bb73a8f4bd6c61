import { screen, waitFor } from "@testing-library/react-native";
import axios, { AxiosError, getAdapter } from "axios";
import { createFakeAdapters } from "@/dev/fake-adapters/create-fake-adapters";
import {
  createBusiness,
  createClientBooking,
  createEmployee,
  createSalon,
  createUser,
  readBody,
  type TestUser,
} from "@/dev/testing/fixtures";
import {
  enterText,
  findButton,
  pressButton,
  pressControl,
  renderApp,
  renderTab,
  server,
} from "@/dev/testing/render-app";
import { createStaffMember } from "@/dev/testing/staff-fixtures";

let isServerReachable = true;
const sendHttpRequest = getAdapter("http");
axios.defaults.adapter = (request) =>
  isServerReachable
    ? sendHttpRequest(request)
    : Promise.reject(new AxiosError("Network Error", AxiosError.ERR_NETWORK));
beforeEach(() => {
  isServerReachable = true;
});

function renderClientSettings(user: TestUser, adapters = createFakeAdapters()) {
  return renderTab(user, "Settings", { adapters, workspace: { type: "client" } });
}

describe("the profile", () => {
  it("saves a national phone number in the phone's region", async () => {
    const user = await createUser(server);
    await renderClientSettings(user);

    await pressButton(/^Profile/);
    await enterText("Phone (optional)", "5035550142");
    await pressButton("Save");

    await waitFor(async () => expect((await readBody(user.api.get("/me"))).user.phone).toBe("+15035550142"));
  });

  it("shows an error under an incomplete phone number", async () => {
    await renderClientSettings(await createUser(server));

    await pressButton(/^Profile/);
    await enterText("Phone (optional)", "503");
    await pressButton("Save");

    expect(await screen.findByText("Enter a full phone number, with its area code")).toBeOnTheScreen();
  });
});

describe("reminders", () => {
  it("start from 24 and 2 hours when the user chooses their own times", async () => {
    await renderClientSettings(await createUser(server));

    await pressButton("Reminder timing, Set by each business");
    await pressControl("radio", /^Choose my own times/);
    await pressControl("checkbox", "30 minutes before");
    await pressButton("Save");

    expect(await findButton("Reminder timing, 24 hours, 2 hours and 30 minutes before")).toBeOnTheScreen();
  });

  it("are summarized by their saved channels", async () => {
    await renderClientSettings(await createUser(server));

    await pressButton("Remind me by, Push notification");
    await pressControl("switch", "Email");
    await pressButton("Save");

    expect(await findButton("Remind me by, Push notification · Email")).toBeOnTheScreen();
  });

  it("ask for a phone number when SMS is switched on without one", async () => {
    await renderClientSettings(await createUser(server));

    await pressButton(/^Remind me by/);
    await pressControl("switch", "Text message (SMS)");

    expect(await screen.findByText("No number to text.")).toBeOnTheScreen();
  });

  it("are set for the business from the Business tab", async () => {
    await renderApp((await createBusiness(server)).owner);

    await pressControl("tab", "Business");
    await pressButton("Client reminders, 24 hours and 2 hours before");
    await pressControl("checkbox", "2 hours before");
    await pressButton("Save");

    expect(await findButton("Client reminders, 24 hours before")).toBeOnTheScreen();
  });

  it("cannot be set for the business by a staff member", async () => {
    await renderApp(await createEmployee(await createSalon(server)));

    await pressControl("tab", "Me");
    await pressButton("Settings");

    await findButton(/^Booking alerts/);
    expect(screen.queryByText("Client reminders")).toBeNull();
  });
});

describe("the workspace list", () => {
  it("shows a business with the user's role and unread count", async () => {
    const salon = await createSalon(server);
    await createClientBooking(salon, await createUser(server), "2027-03-09 10:00");

    await renderClientSettings(salon.owner);

    expect(await screen.findByRole("radio", { name: "Willow Studio, Owner, 1 new" })).not.toBeChecked();
  });

  it("is flagged on the client's Home while a business has unread items", async () => {
    const salon = await createSalon(server);
    await createClientBooking(salon, await createUser(server), "2027-03-09 10:00");

    await renderApp(salon.owner, { workspace: { type: "client" } });

    expect(await findButton("Switch view, unread updates")).toBeOnTheScreen();
  });

  it("opens a pending invite", async () => {
    const user = await createUser(server);
    await createStaffMember(await createBusiness(server), { email: user.email });
    await renderApp(user);
    await pressButton("Close");
    await pressControl("tab", "Settings");

    await pressButton("Willow Studio, Ana Silva invited you to join");

    expect(await screen.findByRole("heading", { name: "Join a team" })).toBeOnTheScreen();
  });
});

it("applies the chosen appearance to the system's pickers and dialogs", async () => {
  const { systemAppearance } = await renderClientSettings(await createUser(server));

  await pressControl("radio", "Dark");

  await waitFor(() => expect(systemAppearance.appearance).toBe("dark"));
});

describe("signing out", () => {
  async function renderSignOutSheet(user) {
    const adapters = createFakeAdapters();
    await adapters.push.setPermission("granted");
    await renderClientSettings(user, adapters);
    await pressButton(/^Sign out, /);
    return adapters;
  }

  it.each([
    ["Sign out of this phone", 200],
    ["Sign out everywhere", 401],
  ])("with %j gives another session the status %i", async (buttonName, expectedStatus) => {
    const otherSession = await createUser(server);
    await renderSignOutSheet(await createUser(server, { email: otherSession.email }));

    await pressButton(buttonName);

    await screen.findByText("How will you use Dayleaf?");
    expect((await otherSession.api.get("/me")).status).toBe(expectedStatus);
  });

  it("invalidates the push token if the server is unreachable", async () => {
    const { push } = await renderSignOutSheet(await createUser(server));
    const registeredToken = push.token;
    isServerReachable = false;

    await pressButton("Sign out of this phone");

    await screen.findByText("How will you use Dayleaf?");
    expect(push.token).not.toBe(registeredToken);
  });

  it("is rejected with a reason if the phone would keep receiving notifications", async () => {
    const { push } = await renderSignOutSheet(await createUser(server));
    push.canInvalidateToken = false;
    isServerReachable = false;

    await pressButton("Sign out of this phone");

    expect(await screen.findByText("You’re still signed in")).toBeOnTheScreen();
  });
});
