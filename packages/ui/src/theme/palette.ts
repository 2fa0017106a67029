import colours from './colours.json';

/** Every colour of the app: Tailwind makes classes of these, and SVG and the native configuration read them directly. */
export const palette = colours;

export type Colour = keyof typeof palette;

/** Neighbours differ in lightness, so slices stay apart without colour vision. */
export const seriesColours = [
  palette.flame,
  palette.charcoal,
  '#F2A98F',
  '#77736B',
  '#8A2C10',
  '#CFCBC4',
  '#B9803B',
  '#4A4740',
  '#E9C9A0',
  '#5E3B2B',
  palette.stone,
  '#C77A63',
  palette.ink,
] as const;

export const FONT_FAMILY = 'Inter';
