import {
  createClientBooking,
  createSalon,
  createStaffBooking,
  createUser,
  buildBusinessInput,
  readBody,
} from "@/dev/testing/fixtures";
import { addVirtualAuthenticator } from "./support/add-virtual-authenticator";
import { getButton, getTextbox } from "./support/locators";
import { openTab } from "./support/navigation";
import { openApp } from "./support/open-app";
import { signInWithCode } from "./support/sign-in-with-code";
import { expect, test } from "./support/test";

async function signOut(page) {
  await getButton(page, /^Sign out, /).tap();
  await getButton(page, "Sign out of this phone").tap();
}

function readStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test("a passkey added after an email sign-in signs in without an address", async ({ page, server }) => {
  const user = await createUser(server, { name: "Mia Kranz" });
  await addVirtualAuthenticator(page);
  await page.goto("/");
  await getButton(page, /^I book appointments/).tap();
  await signInWithCode(page, server, user.email);
  await getButton(page, "Add a passkey").tap();
  await getButton(page, "Add a passkey").waitFor({ state: "hidden" });
  await openTab(page, "Settings");
  await signOut(page);

  await getButton(page, "Sign in with a passkey").tap();

  await expect(page.getByRole("heading", { name: "Hello, Mia" })).toBeVisible();
});

test("a phone without a passkey falls back to the email code", async ({ page }) => {
  await addVirtualAuthenticator(page);
  await page.goto("/");

  await getButton(page, "Sign in with a passkey").tap();

  await expect(getTextbox(page, "Email")).toBeVisible();
});

test("an owner switches from Settings to her own appointments", async ({ page, server }) => {
  const { owner } = await createSalon(server);
  await createClientBooking(await createSalon(server, { name: "Harbour Dental" }), owner, "2027-03-09 10:00");
  await openApp(page, owner);
  await openTab(page, "Business");
  await getButton(page, "Settings").tap();

  await page.getByRole("radio", { name: /^My appointments/ }).tap();

  await expect(page.getByRole("heading", { name: "Hello, Ana" })).toBeVisible();
  await expect(page.getByText("Harbour Dental").first()).toBeVisible();
});

test("an owner switches from the Business tab to the Home of her second business", async ({ page, server }) => {
  const { owner } = await createSalon(server);
  await readBody(owner.api.post("/businesses").send(buildBusinessInput({ name: "Willow Spa" })));
  await openApp(page, owner);
  await openTab(page, "Business");
  await getButton(page, "Switch view").tap();

  await page.getByRole("radio", { name: "Willow Spa, Owner" }).tap();

  await expect(page.getByRole("heading", { name: "Willow Spa" })).toBeVisible();
  await expect(page.getByRole("tab", { name: "Home", selected: true })).toBeVisible();
});

test("signing out removes the account, the tokens and the cached calendar from storage", async ({ page, server }) => {
  const salon = await createSalon(server);
  const { email, session } = salon.owner;
  await createStaffBooking(salon, "2027-03-08 15:00", { client: { name: "Tom Reyes" } });
  await openApp(page, salon.owner);
  await expect.poll(() => readStorage(page)).toContain("Tom Reyes");
  await openTab(page, "Business");
  await getButton(page, "Settings").tap();

  await signOut(page);

  const privateData = new RegExp(["Tom Reyes", "Willow Studio", email, session.token, session.refreshToken].join("|"));
  await expect.poll(() => readStorage(page)).not.toMatch(privateData);
});

test("signing out everywhere returns another open phone to the welcome screen", async ({ page, server }) => {
  const user = await createUser(server);
  const otherSession = await createUser(server, { email: user.email });
  await openApp(page, user);
  await page.getByText("Add your first place").waitFor();

  await readBody(otherSession.api.post("/auth/logout/all"));

  await expect(page.getByText("How will you use Dayleaf?")).toBeVisible();
});

test("a code that failed to reach the server signs in without being typed again", async ({ page, server }) => {
  const { email } = await createUser(server);
  await page.goto("/");
  await getButton(page, /^I book appointments/).tap();
  await page.route("**/auth/code/verify", (route) => route.abort(), { times: 1 });
  await signInWithCode(page, server, email);

  await getButton(page, "Sign in").tap();

  await expect(page.getByRole("tab", { name: "Appointments" })).toBeVisible();
});
