import { screen, waitFor } from "@testing-library/react-native";
import { createClientBooking, createSalon, createStaffBooking, createUser } from "@/dev/testing/fixtures";
import { readStorageText } from "@/dev/testing/read-storage-text";
import { findButton, pressButton, renderTab, server } from "@/dev/testing/render-app";

const PHONE = "+4915123456789";

/** Uses the client workspace, in which the screen must still cover the user's businesses. */
async function renderDeleteAccount(user) {
  const adapters = await renderTab(user, "Settings", { workspace: { type: "client" } });
  await pressButton("Delete account");
  await screen.findByText("Before you go");
  return adapters;
}

it("keeps the account if the final confirmation is declined", async () => {
  const user = await createUser(server);
  await renderDeleteAccount(user);

  await pressButton("Delete my account");
  await pressButton("Keep my account");

  await waitFor(async () => expect((await user.api.get("/me")).status).toBe(200));
});

it("clears the stored session, account and appointments", async () => {
  const user = await createUser(server);
  await createClientBooking(await createSalon(server), user, "2027-03-09 09:00");
  await renderDeleteAccount(user);
  await waitFor(async () => expect(await readStorageText()).toContain("Willow Studio"));

  await pressButton("Delete my account");
  await pressButton("Delete for good");

  const storedDataPattern = new RegExp(`Willow Studio|${user.name}|${user.email}|${user.session.token}`);
  await waitFor(async () => expect(await readStorageText()).not.toMatch(storedDataPattern));
});

it("exports an owner's client list", async () => {
  const salon = await createSalon(server);
  await createStaffBooking(salon, "2027-03-09 09:00", { client: { name: "Tess Moran" } });
  const { share } = await renderDeleteAccount(salon.owner);

  await pressButton(/^Export your records first/);
  await pressButton(/^Client list/);

  await waitFor(() => expect(share.sharedFiles).toMatchObject([{ content: expect.stringContaining("Tess Moran") }]));
});

it("prefills a cancellation text for a client without an email", async () => {
  const salon = await createSalon(server);
  await createStaffBooking(salon, "2027-03-09 09:00", { client: { name: "Tess Moran", phone: PHONE } });
  const { smsComposer } = await renderDeleteAccount(salon.owner);

  await pressButton("Text Tess Moran");

  await screen.findByText("Text sent");
  expect(smsComposer.composedMessages).toEqual([
    {
      phone: PHONE,
      message:
        "Hi Tess, this is Willow Studio. We’re sorry, but we have to cancel your appointment on Tue, Mar 9 at 9:00 AM.",
    },
  ]);
});

it("shows the fourth phone-only client on request", async () => {
  const salon = await createSalon(server);
  for (const [index, name] of ["Iris", "Kai", "Rui", "Tess"].entries()) {
    await createStaffBooking(salon, `2027-03-09 ${10 + index}:00`, { client: { name, phone: PHONE } });
  }
  await renderDeleteAccount(salon.owner);

  await pressButton("Show 1 more");

  expect(await findButton("Call Tess")).toBeOnTheScreen();
});
