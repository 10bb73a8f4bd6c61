import { screen, waitFor } from "@testing-library/react-native";
import { createClientUser } from "@/dev/testing/create-client-user";
import {
  createBusiness,
  createClientBooking,
  createEmployee,
  createSalon,
  createStaffBooking,
  readBody,
} from "@/dev/testing/fixtures";
import { createTimeOff } from "@/dev/testing/hours-fixtures";
import { enterText, pressButton, pressControl, renderApp, server } from "@/dev/testing/render-app";

async function renderTimeStep(salon) {
  const client = await createClientUser(salon);
  await renderApp(client);
  await pressButton("Book at Willow Studio");
  await pressButton("Cut, 30 min, €25");
  return client;
}

async function renderConfirmStep() {
  const salon = await createSalon(server);
  const client = await renderTimeStep(salon);
  await pressButton("2:00 PM");
  return { salon, client };
}

it("says that a business without services has nothing to book", async () => {
  await renderApp(await createClientUser(await createBusiness(server)));

  await pressButton("Book at Willow Studio");

  expect(await screen.findByText("Nothing to book online yet")).toBeOnTheScreen();
});

describe("step 2", () => {
  it("opens on Any available if several people offer the service", async () => {
    const salon = await createSalon(server);
    await createEmployee(salon);

    await renderTimeStep(salon);

    expect(await screen.findByRole("radio", { name: "Any available" })).toBeChecked();
  });

  it("hides the staff choice if one person offers the service", async () => {
    await renderTimeStep(await createSalon(server));

    await screen.findByText("2:00 PM");
    expect(screen.queryByText("Any available")).toBeNull();
  });

  it("opens on a first free date that is weeks ahead", async () => {
    const salon = await createSalon(server);
    await createTimeOff(salon.owner, "2027-03-08 00:00", "2027-05-12 00:00");
    await renderTimeStep(salon);

    await pressButton("9:00 AM");

    expect(await screen.findByText("May 12, 2027")).toBeOnTheScreen();
  });

  it("says that no bookable date is free", async () => {
    const salon = await createSalon(server, { maxAdvanceDays: 30 });
    await createTimeOff(salon.owner, "2027-03-08 00:00", "2027-05-12 00:00");

    await renderTimeStep(salon);

    expect(await screen.findByText("No free times")).toBeOnTheScreen();
  });

  it("labels one person's day off as off, not closed", async () => {
    const salon = await createSalon(server);
    await createEmployee(salon);
    await createTimeOff(salon.owner, "2027-03-08 00:00", "2027-03-09 00:00");
    await renderTimeStep(salon);

    await pressControl("radio", "Ana Silva");

    expect(await screen.findByRole("radio", { name: "Monday, March 8, Off" })).toBeOnTheScreen();
  });

  it("marks the dates without slots in the next month's grid", async () => {
    await renderTimeStep(await createSalon(server));
    await pressButton("Choose a date");

    await pressButton("Next month");

    expect(await screen.findByRole("radio", { name: "Saturday, April 24, No free times" })).toBeOnTheScreen();
  });

  it("leads from a closed day to the next free date", async () => {
    await renderTimeStep(await createSalon(server));

    await pressControl("radio", "Saturday, March 13, Closed");
    await pressButton("Go to Mon, Mar 15");

    expect(screen.getByRole("radio", { name: "Monday, March 15" })).toBeChecked();
  });
});

describe("step 3", () => {
  it("explains that the service was archived meanwhile", async () => {
    const { salon } = await renderConfirmStep();
    await readBody(salon.owner.api.patch(`/services/${salon.service.id}`).send({ archived: true }));

    await pressButton("Confirm booking");

    expect(await screen.findByText("This service is no longer offered")).toBeOnTheScreen();
  });

  it("shows an incomplete phone number's error under its field", async () => {
    await renderConfirmStep();

    await enterText("Phone (optional)", "1");
    await pressButton("Confirm booking");

    expect(await screen.findByText("Enter a full phone number, with its area code")).toBeOnTheScreen();
  });

  it("saves the phone number to the profile", async () => {
    const { client } = await renderConfirmStep();

    await enterText("Phone (optional)", "0151 23456789");
    await pressButton("Confirm booking");

    await waitFor(async () => expect((await readBody(client.api.get("/me"))).user.phone).toBe("+4915123456789"));
  });

  it("keeps the note after the slot is taken", async () => {
    const { salon } = await renderConfirmStep();
    await enterText("Note (optional)", "Keep the length");
    await createStaffBooking(salon, "2027-03-08 14:00");

    await pressButton("Confirm booking");
    await pressButton("3:00 PM");

    expect(await screen.findByLabelText("Note (optional)")).toHaveDisplayValue("Keep the length");
  });

  it("asks a blocked client to contact the business", async () => {
    const { salon, client } = await renderConfirmStep();
    const { clientId } = await createClientBooking(salon, client, "2027-03-09 09:00");
    await readBody(salon.owner.api.patch(`/clients/${clientId}`).send({ blocked: true }));

    await pressButton("Confirm booking");

    expect(
      await screen.findByText("You can’t book online with Willow Studio. Please call or text them."),
    ).toBeOnTheScreen();
  });
});

it("promises only the reminder that is still ahead", async () => {
  await renderConfirmStep();

  await pressButton("Confirm booking");

  expect(await screen.findByText("We’ll remind you 2 hours before.")).toBeOnTheScreen();
});
