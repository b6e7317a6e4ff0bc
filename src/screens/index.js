// The Scan, Series, QR and Slides screens load on use, so they are not exported here.
export { AnalysisScreen } from './analysis/AnalysisScreen';
export { CaseListScreen } from './caseList/CaseListScreen';
export { ExamplesScreen } from './examples/ExamplesScreen';
export { FirstLaunchScreen } from './firstLaunch/FirstLaunchScreen';
export { FormatReportScreen } from './formatReport/FormatReportScreen';
export { GasChoiceScreen } from './gasChoice/GasChoiceScreen';
export { PasteScreen } from './paste/PasteScreen';
export { ReviewScreen } from './review/ReviewScreen';
export { SelfCheckScreen } from './selfCheck/SelfCheckScreen';
export { AddGasScreen } from './series/AddGasScreen';
export { AddToSeriesScreen } from './series/AddToSeriesScreen';
export { LimitsScreen } from './settings/LimitsScreen';
export { PreferencesScreen } from './settings/PreferencesScreen';
export { SentEventsScreen } from './settings/SentEventsScreen';
