import { countdownOf } from '@tracker/core/live/spans';
import { Text } from '@tracker/ui';
import { useClockText } from '@/hooks/useClockText';
import { useLiveLayout } from './layout';
import { useShown } from './useShown';

const GUTTERS = 24;
const DIGIT_EM = 0.63;
const COLON_EM = 0.28;
const CLOCK_SIZE = { least: 80, shareUpright: 0.155, shareOnSide: 0.36 };

function fontSizeFor(
  length: number,
  isCompact: boolean,
  { clockWidth, height, isOnSide }: ReturnType<typeof useLiveLayout>,
): number {
  const share = isOnSide ? CLOCK_SIZE.shareOnSide : CLOCK_SIZE.shareUpright;
  // Sized for at least mm:ss, so that it does not change at ten minutes.
  const ems = length > 5 ? (length - 2) * DIGIT_EM + 2 * COLON_EM : 4 * DIGIT_EM + COLON_EM;
  const widest = (clockWidth - GUTTERS) / ems;
  return Math.floor(Math.min(Math.max(CLOCK_SIZE.least, isCompact ? 0 : height * share), widest));
}

type BigClockProps = { text: string; isPaused: boolean; isCompact: boolean; testID: string };

export function BigClock({ text, isPaused, isCompact, testID }: BigClockProps) {
  const fontSize = fontSizeFor(text.length, isCompact, useLiveLayout());
  const tone = isPaused ? 'chalk-soft' : text.startsWith('+') ? 'flame-bright' : 'chalk';
  const lineHeight = Math.round(fontSize * (isCompact ? 1 : 1.1));
  return (
    <Text
      variant="display"
      tone={tone}
      role="timer"
      testID={testID}
      allowFontScaling={false}
      className="-mx-3 text-center"
      style={{ fontSize, lineHeight, letterSpacing: -0.03 * fontSize }}
    >
      {text}
    </Text>
  );
}

export function usePhaseText(): string {
  const progress = useShown(live => live.progress);
  const open = useShown(live => live.open);
  return useClockText({
    progress,
    fromMs: open.start.clock,
    countdownMs: countdownOf(open),
    showsOvertime: open.lengthMs === undefined,
  });
}

export function PhaseClock({ isCompact }: { isCompact: boolean }) {
  const text = usePhaseText();
  const isPaused = useShown(({ progress }) => progress.pause !== undefined);
  return (
    <BigClock text={text} isPaused={isPaused} isCompact={isCompact} testID="live-phase-time" />
  );
}
