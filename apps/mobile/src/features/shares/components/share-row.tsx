import {
  Card,
  IconButton,
  SPACING,
  SwipeableRow,
  Touchable,
} from '@gatepost/ui';
import { router } from 'expo-router';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ShareListItem } from '../share-list-items.ts';
import { DeliveryStatus } from './delivery-status.tsx';
import { ShareSummary } from './share-summary.tsx';

export interface ShareRowProps extends ShareListItem {
  timeZone: string;
  onRevoke: (shareId: string) => void;
}

export const ShareRow = memo(function ShareRow({
  share,
  state,
  canRevoke,
  timeZone,
  onRevoke,
}: ShareRowProps): ReactElement {
  const { t } = useTranslation('shares', { keyPrefix: 'revoke' });
  const { id, gateId, label } = share;
  const revokeAction = {
    label: t('action'),
    icon: UserRoundX,
    onPress: () => onRevoke(id),
  };

  const row = (
    <Card role="group" aria-label={label} style={styles.row}>
      <Touchable
        role="link"
        onPress={() => router.navigate(`/gates/${gateId}/shares/${id}`)}
        style={styles.link}
      >
        <ShareSummary
          share={share}
          state={state}
          timeZone={timeZone}
          showsLimits={canRevoke}
        />
        <DeliveryStatus share={share} timeZone={timeZone} />
      </Touchable>
      {canRevoke && (
        <IconButton
          {...revokeAction}
          color="textSecondary"
          label={t('actionLabel', { label })}
        />
      )}
    </Card>
  );
  return canRevoke ? (
    <SwipeableRow action={revokeAction}>{row}</SwipeableRow>
  ) : (
    row
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 0,
    paddingHorizontal: SPACING[1],
  },
  link: {
    flex: 1,
    gap: SPACING[1],
    paddingHorizontal: SPACING[3],
    paddingVertical: SPACING[2],
  },
});
