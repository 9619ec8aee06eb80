import type { FileStorage } from '@gatepost/controller/ports/file-storage';

export const STATE_FILE_NAMES = [
  'identity',
  'identity.copy',
  'claim',
  'claim.copy',
  'journal',
] as const;

export const FILE_DAMAGES = [
  'deleted',
  'emptied',
  'zero_filled',
  'header_bit_flipped',
] as const;
export type FileDamage = (typeof FILE_DAMAGES)[number];

/** A bit of the header's JSON. */
const HEADER_BIT_INDEX = 100;

export function flipBit(
  medium: FileStorage,
  fileName: string,
  bitIndex: number
): void {
  const content = Buffer.from(medium.readFile(fileName) ?? []);
  const byteIndex = Math.floor(bitIndex / 8) % content.length;
  content[byteIndex] = content.readUInt8(byteIndex) ^ (1 << (bitIndex % 8));
  medium.replaceFile(fileName, content);
}

/** Damages a file as a failing card does. Call it while the power is off. */
export function damageFile(
  medium: FileStorage,
  fileName: (typeof STATE_FILE_NAMES)[number],
  damage: FileDamage
): void {
  switch (damage) {
    case 'deleted':
      return medium.renameFile(fileName, 'lost+found');
    case 'emptied':
      return medium.replaceFile(fileName, new Uint8Array());
    case 'zero_filled':
      return medium.replaceFile(
        fileName,
        new Uint8Array(medium.readFile(fileName)?.length ?? 0)
      );
    case 'header_bit_flipped':
      return flipBit(medium, fileName, HEADER_BIT_INDEX);
  }
}
