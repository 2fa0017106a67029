import { nameKey } from '../input/text';

const lettersOf = (text: string) => [...text];

function sharedLength(a: readonly string[], b: readonly string[]): number {
  const index = a.findIndex((letter, place) => nameKey(letter) !== nameKey(b[place] ?? '\0'));
  return index < 0 ? a.length : index;
}

function shortName(name: string, others: readonly string[], most: number): string {
  const letters = lettersOf(name);
  if (letters.length <= most) return name;
  const first = lettersOf(name.split(' ')[0] ?? '');
  const head = (length: number) =>
    first.length <= length
      ? first.join('')
      : `${first
          .slice(0, length - 1)
          .join('')
          .replace(/-$/, '')}.`;
  const shared = Math.max(0, ...others.map(other => sharedLength(letters, lettersOf(other))));
  if (shared < Math.min(first.length, most - 1)) return head(most);

  // What tells it apart: from the start of that word if that is near, or else from the letter itself.
  const telling = Math.min(letters.length - 1, shared + (letters[shared] === ' ' ? 1 : 0));
  const wordStart = letters.lastIndexOf(' ', telling) + 1;
  const from = telling - wordStart < most / 2 - 1 && wordStart > 0 ? wordStart : telling;
  const to = Math.max(telling + 1, from + 2);
  // "Chr…an" would be read as Christian, not Christiane.
  const takesEnd = from !== wordStart && to === letters.length - 1;
  const tail = letters.slice(from, takesEnd ? undefined : to).join('');
  const start = head(most - lettersOf(tail).length - 1);
  return from === wordStart ? `${start} ${tail}` : `${start.replace(/\.$/, '')}…${tail}`;
}

/** Names of at most `most` characters that still tell these people apart. */
export function shortNames(names: readonly string[], most: number): string[] {
  const short = names.map((name, index) =>
    shortName(
      name,
      names.filter((_, other) => other !== index),
      most,
    ),
  );
  if (new Set(short.map(nameKey)).size === short.length) return short;
  return short.map(
    (name, index) =>
      `${index + 1} ${lettersOf(name)
        .slice(0, most - 3)
        .join('')}`,
  );
}
