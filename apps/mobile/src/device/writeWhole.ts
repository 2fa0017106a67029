import type { File } from 'expo-file-system';

/** On a disk that is nearly full, Android writes what fits and reports no failure. */
export function writeWhole(file: File, bytes: Uint8Array) {
  // In one piece, because on iOS an append to a full disk raises an exception that ends the app.
  file.write(bytes);
  if (file.size === bytes.length) return;
  // The stump has taken the last free space, which workouts need.
  file.delete();
  throw new Error(`Could not write all of ${file.uri}`);
}
