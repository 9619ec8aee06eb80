import type { Share, ShareStatus } from '@gatepost/api-schema';
import {
  Badge,
  Button,
  Card,
  CardHeader,
  createThemedStyles,
  SPACING,
  SwipeableRow,
  type Tone,
} from '@gatepost/ui';
import Link2 from 'lucide-react-native/icons/link-2';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROLE_ICONS } from './role-icons.ts';
import { ShareDetails, type ShareDetailsProps } from './share-details.tsx';

export interface ShareCardProps extends ShareDetailsProps {
  onRevoke: (share: Share) => void;
  onReplaceLink: (share: Share) => void;
}

const STATUS_TONES: Record<ShareStatus, Tone> = {
  active: 'success',
  pending: 'info',
  expired: 'neutral',
  revoked: 'danger',
};

export const ShareCard = memo(function ShareCard({
  share,
  timeZone,
  onRevoke,
  onReplaceLink,
}: ShareCardProps): ReactElement {
  const { t } = useTranslation('shares');
  const styles = useStyles();
  const { label, recipientName } = share;
  const role = t(`roles.${share.role}`);
  const canRevoke = share.status === 'active' || share.canReplaceLink;
  const revokeAction = {
    label: t('revoke.action'),
    icon: UserRoundX,
    onPress: () => onRevoke(share),
  };

  const card = (
    <Card role="group" aria-label={label}>
      <CardHeader
        icon={ROLE_ICONS[share.role]}
        tone={share.status === 'active' ? 'accent' : 'neutral'}
        title={label}
        description={
          recipientName
            ? t('card.roleAndRecipient', { role, recipientName })
            : role
        }
        badge={
          <Badge
            label={t(`statuses.${share.status}`)}
            tone={STATUS_TONES[share.status]}
          />
        }
      />
      <ShareDetails share={share} timeZone={timeZone} />
      {canRevoke && (
        <View style={styles.actions}>
          {share.canReplaceLink && (
            <Button
              label={t('replaceLink.action')}
              accessibilityLabel={t('replaceLink.actionLabel', { label })}
              icon={Link2}
              variant="ghost"
              isCompact
              onPress={() => onReplaceLink(share)}
            />
          )}
          <Button
            {...revokeAction}
            accessibilityLabel={t('revoke.actionLabel', { label })}
            variant="destructiveGhost"
            isCompact
          />
        </View>
      )}
    </Card>
  );
  return canRevoke ? (
    <SwipeableRow action={revokeAction}>{card}</SwipeableRow>
  ) : (
    card
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginHorizontal: -SPACING[4],
    marginBottom: -SPACING[4],
    paddingHorizontal: SPACING[1],
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
