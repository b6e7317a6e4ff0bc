// One module for both, because the bundler moves code shared by two lazy modules into the first load.
export { QrScanScreen } from './qrScan/QrScanScreen';
export { ScanScreen } from './scan/ScanScreen';
