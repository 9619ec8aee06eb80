import { Cairo_400Regular } from '@expo-google-fonts/cairo/400Regular';
import { Cairo_600SemiBold } from '@expo-google-fonts/cairo/600SemiBold';
import { Cairo_700Bold } from '@expo-google-fonts/cairo/700Bold';
import { FONT_FAMILIES } from '../tokens/index.ts';

/** The argument for expo-font's `useFonts`. */
export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: Cairo_400Regular,
  [FONT_FAMILIES.semibold]: Cairo_600SemiBold,
  [FONT_FAMILIES.bold]: Cairo_700Bold,
};
