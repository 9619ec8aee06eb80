import type { Remote } from '@gatepost/dev-mobile/rpc/socket-rpc';

import type {
  PhoneControls,
  PhoneSnapshot,
} from '../../controls/control-types.ts';
import { runControl } from '../simulator-store.ts';

export function runPhoneControl(
  phone: PhoneSnapshot,
  action: (controls: Remote<PhoneControls>) => Promise<unknown>
): void {
  runControl((client) => action(client.getPhone(phone.id)));
}

/** Finds the link that a messenger would make tappable. */
export function findLink(text: string): string | undefined {
  return /\w+:\/\/\S+/.exec(text)?.[0];
}

export function openLinkInText(phone: PhoneSnapshot, text: string): void {
  const url = findLink(text);
  if (url) runPhoneControl(phone, ({ openLink }) => openLink(url));
}
