import { describe, expect, it } from "vitest";
import { describeClientNotices, describeEmployment, summarizeDeletion } from "./describe-deletion";

describe("describeClientNotices", () => {
  it.each([
    [0, 0, 0, null],
    [1, 0, 0, "We’ll email 1 client."],
    [0, 0, 2, "2 clients have no contact details."],
    [4, 2, 1, "We’ll email 4 clients. 2 clients can only be told by phone. 1 client has no contact details."],
  ])(
    "describes %i emailed, %i phone-only and %i unreachable clients",
    (emailedClientCount, phoneOnlyClientCount, unreachableClientCount, expected) => {
      expect(describeClientNotices({ emailedClientCount, phoneOnlyClientCount, unreachableClientCount })).toBe(
        expected,
      );
    },
  );
});

describe("describeEmployment", () => {
  it.each([
    [0, "You have no upcoming bookings there."],
    [1, "1 upcoming booking stays for the owner to reassign."],
    [3, "3 upcoming bookings stay for the owner to reassign."],
  ])("describes %i bookings", (bookingCount, expected) => {
    expect(describeEmployment({ bookingCount })).toBe(expected);
  });
});

describe("summarizeDeletion", () => {
  it("mentions no cancellations if there are none", () => {
    expect(summarizeDeletion({ appointments: [], closures: [] })).toBe(
      "Your details will be erased, and this can’t be undone.",
    );
  });

  it("adds the user’s own appointments to the bookings of their business", () => {
    const preview = {
      appointments: [{ bookingCount: 1 }],
      closures: [{ business: { name: "Willow Studio" }, bookingCount: 4 }],
    };

    expect(summarizeDeletion(preview)).toBe(
      "Willow Studio will close. 5 bookings will be cancelled. Your details will be erased, and this can’t be undone.",
    );
  });
});
