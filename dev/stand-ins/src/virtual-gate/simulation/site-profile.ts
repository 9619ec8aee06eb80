import type { SeededRandom } from '../../environment/seeded-random.ts';
import type { GateSettings } from '../gate-model.ts';

/** The hardware of an episode, and the probabilities that decide which transport it exercises most. */
export interface SiteProfile {
  settings: Partial<GateSettings>;
  hasSensor: boolean;
  controllerOnlineRate: number;
  phoneOnlineRate: number;
  inRangeRate: number;
}

const COVERAGES = [
  { controllerOnlineRate: 0.9, phoneOnlineRate: 0.9, inRangeRate: 0.5 },
  { controllerOnlineRate: 0.4, phoneOnlineRate: 0.3, inRangeRate: 0.9 },
  // Phones without signal depend on renewals.
  { controllerOnlineRate: 0.9, phoneOnlineRate: 0.02, inRangeRate: 0.9 },
  { controllerOnlineRate: 0, phoneOnlineRate: 0.3, inRangeRate: 0.9 },
];

const INSTALLATIONS: Partial<GateSettings>[] = [
  { type: 'gate' },
  { type: 'gate', relayMs: 5000 },
  { type: 'door', relayMs: 5000 },
  { type: 'garage', motorInput: 'toggle', travelTimeMs: 8000 },
  { type: 'garage', motorInput: 'toggle', travelTimeMs: 20_000 },
];

export function selectSiteProfile(random: SeededRandom): SiteProfile {
  return {
    ...random.pickItem(COVERAGES),
    settings: {
      ...random.pickItem(INSTALLATIONS),
      guestBiometric: random.getBoolean(0.3),
    },
    hasSensor: random.getBoolean(0.6),
  };
}
