import { expect, it } from "vitest";
import { insertEmailBreaks } from "./email-breaks";

it("marks the break points of a long address, without the full stop after it", () => {
  expect(insertEmailBreaks("Sent to maximiliane.zollern@post.example.")).toBe(
    "Sent to maximiliane\u200B.zollern\u200B@post\u200B.example.",
  );
});

it.each([
  ["a short address", "Sent to mia@example.com."],
  ["a long word that is no address", "bookings.willow-studio.example/b/K7M2QP"],
])("leaves %s unchanged", (_description, text) => {
  expect(insertEmailBreaks(text)).toBe(text);
});
