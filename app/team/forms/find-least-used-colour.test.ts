import { expect, it } from "vitest";
import { STAFF_COLOURS } from "@/shared/schemas/staff";
import { findLeastUsedColour } from "./find-least-used-colour";

it("returns the first unused colour", () => {
  expect(findLeastUsedColour(["#8B5CF6", "#F97316"])).toBe("#3B82F6");
});

it("returns the least used colour once all are in use", () => {
  expect(findLeastUsedColour([...STAFF_COLOURS, "#8B5CF6", "#3B82F6"])).toBe("#F97316");
});
