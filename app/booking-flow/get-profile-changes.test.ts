import { expect, it } from "vitest";
import { getProfileChanges } from "./get-profile-changes";

const USER = { name: "chloe bennet", phone: "+447400111222" };

it("saves a name with corrected capitals and accents", () => {
  expect(getProfileChanges(USER, { name: "Chloë Bennet" }, "GB")).toEqual({ name: "Chloë Bennet" });
});

it("does not save the name of another person", () => {
  expect(getProfileChanges(USER, { name: "Leo Bennet" }, "GB")).toBeNull();
});

it("saves a new phone number", () => {
  const contact = { name: "chloe bennet", phone: "07400 333444" };

  expect(getProfileChanges(USER, contact, "GB")).toEqual({ phone: "+447400333444" });
});

it("does not save the same phone number in another format", () => {
  expect(getProfileChanges(USER, { name: "chloe bennet", phone: "07400 111222" }, "GB")).toBeNull();
});
