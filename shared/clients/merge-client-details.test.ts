import { expect, it } from "vitest";
import { mergeClientDetails, type ClientDetails } from "./merge-client-details";

function buildDetails(overrides: Partial<ClientDetails> = {}): ClientDetails {
  return { userId: null, name: "Mia Kranz", phone: null, email: null, note: null, blocked: false, ...overrides };
}

it("fills missing contact data from the duplicate", () => {
  const merged = mergeClientDetails(
    buildDetails({ phone: "+493023125001" }),
    buildDetails({ email: "mia@example.com" }),
  );

  expect(merged).toMatchObject({ phone: "+493023125001", email: "mia@example.com", note: null });
});

it("appends each replaced value to the note", () => {
  const client = buildDetails({ phone: "+493023125001", email: "mia@example.com" });
  const duplicate = buildDetails({ name: "Mia K.", phone: "+493023125002", email: "mk@example.com" });

  expect(mergeClientDetails(client, duplicate).note).toBe(
    "Other name: Mia K.\nOther phone: +49 30 23125002\nOther email: mk@example.com",
  );
});

it("uses the chosen name", () => {
  const merged = mergeClientDetails(buildDetails({ name: "Mia K." }), buildDetails(), "Mia Kranz");

  expect(merged).toMatchObject({ name: "Mia Kranz", note: "Other name: Mia K." });
});

it("prefers the contact data of the record that is linked to a user", () => {
  const duplicate = buildDetails({ userId: "user-1", email: "verified@example.com" });

  const merged = mergeClientDetails(buildDetails({ email: "typed@example.com" }), duplicate);

  expect(merged).toMatchObject({ email: "verified@example.com", note: "Other email: typed@example.com" });
});

it("keeps an identical note once", () => {
  expect(mergeClientDetails(buildDetails({ note: "Tea" }), buildDetails({ note: "Tea" })).note).toBe("Tea");
});

it("stays blocked if either record is blocked", () => {
  expect(mergeClientDetails(buildDetails(), buildDetails({ blocked: true })).blocked).toBe(true);
});
