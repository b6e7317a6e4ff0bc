import { ROUTE_NAMES } from '../constants';
import * as screens from '../screens';
import { createLazyScreen } from './createLazyScreen';

/** The screens available after first launch, by route name. The first is the initial route. */
export const SCREEN_COMPONENTS = {
  [ROUTE_NAMES.caseList]: screens.CaseListScreen,
  [ROUTE_NAMES.examples]: screens.ExamplesScreen,
  [ROUTE_NAMES.review]: screens.ReviewScreen,
  [ROUTE_NAMES.selfCheck]: screens.SelfCheckScreen,
  [ROUTE_NAMES.analysis]: screens.AnalysisScreen,
  [ROUTE_NAMES.paste]: screens.PasteScreen,
  [ROUTE_NAMES.gasChoice]: screens.GasChoiceScreen,
  [ROUTE_NAMES.formatReport]: screens.FormatReportScreen,
  [ROUTE_NAMES.addToSeries]: screens.AddToSeriesScreen,
  [ROUTE_NAMES.addGas]: screens.AddGasScreen,
  [ROUTE_NAMES.settings]: screens.PreferencesScreen,
  [ROUTE_NAMES.limits]: screens.LimitsScreen,
  [ROUTE_NAMES.sentEvents]: screens.SentEventsScreen,
  [ROUTE_NAMES.scan]: createLazyScreen('ScanScreen', () => import('../screens/cameraScreens')),
  [ROUTE_NAMES.qrScan]: createLazyScreen('QrScanScreen', () => import('../screens/cameraScreens')),
  [ROUTE_NAMES.qrDisplay]: createLazyScreen(
    'QrDisplayScreen',
    () => import('../screens/qrDisplay/QrDisplayScreen'),
  ),
  [ROUTE_NAMES.series]: createLazyScreen('SeriesScreen', () => import('../screens/series/SeriesScreen')),
  [ROUTE_NAMES.slides]: createLazyScreen('SlidesScreen', () => import('../screens/slides/SlidesScreen')),
};
