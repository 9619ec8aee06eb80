import type { Share } from '@gatepost/api-schema';
import { Button, EmptyState, ScreenList, Section, SPACING } from '@gatepost/ui';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { GateProps } from '../../../components/gate-route.tsx';
import {
  QueryPlaceholder,
  StaleDataBanner,
} from '../../../components/query-status.tsx';
import { StackScreen } from '../../../components/stack-screen.tsx';
import { FaceConfirmationSetting } from '../components/face-confirmation-setting.tsx';
import { ReplaceLinkSheet } from '../components/replace-link-sheet.tsx';
import { RevokeShareSheet } from '../components/revoke-share-sheet.tsx';
import { ShareCard } from '../components/share-card.tsx';
import { useShares } from '../hooks/use-shares.ts';
import {
  createShareListItems,
  type ShareListItem,
} from '../share-list-items.ts';

export function ShareScreen({ gate }: GateProps): ReactElement {
  const { t } = useTranslation('shares');
  const query = useShares(gate.id);
  const shares = query.data ?? [];
  const [shareToRevoke, setShareToRevoke] = useState<Share | null>(null);
  const [shareToRelink, setShareToRelink] = useState<Share | null>(null);

  function renderShare({ share, sectionHeader }: ShareListItem): ReactElement {
    const card = (
      <ShareCard
        share={share}
        timeZone={gate.timeZone}
        onRevoke={setShareToRevoke}
        onReplaceLink={setShareToRelink}
      />
    );
    return sectionHeader ? (
      <Section title={t(`sections.${sectionHeader}`)}>{card}</Section>
    ) : (
      card
    );
  }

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
        data={createShareListItems(shares)}
        keyExtractor={({ share }) => share.id}
        renderItem={({ item }) => renderShare(item)}
        onRefresh={query.refetch}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            <StaleDataBanner query={query} />
            <FaceConfirmationSetting gate={gate} />
          </>
        }
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              icon={UsersRound}
              title={t('empty.title')}
              message={t('empty.message')}
            />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={
          <Section
            title={t('revocation.title')}
            footnote={t('revocation.explanation')}
          />
        }
      />
      {shareToRevoke && (
        <RevokeShareSheet
          gate={gate}
          // The share can be accepted while the sheet is open.
          share={
            shares.find(({ id }) => id === shareToRevoke.id) ?? shareToRevoke
          }
          shares={shares}
          onClose={() => setShareToRevoke(null)}
        />
      )}
      {shareToRelink && (
        <ReplaceLinkSheet
          gate={gate}
          share={shareToRelink}
          onClose={() => setShareToRelink(null)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING[3], paddingBottom: SPACING[4] },
  footer: { paddingTop: SPACING[4] },
});
