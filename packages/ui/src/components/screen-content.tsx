import {
  createContext,
  use,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  FlatList,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';
import { useTheme } from '../theme/use-theme.ts';
import { SPACING } from '../tokens/index.ts';

/** The part of the bottom safe-area inset that no footer covers. */
export const BottomInsetContext = createContext(0);

/** In screen heights. The default of 21 would keep over 100 cards mounted. */
const RENDER_WINDOW_SIZE = 7;

export interface RefreshProps {
  /** Enables pull to refresh. The spinner stays until the promise settles. */
  onRefresh?: () => Promise<unknown>;
}

type ScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'refreshControl'
>;

function useScrollProps(onRefresh: RefreshProps['onRefresh']): ScrollProps {
  const { colors } = useTheme();
  const paddingBottom = use(BottomInsetContext) + SPACING[6];
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    await Promise.allSettled([onRefresh?.()]);
    setIsRefreshing(false);
  }

  return {
    contentContainerStyle: [styles.content, { paddingBottom }],
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={() => void refreshContent()}
        tintColor={colors.textSecondary}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surfaceRaised}
      />
    ),
  };
}

export interface ScreenScrollViewProps extends RefreshProps {
  children: ReactNode;
}

export function ScreenScrollView({
  onRefresh,
  children,
}: ScreenScrollViewProps): ReactElement {
  const scrollProps = useScrollProps(onRefresh);
  return (
    <ScrollView
      {...scrollProps}
      contentContainerStyle={[
        scrollProps.contentContainerStyle,
        styles.spacedContent,
      ]}
    >
      {children}
    </ScrollView>
  );
}

export type ScreenListProps<Item> = Omit<
  FlatListProps<Item>,
  'onRefresh' | keyof ScrollProps
> &
  RefreshProps;

/** A virtualised list with the screen's gutters, for a `Screen` that does not scroll. */
export function ScreenList<Item>({
  onRefresh,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  return (
    <FlatList
      // FlatList does not count `gap` when it sizes the space of unmounted rows.
      ItemSeparatorComponent={RowSeparator}
      windowSize={RENDER_WINDOW_SIZE}
      {...listProps}
      {...useScrollProps(onRefresh)}
    />
  );
}

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING[4],
    paddingTop: SPACING[2],
  },
  spacedContent: { gap: SPACING[4] },
  separator: { height: SPACING[3] },
});
