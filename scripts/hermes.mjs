import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { APP, PHONE_BUNDLES, ROOT, run } from './run.mjs';

const BINARIES = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Proves that the phones' engine accepts the bundles. It cannot run them. */
export function compileWithHermes() {
  const binary = BINARIES[process.platform] ?? BINARIES.linux;
  const compiler = path.join(ROOT, 'node_modules/hermes-compiler/hermesc', binary);
  if (spawnSync(compiler, ['-version']).status !== 0) {
    console.log(
      `\nSkipped: the Hermes compiler does not run on ${process.platform} ${process.arch}.`,
    );
    return;
  }
  for (const platform of ['android', 'ios']) {
    const folder = path.join(PHONE_BUNDLES, '_expo/static/js', platform);
    const output = path.join(PHONE_BUNDLES, `${platform}.hbc`);
    for (const bundle of readdirSync(path.join(APP, folder)))
      run(`"${compiler}" -w -O -emit-binary -out ${output} ${path.join(folder, bundle)}`, {
        cwd: APP,
      });
  }
}
