import { useColorScheme } from 'react-native';

export const lightColors = {
  background: '#F5F6FA',
  surface: '#FFFFFF',
  /** A surface that lies on `fill`, such as the selected segment. */
  raisedSurface: '#FFFFFF',
  fill: '#E8EAF1',
  separator: '#E3E5EE',
  text: '#12162B',
  textSecondary: '#5B6178',
  accent: '#2B3FBF',
  accentSurface: '#E9ECFC',
  /** Text on `accent` and on `danger`. */
  onAccent: '#FFFFFF',
  success: '#0B7347',
  successSurface: '#E1F5EA',
  warning: '#8F5600',
  warningSurface: '#FDF0D5',
  danger: '#B9232F',
  dangerSurface: '#FDE7E8',
  scrim: 'rgba(11, 13, 20, 0.45)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0B0D14',
  surface: '#171A25',
  raisedSurface: '#3A4059',
  fill: '#242838',
  separator: '#272B3B',
  text: '#F3F4FA',
  textSecondary: '#A2A8BF',
  accent: '#93A2FF',
  accentSurface: '#1E2447',
  onAccent: '#0B0D14',
  success: '#5AD69A',
  successSurface: '#10291E',
  warning: '#F5BD5A',
  warningSurface: '#30240D',
  danger: '#FF8D93',
  dangerSurface: '#351519',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** `success`, `warning` and `danger` mean status and nothing else. */
export type Tone = 'accent' | 'neutral' | 'success' | 'warning' | 'danger';

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  accent: { foreground: 'accent', background: 'accentSurface' },
  neutral: { foreground: 'textSecondary', background: 'fill' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
};

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}
