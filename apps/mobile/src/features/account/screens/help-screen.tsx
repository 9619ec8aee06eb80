import { Card, CardHeader, ListGroup, Text } from '@gatepost/ui';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Fence from 'lucide-react-native/icons/fence';
import Link from 'lucide-react-native/icons/link';
import Mic from 'lucide-react-native/icons/mic';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../../components/stack-screen.tsx';
import { PrivacyRow } from '../components/privacy-row.tsx';

const TOPICS = [
  ['notOpening', Fence],
  ['noSignal', Bluetooth],
  ['sharing', Link],
  ['voice', Mic],
  ['lostPhone', Smartphone],
] as const;

export function HelpScreen(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'help' });
  return (
    <StackScreen title={t('title')}>
      {TOPICS.map(([name, icon]) => (
        <Card key={name}>
          <CardHeader icon={icon} title={t(`${name}.title`)} />
          <Text color="textSecondary">{t(`${name}.text`)}</Text>
        </Card>
      ))}
      <ListGroup>
        <PrivacyRow />
      </ListGroup>
    </StackScreen>
  );
}
