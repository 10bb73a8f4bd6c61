import { describe, expect, it } from "vitest";
import { TEST_NOW, TEST_TIME_ZONE } from "@/dev/testing/test-time";
import { listRebookingStarts } from "./list-rebooking-starts";

describe("listRebookingStarts", () => {
  it("keeps the local time across a clock change", () => {
    const starts = listRebookingStarts("2027-03-08T10:00:00Z", Date.parse(TEST_NOW), TEST_TIME_ZONE);

    expect(starts.slice(1, 3)).toEqual([
      { weekCount: 2, startAt: "2027-03-22T10:00:00.000Z" },
      { weekCount: 4, startAt: "2027-04-05T09:00:00.000Z" },
    ]);
  });

  it("omits starts in the past", () => {
    const starts = listRebookingStarts("2027-02-01T10:00:00Z", Date.parse(TEST_NOW), TEST_TIME_ZONE);

    expect(starts.map(({ weekCount }) => weekCount)).toEqual([6, 8]);
  });
});
