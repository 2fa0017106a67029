import { createMMKV, type MMKV } from 'react-native-mmkv';
import type { Area, KeyValue } from './keyValue';

const instances: Partial<Record<Area, MMKV>> = {};

// MMKV's default answer to a damaged file is to discard all of it.
const open = (id: Area) =>
  (instances[id] ??= createMMKV({ id, recoveryStrategy: 'recover-on-error' }));

function write(file: MMKV, key: string, value: string) {
  try {
    file.set(key, value);
  } catch (error) {
    // Trimming a file that holds records would rewrite all of them, on a full disk.
    if (file.length > 0) throw error;
    // A file first opened on a full disk stays unwritable until `trim` makes MMKV open it again.
    file.trim();
    file.set(key, value);
  }
}

export const mmkv: KeyValue = {
  get: (area, key) => open(area).getString(key),
  set: (area, key, value) => write(open(area), key, value),
  remove(area, key) {
    // A removal is a write too, but one that reports failure without throwing.
    if (!open(area).remove(key) && open(area).contains(key))
      throw new Error(`Could not remove ${key}`);
  },
  keys: area => open(area).getAllKeys(),
};
