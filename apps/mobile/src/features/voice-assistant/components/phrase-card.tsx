import { Banner, Card, IconTile, SPACING, Text } from '@gatepost/ui';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../../hooks/use-adapters.ts';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { previewPhrase } from '../../../voice/gate-catalog.ts';
import { StatusBadge } from './status-badge.tsx';

export interface PhraseCardProps {
  gateId: string;
  isAdded: boolean;
}

export function PhraseCard({ gateId, isAdded }: PhraseCardProps): ReactElement {
  const { t } = useTranslation('voice');
  const { platform } = useAdapters();
  const { spokenName, problem } = useClientState((state) =>
    previewPhrase(state, gateId)
  );
  return (
    <Card>
      <View style={styles.content}>
        <IconTile icon={Mic} size="large" />
        <View style={styles.phrase}>
          <Text variant="label" color="textSecondary" isCentered>
            {t(isAdded ? 'phraseCaption.added' : 'phraseCaption.notAdded')}
          </Text>
          <Text variant="heading" isCentered>
            {t(`${platform}.phrase`, { spokenName })}
          </Text>
        </View>
        <StatusBadge isAdded={isAdded} />
      </View>
      {problem && <Banner message={t(`notices.${problem}`)} />}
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
