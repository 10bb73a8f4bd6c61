import { expect, it } from "vitest";
import { getStaffStatus } from "./staff-status";

const INVITEE = { role: "staff", userId: null, email: "dev@example.com", inviteStatus: "pending" } as const;

it.each([
  ["invited", {}],
  ["notInvited", { email: null }],
  ["declined", { inviteStatus: "declined" }],
  ["joined", { inviteStatus: "accepted", userId: "user-1" }],
  ["owner", { inviteStatus: "accepted", userId: "user-1", role: "owner" }],
  ["accountDeleted", { inviteStatus: "accepted", email: null }],
] as const)("returns %s for an invitee with %j", (expectedStatus, overrides) => {
  expect(getStaffStatus({ ...INVITEE, ...overrides })).toBe(expectedStatus);
});
