import { Banner, Card, IconTile, SPACING, Text } from '@gatepost/ui';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../../hooks/use-adapters.ts';
import type { PhrasePreview } from '../../../voice/own-names.ts';
import { StatusBadge } from './status-badge.tsx';

export interface PhraseCardProps extends PhrasePreview {
  gateName: string;
  isAdded: boolean;
}

export function PhraseCard({
  spokenName,
  problem,
  gateName,
  isAdded,
}: PhraseCardProps): ReactElement {
  const { t } = useTranslation('voice');
  const { platform } = useAdapters();
  return (
    <Card>
      <View style={styles.content}>
        <IconTile icon={Mic} size="large" />
        <View style={styles.phrase}>
          <Text variant="label" color="textSecondary" isCentered>
            {t(isAdded ? 'phraseCaption.added' : 'phraseCaption.notAdded')}
          </Text>
          <Text variant="heading" isCentered>
            {t(`${platform}.phrase`, { spokenName: spokenName || '…' })}
          </Text>
        </View>
        <StatusBadge isAdded={isAdded} />
      </View>
      {problem && <Banner message={t(`notices.${problem}`, { gateName })} />}
      {platform === 'android' && (
        <Banner tone="neutral" message={t('notices.gemini')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    gap: SPACING[3],
    paddingVertical: SPACING[2],
  },
  phrase: { alignSelf: 'stretch', gap: SPACING[1] },
});
