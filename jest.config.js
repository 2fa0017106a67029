module.exports = {
  roots: ['<rootDir>/apps/mobile/src', '<rootDir>/apps/mobile/plugins', '<rootDir>/packages'],
  transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns: ['node_modules/(?!@noble|expo)'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/apps/mobile/src/$1' },
  setupFiles: ['<rootDir>/packages/core/src/testing/seed.ts'],
  testTimeout: 120_000,
};
