// The part of expo-crypto that the app uses, over Node's WebCrypto.
type Options = { additionalData: Uint8Array };

export const randomUUID = () => crypto.randomUUID();
export const getRandomValues = (bytes: Uint8Array) => crypto.getRandomValues(bytes);

export const AESEncryptionKey = {
  import: (key: string, encoding: 'hex') =>
    crypto.subtle.importKey('raw', Buffer.from(key, encoding), 'AES-GCM', false, ['encrypt', 'decrypt']),
};

export const AESSealedData = { fromCombined: (combined: Uint8Array) => combined };

export async function aesEncryptAsync(plain: Uint8Array, key: CryptoKey, options: Options) {
  const iv = getRandomValues(new Uint8Array(12));
  const sealed = await crypto.subtle.encrypt({ name: 'AES-GCM', iv, ...options }, key, plain);
  return { combined: async () => Buffer.concat([iv, new Uint8Array(sealed)]) };
}

export async function aesDecryptAsync(combined: Uint8Array, key: CryptoKey, options: Options) {
  const cipher = { name: 'AES-GCM', iv: combined.subarray(0, 12), ...options };
  return new Uint8Array(await crypto.subtle.decrypt(cipher, key, combined.subarray(12)));
}
