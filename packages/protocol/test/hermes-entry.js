/* global INPUT, print */
// Runs on Hermes: computes the outputs of each vector from its inputs.
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { createHpkeContext, encapsulateSecret } from '../src/crypto/hpke.ts';
import { noblePrimitives } from '../src/crypto/noble-primitives.ts';
import * as protocol from '../src/index.ts';

const { createSigner, createVerifier, createKeyAgreement } = noblePrimitives;

function mapValues(object, convertValue) {
  return Object.fromEntries(
    Object.entries(object).map(([name, value]) => [name, convertValue(value)])
  );
}

function computeEd25519({ seed, message }) {
  const { publicKey, signMessage } = createSigner(seed);
  const signature = signMessage(message);
  return {
    ...mapValues({ publicKey, signature }, bytesToHex),
    isVerified: createVerifier(publicKey).verifySignature(message, signature),
  };
}

function computeHpke(vector) {
  const encapsulation = encapsulateSecret(
    createKeyAgreement(vector.ephemeralKey),
    createKeyAgreement(vector.recipientKey).publicKey
  );
  const context = createHpkeContext(encapsulation.sharedSecret, vector.info);
  const ciphertext = context.encryptMessage(vector.plaintext, vector.aad);
  const exportedValue = context.exportSecret(vector.exporterContext, 32);
  return mapValues({ ...encapsulation, ciphertext, exportedValue }, bytesToHex);
}

/** The phone's side of the worked example, with the keys that it states. */
function computeExchange(example) {
  const fillKey = (byte) => new Uint8Array(32).fill(byte);
  const challenge = protocol.decodeChallenge(example.challenge);
  const { command, authentication } = protocol.BLUETOOTH_REQUEST.decode(
    example.plaintext
  );
  const { grant } = authentication;
  const { message, decryptResponse } = protocol
    .prepareEnvelope(
      createKeyAgreement(fillKey(4)),
      createKeyAgreement(fillKey(3)).publicKey
    )
    .encryptRequest(
      challenge,
      protocol.signBluetoothRequest({
        challenge,
        command,
        grant,
        deviceSigner: createSigner(fillKey(2)),
      })
    );
  return {
    grant: protocol.verifyDocument(
      protocol.GRANT_FORMAT,
      grant,
      createVerifier(createSigner(fillKey(1)).publicKey)
    ),
    request: bytesToHex(message),
    response: decryptResponse(example.response),
  };
}

print(
  JSON.stringify({
    ed25519: INPUT.ed25519.map((vector) =>
      computeEd25519(mapValues(vector, hexToBytes))
    ),
    hpke: computeHpke(mapValues(INPUT.hpke, hexToBytes)),
    exchange: computeExchange(mapValues(INPUT.example, hexToBytes)),
  })
);
