import { launchOn, memoryDisk } from '../../apps/mobile/src/data/testing/memoryDisk';

/** Stores it as MMKV does in a browser, before the first launch only. */
export function seedContent(page, content) {
  const entries = Object.entries(content).flatMap(([area, texts]) =>
    Object.entries(texts).map(([key, text]) => [`${area}\\${key}`, text]),
  );
  return page.addInitScript(stored => {
    if (sessionStorage.seeded) return;
    stored.forEach(([key, text]) => localStorage.setItem(key, text));
    sessionStorage.seeded = true;
  }, entries);
}

/** What is stored after `fill` has used the database. */
export function seedStorage(page, fill) {
  const disk = memoryDisk();
  fill(launchOn(disk));
  return seedContent(page, disk.content());
}
