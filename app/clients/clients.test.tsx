import { screen } from "@testing-library/react-native";
import type { FakeAdapters } from "@/dev/fake-adapters/create-fake-adapters";
import { createClient, createPastVisit } from "@/dev/testing/client-fixtures";
import {
  createClientBooking,
  createEmployee,
  createSalon,
  createStaffBooking,
  createUser,
  type TestUser,
} from "@/dev/testing/fixtures";
import { enterText, findButton, pressButton, pressControl, renderTab, server } from "@/dev/testing/render-app";
import { removeStaffMember } from "@/dev/testing/staff-fixtures";

function renderClients(user: TestUser): Promise<FakeAdapters> {
  return renderTab(user, "Clients");
}

/** Opens the profile of Mia Kranz. */
async function renderProfile(user: TestUser): Promise<FakeAdapters> {
  const adapters = await renderClients(user);
  await pressButton(/^Mia Kranz/);
  return adapters;
}

describe("the client list", () => {
  it("shows a client's next visit and no-shows", async () => {
    const salon = await createSalon(server);
    const { id: clientId } = await createClient(salon);
    await createPastVisit(salon, "2027-03-01 10:00", { clientId, status: "no_show" });
    await createStaffBooking(salon, "2027-03-12 16:00", { clientId });

    await renderClients(salon.owner);

    expect(await findButton("Mia Kranz, Next: Fri, 4:00 PM, 1 no-show")).toBeOnTheScreen();
  });

  it("groups clients by their last visit under Recent", async () => {
    const salon = await createSalon(server);
    await createPastVisit(salon, "2027-03-05 10:00", { client: { name: "Mia Kranz" } });
    await renderClients(salon.owner);

    await pressControl("radio", "Recent");

    expect(await screen.findByRole("heading", { name: "Past 7 days" })).toBeOnTheScreen();
  });

  it("starts a new client from a search without a match", async () => {
    const salon = await createSalon(server);
    await createClient(salon);
    await renderClients(salon.owner);

    await enterText("Search clients", "tom reyes");
    await pressButton("Add as new client");

    expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Tom Reyes");
  });

  it("shares an export with its byte order mark", async () => {
    const salon = await createSalon(server);
    await createClient(salon);
    const { share } = await renderClients(salon.owner);

    await pressButton("Export");
    await pressButton(/^All bookings/);

    await screen.findByText("dayleaf-bookings-2027-03-08.csv");
    expect(share.sharedFiles[0].content).toMatch(/^\uFEFFDate,Start,End,/);
  });
});

describe("the client form", () => {
  it("reports an invalid phone number while another field is invalid too", async () => {
    await renderClients((await createSalon(server)).owner);
    await pressButton("Add client");

    await enterText("Phone (optional)", "12");
    await pressButton("Save");

    expect(await screen.findByText("Enter a full phone number, with its area code")).toBeOnTheScreen();
  });

  it("saves a client after warning about a likely duplicate", async () => {
    const salon = await createSalon(server);
    await createClient(salon, { phone: "030 23125042" });
    await renderClients(salon.owner);
    await pressButton("New client");

    await enterText("Name", "Leo Kranz");
    await enterText("Phone (optional)", "+49 30 23125042");
    await screen.findByText(/^Already a client\?/);
    await pressButton("Save");
    await pressButton("Add anyway");

    expect(await screen.findByRole("heading", { name: "Leo Kranz" })).toBeOnTheScreen();
  });

  it("fills in the chosen number of a picked contact", async () => {
    const { contactPicker } = await renderClients((await createSalon(server)).owner);
    contactPicker.result = { name: "Tom Reyes", phones: ["+493023125001", "+493023125002"], emails: [] };
    await pressButton("New client");

    await pressButton("Choose from contacts");
    await pressControl("radio", "030 23125002");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Tom Reyes");
    expect(screen.getByLabelText("Phone (optional)")).toHaveDisplayValue("030 23125002");
  });

  it("explains a denied contacts permission", async () => {
    const { contactPicker } = await renderClients((await createSalon(server)).owner);
    contactPicker.result = "denied";
    await pressButton("New client");

    await pressButton("Choose from contacts");

    expect(await screen.findByText(/^Contacts access is off/)).toBeOnTheScreen();
  });

  it("keeps a note that a colleague saved while the name was being edited", async () => {
    const salon = await createSalon(server);
    const client = await createClient(salon);
    await renderProfile(salon.owner);
    await pressButton("Edit");
    await salon.owner.api.patch(`/clients/${client.id}`).send({ note: "Sensitive scalp" });

    await enterText("Name", "Mia Adler");
    await pressButton("Save");

    await screen.findByRole("heading", { name: "Mia Adler" });
    expect(screen.getByText("Sensitive scalp")).toBeOnTheScreen();
  });
});

describe("the client profile", () => {
  it("names a former employee on a visit, although the owner now works alone", async () => {
    const salon = await createSalon(server);
    const { staffId } = await createEmployee(salon);
    await createPastVisit(salon, "2027-03-01 10:00", { staffId, client: { name: "Mia Kranz" } });
    await removeStaffMember(salon, staffId);

    await renderProfile(salon.owner);

    expect(await screen.findByText("€25 · Ben")).toBeOnTheScreen();
  });

  it("shows a staff member only what was spent with them", async () => {
    const salon = await createSalon(server);
    const employee = await createEmployee(salon);
    const { id: clientId } = await createClient(salon);
    await createPastVisit(salon, "2027-03-01 10:00", { clientId });
    await createPastVisit(salon, "2027-03-02 10:00", { clientId, staffId: employee.staffId, priceMinor: 4000 });

    await renderProfile(employee);

    expect(await screen.findByLabelText("Spent: €40")).toBeOnTheScreen();
  });

  it("hides the owner's actions from a staff member", async () => {
    const salon = await createSalon(server);
    const employee = await createEmployee(salon);
    await createClient(salon);

    await renderProfile(employee);
    await findButton("Edit");

    expect(screen.queryByRole("button", { name: "More actions" })).not.toBeOnTheScreen();
  });

  it("opens the SMS composer with the client's number", async () => {
    const salon = await createSalon(server);
    await createClient(salon, { phone: "030 23125042" });
    const { smsComposer } = await renderProfile(salon.owner);

    await pressButton("Text");

    expect(smsComposer.composedMessages).toEqual([{ phone: "+493023125042", message: "" }]);
  });

  it("texts the booking link to a client without an account", async () => {
    const salon = await createSalon(server);
    await createClient(salon, { phone: "030 23125042" });
    const { smsComposer } = await renderProfile(salon.owner);

    await pressButton(/^Invite to book online/);

    expect(smsComposer.composedMessages).toMatchObject([
      { message: `Hi Mia, you can now book with Willow Studio online, any time: ${salon.business.bookingUrl}` },
    ]);
  });

  it("marks a client whom the owner blocks", async () => {
    const salon = await createSalon(server);
    await createClient(salon);
    await renderProfile(salon.owner);

    await pressButton("More actions");
    await pressButton(/^Block online booking/);
    await pressButton("Block");

    expect(await screen.findByText(/^Blocked from booking online/)).toBeOnTheScreen();
  });

  it("erases a client who has an upcoming booking", async () => {
    const salon = await createSalon(server);
    await createStaffBooking(salon, "2027-03-10 10:00", { client: { name: "Mia Kranz" } });
    await renderProfile(salon.owner);

    await pressButton("More actions");
    await pressButton(/^Erase client/);
    await pressButton("Erase");

    expect(await screen.findByRole("heading", { name: "No clients yet" })).toBeOnTheScreen();
  });

  it("explains why two clients with accounts cannot be merged", async () => {
    const salon = await createSalon(server);
    await createClientBooking(salon, await createUser(server, { name: "Mia Kranz" }), "2027-03-09 10:00");
    await createClientBooking(salon, await createUser(server, { name: "Tom Reyes" }), "2027-03-10 10:00");
    await renderProfile(salon.owner);

    await pressButton("More actions");
    await pressButton(/^Merge with a duplicate/);
    await pressButton(/^Tom Reyes/);

    expect(await screen.findByText(/^These two can’t be merged/)).toBeOnTheScreen();
  });
});
