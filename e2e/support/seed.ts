import { launchOn, memoryDisk } from '../../apps/mobile/src/data/testing/memoryDisk';

/** What MMKV would hold in a browser after `fill` has used the database. */
function browserStorage(fill) {
  const disk = memoryDisk();
  fill(launchOn(disk));
  return Object.fromEntries(
    Object.entries(disk.content()).flatMap(([area, entries]) =>
      Object.entries(entries).map(([key, value]) => [`${area}\\${key}`, value]),
    ),
  );
}

/** Puts it there before the first launch only. */
export function seedStorage(page, fill) {
  return page.addInitScript(entries => {
    if (sessionStorage.seeded) return;
    Object.entries(entries).forEach(([key, value]) => localStorage.setItem(key, value));
    sessionStorage.seeded = true;
  }, browserStorage(fill));
}
