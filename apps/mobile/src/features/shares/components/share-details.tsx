import type { Share } from '@gatepost/api-schema';
import { Banner, IconLabel, SPACING } from '@gatepost/ui';
import History from 'lucide-react-native/icons/history';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatGateTime } from '../../../hooks/use-format-gate-time.ts';
import { ShareLimitLabels } from './share-limit-labels.tsx';

export interface ShareDetailsProps {
  share: Share;
  timeZone: string;
}

/** A share's limits and last use or, once it is revoked, the delivery state. */
export function ShareDetails({
  share,
  timeZone,
}: ShareDetailsProps): ReactElement {
  const { t } = useTranslation('shares');
  const formatTime = useFormatGateTime(timeZone);

  if (share.revocation) {
    const { isDelivered, grantsExpireAt } = share.revocation;
    if (grantsExpireAt === null) {
      return (
        <IconLabel
          icon={ShieldCheck}
          color="success"
          label={t('revocation.noAccess')}
        />
      );
    }
    return isDelivered ? (
      <IconLabel
        icon={ShieldCheck}
        color="success"
        label={t('revocation.delivered')}
      />
    ) : (
      <Banner
        title={t('revocation.undeliveredTitle')}
        message={t('revocation.undelivered', {
          time: formatTime(grantsExpireAt),
        })}
      />
    );
  }

  return (
    <View style={styles.labels}>
      <ShareLimitLabels limits={share} timeZone={timeZone} />
      {share.recipientId === null ? (
        <IconLabel
          icon={Hourglass}
          label={t(
            share.status === 'pending'
              ? 'card.linkExpires'
              : 'card.linkExpired',
            { time: formatTime(share.linkExpiresAt) }
          )}
        />
      ) : (
        <IconLabel
          icon={History}
          label={
            share.lastUsedAt
              ? t('card.lastUsed', { time: formatTime(share.lastUsedAt) })
              : t('card.neverUsed')
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ labels: { gap: SPACING[1] } });
