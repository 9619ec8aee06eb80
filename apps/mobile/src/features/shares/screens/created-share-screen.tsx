import { Button } from '@gatepost/ui';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  navigateBack,
  StackScreen,
} from '../../../components/stack-screen.tsx';
import { ShareLinkActions } from '../components/share-link-actions.tsx';
import {
  ShareLinkView,
  type ShareLinkProps,
} from '../components/share-link-view.tsx';

export interface CreatedShareScreenProps extends ShareLinkProps {
  onRepeat: () => void;
}

export function CreatedShareScreen({
  onRepeat,
  ...linkProps
}: CreatedShareScreenProps): ReactElement {
  const { t } = useTranslation(['shares', 'common']);
  return (
    <StackScreen
      title={t('link.title', { label: linkProps.share.label })}
      headerActions={
        <Button
          label={t('common:done')}
          variant="ghost"
          isCompact
          onPress={navigateBack}
        />
      }
      footer={
        <>
          <ShareLinkActions {...linkProps} />
          <Button
            label={t('link.repeat')}
            icon={CopyPlus}
            variant="ghost"
            onPress={onRepeat}
          />
        </>
      }
    >
      <ShareLinkView {...linkProps} />
    </StackScreen>
  );
}
