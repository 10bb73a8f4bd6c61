import { screen, waitFor } from "@testing-library/react-native";
import { Axios } from "axios";
import { createBusiness } from "@/dev/testing/fixtures";
import { enterText, findButton, pressButton, renderTab, server } from "@/dev/testing/render-app";

/** Each POST request of the app waits until its function in this list is called. */
const resumeCallbacks: (() => void)[] = [];

const sendRequest = Axios.prototype.request;
jest.spyOn(Axios.prototype, "request").mockImplementation(async function (request) {
  const isAppPost = request.method === "POST" && request.url.startsWith("/businesses/");
  if (isAppPost) await new Promise((resolve) => resumeCallbacks.push(resolve));
  return sendRequest.call(this, request);
});

async function closeFormWhileSaving() {
  await pressButton("Save");
  await waitFor(() => expect(resumeCallbacks).toHaveLength(1));
  await screen.findByRole("button", { name: "Save", busy: true });
  await pressButton("Close");
  resumeCallbacks.pop()();
}

it("stays on the service list if the form was closed while it was saving", async () => {
  await renderTab((await createBusiness(server)).owner, "Business");
  await pressButton(/^Services/);
  await pressButton("New service");
  await enterText("Name", "Beard trim");
  await enterText("Price", "20");

  await closeFormWhileSaving();

  expect(await findButton("Beard trim, 30 min, €20")).toBeOnTheScreen();
});

it("stays on the client list if the form was closed while it was saving", async () => {
  await renderTab((await createBusiness(server)).owner, "Clients");
  await pressButton("New client");
  await enterText("Name", "Mia Kranz");

  await closeFormWhileSaving();

  expect(await findButton("Mia Kranz, No visits yet")).toBeOnTheScreen();
});
