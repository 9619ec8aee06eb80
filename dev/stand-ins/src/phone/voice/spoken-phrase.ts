import type { CatalogGate } from '@gatepost/mobile/ports/voice-module';

const PHRASE_PATTERN =
  /^["“]?(?:(?:hey |ok )?(?:siri|google),? )?open (?<name>.+) (?:with|on|in) gatepost[.!"”]*$/iu;

export function formatPhrase(gate: CatalogGate): string {
  return `Open ${gate.spokenName} with Gatepost`;
}

/** Returns the gate name, or null if the phrase is not addressed to the app. */
export function parsePhrase(phrase: string): string | null {
  const match = PHRASE_PATTERN.exec(phrase.trim().replace(/\s+/gu, ' '));
  return match?.groups?.name ?? null;
}
