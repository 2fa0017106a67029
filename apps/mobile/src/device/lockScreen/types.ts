export type CardButton = {
  id: 'pause' | 'resume' | 'next';
  label: string;
  /** For a tap that has a question to ask. */
  opensApp?: boolean;
};

/** What the lock screen shows of a workout. Anyone can read it, so it names no person. */
export type Card = {
  workout: string;
  title: string;
  body?: string;
  /** The system runs it, up from or down to this reading of the steady clock. */
  clock?: { zeroMs: number; countsDown: boolean };
  buttons: CardButton[];
};

/** `open` is a tap on the card itself. */
export type CardTap = CardButton['id'] | 'open';

export type CardSetUp = {
  /** What the system's settings call these notifications. */
  channelName: string;
  /** Android may bring them back at any time in place of a card's, so `onTap` must check each tap. */
  standingButtons: CardButton[];
  onTap: (tap: CardTap) => void;
};

/** No method throws or rejects. */
export type LockScreen = {
  /** Whether the system wants the user's consent first. */
  needsConsent: boolean;
  askConsent(): Promise<unknown>;
  /** Whether the system keeps it from being shown. */
  isBlocked(): Promise<boolean>;
  openSettings(): void;
  /** Replaces the last card. The first must come while the app is visible. */
  show(card: Card, setUp: CardSetUp): void;
  hide(): void;
};
