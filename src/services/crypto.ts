import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';

export interface CryptoService {
  createUuid(): string;
  /** Resolves with the digest in base64. */
  hashSha256(text: string): Promise<string>;
}

export const crypto: CryptoService = {
  createUuid: randomUUID,
  hashSha256: (text) =>
    digestStringAsync(CryptoDigestAlgorithm.SHA256, text, { encoding: CryptoEncoding.BASE64 }),
};
