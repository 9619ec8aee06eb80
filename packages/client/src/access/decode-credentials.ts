import {
  decodeBase64Url,
  decodeDocument,
  GRANT_FORMAT,
  POLICY_FORMAT,
  type ControllerPolicy,
  type Grant,
} from '@gatepost/protocol';
import type { GateCredentials } from '../state/client-state.ts';

export interface CachedGrant extends Grant {
  /** The signed document, as the controller receives it. */
  document: Uint8Array;
}

export interface DecodedCredentials {
  grants: readonly CachedGrant[];
  policy: ControllerPolicy | null;
}

type SignedCredentials = Pick<GateCredentials, 'grants' | 'policy'>;

const NO_CREDENTIALS: DecodedCredentials = { grants: [], policy: null };
const decodedByCredentials = new WeakMap<
  SignedCredentials,
  DecodedCredentials
>();

/** Memoised. The controller verifies the signatures; the phone does not. */
export function decodeCredentials(
  credentials: SignedCredentials | undefined
): DecodedCredentials {
  if (!credentials) return NO_CREDENTIALS;
  let decoded = decodedByCredentials.get(credentials);
  if (!decoded) {
    decoded = {
      grants: credentials.grants.map(decodeBase64Url).flatMap((document) => {
        const grant = decodeDocument(GRANT_FORMAT, document);
        return grant ? [{ ...grant, document }] : [];
      }),
      policy: decodeDocument(
        POLICY_FORMAT,
        decodeBase64Url(credentials.policy)
      ),
    };
    decodedByCredentials.set(credentials, decoded);
  }
  return decoded;
}

export function findOwnerGrant(
  credentials: GateCredentials | undefined
): CachedGrant | null {
  const { grants } = decodeCredentials(credentials);
  return grants.find(({ role }) => role === 'owner') ?? null;
}
