import { screen } from "@testing-library/react-native";
import {
  createEmployee,
  createSalon,
  createService,
  createStaffBooking,
  deleteAccount,
  readBody,
  type TestSalon,
} from "@/dev/testing/fixtures";
import { enableLiveUpdates, waitForLiveConnection } from "@/dev/testing/live-updates";
import {
  enterText,
  findButton,
  pressButton,
  pressControl,
  renderBusinessRow,
  renderTab,
  server,
} from "@/dev/testing/render-app";
import { createStaffMember } from "@/dev/testing/staff-fixtures";

function renderTeam(salon: TestSalon) {
  return renderBusinessRow(salon, /^Team/);
}

async function renderProfile(salon: TestSalon, name: RegExp) {
  const adapters = await renderTeam(salon);
  await pressButton(name);
  return adapters;
}

describe("Team", () => {
  it("shows today's load of each person", async () => {
    const salon = await createSalon(server);
    await createStaffBooking(salon, "2027-03-08 14:00");

    await renderTeam(salon);

    expect(await findButton("Ana Silva, Owner, 1 booking · 40 min of 8 h")).toBeOnTheScreen();
  });

  it("preselects an unused colour for a new employee", async () => {
    await renderTeam(await createSalon(server));

    await pressButton("Add employee");

    expect(await screen.findByRole("radio", { name: "Blue", checked: true })).toBeOnTheScreen();
  });

  it.each([
    ["Invite sent", "dev@example.com"],
    ["Not invited", ""],
  ])("labels a new employee %j if the email is %j", async (expectedLabel, email) => {
    await renderTeam(await createSalon(server));

    await pressButton("Add employee");
    await enterText("Name", "Dev Patel");
    await enterText("Email (optional)", email);
    await pressButton("Save");

    const name = `Dev Patel, ${expectedLabel}, No bookings · 8 h free`;
    expect(await findButton(name)).toBeOnTheScreen();
  });

  it("keeps the typed name when a new service is added to the form's suggestions", async () => {
    enableLiveUpdates();
    const salon = await createSalon(server);
    await renderTeam(salon);
    await pressButton("Add employee");
    await enterText("Name", "Dev Patel");
    await waitForLiveConnection();

    await createService(salon, { name: "Trim" });

    expect(await screen.findByRole("checkbox", { name: /^Trim/, checked: true })).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Dev Patel");
  });

  it("shows a duplicate email under its field and keeps the other input", async () => {
    const salon = await createSalon(server);
    await renderTeam(salon);

    await pressButton("Add employee");
    await enterText("Name", "Dev Patel");
    await enterText("Email (optional)", salon.owner.email);
    await pressButton("Save");

    expect(await screen.findByText("Someone on your team already has this email address")).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Dev Patel");
  });
});

describe("Staff profile", () => {
  it("sends the invite to a corrected address", async () => {
    const salon = await createSalon(server);
    await createStaffMember(salon, { email: "dev@exmaple.example" });
    await renderProfile(salon, /^Dev Patel/);

    await pressButton("Change email");
    await enterText("Email (optional)", "dev@example.com");
    await pressButton("Save");

    expect(await screen.findByText(/^The invite went to dev@example.com/)).toBeOnTheScreen();
  });

  it("hides a person from clients with the bookable switch", async () => {
    await renderProfile(await createSalon(server), /^Ana Silva/);

    await pressControl("switch", "Bookable");
    await pressButton("Back");

    expect(await findButton(/^Ana Silva, Owner, Not bookable/)).toBeOnTheScreen();
  });

  it("warns once a person offers no service", async () => {
    await renderProfile(await createSalon(server), /^Ana Silva/);

    await pressButton("Services offered, Cut");
    await pressControl("checkbox", /^Cut/);
    await pressButton("Save");

    expect(await screen.findByText("None, so clients can’t book yet")).toBeOnTheScreen();
  });

  it("explains why a file that is no image is rejected", async () => {
    const { photoPicker } = await renderProfile(await createSalon(server), /^Ana Silva/);
    photoPicker.photo = new ArrayBuffer(16);

    await pressButton("Add photo");

    expect(await screen.findByText(/^That file isn’t a photo we can use/)).toBeOnTheScreen();
  });

  it("does not offer to remove the owner", async () => {
    await renderProfile(await createSalon(server), /^Ana Silva/);

    await screen.findByRole("switch", { name: "Bookable" });

    expect(screen.queryByRole("button", { name: "Remove from team" })).not.toBeOnTheScreen();
  });

  it("does not offer to edit a person who deleted their account", async () => {
    const salon = await createSalon(server);
    const employee = await createEmployee(salon);
    await createStaffBooking(salon, "2027-03-09 09:00", { staffId: employee.staffId });
    await deleteAccount(employee);
    await renderProfile(salon, /Account deleted/);

    await findButton("Remove from team");

    expect(screen.queryByRole("button", { name: /^(Edit|Add photo)$/ })).not.toBeOnTheScreen();
  });

  it("offers the removal once the last booking is cancelled", async () => {
    const salon = await createSalon(server);
    const { staffId } = await createEmployee(salon);
    await createStaffBooking(salon, "2027-03-09 09:00", { staffId });
    await renderProfile(salon, /^Ben Adler/);
    await screen.findByText("1 upcoming booking");

    await pressButton("Remove from team");
    await pressButton(/Free: Ana$/);
    await pressButton("Cancel booking");
    await pressButton("Cancel 1 booking");

    expect(await findButton("Finish removing")).toBeOnTheScreen();
  });
});

describe("Reassign bookings", () => {
  it("lists the phone-only client after all bookings are cancelled", async () => {
    const salon = await createSalon(server);
    await createStaffBooking(salon, "2027-03-09 09:00", { client: { name: "Tess Moran", phone: "030 23125002" } });
    await createStaffBooking(salon, "2027-03-09 10:00");
    await renderProfile(salon, /^Ana Silva/);
    await pressButton(/2 upcoming bookings$/);

    await pressButton("Cancel all");
    await pressButton("Cancel 2 bookings");

    expect(await findButton("Call Tess Moran")).toBeOnTheScreen();
  });
});

describe("Me", () => {
  async function renderMeTab() {
    await renderTab(await createEmployee(await createSalon(server)), "Me");
  }

  it("saves a staff member's own phone number", async () => {
    await renderMeTab();

    await pressButton(/^Contact details/);
    await enterText("Phone (optional)", "03023125001");
    await pressButton("Save");

    expect(await findButton("Contact details, 030 23125001")).toBeOnTheScreen();
  });

  it("is replaced by the client tabs when the owner removes the staff member", async () => {
    enableLiveUpdates();
    const salon = await createSalon(server);
    const employee = await createEmployee(salon);
    await renderTab(employee, "Me");
    await pressButton(/^Contact details/);
    await waitForLiveConnection();

    await readBody(salon.owner.api.delete(`/staff/${employee.staffId}`));

    expect(await screen.findByRole("tab", { name: "Appointments" })).toBeOnTheScreen();
  });

  it("removes a photo that the staff member added", async () => {
    await renderMeTab();

    await pressButton("Add photo");
    await pressButton("Change photo");
    await pressButton("Remove photo");

    expect(await findButton("Add photo")).toBeOnTheScreen();
  });
});
