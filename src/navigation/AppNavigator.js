import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROUTE_NAMES } from '../constants';
import { useActivity, useHasRail, usePalette, useSettings } from '../hooks';
import { FirstLaunchScreen } from '../screens';
import { NavigationRail } from './NavigationRail';
import { ScreenBoundary } from './ScreenBoundary';
import { SCREEN_COMPONENTS } from './screenComponents';

const Stack = createStackNavigator();

function NavigatorLayout({ state, navigation, children }) {
  const hasRail = useHasRail();
  const currentRouteName = state.routes[state.index].name;
  return (
    <View style={styles.layout}>
      {hasRail && currentRouteName !== ROUTE_NAMES.firstLaunch && (
        <NavigationRail navigation={navigation} currentRouteName={currentRouteName} />
      )}
      <View role="main" style={styles.fill}>
        {children}
      </View>
    </View>
  );
}

export function AppNavigator({ launchTime }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigationRef = useNavigationContainerRef();
  const trackScreen = useActivity((activity) => activity.trackScreen);
  const hasAcceptedDisclaimer = useSettings((settings) => settings.disclaimerAcceptedAt !== null);
  const screenComponents = hasAcceptedDisclaimer
    ? SCREEN_COMPONENTS
    : { [ROUTE_NAMES.firstLaunch]: FirstLaunchScreen };
  const trackCurrentScreen = (durations) => trackScreen(navigationRef.getCurrentRoute().name, durations);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{
        ...DefaultTheme,
        dark: palette.isDark,
        colors: { ...DefaultTheme.colors, background: palette.page },
      }}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={() => trackCurrentScreen({ startupMs: Date.now() - launchTime })}
      onStateChange={() => trackCurrentScreen()}
    >
      <Stack.Navigator
        layout={(layoutProps) => <NavigatorLayout {...layoutProps} />}
        screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
        screenOptions={{ headerShown: false, cardStyle: styles.fill }}
      >
        {Object.entries(screenComponents).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ layout: { flex: 1, flexDirection: 'row' }, fill: { flex: 1 } });
