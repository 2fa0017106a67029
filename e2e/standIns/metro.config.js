// The web build with the Android heart source, over a stand-in for Health Connect.
const path = require('node:path');
const config = require('../../apps/mobile/metro.config');

const device = file => path.join(__dirname, '../../apps/mobile/src/device', file);

const SWAPS = {
  '@/device/heart/source': device('heart/source.android.ts'),
  'react-native-health-connect': device('testing/healthConnect.ts'),
};

const { resolveRequest } = config.resolver;
config.resolver.resolveRequest = (context, name, platform) =>
  name in SWAPS
    ? { type: 'sourceFile', filePath: SWAPS[name] }
    : resolveRequest(context, name, platform);

module.exports = config;
