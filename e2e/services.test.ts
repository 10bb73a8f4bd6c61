import { createSalon, createStaffBooking } from "@/dev/testing/fixtures";
import { getButton } from "./support/locators";
import { openBusinessRow } from "./support/navigation";
import { expect, test } from "./support/test";

test.describe("deleting a service with a future booking", () => {
  test.beforeEach(async ({ page, server }) => {
    const salon = await createSalon(server);
    await createStaffBooking(salon, "2027-03-09 09:00");
    await openBusinessRow(page, salon, /^Services/);
    await getButton(page, /^Cut/).tap();
    await getButton(page, "Delete service").tap();
    await getButton(page, "Delete").tap();
  });

  test("is blocked", async ({ page }) => {
    await expect(page.getByRole("alertdialog", { name: "“Cut” can’t be deleted yet" })).toContainText(
      "1 upcoming booking",
    );
  });

  test("offers to archive it instead", async ({ page }) => {
    await getButton(page, "Archive service").tap();

    await expect(page.getByRole("heading", { name: "Archived" })).toBeVisible();
  });
});
