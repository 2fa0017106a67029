/** Behaves as react-native-health-connect does, over the state in `globalThis.healthStore`. */
const store = () => globalThis.healthStore;

const PAGE_SIZE = 1000;

export const SdkAvailabilityStatus = {
  SDK_UNAVAILABLE: 1,
  SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2,
  SDK_AVAILABLE: 3,
};

export const getSdkStatus = async () => store().sdkStatus ?? SdkAvailabilityStatus.SDK_AVAILABLE;

export const initialize = async () => (store().isInitialized = true);

export async function getGrantedPermissions() {
  if (!store().isInitialized) throw new Error('Health Connect client is not initialized');
  return store().isGranted ? [{ accessType: 'read', recordType: 'HeartRate' }] : [];
}

export function requestPermission(permissions) {
  Object.assign(store(), { requested: permissions, isGranted: store().willGrant });
  return getGrantedPermissions();
}

export async function readRecords(_type, { timeRangeFilter: { startTime, endTime }, pageToken }) {
  store().onRead?.();
  if ((await getGrantedPermissions()).length === 0) throw new Error('SecurityException');
  const found = store().records.filter(
    record => record.startTime >= startTime && record.startTime < endTime,
  );
  const from = Number(pageToken ?? 0);
  // Some versions of the provider end with an empty token rather than none.
  return {
    records: found.slice(from, from + PAGE_SIZE),
    pageToken: from + PAGE_SIZE < found.length ? String(from + PAGE_SIZE) : '',
  };
}

export function openHealthConnectSettings() {
  store().hasOpenedSettings = true;
}

/** A record of `[seconds after startMs, bpm]` beats. */
export function seriesOf(startMs, beats, dataOrigin = 'watch') {
  const samples = beats.map(([seconds, beatsPerMinute]) => ({
    time: new Date(startMs + seconds * 1000).toISOString(),
    beatsPerMinute,
  }));
  return {
    startTime: samples[0].time,
    endTime: samples.at(-1).time,
    samples,
    metadata: { dataOrigin },
  };
}
