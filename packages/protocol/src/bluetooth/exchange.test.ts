import { readFileSync } from 'node:fs';
import { expect, test } from '@jest/globals';
import { bytesToHex } from '@noble/hashes/utils.js';
import { noblePrimitives } from '../crypto/noble-primitives.ts';
import { nodePrimitives } from '../crypto/node-primitives.ts';
import * as protocol from '../index.ts';

// The inputs of the worked example in docs/protocol.md.
const fillBytes = (byte, byteCount = 32) =>
  new Uint8Array(byteCount).fill(byte);
const fillUuid = (byte) => protocol.formatUuid(fillBytes(byte, 16));
const serverSigner = nodePrimitives.createSigner(fillBytes(0x01));
const deviceSigner = noblePrimitives.createSigner(fillBytes(0x02));
const controllerKey = nodePrimitives.createKeyAgreement(fillBytes(0x03));
const serverVerifier = nodePrimitives.createVerifier(serverSigner.publicKey);
const issuedAtMs = Date.parse('2027-03-26T09:00:00Z');
const challenge = {
  controllerId: 'GP-0001',
  nonce: fillBytes(0x05, 16),
  policySeq: 7,
  isClockSet: true,
  isClaimed: true,
};
const grant = {
  controllerId: 'GP-0001',
  gateId: fillUuid(0xa1),
  userId: fillUuid(0xa2),
  deviceId: fillUuid(0xa3),
  shareId: fillUuid(0xa4),
  role: 'guest',
  requireBiometric: false,
  seq: 7,
  devicePublicKey: deviceSigner.publicKey,
  issuedAtMs,
  accessWindow: protocol.createAccessWindow({
    timeZone: 'Europe/Berlin',
    weekdays: 0b0011111,
    dayStart: 480,
    dayEnd: 1080,
    ...protocol.computeGrantValidity({
      issuedAtMs,
      startsAtMs: null,
      endsAtMs: null,
    }),
  }),
};
const signedGrant = protocol.signDocument(
  protocol.GRANT_FORMAT,
  grant,
  serverSigner
);
const command = {
  type: 'open',
  requestId: fillUuid(0xa5),
  method: 'ble',
  userVerified: false,
  deadlineOffsetMs: 3000,
};
const request = signRequest();
const response = {
  type: 'opened',
  occurredAtMs: Date.parse('2027-03-26T10:00:00Z'),
};

function signRequest(overrides) {
  return protocol.signBluetoothRequest({
    challenge,
    command,
    grant: signedGrant,
    deviceSigner,
    ...overrides,
  });
}

function createEnvelope(ephemeralByte = 0x04) {
  const ephemeralKey = noblePrimitives.createKeyAgreement(
    fillBytes(ephemeralByte)
  );
  return protocol.prepareEnvelope(ephemeralKey, controllerKey.publicKey);
}

function runExchange() {
  const encrypted = createEnvelope().encryptRequest(challenge, request);
  const decrypted = protocol.decryptRequest(
    controllerKey,
    challenge,
    encrypted.message
  );
  return {
    encrypted,
    decrypted,
    responseMessage: decrypted.encryptResponse(response),
  };
}

function authenticateRequest(candidate) {
  return protocol.authenticateBluetoothRequest({
    request: candidate,
    challenge,
    gateId: grant.gateId,
    serverVerifier,
    primitives: nodePrimitives,
  });
}

function listCorruptions(bytes) {
  const bitFlips = Array.from({ length: bytes.length * 8 }, (_, bitIndex) =>
    bytes.with(bitIndex >> 3, bytes[bitIndex >> 3] ^ (1 << (bitIndex & 7)))
  );
  const truncations = Array.from(bytes, (_, length) => bytes.slice(0, length));
  return [...bitFlips, ...truncations, Uint8Array.of(...bytes, 0)];
}

test('the worked example in docs/protocol.md matches the implementation', () => {
  const { encrypted, responseMessage } = runExchange();
  const manual = readFileSync(
    new URL('../../../../docs/protocol.md', import.meta.url),
    'utf8'
  );
  const documentedValues = [...manual.matchAll(/```hex\r?\n([^`]+)```/g)].map(
    ([, block]) => block.replace(/#.*|\s/g, '')
  );
  expect(documentedValues).toEqual(
    [
      protocol.encodeAdvertisement({
        shortId: protocol.getShortId('GP-0001'),
        isClaimed: true,
      }),
      protocol.encodeChallenge(challenge),
      protocol.BLUETOOTH_REQUEST.encode(request),
      encrypted.message,
      responseMessage,
    ].map(bytesToHex)
  );
});

test('a request and its response round-trip', () => {
  const { encrypted, decrypted, responseMessage } = runExchange();
  expect(protocol.decodeChallenge(protocol.encodeChallenge(challenge))).toEqual(
    challenge
  );
  expect(decrypted.request).toEqual(request);
  expect(authenticateRequest(decrypted.request)).toEqual({
    isAuthenticated: true,
    grant,
  });
  expect(encrypted.decryptResponse(responseMessage)).toEqual(response);
});

test('no corrupted request, response or grant is accepted', () => {
  const { encrypted, responseMessage } = runExchange();
  expect(
    listCorruptions(encrypted.message).filter((message) =>
      protocol.decryptRequest(controllerKey, challenge, message)
    )
  ).toEqual([]);
  expect(
    listCorruptions(responseMessage).filter(encrypted.decryptResponse)
  ).toEqual([]);
  expect(
    listCorruptions(signedGrant).filter((document) =>
      protocol.verifyDocument(protocol.GRANT_FORMAT, document, serverVerifier)
    )
  ).toEqual([]);
});

test('the grant encoding is canonical', () => {
  const nonCanonicalDocuments = listCorruptions(signedGrant).filter(
    (document) => {
      const value = protocol.decodeDocument(protocol.GRANT_FORMAT, document);
      return (
        value &&
        !protocol.areBytesEqual(
          protocol.encodePayload(protocol.GRANT_FORMAT, value),
          protocol.getPayload(document)
        )
      );
    }
  );
  expect(nonCanonicalDocuments).toEqual([]);
});

test('a request is bound to its nonce, and a response to its request', () => {
  const { encrypted, responseMessage } = runExchange();
  const nextChallenge = { ...challenge, nonce: fillBytes(0x06, 16) };
  expect(
    protocol.decryptRequest(controllerKey, nextChallenge, encrypted.message)
  ).toBeNull();
  const nextRequest = createEnvelope(0x40).encryptRequest(challenge, request);
  expect(nextRequest.decryptResponse(responseMessage)).toBeNull();
  expect(
    nextRequest.decryptResponse(protocol.UNDECRYPTABLE_RESPONSE)
  ).toBeNull();
});

test('each key encrypts one message', () => {
  const envelope = createEnvelope();
  envelope.encryptRequest(challenge, request);
  expect(() => envelope.encryptRequest(challenge, request)).toThrow('twice');
  expect(() => runExchange().decrypted.encryptResponse(response)).toThrow(
    'twice'
  );
});

test.each([
  ['invalid_grant', { command, authentication: null }],
  [
    'invalid_grant',
    signRequest({
      grant: protocol.signDocument(protocol.GRANT_FORMAT, grant, deviceSigner),
    }),
  ],
  [
    'invalid_grant',
    signRequest({
      grant: protocol.signDocument(
        { ...protocol.GRANT_FORMAT, typeTag: 2 },
        grant,
        serverSigner
      ),
    }),
  ],
  [
    'wrong_gate',
    signRequest({
      grant: protocol.signDocument(
        protocol.GRANT_FORMAT,
        { ...grant, gateId: fillUuid(0xb1) },
        serverSigner
      ),
    }),
  ],
  ['invalid_signature', signRequest({ deviceSigner: serverSigner })],
  [
    'invalid_signature',
    signRequest({ challenge: { ...challenge, nonce: fillBytes(0x06, 16) } }),
  ],
  [
    'invalid_signature',
    { ...request, command: { ...command, userVerified: true } },
  ],
])('authentication fails with %s (case %#)', (reason, candidate) => {
  expect(authenticateRequest(candidate)).toEqual({
    isAuthenticated: false,
    reason,
  });
});

test('an open with a full schedule fits two fragments at MTU 185', () => {
  const longestGrant = { ...grant, controllerId: 'GP-2027-000001' };
  const { message } = createEnvelope().encryptRequest(
    challenge,
    signRequest({
      command: { ...command, requestAgeMs: 0 },
      grant: protocol.signDocument(
        protocol.GRANT_FORMAT,
        longestGrant,
        serverSigner
      ),
    })
  );
  expect(protocol.splitMessage(message, 185)).toHaveLength(2);
});

test('requestAgeMs is refused with a leading zero byte', () => {
  const decodeAge = (...value) =>
    protocol.BLUETOOTH_COMMAND.decode(
      Uint8Array.of(
        ...protocol.BLUETOOTH_COMMAND.encode(command),
        1,
        0,
        value.length,
        ...value
      )
    ).requestAgeMs;

  expect([decodeAge(), decodeAge(1, 0)]).toEqual([0, 256]);
  expect(() => decodeAge(0, 1)).toThrow();
});
