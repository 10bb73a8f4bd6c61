import { expect, it } from "vitest";
import { getAppointmentPhase } from "./appointment-phase";

it.each([
  ["confirmed", "07:00", "changeable"],
  ["confirmed", "07:01", "locked"],
  ["confirmed", "09:29", "locked"],
  ["confirmed", "09:30", "past"],
  ["completed", "09:20", "past"],
  ["no_show", "09:20", "missed"],
  ["cancelled", "06:00", "cancelled"],
])("a %s appointment from 09:00 to 09:30 with a cutoff of 120 minutes is, at %s, %s", (status, time, expected) => {
  const appointment = {
    status,
    startAt: "2027-03-09T09:00Z",
    endAt: "2027-03-09T09:30Z",
    business: { cancelCutoffMin: 120 },
  };

  expect(getAppointmentPhase(appointment, Date.parse(`2027-03-09T${time}Z`))).toBe(expected);
});
