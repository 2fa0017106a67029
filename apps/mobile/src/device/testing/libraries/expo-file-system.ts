import { handset, nativeCalls } from '../handset';
import { fileSystem } from '../secureDevice';

const { sync, promised } = nativeCalls('expo-file-system');

export const { Directory, Paths } = fileSystem;

export class File extends fileSystem.File {
  bytes = promised(() => super.bytes());
  write = sync(bytes => {
    if (handset.isDiskFull) throw new Error('No space left on device');
    super.write(bytes);
  });
  delete = sync(() => super.delete());
}
