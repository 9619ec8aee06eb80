import {
  Banner,
  Icon,
  ListGroup,
  ListRow,
  Section,
  showToast,
} from '@gatepost/ui';
import ExternalLink from 'lucide-react-native/icons/external-link';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import PanelTop from 'lucide-react-native/icons/panel-top';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GateProps } from '../../../components/gate-route.tsx';
import { useAdapters } from '../../../hooks/use-adapters.ts';

export function ShortcutsSection({ gate }: GateProps): ReactElement {
  const { t } = useTranslation(['voice', 'common']);
  const { platform, voiceModule, reportError } = useAdapters();
  const [manualSteps, setManualSteps] = useState<string | null>(null);

  function runAction(action: () => Promise<void>): void {
    setManualSteps(null);
    action().catch((error: unknown) => {
      reportError(error);
      showToast('error', t('common:errors.unexpected'));
    });
  }

  async function addTile(): Promise<void> {
    if (await voiceModule.requestAddTile?.(gate.id)) {
      showToast('success', t('shortcuts.tileAdded', { gateName: gate.name }));
    } else {
      setManualSteps(t('shortcuts.tileNotAdded'));
    }
  }

  async function pinShortcut(): Promise<void> {
    // The launcher shows its own confirmation.
    const isRequested = await voiceModule.requestPinShortcut?.(gate.id);
    if (!isRequested) setManualSteps(t('shortcuts.pinUnsupported'));
  }

  return (
    <Section title={t('shortcuts.section')}>
      {manualSteps !== null && <Banner tone="info" message={manualSteps} />}
      <ListGroup>
        {platform === 'android' && (
          <ListRow
            icon={PanelTop}
            title={t('shortcuts.tileTitle')}
            description={t('shortcuts.tileDescription')}
            trailing={<Icon icon={Plus} />}
            onPress={() => runAction(addTile)}
          />
        )}
        {platform === 'android' && (
          <ListRow
            icon={LayoutGrid}
            title={t('shortcuts.pinTitle')}
            description={t('shortcuts.pinDescription')}
            trailing={<Icon icon={Plus} />}
            onPress={() => runAction(pinShortcut)}
          />
        )}
        <ListRow
          icon={Settings}
          title={t(`${platform}.settingsTitle`)}
          description={t(`${platform}.settingsDescription`)}
          trailing={<Icon icon={ExternalLink} />}
          onPress={() => runAction(() => voiceModule.openShortcutSettings())}
        />
      </ListGroup>
    </Section>
  );
}
