import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { createFakeAdapters } from "@/dev/fake-adapters/create-fake-adapters";
import { buildEmail, createSalon } from "@/dev/testing/fixtures";
import { readStorageText } from "@/dev/testing/read-storage-text";
import { enterText, pressButton, renderApp, server } from "@/dev/testing/render-app";
import { requestSignInCode } from "@/dev/testing/request-sign-in-code";
import { setAppState } from "@/dev/testing/set-app-state";
import { createStaffMember } from "@/dev/testing/staff-fixtures";

it("shows an error under an incomplete email address", async () => {
  await renderApp();

  await pressButton(/^I book appointments/);
  await enterText("Email", "mia@example");
  await pressButton("Send code");

  expect(await screen.findByText("Enter an email address like name@example.com")).toBeOnTheScreen();
});

it("accepts an address with capitals and surrounding spaces", async () => {
  const email = buildEmail();
  await renderApp();
  const code = await requestSignInCode(/^I book appointments/, email, ` ${email.toUpperCase()} `);

  await enterText("Sign-in code", code);

  expect(await screen.findByText("What’s your name?")).toBeOnTheScreen();
});

it("accepts a code pasted with a space", async () => {
  await renderApp();
  const code = await requestSignInCode(/^I book appointments/, buildEmail());

  await enterText("Sign-in code", `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await screen.findByText("What’s your name?")).toBeOnTheScreen();
});

describe("a wrong code", () => {
  beforeEach(async () => {
    await renderApp();
    const code = await requestSignInCode(/^I book appointments/, buildEmail());
    await enterText("Sign-in code", code === "000000" ? "000001" : "000000");
  });

  it("is explained", async () => {
    expect(await screen.findByText(/^That code is wrong or has expired/)).toBeOnTheScreen();
  });

  it("is cleared for the next attempt", async () => {
    await waitFor(() => expect(screen.getByLabelText("Sign-in code")).toHaveDisplayValue(""));
  });
});

it("explains a failure of the phone's secure storage", async () => {
  const secureStorage = { ...AsyncStorage, setItem: () => Promise.reject(new Error("keystore unavailable")) };
  const adapters = { ...createFakeAdapters(), secureStorage };
  await renderApp(undefined, { adapters });
  const code = await requestSignInCode(/^I book appointments/, buildEmail());

  await enterText("Sign-in code", code);

  expect(await screen.findByText(/^Your phone couldn’t save the sign-in/)).toBeOnTheScreen();
});

it.each([
  [/^I run a business/, "Calendar"],
  [/^I book appointments/, "Appointments"],
])("gives an owner who chose %s the %s tab", async (roleLabel, expectedTab) => {
  const { owner } = await createSalon(server);
  await renderApp();

  await enterText("Sign-in code", await requestSignInCode(roleLabel, owner.email));

  expect(await screen.findByRole("tab", { name: expectedTab })).toBeOnTheScreen();
});

it("suggests the name on a new user's invite", async () => {
  const email = buildEmail();
  await createStaffMember(await createSalon(server), { name: "Dev Patel", email });
  await renderApp();

  await enterText("Sign-in code", await requestSignInCode(/^Invited to a team/, email));

  expect(await screen.findByLabelText("Full name")).toHaveDisplayValue("Dev Patel");
});

it("refreshes a rejected session token without asking the user", async () => {
  const { owner } = await createSalon(server);

  await renderApp({ ...owner, session: { ...owner.session, token: "expired" } });

  expect(await screen.findByRole("tab", { name: "Calendar" })).toBeOnTheScreen();
});

describe("a session that the server has ended", () => {
  beforeEach(async () => {
    const { owner } = await createSalon(server);
    await renderApp(owner);
    await screen.findByRole("tab", { name: "Business" });
    await owner.api.post("/auth/logout");
    setAppState("active");
  });

  it("returns to sign-in when the app enters the foreground", async () => {
    expect(await screen.findByText("How will you use Dayleaf?")).toBeOnTheScreen();
  });

  it("is removed from storage with the account", async () => {
    await waitFor(async () => expect(await readStorageText()).not.toMatch(/Willow|Ana|refreshToken/));
  });
});
