import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { bestEffort } from '../bestEffort';
import { writeWhole } from '../writeWhole';
import { pickDocument } from './pickDocument';
import { MIME_TYPES, type OutgoingFile, type PickedFile } from './types';

/** The clipboard keeps no backup. */
const WITHOUT_COPY = { excludedActivityTypes: ['com.apple.UIKit.activity.CopyToPasteboard'] };

const isCancel = (error: unknown) => (error as { code?: string }).code === 'ERR_PICKER_CANCELLED';

async function saveInPickedFolder({ name, kind, text }: OutgoingFile): Promise<boolean> {
  let file: File | undefined;
  try {
    file = (await Directory.pickDirectoryAsync()).createFile(name, MIME_TYPES[kind]);
    // Through a provider all is written or it throws, and a cloud's may tell the size only later.
    file.write(new TextEncoder().encode(text));
    return true;
  } catch (error) {
    if (isCancel(error)) return false;
    // A stump would pass for a backup.
    await bestEffort(() => file?.delete());
    throw error;
  }
}

/** Opens the share sheet, or for a backup on Android the folder picker. False if the user cancels a backup's. */
export async function handOver(outgoing: OutgoingFile): Promise<boolean> {
  const { name, kind, text } = outgoing;
  // Android's sheet does not report a cancel, which matters for a backup.
  if (Platform.OS === 'android' && kind === 'json') return saveInPickedFolder(outgoing);
  // The receiver may read the file long after the sheet has closed, so it stays until the next of its kind.
  const folder = new Directory(Paths.cache, `export-${kind}`);
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  writeWhole(file, new TextEncoder().encode(text));
  // React Native's sheet does report one, but takes a file on iOS only.
  if (kind === 'json')
    return (await Share.share({ url: file.uri }, WITHOUT_COPY)).action === 'sharedAction';
  await shareAsync(file.uri, { mimeType: MIME_TYPES[kind] });
  return true;
}

/** Undefined if the user cancels. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const picked = await pickDocument();
  if (!picked) return undefined;
  const file = new File(picked.uri);
  return {
    size: picked.size,
    read: () => file.bytes(),
    close() {
      // iOS hands over a copy, whereas Android's address is the user's own file.
      if (Platform.OS === 'ios') void bestEffort(() => file.delete());
    },
  };
}
