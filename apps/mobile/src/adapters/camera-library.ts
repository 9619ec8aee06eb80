import { Camera, CameraView } from 'expo-camera';
import type { CameraLibrary } from './qr-scanner-adapter.ts';

export const cameraLibrary: CameraLibrary | null = { Camera, CameraView };
