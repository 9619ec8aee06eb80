import type { Gate, RouteOutput } from '@gatepost/api-schema';
import {
  Card,
  createThemedStyles,
  IconLabel,
  RADIUS,
  SPACING,
  Text,
  useTheme,
} from '@gatepost/ui';
import EyeOff from 'lucide-react-native/icons/eye-off';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { GATE_TYPE_ICONS } from '../../../components/gate-type-icons.ts';
import { useFormatGateTime } from '../../../hooks/use-format-gate-time.ts';
import { formatList } from '../../../messages/format-list.ts';
import { useGatesOfShares } from '../hooks/use-owned-gates.ts';
import { ShareLimitLabels } from './share-limit-labels.tsx';

export interface ShareLinkProps extends RouteOutput<'createShare'> {
  gate: Gate;
}

const QR_CODE_SIZE = 168;

export function ShareLinkView({
  gate,
  share,
  shares,
  link,
}: ShareLinkProps): ReactElement {
  const { t } = useTranslation('shares', { keyPrefix: 'link' });
  const { colors } = useTheme();
  const styles = useStyles();
  const deadline = useFormatGateTime(gate.timeZone)(share.linkExpiresAt);
  const gateNames = useGatesOfShares([share, ...shares]).map(
    ({ name }) => name
  );
  return (
    <>
      <Card style={styles.card}>
        <View
          accessible
          role="img"
          aria-label={t('qrCode')}
          style={styles.quietZone}
        >
          <QRCode
            value={link}
            size={QR_CODE_SIZE}
            color={colors.qrCodeForeground}
            backgroundColor={colors.qrCodeBackground}
          />
        </View>
        <Text selectable variant="small" color="textSecondary" isCentered>
          {link}
        </Text>
      </Card>
      <View style={styles.notes}>
        <IconLabel
          icon={GATE_TYPE_ICONS[gate.type]}
          color="textPrimary"
          label={formatList(gateNames)}
        />
        <ShareLimitLabels limits={share} timeZone={gate.timeZone} />
        <IconLabel icon={UserRound} label={t('terms', { deadline })} />
        <IconLabel icon={EyeOff} label={t('shownOnce')} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { alignItems: 'center' },
  quietZone: {
    padding: SPACING[5],
    borderRadius: RADIUS.control,
    backgroundColor: colors.qrCodeBackground,
  },
  notes: { gap: SPACING[2] },
}));
