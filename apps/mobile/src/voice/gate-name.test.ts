import { describe, expect, test } from '@jest/globals';
import { normalizeGateName } from './gate-name.ts';

describe('normalizeGateName', () => {
  test.each([
    ['Front gate', 'FRONT GATE'],
    ['Front gate', '  the front   gate. '],
    ['The Barn', 'barn'],
    ['Front-gate', 'front gate'],
    ['Back yard', 'backyard'],
    ['Mum’s gate', "mum's gate"],
    ['Mum’s gate', 'mums gate'],
    ['Portón del café', 'porton del cafe'],
    ['Cafe\u0301', 'Café'],
    ['Straße', 'STRASSE'],
    ['Ön kapı', 'ON KAPI'],
    ['Είσοδος', 'ΕΙΣΟΔΟΣ'],
    ['Ｇａｔｅ ２', 'gate 2'],
    ['بوابة ٢٩', 'بوابة 29'],
    ['Garage 🚗', 'garage'],
  ])('treats %j and %j as equal', (name, spokenName) => {
    expect(normalizeGateName(spokenName)).toBe(normalizeGateName(name));
  });

  test.each([
    ['Gate 1', 'Gate 2'],
    ['Theatre', 'atre'],
    ['By the barn', 'By barn'],
    ['正门', '后门'],
    ['The', ''],
  ])('treats %j and %j as different', (name, otherName) => {
    expect(normalizeGateName(name)).not.toBe(normalizeGateName(otherName));
  });
});
