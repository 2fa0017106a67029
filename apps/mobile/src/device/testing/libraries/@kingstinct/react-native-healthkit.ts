// After CoreModule.swift, QuantityTypeModule.swift and Queries.swift, over `globalThis.healthStore`.
import { handset, nativeCalls } from '../../handset';

const { sync, promised } = nativeCalls('@kingstinct/react-native-healthkit');

const store = () => globalThis.healthStore;

export const AuthorizationRequestStatus = { unknown: 0, shouldRequest: 1, unnecessary: 2 };

export const isHealthDataAvailable = sync(() => true);

export const getRequestStatusForAuthorization = promised(() =>
  store().requested
    ? AuthorizationRequestStatus.unnecessary
    : AuthorizationRequestStatus.shouldRequest,
);

/** It asks once, and is true whatever the answer. */
export const requestAuthorization = promised(requested => {
  if (!store().requested) Object.assign(store(), { requested, isGranted: store().willGrant });
  return true;
});

/** The store keeps counts a second. */
const PER_UNIT = { 'count/s': 1, 'count/min': 60 };

export const queryQuantitySamples = promised((type, { limit, unit, ascending, filter }) => {
  if (!store().requested?.toRead.includes(type)) throw new Error('Authorization not determined');
  if (handset.isLocked) throw new Error('Protected health data is inaccessible');
  const { startDate = -Infinity, endDate = Infinity } = filter?.date ?? {};
  // A denial looks like an empty store.
  return (store().isGranted ? store().records : [])
    .flatMap(({ samples, metadata }) =>
      samples.map(({ time, beatsPerMinute }) => ({
        startDate: new Date(time),
        endDate: new Date(time),
        quantity: (beatsPerMinute / 60) * PER_UNIT[unit],
        sourceRevision: { source: { bundleIdentifier: metadata.dataOrigin } },
      })),
    )
    .filter(sample => sample.endDate >= startDate && sample.startDate < endDate)
    .sort((a, b) => (a.startDate - b.startDate) * (ascending ? 1 : -1))
    .slice(0, limit > 0 ? limit : Infinity);
});
