import { isMove, type Assignment } from "./is-move";

/** Returns true for a move or another service, and false for an edit of a note, the price or the attendance. */
export function isAppointmentChange<State extends Assignment & { serviceId: string }>(
  before: State,
  after: State,
): boolean {
  return isMove(before, after) || before.serviceId !== after.serviceId;
}
