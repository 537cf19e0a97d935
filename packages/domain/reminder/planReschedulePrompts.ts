import {
  addMinutes,
  getMinutesBetween,
  type LocalDateTime,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
} from "../date/localDateTime";

const LEAD_TIMES_IN_MINUTES = [7 * MINUTES_PER_DAY, MINUTES_PER_HOUR];

/** Returns when to ask the user to open the app, because only the app can schedule reminders. */
export function planReschedulePrompts(
  firstUnscheduledAt: LocalDateTime | null,
  now: LocalDateTime,
): LocalDateTime[] {
  if (firstUnscheduledAt === null) return [];
  return LEAD_TIMES_IN_MINUTES.map((leadTime) => addMinutes(firstUnscheduledAt, -leadTime)).filter(
    (fireAt) => getMinutesBetween(now, fireAt) > 0,
  );
}
