import { describe, expect, test } from '@jest/globals';
import { findGates, normalizeGateName } from './gate-name.ts';

function createGate(name, spokenName = name) {
  return { gateId: spokenName, name, spokenName, isAllowedWhileLocked: false };
}

function findGateIds(gates, name) {
  return findGates(gates, name).map(({ gateId }) => gateId);
}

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

describe('findGates', () => {
  const gates = [
    createGate('Front gate', 'Front gate at Home'),
    createGate('front-gate', 'front-gate at Farm'),
    createGate('Garage'),
    createGate('🚗'),
  ];

  test('returns every gate of an ambiguous name', () => {
    expect(findGateIds(gates, 'the front gate')).toEqual([
      'Front gate at Home',
      'front-gate at Farm',
    ]);
  });

  test('returns one gate for a name with its Place', () => {
    expect(findGateIds(gates, 'front gate at farm')).toEqual([
      'front-gate at Farm',
    ]);
  });

  test.each(['Front', 'Garage door', 'Garag', '', '?!', '🚪'])(
    'returns no gate for %j',
    (name) => {
      expect(findGateIds(gates, name)).toEqual([]);
    }
  );
});
