// On Android, expo-camera depends on ML Kit, which reports usage to Google, so
// package.json excludes it from autolinking and importing it would throw.
export const cameraLibrary = null;
