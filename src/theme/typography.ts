import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

export const WEIGHTS = {
  regular: { fontFamily: 'Inter_400Regular' },
  medium: { fontFamily: 'Inter_500Medium' },
  semibold: { fontFamily: 'Inter_600SemiBold' },
  bold: { fontFamily: 'Inter_700Bold' },
};

export const SIZES = {
  title: { fontSize: 30 },
  row: { fontSize: 17 },
  control: { fontSize: 16 },
  button: { fontSize: 15 },
  detail: { fontSize: 14 },
  small: { fontSize: 12 },
  micro: { fontSize: 10 },
};

export type TextSize = keyof typeof SIZES;

/** How far the system's text size may enlarge each. Keys and tabs have no room to give. */
export const LARGEST_SCALE: Record<TextSize, number> = {
  title: 1,
  row: 1.6,
  control: 1.2,
  button: 1.25,
  detail: 1.6,
  small: 1.3,
  micro: 1,
};
