import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Asset } from 'expo-asset';

const FILES = {
  500: Inter_500Medium,
  600: Inter_600SemiBold,
  700: Inter_700Bold,
  800: Inter_800ExtraBold,
};

/** As style rules, because the story capture finds its fonts there. */
export function loadFonts() {
  const style = document.createElement('style');
  style.textContent = Object.entries(FILES)
    .map(
      ([weight, file]) =>
        `@font-face{font-family:Inter;font-weight:${weight};font-display:swap;src:url("${Asset.fromModule(file).uri}")}`,
    )
    .join('');
  document.head.append(style);
}
