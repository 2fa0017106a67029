// After cpp/HybridMMKV.cpp and MMKV's Core/MMKV_IO.cpp.
import { handset } from '../handset';

export function createMMKV({ id }) {
  const { disk } = handset;
  let isLoaded = false;
  let file;

  /** A file is opened once, and cannot be created on a full disk. */
  function load() {
    if (isLoaded) return file;
    if (!disk.has(id) && !handset.isDiskFull) disk.set(id, new Map());
    isLoaded = true;
    return (file = disk.get(id));
  }

  const isWritable = () => load() !== undefined && !handset.isDiskFull;

  return {
    get length() {
      return load()?.size ?? 0;
    },
    getString: key => load()?.get(key),
    contains: key => load()?.has(key) ?? false,
    getAllKeys: () => [...(load()?.keys() ?? [])],
    set(key, value) {
      if (!isWritable()) throw new Error(`Failed to set value for key "${key}"!`);
      file.set(key, value);
    },
    remove: key => isWritable() && file.delete(key),
    trim() {
      if (load()?.size > 0) handset.rewrittenFiles.push(id);
      isLoaded = false;
    },
  };
}
