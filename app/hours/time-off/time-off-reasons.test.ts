import { expect, it } from "vitest";
import { getReasonIcon } from "./time-off-reasons";

it.each([
  ["Holiday", "beach-access"],
  ["Sick", "healing"],
  ["Funeral", "event-busy"],
  [null, "event-busy"],
])("maps the reason %j to the icon %j", (reason, expectedIcon) => {
  expect(getReasonIcon(reason)).toBe(expectedIcon);
});
