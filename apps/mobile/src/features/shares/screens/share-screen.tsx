import { Button, EmptyState, ScreenList, SPACING, Text } from '@gatepost/ui';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GateProps } from '../../../components/gate-route.tsx';
import { NameSearchField } from '../../../components/name-search-field.tsx';
import {
  QueryPlaceholder,
  StaleDataBanner,
} from '../../../components/query-status.tsx';
import { StackScreen } from '../../../components/stack-screen.tsx';
import { useShareList } from '../../../hooks/use-share-list.ts';
import { FaceConfirmationSetting } from '../components/face-confirmation-setting.tsx';
import { OtherGatesNotice } from '../components/other-gates-notice.tsx';
import { RevocationNote } from '../components/revocation-note.tsx';
import { RevokeShareSheet } from '../components/revoke-share-sheet.tsx';
import { ShareRow } from '../components/share-row.tsx';
import { ShareTabs } from '../components/share-tabs.tsx';
import { useShareTabs } from '../hooks/use-share-tabs.ts';

/** A shorter list fits on about one screen. */
const MIN_SEARCHABLE_SHARE_COUNT = 5;

export function ShareScreen({ gate }: GateProps): ReactElement {
  const { t } = useTranslation('shares');
  const query = useShareList(gate.id);
  const shares = query.data ?? [];
  const { itemsByTab, tab, searchText, selectTab, searchShares } =
    useShareTabs(shares);
  const [revokedShareId, setRevokedShareId] = useState<string | null>(null);
  const shareToRevoke = shares.find(({ id }) => id === revokedShareId);

  const header = (
    <>
      <StaleDataBanner query={query} />
      <OtherGatesNotice gate={gate} />
      {/* During a search, the results need the space above the keyboard. */}
      {searchText === '' && <FaceConfirmationSetting gate={gate} />}
      {(shares.length >= MIN_SEARCHABLE_SHARE_COUNT || searchText !== '') && (
        <NameSearchField value={searchText} onChange={searchShares} />
      )}
      {shares.length > 0 && (
        <ShareTabs itemsByTab={itemsByTab} value={tab} onChange={selectTab} />
      )}
    </>
  );
  const emptyState =
    shares.length === 0 ? (
      <EmptyState
        icon={UsersRound}
        title={t('empty.title')}
        message={t('empty.message')}
      />
    ) : (
      <Text color="textSecondary" isCentered style={styles.emptyTab}>
        {searchText === '' ? t(`tabs.${tab}.empty`) : t('search.noMatches')}
      </Text>
    );

  return (
    <StackScreen
      title={t('title')}
      subtitle={gate.name}
      isScrollable={false}
      footer={
        <Button
          label={t('newShare')}
          icon={Plus}
          onPress={() => router.navigate(`/gates/${gate.id}/new-share`)}
        />
      }
    >
      <ScreenList
        data={itemsByTab[tab]}
        keyExtractor={({ share }) => share.id}
        renderItem={({ item }) => (
          <ShareRow
            {...item}
            timeZone={gate.timeZone}
            onRevoke={setRevokedShareId}
          />
        )}
        onRefresh={query.refetch}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={header}
        ListEmptyComponent={
          query.data ? emptyState : <QueryPlaceholder query={query} />
        }
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={RevocationNote}
      />
      {shareToRevoke && (
        <RevokeShareSheet
          gate={gate}
          share={shareToRevoke}
          onClose={() => setRevokedShareId(null)}
        />
      )}
    </StackScreen>
  );
}

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  header: { gap: SPACING[3], paddingBottom: SPACING[3] },
  separator: { height: SPACING[2] },
  emptyTab: { paddingVertical: SPACING[6] },
  footer: { paddingTop: SPACING[2] },
});
