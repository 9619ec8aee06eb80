import { FIELD_MESSAGES } from '@gatepost/api-schema';
import { WIFI_FIELD_MESSAGES } from '@gatepost/client';
import { acceptShareStrings } from '../features/accept-share/strings.ts';
import { accountStrings } from '../features/account/strings.ts';
import { activityStrings } from '../features/activity/strings.ts';
import { addGateStrings } from '../features/add-gate/strings.ts';
import { gateDetailStrings } from '../features/gate-detail/strings.ts';
import { gateSettingsStrings } from '../features/gate-settings/strings.ts';
import { linkEntryStrings } from '../features/link-entry/strings.ts';
import { openStrings } from '../features/open/strings.ts';
import { placesManagerStrings } from '../features/places-manager/strings.ts';
import { placesStrings } from '../features/places/strings.ts';
import { sharesStrings } from '../features/shares/strings.ts';
import { signInStrings } from '../features/sign-in/strings.ts';
import { voiceStrings } from '../features/voice-assistant/strings.ts';
import { commonStrings } from './common-strings.ts';
import { setupStrings } from './setup-strings.ts';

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
