import { durationOf, isExercise } from '@tracker/core';
import { Text } from '@tracker/ui';
import { useWindowDimensions } from 'react-native';
import { useClockText } from '@/hooks/useClockText';
import { useShown } from './useShown';

const WIDEST_CLOCK = 640;
const GUTTERS = 24;
const DIGIT_EM = 0.63;
const COLON_EM = 0.28;
const CLOCK_SIZE = { least: 80, shareOfHeight: 0.155 };

function fontSizeFor(length: number, width: number, height: number): number {
  // Sized for at least mm:ss, so that it does not change at ten minutes.
  const ems = length > 5 ? (length - 2) * DIGIT_EM + 2 * COLON_EM : 4 * DIGIT_EM + COLON_EM;
  const widest = (Math.min(width, WIDEST_CLOCK) - GUTTERS) / ems;
  return Math.floor(
    Math.min(Math.max(CLOCK_SIZE.least, height * CLOCK_SIZE.shareOfHeight), widest),
  );
}

export function PhaseClock() {
  const progress = useShown(live => live.progress);
  const open = useShown(live => live.open);
  const text = useClockText({ progress, fromMs: open.start.clock, countdownMs: durationOf(open) });
  const { width, height } = useWindowDimensions();
  const fontSize = fontSizeFor(text.length, width, height);
  const tone = progress.pause ? 'chalk-soft' : isExercise(open) ? 'chalk' : 'flame-bright';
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
