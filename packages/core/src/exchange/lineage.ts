const beginsWith = (whole: readonly string[], start: readonly string[]) =>
  start.every((edit, index) => whole[index] === edit);

/** Which of two copies has all the edits of the other, whatever the phones' clocks said. */
export function laterOf(
  own: readonly string[] = [],
  copy: readonly string[] = [],
): 'own' | 'copy' | 'neither' {
  return beginsWith(own, copy) ? 'own' : beginsWith(copy, own) ? 'copy' : 'neither';
}
