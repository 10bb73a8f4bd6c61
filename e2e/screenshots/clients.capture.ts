import { createClient, createPastVisit } from "@/dev/testing/client-fixtures";
import {
  createClientBooking,
  createEmployee,
  createSalon,
  createStaffBooking,
  createUser,
  type ServerAddresses,
} from "@/dev/testing/fixtures";
import { captureLoadingAndError, captureScreen } from "../support/capture-screen";
import { getButton, getTextbox } from "../support/locators";
import { openTab } from "../support/navigation";
import { openApp } from "../support/open-app";
import { test } from "../support/test";

const LONG_NAME = "Alexandria-Wilhelmina von Hohenzollern-Sigmaringen";

async function createSalonWithClients(server: ServerAddresses) {
  const salon = await createSalon(server);
  const employee = await createEmployee(salon);
  const { id: clientId } = await createClient(salon, {
    name: "Ada Whitlock",
    phone: "030 23125042",
    email: "ada@example.com",
    note: "Sensitive scalp. Prefers mornings.",
  });
  await createStaffBooking(salon, "2027-03-08 11:00", { clientId });
  await createPastVisit(salon, "2027-02-02 09:30", { clientId, priceMinor: 12000 });
  await createPastVisit(salon, "2027-01-05 10:00", { clientId, staffId: employee.staffId, priceMinor: 6500 });
  await createPastVisit(salon, "2026-11-20 10:00", { clientId });
  await createPastVisit(salon, "2027-03-02 10:00", {
    client: { name: "Whitlock, A.", phone: "0171 3920042", email: "ada@example.com" },
  });
  await createPastVisit(salon, "2027-03-05 10:00", { client: { name: "Bea Santos" } });
  await createPastVisit(salon, "2027-03-04 10:00", { client: { name: "Bruno Keller" }, status: "no_show" });
  await createStaffBooking(salon, "2027-03-12 16:00", { client: { name: "Amir Sayed" } });
  for (const name of ["Cora Lindt", "Émile Roux", "李小明"]) await createClient(salon, { name });

  const blockedClient = await createClient(salon, {
    name: LONG_NAME,
    email: "alexandria.wilhelmina.von.hohenzollern@sigmaringen.example",
  });
  await salon.owner.api.patch(`/clients/${blockedClient.id}`).send({ blocked: true });
  await createPastVisit(salon, "2026-12-01 10:00", { clientId: blockedClient.id, priceMinor: 1234550 });
  await createPastVisit(salon, "2027-02-01 10:00", { clientId: blockedClient.id, status: "no_show" });
  for (const date of ["2027-02-16", "2027-03-09", "2027-03-16", "2027-03-23", "2027-03-30"]) {
    await createStaffBooking(salon, `${date} 14:00`, { clientId: blockedClient.id });
  }
  return { owner: salon.owner, employee };
}

test("client list", async ({ page, server }) => {
  await openApp(page, (await createSalonWithClients(server)).owner);
  await captureLoadingAndError(page, "clients/list", /\/clients\?/, () => openTab(page, "Clients"));
  await captureScreen(page, "clients/list");
  await page.getByRole("radio", { name: "Recent" }).tap();
  await captureScreen(page, "clients/recent");
  await getTextbox(page, "Search clients").fill("w");
  await captureScreen(page, "clients/search");
  await getTextbox(page, "Search clients").fill("tom reyes");
  await captureScreen(page, "clients/no-match");
  await getButton(page, "Clear search").tap();
  await getButton(page, "Export").tap();
  await captureScreen(page, "clients/export");
  await page.context().setOffline(true);
  await captureScreen(page, "clients/export-offline");
});

test("client form", async ({ page, server }) => {
  const salon = await createSalon(server);
  await openApp(page, salon.owner);
  await openTab(page, "Clients");
  await captureScreen(page, "clients/empty");
  const duplicate = await createClient(salon, { name: "Nora L.", phone: "0171 3920042" });
  await getButton(page, "New client").tap();
  await getButton(page, "Choose from contacts").tap();
  await captureScreen(page, "clients/form-duplicate");
  await getButton(page, "Save").tap();
  await captureScreen(page, "clients/form-duplicate-dialog");
  await getButton(page, "Add anyway").tap();
  await captureScreen(page, "clients/profile-new");
  await getButton(page, "Back").tap();
  await getButton(page, /^Nora L\./).tap();
  await salon.owner.api.delete(`/clients/${duplicate.id}`);
  await getButton(page, "Go back").waitFor();
  await captureScreen(page, "clients/profile-erased");
  await getButton(page, "Go back").tap();
  await getButton(page, "New client").tap();
  await page.evaluate(() => (window.fakeAdapters.contactPicker.result = "denied"));
  await getButton(page, "Choose from contacts").tap();
  await captureScreen(page, "clients/form-denied");
  await getTextbox(page, "Phone (optional)").fill("12");
  await getTextbox(page, "Email (optional)").fill("nora@");
  await getButton(page, "Save").tap();
  await captureScreen(page, "clients/form-invalid");
});

test("client profile", async ({ page, server }) => {
  await openApp(page, (await createSalonWithClients(server)).owner);
  await openTab(page, "Clients");
  await captureLoadingAndError(page, "clients/profile", /\/clients\/[\w-]{36}$/, () =>
    getButton(page, /^Ada Whitlock, Next/).tap(),
  );
  await captureScreen(page, "clients/profile");
  await getButton(page, /^Edit note/).tap();
  await captureScreen(page, "clients/form-edit");
  await getButton(page, "Close").tap();
  await getButton(page, "More actions").tap();
  await captureScreen(page, "clients/menu");
  await getButton(page, /^Block online booking/).tap();
  await captureScreen(page, "clients/block");
  await getButton(page, "Cancel").tap();
  await getButton(page, /^Erase client/).tap();
  await captureScreen(page, "clients/erase");
  await getButton(page, "Keep client").tap();
  await getButton(page, /^Merge with a duplicate/).tap();
  await captureScreen(page, "clients/merge");
  await getButton(page, /^Whitlock, A\., 0171/).tap();
  await captureScreen(page, "clients/merge-preview");
});

test("client profile variants", async ({ page, server }) => {
  const { owner, employee } = await createSalonWithClients(server);
  await openApp(page, owner);
  await openTab(page, "Clients");
  await getButton(page, /^Alexandria.*Blocked/).tap();
  await captureScreen(page, "clients/profile-long");
  await getButton(page, "Show more").hover();
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, "clients/profile-history");
  await openApp(page, employee);
  await openTab(page, "Clients");
  await getButton(page, /^Ada Whitlock/).tap();
  await page.getByRole("heading", { name: "History" }).waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, "clients/profile-staff-offline");
});

test("only client, without contact data", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createClient(salon);
  await openApp(page, salon.owner);
  await openTab(page, "Clients");
  await captureLoadingAndError(page, "clients/visits", /\/bookings\?period=past/, () =>
    getButton(page, /^Mia Kranz/).tap(),
  );
  await getButton(page, "More actions").tap();
  await getButton(page, /^Merge with a duplicate/).tap();
  await captureScreen(page, "clients/merge-empty");
});

test("two clients with accounts", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createClientBooking(salon, await createUser(server, { name: "Mia Kranz" }), "2027-03-09 10:00");
  await createClientBooking(salon, await createUser(server, { name: "Tom Reyes" }), "2027-03-10 10:00");
  await openApp(page, salon.owner);
  await openTab(page, "Clients");
  await getButton(page, /^Mia Kranz/).tap();
  await getButton(page, "More actions").tap();
  await getButton(page, /^Merge with a duplicate/).tap();
  await getButton(page, /^Tom Reyes/).tap();
  await captureScreen(page, "clients/merge-refused");
});
