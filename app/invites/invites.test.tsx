import { screen } from "@testing-library/react-native";
import { createBusiness, createEmployee, createSalon, createUser, readBody } from "@/dev/testing/fixtures";
import { enableLiveUpdates, waitForLiveConnection } from "@/dev/testing/live-updates";
import { pressButton, renderApp, server } from "@/dev/testing/render-app";
import { createStaffMember } from "@/dev/testing/staff-fixtures";

async function renderInvitee() {
  const testBusiness = await createBusiness(server);
  const invitee = await createUser(server);
  await createStaffMember(testBusiness, { email: invitee.email });
  await renderApp(invitee, { workspace: { type: "client" } });
}

it("shows a pending invite at launch", async () => {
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

it("tells a staff member that they were removed from the team", async () => {
  const salon = await createSalon(server);
  const employee = await createEmployee(salon);
  enableLiveUpdates();
  await renderApp(employee);
  await waitForLiveConnection();

  await readBody(salon.owner.api.delete(`/staff/${employee.staffId}`));

  expect(await screen.findByText("You’re no longer on the team at Willow Studio.")).toBeOnTheScreen();
});
