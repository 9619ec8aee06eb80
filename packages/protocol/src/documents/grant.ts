import type {
  AccessWindow,
  OffsetTransition,
} from '../access/access-window.ts';
import type { AccessCredential } from '../access/evaluate-access.ts';
import {
  BOOLEAN,
  defineEnum,
  defineList,
  defineNullable,
  defineStruct,
  INT16,
  KEY,
  TEXT,
  TIME_MS,
  UINT16,
  UINT32,
  UINT8,
  UUID,
} from '../encoding/codec.ts';
import { ROLES } from '../enums.ts';
import { GRANT_BACKDATE_MS, GRANT_MAX_VALIDITY_MS } from '../limits.ts';
import { defineDocument } from './signed-document.ts';

/** Signed by the server: lets one phone open one gate without the internet. */
export interface Grant extends AccessCredential {
  controllerId: string;
  gateId: string;
  userId: string;
  devicePublicKey: Uint8Array;
  issuedAtMs: number;
  accessWindow: AccessWindow;
}

/** The leading fields of both a grant and an open command. */
export const CREDENTIAL_FIELDS = {
  controllerId: TEXT,
  gateId: UUID,
  userId: UUID,
  deviceId: UUID,
  shareId: defineNullable(UUID),
  role: defineEnum(ROLES),
  requireBiometric: BOOLEAN,
  seq: UINT32,
};

export const SCHEDULE_FIELDS = {
  weekdays: defineNullable(UINT8),
  dayStart: defineNullable(UINT16),
  dayEnd: defineNullable(UINT16),
};

export const GRANT_FORMAT = defineDocument<Grant>('grant', {
  ...CREDENTIAL_FIELDS,
  devicePublicKey: KEY,
  issuedAtMs: TIME_MS,
  accessWindow: defineStruct<AccessWindow>({
    notBeforeMs: TIME_MS,
    notAfterMs: TIME_MS,
    ...SCHEDULE_FIELDS,
    utcOffsetMinutes: INT16,
    transitions: defineList(
      defineStruct<OffsetTransition>({
        timeMs: TIME_MS,
        utcOffsetMinutes: INT16,
      })
    ),
  }),
});

/** Returns null when the share has ended. The backdated part counts toward the 7 days. */
export function computeGrantValidity(options: {
  issuedAtMs: number;
  startsAtMs: number | null;
  endsAtMs: number | null;
}): { notBeforeMs: number; notAfterMs: number } | null {
  const { issuedAtMs, startsAtMs, endsAtMs } = options;
  const notBeforeMs = Math.max(issuedAtMs - GRANT_BACKDATE_MS, startsAtMs ?? 0);
  const notAfterMs = Math.min(
    notBeforeMs + GRANT_MAX_VALIDITY_MS,
    endsAtMs ?? Infinity
  );
  return notAfterMs > Math.max(issuedAtMs, notBeforeMs)
    ? { notBeforeMs, notAfterMs }
    : null;
}
