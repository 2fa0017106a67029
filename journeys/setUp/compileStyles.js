const { execFileSync } = require('node:child_process');
const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const APP = path.join(__dirname, '../../apps/mobile');
const OUTPUT = path.join(APP, '.cache/journeys');

/** Runs Metro's own transformer on the style sheet, and keeps the source that it hands to Expo. */
async function compileStyles() {
  const { transformer, transformerPath } = require(path.join(APP, 'metro.config'));
  const expoWorker = require(require('@expo/metro-config').unstable_transformerPath);
  expoWorker.transform = (_config, _root, _file, source) => ({ source, output: [{ data: {} }] });
  const { transform } = require(transformerPath);
  mkdirSync(OUTPUT, { recursive: true });
  for (const platform of ['ios', 'android']) {
    const css = readFileSync('global.css');
    const { source } = await transform(transformer, APP, 'global.css', css, { platform });
    writeFileSync(path.join(OUTPUT, `${platform}.js`), source);
  }
}

// In a process of its own, since Uniwind works from the current directory and patches Metro.
if (require.main === module) compileStyles();
else module.exports = () => execFileSync(process.execPath, [__filename], { cwd: APP });
