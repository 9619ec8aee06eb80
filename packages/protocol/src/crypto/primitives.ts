export interface Signer {
  readonly publicKey: Uint8Array;
  signMessage(message: Uint8Array): Uint8Array;
}

export interface Verifier {
  /** Strict RFC 8032 verification. Malformed input returns false. */
  verifySignature(message: Uint8Array, signature: Uint8Array): boolean;
}

export interface KeyAgreement {
  readonly publicKey: Uint8Array;
  /** @throws If `peerPublicKey` has small order. */
  deriveSharedSecret(peerPublicKey: Uint8Array): Uint8Array;
}

/** Ed25519 and X25519. Deriving a public key is slow, so reuse each object. */
export interface CryptoPrimitives {
  createSigner(seed: Uint8Array): Signer;
  /** A malformed or small-order `publicKey` verifies no signature. */
  createVerifier(publicKey: Uint8Array): Verifier;
  createKeyAgreement(secretKey: Uint8Array): KeyAgreement;
}
