import { describe, expect, test } from '@jest/globals';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import * as fc from 'fast-check';
import { createHpkeContext, encapsulateSecret } from './crypto/hpke.ts';
import { nodePrimitives } from './crypto/node-primitives.ts';
import * as protocol from './index.ts';

const PROPERTY_OPTIONS = { seed: 11, numRuns: 40 };
const fillBytes = (byte, byteCount = 32) =>
  new Uint8Array(byteCount).fill(byte);
const fillUuid = (byte) => protocol.formatUuid(fillBytes(byte, 16));
const signer = nodePrimitives.createSigner(fillBytes(1));
const verifier = nodePrimitives.createVerifier(signer.publicKey);
const nonce = fillBytes(2, 16);
const schedule = { weekdays: 31, dayStart: null, dayEnd: 600 };

/** The union of every document's required fields. */
const FIELDS = {
  ...Object.fromEntries(
    ['gateId', 'userId', 'ownerId', 'deviceId', 'shareId', 'requestId'].map(
      (name, index) => [name, fillUuid(index)]
    )
  ),
  ...Object.fromEntries(
    [
      'seq',
      'policySeq',
      'claimEpoch',
      'afterSequence',
      'lastSequence',
      'relayMs',
      'timeMs',
      'issuedAtMs',
      'expiresAtMs',
    ].map((name, index) => [name, index])
  ),
  controllerId: 'GP-0001',
  role: 'guest',
  gateType: 'garage',
  method: 'ble',
  firmware: '1.0.0',
  serverUrl: 'https://gates.example',
  requireBiometric: false,
  guestBiometric: false,
  userVerified: false,
  isRemoved: false,
  nonce,
  serverNonce: nonce,
  controllerNonce: nonce,
  connectionNonce: nonce,
  devicePublicKey: signer.publicKey,
  serverPublicKey: signer.publicKey,
  policyHash: fillBytes(3),
  revocations: [],
  entries: [],
  accessWindow: {
    ...schedule,
    notBeforeMs: 1,
    notAfterMs: 2,
    utcOffsetMinutes: 0,
    transitions: [],
  },
};

const ENTRY = {
  type: 'attempt',
  sequence: 1,
  occurredAtMs: 2,
  count: 1,
  requestId: FIELDS.requestId,
  method: 'ble',
  userVerified: false,
  userId: FIELDS.userId,
  shareId: null,
  result: 'opened',
  reason: null,
};
const REVOCATION_KEY = { shareId: FIELDS.shareId, deviceId: FIELDS.deviceId };
const OPEN_EXTENSIONS = { requestAgeMs: 0, allowsToggle: true };
const KNOWN_EXTENSIONS = {
  POLICY_FORMAT: {
    settledRevocations: [REVOCATION_KEY],
    narrowings: [
      {
        ...schedule,
        shareId: FIELDS.shareId,
        minSeq: 4,
        expiresAtMs: 5,
        role: 'guest',
        startsAtMs: null,
        endsAtMs: 6,
        isBluetoothOnly: true,
      },
    ],
    toggleMotor: { travelTimeMs: 20_000 },
  },
  POLICY_ACKNOWLEDGEMENT_FORMAT: {
    capabilities: [...protocol.CAPABILITIES],
    faults: ['clock'],
    ownerRevocations: [{ ...REVOCATION_KEY, receivedAtMs: 7 }],
    wifi: { network: { ssid: 'Home', state: 'connected' }, update: null },
  },
  CLAIM_RECEIPT_FORMAT: { capabilities: ['renewal'] },
  INTERNET_REQUEST_FORMAT: OPEN_EXTENSIONS,
  OPEN_COMMAND_FORMAT: OPEN_EXTENSIONS,
  EVENT_BATCH_FORMAT: {
    entries: [
      {
        ...ENTRY,
        isTimeUncertain: true,
        correctedAtMs: 8,
        action: 'close',
        didNotMove: true,
      },
      ENTRY,
    ],
  },
};

function encodeExtension([tag, value]) {
  return Uint8Array.of(tag, 0, value.length, ...value);
}

/** Generates well-formed extensions with tags that no format defines. */
function generateExtensions(minTag) {
  return fc
    .uniqueArray(
      fc.tuple(
        fc.integer({ min: minTag, max: minTag + 0x3f }),
        fc.uint8Array({ maxLength: 20 })
      ),
      { minLength: 1, maxLength: 3, selector: ([tag]) => tag }
    )
    .map((items) =>
      concatBytes(
        ...items
          .toSorted(([first], [second]) => first - second)
          .map(encodeExtension)
      )
    );
}

function assertForExtensions(checkExtensions) {
  return fc.assert(
    fc.property(
      generateExtensions(0x40),
      generateExtensions(0xc0),
      checkExtensions
    ),
    PROPERTY_OPTIONS
  );
}

function signWithSuffix(format, suffix) {
  const payload = concatBytes(protocol.encodePayload(format, FIELDS), suffix);
  return concatBytes(payload, signer.signMessage(payload));
}

describe.each(Object.keys(protocol).filter((name) => name.endsWith('_FORMAT')))(
  '%s',
  (name) => {
    const format = protocol[name];
    const verifyDocument = (document) =>
      protocol.verifyDocument(format, document, verifier);
    const baseDocument = protocol.signDocument(format, FIELDS, signer);

    test('skips signed optional extensions, and refuses critical and unsigned ones', () =>
      assertForExtensions((optional, critical) => {
        const unsignedDocument = concatBytes(
          protocol.getPayload(baseDocument),
          optional,
          baseDocument.subarray(-protocol.SIGNATURE_BYTES)
        );
        const value = verifyDocument(signWithSuffix(format, optional));
        expect(protocol.signDocument(format, value, signer)).toEqual(
          baseDocument
        );
        expect(
          verifyDocument(
            signWithSuffix(format, concatBytes(optional, critical))
          )
        ).toBeNull();
        expect(verifyDocument(unsignedDocument)).toBeNull();
      }));
  }
);

test.each(Object.entries(KNOWN_EXTENSIONS))(
  '%s preserves its known extensions',
  (name, extensions) => {
    const document = protocol.signDocument(
      protocol[name],
      { ...FIELDS, ...extensions },
      signer
    );

    expect(protocol.decodeDocument(protocol[name], document)).toMatchObject(
      extensions
    );
  }
);

test.each([
  ['descending tags', [0x41, 0, 0, 0x40, 0, 0]],
  ['a repeated tag', [0x40, 0, 0, 0x40, 0, 0]],
  ['tag zero', [0, 0, 0]],
  ['a truncated value', [0x40, 0, 2, 0]],
  ['an empty list', [0x81, 0, 2, 0, 0]],
  ['trailing bytes in a known value', [0x82, 0, 3, 0x4e, 0x20, 0]],
])('a policy with %s is refused', (_name, suffix) => {
  const document = signWithSuffix(
    protocol.POLICY_FORMAT,
    Uint8Array.from(suffix)
  );

  expect(protocol.decodeDocument(protocol.POLICY_FORMAT, document)).toBeNull();
});

test.each([
  ['POLICY_FORMAT', protocol.restrictPolicy, { narrowings: [] }],
  ['OPEN_COMMAND_FORMAT', protocol.restrictOpen, { allowsToggle: false }],
])(
  '%s has no extension for default values or without capabilities',
  (name, restrictValue, defaults) => {
    const encodeValue = (value) =>
      protocol.encodePayload(protocol[name], value);
    const value = { ...FIELDS, ...KNOWN_EXTENSIONS[name] };

    expect(encodeValue({ ...FIELDS, ...defaults })).toEqual(
      encodeValue(FIELDS)
    );
    expect(encodeValue(restrictValue(value, []))).toEqual(encodeValue(FIELDS));
    expect(restrictValue(value, protocol.CAPABILITIES)).toEqual(value);
  }
);

test('an unknown capability or refusal reason fails no message', () => {
  const decodeResponse = (...bytes) =>
    protocol.BLUETOOTH_RESPONSE.decode(Uint8Array.from(bytes));

  expect(decodeResponse(9, 0x80, 0, 0, 0b10).capabilities).toEqual(['renewal']);
  expect(decodeResponse(2, 250, 0, 0, 0, 0).reason).toBe('unrecognized');
});

test.each([
  [
    { type: 'policy', policy: nonce },
    protocol.encodeServerMessage,
    protocol.decodeServerMessage,
  ],
  [
    {
      type: 'open_result',
      commandId: 1,
      response: { type: 'opened', occurredAtMs: 2, ageMs: null },
    },
    protocol.encodeControllerMessage,
    protocol.decodeControllerMessage,
  ],
])(
  'a socket message is unknown only with a critical extension (case %#)',
  (message, encodeMessage, decodeMessage) =>
    assertForExtensions((optional, critical) => {
      const frame = encodeMessage(message);
      expect(decodeMessage(concatBytes(frame, optional))).toEqual(message);
      expect(decodeMessage(concatBytes(frame, critical))).toEqual({
        type: 'unknown',
        messageTag: frame[1],
      });
    })
);

describe('a Bluetooth request', () => {
  const controllerKey = nodePrimitives.createKeyAgreement(fillBytes(4));
  const command = {
    ...FIELDS,
    type: 'open',
    deadlineOffsetMs: 1,
    requestAgeMs: 2,
  };
  const grant = protocol.signDocument(protocol.GRANT_FORMAT, FIELDS, signer);

  function decryptPlaintext(plaintext) {
    const { encapsulatedKey, sharedSecret } = encapsulateSecret(
      nodePrimitives.createKeyAgreement(fillBytes(5)),
      controllerKey.publicKey
    );
    const info = concatBytes(
      utf8ToBytes('gatepost v1 request'),
      nonce,
      utf8ToBytes(FIELDS.controllerId)
    );
    const ciphertext = createHpkeContext(sharedSecret, info).encryptMessage(
      plaintext
    );
    const message = concatBytes(Uint8Array.of(1), encapsulatedKey, ciphertext);
    return protocol.decryptRequest(controllerKey, FIELDS, message).request;
  }

  function receiveRequest(sentSuffix, signedSuffix = sentSuffix) {
    const request = protocol.signBluetoothRequest({
      challenge: FIELDS,
      command,
      grant,
      deviceSigner: {
        signMessage: (payload) =>
          signer.signMessage(concatBytes(payload, signedSuffix)),
      },
    });
    return decryptPlaintext(
      concatBytes(protocol.BLUETOOTH_REQUEST.encode(request), sentSuffix)
    );
  }

  function isAuthenticated(request) {
    return protocol.authenticateBluetoothRequest({
      request,
      challenge: FIELDS,
      gateId: FIELDS.gateId,
      serverVerifier: verifier,
      primitives: nodePrimitives,
    }).isAuthenticated;
  }

  test('is authenticated with the optional extensions that it signs, and unsupported with a critical one', () =>
    assertForExtensions((optional, critical) => {
      expect(receiveRequest(optional).command.requestAgeMs).toBe(2);
      expect(isAuthenticated(receiveRequest(optional))).toBe(true);
      expect(isAuthenticated(receiveRequest(optional, new Uint8Array()))).toBe(
        false
      );
      expect(receiveRequest(critical)).toBe('unsupported');
    }));

  test('with an unknown command tag is unsupported', () => {
    expect(decryptPlaintext(Uint8Array.of(200, 1, 2, 3))).toBe('unsupported');
  });
});
