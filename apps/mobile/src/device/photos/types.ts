import type { View } from 'react-native';

export const STORY_PIXELS = { width: 1080, height: 1920 } as const;

export type SaveOutcome = 'saved' | 'downloaded' | 'refused';

export type Photos = {
  /** The width in points at which a view holds exactly the story's pixels. */
  captureWidth: number;
  /** The address of a PNG of the view, with its transparency. */
  capture(view: View): Promise<string>;
  save(uri: string): Promise<SaveOutcome>;
  /** Resolves also when the user cancels. */
  share(uri: string): Promise<SaveOutcome | undefined>;
};
