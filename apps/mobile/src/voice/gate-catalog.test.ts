import { describe, expect, jest, test } from '@jest/globals';
import { createStore } from 'zustand/vanilla';
import { buildGateCatalog, previewPhrase } from './gate-catalog.ts';
import { synchronizeCatalog } from './synchronize-catalog.ts';

function createGate(id, name, placeName, roles = []) {
  const shares = roles.map((role) => ({ role }));
  return { id, name, placeName, ownerName: 'Olivia', shares };
}

function createState(gates, addedGates = gates, isAllowedWhileLocked = false) {
  const voiceSettings = Object.fromEntries(
    addedGates.map(({ id }) => [id, { isAllowedWhileLocked }])
  );
  return { session: { status: 'signed_in' }, gates, voiceSettings };
}

function listSpokenNames(catalog) {
  return catalog.map(({ spokenName }) => spokenName);
}

const homeGate = createGate('home', 'Front gate', 'Home');
const farmGate = createGate('farm', 'The front-gate', 'Farm');
const sharedGate = createGate('shared', 'Front gate', null, ['family']);
const garage = createGate('garage', 'Garage', 'Home');

describe('buildGateCatalog', () => {
  test('lists only added gates that the user can still see', () => {
    const state = createState([homeGate, farmGate], [homeGate, garage]);

    expect(listSpokenNames(buildGateCatalog(state))).toEqual(['Front gate']);
  });

  test('qualifies equal names with the Place or the owner', () => {
    const state = createState([homeGate, farmGate, sharedGate, garage]);

    expect(listSpokenNames(buildGateCatalog(state))).toEqual([
      'Front gate at Home',
      'The front-gate at Farm',
      'Front gate from Olivia',
      'Garage',
    ]);
  });

  test.each(['<b>A & B</b>', '{{placeName}}', '$t(voice:title)', "A$&$'"])(
    'keeps the name %j as typed',
    (name) => {
      const gates = [homeGate, farmGate].map((gate) => ({ ...gate, name }));

      expect(listSpokenNames(buildGateCatalog(createState(gates)))).toEqual([
        `${name} at Home`,
        `${name} at Farm`,
      ]);
    }
  );

  test.each([
    [[], true],
    [['family'], true],
    [['staff'], true],
    [['guest'], false],
    [['staff', 'guest'], false],
  ])('with shares %j, isAllowedWhileLocked is %j', (roles, expectedValue) => {
    const gates = [createGate('gate', 'Gate', null, roles)];

    expect(buildGateCatalog(createState(gates, gates, true))).toMatchObject([
      { isAllowedWhileLocked: expectedValue },
    ]);
  });
});

test.each([
  [garage, 'Garage', null],
  [farmGate, 'The front-gate at Farm', null],
  [{ ...homeGate, id: 'duplicate' }, 'Front gate at Home', 'ambiguous'],
  [{ ...garage, name: '🚗' }, '🚗', 'unpronounceable'],
])(
  'previewPhrase describes a gate that is not added yet (%#)',
  (gate, spokenName, problem) => {
    const state = createState([homeGate, gate], [homeGate]);

    expect(previewPhrase(state, gate.id)).toEqual({ spokenName, problem });
  }
);

describe('synchronizeCatalog', () => {
  function startSynchronization(state) {
    const store = createStore(() => state);
    const setGateCatalog = jest.fn(() => Promise.resolve());
    const { promise: reportedError, resolve } = Promise.withResolvers();
    synchronizeCatalog(store, {
      voiceModule: { setGateCatalog },
      reportError: resolve,
    });
    return { store, setGateCatalog, reportedError };
  }

  test.each(['loading', 'locked', 'update_required'])(
    'keeps the native catalog while the session is %s',
    (status) => {
      const state = { ...createState([]), session: { status } };

      expect(startSynchronization(state).setGateCatalog).not.toHaveBeenCalled();
    }
  );

  test('clears a catalog restored from a backup when it starts signed out', () => {
    const state = { ...createState([]), session: { status: 'signed_out' } };

    expect(startSynchronization(state).setGateCatalog).toHaveBeenCalledWith([]);
  });

  test('does not publish a change that leaves the catalog equal', () => {
    const { store, setGateCatalog } = startSynchronization(
      createState([garage])
    );

    store.setState({ gates: [{ ...garage, online: true }] });

    expect(setGateCatalog).toHaveBeenCalledTimes(1);
  });

  test('repeats a failed write at the next state change', async () => {
    const { store, setGateCatalog, reportedError } = startSynchronization(
      createState([garage])
    );
    setGateCatalog.mockRejectedValueOnce(new Error('storage is full'));

    store.setState({ gates: [] });
    await reportedError;
    store.setState({ isOnline: true });

    expect(setGateCatalog.mock.calls.slice(1)).toEqual([[[]], [[]]]);
  });
});
