export interface Assignment {
  staffId: string;
  startAt: Date | string;
  endAt: Date | string;
}

/** Returns true if the time, the length or the staff member differs. */
export function isMove<State extends Assignment>(before: State, after: State): boolean {
  return (
    before.staffId !== after.staffId ||
    before.startAt.valueOf() !== after.startAt.valueOf() ||
    before.endAt.valueOf() !== after.endAt.valueOf()
  );
}
