import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { derivedFrom } from '../collections';
import type { Routine } from '../formats/schemas';
import { exerciseKey } from '../input/text';
import { stepsOf } from './steps';

/** Equal for routines that ask for the same work, whatever they are called and whatever they skip. */
export const signatureOf = derivedFrom((routine: Routine): string => {
  const work = stepsOf(routine)
    .filter(({ round, skipped }) => round === 1 && !skipped)
    .map(({ exercise: { name, target, loadKg }, kind, durationMs }) => [
      exerciseKey(name),
      kind,
      target?.value,
      target?.unit,
      loadKg,
      durationMs,
    ]);
  const text = JSON.stringify([
    routine.mode,
    routine.rounds,
    routine.stationPct,
    routine.runPct,
    work,
    routine.isEmom,
  ]);
  return bytesToHex(sha256(utf8ToBytes(text)).subarray(0, 10));
});
