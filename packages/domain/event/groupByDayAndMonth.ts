import type { EventDate } from "./event";

/** Groups events that share a day and month, so that date maths runs at most 366 times. */
export function groupByDayAndMonth<T extends EventDate>(events: readonly T[]): [T, ...T[]][] {
  const groups = new Map<number, [T, ...T[]]>();
  for (const event of events) {
    const key = event.month * 100 + event.day;
    const group = groups.get(key);
    if (group) group.push(event);
    else groups.set(key, [event]);
  }
  return [...groups.values()];
}
