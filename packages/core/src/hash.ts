import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** Stored ids are made with it, so it never changes. */
export const hashOf = (text: string) => bytesToHex(sha256(utf8ToBytes(text)).subarray(0, 10));
