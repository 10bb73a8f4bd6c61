import { createSalon, createService, createStaffBooking } from "@/dev/testing/fixtures";
import { getButton } from "./support/locators";
import { openCalendar } from "./support/navigation";
import { expect, test } from "./support/test";

test("another service gives the booking its length and price", async ({ page, server }) => {
  const salon = await createSalon(server);
  await createService(salon, { name: "Colour", durationMin: 120, priceMinor: 7500 });
  await createStaffBooking(salon, "2027-03-08 11:00");
  await openCalendar(page, salon.owner);
  await getButton(page, /^Walk-in, Cut/).tap();

  await getButton(page, "Edit booking").tap();
  await getButton(page, "Service, Cut").tap();
  await page.getByRole("radio", { name: /^Colour/ }).tap();
  await getButton(page, "Save").tap();

  await expect(page.getByRole("dialog", { name: "Booking" })).toContainText(/11:00\sAM\s–\s1:00\sPM.*Colour.*€75/);
});
