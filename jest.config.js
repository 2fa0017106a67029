const { readdirSync } = require('node:fs');
const path = require('node:path');
const { journeysOn } = require('./journeys/setUp/project');

const DEVICE_TESTING = path.join(__dirname, 'apps/mobile/src/device/testing');

// Each file in this folder stands in for the library of its path.
const LIBRARIES = path.join(DEVICE_TESTING, 'libraries');
const standIns = readdirSync(LIBRARIES, { recursive: true })
  .filter(file => path.extname(file))
  .map(file => [
    `^${file.replace(/\.\w+$/, '').replaceAll(path.sep, '/')}$`,
    path.join(LIBRARIES, file),
  ]);

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/apps/mobile/src/$1', ...Object.fromEntries(standIns) },
  transform: { '\\.wav$': path.join(DEVICE_TESTING, 'soundTransformer.js') },
};

const unit = {
  ...shared,
  displayName: 'unit',
  roots: ['<rootDir>/apps/mobile/src', '<rootDir>/apps/mobile/plugins', '<rootDir>/packages'],
  transform: {
    ...shared.transform,
    '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }],
  },
  transformIgnorePatterns: ['node_modules/(?!@noble|@exodus|expo)'],
  setupFiles: ['<rootDir>/packages/core/src/testing/seed.ts'],
};

module.exports = {
  projects: [unit, journeysOn('ios', shared), journeysOn('android', shared)],
  // With no cache, the first journey also compiles React Native.
  testTimeout: 300_000,
};
