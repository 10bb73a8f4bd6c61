import { screen } from "@testing-library/react-native";
import { createBusiness, createSalon, createService, type TestBusiness } from "@/dev/testing/fixtures";
import { enterText, findButton, pressButton, pressControl, renderBusinessRow, server } from "@/dev/testing/render-app";

function renderServices(testBusiness: TestBusiness) {
  return renderBusinessRow(testBusiness, /^Services/);
}

it("lists a new service with a price that was typed with a comma", async () => {
  await renderServices(await createBusiness(server));

  await pressButton("Add service");
  await enterText("Name", "Beard trim");
  await enterText("Price", "19,99");
  await pressControl("radio", "Duration: 45 min");
  await pressButton("Save");

  expect(await findButton("Beard trim, 45 min, €19.99")).toBeOnTheScreen();
});

it("shows an error under the duration and keeps the other input", async () => {
  await renderServices(await createSalon(server));

  await pressButton(/^Cut/);
  await enterText("Name", "Long cut");
  await pressControl("radio", "Duration: Other");
  await enterText("Duration in minutes", "500");
  await pressButton("Save");

  expect(await screen.findByText("Enter 5 to 480 minutes")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Long cut");
});

it("asks before closing a form with unsaved changes", async () => {
  await renderServices(await createSalon(server));

  await pressButton(/^Cut/);
  await enterText("Name", "Long cut");
  await pressButton("Close");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

it("filters a long list by name, ignoring accents", async () => {
  const testBusiness = await createBusiness(server);
  const names = ["Cut", "Trim", "Perm", "Toner", "Blow-dry", "Shave", "Braids", "Manicure", "Pédicure"];
  await Promise.all(names.map((name) => createService(testBusiness, { name })));
  await renderServices(testBusiness);

  await enterText("Search services", "pedi");

  expect(screen.getByRole("button", { name: /€25$/ })).toHaveAccessibleName(/^Pédicure/);
});

it("restores an archived service", async () => {
  const testBusiness = await createBusiness(server);
  await createService(testBusiness, { archived: true });
  await renderServices(testBusiness);

  await pressButton(/^Cut/);
  await pressControl("switch", "Archived");
  await pressButton("Save");
  await pressButton("Back");

  expect(await findButton("Services, 1 service")).toBeOnTheScreen();
});

it("deletes a service without bookings after confirmation", async () => {
  await renderServices(await createSalon(server));

  await pressButton(/^Cut/);
  await pressButton("Delete service");
  await pressButton("Delete");

  expect(await screen.findByText("Add your first service")).toBeOnTheScreen();
});
