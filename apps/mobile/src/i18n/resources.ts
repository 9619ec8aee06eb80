import { FIELD_MESSAGES } from '@gatepost/api-schema';
import { WIFI_FIELD_MESSAGES } from '@gatepost/client';
import { acceptShareStrings } from './strings/accept-share.ts';
import { accountStrings } from './strings/account.ts';
import { activityStrings } from './strings/activity.ts';
import { addGateStrings } from './strings/add-gate.ts';
import { gateDetailStrings } from './strings/gate-detail.ts';
import { gateSettingsStrings } from './strings/gate-settings.ts';
import { linkEntryStrings } from './strings/link-entry.ts';
import { openStrings } from './strings/open.ts';
import { placesManagerStrings } from './strings/places-manager.ts';
import { placesStrings } from './strings/places.ts';
import { sharesStrings } from './strings/shares.ts';
import { signInStrings } from './strings/sign-in.ts';
import { voiceStrings } from './strings/voice-assistant.ts';
import { commonStrings } from './strings/common.ts';
import { setupStrings } from './strings/setup.ts';

/** The English text, by i18next namespace. */
export const resources = {
  common: commonStrings,
  fields: { ...FIELD_MESSAGES, ...WIFI_FIELD_MESSAGES },
  setup: setupStrings,
  open: openStrings,
  addGate: addGateStrings,
  gateDetail: gateDetailStrings,
  places: placesStrings,
  signIn: signInStrings,
  voice: voiceStrings,
  acceptShare: acceptShareStrings,
  account: accountStrings,
  activity: activityStrings,
  gateSettings: gateSettingsStrings,
  linkEntry: linkEntryStrings,
  placesManager: placesManagerStrings,
  shares: sharesStrings,
} as const;
