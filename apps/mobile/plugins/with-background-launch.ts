import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const APP_LOADER_METADATA = {
  'android:name': 'org.unimodules.core.AppLoader#react-native-headless',
  'android:value': 'com.gatepost.voice.PersistentAppLoader',
  'tools:replace': 'android:value',
};

/** Replaces the loader that expo-modules-core's manifest declares. */
const withAppLoader: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { Manifest } = AndroidConfig;
    const application = Manifest.getMainApplicationOrThrow(
      Manifest.ensureToolsAvailable(mod.modResults)
    );
    Manifest.removeMetaDataItemFromMainApplication(
      application,
      APP_LOADER_METADATA['android:name']
    );
    (application['meta-data'] ??= []).push({ $: APP_LOADER_METADATA });
    return mod;
  });

/** On iOS, expo-task-manager has no loader: it queues a task until JavaScript runs. */
const withReactHostLaunch: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: '    ReactHostLauncher.startHostUnlessSceneConnects()',
      tag: 'gatepost-background-launch',
      anchor: /return super\.application\(.*didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '    //',
    }).contents;
    return mod;
  });

/** expo-task-manager adds `fetch`, but the task is a `processing` task. */
const withoutFetchMode: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes?.filter(
      (mode) => mode !== 'fetch'
    );
    return mod;
  });

/** Starts JavaScript for the background task, and keeps it running afterwards. */
const withBackgroundLaunch: ConfigPlugin = (config) =>
  withPlugins(config, [withAppLoader, withReactHostLaunch, withoutFetchMode]);

export default withBackgroundLaunch;
