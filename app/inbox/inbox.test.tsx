import { screen } from "@testing-library/react-native";
import { updateBooking } from "@/dev/testing/change-booking";
import {
  createClientBooking,
  createEmployee,
  createSalon,
  createStaffBooking,
  createUser,
  joinSalon,
  readBody,
} from "@/dev/testing/fixtures";
import { findButton, pressButton, pressControl, renderApp, renderTab, server } from "@/dev/testing/render-app";

async function createNewClientBooking(salon, berlinTime = "2027-03-09 09:00", overrides?) {
  return createClientBooking(salon, await createUser(server), berlinTime, overrides);
}

describe("inbox", () => {
  async function renderInbox(user) {
    await renderTab(user, /^Inbox/);
  }

  it("explains an empty inbox", async () => {
    await renderInbox((await createSalon(server)).owner);

    expect(await screen.findByText("Nothing here yet")).toBeOnTheScreen();
  });

  it("opens the booking of an item", async () => {
    const salon = await createSalon(server);
    await createNewClientBooking(salon, "2027-03-09 09:00", { note: "Short at the sides" });
    await renderInbox(salon.owner);

    await pressButton("Unread, Booking created, Mia Kranz · Cut with Ana, Tomorrow, 9:00 AM, Now");

    expect(await screen.findByText(/Short at the sides/)).toBeOnTheScreen();
  });

  it("lowers the tab badge when an item is opened", async () => {
    const salon = await createSalon(server);
    await createNewClientBooking(salon, "2027-03-09 09:00");
    await createNewClientBooking(salon, "2027-03-09 11:00");
    await renderInbox(salon.owner);

    await pressButton(/^Unread.*11:00 AM/);

    expect(await screen.findByLabelText("Inbox, 1 unread", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it("marks all items read", async () => {
    const salon = await createSalon(server);
    await createNewClientBooking(salon, "2027-03-09 09:00");
    await createNewClientBooking(salon, "2027-03-09 11:00");
    await renderInbox(salon.owner);

    await pressButton("Mark all read");

    expect(await screen.findAllByLabelText(/^Booking created/)).toHaveLength(2);
  });

  it("says why a reassigned booking does not open", async () => {
    const salon = await createSalon(server);
    const employee = await createEmployee(salon);
    const booking = await createNewClientBooking(salon, "2027-03-09 09:00", { staffId: employee.staffId });
    await updateBooking(salon.owner, booking, { staffId: salon.owner.staffId });
    await renderInbox(employee);

    await pressButton(/Booking reassigned.*from Ben Adler to Ana Silva/);

    expect(await screen.findByText("A colleague has this booking now.")).toBeOnTheScreen();
  });

  it("switches to another business that has unread items", async () => {
    const [salon, otherSalon] = [await createSalon(server), await createSalon(server)];
    await createNewClientBooking(otherSalon, "2027-03-09 11:00", { staffId: await joinSalon(otherSalon, salon.owner) });
    await renderInbox(salon.owner);

    await pressButton("Switch");

    expect(await findButton(/^Unread.*11:00 AM/)).toBeOnTheScreen();
  });
});

describe("texts to send", () => {
  /** Books exactly 24 hours after `TEST_NOW`, so the reminder is due at once. */
  function createDueText(salon, name, staffId = salon.owner.staffId) {
    return createStaffBooking(salon, "2027-03-09 10:20", { client: { name, phone: "0151 23456789" }, staffId });
  }

  async function renderDueText(composerResult) {
    const salon = await createSalon(server);
    await createDueText(salon, "Iris Lund");
    const { smsComposer } = await renderApp(salon.owner);
    smsComposer.result = composerResult;
    await pressControl("tab", "Business");
    await pressButton("Texts to send, 1 client to remind");
    return { salon, smsComposer };
  }

  /** Waits until the row's button is enabled again, which is when sending has finished. */
  async function listRemainingTexts({ owner, business }) {
    await screen.findByRole("button", { name: "Text Iris Lund", busy: false });
    return (await readBody(owner.api.get(`/businesses/${business.id}/texts`))).items;
  }

  it("prefills the composer", async () => {
    const { smsComposer } = await renderDueText("sent");

    await pressButton("Text Iris Lund");

    expect(smsComposer.composedMessages).toEqual([
      {
        phone: "+4915123456789",
        message:
          "Hi Iris, a reminder from Willow Studio: Cut with Ana on Tue, Mar 9 at 10:20 AM. Can't make it? Call 030 23125000.",
      },
    ]);
  });

  it("removes the row once the text is sent", async () => {
    await renderDueText("sent");

    await pressButton("Text Iris Lund");

    expect(await screen.findByText("No texts to send")).toBeOnTheScreen();
  });

  it("keeps the row when the composer is cancelled", async () => {
    const { salon } = await renderDueText("cancelled");

    await pressButton("Text Iris Lund");

    expect(await listRemainingTexts(salon)).toMatchObject([{ clientName: "Iris Lund" }]);
  });

  it("shows an error when the phone fails to send", async () => {
    const { smsComposer } = await renderDueText("sent");
    smsComposer.composeMessage = () => Promise.reject(new Error("SMS sending failed"));

    await pressButton("Text Iris Lund");

    expect(await screen.findByText("Your phone couldn’t send the text. Please try again.")).toBeOnTheScreen();
  });

  it("removes the row when the phone reports no result and the user confirms", async () => {
    await renderDueText("unknown");

    await pressButton("Text Iris Lund");
    await pressButton("Yes, sent");

    expect(await screen.findByText("No texts to send")).toBeOnTheScreen();
  });

  it("keeps the row when the phone reports no result and the user did not send", async () => {
    const { salon } = await renderDueText("unknown");

    await pressButton("Text Iris Lund");
    await pressButton("Not yet");

    expect(await listRemainingTexts(salon)).toMatchObject([{ clientName: "Iris Lund" }]);
  });

  it("counts only a staff member's own texts on the Me tab", async () => {
    const salon = await createSalon(server);
    const employee = await createEmployee(salon);
    await createDueText(salon, "Iris Lund");
    await createDueText(salon, "Kai Mori", employee.staffId);
    await renderApp(employee);

    await pressControl("tab", "Me");

    expect(await findButton("Texts to send, 1 client to remind")).toBeOnTheScreen();
  });
});
