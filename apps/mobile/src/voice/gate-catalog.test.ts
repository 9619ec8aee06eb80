import { describe, expect, jest, test } from '@jest/globals';
import * as fc from 'fast-check';
import { createStore } from 'zustand/vanilla';
import nameVectors from '../../modules/gatepost-voice/test/name-vectors.json' with { type: 'json' };
import { findGates } from './gate-name.ts';
import { assignSpokenName, checkOwnName, previewPhrase } from './own-names.ts';
import { listSpokenForms } from './spoken-forms.ts';
import { synchronizeCatalog } from './synchronize-catalog.ts';
import { listVoiceGates } from './voice-gates.ts';

/** As release 1.0.0 stored it, with the defaults of the later fields. */
const RELEASED_SETTING = {
  isAllowedWhileLocked: false,
  ownName: null,
  names: [],
};

function createGate(id, name, fields) {
  const shares = [{ role: 'family' }];
  return {
    id,
    name,
    type: 'gate',
    placeName: null,
    ownerName: 'Olivia',
    shares,
    ...fields,
  };
}

/** The catalog's synchronization on a store, with the user's actions. */
function createPhone(gates, initialState) {
  const store = createStore(() => ({
    session: { status: 'signed_in' },
    gates,
    hasGateList: true,
    endedAccess: {},
    voiceSettings: {},
    ...initialState,
  }));
  const setGateCatalog = jest.fn(() => Promise.resolve());
  const { promise: reportedError, resolve } = Promise.withResolvers();
  const getGate = (gateId) =>
    store.getState().gates.find(({ id }) => id === gateId);
  const getVoiceGates = () => listVoiceGates(store.getState());
  const getCatalog = () => setGateCatalog.mock.lastCall[0];

  async function setVoiceSettings(changes) {
    const entries = Object.entries({
      ...store.getState().voiceSettings,
      ...changes,
    });
    store.setState({
      voiceSettings: Object.fromEntries(entries.filter(([, value]) => value)),
    });
  }

  function saveName(
    gateId,
    name = previewPhrase(getVoiceGates(), getGate(gateId)).spokenName
  ) {
    const problem = checkOwnName(getVoiceGates(), getGate(gateId), name);
    if (problem === null) {
      void setVoiceSettings(
        assignSpokenName(getVoiceGates(), getGate(gateId), name)
      );
    }
    return problem;
  }

  synchronizeCatalog(
    { store, setVoiceSettings },
    { voiceModule: { setGateCatalog }, reportError: resolve }
  );
  return {
    store,
    setGateCatalog,
    reportedError,
    getCatalog,
    saveName,
    checkGate: (gateId) =>
      previewPhrase(getVoiceGates(), getGate(gateId)).problem,
    listPhrases: () => getCatalog().map(({ spokenName }) => spokenName),
    findGateIds: (name) =>
      findGates(getCatalog(), name).map(({ gateId }) => gateId),
    updateGates: (changesById) =>
      store.setState((state) => ({
        gates: state.gates.map((gate) => ({
          ...gate,
          ...changesById[gate.id],
        })),
      })),
    endAccess: (gateId) =>
      store.setState((state) => ({
        gates: state.gates.filter(({ id }) => id !== gateId),
        endedAccess: {
          ...state.endedAccess,
          [gateId]: { gate: getGate(gateId) },
        },
      })),
  };
}

function createPhoneWithPhrases(gates) {
  const phone = createPhone(gates);
  for (const { id } of gates) expect(phone.saveName(id)).toBeNull();
  return phone;
}

const homeGate = createGate('home', 'Front gate', { placeName: 'Home' });
const farmGate = createGate('farm', 'Front gate', { placeName: 'Farm' });
const barn = createGate('barn', 'Barn');

describe('spoken forms', () => {
  test.each(nameVectors)('of $gate', ({ gate, type, matches, misses }) => {
    const phone = createPhone([createGate('gate', gate, { type })], {
      voiceSettings: { gate: RELEASED_SETTING },
    });

    expect(
      [...matches, ...misses].filter((name) => phone.findGateIds(name).length)
    ).toEqual(matches);
  });

  test('are few for any name', async () => {
    const unit = fc.constantFrom(
      ...'0 1 12 105 99999 th & # no. one hundred and 🚗 ٢'.split(' '),
      ' '
    );
    await fc.assert(
      fc.property(fc.string({ unit, maxLength: 40, size: 'max' }), (name) => {
        expect(listSpokenForms(name).length).toBeLessThanOrEqual(26);
      }),
      { seed: 1, numRuns: 150 }
    );
  });

  test('that two gates share find both', () => {
    const phone = createPhoneWithPhrases([
      { ...homeGate, name: 'Gate 2', type: 'garage' },
      { ...farmGate, name: 'Gate two', type: 'garage' },
    ]);

    expect(phone.listPhrases()).toEqual(['Gate 2 at Home', 'Gate two at Farm']);
    for (const name of ['gate 2', 'gate two', 'garage door']) {
      expect(phone.findGateIds(name)).toEqual(['home', 'farm']);
    }
    expect(phone.getCatalog()[0]).toMatchObject({
      synonyms: ['Gate two at Home'],
      sharedNames: ['Gate 2', 'Gate two', 'garage door'],
    });
  });

  test('omit "garage door" if it can mean another gate', () => {
    const phone = createPhone([
      { ...barn, type: 'garage' },
      createGate('door', 'Garage door', { type: 'door' }),
    ]);

    phone.saveName('barn');
    expect(phone.findGateIds('garage door')).toEqual([]);
    phone.saveName('door');
    expect(phone.findGateIds('garage door')).toEqual(['door']);
  });
});

describe('a name that is not unique', () => {
  test('is qualified by its Place or its owner', () => {
    const phone = createPhoneWithPhrases([
      homeGate,
      farmGate,
      createGate('shared', 'Front gate', { ownerName: 'שרה' }),
    ]);

    expect(phone.listPhrases()).toEqual([
      'Front gate at Home',
      'Front gate at Farm',
      'Front gate from שרה',
    ]);
    expect(phone.findGateIds('front gate')).toHaveLength(3);
  });

  test("needs the user's own name for a second gate of one owner", () => {
    const phone = createPhone(
      ['a', 'b'].map((id) => createGate(id, 'Front gate'))
    );
    phone.saveName('a');

    expect(phone.checkGate('b')).toBe('taken');
    expect(phone.saveName('b')).toBe('unpronounceable');
    expect(phone.saveName('b', 'the front-gate')).toBe('taken');
    expect(phone.saveName('b', 'Cottage')).toBeNull();

    expect(phone.listPhrases()).toEqual(['Front gate', 'Cottage']);
    expect(phone.findGateIds('front gate')).toEqual(['a']);
  });

  test.each([
    [
      [homeGate, farmGate],
      ['Front gate at Home', 'Front gate at Farm'],
    ],
    [
      [homeGate, { ...farmGate, placeName: 'Home' }],
      ['Front gate 1', 'Front gate 2'],
    ],
  ])(
    'from release 1.0.0 gets distinct phrases (%#)',
    (gates, expectedPhrases) => {
      const phone = createPhone(gates, {
        voiceSettings: { home: RELEASED_SETTING, farm: RELEASED_SETTING },
      });

      expect(phone.listPhrases()).toEqual(expectedPhrases);
      expect(phone.findGateIds('front gate')).toEqual(['home', 'farm']);
    }
  );
});

describe('a rename', () => {
  test('keeps the phrase and adds the new name', () => {
    const phone = createPhoneWithPhrases([homeGate, farmGate]);

    phone.updateGates({ farm: { name: 'Yard' }, home: { placeName: 'Town' } });

    for (const name of ['Front gate at Home', 'Front gate at Town']) {
      expect(phone.findGateIds(name)).toEqual(['home']);
    }
    for (const name of ['Front gate at Farm', 'Yard']) {
      expect(phone.findGateIds(name)).toEqual(['farm']);
    }
  });

  test('that swaps two names moves no phrase until the user does', () => {
    const phone = createPhoneWithPhrases([homeGate, barn]);

    phone.updateGates({ home: { name: 'Barn' }, barn: { name: 'Front gate' } });
    expect(phone.listPhrases()).toEqual(['Front gate', 'Barn']);
    expect(['Front gate', 'Barn'].map(phone.findGateIds)).toEqual([
      ['home'],
      ['barn'],
    ]);

    expect(phone.checkGate('home')).toBe('otherGate');

    phone.saveName('home', 'Old barn');
    phone.saveName('home', 'Barn');
    expect(['Front gate', 'Barn'].map(phone.findGateIds)).toEqual([
      ['barn'],
      ['home'],
    ]);
  });

  test('never removes or moves a phrase, in any sequence', async () => {
    const gateIds = ['a', 'b', 'c'];
    const names = [
      'Gate 2',
      'Gate two',
      'Gate',
      'Gate 1',
      'Barn',
      'Barn & yard',
      'Barnyard',
      'Garage',
      'Garage door',
      '🚗',
    ];
    const nameLists = fc.array(fc.constantFrom(...names), {
      minLength: 3,
      maxLength: 3,
    });
    await fc.assert(
      fc.property(nameLists, fc.array(nameLists), (firstNames, renames) => {
        const phone = createPhone(
          gateIds.map((id, index) => createGate(id, firstNames[index])),
          {
            voiceSettings: Object.fromEntries(
              gateIds.map((id) => [id, RELEASED_SETTING])
            ),
          }
        );
        for (const [a, b, c] of renames) {
          const forms = phone
            .getCatalog()
            .flatMap(({ spokenName, synonyms }) => [spokenName, ...synonyms]);
          const expectedIds = forms.map(phone.findGateIds);

          phone.updateGates({ a: { name: a }, b: { name: b }, c: { name: c } });

          expect(forms.map(phone.findGateIds)).toEqual(expectedIds);
          expect(expectedIds.filter(({ length }) => length > 1)).toEqual([]);
        }
      }),
      { seed: 1, numRuns: 150 }
    );
  });
});

describe('ended access', () => {
  test('keeps its phrase, which only the user can give to another gate', () => {
    const phone = createPhone([homeGate, farmGate, barn]);
    phone.saveName('home');
    phone.saveName('barn');

    phone.endAccess('home');
    phone.updateGates({ barn: { name: 'Front gate' } });
    expect(phone.getCatalog()).toMatchObject([
      { spokenName: 'Barn', hasAccess: true },
      { spokenName: 'Front gate', hasAccess: false },
    ]);

    expect(phone.checkGate('farm')).toBeNull();
    phone.saveName('farm');
    expect(phone.findGateIds('Front gate')).toEqual(['farm']);
  });
});

test('Open while locked stays on beside a guest share, and never turns itself on', () => {
  const phone = createPhone([barn], {
    voiceSettings: {
      barn: { ...RELEASED_SETTING, isAllowedWhileLocked: true },
    },
  });

  const values = [['family', 'guest'], ['guest'], ['family']].map((roles) => {
    phone.updateGates({ barn: { shares: roles.map((role) => ({ role })) } });
    return phone.getCatalog()[0].isAllowedWhileLocked;
  });

  expect(values).toEqual([true, false, false]);
});

describe('the native catalog', () => {
  test.each(['loading', 'locked', 'update_required'])(
    'is kept while the session is %s',
    (status) => {
      const phone = createPhone([], { session: { status } });

      expect(phone.setGateCatalog).not.toHaveBeenCalled();
    }
  );

  test.each([
    [null, 'Sign in to Gatepost'],
    ['session_ended', 'This phone was signed out'],
  ])('is emptied by a sign-out with cause %s', (cause, expectedText) => {
    const phone = createPhone([], { session: { status: 'signed_out', cause } });

    expect(phone.setGateCatalog.mock.calls).toEqual([
      [[], expect.stringContaining(expectedText)],
    ]);
  });

  test('is kept until a damaged gate list has been fetched again', () => {
    const phone = createPhone([], {
      hasGateList: false,
      voiceSettings: { barn: RELEASED_SETTING },
    });
    expect(phone.setGateCatalog).not.toHaveBeenCalled();

    phone.store.setState({ gates: [barn], hasGateList: true });

    expect(phone.listPhrases()).toEqual(['Barn']);
  });

  test('is not written for a change that leaves it equal', () => {
    const phone = createPhoneWithPhrases([barn]);
    phone.setGateCatalog.mockClear();

    phone.updateGates({ barn: { online: true } });

    expect(phone.setGateCatalog).not.toHaveBeenCalled();
  });

  test('is written again at the next state change after a failure', async () => {
    const phone = createPhoneWithPhrases([barn]);
    phone.setGateCatalog.mockClear();
    phone.setGateCatalog.mockRejectedValueOnce(new Error('storage is full'));

    phone.store.setState({ gates: [] });
    await phone.reportedError;
    phone.store.setState({ isOnline: true });

    expect(phone.setGateCatalog.mock.calls.map(([gates]) => gates)).toEqual([
      [],
      [],
    ]);
  });
});
