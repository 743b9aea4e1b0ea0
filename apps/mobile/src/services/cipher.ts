/** An AES-256-GCM key. Sealed data is base64 of a 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface SealingKey {
  sealText: (plaintext: string, additionalData: string) => Promise<string>;
  /** Rejects unless this key sealed `sealedData` with the same `additionalData`. */
  openText: (sealedData: string, additionalData: string) => Promise<string>;
}

/** Keys and digests are 256 bits in lowercase hex. */
export interface Cipher {
  createRandomKey: () => string;
  computeSha256: (text: string) => Promise<string>;
  importSealingKey: (key: string) => Promise<SealingKey>;
}
