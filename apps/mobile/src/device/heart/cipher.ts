import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

const KEY_NAME = 'heart-key';

let pendingKey: Promise<AESEncryptionKey> | undefined;

async function readOrCreateKey(): Promise<AESEncryptionKey> {
  // A read that throws may work later, so only a key that is truly missing is replaced.
  const stored = await getItemAsync(KEY_NAME);
  if (stored !== null) return await AESEncryptionKey.import(stored, 'hex');
  const key = await AESEncryptionKey.generate();
  await setItemAsync(KEY_NAME, await key.encoded('hex'), {
    keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
  return key;
}

/** Shared while it is under way, so that two first uses cannot make two keys. */
const key = () => (pendingKey ??= readOrCreateKey().finally(() => (pendingKey = undefined)));

/** AES-256-GCM. */
export async function seal(plain: Uint8Array): Promise<Uint8Array> {
  return (await aesEncryptAsync(plain, await key())).combined();
}

/** Rejects if the key is another or the bytes are damaged. On Android the result may end in extra zeros. */
export async function unseal(sealed: Uint8Array): Promise<Uint8Array> {
  return aesDecryptAsync(AESSealedData.fromCombined(sealed), await key());
}
