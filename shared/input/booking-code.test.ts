import { expect, it } from "vitest";
import { parseBookingCode } from "./booking-code";

it.each([
  "K7M2QP",
  "k7m2qp",
  " K7M 2QP ",
  "k7m-2qp",
  "K7M–2QP",
  "https://book.example.com/b/K7M2QP",
  "dayleaf://b/K7M2QP",
  "Book with Willow Studio: https://book.example.com/b/k7m2qp?source=poster",
])("finds the code in %j", (text) => {
  expect(parseBookingCode(text)).toBe("K7M2QP");
});

it.each(["", "K7M2Q", "K7M2QPP", "K7M2Q0", "https://example.com/menu"])("finds no code in %j", (text) => {
  expect(parseBookingCode(text)).toBeNull();
});
