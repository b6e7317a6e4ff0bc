import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_700Bold } from '@expo-google-fonts/source-sans-3/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ICON_FONT } from '../components';
import { FONT_FAMILIES, PALETTES } from '../constants';
import { PaletteContext, useLanguage, useSettings } from '../hooks';
import { getI18n } from '../i18n';
import { AppNavigator } from './AppNavigator';
import { useAppLifecycle } from './useAppLifecycle';

const FONTS = {
  [FONT_FAMILIES.regular]: SourceSans3_400Regular,
  [FONT_FAMILIES.bold]: SourceSans3_700Bold,
  ...ICON_FONT,
};

/** Supplies language and palette, and shows the navigator once the stores and fonts are loaded. */
export function AppShell({ launchTime }) {
  const isHydrated = useAppLifecycle();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const language = useLanguage();
  const appearance = useSettings((settings) => settings.appearance);
  const systemAppearance = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = PALETTES[appearance === 'system' ? systemAppearance : appearance];

  if (!isHydrated || !(areFontsLoaded || fontError)) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <I18nextProvider i18n={getI18n(language)}>
        <PaletteContext value={palette}>
          <StatusBar style={palette.isDark ? 'light' : 'dark'} />
          <View lang={language} style={styles.fill}>
            <AppNavigator launchTime={launchTime} />
          </View>
        </PaletteContext>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
