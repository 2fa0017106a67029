/** Phones have the fonts built in by the expo-font plugin. */
export function loadFonts() {}
