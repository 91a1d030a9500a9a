import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { usePlatform } from '@context/PlatformContext';
import { ThemeContext } from '@context/ThemeContext';
import { createI18n, resolveLanguage } from '@i18n/i18n';
import { createAppTheme } from '@themes/appTheme';
import { fontAssets } from '@themes/fontAssets';
import { sizes } from '@themes/layout';
import { LARGE_TEXT_MIN_FONT_SCALE } from '@themes/typography';

/** Provides what every component needs: fonts, theme, texts, safe areas, gestures and the keyboard. */
export function AppearanceProvider({ languageSetting = 'system', appearanceSetting = 'system', children }) {
  const { getLanguageTags } = usePlatform();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const systemAppearance = useColorScheme();
  const isDark = (appearanceSetting === 'system' ? systemAppearance : appearanceSetting) === 'dark';
  const { width, fontScale } = useWindowDimensions();
  const isWideLayout = width >= sizes.wideLayoutMinWidth;
  const isLargeText = fontScale >= LARGE_TEXT_MIN_FONT_SCALE;
  const language = resolveLanguage(languageSetting, getLanguageTags());
  const theme = useMemo(
    () => createAppTheme({ isDark, isWideLayout, isLargeText }),
    [isDark, isWideLayout, isLargeText],
  );
  const i18n = useMemo(() => createI18n(language), [language]);

  // After a font error the system font is used.
  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ThemeContext value={theme}>
              <StatusBar style={isWideLayout && !isDark ? 'dark' : 'light'} />
              <PaperProvider theme={theme.paperTheme}>{children}</PaperProvider>
            </ThemeContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
