import { handset, nativeCalls } from '../handset';
import { fileSystem } from '../secureDevice';

const { sync, promised } = nativeCalls('expo-file-system');

export const { Paths } = fileSystem;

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

/** After FileSystemFile.kt and SAFDocumentFile.kt: it exists at once, and a stream writes all or throws. */
function createDocument(name, mimeType) {
  const document = { name, mimeType, bytes: Buffer.alloc(0) };
  handset.sharedFiles.push(document);
  return {
    // As a cloud's provider may say at first.
    size: 0,
    write(bytes) {
      if (handset.isDiskFull || bytes.length > handset.freeBytes) throw new Error('ENOSPC');
      document.bytes = Buffer.from(bytes);
    },
    delete: () => void handset.sharedFiles.splice(handset.sharedFiles.indexOf(document), 1),
  };
}

export class Directory extends fileSystem.Directory {
  static pickDirectoryAsync = promised(() => {
    if (!handset.cancelsSharing) return { createFile: createDocument };
    throw Object.assign(new Error('Cancelled by the user'), { code: 'ERR_PICKER_CANCELLED' });
  });
}
