import type { ActivityEvent } from '@gatepost/api-schema';
import { DAY_MS } from '@gatepost/protocol';
import {
  convertFromWallClock,
  convertToWallClock,
} from '../../time/wall-clock.ts';

export interface ActivityListItem {
  event: ActivityEvent;
  dayIndex: number;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** Returns the calendar day of `timeMs` in `timeZone`, in days since 1970. */
export function getDayIndex(timeMs: number, timeZone: string): number {
  return Math.floor(convertToWallClock(timeMs, timeZone) / DAY_MS);
}

/** Different users can report the same event id. */
export function getEventKey({ id, userId }: ActivityEvent): string {
  return `${id}:${userId}`;
}

/** Marks the day boundaries of `events`, which are sorted newest first. */
export function createActivityListItems(
  events: readonly ActivityEvent[],
  timeZone: string
): ActivityListItem[] {
  let dayIndex = 0;
  let dayStartMs = Infinity;
  return events.map((event, eventIndex) => {
    const timeMs = Date.parse(event.occurredAt);
    const isFirstOfDay = timeMs < dayStartMs;
    // A zone look-up is slow on Hermes, so it runs per day and not per event.
    if (isFirstOfDay) {
      dayIndex = getDayIndex(timeMs, timeZone);
      dayStartMs = convertFromWallClock(dayIndex * DAY_MS, timeZone);
    }
    const nextEvent = events[eventIndex + 1];
    const isLastOfDay =
      !nextEvent || Date.parse(nextEvent.occurredAt) < dayStartMs;
    return { event, dayIndex, isFirstOfDay, isLastOfDay };
  });
}
