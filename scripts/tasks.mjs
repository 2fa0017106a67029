import path from 'node:path';
import { compileWithHermes } from './hermes.mjs';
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
  'build:phones'() {
    buildPhoneBundles();
    compileWithHermes();
  },
  check() {
    run('npx prettier --check .');
    for (const script of ['lint', 'typecheck', 'test:unit']) run(`npm run ${script}`);
  },
  async e2e(args) {
    await ensureChromium();
    buildWeb();
    buildWithStandIns();
    run(`npx playwright test ${args}`);
  },
  async test() {
    TASKS.check();
    run('npm run test:journeys');
    TASKS['build:phones']();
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
