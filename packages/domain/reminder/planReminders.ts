import { type CalendarDate, getDaysBetween } from "../date/calendarDate";
import {
  addMinutes,
  getMinuteOfDay,
  type LocalDateTime,
  MINUTES_PER_DAY,
  parseIsoTime,
} from "../date/localDateTime";
import type { CalendarEvent, EventDate, ReminderOffset } from "../event/event";
import { getNextOccurrence, getOccurrenceDate } from "../event/getNextOccurrence";
import { groupByDayAndMonth } from "../event/groupByDayAndMonth";

/** iOS keeps 64 pending notifications; this leaves room for the reschedule prompts. */
export const MAX_SCHEDULED_REMINDERS = 60;

type ReminderSource = EventDate & Pick<CalendarEvent, "id" | "reminderOffsets" | "reminderTime">;

export type Reminder = {
  eventId: string;
  offset: ReminderOffset;
  occurrenceDate: CalendarDate;
  fireAt: LocalDateTime;
};

export type ReminderPlan = {
  /** Soonest first. */
  reminders: Reminder[];
  /** The number of reminders past the limit. */
  queuedCount: number;
  /** The earliest reminder that `reminders` omits, counting later years; null if none exists. */
  firstUnscheduledAt: LocalDateTime | null;
};

type UpcomingDate = { date: CalendarDate; daysLeft: number };

/** A reminder that fires `delayMinutes` from now. */
type Candidate = {
  event: ReminderSource;
  offset: ReminderOffset;
  date: CalendarDate;
  delayMinutes: number;
};

function getFollowingOccurrence(
  event: EventDate,
  previousDate: CalendarDate,
  today: CalendarDate,
): UpcomingDate {
  const date = getOccurrenceDate(event, previousDate.year + 1);
  return { date, daysLeft: getDaysBetween(today, date) };
}

/** Returns the reminders of one occurrence that are after `now`. */
function listCandidates(
  event: ReminderSource,
  { date, daysLeft }: UpcomingDate,
  now: LocalDateTime,
): Candidate[] {
  const minuteDifference = getMinuteOfDay(parseIsoTime(event.reminderTime)) - getMinuteOfDay(now);
  const candidates: Candidate[] = [];
  for (const offset of event.reminderOffsets) {
    const delayMinutes = (daysLeft - offset) * MINUTES_PER_DAY + minuteDifference;
    if (delayMinutes > 0) candidates.push({ event, offset, date, delayMinutes });
  }
  return candidates;
}

/** Returns, for each event, the reminders of the first occurrence that has one after `now`. */
function listAllCandidates(events: readonly ReminderSource[], now: LocalDateTime): Candidate[] {
  const allCandidates: Candidate[] = [];
  for (const group of groupByDayAndMonth(events)) {
    const next = getNextOccurrence(group[0], now);
    let following: UpcomingDate | undefined;
    for (const event of group) {
      let candidates = listCandidates(event, next, now);
      if (candidates.length === 0) {
        following ??= getFollowingOccurrence(event, next.date, now);
        candidates = listCandidates(event, following, now);
      }
      allCandidates.push(...candidates);
    }
  }
  return allCandidates;
}

// The id breaks ties, so the plan does not depend on the order of the events.
function compareCandidates(left: Candidate, right: Candidate): number {
  return left.delayMinutes - right.delayMinutes || (left.event.id < right.event.id ? -1 : 1);
}

/** Returns the `count` soonest candidates in order, without sorting every candidate object. */
function selectSoonest(candidates: Candidate[], count: number): Candidate[] {
  const sortedDelays = new Int32Array(candidates.map(({ delayMinutes }) => delayMinutes)).sort();
  const maxDelay = sortedDelays[count - 1] ?? Number.POSITIVE_INFINITY;
  return candidates
    .filter(({ delayMinutes }) => delayMinutes <= maxDelay)
    .sort(compareCandidates)
    .slice(0, count);
}

export function planReminders(
  events: readonly ReminderSource[],
  now: LocalDateTime,
  limit: number = MAX_SCHEDULED_REMINDERS,
): ReminderPlan {
  const candidates = listAllCandidates(events, now);
  const soonest = selectSoonest(candidates, limit + 1);
  const scheduled = soonest.slice(0, limit);
  const followingYear = scheduled.flatMap(({ event, date }) =>
    listCandidates(event, getFollowingOccurrence(event, date, now), now),
  );
  const [firstUnscheduled] = selectSoonest([...soonest.slice(limit), ...followingYear], 1);

  return {
    reminders: scheduled.map(({ event, offset, date, delayMinutes }) => ({
      eventId: event.id,
      offset,
      occurrenceDate: date,
      fireAt: addMinutes(now, delayMinutes),
    })),
    queuedCount: candidates.length - scheduled.length,
    firstUnscheduledAt: firstUnscheduled ? addMinutes(now, firstUnscheduled.delayMinutes) : null,
  };
}
