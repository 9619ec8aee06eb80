import type { BiometricResult } from '@gatepost/dev-stand-ins/phone/devices/fake-device';
import {
  AudioLines,
  Globe,
  ScanFace,
  Settings,
  Share,
  type LucideIcon,
} from 'lucide-react';
import type { ReactElement } from 'react';

import type {
  PhoneSnapshot,
  SystemDialog,
} from '../../controls/control-types.ts';
import { Button } from '../components/button.tsx';
import { useSimulatorStore } from '../simulator-store.ts';
import { openLinkInText, runPhoneControl } from './phone-actions.ts';

type DialogAction = [label: string, runAction: () => void];

interface DialogContent {
  icon: LucideIcon;
  title: string;
  message: string;
  actions: DialogAction[];
}

const BIOMETRIC_ANSWERS: [label: string, result: BiometricResult][] = [
  ['Show the right face', 'pass'],
  ['Show another face', 'not_recognized'],
  ['Cancel', 'cancel'],
];

function showText(text: string): void {
  window.open(
    URL.createObjectURL(new Blob([text], { type: 'text/plain;charset=utf-8' }))
  );
}

function describeDialog(
  dialog: SystemDialog,
  phone: PhoneSnapshot,
  otherPhones: PhoneSnapshot[]
): DialogContent {
  function dismissDialog(): void {
    runPhoneControl(phone, (controls) => controls.dismissDialog());
  }
  const closeAction: DialogAction = ['Close', dismissDialog];

  switch (dialog.type) {
    case 'biometric_prompt':
      return {
        icon: ScanFace,
        title: 'Face recognition',
        message: dialog.message,
        actions: BIOMETRIC_ANSWERS.map(([label, result]) => [
          label,
          () =>
            runPhoneControl(phone, (controls) =>
              controls.answerBiometricPrompt(result)
            ),
        ]),
      };
    case 'share_sheet':
      return {
        icon: Share,
        title: 'Share',
        message: dialog.message,
        actions: [
          ...otherPhones.map((recipient): DialogAction => [
            `Send to the ${recipient.deviceName}`,
            () => {
              openLinkInText(recipient, dialog.message);
              dismissDialog();
            },
          ]),
          closeAction,
        ],
      };
    case 'shared_file':
      return {
        icon: Share,
        title: 'Share',
        message: dialog.name,
        actions: [['Show the file', () => showText(dialog.text)], closeAction],
      };
    case 'url_opened':
      return {
        icon: Globe,
        title: 'Browser',
        message: dialog.url,
        actions: [
          ['Show the page', () => window.open(dialog.url)],
          closeAction,
        ],
      };
    case 'settings_opened':
      return {
        icon: Settings,
        title: 'Settings',
        message: `A real phone shows its settings now. Here, use the ${phone.deviceName} controls.`,
        actions: [closeAction],
      };
    case 'assistant':
      return {
        icon: AudioLines,
        title: dialog.phrase === null ? 'Gatepost' : `“${dialog.phrase}”`,
        message: dialog.reply?.message ?? 'One moment…',
        actions: dialog.reply?.choices?.map((choice) => [
          choice,
          () =>
            runPhoneControl(phone, ({ answerQuestion }) =>
              answerQuestion(choice)
            ),
        ]) ?? [closeAction],
      };
  }
}

interface SystemDialogViewProps {
  phone: PhoneSnapshot;
  dialog: SystemDialog;
}

export function SystemDialogView({
  phone,
  dialog,
}: SystemDialogViewProps): ReactElement {
  const phones = useSimulatorStore((state) => state.snapshot?.phones);
  const otherPhones = phones?.filter(({ id }) => id !== phone.id) ?? [];
  const {
    icon: Icon,
    title,
    message,
    actions,
  } = describeDialog(dialog, phone, otherPhones);

  return (
    <div className="system-dialog" role="dialog" aria-label={title}>
      <Icon />
      <strong>{title}</strong>
      <p role="status">{message}</p>
      {actions.map(([label, runAction], index) => (
        <Button
          key={label}
          variant={index === 0 && actions.length > 1 ? 'primary' : undefined}
          onClick={runAction}
        >
          {label}
        </Button>
      ))}
    </div>
  );
}
