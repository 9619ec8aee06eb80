/**
 * What native code says without JavaScript. The contract test compares these
 * with the Swift and Android string tables.
 */
export const NATIVE_MESSAGES = {
  emptyCatalog:
    'Sign in to Gatepost and add a gate to your voice assistant first.',
  unknownGate:
    'I couldn’t find that gate. Say its name as it appears under Voice assistant in Gatepost.',
  whichGate: 'Which gate?',
  phoneLocked: 'Unlock your phone to open this gate.',
  timedOut:
    'Gatepost didn’t answer in time. The gate may have opened, so check it before you try again.',
} as const;
