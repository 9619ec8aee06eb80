import {
  getEventOutcome,
  type ActivityEvent,
  type EventOutcome,
} from '@gatepost/api-schema';
import type { OpenMethod } from '@gatepost/protocol';
import {
  IconLabel,
  IconTile,
  SPACING,
  Text,
  useWrappingStyle,
  type IconComponent,
  type Tone,
} from '@gatepost/ui';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Globe from 'lucide-react-native/icons/globe';
import Mic from 'lucide-react-native/icons/mic';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { activityStrings } from '../../../i18n/strings/activity.ts';

export interface EventRowProps {
  event: ActivityEvent;
  /** The formatted time of the event. */
  time: string;
}

const MIN_TITLE_WIDTH = 120;

const METHOD_ICONS: Record<OpenMethod, IconComponent> = {
  ble: Bluetooth,
  internet: Globe,
  voice: Mic,
};

const OUTCOME_TONES = {
  opened: 'success',
  toggle: 'success',
  close: 'success',
  stop: 'success',
  unchanged: 'neutral',
  denied: 'danger',
  timeout: 'warning',
  error: 'warning',
  gap: 'warning',
} as const satisfies Record<EventOutcome, Tone>;

function isKnownReason(
  reason: string | null
): reason is keyof typeof activityStrings.reasons {
  return reason !== null && Object.hasOwn(activityStrings.reasons, reason);
}

export function EventRow({ event, time }: EventRowProps): ReactElement {
  const { t } = useTranslation('activity');
  const titleStyle = useWrappingStyle(MIN_TITLE_WIDTH);
  const { count, label, method, reason } = event;
  const outcome = getEventOutcome(event);
  const tone = event.didNotMove ? 'warning' : OUTCOME_TONES[outcome];
  const gapKey = count === 0 ? 'lostEvents' : 'overwrittenEvents';
  const content =
    outcome === 'gap' || method === null
      ? {
          icon: TriangleAlert,
          title: t(`event.${gapKey}.title`, { count }),
          summary: t(`event.${gapKey}.message`),
        }
      : {
          icon: METHOD_ICONS[method],
          title: label ?? t('event.unknownPerson'),
          summary: t(count > 1 ? 'event.repeatedSummary' : 'event.summary', {
            count,
            result: t(`results.${outcome}`),
            method: t(`methods.${method}`),
          }),
        };

  return (
    <View accessible role="article" style={styles.row}>
      <IconTile icon={content.icon} tone={tone} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" style={titleStyle}>
            {content.title}
          </Text>
          <Text variant="small" color="textSecondary">
            {time}
          </Text>
        </View>
        <Text
          variant="small"
          color={
            tone === 'danger' || tone === 'warning' ? tone : 'textSecondary'
          }
        >
          {content.summary}
        </Text>
        {isKnownReason(reason) && (
          <Text variant="small" color="textSecondary">
            {t(`reasons.${reason}`)}
          </Text>
        )}
        {event.userVerified && (
          <IconLabel
            icon={ScanFace}
            color="info"
            label={t('event.faceConfirmed')}
          />
        )}
        {event.didNotMove && (
          <IconLabel
            icon={TriangleAlert}
            color="warning"
            label={t('event.didNotMove')}
          />
        )}
        {event.isTimeUncertain && (
          <IconLabel icon={ClockAlert} label={t('event.timeUncertain')} />
        )}
        {!event.isConfirmed && (
          <IconLabel icon={Smartphone} label={t('event.unconfirmed')} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING[3],
    paddingHorizontal: SPACING[4],
    paddingVertical: SPACING[3],
  },
  text: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING[3],
  },
});
