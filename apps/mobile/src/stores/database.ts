import { create } from 'zustand';
import { openDatabase } from '@/data/database';
import { mmkv } from '@/data/mmkv';
import { heartFiles } from '@/device/heart/files';
import { newId } from '@/device/ids';

export const useStorageHealth = create(() => ({
  isBlocked: false,
  unreadable: [] as readonly string[],
}));

function noteUnreadable(key: string) {
  const { unreadable } = useStorageHealth.getState();
  if (!unreadable.includes(key)) useStorageHealth.setState({ unreadable: [...unreadable, key] });
}

export const database = openDatabase({
  disk: mmkv,
  newId,
  onBlockedChange: isBlocked => useStorageHealth.setState({ isBlocked }),
  // Records are read while screens render, when no store may change.
  onUnreadable: key => queueMicrotask(() => noteUnreadable(key)),
  eraseAttachments: id => heartFiles.erase(id),
});
