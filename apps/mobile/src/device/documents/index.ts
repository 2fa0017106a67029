import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { bestEffort } from '../bestEffort';
import { writeWhole } from '../writeWhole';
import { pickDocument } from './pickDocument';
import { MIME_TYPES, type OutgoingFile, type PickedFile } from './types';

/** The clipboard keeps no backup. */
const WITHOUT_COPY = { excludedActivityTypes: ['com.apple.UIKit.activity.CopyToPasteboard'] };

/** Opens the share sheet. False if the user cancels a backup's, which Android does not tell. */
export async function handOver({ name, kind, text }: OutgoingFile): Promise<boolean> {
  // The receiver may read the file long after the sheet has closed, so it stays until the next of its kind.
  const folder = new Directory(Paths.cache, `export-${kind}`);
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  writeWhole(file, new TextEncoder().encode(text));
  // React Native's sheet reports a cancel, which matters for a backup, but takes a file on iOS only.
  if (Platform.OS === 'ios' && kind === 'json')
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
