import {
  CodeGenerator,
  withMainActivity,
  type ConfigPlugin,
} from 'expo/config-plugins';

const GUARD_SOURCE = `\
    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) intent.data = null`;

/**
 * Android recreates an activity with the intent that first started its task,
 * and expo-linking reports that intent's URL again. Without this guard, a used
 * share link would reopen after each restart of the process. A new link for an
 * existing task arrives through `onNewIntent`, which the guard does not affect.
 */
const withLaunchLinkGuard: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: GUARD_SOURCE,
      tag: 'gatepost-launch-link-guard',
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return mod;
  });

export default withLaunchLinkGuard;
