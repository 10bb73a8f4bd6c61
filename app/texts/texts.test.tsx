import { screen } from "@testing-library/react-native";
import { createEmployee, createSalon, createStaffBooking, readBody } from "@/dev/testing/fixtures";
import { findButton, pressButton, pressControl, renderApp, server } from "@/dev/testing/render-app";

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

it("removes the row of a client who was reminded another way", async () => {
  await renderDueText("cancelled");

  await pressButton(/^Iris Lund/);
  await pressButton(/^Already reminded/);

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
