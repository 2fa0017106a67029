import { handset, nativeCalls } from '../handset';
import { fileSystem } from '../secureDevice';

const { sync, promised } = nativeCalls('expo-file-system');

export const { Directory, Paths } = fileSystem;

export class File extends fileSystem.File {
  bytes = promised(() => super.bytes());
  write = sync(bytes => {
    if (handset.isDiskFull || (handset.os === 'ios' && bytes.length > handset.freeBytes))
      throw new Error('No space left on device');
    // FileSystemFile.kt ignores how much its channel wrote.
    super.write(bytes.subarray(0, handset.freeBytes));
  });
  delete = sync(() => super.delete());
}
