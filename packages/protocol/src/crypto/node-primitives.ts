import {
  createPrivateKey,
  createPublicKey,
  diffieHellman,
  getRandomValues,
  sign,
  verify,
  type KeyObject,
} from 'node:crypto';
import { promisify } from 'node:util';
import {
  decodeBase64Url,
  encodeBase64Url,
  type RandomSource,
} from '../encoding/bytes.ts';
import type { CryptoPrimitives } from './primitives.ts';
import { isAcceptablePublicKey } from './public-key.ts';

type Curve = 'Ed25519' | 'X25519';

// JWK import bypasses OpenSSL's DER decoder, which costs more than a signature.
function importPublicKey(crv: Curve, publicKey: Uint8Array): KeyObject {
  const key = { kty: 'OKP', crv, x: encodeBase64Url(publicKey) };
  return createPublicKey({ format: 'jwk', key });
}

function importKeyPair(
  crv: Curve,
  secretKey: Uint8Array
): { privateKey: KeyObject; publicKey: Uint8Array } {
  const algorithmId = crv === 'Ed25519' ? '70' : '6e';
  const pkcs8Header = `302e020100300506032b65${algorithmId}04220420`;
  const key = Buffer.concat([Buffer.from(pkcs8Header, 'hex'), secretKey]);
  const privateKey = createPrivateKey({ format: 'der', type: 'pkcs8', key });
  const { x = '' } = privateKey.export({ format: 'jwk' });
  return { privateKey, publicKey: decodeBase64Url(x) };
}

/** OpenSSL primitives for the server and the controller. */
export const nodePrimitives: CryptoPrimitives = {
  createSigner(seed) {
    const { privateKey, publicKey } = importKeyPair('Ed25519', seed);
    return {
      publicKey,
      signMessage: (message) => new Uint8Array(sign(null, message, privateKey)),
    };
  },
  createVerifier(publicKey) {
    if (!isAcceptablePublicKey(publicKey)) {
      return { verifySignature: () => false };
    }
    const key = importPublicKey('Ed25519', publicKey);
    return {
      verifySignature: (message, signature) =>
        verify(null, message, key, signature),
    };
  },
  createKeyAgreement(secretKey) {
    const { privateKey, publicKey } = importKeyPair('X25519', secretKey);
    return {
      publicKey,
      deriveSharedSecret: (peerPublicKey) =>
        new Uint8Array(
          diffieHellman({
            privateKey,
            publicKey: importPublicKey('X25519', peerPublicKey),
          })
        ),
    };
  },
};

const verifyInThreadPool = promisify(verify);

/** As `createVerifier`, without blocking the event loop. */
export async function verifySignatureInThreadPool(
  publicKey: Uint8Array,
  message: Uint8Array,
  signature: Uint8Array
): Promise<boolean> {
  if (!isAcceptablePublicKey(publicKey)) return false;
  const key = importPublicKey('Ed25519', publicKey);
  return verifyInThreadPool(null, message, key, signature);
}

export const getNodeRandomBytes: RandomSource = (byteCount) =>
  getRandomValues(new Uint8Array(byteCount));
