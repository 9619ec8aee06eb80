import type { ActivityEvent, ActivityPage } from '@gatepost/api-schema';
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

/** Different users can report the same id, and a retry has its timeout's. */
export function getEventKey({ id, userId, result }: ActivityEvent): string {
  return `${id}:${userId}:${result}`;
}

/** Whether no event can be missing between `firstPage` and the older `pages`. */
export function isContinuation(
  firstPage: ActivityPage,
  pages: readonly ActivityPage[] = []
): boolean {
  const oldestTime = firstPage.events.at(-1)?.occurredAt;
  const newestTime = pages[0]?.events[0]?.occurredAt;
  return (
    firstPage.nextCursor !== null &&
    !!oldestTime &&
    !!newestTime &&
    newestTime >= oldestTime
  );
}

/** Returns the events of `firstPage`, then those of `pages` that are below it. */
export function joinActivityPages(
  { events }: ActivityPage,
  pages: readonly ActivityPage[] = []
): ActivityEvent[] {
  const oldestTime = events.at(-1)?.occurredAt ?? '';
  const olderEvents = pages
    .flatMap((page) => page.events)
    .filter(({ occurredAt }) => occurredAt <= oldestTime);
  const eventByKey = new Map<string, ActivityEvent>();
  for (const event of [...events, ...olderEvents]) {
    const key = getEventKey(event);
    if (!eventByKey.has(key)) eventByKey.set(key, event);
  }
  return [...eventByKey.values()];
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
