import { digestSchema, newestFirst, type Digest } from '@tracker/core';
import * as z from 'zod/mini';
import { createTable, type Storage } from './table';

const PAGE_SIZE = 25;
const MOST_PAGES = 100_000;

type Records = { ids: () => string[]; digest: (id: string) => Digest | undefined };

/**
 * Digests in small pages, oldest page first, so that launch and save touch one
 * page however long the history is. Only the records are the truth: once every
 * page is read, the index is checked against them and rebuilt if it is off.
 */
export function createWorkoutIndex({ queue }: Storage, records: Records) {
  const rebuildable = { queue, onUnreadable: () => {} };
  const pageTable = createTable(rebuildable, 'index', 'page', z.array(digestSchema));
  const head = createTable(
    rebuildable,
    'index',
    'head',
    z.int().check(z.gte(0), z.lte(MOST_PAGES)),
  );

  let pageCount = head.read('pages') ?? 0;
  /** The pages read so far, from the last one backwards. */
  let pages: Digest[][] = [];
  let sorted: readonly Digest[] | undefined;
  let isChecked = false;
  let hasGap = false;

  const writePage = (fromLast: number) =>
    pageTable.write(String(pageCount - 1 - fromLast), pages[fromLast] ?? []);
  const loaded = () => (sorted ??= pages.flatMap(page => [...page].reverse()).sort(newestFirst));

  function rebuild(digests: Digest[]) {
    digests.sort((a, b) => newestFirst(b, a));
    pageTable.ids().forEach(pageTable.remove);
    pageCount = Math.ceil(digests.length / PAGE_SIZE);
    pages = Array.from({ length: pageCount }, (_, page) =>
      digests.slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE),
    ).reverse();
    sorted = undefined;
    pages.forEach((_, fromLast) => writePage(fromLast));
    head.write('pages', pageCount);
  }

  function check() {
    const listed = new Map(loaded().map(digest => [digest.id, digest]));
    const actual = records.ids().flatMap(id => listed.get(id) ?? records.digest(id) ?? []);
    if (actual.length !== loaded().length || actual.some(({ id }) => !listed.has(id)))
      rebuild(actual);
    isChecked = true;
  }

  /** One short piece of the loading. False once nothing is left to do. */
  function loadMore(): boolean {
    if (isChecked) return false;
    if (pages.length < pageCount) {
      const page = pageTable.read(String(pageCount - 1 - pages.length));
      pages.push(page ?? []);
      sorted = undefined;
      // With a page missing, even the most recent workouts are in doubt.
      if (!page) hasGap = true;
    } else {
      check();
    }
    return true;
  }

  function loadAll() {
    while (loadMore());
  }

  return {
    loadMore,
    loadAll,
    isComplete: () => isChecked,
    hasGap: () => hasGap,
    /** Newest first. */
    loaded,
    add(digest: Digest) {
      if (pages.length === 0 && pageCount > 0) loadMore();
      // A completion that a kill interrupted is run again.
      if (pages.slice(0, 2).some(page => page.some(({ id }) => id === digest.id))) return;
      const [newest] = sorted ?? [];
      sorted =
        sorted && newest && newestFirst(digest, newest) <= 0 ? [digest].concat(sorted) : undefined;
      if (pages[0] && pages[0].length < PAGE_SIZE) {
        pages[0].push(digest);
      } else {
        pages.unshift([digest]);
        head.write('pages', ++pageCount);
      }
      writePage(0);
    },
    remove(ids: ReadonlySet<string>) {
      // Expired workouts are mostly recent ones, so launch seldom reads far back.
      const found = () =>
        pages.reduce((count, page) => count + page.filter(({ id }) => ids.has(id)).length, 0);
      while (found() < ids.size && loadMore());
      pages.forEach((page, fromLast) => {
        pages[fromLast] = page.filter(({ id }) => !ids.has(id));
        if (pages[fromLast].length < page.length) writePage(fromLast);
      });
      sorted = sorted?.filter(({ id }) => !ids.has(id));
    },
  };
}
