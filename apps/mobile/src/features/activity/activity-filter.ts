import type { ActivityFilter as ActivityQuery } from '@gatepost/api-schema';
import { DAY_MS } from '@gatepost/protocol';

/** Calendar days in the gate's time zone, in days since 1970. Both are inclusive. */
export interface DayRange {
  firstDayIndex: number;
  lastDayIndex: number;
}

export const PERIODS = [
  'any',
  'today',
  'week',
  'thisMonth',
  'lastMonth',
  'custom',
] as const;
export type Period = (typeof PERIODS)[number];

export interface ActivityFilter {
  userId?: string;
  period: Period;
  /** Applies to the `custom` period. */
  customRange?: DayRange;
}

export const EMPTY_FILTER: ActivityFilter = { period: 'any' };

export function isFilterActive({ userId, period }: ActivityFilter): boolean {
  return userId !== undefined || period !== 'any';
}

function getMonthStartIndex(dayIndex: number, monthOffset: number): number {
  const date = new Date(dayIndex * DAY_MS);
  return (
    Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthOffset) / DAY_MS
  );
}

export function getDayRange(
  { period, customRange }: ActivityFilter,
  currentDayIndex: number
): DayRange | undefined {
  const lastDayIndex = currentDayIndex;
  const monthStartIndex = getMonthStartIndex(currentDayIndex, 0);
  switch (period) {
    case 'any':
      return undefined;
    case 'today':
      return { firstDayIndex: currentDayIndex, lastDayIndex };
    case 'week':
      return { firstDayIndex: currentDayIndex - 6, lastDayIndex };
    case 'thisMonth':
      return { firstDayIndex: monthStartIndex, lastDayIndex };
    case 'lastMonth':
      return {
        firstDayIndex: getMonthStartIndex(currentDayIndex, -1),
        lastDayIndex: monthStartIndex - 1,
      };
    case 'custom':
      return customRange ?? { firstDayIndex: currentDayIndex, lastDayIndex };
  }
}

/** Moves the other end too if `dayIndex` passes it. */
export function setRangeEnd(
  range: DayRange,
  end: keyof DayRange,
  dayIndex: number
): DayRange {
  return {
    firstDayIndex: Math.min(range.firstDayIndex, dayIndex),
    lastDayIndex: Math.max(range.lastDayIndex, dayIndex),
    [end]: dayIndex,
  };
}

function formatCalendarDate(dayIndex: number): string {
  return new Date(dayIndex * DAY_MS).toISOString().slice(0, 10);
}

export function createActivityQuery(
  filter: ActivityFilter,
  currentDayIndex: number
): ActivityQuery {
  const range = getDayRange(filter, currentDayIndex);
  return {
    userId: filter.userId,
    firstDate: range && formatCalendarDate(range.firstDayIndex),
    lastDate: range && formatCalendarDate(range.lastDayIndex),
  };
}
