import { expect, it } from "vitest";
import { listPhoneOnlyClients } from "./list-phone-only-clients";

const BOOKING = {
  clientId: "tess",
  clientName: "Tess Moran",
  phoneOnlyNumber: "+493023125002",
  startAt: "2027-03-09T08:00:00.000Z",
};

it("lists a client with two bookings once, with the earlier start", () => {
  expect(listPhoneOnlyClients([BOOKING, { ...BOOKING, startAt: "2027-03-16T08:00:00.000Z" }])).toEqual([
    {
      id: "tess",
      name: "Tess Moran",
      phone: "+493023125002",
      nextStartAt: "2027-03-09T08:00:00.000Z",
      bookingCount: 2,
    },
  ]);
});

it("omits a client without a phoneOnlyNumber", () => {
  expect(listPhoneOnlyClients([{ ...BOOKING, phoneOnlyNumber: null }])).toEqual([]);
});
