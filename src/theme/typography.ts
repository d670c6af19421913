import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import type { TextStyle } from 'react-native';

export const MAX_FONT_SCALE = 2;
/** For large titles, and for text in a bar or control that does not scroll away. */
export const REDUCED_MAX_FONT_SCALE = 1.3;

export const fontAssets = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  IBMPlexMono_400Regular,
};

export const textStyles = {
  title: { fontFamily: 'Inter_700Bold', fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
  heading: { fontFamily: 'Inter_700Bold', fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  name: { fontFamily: 'Inter_600SemiBold', fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  bodyStrong: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: -0.1,
  },
  body: { fontFamily: 'Inter_500Medium', fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  paragraph: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 22 },
  labelStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  label: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  code: { fontFamily: 'IBMPlexMono_400Regular', fontSize: 14, lineHeight: 20 },
  codeSmall: { fontFamily: 'IBMPlexMono_400Regular', fontSize: 13, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
