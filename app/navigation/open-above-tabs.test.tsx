import { act, screen } from "@testing-library/react-native";
import { addEventListener } from "expo-linking";
import { createBusiness, createSalon } from "@/dev/testing/fixtures";
import {
  enterText,
  findButton,
  pressButton,
  pressControl,
  renderBusinessRow,
  renderTab,
  server,
} from "@/dev/testing/render-app";

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  addEventListener: jest.fn(() => ({ remove: () => {} })),
}));

async function renderClientForm() {
  await renderTab((await createBusiness(server)).owner, "Clients");
  await pressButton("New client");
}

async function openBookingLink() {
  const { business } = await createSalon(server);
  const [, handleUrl] = jest.mocked(addEventListener).mock.lastCall;
  act(() => handleUrl({ url: business.bookingUrl }));
}

it("returns from a link to the tab under the modal screen that was open", async () => {
  await renderClientForm();
  await openBookingLink();
  await findButton("Cut, 30 min, €25");

  await pressButton("Close");

  expect(await screen.findByRole("tab", { name: "Clients" })).toBeSelected();
});

it("opens a link only after the changes of an open form are discarded", async () => {
  await renderClientForm();
  await enterText("Name", "Mia Kranz");
  await openBookingLink();

  await pressButton("Discard");

  expect(await findButton("Cut, 30 min, €25")).toBeOnTheScreen();
});

it("asks about the changes of a form that another screen covers", async () => {
  await renderBusinessRow(await createBusiness(server), /^Your hours/);
  await pressControl("switch", "Works on Monday");
  await pressButton(/^No time off planned/);
  await openBookingLink();

  await pressButton("Discard");

  expect(await findButton("Cut, 30 min, €25")).toBeOnTheScreen();
});
