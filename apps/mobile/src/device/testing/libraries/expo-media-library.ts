import { handset, nativeCalls } from '../handset';
import { imageAt } from './react-native-view-shot';

const { promised } = nativeCalls('expo-media-library');

let isGranted = false;

export const requestPermissionsAsync = promised((writeOnly = false) => {
  handset.permissionRequests.push(writeOnly ? 'add photos' : 'read photos');
  isGranted = handset.allowsPhotos;
  return { granted: isGranted };
});

export const Asset = {
  create: promised(uri => {
    const needsGrant = handset.os === 'ios' || handset.version < 30;
    if (needsGrant && !isGranted) throw new Error('Missing permission');
    handset.savedImages.push(imageAt(uri));
  }),
};
