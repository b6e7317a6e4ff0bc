import { lazy } from 'react';
import { ROUTE_NAMES } from '../constants';
import * as screens from '../screens';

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
  [ROUTE_NAMES.scan]: lazy(async () => ({ default: (await import('../screens/cameraScreens')).ScanScreen })),
  [ROUTE_NAMES.series]: lazy(() => import('../screens/series/SeriesScreen')),
  [ROUTE_NAMES.qrDisplay]: lazy(() => import('../screens/qrDisplay/QrDisplayScreen')),
  [ROUTE_NAMES.qrScan]: lazy(async () => ({
    default: (await import('../screens/cameraScreens')).QrScanScreen,
  })),
  [ROUTE_NAMES.slides]: lazy(() => import('../screens/slides/SlidesScreen')),
};
