import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { derivedFrom } from '../collections';
import { exerciseKey } from '../input/text';
import type { Routine } from '../model';

/** Equal for routines that ask for the same work, whatever they are called. */
export const signatureOf = derivedFrom((routine: Routine): string => {
  const work = routine.exercises.map(({ name, kind, target, loadKg, workSec, restSec }) => [
    exerciseKey(name),
    kind,
    target?.value,
    target?.unit,
    loadKg,
    workSec,
    restSec,
  ]);
  const text = JSON.stringify([
    routine.mode,
    routine.rounds,
    routine.stationPct,
    routine.runPct,
    work,
  ]);
  return bytesToHex(sha256(utf8ToBytes(text)).subarray(0, 10));
});
