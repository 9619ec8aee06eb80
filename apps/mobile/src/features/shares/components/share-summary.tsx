import type { Share } from '@gatepost/api-schema';
import { Badge, SPACING, Text, type Tone } from '@gatepost/ui';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useClient } from '../../../hooks/use-client.ts';
import { useFormatGateTime } from '../../../hooks/use-format-gate-time.ts';
import { formatSchedule } from '../../../time/format-schedule.ts';
import { createGateDate } from '../../../time/gate-time.ts';
import type { ShareState } from '../share-state.ts';

export interface ShareSummaryProps {
  share: Share;
  state: ShareState;
  timeZone: string;
  /** Adds the end and the weekly schedule, for a list row. */
  showsLimits?: boolean;
}

const STATE_TONES: Partial<Record<ShareState, Tone>> = {
  active: 'success',
  upcoming: 'info',
  invited: 'info',
  revoked: 'danger',
};

/** Returns the time that the history line of `state` shows. */
function getHistoryTime(share: Share, state: ShareState): string | null {
  if (share.revocation) return share.revocation.revokedAt;
  if (share.recipientId === null) return share.linkExpiresAt;
  return state === 'expired' ? share.endsAt : share.lastUsedAt;
}

/** A share's label, state, role and recipient, and its last use or its end. */
export function ShareSummary({
  share,
  state,
  timeZone,
  showsLimits = false,
}: ShareSummaryProps): ReactElement {
  const { t } = useTranslation('shares');
  const client = useClient();
  const formatTime = useFormatGateTime(timeZone);
  const { recipientName, startsAt, endsAt } = share;
  const role = t(`roles.${share.role}`);
  const historyTime = getHistoryTime(share, state);
  const history = historyTime
    ? t(`history.${state}`, { time: formatTime(historyTime) })
    : t('neverUsed');
  const limits = showsLimits
    ? [
        endsAt
          ? t('limits.endsAt', { time: formatTime(endsAt) })
          : t('limits.noEndDate'),
        formatSchedule(share),
      ]
    : [];

  function formatDate(timestamp: string): string {
    const date = createGateDate(Date.parse(timestamp), timeZone);
    const currentDate = createGateDate(client.getServerTimeMs(), timeZone);
    return format(
      date,
      t(
        isSameYear(date, currentDate)
          ? 'datePatterns.thisYear'
          : 'datePatterns.otherYear'
      )
    );
  }

  return (
    <View>
      <View style={styles.titleRow}>
        <Text variant="bodyStrong">{share.label}</Text>
        <Badge
          label={t(`states.${state}`, {
            date: startsAt ? formatDate(startsAt) : '',
          })}
          tone={STATE_TONES[state]}
        />
      </View>
      <Text variant="small" color="textSecondary">
        {recipientName ? t('roleAndRecipient', { role, recipientName }) : role}
      </Text>
      <Text variant="small" color="textSecondary">
        {[...limits, history].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING[2],
  },
});
