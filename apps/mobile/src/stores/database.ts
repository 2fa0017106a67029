import { create } from 'zustand';
import { createDatabase } from '@/data/database';
import { mmkv } from '@/data/mmkv';
import { dataLock } from '@/device/dataLock';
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

function noteReadable(key: string) {
  const { unreadable } = useStorageHealth.getState();
  if (unreadable.includes(key))
    useStorageHealth.setState({ unreadable: unreadable.filter(other => other !== key) });
}

export const database = createDatabase({
  // A tab that has just lost the data to another must not write on its way out.
  disk: {
    ...mmkv,
    set: (...write) => dataLock.isHeld() && mmkv.set(...write),
    remove: (...write) => dataLock.isHeld() && mmkv.remove(...write),
  },
  newId,
  onBlockedChange(isBlocked) {
    useStorageHealth.setState({ isBlocked });
    dataLock.noteUnsaved(isBlocked);
  },
  // Records are read while screens render, when no store may change.
  onUnreadable: key => queueMicrotask(() => noteUnreadable(key)),
  onReplaced: key => queueMicrotask(() => noteReadable(key)),
  eraseAttachments: id => heartFiles.erase(id),
});
