import type { PageFunctions } from '@gatepost/dev-mobile/rpc/phone-contract';
import type { Remote } from '@gatepost/dev-mobile/rpc/socket-rpc';
import {
  isAppActive,
  type BiometricResult,
} from '@gatepost/dev-stand-ins/phone/devices/fake-device';
import type { AssistantReply } from '@gatepost/dev-stand-ins/phone/voice/fake-voice-assistant';

import type { PhoneControls } from '../controls/control-types.ts';
import type { PageConnection } from './page-connection.ts';
import type { PhoneContext } from './phone-context.ts';

export function createPhoneControls(
  { device, state, storage, central }: PhoneContext,
  { callPage, notifyPage, killPage }: PageConnection
): PhoneControls {
  function isPromptPending(): boolean {
    return state.getState().dialog?.type === 'biometric_prompt';
  }

  function answerBiometricPrompt(result: BiometricResult): Promise<void> {
    state.setState({ dialog: null });
    return callPage((page) =>
      page.sendInput({ type: 'biometric_answer', result })
    );
  }

  async function invokeAssistant(
    phrase: string | null,
    requestReply: (page: Remote<PageFunctions>) => Promise<AssistantReply>
  ): Promise<AssistantReply> {
    const dialog = { type: 'assistant', phrase, reply: null } as const;
    if (!isPromptPending()) state.setState({ dialog });
    const reply = await callPage(requestReply);
    // The app may have replaced the assistant with its biometric prompt.
    if (state.getState().dialog === dialog) {
      const isHandedToApp =
        reply.status === 'requiresForeground' && !reply.choices;
      state.setState({ dialog: isHandedToApp ? null : { ...dialog, reply } });
    }
    return reply;
  }

  function closeApp(): Promise<void> {
    state.setState({ shouldLaunchApp: false });
    return killPage();
  }

  return {
    closeApp,
    async updateSettings(changes) {
      device.settings.setState(changes);
      await notifyPage((page) => page.applySettings(changes));
      if (isPromptPending() && !isAppActive(device.settings.getState()))
        await answerBiometricPrompt('interrupted');
    },
    setRssi(rssiDbm, controllerId) {
      central.setRssi(rssiDbm, controllerId);
      if (controllerId === undefined) state.setState({ rssiDbm });
    },
    setNetworkFault: (networkFault) => state.setState({ networkFault }),
    setResponseFault: (responseFault) => state.setState({ responseFault }),
    setConnectionDelay(connectionDelayMs) {
      central.conditions.connectionDelayMs = connectionDelayMs;
      state.setState({ connectionDelayMs });
    },
    launchApp: () => callPage((page) => page.launchApp()),
    reinstallApp() {
      storage.eraseAppData(device.platform);
      device.settings.setState({
        bluetoothPermission: 'undetermined',
        cameraPermission: 'undetermined',
      });
      return closeApp();
    },
    restoreFromBackup() {
      storage.invalidateSecureItems();
      return closeApp();
    },
    openLink: (url) => callPage((page) => page.openLink(url)),
    showQrCode: (text) =>
      callPage((page) => page.sendInput({ type: 'qr_code', text })),
    answerBiometricPrompt,
    dismissDialog: () => state.setState({ dialog: null }),
    runBackgroundTask: () => callPage((page) => page.runBackgroundTask()),
    emitPushMessage: (message) =>
      callPage((page) => page.emitPushMessage(message)),
    speakPhrase: (phrase, options) =>
      invokeAssistant(phrase, (page) => page.speakPhrase(phrase, options)),
    answerQuestion: (choice) =>
      invokeAssistant(choice, (page) => page.answerQuestion(choice)),
    launchShortcut: (gateId) =>
      invokeAssistant(null, (page) => page.launchShortcut(gateId)),
    tapTile: () => invokeAssistant(null, (page) => page.tapTile()),
  };
}
