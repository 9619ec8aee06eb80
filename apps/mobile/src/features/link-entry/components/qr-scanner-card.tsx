import { extractShareToken } from '@gatepost/api-schema';
import {
  Banner,
  Button,
  Card,
  CardHeader,
  createThemedStyles,
  RADIUS,
} from '@gatepost/ui';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../../hooks/use-adapters.ts';
import { useOpenSettings } from '../../../hooks/use-open-settings.ts';
import type { QrScanner } from '../../../ports/app-adapters.ts';

export interface QrScannerCardProps {
  /** Called for every camera frame that shows a share link. */
  onScan: (link: string) => void;
}

export function QrScannerCard({ onScan }: QrScannerCardProps): ReactElement {
  const { t } = useTranslation('linkEntry', { keyPrefix: 'scan' });
  const { qrScanner } = useAdapters();
  // A drawer screen stays mounted, but the camera must stop when it is hidden.
  const isFocused = useIsFocused();
  return (
    <Card>
      <CardHeader
        icon={QrCode}
        title={t('title')}
        description={t(qrScanner ? 'instruction' : 'systemCamera')}
      />
      {qrScanner && isFocused && (
        <Viewfinder scanner={qrScanner} onScan={onScan} />
      )}
    </Card>
  );
}

interface ViewfinderProps extends QrScannerCardProps {
  scanner: QrScanner;
}

function Viewfinder({ scanner, onScan }: ViewfinderProps): ReactElement | null {
  const { t } = useTranslation(['linkEntry', 'common']);
  const styles = useStyles();
  const openSettings = useOpenSettings();
  const [hasInvalidCode, setHasInvalidCode] = useState(false);
  const permissionQuery = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: () => scanner.getPermission(),
  });
  const permissionRequest = useMutation({
    mutationFn: () => scanner.requestPermission(),
    onSettled: () => permissionQuery.refetch(),
  });

  function handleBarcode({ data }: { data: string }): void {
    const isShareLink = extractShareToken(data) !== null;
    setHasInvalidCode(!isShareLink);
    if (isShareLink) onScan(data);
  }

  switch (permissionQuery.data) {
    case undefined:
      return null;
    case 'undetermined':
      return (
        <Button
          label={t('scan.start')}
          icon={Camera}
          variant="secondary"
          isBusy={permissionRequest.isPending}
          onPress={permissionRequest.mutate}
        />
      );
    case 'denied':
      return (
        <Banner
          message={t('scan.denied')}
          action={{
            label: t('common:openSettings'),
            onPress: () => openSettings('app'),
          }}
        />
      );
    case 'granted':
      return (
        <>
          <View
            role="group"
            aria-label={t('scan.viewfinder')}
            style={styles.viewfinder}
          >
            <scanner.CameraView
              barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
              onBarcodeScanned={handleBarcode}
              style={StyleSheet.absoluteFill}
            />
            <View style={styles.frame} />
          </View>
          {hasInvalidCode && (
            <Banner tone="danger" message={t('scan.invalidCode')} />
          )}
        </>
      );
  }
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewfinder: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
  },
  frame: {
    width: '55%',
    aspectRatio: 1,
    borderWidth: 2,
    borderColor: colors.qrCodeBackground,
    borderRadius: RADIUS.card,
  },
}));
