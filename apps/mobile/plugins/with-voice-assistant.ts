import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

interface VoiceAssistantOptions {
  /** Needs Android 16 and the publisher's registration with Google. */
  isAppFunctionEnabled?: boolean;
}

const MODULE_PACKAGE = 'com.gatepost.voice';
const OPEN_GATE_ACTIVITY_NAME = `${MODULE_PACKAGE}.OpenGateActivity`;

function createActionFilter(
  actionName: string
): { action: { $: { 'android:name': string } }[] }[] {
  return [{ action: [{ $: { 'android:name': actionName } }] }];
}

// App Actions needs it exported, so it opens a gate only for the install's secret.
const OPEN_GATE_ACTIVITY = {
  $: {
    'android:name': OPEN_GATE_ACTIVITY_NAME,
    'android:exported': 'true',
    'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
    'android:configChanges':
      'keyboard|keyboardHidden|orientation|screenLayout|screenSize|smallestScreenSize|uiMode',
    // A separate task per launch keeps the app's own task in the background.
    'android:taskAffinity': '',
    'android:documentLaunchMode': 'always',
    'android:excludeFromRecents': 'true',
    'android:showWhenLocked': 'true',
  } as const,
};

const TASK_SERVICE = {
  $: {
    'android:name': `${MODULE_PACKAGE}.VoiceTaskService`,
    'android:exported': 'false',
    'android:foregroundServiceType': 'shortService',
  } as const,
};

const TILE_SERVICE = {
  $: {
    'android:name': `${MODULE_PACKAGE}.GateTileService`,
    'android:exported': 'true',
    'android:permission': 'android.permission.BIND_QUICK_SETTINGS_TILE',
    'android:label': '@string/voice_tile_label',
    'android:icon': '@drawable/voice_gate',
  } as const,
  'intent-filter': createActionFilter(
    'android.service.quicksettings.action.QS_TILE'
  ),
};

const APP_FUNCTION_SERVICE = {
  $: {
    'android:name': `${MODULE_PACKAGE}.GateAppFunctionService`,
    'android:exported': 'true',
    'android:permission': 'android.permission.BIND_APP_FUNCTION_SERVICE',
  } as const,
  property: Object.entries({
    'android.app.appfunctions.schema': 'app_functions_schema.xsd',
    'android.app.appfunctions.v2': 'gate_app_functions.xml',
  }).map(([name, value]) => ({
    $: { 'android:name': name, 'android:value': value },
  })),
  'intent-filter': createActionFilter(
    'android.app.appfunctions.AppFunctionService'
  ),
};

/** Prebuild also runs on an existing project, whose entries it must replace. */
function omitModuleComponents<
  Component extends { $: { 'android:name': string } },
>(components: Component[] = []): Component[] {
  return components.filter(
    ({ $ }) => !$['android:name'].startsWith(`${MODULE_PACKAGE}.`)
  );
}

const withComponents: ConfigPlugin<VoiceAssistantOptions> = (config, options) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults
    );
    application.activity = [
      ...omitModuleComponents(application.activity),
      OPEN_GATE_ACTIVITY,
    ];
    application.service = [
      ...omitModuleComponents(application.service),
      TASK_SERVICE,
      TILE_SERVICE,
      ...(options.isAppFunctionEnabled ? [APP_FUNCTION_SERVICE] : []),
    ];
    return mod;
  });

const withShortcutsMetadata: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    // The helper is typed for <application>; <activity> has the same children.
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults),
      'android.app.shortcuts',
      '@xml/shortcuts',
      'resource'
    );
    return mod;
  });

/** `targetPackage` must be a literal, so the module cannot ship this file. */
const withShortcutsXml: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const intent = {
        $: {
          'android:action': 'android.intent.action.VIEW',
          'android:targetPackage': mod.android?.package,
          'android:targetClass': OPEN_GATE_ACTIVITY_NAME,
        },
        parameter: {
          $: { 'android:name': 'feature', 'android:key': 'feature' },
        },
      };
      await XML.writeXMLAsync({
        path: `${mod.modRequest.platformProjectRoot}/app/src/main/res/xml/shortcuts.xml`,
        xml: {
          shortcuts: {
            $: {
              'xmlns:android': 'http://schemas.android.com/apk/res/android',
            },
            capability: {
              $: { 'android:name': 'actions.intent.OPEN_APP_FEATURE' },
              intent,
            },
          },
        },
      });
      return mod;
    },
  ]);

const withAppFunctionProperty: ConfigPlugin<VoiceAssistantOptions> = (
  config,
  options
) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'gatepost.isAppFunctionEnabled',
      String(options.isAppFunctionEnabled ?? false)
    );
    return mod;
  });

/**
 * Declares the voice module's Android components. On iOS the module needs only
 * `experiments.inlineModules` in the app config.
 */
const withVoiceAssistant: ConfigPlugin<VoiceAssistantOptions | undefined> = (
  config,
  options = {}
) =>
  withPlugins(config, [
    [
      AndroidConfig.Permissions.withPermissions,
      ['android.permission.FOREGROUND_SERVICE', 'android.permission.WAKE_LOCK'],
    ],
    [withComponents, options],
    withShortcutsMetadata,
    withShortcutsXml,
    [withAppFunctionProperty, options],
  ]);

export default withVoiceAssistant;
