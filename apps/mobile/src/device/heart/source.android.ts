import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  type RecordResult,
} from 'react-native-health-connect';
import { bestEffort } from '../bestEffort';
import { bestRecording, type Beat } from './recordings';
import type { HeartAccess, HeartSource } from './types';

const PERMISSION = { accessType: 'read', recordType: 'HeartRate' } as const;

/** A record is a series, and is found only by its start; some watches write one a day. */
const LONGEST_SERIES_MS = 24 * 60 * 60 * 1000;

type Series = RecordResult<'HeartRate'>;

async function accessFrom(
  getGrants: typeof getGrantedPermissions | (() => ReturnType<typeof requestPermission>),
): Promise<HeartAccess> {
  try {
    if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE || !(await initialize()))
      return 'unavailable';
    const grants = await getGrants();
    const isGranted = grants.some(
      grant =>
        grant.accessType === PERMISSION.accessType && grant.recordType === PERMISSION.recordType,
    );
    return isGranted ? 'granted' : 'denied';
  } catch {
    return 'unavailable';
  }
}

const access = () => accessFrom(getGrantedPermissions);

async function readSeries(startMs: number, endMs: number): Promise<Series[]> {
  const timeRangeFilter = {
    operator: 'between',
    startTime: new Date(startMs - LONGEST_SERIES_MS).toISOString(),
    // The filter's end is exclusive.
    endTime: new Date(endMs + 1).toISOString(),
  } as const;
  const series: Series[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(
      'HeartRate',
      pageToken ? { timeRangeFilter, pageToken } : { timeRangeFilter },
    );
    series.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return series;
}

const beatsOf = ({ samples, metadata }: Series): Beat[] =>
  samples.map(({ time, beatsPerMinute }) => ({
    timeMs: Date.parse(time),
    bpm: beatsPerMinute,
    origin: metadata?.dataOrigin,
  }));

export const heartSource: HeartSource = {
  access,
  requestAccess: () => accessFrom(() => requestPermission([PERMISSION])),
  async read(start, end) {
    const status = await access();
    if (status !== 'granted') return { status };
    const [startMs, endMs] = [Date.parse(start), Date.parse(end)];
    try {
      const beats = (await readSeries(startMs, endMs)).flatMap(beatsOf);
      return { status, samples: bestRecording(beats, startMs, endMs) };
    } catch {
      // Either the grant was revoked during the read, or the store is busy.
      const statusNow = await access();
      return statusNow === 'granted'
        ? { status: statusNow, samples: [], hasFailed: true }
        : { status: statusNow };
    }
  },
  openSettings: () => void bestEffort(openHealthConnectSettings),
};
