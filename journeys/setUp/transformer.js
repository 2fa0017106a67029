const { createTransformer } = require('babel-jest').default;

const APP_SOURCE = /^(?!.*[\\/](node_modules|testing|journeys)[\\/])/;

/** As under Metro, the app's own code is compiled by the React Compiler and imports on first use. */
exports.createTransformer = ({ platform }) =>
  createTransformer({
    caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true },
    presets: [['babel-preset-expo', { 'react-compiler': false }]],
    overrides: [
      { test: APP_SOURCE, presets: [['babel-preset-expo', { lazyImports: () => true }]] },
    ],
  });
