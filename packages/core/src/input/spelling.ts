import { nameKey } from './text';

const SPELT_OUT: Record<string, string> = { ä: 'ae', æ: 'ae', ö: 'oe', ø: 'oe', œ: 'oe', ü: 'ue' };
/** Letters whose mark Unicode does not split off. */
const UNMARKED: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd' };

/** Without case, accents, spaces, hyphens and apostrophes: "Farmer’s walk" is `farmerswalk`. */
export const bareSpelling = (text: string) =>
  nameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u2010-\u2015 '’‘ʼ`-]/g, '')
    .replace(/[øłđ]/g, letter => UNMARKED[letter] ?? letter);

/** The ways to type it on a keyboard without umlauts: "Köln" is `koln` and `koeln`. */
export function spellingsOf(text: string): string[] {
  const speltOut = nameKey(text).replace(/[äæöøœü]/g, letter => SPELT_OUT[letter] ?? letter);
  return [...new Set([text, speltOut].map(bareSpelling))];
}
