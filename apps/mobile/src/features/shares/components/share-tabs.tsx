import {
  createThemedStyles,
  RADIUS,
  SIZES,
  SPACING,
  Text,
  Touchable,
} from '@gatepost/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  getShareTab,
  SHARE_TABS,
  type ShareListItem,
  type ShareTab,
} from '../share-list-items.ts';

export interface ShareTabsProps {
  itemsByTab: Record<ShareTab, ShareListItem[]>;
  value: ShareTab;
  onChange: (tab: ShareTab) => void;
}

export function ShareTabs({
  itemsByTab,
  value,
  onChange,
}: ShareTabsProps): ReactElement {
  const { t } = useTranslation('shares', { keyPrefix: 'tabs' });
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {SHARE_TABS.map((tab) => {
        const isSelected = tab === value;
        const shareCount = itemsByTab[tab].filter(
          ({ state }) => getShareTab(state) === tab
        ).length;
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text
              variant="smallStrong"
              color="textSecondary"
              tone={isSelected ? 'accent' : undefined}
            >
              {t(`${tab}.label`, { shareCount })}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING[2] },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING[2],
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
  selectedTab: {
    borderColor: colors.accent,
    backgroundColor: tones.accent.background,
  },
}));
