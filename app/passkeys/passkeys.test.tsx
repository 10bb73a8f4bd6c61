import { screen, waitFor } from "@testing-library/react-native";
import { createFakeAdapters } from "@/dev/fake-adapters/create-fake-adapters";
import { unsupportedPasskeys } from "@/dev/fake-adapters/unsupported-passkeys";
import { createUser, readBody } from "@/dev/testing/fixtures";
import { buildPasskeysAdapter, createPasskey } from "@/dev/testing/passkey-fixtures";
import { enterText, findButton, pressButton, pressControl, renderApp, server } from "@/dev/testing/render-app";
import { requestSignInCode } from "@/dev/testing/request-sign-in-code";

function renderWithPasskeys(passkeys, user?) {
  return renderApp(user, { adapters: { ...createFakeAdapters(), passkeys } });
}

function buildFailingAdapter(status) {
  const failPrompt = async () => ({ status });
  return { isSupported: () => true, createCredential: failPrompt, getCredential: failPrompt };
}

async function renderPasskeysScreen(passkeys, user) {
  await renderWithPasskeys(passkeys, user);
  await pressControl("tab", "Settings");
  await pressButton(/^Passkeys/);
}

describe("signing in with a passkey", () => {
  it.each([
    ["cancelled", buildFailingAdapter("cancelled")],
    ["unsupported", unsupportedPasskeys],
  ])("falls back to the email code if the prompt is %s", async (_description, passkeys) => {
    await renderWithPasskeys(passkeys);

    await pressButton("Sign in with a passkey");

    expect(await screen.findByText(/We’ll email you a code to sign in instead/)).toBeOnTheScreen();
  });

  it("explains a removed passkey", async () => {
    const user = await createUser(server);
    const { passkey, authenticator } = await createPasskey(user);
    await readBody(user.api.delete(`/me/passkeys/${passkey.id}`));
    await renderWithPasskeys(buildPasskeysAdapter(authenticator));

    await pressButton("Sign in with a passkey");

    expect(await screen.findByText(/^That passkey didn’t work/)).toBeOnTheScreen();
  });

  it("ignores a role that was chosen before going back", async () => {
    const { authenticator } = await createPasskey(await createUser(server));
    await renderWithPasskeys(buildPasskeysAdapter(authenticator));
    await pressButton(/^I run a business/);
    await pressButton("Back");

    await pressButton("Sign in with a passkey");

    expect(await screen.findByText("Add your first place")).toBeOnTheScreen();
    expect(screen.queryByText("Set up your business")).toBeNull();
  });
});

it("removes the offer from Home when it is dismissed", async () => {
  await renderWithPasskeys(buildPasskeysAdapter());
  const { email } = await createUser(server);
  await enterText("Sign-in code", await requestSignInCode(/^I book appointments/, email));

  await pressButton("Not now, skip the passkey");

  await waitFor(() => expect(screen.queryByText("Sign in faster next time")).toBeNull());
});

describe("the passkey list", () => {
  it("shows an added passkey", async () => {
    await renderPasskeysScreen(buildPasskeysAdapter(), await createUser(server));

    await pressButton("Add a passkey");

    expect(await findButton("Remove Apple Passwords, added Mar 8, 2027")).toBeOnTheScreen();
  });

  it("says that the phone already has a passkey", async () => {
    await renderPasskeysScreen(buildFailingAdapter("duplicate"), await createUser(server));

    await pressButton("Add a passkey");

    expect(await screen.findByText("This phone already has a passkey for your account.")).toBeOnTheScreen();
  });

  it("shows the empty state after the last passkey is removed", async () => {
    const user = await createUser(server);
    await createPasskey(user);
    await renderPasskeysScreen(buildPasskeysAdapter(), user);

    await pressButton(/^Remove Apple Passwords/);
    await pressButton("Remove passkey");

    expect(await screen.findByRole("heading", { name: "Sign in without a code" })).toBeOnTheScreen();
  });
});
