import { Directory, File, Paths } from 'expo-file-system';
import { writeWhole } from '../writeWhole';

// Android's backup rules let only the mmkv folder leave the phone. iCloud takes all but the caches.
const folder = () =>
  new Directory(process.env.EXPO_OS === 'ios' ? Paths.cache : Paths.document, 'heart');
const fileOf = (workoutId: string) => new File(folder(), `${workoutId}.bin`);
const partOf = (workoutId: string) => new File(folder(), `${workoutId}.part`);

export const heartFiles = {
  async read(workoutId: string): Promise<Uint8Array | undefined> {
    const file = fileOf(workoutId);
    return file.exists ? await file.bytes() : undefined;
  },
  /** Writes beside the file and then moves, because a write is not atomic. */
  write(workoutId: string, bytes: Uint8Array) {
    folder().create({ idempotent: true, intermediates: true });
    const part = partOf(workoutId);
    part.create({ overwrite: true });
    writeWhole(part, bytes);
    part.moveSync(fileOf(workoutId), { overwrite: true });
  },
  erase(workoutId: string) {
    for (const file of [fileOf(workoutId), partOf(workoutId)]) if (file.exists) file.delete();
  },
};
