import { Card, Section } from '@gatepost/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GateProps } from '../../../components/gate-route.tsx';
import { ShareLimitLabels } from '../../shares/components/share-limit-labels.tsx';

/** One card for each of the member's shares, such as two separate stays. */
export function MemberAccess({ gate }: GateProps): ReactElement {
  const { t } = useTranslation('gateDetail');
  return (
    <Section title={t('yourAccess')}>
      {gate.shares.map((share) => (
        <Card key={share.id}>
          <ShareLimitLabels limits={share} timeZone={gate.timeZone} />
        </Card>
      ))}
    </Section>
  );
}
