import { Button, Card, ListGroup, ListRow, Section } from '@gatepost/ui';
import { router } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Link2 from 'lucide-react-native/icons/link-2';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GateProps } from '../../../components/gate-route.tsx';
import { GATE_TYPE_ICONS } from '../../../components/gate-type-icons.ts';
import { StaleDataBanner } from '../../../components/query-status.tsx';
import { StackScreen } from '../../../components/stack-screen.tsx';
import { useShareList } from '../../../hooks/use-share-list.ts';
import { useTimedClientState } from '../../../hooks/use-timed-client-state.ts';
import { DeliveryStatus } from '../components/delivery-status.tsx';
import { OtherGatesNotice } from '../components/other-gates-notice.tsx';
import { ReplaceLinkSheet } from '../components/replace-link-sheet.tsx';
import { RevokeShareSheet } from '../components/revoke-share-sheet.tsx';
import { ShareLimitLabels } from '../components/share-limit-labels.tsx';
import { ShareRoute, type ShareProps } from '../components/share-route.tsx';
import { ShareSummary } from '../components/share-summary.tsx';
import { useOwnedGates } from '../hooks/use-owned-gates.ts';
import {
  canEditShare,
  canRevokeShare,
  getShareState,
  getWithdrawal,
} from '../share-state.ts';

export function ShareDetailScreen({ gate }: GateProps): ReactElement {
  return <ShareRoute gate={gate} screen={ShareDetail} />;
}

function ShareDetail({ gate, share }: ShareProps): ReactElement {
  const { t } = useTranslation('shares');
  const query = useShareList(gate.id);
  const [sheetName, setSheetName] = useState<'revoke' | 'replaceLink' | null>(
    null
  );
  const { state, canEdit, canRevoke } = useTimedClientState(
    (_state, timeMs) => ({
      state: getShareState(share, timeMs),
      canEdit: canEditShare(share, timeMs),
      canRevoke: canRevokeShare(share, timeMs),
    })
  );
  const { timeZone } = gate;
  const sheetProps = { gate, share, onClose: () => setSheetName(null) };

  const editButton = (
    <Button
      label={t(state === 'expired' ? 'edit.extend' : 'edit.action')}
      icon={Pencil}
      onPress={() =>
        router.navigate(`/gates/${gate.id}/shares/${share.id}/edit`)
      }
    />
  );

  return (
    <StackScreen
      title={t('detail.title')}
      subtitle={gate.name}
      footer={canEdit ? editButton : undefined}
      onRefresh={query.refetch}
    >
      <StaleDataBanner query={query} />
      <Card>
        <ShareSummary share={share} state={state} timeZone={timeZone} />
        <DeliveryStatus share={share} timeZone={timeZone} />
      </Card>
      {getWithdrawal(share) && <OtherGatesNotice gate={gate} />}
      <Section title={t(canRevoke ? 'detail.limits' : 'detail.formerLimits')}>
        <Card>
          <ShareLimitLabels limits={share} timeZone={timeZone} />
        </Card>
      </Section>
      <RelatedShares share={share} />
      <ListGroup>
        {canRevoke && share.recipientId === null && (
          <ListRow
            icon={Link2}
            title={t('replaceLink.action')}
            description={t('replaceLink.hint')}
            onPress={() => setSheetName('replaceLink')}
          />
        )}
        <ListRow
          icon={CopyPlus}
          title={t('link.repeat')}
          description={t('link.repeatHint')}
          onPress={() =>
            router.navigate(
              `/gates/${gate.id}/new-share?templateId=${share.id}`
            )
          }
        />
        {canRevoke && (
          <ListRow
            icon={UserRoundX}
            tone="danger"
            title={t('revoke.action')}
            onPress={() => setSheetName('revoke')}
          />
        )}
      </ListGroup>
      {sheetName === 'revoke' && <RevokeShareSheet {...sheetProps} />}
      {sheetName === 'replaceLink' && <ReplaceLinkSheet {...sheetProps} />}
    </StackScreen>
  );
}

function RelatedShares({
  share,
}: Pick<ShareProps, 'share'>): ReactElement | null {
  const { t } = useTranslation('shares');
  const rows = useOwnedGates().flatMap((gate) =>
    share.relatedShares
      .filter(({ gateId }) => gateId === gate.id)
      .map(({ id }) => (
        <ListRow
          key={id}
          icon={GATE_TYPE_ICONS[gate.type]}
          title={gate.name}
          onPress={() => router.push(`/gates/${gate.id}/shares/${id}`)}
        />
      ))
  );
  if (rows.length === 0) return null;
  return (
    <Section title={t('detail.otherGates')}>
      <ListGroup>{rows}</ListGroup>
    </Section>
  );
}
