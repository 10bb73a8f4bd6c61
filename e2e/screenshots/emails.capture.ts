import type { Page } from "@playwright/test";
import { cancelBooking, moveBooking } from "@/dev/testing/change-booking";
import {
  buildAnonymousApi,
  buildBookingInput,
  buildEmail,
  createClientBooking,
  createSalon,
  createService,
  createStaffBooking,
  createUser,
  deleteAccount,
  readBody,
} from "@/dev/testing/fixtures";
import { runMinuteCron } from "@/dev/testing/jobs";
import { readEmails } from "@/dev/testing/messages";
import type { TestServer } from "@/dev/testing/start-test-server";
import { parseBerlinTime } from "@/dev/testing/test-time";
import { STAFF_COLOURS } from "@/shared/schemas/staff";
import { captureScreen } from "../support/capture-screen";
import { test } from "../support/test";

const ADDRESS = "Torstraße 12, 10119 Berlin";

async function captureLastEmail(page: Page, server: TestServer, recipient: { email: string }, name: string) {
  const email = (await readEmails(server, recipient)).at(-1);
  if (!email) throw new Error(`${recipient.email} has received no email`);
  await page.setContent(email.html);
  await captureScreen(page, `emails/${name}`);
}

test("sign-in code and invite emails", async ({ page, server }) => {
  const email = buildEmail();
  await readBody(buildAnonymousApi(server).post("/auth/code/request").send({ email }));
  await captureLastEmail(page, server, { email }, "sign-in-code");

  const { owner, business } = await createSalon(server);
  const input = { name: "Ben Adler", email, title: "Barber", colour: STAFF_COLOURS[1] };
  await readBody(owner.api.post(`/businesses/${business.id}/staff`).send(input));
  await captureLastEmail(page, server, { email }, "invite");
});

test("the emails of one booking", async ({ page, server }) => {
  const salon = await createSalon(server, { address: ADDRESS });
  const client = await createUser(server);
  const booking = await createClientBooking(salon, client, "2027-03-09 15:00", { note: "Just a trim.\nNo fringe!" });
  await captureLastEmail(page, server, client, "confirmation");
  await captureLastEmail(page, server, salon.owner, "staff-alert");

  server.setNow(parseBerlinTime("2027-03-08 15:00"));
  await runMinuteCron(server);
  await captureLastEmail(page, server, client, "reminder");

  const movedBooking = await moveBooking(salon.owner, booking, "2027-03-10 10:00");
  await captureLastEmail(page, server, client, "change");

  const rescheduledBooking = await moveBooking(client, movedBooking, "2027-03-11 11:00");
  await captureLastEmail(page, server, salon.owner, "staff-alert-move");

  await cancelBooking(salon.owner, rescheduledBooking);
  await captureLastEmail(page, server, client, "cancellation");
});

test("emails to a client without an account", async ({ page, server }) => {
  const salon = await createSalon(server, { address: ADDRESS });
  const client = { name: "Maximiliane von Hohenberg-Wittgenstein", email: buildEmail() };
  const recurrence = { intervalWeeks: 2, weekdays: [2], visitCount: 5 };
  await readBody(
    salon.owner.api.post("/series").send({ ...buildBookingInput(salon, "2027-03-09 15:00"), client, recurrence }),
  );
  await captureLastEmail(page, server, client, "series");

  await deleteAccount(salon.owner);
  await captureLastEmail(page, server, client, "business-closed");

  const clinic = await createSalon(server, { name: "Gemeinschaftspraxis für Physiotherapie und Osteopathie am Park" });
  const service = await createService(clinic, {
    name: "Initial consultation with posture analysis and treatment plan",
  });
  await createStaffBooking(clinic, "2027-03-10 10:00", { client, serviceId: service.id });
  await captureLastEmail(page, server, client, "long-names");
});
