import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Touchable, Typography } from '../../../components';
import { ROUTE_NAMES } from '../../../constants';
import { useCaseGroups } from '../../../hooks';

function ToolbarButton({ name, icon, ...touchableProps }) {
  const { t } = useTranslation();
  return (
    <Touchable style={styles.button} {...touchableProps}>
      <Icon name={icon} size={22} />
      <Typography variant="tag">{t(`analysis.actions.${name}`)}</Typography>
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

const styles = StyleSheet.create({ button: { flexGrow: 1, alignItems: 'center', gap: 2 } });
