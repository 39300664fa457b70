import type { PhotoLocker, SecretStore } from '@port-tally/sync';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { readKeys } from './device-keys';

/** Binds the bytes to their id, so that two files swapped on disk fail to open. */
function boundTo(photoId: string): { additionalData: Uint8Array } {
  return { additionalData: new TextEncoder().encode(photoId) };
}

/** Seals photos with AES-256-GCM on their way to `shelf`, which never sees them in the clear. */
export function sealedPhotos(shelf: PhotoLocker, secrets: SecretStore): PhotoLocker {
  let key: AESEncryptionKey | undefined;

  async function photoKey(): Promise<AESEncryptionKey> {
    return (key ??= await AESEncryptionKey.import((await readKeys(secrets)).photos, 'hex'));
  }

  return {
    ...shelf,
    async put(photoId, bytes) {
      const sealed = await aesEncryptAsync(bytes, await photoKey(), boundTo(photoId));
      await shelf.put(photoId, await sealed.combined());
    },
    async get(photoId) {
      const sealed = await shelf.get(photoId);
      return (
        sealed && aesDecryptAsync(AESSealedData.fromCombined(sealed), await photoKey(), boundTo(photoId))
      );
    },
  };
}
