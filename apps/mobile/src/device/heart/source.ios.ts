import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryQuantitySamples,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import { bestEffort } from '../bestEffort';
import { bestRecording } from './recordings';
import type { HeartAccess, HeartReading, HeartSource } from './types';

const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
const READING = { toRead: [HEART_RATE] } as const;
const unit = 'count/min';

async function accessNow(): Promise<HeartAccess> {
  if (!isHealthDataAvailable()) return 'unavailable';
  const request = await getRequestStatusForAuthorization(READING);
  if (request !== AuthorizationRequestStatus.unnecessary) return 'notAsked';
  // iOS makes a denial look like an empty store, so only a sample proves a grant.
  const latest = await queryQuantitySamples(HEART_RATE, { limit: 1, unit });
  return latest.length > 0 ? 'granted' : 'undisclosed';
}

async function readNow(startDate: Date, endDate: Date): Promise<HeartReading> {
  const status = await accessNow();
  if (status !== 'granted') return { status };
  const filter = { date: { startDate, endDate } };
  const found = await queryQuantitySamples(HEART_RATE, { limit: 0, unit, filter });
  const beats = found.map(sample => ({
    timeMs: sample.startDate.getTime(),
    bpm: Math.round(sample.quantity),
    origin: sample.sourceRevision.source.bundleIdentifier,
  }));
  return { status, samples: bestRecording(beats, startDate.getTime(), endDate.getTime()) };
}

/** Every query fails while the phone is locked. */
const access = async () => (await bestEffort(accessNow)) ?? 'unavailable';

export const heartSource: HeartSource = {
  access,
  requestAccess: () => bestEffort(() => requestAuthorization(READING)).then(access),
  read: async (start, end) =>
    (await bestEffort(() => readNow(new Date(start), new Date(end)))) ?? { status: 'unavailable' },
  openSettings: () => void bestEffort(() => Linking.openURL('x-apple-health://')),
};
