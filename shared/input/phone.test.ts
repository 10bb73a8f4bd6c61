import { expect, it } from "vitest";
import { parsePhone } from "./phone";

it.each([
  "020 7946 0123",
  "+44 20 7946 0123",
  "0044 20 7946 0123",
  "+44 (0)20 7946-0123",
  " (020) 7946.0123 ",
  "\u202a+44\u00a020\u00a07946\u20110123\u202c",
  "Tel: 020 7946 0123",
])("reads %j in GB as one number", (text) => {
  expect(parsePhone(text, "GB")).toBe("+442079460123");
});

it("reads a foreign number by its calling code", () => {
  expect(parsePhone("+1 503 555 0142", "GB")).toBe("+15035550142");
});

it.each(["US", undefined])("reads the international prefix 00 with country %s", (country) => {
  expect(parsePhone("0044 20 7946 0123", country)).toBe("+442079460123");
});

it.each(["", "123", "call me", "020 7946 0123 4567 890"])("rejects %j", (text) => {
  expect(parsePhone(text, "GB")).toBeNull();
});
