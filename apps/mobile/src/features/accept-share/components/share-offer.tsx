import type { SharePreview } from '@gatepost/api-schema';
import {
  Card,
  IconLabel,
  IconTile,
  Section,
  SPACING,
  Text,
} from '@gatepost/ui';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GATE_TYPE_ICONS } from '../../../components/gate-type-icons.ts';
import { ROLE_ICONS } from '../../shares/components/role-icons.ts';
import { ShareLimitLabels } from '../../shares/components/share-limit-labels.tsx';
import { BiometricWarning } from './biometric-warning.tsx';

export interface ShareOfferProps {
  preview: SharePreview;
}

export function ShareOffer({ preview }: ShareOfferProps): ReactElement {
  const { t } = useTranslation(['acceptShare', 'shares']);
  const { ownerName, role, requireBiometric } = preview;
  return (
    <>
      <View style={styles.heading}>
        <IconTile icon={GATE_TYPE_ICONS[preview.gateType]} size="large" />
        <Text variant="title" role="heading" isCentered style={styles.gateName}>
          {preview.gateName}
        </Text>
        <Text color="textSecondary" isCentered>
          {t('offer', { ownerName })}
        </Text>
      </View>
      {requireBiometric && <BiometricWarning />}
      <Section
        title={t('limitsTitle')}
        footnote={t('privacyNote', { ownerName })}
      >
        <Card>
          <IconLabel
            icon={ROLE_ICONS[role]}
            label={t(`shares:roles.${role}`)}
          />
          <ShareLimitLabels limits={preview} timeZone={preview.timeZone} />
          {requireBiometric && (
            <IconLabel icon={ScanFace} label={t('faceRequired')} />
          )}
        </Card>
      </Section>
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
