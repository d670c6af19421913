import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { useSettingsStore } from '@/stores/stores-context';
import { useColors } from '@/theme/colors';
import { fontAssets } from '@/theme/typography';

import { ImportNavigation } from './import-navigation';

const SHEET_ROUTES = ['certificate', 'export'];

export function RootLayout(): ReactElement | null {
  const colors = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const isMotionReduced = useReducedMotion();
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const areSettingsLoaded = useSettingsStore((state) => state.isLoaded);
  const isReady = (areFontsLoaded || fontError !== null) && areSettingsLoaded;

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <ThemeProvider
        value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      >
        <StatusBar style="auto" />
        <Stack
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
        >
          <Stack.Screen name="index" />
          <Stack.Screen name="import" options={{ animation: 'fade', gestureEnabled: false }} />
          {SHEET_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} options={{ presentation: 'modal' }} />
          ))}
        </Stack>
        <ImportNavigation />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
