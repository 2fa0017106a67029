import { nativeCalls } from '../handset';
import { crypto } from '../secureDevice';

const { sync, promised } = nativeCalls('expo-crypto');

export const { AESEncryptionKey, AESSealedData } = crypto;
export const randomUUID = sync(crypto.randomUUID);
export const aesEncryptAsync = promised(crypto.aesEncryptAsync);
export const aesDecryptAsync = promised(crypto.aesDecryptAsync);
