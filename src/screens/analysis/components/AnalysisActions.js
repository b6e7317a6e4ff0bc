import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon, Touchable, Typography } from '../../../components';
import { ROUTE_NAMES } from '../../../constants';
import { useCaseGroups } from '../../../hooks';

const MIN_BUTTON_WIDTH = 64;

function ToolbarButton({ name, icon, ...touchableProps }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable style={[styles.button, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]} {...touchableProps}>
      <Icon name={icon} size={22} />
      <Typography variant="tag" style={styles.label}>
        {t(`analysis.actions.${name}`)}
      </Typography>
    </Touchable>
  );
}

export function AnalysisActions({ gasCase }) {
  const navigation = useNavigation();
  const { id: caseId, seriesId } = gasCase;
  const isInSeries = useCaseGroups().series.some((series) => series.id === seriesId);
  const openScreen = (routeName) => navigation.navigate(routeName, { caseId });
  return (
    <>
      <ToolbarButton
        testID="edit-values"
        name="edit"
        icon="create-outline"
        onPress={() => openScreen(ROUTE_NAMES.review)}
      />
      {isInSeries ? (
        <ToolbarButton
          testID="open-series"
          name="openSeries"
          icon="analytics-outline"
          onPress={() => navigation.navigate(ROUTE_NAMES.series, { seriesId }, { pop: true })}
        />
      ) : (
        <ToolbarButton
          testID="add-to-series"
          name="addToSeries"
          icon="analytics-outline"
          onPress={() => openScreen(ROUTE_NAMES.addToSeries)}
        />
      )}
      <ToolbarButton
        testID="export-slides"
        name="slides"
        icon="easel-outline"
        onPress={() => openScreen(ROUTE_NAMES.slides)}
      />
      <ToolbarButton
        testID="show-qr"
        name="qr"
        icon="qr-code-outline"
        onPress={() => openScreen(ROUTE_NAMES.qrDisplay)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, alignItems: 'center', gap: 2, alignSelf: 'stretch', justifyContent: 'flex-start' },
  label: { textAlign: 'center' },
});
