import { expect, it } from "vitest";
import { findLastVisit } from "./find-last-visit";

const cut = { id: "cut", staffIds: ["ana", "ben"] };
const colour = { id: "colour", staffIds: ["ana"] };
const catalog = { services: [cut, colour], staff: [{ id: "ana" }, { id: "ben" }] };

it.each(["cancelled", "no_show"])("skips a later booking with status %s", (status) => {
  const bookings = [
    { status, serviceId: "colour", staffId: "ana" },
    { status: "completed", serviceId: "cut", staffId: "ben" },
  ];

  expect(findLastVisit(bookings, catalog)).toEqual({ service: cut, staffMember: { id: "ben" } });
});

it("omits a person who no longer offers the service", () => {
  const bookings = [{ status: "confirmed", serviceId: "colour", staffId: "ben" }];

  expect(findLastVisit(bookings, catalog)).toEqual({ service: colour, staffMember: undefined });
});

it("returns undefined if the service is no longer in the catalog", () => {
  expect(findLastVisit([{ status: "completed", serviceId: "perm", staffId: "ana" }], catalog)).toBeUndefined();
});
