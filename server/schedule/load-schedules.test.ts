import { expect, it } from "vitest";
import { buildBookingInput, createSalon, createStaffBooking, setDailyHours } from "@/dev/testing/fixtures";
import { setUpTestServer } from "@/dev/testing/set-up-test-server";

const server = await setUpTestServer();

async function getBookingErrorCode(salon, berlinTime, durationMin) {
  const response = await salon.owner.api
    .post("/bookings")
    .send(buildBookingInput(salon, berlinTime, { source: "staff", durationMin }));
  return response.body.error?.code;
}

it("counts the previous date's bookings towards an auto-break", async () => {
  const salon = await createSalon(server);
  await setDailyHours(salon.owner, { shift: "00:00-24:00", autoBreakRule: { afterMin: 120, breakMin: 30 } });
  await createStaffBooking(salon, "2027-03-08 21:45", { durationMin: 110 });

  expect(await getBookingErrorCode(salon, "2027-03-09 00:00", 30)).toBe("outside_hours");
});

it("finds the next date's booking that a long booking would overlap", async () => {
  const salon = await createSalon(server);
  await createStaffBooking(salon, "2027-03-10 07:00", { allowOutsideHours: true });

  expect(await getBookingErrorCode(salon, "2027-03-09 23:30", 480)).toBe("slot_taken");
});
