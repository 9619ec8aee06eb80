import type { CameraPermission, QrScanner } from '../ports/app-adapters.ts';

interface PermissionResponse {
  granted: boolean;
  canAskAgain: boolean;
}

/** The part of expo-camera that the app uses. */
export interface CameraLibrary {
  CameraView: QrScanner['CameraView'];
  Camera: {
    getCameraPermissionsAsync(): Promise<PermissionResponse>;
    requestCameraPermissionsAsync(): Promise<PermissionResponse>;
  };
}

function mapPermission(response: PermissionResponse): CameraPermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

export function createQrScannerAdapter({
  Camera,
  CameraView,
}: CameraLibrary): QrScanner {
  return {
    CameraView,
    getPermission: () => Camera.getCameraPermissionsAsync().then(mapPermission),
    requestPermission: () =>
      Camera.requestCameraPermissionsAsync().then(mapPermission),
  };
}
