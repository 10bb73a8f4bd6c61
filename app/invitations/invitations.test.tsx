import { screen } from "@testing-library/react-native";
import { createBusiness, createUser } from "@/dev/testing/fixtures";
import { pressButton, renderApp, server } from "@/dev/testing/render-app";
import { createStaffMember } from "@/dev/testing/staff-fixtures";

async function renderInvitee() {
  const testBusiness = await createBusiness(server);
  const invitee = await createUser(server);
  await createStaffMember(testBusiness, { email: invitee.email });
  await renderApp(invitee, { workspace: { type: "client" } });
}

it("opens by itself and names the inviter", async () => {
  await renderInvitee();

  expect(await screen.findByText("Ana Silva invited you to join")).toBeOnTheScreen();
});

it("switches a client to the staff tabs on acceptance", async () => {
  await renderInvitee();

  await pressButton("Accept invite from Willow Studio");

  expect(await screen.findByRole("tab", { name: "Me" })).toBeOnTheScreen();
});

it("returns to the client tabs when the only invite is declined", async () => {
  await renderInvitee();

  await pressButton("Decline invite from Willow Studio");
  await pressButton("Decline invite");

  expect(await screen.findByRole("tab", { name: "Appointments" })).toBeOnTheScreen();
});
