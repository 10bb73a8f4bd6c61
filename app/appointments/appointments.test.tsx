import { screen } from "@testing-library/react-native";
import { openSettings, openURL } from "expo-linking";
import { Platform } from "react-native";
import { moveBooking } from "@/dev/testing/change-booking";
import { createClientUser } from "@/dev/testing/create-client-user";
import { createClientBooking, createSalon, createUser, readBody } from "@/dev/testing/fixtures";
import { enterText, findButton, pressButton, pressControl, renderApp, server } from "@/dev/testing/render-app";

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  openSettings: jest.fn(),
  openURL: jest.fn(async () => true),
}));

async function renderAppointment(berlinTime) {
  const salon = await createSalon(server, { address: "Lindenstraße 14" });
  const client = await createUser(server);
  const booking = await createClientBooking(salon, client, berlinTime);
  const adapters = await renderApp(client);
  await pressButton("View details");
  return { salon, booking, adapters };
}

it("leads from the empty Home to business setup", async () => {
  await renderApp(await createUser(server));

  await pressButton("Run a business? Set it up");

  expect(await findButton(/^Time zone/)).toBeOnTheScreen();
});

it("leads from the empty Appointments tab to the services of the only saved business", async () => {
  await renderApp(await createClientUser(await createSalon(server)));
  await findButton("Book at Willow Studio");
  await pressControl("tab", "Appointments");

  await pressButton("Book an appointment");

  expect(await findButton("Cut, 30 min, €25")).toBeOnTheScreen();
});

describe("adding a business", () => {
  it("opens step 1 for a code typed in lower case", async () => {
    const { business } = await createSalon(server);
    await renderApp(await createUser(server));

    await pressButton("Add business");
    await enterText("Booking code", business.bookingCode.toLowerCase());

    expect(await findButton("Cut, 30 min, €25")).toBeOnTheScreen();
  });

  it("says that no business has an unknown code", async () => {
    await renderApp(await createUser(server));

    await pressButton("Add business");
    await enterText("Booking code", "ZZZ999");

    expect(await screen.findByText("No business has this code. Check it and try again.")).toBeOnTheScreen();
  });

  it("opens step 1 for a scanned booking link", async () => {
    const { business } = await createSalon(server);
    await renderApp(await createUser(server));

    await pressButton("Scan a QR code");
    await enterText("QR code content", business.bookingUrl);

    expect(await findButton("Cut, 30 min, €25")).toBeOnTheScreen();
  });

  it("says that another QR code is not a booking code", async () => {
    await renderApp(await createUser(server));

    await pressButton("Scan a QR code");
    await enterText("QR code content", "https://cafe.example/menu");

    expect(await screen.findByText("That isn’t a Dayleaf code.")).toBeOnTheScreen();
  });

  it("opens the phone's settings if camera access is denied", async () => {
    const { qrScanner } = await renderApp(await createUser(server));
    qrScanner.isPermissionGranted = false;

    await pressButton("Scan a QR code");
    await pressButton("Open Settings");

    expect(openSettings).toHaveBeenCalled();
  });
});

it("removes a saved business after confirmation", async () => {
  await renderApp(await createClientUser(await createSalon(server)));

  await pressButton("About Willow Studio");
  await pressButton("Remove from your places");
  await pressButton("Remove");

  expect(await screen.findByText("Add your first place")).toBeOnTheScreen();
});

describe("an appointment", () => {
  it("is listed under Past once it is cancelled", async () => {
    await renderAppointment("2027-03-09 09:00");

    await pressButton("Cancel");
    await pressButton("Cancel appointment");
    await screen.findByText("This appointment was cancelled.");
    await pressButton("Back");
    await pressControl("tab", "Appointments");
    await pressControl("radio", "Past");

    expect(await findButton("Cut, Tue, Mar 9 at 9:00 AM, Willow Studio, Cancelled")).toBeOnTheScreen();
  });

  it("opens step 2 with Book again", async () => {
    await renderAppointment("2027-03-09 09:00");
    await pressButton("Cancel");
    await pressButton("Cancel appointment");

    await pressButton("Book again");

    expect(await screen.findByText("Cut · 30 min · €25")).toBeOnTheScreen();
  });

  it("prefills a text to the business inside the cutoff", async () => {
    const { adapters } = await renderAppointment("2027-03-08 11:00");

    await pressButton("Text");

    expect(adapters.smsComposer.composedMessages).toEqual([
      { phone: "+493023125000", message: "Hi, this is Mia Kranz, about my appointment on Mon, Mar 8 at 11:00 AM. " },
    ]);
  });

  it("opens its address in the phone's maps app", async () => {
    await renderAppointment("2027-03-09 09:00");

    await pressButton("Directions to Willow Studio, Lindenstraße 14");

    expect(openURL).toHaveBeenCalledWith(
      Platform.select({ ios: "maps://?q=Lindenstra%C3%9Fe%2014", android: "geo:0,0?q=Lindenstra%C3%9Fe%2014" }),
    );
  });

  it("is added to the phone's calendar", async () => {
    const { adapters } = await renderAppointment("2027-03-09 09:00");
    adapters.deviceCalendar.result = "saved";

    await pressButton("Add to calendar");

    await screen.findByText("Added to your calendar.");
    expect(adapters.deviceCalendar.addedEvents).toMatchObject([
      {
        title: "Cut at Willow Studio",
        location: "Lindenstraße 14",
        notes: "With Ana Silva. Phone: +49 30 23125000",
        startAt: "2027-03-09T08:00:00.000Z",
        endAt: "2027-03-09T08:30:00.000Z",
      },
    ]);
  });

  it("can be rescheduled after its service is archived", async () => {
    const { salon } = await renderAppointment("2027-03-09 09:00");
    await readBody(salon.owner.api.patch(`/services/${salon.service.id}`).send({ archived: true }));

    await pressButton("Reschedule");
    await pressButton("9:15 AM");
    await pressButton("Confirm new time");

    await screen.findByText("Your new time is set");
    expect(screen.getByText("Tuesday, 9:15 – 9:45 AM")).toBeOnTheScreen();
  });

  it("prompts a reload if the business moved it during rescheduling", async () => {
    const { salon, booking } = await renderAppointment("2027-03-09 09:00");
    await pressButton("Reschedule");
    await pressButton("11:00 AM");
    await moveBooking(salon.owner, booking, "2027-03-10 14:00");

    await pressButton("Confirm new time");
    await pressButton("Reload");

    expect(await screen.findByText("Wednesday, 2:00 – 2:30 PM")).toBeOnTheScreen();
  });

  it("is not cancelled if the business moved it meanwhile", async () => {
    const { salon, booking } = await renderAppointment("2027-03-09 09:00");
    await pressButton("Cancel");
    await moveBooking(salon.owner, booking, "2027-03-10 14:00");

    await pressButton("Cancel appointment");

    expect(await screen.findByText("This appointment was just changed")).toBeOnTheScreen();
  });
});
