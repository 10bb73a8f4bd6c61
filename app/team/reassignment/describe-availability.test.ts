import { describe, expect, it } from "vitest";
import { describeColleagueAvailability, describeTeamAvailability, suggestTargetStaffId } from "./describe-availability";

const FREE = { freeColleagues: [{ staffId: "ana", offersService: true }] };
const FREE_WITHOUT_SERVICE = { freeColleagues: [{ staffId: "ana", offersService: false }] };
const BUSY = { freeColleagues: [] };

describe("describeColleagueAvailability", () => {
  it.each([
    ["Free", [FREE]],
    ["Not free", [BUSY]],
    ["Free · doesn’t offer this service", [FREE_WITHOUT_SERVICE]],
    ["Free for all 3", [FREE, FREE, FREE]],
    ["Free for 2 of 3 · doesn’t offer every service", [FREE, FREE_WITHOUT_SERVICE, BUSY]],
    ["Not free for any", [BUSY, BUSY]],
  ])("returns %j", (expectedDescription, bookings) => {
    expect(describeColleagueAvailability(bookings, "ana").description).toBe(expectedDescription);
  });
});

describe("describeTeamAvailability", () => {
  it("counts only colleagues who offer the service", () => {
    expect(describeTeamAvailability([FREE, FREE_WITHOUT_SERVICE, BUSY])).toEqual({
      freeCount: 1,
      description: "Someone is free for 1 of 3",
    });
  });
});

describe("suggestTargetStaffId", () => {
  it("suggests the free colleague for one booking", () => {
    expect(suggestTargetStaffId([FREE])).toBe("ana");
  });

  it("suggests any for several bookings", () => {
    expect(suggestTargetStaffId([BUSY, FREE])).toBe("any");
  });

  it("does not suggest a colleague who does not offer the service", () => {
    expect(suggestTargetStaffId([FREE_WITHOUT_SERVICE])).toBeUndefined();
  });
});
