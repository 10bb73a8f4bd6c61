/** A wall-clock time as `HH:mm`, from `00:00` to `24:00`. String order is chronological order. */
export type LocalTime = string;

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function fromMinuteOfDay(minuteOfDay: number): LocalTime {
  const hour = String(Math.floor(minuteOfDay / 60)).padStart(2, "0");
  const minute = String(minuteOfDay % 60).padStart(2, "0");
  return `${hour}:${minute}`;
}
