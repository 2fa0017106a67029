const reactNativeResolver = require('@react-native/jest-preset/jest/resolver');

const inPackage = names => new RegExp(`node_modules[\\\\/](${names})([\\\\/]|$)`);

const SEES_PLAIN_REACT_NATIVE = inPackage(
  'uniwind|react-native|@react-native|jest-expo|@testing-library',
);

/** Without their `.native` files, these run their own JavaScript over no native code. */
const WITHOUT_NATIVE_FILES = inPackage('react-native-worklets|react-native-keyboard-controller');

/** Metro prefers a package's `react-native` entry, whose worklets are not yet compiled. */
const preferSource = manifest =>
  typeof manifest['react-native'] === 'string'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;

module.exports = (request, options) => {
  const { basedir, extensions } = options;
  const getsStyles = request === 'react-native' && !SEES_PLAIN_REACT_NATIVE.test(basedir);
  return reactNativeResolver(getsStyles ? 'uniwind/components' : request, {
    ...options,
    packageFilter: preferSource,
    extensions: WITHOUT_NATIVE_FILES.test(basedir)
      ? extensions.filter(extension => !extension.includes('native'))
      : extensions,
  });
};
