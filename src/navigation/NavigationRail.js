import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton, Logo } from '../components';
import { RAIL_WIDTH, ROUTE_NAMES, SECONDARY_DESTINATIONS } from '../constants';
import { usePalette } from '../hooks';

const DESTINATIONS = [{ key: 'caseList', icon: 'albums-outline' }, ...SECONDARY_DESTINATIONS];

export function NavigationRail({ navigation, currentRouteName }) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <SafeAreaView
      role="navigation"
      edges={['top', 'bottom']}
      style={[styles.rail, { backgroundColor: palette.surface, borderColor: palette.outline }]}
    >
      <Logo size={44} />
      <View style={[styles.divider, { backgroundColor: palette.accentFill }]} />
      {DESTINATIONS.map(({ key, icon }) => (
        <IconButton
          key={key}
          icon={icon}
          tone={ROUTE_NAMES[key] === currentRouteName ? 'accent' : 'text'}
          label={t(`common.destinations.${key}`)}
          onPress={() => navigation.navigate(ROUTE_NAMES[key], undefined, { pop: true })}
        />
      ))}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  rail: { width: RAIL_WIDTH, alignItems: 'center', gap: 14, paddingTop: 14, borderRightWidth: 1 },
  divider: { width: 52, height: 1 },
});
