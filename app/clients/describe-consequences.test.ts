import { describe, expect, it } from "vitest";
import { describeBlocking, describeErasure } from "./describe-consequences";

describe("describeBlocking", () => {
  it("names the email by which a client without an account is matched", () => {
    expect(describeBlocking({ userId: null, email: "mia@example.com" })).toContain(
      "This applies when they sign in with the same name and mia@example.com.",
    );
  });

  it("asks for the email of a client with neither an account nor an email", () => {
    expect(describeBlocking({ userId: null, email: null })).toContain("Add their email too.");
  });
});

describe("describeErasure", () => {
  it("counts the upcoming bookings that are cancelled", () => {
    expect(describeErasure({ upcomingBookingCount: 2, blocked: false })).toContain(
      "This also cancels 2 upcoming bookings.",
    );
  });

  it("warns that erasing a blocked client unblocks them", () => {
    expect(describeErasure({ upcomingBookingCount: 0, blocked: true })).toContain("They can then book online again.");
  });
});
