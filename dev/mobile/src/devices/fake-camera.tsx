import {
  requestPermission,
  type FakeDevice,
  type PermissionStatus,
} from '@gatepost/dev-stand-ins/phone/devices/fake-device';
import type { CameraLibrary } from '@gatepost/mobile/adapters/qr-scanner-adapter';
import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';

type PermissionResponse = ReturnType<
  CameraLibrary['Camera']['getCameraPermissionsAsync']
>;

function createResponse(status: PermissionStatus): PermissionResponse {
  return Promise.resolve({
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
  });
}

/** The real view reports a code for every frame in which it is visible. */
const FRAMES_PER_SCAN = 3;

const QR_CODE_GEOMETRY = {
  cornerPoints: [],
  bounds: { origin: { x: 0, y: 0 }, size: { width: 0, height: 0 } },
};

/** Stand-in for expo-camera. A `qr_code` input holds a code up to the lens. */
export function createFakeCamera(device: FakeDevice): CameraLibrary {
  function CameraView({
    style,
    onBarcodeScanned,
  }: ComponentProps<CameraLibrary['CameraView']>): ReactElement {
    useEffect(
      () =>
        device.subscribeToInput((input) => {
          if (input.type !== 'qr_code') return;
          for (let index = 0; index < FRAMES_PER_SCAN; index++) {
            onBarcodeScanned?.({
              ...QR_CODE_GEOMETRY,
              type: 'qr',
              data: input.text,
            });
          }
        }),
      [onBarcodeScanned]
    );
    return (
      <View
        testID="camera-view"
        style={[style, { backgroundColor: 'black' }]}
      />
    );
  }

  return {
    CameraView,
    Camera: {
      getCameraPermissionsAsync: () =>
        createResponse(device.settings.getState().cameraPermission),
      requestCameraPermissionsAsync: () =>
        createResponse(requestPermission(device, 'cameraPermission')),
    },
  };
}
