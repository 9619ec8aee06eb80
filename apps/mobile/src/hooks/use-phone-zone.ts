import { useState } from 'react';
import { parsePhoneZone } from '../time/time-zones.ts';
import { useAdapters } from './use-adapters.ts';

/** Null if the phone reports nothing that can be a gate's time zone. */
export function usePhoneZone(): string | null {
  const { deviceInfo } = useAdapters();
  const [phoneZone] = useState(() => parsePhoneZone(deviceInfo.getTimeZone()));
  return phoneZone;
}
