import { Icon, IconLabel, SIZES, SPACING, Text, Touchable } from '@gatepost/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

export function RevocationNote(): ReactElement {
  const { t } = useTranslation('shares', { keyPrefix: 'revocationNote' });
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <IconLabel icon={Info} label={t('summary')} />
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
      </Touchable>
      {isExpanded && (
        <Text variant="small" color="textSecondary">
          {t('explanation')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING[2],
    minHeight: SIZES.touchTarget,
  },
});
