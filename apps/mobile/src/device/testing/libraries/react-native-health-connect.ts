import { nativeCalls } from '../handset';
import * as store from '../healthConnect';

const { sync, promised } = nativeCalls('react-native-health-connect');

export const { SdkAvailabilityStatus } = store;
export const getSdkStatus = promised(store.getSdkStatus);
export const initialize = promised(store.initialize);
export const getGrantedPermissions = promised(store.getGrantedPermissions);
export const requestPermission = promised(store.requestPermission);
export const readRecords = promised(store.readRecords);
export const openHealthConnectSettings = sync(store.openHealthConnectSettings);
