import path from 'node:path';
import { APP, buildPhoneBundles, buildWeb, ensureInstalled, ROOT, run } from './run.mjs';

// Imported late, because it needs the packages that `ensureInstalled` brings.
const ensureChromium = async () => (await import('./chromium.mjs')).ensureChromium();

const buildWithStandIns = () =>
  buildWeb('.cache/stand-ins', {
    EXPO_OVERRIDE_METRO_CONFIG: path.join(ROOT, 'e2e/standIns/metro.config.js'),
  });

const TASKS = {
  start: args => run(`npx expo start --web ${args}`, { cwd: APP }),
  'build:web': () => buildWeb(),
  async e2e(args) {
    await ensureChromium();
    buildWeb();
    buildWithStandIns();
    run(`npx playwright test ${args}`);
  },
  async test() {
    run('npx prettier --check .');
    run('npx eslint . --max-warnings 0');
    run('npx tsc --noEmit');
    run('npx jest');
    buildPhoneBundles();
    await TASKS.e2e('');
  },
  async bench(args) {
    await ensureChromium();
    buildWeb();
    buildPhoneBundles();
    run(`node bench/run.mjs ${args}`);
  },
};

const [task, ...args] = process.argv.slice(2);
ensureInstalled();
await TASKS[task](args.join(' '));
