/** Each text in English and in German, side by side so that neither can be missing. */
export type Texts = Record<string, readonly [en: string, de: string]>;
