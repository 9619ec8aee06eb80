import type { ActivityEvent } from '@gatepost/api-schema';
import type { OpenMethod, OpenResult } from '@gatepost/protocol';
import {
  IconLabel,
  IconTile,
  SPACING,
  Text,
  useWrappingStyle,
  type IconComponent,
} from '@gatepost/ui';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Globe from 'lucide-react-native/icons/globe';
import Mic from 'lucide-react-native/icons/mic';
import ScanFace from 'lucide-react-native/icons/scan-face';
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

const RESULT_TONES = {
  opened: 'success',
  denied: 'danger',
  timeout: 'warning',
  error: 'warning',
} as const satisfies Record<OpenResult, string>;

function isKnownReason(
  reason: string | null
): reason is keyof typeof activityStrings.reasons {
  return reason !== null && Object.hasOwn(activityStrings.reasons, reason);
}

export function EventRow({ event, time }: EventRowProps): ReactElement {
  const { t } = useTranslation('activity');
  const titleStyle = useWrappingStyle(MIN_TITLE_WIDTH);
  const { count, method, reason, result } = event;
  // Only a gap in the controller's log has no method.
  const content =
    method === null
      ? ({
          icon: TriangleAlert,
          tone: 'warning',
          title: t('event.gapTitle', { count }),
          summary: t('event.gapMessage'),
        } as const)
      : {
          icon: METHOD_ICONS[method],
          tone: RESULT_TONES[result],
          title: event.label ?? t('event.unknownPerson'),
          summary: t(count > 1 ? 'event.repeatedSummary' : 'event.summary', {
            count,
            result: t(`results.${result}`),
            method: t(`methods.${method}`),
          }),
        };

  return (
    <View accessible role="article" style={styles.row}>
      <IconTile icon={content.icon} tone={content.tone} />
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
          color={content.tone === 'success' ? 'textSecondary' : content.tone}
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
