/** An `HH:mm` wall-clock time. String comparison is chronological. */
export type ClockTime = string;

export function toMinuteOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function fromMinuteOfDay(minuteOfDay: number): ClockTime {
  const hour = String(Math.floor(minuteOfDay / 60)).padStart(2, '0');
  const minute = String(minuteOfDay % 60).padStart(2, '0');
  return `${hour}:${minute}`;
}
