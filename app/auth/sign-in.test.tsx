import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { agent } from "supertest";
import { createFakeAdapters } from "@/dev/fake-adapters/create-fake-adapters";
import { buildEmail, createSalon } from "@/dev/testing/fixtures";
import { enterText, pressButton, pressControl, renderApp, server } from "@/dev/testing/render-app";

async function requestCode(roleLabel, email, { typedEmail = email, adapters } = {}) {
  await renderApp(undefined, { adapters });
  await pressButton(roleLabel);
  await enterText("Email", typedEmail);
  await pressButton("Send code");
  await screen.findByLabelText("Sign-in code");
  const response = await agent(server.toolsUrl).get("/emails").query({ to: email });
  return /\d{6}/.exec(response.body.at(-1).subject)[0];
}

it("shows an error under an incomplete email address", async () => {
  await renderApp();

  await pressButton(/^I book appointments/);
  await enterText("Email", "mia@example");
  await pressButton("Send code");

  expect(await screen.findByText("Enter an email address like name@example.com")).toBeOnTheScreen();
});

it("accepts an address with capitals and a code pasted with a space", async () => {
  const email = buildEmail();
  const code = await requestCode(/^I book appointments/, email, { typedEmail: ` ${email.toUpperCase()} ` });

  await enterText("Sign-in code", `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await screen.findByText("What’s your name?")).toBeOnTheScreen();
});

it("explains a wrong code and clears the boxes", async () => {
  const code = await requestCode(/^I book appointments/, buildEmail());

  await enterText("Sign-in code", code === "000000" ? "000001" : "000000");

  expect(await screen.findByText(/^That code is wrong or has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Sign-in code")).toHaveDisplayValue("");
});

it("explains a failure of the phone's secure storage", async () => {
  const secureStorage = { ...AsyncStorage, setItem: () => Promise.reject(new Error("keystore unavailable")) };
  const adapters = { ...createFakeAdapters(), secureStorage };
  const code = await requestCode(/^I book appointments/, buildEmail(), { adapters });

  await enterText("Sign-in code", code);

  expect(await screen.findByText(/^Your phone couldn’t save the sign-in/)).toBeOnTheScreen();
});

it.each([
  [/^I run a business/, "Calendar"],
  [/^I book appointments/, "Appointments"],
])("gives an owner who chose %s the %s tab", async (roleLabel, expectedTab) => {
  const { owner } = await createSalon(server);

  await enterText("Sign-in code", await requestCode(roleLabel, owner.email));

  expect(await screen.findByRole("tab", { name: expectedTab })).toBeOnTheScreen();
});

it("refreshes a rejected session token without asking the user", async () => {
  const { owner } = await createSalon(server);

  await renderApp({ ...owner, session: { ...owner.session, token: "expired" } });

  expect(await screen.findByRole("tab", { name: "Calendar" })).toBeOnTheScreen();
});

it("returns to sign-in and clears stored data when the session has ended", async () => {
  const { owner } = await createSalon(server);
  await renderApp(owner);
  await pressControl("tab", "Business");
  await pressButton(/^Booking rules/);

  await owner.api.post("/auth/logout");
  // A request that was already running can discover the ended session first.
  const saveButton = screen.queryByRole("button", { name: "Save" });
  if (saveButton) fireEvent.press(saveButton);

  expect(await screen.findByText("How will you use Dayleaf?")).toBeOnTheScreen();
  await waitFor(async () => {
    const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(storedText).not.toMatch(/Willow|Ana|refreshToken/);
  });
});
