import { base64, hex } from '@scure/base';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomValues,
} from 'expo-crypto';
import { trimEnd } from 'es-toolkit/string';
import type { Cipher } from './cipher';

const KEY_BYTE_COUNT = 32;

// Hermes has TextEncoder, and the Expo runtime installs TextDecoder.
const encoder = new TextEncoder();
const decoder = new TextDecoder();

export const expoCipher: Cipher = {
  createRandomKey: () => hex.encode(getRandomValues(new Uint8Array(KEY_BYTE_COUNT))),
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  async importSealingKey(hexKey) {
    const key = await AESEncryptionKey.import(hexKey, 'hex');
    return {
      async sealText(plaintext, additionalData) {
        const sealedData = await aesEncryptAsync(encoder.encode(plaintext), key, {
          additionalData: encoder.encode(additionalData),
        });
        return sealedData.combined('base64');
      },
      async openText(base64Data, additionalData) {
        // On Android `fromCombined` accepts only bytes, although its type also allows base64.
        const sealedData = AESSealedData.fromCombined(base64.decode(base64Data));
        const plaintext = await aesDecryptAsync(sealedData, key, {
          additionalData: encoder.encode(additionalData),
        });
        // Android returns its whole output buffer, which `Cipher.getOutputSize` may overestimate.
        return trimEnd(decoder.decode(plaintext), '\0');
      },
    };
  },
};
