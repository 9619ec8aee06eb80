import { createThemedStyles, RADIUS, Section, SPACING } from '@gatepost/ui';
import { format } from 'date-fns/format';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createGateDate } from '../../../time/gate-time.ts';
import type { ActivityListItem } from '../activity-list-items.ts';
import { formatDay } from '../format-day.ts';
import { EventRow } from './event-row.tsx';

export interface ActivityListRowProps extends ActivityListItem {
  timeZone: string;
  currentDayIndex: number;
}

/** One segment of its day's card, so that the list is virtualised per event. */
export const ActivityListRow = memo(function ActivityListRow({
  event,
  dayIndex,
  isFirstOfDay,
  isLastOfDay,
  timeZone,
  currentDayIndex,
}: ActivityListRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const date = createGateDate(Date.parse(event.occurredAt), timeZone);
  const segment = (
    <View
      style={[
        styles.segment,
        isFirstOfDay && styles.firstSegment,
        isLastOfDay && styles.lastSegment,
      ]}
    >
      <EventRow event={event} time={format(date, t('time.patterns.time'))} />
    </View>
  );
  return isFirstOfDay ? (
    <Section title={formatDay(dayIndex, currentDayIndex)}>{segment}</Section>
  ) : (
    segment
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  segment: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  firstSegment: {
    borderTopStartRadius: RADIUS.card,
    borderTopEndRadius: RADIUS.card,
  },
  lastSegment: {
    marginBottom: SPACING[4],
    borderBottomWidth: 1,
    borderBottomStartRadius: RADIUS.card,
    borderBottomEndRadius: RADIUS.card,
  },
}));
