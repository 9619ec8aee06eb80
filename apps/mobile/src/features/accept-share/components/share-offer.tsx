import { shareLimitsSchema, type SharePreview } from '@gatepost/api-schema';
import {
  Card,
  IconLabel,
  IconTile,
  ListGroup,
  ListRow,
  Section,
  SPACING,
  Text,
} from '@gatepost/ui';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GATE_TYPE_ICONS } from '../../../components/gate-type-icons.ts';
import { useClient } from '../../../hooks/use-client.ts';
import { RenewalNotice } from '../../shares/components/renewal-notice.tsx';
import { ROLE_ICONS } from '../../shares/components/role-icons.ts';
import { ShareLimitLabels } from '../../shares/components/share-limit-labels.tsx';
import { outlastsOneGrant } from '../../shares/share-state.ts';
import type { LinkPreview } from '../hooks/use-share-preview.ts';
import { BiometricWarning } from './biometric-warning.tsx';

function getLimitsKey(preview: SharePreview): string {
  return JSON.stringify([shareLimitsSchema.parse(preview), preview.timeZone]);
}

export function ShareOffer({ preview, previews }: LinkPreview): ReactElement {
  const { t } = useTranslation('acceptShare');
  const timeMs = useClient().getServerTimeMs();
  const { ownerName, gateName } = preview;
  const count = previews.length;
  const hasCommonLimits = new Set(previews.map(getLimitsKey)).size === 1;
  const renewalGateNames = previews
    .filter((offer) => !offer.hasConnected && outlastsOneGrant(offer, timeMs))
    .map((offer) => offer.gateName);

  return (
    <>
      <View style={styles.heading}>
        <IconTile icon={GATE_TYPE_ICONS[preview.gateType]} size="large" />
        <Text variant="title" role="heading" isCentered style={styles.gateName}>
          {count === 1 ? gateName : t('gateCount', { gateCount: count })}
        </Text>
        <Text color="textSecondary" isCentered>
          {t('offer', { count, ownerName })}
        </Text>
      </View>
      {count > 1 && (
        <ListGroup>
          {previews.map((offer, index) => (
            <ListRow
              key={index}
              icon={GATE_TYPE_ICONS[offer.gateType]}
              title={offer.gateName}
              description={
                offer.requireBiometric ? t('faceRequired') : undefined
              }
            />
          ))}
        </ListGroup>
      )}
      {previews.some(({ requireBiometric }) => requireBiometric) && (
        <BiometricWarning />
      )}
      <RenewalNotice audience="member" gateNames={renewalGateNames} />
      <Section
        title={t('limitsTitle')}
        footnote={t('privacyNote', { count, ownerName })}
      >
        {(hasCommonLimits ? [preview] : previews).map((offer, index) => (
          <Card key={index}>
            {!hasCommonLimits && (
              <Text variant="bodyStrong">{offer.gateName}</Text>
            )}
            <OfferedLimits offer={offer} />
            {count === 1 && offer.requireBiometric && (
              <IconLabel icon={ScanFace} label={t('faceRequired')} />
            )}
          </Card>
        ))}
      </Section>
    </>
  );
}

interface OfferedLimitsProps {
  offer: SharePreview;
}

function OfferedLimits({ offer }: OfferedLimitsProps): ReactElement {
  const { t } = useTranslation('shares');
  return (
    <>
      <IconLabel
        icon={ROLE_ICONS[offer.role]}
        label={t(`roles.${offer.role}`)}
      />
      <ShareLimitLabels limits={offer} timeZone={offer.timeZone} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: SPACING[1],
    paddingTop: SPACING[6],
    paddingBottom: SPACING[2],
  },
  gateName: { marginTop: SPACING[3] },
});
