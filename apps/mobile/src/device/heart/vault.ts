import type { HeartSample } from '@tracker/core/results/heart';
import { seal, unseal } from './cipher';
import { heartFiles } from './files';

// A version byte and a sample count, then each sample's time and bpm.
const VERSION = 1;
const HEADER_BYTES = 5;
const SAMPLE_BYTES = 10;

const offsetOf = (index: number) => HEADER_BYTES + index * SAMPLE_BYTES;

function encode(samples: readonly HeartSample[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(offsetOf(samples.length)));
  view.setUint8(0, VERSION);
  view.setUint32(1, samples.length);
  samples.forEach(({ timeMs, bpm }, index) => {
    view.setFloat64(offsetOf(index), timeMs);
    view.setUint16(offsetOf(index) + 8, bpm);
  });
  return new Uint8Array(view.buffer);
}

function decode(bytes: Uint8Array): HeartSample[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (view.getUint8(0) !== VERSION) return [];
  return Array.from({ length: view.getUint32(1) }, (_, index) => ({
    timeMs: view.getFloat64(offsetOf(index)),
    bpm: view.getUint16(offsetOf(index) + 8),
  }));
}

/** A lost key or a damaged file gives no samples. */
export async function loadSamples(workoutId: string): Promise<HeartSample[]> {
  try {
    const sealed = await heartFiles.read(workoutId);
    return sealed ? decode(await unseal(sealed)) : [];
  } catch {
    return [];
  }
}

/** `isStillWanted` is asked at the last moment, so that a purged workout gets no file. */
export async function storeSamples(
  workoutId: string,
  samples: readonly HeartSample[],
  isStillWanted: () => boolean,
) {
  try {
    const sealed = await seal(encode(samples));
    if (isStillWanted()) heartFiles.write(workoutId, sealed);
  } catch {
    // The health store still has them, and is read again when the workout is next opened.
  }
}
