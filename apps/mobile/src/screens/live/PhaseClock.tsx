import { countdownOf, durationOf } from '@tracker/core';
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
  { clockWidth, height, isOnSide }: ReturnType<typeof useLiveLayout>,
): number {
  const share = isOnSide ? CLOCK_SIZE.shareOnSide : CLOCK_SIZE.shareUpright;
  // Sized for at least mm:ss, so that it does not change at ten minutes.
  const ems = length > 5 ? (length - 2) * DIGIT_EM + 2 * COLON_EM : 4 * DIGIT_EM + COLON_EM;
  const widest = (clockWidth - GUTTERS) / ems;
  return Math.floor(Math.min(Math.max(CLOCK_SIZE.least, height * share), widest));
}

export function PhaseClock() {
  const progress = useShown(live => live.progress);
  const open = useShown(live => live.open);
  const text = useClockText({
    progress,
    fromMs: open.start.clock,
    countdownMs: countdownOf(open),
    showsOvertime: durationOf(open) === undefined,
  });
  const fontSize = fontSizeFor(text.length, useLiveLayout());
  const tone = progress.pause ? 'chalk-soft' : text.startsWith('+') ? 'flame-bright' : 'chalk';
  return (
    <Text
      variant="display"
      tone={tone}
      role="timer"
      testID="live-phase-time"
      allowFontScaling={false}
      className="-mx-3 text-center"
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.1), letterSpacing: -0.03 * fontSize }}
    >
      {text}
    </Text>
  );
}
