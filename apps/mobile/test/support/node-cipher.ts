import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';
import type { Cipher } from '../../src/services/cipher';

const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

export const nodeCipher: Cipher = {
  createRandomKey: () => randomBytes(32).toString('hex'),
  computeSha256: async (text) => createHash('sha256').update(text).digest('hex'),
  async importSealingKey(hexKey) {
    const key = Buffer.from(hexKey, 'hex');
    return {
      async sealText(plaintext, additionalData) {
        const nonce = randomBytes(NONCE_BYTE_COUNT);
        const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(
          Buffer.from(additionalData),
        );
        const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
        return Buffer.concat(parts).toString('base64');
      },
      async openText(sealedData, additionalData) {
        const bytes = Buffer.from(sealedData, 'base64');
        const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, NONCE_BYTE_COUNT))
          .setAAD(Buffer.from(additionalData))
          .setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
        const ciphertext = bytes.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
        return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
      },
    };
  },
};
